import { MAX_PAGE_NUMBER, MIN_PAGE_NUMBER } from "@margent/shared"

import { getMedian } from "../statistics"
import { joinCharacters } from "../text/characterClasses"
import type { PrintedCharacter } from "../text/readPrint"

const MIN_DIGIT_CONFIDENCE = 0.85
/** In line heights. A page number stands further from a running head than a word space. */
const MIN_GAP_WIDTH = 0.4
/** Relative to the word spaces of the line, which justification may have widened. */
const MIN_GAP_RATIO = 1.6

const NUMBER_ALONE = /^[-–—·•|[\s]*(?:page|第)?\s*(\d{1,4})\s*[页頁]?[-–—·•|\]\s]*$/di
const NUMBER_AT_START = /^(\d{1,4})\s*([|/·•]?)\s*[^\d\s.,)、]/d
const NUMBER_AT_END = /[^\d\s|/·•.,]\s*([|/·•]?)\s*(\d{1,4})$/d
const NUMBERED_HEADING = /\b(chapter|part|book|section|figure|table|lesson|unit)\s*\d+$/i

/** Returns the number of a line that is a page number, alone or beside a running head. */
export function parsePageNumber(characters: readonly PrintedCharacter[]): number | null {
  const digitRange = findDigitRange(characters)
  if (!digitRange) return null
  const digits = characters.slice(...digitRange)
  const pageNumber = Number(joinCharacters(digits))
  const isValid =
    digits.every(digit => digit.confidence >= MIN_DIGIT_CONFIDENCE) &&
    pageNumber >= MIN_PAGE_NUMBER &&
    pageNumber <= MAX_PAGE_NUMBER
  return isValid ? pageNumber : null
}

function findDigitRange(characters: readonly PrintedCharacter[]): [number, number] | undefined {
  // One UTF-16 unit per character keeps the indexes of the text and of `characters` equal.
  const text = characters.map(character => character.text[0]).join("")
  const aloneMatch = NUMBER_ALONE.exec(text)
  if (aloneMatch) return aloneMatch.indices?.[1]

  const startMatch = NUMBER_AT_START.exec(text)
  const startRange = startMatch?.indices?.[1]
  if (startRange && (startMatch[2] || hasWideGap(characters, startRange[1]))) return startRange

  const endMatch = NUMBERED_HEADING.test(text) ? null : NUMBER_AT_END.exec(text)
  const endRange = endMatch?.indices?.[2]
  if (endRange && (endMatch[1] || hasWideGap(characters, endRange[0] - 1))) return endRange
  return undefined
}

/** Whether a wide gap precedes the character at `index` or the next one. Either may be a space. */
function hasWideGap(characters: readonly PrintedCharacter[], index: number): boolean {
  const getGapWidth = (gapIndex: number): number =>
    Math.max(...characters.slice(gapIndex, gapIndex + 2).map(character => character.gapWidth))
  const wordSpaceWidths = [...characters.keys()]
    .filter(otherIndex => characters[otherIndex].text === " " && otherIndex !== index)
    .map(getGapWidth)
  return getGapWidth(index) >= Math.max(MIN_GAP_WIDTH, MIN_GAP_RATIO * getMedian(wordSpaceWidths))
}
