import type { LanguageModel } from "../../../language/languageModel"

/** Weight of the language model's log probability against the recognizer's. */
const LANGUAGE_WEIGHT = 0.8
/** Nats. These offset the language model's cost, which would favor dropping letters and words. */
const LETTER_BONUS = 1.9
const WORD_BONUS = 1
/** Nats for a word that adjoins a digit, or follows punctuation, without a space. */
const MISSING_SPACE_PENALTY = 2
const SPACED_CHARACTER = /[\d.,;:!?)&+=/%$£€#@<>—-]/

/** The state of the language model after a lower-case text. Prefixes form a trie. */
export interface TextPrefix {
  lastCharacter: string
  /** The letters of the unfinished last word. */
  word: string
  previousWord: string
  /** The weighted log probability of the text. */
  score: number
  /** `score` without the unfinished word. */
  finishedScore: number
  children: Map<string, TextPrefix>
}

export function createEmptyPrefix(): TextPrefix {
  const children = new Map<string, TextPrefix>()
  return { lastCharacter: "", word: "", previousWord: "", score: 0, finishedScore: 0, children }
}

/** Returns the same object for the same `prefix` and lower-case `character`. */
export function extendPrefix(
  prefix: TextPrefix,
  character: string,
  model: LanguageModel
): TextPrefix {
  const child = prefix.children.get(character) ?? createChild(prefix, character, model)
  prefix.children.set(character, child)
  return child
}

/** Returns the score of a text that ends with `prefix`. */
export function getFinalScore(prefix: TextPrefix, model: LanguageModel): number {
  return extendPrefix(prefix, " ", model).score
}

function createChild(prefix: TextPrefix, character: string, model: LanguageModel): TextPrefix {
  const child = createEmptyPrefix()
  child.lastCharacter = character
  child.finishedScore = prefix.finishedScore
  if (lacksSpace(prefix, character)) child.finishedScore -= MISSING_SPACE_PENALTY

  const { word, previousWord } = prefix
  if (/[a-z]/.test(character) || (character === "'" && word !== "")) {
    child.word = word + character
    child.previousWord = previousWord
    const logProbability = model.scorePrefix(child.word, previousWord)
    child.score = child.finishedScore + computeWordScore(child.word, logProbability)
  } else {
    if (word !== "")
      child.finishedScore += computeWordScore(word, model.scoreWord(word, previousWord))
    if (character === " ") child.previousWord = word
    child.score = child.finishedScore
  }
  return child
}

function lacksSpace({ word, lastCharacter }: TextPrefix, character: string): boolean {
  if (word !== "") return /\d/.test(character)
  return SPACED_CHARACTER.test(lastCharacter) && /[a-z]/.test(character)
}

function computeWordScore(word: string, logProbability: number): number {
  return LANGUAGE_WEIGHT * logProbability + LETTER_BONUS * word.length + WORD_BONUS
}
