import { joinCharacters } from "../../../language/characterClasses"
import type { RecognizedCharacter } from "../../../language/ctc"
import { getWordProbabilities } from "../../../language/lexicon"
import { splitWords } from "../../../language/splitWords"
import { clampNumber, getSum } from "../../../statistics"
import { READING_THRESHOLDS } from "../thresholds"
import type { PrintedCharacter } from "./readPrint"

const thresholds = READING_THRESHOLDS.restoreSpaces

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
    for (let index = Math.max(1, endIndex - thresholds.maxWordLength); index < endIndex; index++) {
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
  if (SPACED_PUNCTUATION.test(context)) return thresholds.maxGapScore
  const [previous, next] = characters.slice(index - 1, index + 1)
  if (/[\p{Ps}\p{Pi}-]/u.test(previous.text) || /[\p{Pe}\p{Pf},.;:!?-]/u.test(next.text)) {
    return -Infinity
  }
  // The slant of an italic function name, as in f(x), leaves a gap.
  if (index === 1 && next.text === "(") return -Infinity
  const gapScore = thresholds.scorePerGapWidth * (next.gapWidth - thresholds.neutralGapWidth)
  return (
    Math.log(Math.max(next.spaceProbability, thresholds.minSpaceProbability)) +
    clampNumber(gapScore, thresholds.minGapScore, thresholds.maxGapScore)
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
        ? thresholds.wordFrequencyWeight * Math.log(probability)
        : thresholds.unknownWordScore + thresholds.unknownLetterScore * part.length
    })
  )
}
