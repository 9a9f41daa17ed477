import type { CtcCandidate } from "../../inference/ctc"
import type { LanguageModel } from "./languageModel"

const BEAM_WIDTH = 16
/** Nats. A beam this far behind the best one does not recover. */
const MAX_SCORE_GAP = 10
/** Relative to a step's first candidate. The language model cannot make up for less. */
const MIN_CANDIDATE_RATIO = 2e-5
/** Weight of the language model's log probability against the recognizer's. */
const LANGUAGE_WEIGHT = 0.6
/** Nats per letter. Offsets the language model's cost, which would favor dropping words. */
const LETTER_BONUS = 1.5

export interface Hypothesis {
  text: string
  /** The weighted log probability of `text` under the language model. */
  languageScore: number
}

/** A text with the state of the language model at its end. */
interface Prefix extends Hypothesis {
  /** The letters of the unfinished last word, in lower case. */
  word: string
  previousWord: string
  /** `languageScore` without the unfinished word. */
  finishedScore: number
}

/** The probabilities of all alignments of `prefix`, by the class of their last step. */
interface Beam {
  prefix: Prefix
  blankProbability: number
  characterProbability: number
}

const EMPTY_PREFIX: Prefix = {
  text: "",
  word: "",
  previousWord: "",
  finishedScore: 0,
  languageScore: 0,
}

/** CTC prefix beam search. Returns the most probable texts of `steps` under `model`. */
export function searchHypotheses(steps: CtcCandidate[][], model: LanguageModel): Hypothesis[] {
  let beams: Beam[] = [{ prefix: EMPTY_PREFIX, blankProbability: 1, characterProbability: 0 }]
  for (const step of steps) {
    const minProbability = MIN_CANDIDATE_RATIO * step[0].probability
    const candidates = step.filter(({ probability }) => probability >= minProbability)
    beams = pruneBeams(advanceBeams(beams, candidates, model))
  }
  return beams.map(({ prefix }) => ({
    text: prefix.text,
    languageScore: getFinishedScore(prefix, model),
  }))
}

function advanceBeams(beams: Beam[], candidates: CtcCandidate[], model: LanguageModel): Beam[] {
  const nextBeams = new Map<string, Beam>()

  function getNextBeam(prefix: Prefix, character: string): Beam {
    const key = (prefix.text + character).toLowerCase()
    const beam = nextBeams.get(key) ?? {
      prefix: character === "" ? prefix : extendPrefix(prefix, character, model),
      blankProbability: 0,
      characterProbability: 0,
    }
    nextBeams.set(key, beam)
    return beam
  }

  for (const { prefix, blankProbability, characterProbability } of beams) {
    const totalProbability = blankProbability + characterProbability
    const lastCharacter = prefix.text.slice(-1).toLowerCase()
    for (const { text, probability } of candidates) {
      if (text === "") {
        getNextBeam(prefix, "").blankProbability += totalProbability * probability
      } else if (text.toLowerCase() === lastCharacter) {
        // A repeated class is a second character only after a blank.
        getNextBeam(prefix, "").characterProbability += characterProbability * probability
        getNextBeam(prefix, text).characterProbability += blankProbability * probability
      } else {
        getNextBeam(prefix, text).characterProbability += totalProbability * probability
      }
    }
  }
  return [...nextBeams.values()]
}

function pruneBeams(beams: Beam[]): Beam[] {
  const getScore = ({ prefix, blankProbability, characterProbability }: Beam): number =>
    Math.log(blankProbability + characterProbability) + prefix.languageScore
  const scoredBeams = beams.map(beam => ({ beam, score: getScore(beam) }))
  const bestScore = Math.max(...scoredBeams.map(({ score }) => score))
  return scoredBeams
    .filter(({ score }) => score >= bestScore - MAX_SCORE_GAP)
    .sort((first, second) => second.score - first.score)
    .slice(0, BEAM_WIDTH)
    .map(({ beam }) => beam)
}

function extendPrefix(prefix: Prefix, character: string, model: LanguageModel): Prefix {
  const text = prefix.text + character
  if (/[a-z]/i.test(character) || (character === "'" && prefix.word !== "")) {
    const word = prefix.word + character.toLowerCase()
    const languageScore = prefix.finishedScore + weighScore(model.scorePrefix(word), word)
    return { ...prefix, text, word, languageScore }
  }
  const finishedScore = getFinishedScore(prefix, model)
  const previousWord = character === " " ? prefix.word : ""
  return { text, word: "", previousWord, finishedScore, languageScore: finishedScore }
}

function getFinishedScore(
  { word, previousWord, finishedScore }: Prefix,
  model: LanguageModel
): number {
  if (word === "") return finishedScore
  return finishedScore + weighScore(model.scoreWord(word, previousWord), word)
}

function weighScore(logProbability: number, word: string): number {
  return LANGUAGE_WEIGHT * logProbability + LETTER_BONUS * word.length
}
