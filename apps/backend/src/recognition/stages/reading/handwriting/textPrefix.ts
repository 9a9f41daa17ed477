import type { LanguageModel } from "../../../language/languageModel"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.textPrefix

const SPACED_CHARACTER = /[\d.,;:!?)&+=/%$£€#@<>—-]/

/** The state of `model` after a lower-case text. Prefixes form a trie. */
export interface TextPrefix {
  model: LanguageModel
  lastCharacter: string
  /** The letters of the unfinished last word. */
  word: string
  previousWord: string
  /** The weighted log probability of the text. */
  score: number
  /** `score` without the unfinished word. */
  finishedScore: number
  children: Map<string, TextPrefix> | undefined
}

export function createEmptyPrefix(model: LanguageModel): TextPrefix {
  return {
    model,
    lastCharacter: "",
    word: "",
    previousWord: "",
    score: 0,
    finishedScore: 0,
    children: undefined,
  }
}

/** Returns the same object for the same `prefix` and `text`, in any letter case. */
export function extendPrefix(prefix: TextPrefix, text: string): TextPrefix {
  for (const character of text.toLowerCase()) prefix = appendCharacter(prefix, character)
  return prefix
}

/** `character` is in lower case. */
export function appendCharacter(prefix: TextPrefix, character: string): TextPrefix {
  prefix.children ??= new Map()
  let child = prefix.children.get(character)
  if (!child) prefix.children.set(character, (child = createChild(prefix, character)))
  return child
}

function createChild(prefix: TextPrefix, character: string): TextPrefix {
  const { model, word, previousWord } = prefix
  const child = createEmptyPrefix(model)
  child.lastCharacter = character
  child.finishedScore = prefix.finishedScore
  if (lacksSpace(prefix, character)) child.finishedScore -= thresholds.missingSpacePenalty
  if (/\d/.test(character)) child.finishedScore -= thresholds.digitPenalty

  if (/[a-z]/.test(character) || (character === "'" && word !== "")) {
    child.word = word + character
    child.previousWord = previousWord
    const logProbability = model.scorePrefix(child.word, previousWord)
    child.score = child.finishedScore + computeWordScore(child.word, logProbability)
  } else {
    if (word) child.finishedScore += computeWordScore(word, model.scoreWord(word, previousWord))
    if (character === " ") child.previousWord = word || previousWord
    child.score = child.finishedScore
  }
  return child
}

function lacksSpace({ word, lastCharacter }: TextPrefix, character: string): boolean {
  if (word !== "") return /\d/.test(character)
  return SPACED_CHARACTER.test(lastCharacter) && /[a-z]/.test(character)
}

function computeWordScore(word: string, logProbability: number): number {
  const { languageWeight, letterBonus, wordBonus } = thresholds
  return languageWeight * logProbability + letterBonus * word.length + wordBonus
}
