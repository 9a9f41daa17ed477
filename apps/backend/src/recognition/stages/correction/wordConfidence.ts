import { MAX_ALTERNATIVE_COUNT, type RecognizedWord } from "@margent/shared"

import { hasFullWidth, joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { listLetterInsertions } from "../../language/droppedLetters"
import { getWordProbabilities } from "../../language/lexicon"
import { getSum } from "../../statistics"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.wordConfidence

/** The models lack the accented Greek letters, so they misread nearly every Greek word. */
const GREEK_WORD = /^(?=.*\p{Script=Greek})[\p{L}\d]{3,}$/u

interface WordContext {
  /** With `tail`, the parts of a divided word that stand on other lines. */
  head: string
  tail: string
  /** English word frequencies do not apply. */
  isForeign?: boolean
}

/** Tells whether a printed `word` may be misread, and what else it may be. */
export function assessWord(
  word: readonly RecognizedCharacter[],
  context: WordContext = { head: "", tail: "" }
): Pick<RecognizedWord, "isLowConfidence" | "alternatives"> {
  const text = context.head + joinCharacters(word) + context.tail
  const confidence = Math.min(...word.map(character => character.confidence))
  const isGreek = GREEK_WORD.test(text) && !/^\d/.test(text)
  if (confidence >= thresholds.certainConfidence && !isGreek)
    return { isLowConfidence: false, alternatives: [] }

  const oddsByReading = getOtherReadings(word, context)
  const isLowConfidence =
    isGreek ||
    confidence < getMinConfidence(text) ||
    getSum([...oddsByReading.values()]) > thresholds.maxOtherOdds
  const alternatives = [...oddsByReading]
    .sort(([, firstOdds], [, secondOdds]) => secondOdds - firstOdds)
    .slice(0, isLowConfidence ? MAX_ALTERNATIVE_COUNT : 0)
    .map(([reading]) => reading)
  return { isLowConfidence, alternatives }
}

function getMinConfidence(text: string): number {
  if (hasFullWidth(text)) return thresholds.minFullWidthConfidence
  const isPlausible = getFrequency(text) !== undefined || /^[\d.,]+$/.test(text)
  return isPlausible ? thresholds.minKnownWordConfidence : thresholds.minUnknownWordConfidence
}

/** Returns the readings that differ from `word` in one character, with their odds against it. */
function getOtherReadings(
  word: readonly RecognizedCharacter[],
  { head, tail, isForeign }: WordContext
): Map<string, number> {
  const texts = word.map(character => character.text)
  const text = texts.join("")
  const oddsByReading = new Map<string, number>()
  function addReading(reading: string, likelihoodRatio: number): void {
    if (reading === text || !/^[\p{L}\p{N}](.*[\p{L}\p{N}])?$/u.test(reading)) return
    const priorRatio = getPrior(head + reading + tail) / getPrior(head + text + tail)
    const odds = likelihoodRatio * (isForeign ? 1 : priorRatio)
    oddsByReading.set(reading, (oddsByReading.get(reading) ?? 0) + odds)
  }

  word.forEach(({ confidence, candidates = [] }, index) => {
    for (const candidate of candidates.filter(other => /^[\p{L}\p{N}]?$/u.test(other.text))) {
      addReading(texts.with(index, candidate.text).join(""), candidate.probability / confidence)
    }
  })
  // A dropped letter leaves no candidate.
  if (getFrequency(head + text + tail) === undefined) {
    for (const reading of listLetterInsertions(texts)) {
      if (getFrequency(head + reading + tail))
        addReading(reading, thresholds.droppedLetterProbability)
    }
  }
  return oddsByReading
}

/** A compound is as frequent as its rarest part. */
function getFrequency(text: string): number | undefined {
  if (/^[IVX]+$/.test(text)) return thresholds.romanNumeralFrequency
  const parts = text
    .toLowerCase()
    .replace(/['’][sd]$/, "")
    .replace("’", "'")
    .split("-")
  return Math.min(...parts.map(part => getWordProbabilities().get(part) ?? 0)) || undefined
}

function getPrior(text: string): number {
  return (getFrequency(text) ?? thresholds.unknownWordFrequency) ** thresholds.frequencyWeight
}
