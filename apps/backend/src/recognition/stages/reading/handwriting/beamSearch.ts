import type { CtcCandidate } from "../../../language/ctc"
import type { LanguageModel } from "../../../language/languageModel"
import { createEmptyPrefix, extendPrefix, getFinalScore, type TextPrefix } from "./textPrefix"

const BEAM_WIDTH = 32
/** Nats. A beam this far behind the best one does not recover. */
const MAX_SCORE_GAP = 12
/** Relative to a step's first candidate. The language model cannot make up for less. */
const MIN_CANDIDATE_RATIO = 1e-4
const MAX_CANDIDATE_COUNT = 12

export interface Hypothesis {
  text: string
  /** The weighted log probability of `text` under the language model. */
  languageScore: number
}

/** The probabilities of all alignments of `prefix`, by the class of their last step. */
interface Beam {
  prefix: TextPrefix
  /** The characters of `prefix` in their more probable letter case. */
  text: string
  blankProbability: number
  characterProbability: number
}

/** CTC prefix beam search. Returns the most probable texts of `steps` under `model`. */
export function searchHypotheses(steps: CtcCandidate[][], model: LanguageModel): Hypothesis[] {
  let beams: Beam[] = [
    { prefix: createEmptyPrefix(), text: "", blankProbability: 1, characterProbability: 0 },
  ]
  for (const step of steps) {
    const minProbability = MIN_CANDIDATE_RATIO * step[0].probability
    const candidates = step.filter(({ probability }) => probability >= minProbability)
    beams = pruneBeams(advanceBeams(beams, candidates.slice(0, MAX_CANDIDATE_COUNT), model))
  }
  return beams.map(({ text, prefix }) => ({ text, languageScore: getFinalScore(prefix, model) }))
}

/** `beams` and `candidates` are sorted, the best first. */
function advanceBeams(beams: Beam[], candidates: CtcCandidate[], model: LanguageModel): Beam[] {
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

  const minScore = getScore(beams[0]) + Math.log(candidates[0].probability) - MAX_SCORE_GAP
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
        prefix: extendPrefix(beam.prefix, character, model),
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
    .filter(({ score }) => score >= bestScore - MAX_SCORE_GAP)
    .sort((first, second) => second.score - first.score)
    .slice(0, BEAM_WIDTH)
    .map(({ beam }) => beam)
}

function getProbability({ blankProbability, characterProbability }: Beam): number {
  return blankProbability + characterProbability
}

function getScore(beam: Beam): number {
  return Math.log(getProbability(beam)) + beam.prefix.score
}
