import { MAX_PAGE_NUMBER, MIN_PAGE_NUMBER } from "@margent/shared"

import { joinCharacters, joinFirstCodeUnits } from "../../language/characterClasses"
import { getMedian } from "../../statistics"
import type { PrintedCharacter } from "../reading/print/readPrint"
import { PAGE_NUMBER_THRESHOLDS } from "./thresholds"

const thresholds = PAGE_NUMBER_THRESHOLDS.parsePageNumber

const NUMBER_ALONE = /^[-–—·•|[\s]*(?:page|第)?\s*(\d{1,4})\s*[页頁]?[-–—·•|\]\s]*$/di
const NUMBER_AT_START = /^(\d{1,4})\s*([|/·•]?)\s*[^\d\s.,)、]/d
const NUMBER_AT_END = /[^\d\s|/·•.,]\s*([|/·•]?)\s*(\d{1,4})$/d
/** A running head is a title, not a sentence. */
const BODY_PUNCTUATION = /[，。；;]/
const NUMBERED_HEADING = /\b(chapter|part|book|section|figure|table|lesson|unit)\s*\d+$/i

/** Returns the number of a line that is a page number, alone or beside a running head. */
export function parsePageNumber(characters: readonly PrintedCharacter[]): number | null {
  const digitRange = findDigitRange(characters)
  if (!digitRange) return null
  const digits = characters.slice(...digitRange)
  const pageNumber = Number(joinCharacters(digits))
  const minConfidence =
    pageNumber === 1 ? thresholds.minLoneOneConfidence : thresholds.minDigitConfidence
  const isValid =
    digits.every(digit => digit.confidence >= minConfidence) &&
    pageNumber >= MIN_PAGE_NUMBER &&
    pageNumber <= MAX_PAGE_NUMBER
  return isValid ? pageNumber : null
}

function findDigitRange(characters: readonly PrintedCharacter[]): [number, number] | undefined {
  const text = joinFirstCodeUnits(characters)
  const aloneMatch = NUMBER_ALONE.exec(text)
  if (aloneMatch) return aloneMatch.indices?.[1]
  if (BODY_PUNCTUATION.test(text)) return undefined

  const startMatch = NUMBER_AT_START.exec(text)
  const startRange = startMatch?.indices?.[1]
  if (startRange && (startMatch[2] || hasWideGap(characters, startRange[1]))) return startRange

  const endMatch = NUMBERED_HEADING.test(text) ? null : NUMBER_AT_END.exec(text)
  const endRange = endMatch?.indices?.[2]
  if (endRange && (endMatch[1] || hasWideGap(characters, endRange[0]))) return endRange
  return undefined
}

/** Whether the first glyph from `index` on follows a wide gap. */
function hasWideGap(characters: readonly PrintedCharacter[], index: number): boolean {
  const glyphIndexes = [...characters.keys()].filter(other => characters[other].text !== " ")
  const gaps = glyphIndexes.slice(1).map((glyphIndex, previousIndex) => {
    const parts = characters.slice(glyphIndexes[previousIndex] + 1, glyphIndex + 1)
    const width = Math.max(...parts.map(part => part.gapWidth))
    return { glyphIndex, width, isSpace: parts.length > 1 }
  })
  const gap = gaps.find(({ glyphIndex }) => glyphIndex >= index)
  const wordSpaces = gaps.filter(other => other.isSpace && other !== gap)
  const minWidth = thresholds.minGapRatio * getMedian(wordSpaces.map(space => space.width))
  return gap !== undefined && gap.width >= Math.max(thresholds.minGapWidth, minWidth)
}
