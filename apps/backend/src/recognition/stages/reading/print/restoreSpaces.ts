import { getWordProbabilities } from "../../../language/lexicon"
import type { RecognizedCharacter } from "../../../language/ctc"
import { clampNumber, getSum } from "../../../statistics"
import { joinCharacters } from "../../../language/characterClasses"
import type { PrintedCharacter } from "./readPrint"
import { splitWords } from "../../selection/selectWords"

// Scores are in nats.
/** In line heights: between the gap of two letters and that of two words. */
const NEUTRAL_GAP_WIDTH = 0.11
const SCORE_PER_GAP_WIDTH = 70
const MIN_GAP_SCORE = -4
const MAX_GAP_SCORE = 5
const MIN_SPACE_PROBABILITY = 1e-4
/** Low, so that word frequency alone never outweighs what is on the paper. */
const WORD_FREQUENCY_WEIGHT = 0.25
const UNKNOWN_WORD_SCORE = -4.5
const UNKNOWN_LETTER_SCORE = -0.6
const MAX_WORD_LENGTH = 40
/** Punctuation between two words, where English always has a space. */
const SPACED_PUNCTUATION = /^(\p{L}{2}[,;]\p{L}|\p{Ll}{2}[.?!:]\p{Lu})$/u

/** Inserts the spaces that the recognizer dropped. No other character changes. */
export function restoreSpaces(characters: readonly PrintedCharacter[]): RecognizedCharacter[] {
  const wordStartIndexes = splitWords(characters).flatMap(({ startIndex, endIndex }) =>
    findWordStarts(characters.slice(startIndex, endIndex)).map(index => startIndex + index)
  )
  return characters.flatMap((character, index) => {
    const { confidence, start } = character
    const space = { text: " ", confidence, start, end: start }
    return wordStartIndexes.includes(index) ? [space, character] : [character]
  })
}

/** Returns the inner word boundaries of the best-scoring segmentation of `characters`. */
function findWordStarts(characters: PrintedCharacter[]): number[] {
  const bestByLength = [{ score: 0, startIndexes: [] as number[] }]
  for (let endIndex = 1; endIndex <= characters.length; endIndex++) {
    let best = {
      score: scoreWord(joinCharacters(characters.slice(0, endIndex))),
      startIndexes: [] as number[],
    }
    for (let index = Math.max(1, endIndex - MAX_WORD_LENGTH); index < endIndex; index++) {
      const prefix = bestByLength[index]
      const score =
        prefix.score +
        scoreSpace(characters, index) +
        scoreWord(joinCharacters(characters.slice(index, endIndex)))
      if (score > best.score) best = { score, startIndexes: [...prefix.startIndexes, index] }
    }
    bestByLength.push(best)
  }
  return bestByLength[characters.length].startIndexes
}

function scoreSpace(characters: PrintedCharacter[], index: number): number {
  const context = joinCharacters(characters.slice(Math.max(0, index - 3), index + 1))
  if (SPACED_PUNCTUATION.test(context)) return MAX_GAP_SCORE
  const [previous, next] = characters.slice(index - 1, index + 1)
  if (/[\p{Ps}\p{Pi}-]/u.test(previous.text) || /[\p{Pe}\p{Pf},.;:!?-]/u.test(next.text)) {
    return -Infinity
  }
  // The slant of an italic function name, as in f(x), leaves a gap.
  if (index === 1 && next.text === "(") return -Infinity
  const gapScore = SCORE_PER_GAP_WIDTH * (next.gapWidth - NEUTRAL_GAP_WIDTH)
  return (
    Math.log(Math.max(next.spaceProbability, MIN_SPACE_PROBABILITY)) +
    clampNumber(gapScore, MIN_GAP_SCORE, MAX_GAP_SCORE)
  )
}

function scoreWord(word: string): number {
  const parts = word
    .toLowerCase()
    .replace(/^\p{P}+|\p{P}+$/gu, "")
    .replace(/['’](s|t|d|m|ll|re|ve)$/, "")
    .split(/[-(/]/)
  return getSum(
    parts.map(part => {
      const probability = getWordProbabilities().get(part)
      return probability
        ? WORD_FREQUENCY_WEIGHT * Math.log(probability)
        : UNKNOWN_WORD_SCORE + UNKNOWN_LETTER_SCORE * part.length
    })
  )
}
