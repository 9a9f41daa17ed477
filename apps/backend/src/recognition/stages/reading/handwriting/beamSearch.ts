import type { CtcCandidate } from "../../../language/ctc"
import { appendCharacter, type TextPrefix } from "./textPrefix"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.beamSearch

/** The probabilities of all alignments of `prefix`, by the class of their last step. */
interface Beam {
  prefix: TextPrefix
  /** The characters read so far, in their more probable letter case. */
  text: string
  blankProbability: number
  characterProbability: number
}

/** CTC prefix beam search. Returns the most probable texts of `steps` that follow `start`. */
export function searchTexts(steps: CtcCandidate[][], start: TextPrefix): string[] {
  let beams: Beam[] = [{ prefix: start, text: "", blankProbability: 1, characterProbability: 0 }]
  for (const candidates of steps) beams = pruneBeams(advanceBeams(beams, candidates))
  return beams.map(({ text }) => text)
}

/** `beams` and `candidates` are sorted, the best first. */
function advanceBeams(beams: Beam[], candidates: CtcCandidate[]): Beam[] {
  const nextBeams = new Map<TextPrefix, Beam>()

  function addAlignments(
    { prefix, text }: Pick<Beam, "prefix" | "text">,
    ending: "blankProbability" | "characterProbability",
    probability: number
  ): void {
    const beam = nextBeams.get(prefix) ?? {
      prefix,
      text,
      blankProbability: 0,
      characterProbability: 0,
    }
    if (probability > getProbability(beam)) beam.text = text
    beam[ending] += probability
    nextBeams.set(prefix, beam)
  }

  const minScore = getScore(beams[0]) + Math.log(candidates[0].probability) - thresholds.maxScoreGap
  for (const beam of beams) {
    const minExtensionProbability = Math.exp(minScore - getScore(beam))
    for (const { text, probability } of candidates) {
      if (text === "") {
        addAlignments(beam, "blankProbability", getProbability(beam) * probability)
        continue
      }
      const character = text.toLowerCase()
      const isRepeated = character === beam.prefix.lastCharacter
      if (isRepeated) {
        addAlignments(beam, "characterProbability", beam.characterProbability * probability)
      }
      if (probability < minExtensionProbability) continue
      // A repeated class is a second character only after a blank.
      const sourceProbability = isRepeated ? beam.blankProbability : getProbability(beam)
      const extension = {
        prefix: appendCharacter(beam.prefix, character),
        text: beam.text + text,
      }
      addAlignments(extension, "characterProbability", sourceProbability * probability)
    }
  }
  return [...nextBeams.values()]
}

function pruneBeams(beams: Beam[]): Beam[] {
  const scoredBeams = beams.map(beam => ({ beam, score: getScore(beam) }))
  const bestScore = Math.max(...scoredBeams.map(({ score }) => score))
  return scoredBeams
    .filter(({ score }) => score >= bestScore - thresholds.maxScoreGap)
    .sort((first, second) => second.score - first.score)
    .slice(0, thresholds.beamWidth)
    .map(({ beam }) => beam)
}

function getProbability({ blankProbability, characterProbability }: Beam): number {
  return blankProbability + characterProbability
}

function getScore(beam: Beam): number {
  return Math.log(getProbability(beam)) + beam.prefix.score
}
