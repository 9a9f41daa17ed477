import { joinCharacters, joinFirstCodeUnits } from "../../language/characterClasses"
import { getMedian } from "../../statistics"
import type { PrintedCharacter } from "../reading/print/readPrint"
import { PAGE_NUMBER_THRESHOLDS } from "./thresholds"

const thresholds = PAGE_NUMBER_THRESHOLDS.parsePageNumber

/** The patterns of a number alone, and at the start or the end of a running head. */
interface NumberPatterns {
  alone: RegExp
  atStart: RegExp
  atEnd: RegExp
}

const ARABIC_PATTERNS: NumberPatterns = {
  alone: /^[-–—·•|[\s]*(?:page|第)?\s*(\d{1,4})\s*[页頁]?[-–—·•|\]\s]*$/di,
  // An ornament between the number and the head can be read as a period.
  atStart: /^(\d{1,4})\s*(?:([|/·•])|\.)?\s*[^\d\s.,)、]/d,
  atEnd: /[^\d\s|/·•.,]\s*(?:([|/·•])|\.)?\s*(\d{1,4})$/d,
}
/** Front matter is numbered in lower case, but x and v look the same in both cases. */
const ROMAN_PATTERNS: NumberPatterns = {
  alone: /^[-–—·•|[\s]*([ivxlVXⅰ-ⅻ]{1,8})[-–—·•|\]\s]*$/d,
  atStart: /^([ivxlVXⅰ-ⅻ]{1,8})\s*([|/·•]?)\s*[^\p{Ll}\s.,)]/du,
  atEnd: /[^ivxlVX\s|/·•.,]\s*([|/·•]?)\s*([ivxlVXⅰ-ⅻ]{1,8})$/d,
}
const ROMAN_NUMERAL = /^(?!l$)(xl|l?x{0,3})(ix|iv|v?i{0,3})$/
/** A running head is a title, not a sentence. */
const BODY_PUNCTUATION = /[，。；;]/
const NUMBERED_HEADING = /\b(chapter|part|book|section|figure|table|lesson|unit)\s*\d+$/i

/** Returns the Arabic or Roman numeral of a line that is a page number, alone or beside a running head. */
export function parsePageLabel(characters: readonly PrintedCharacter[]): string | null {
  const digitRange =
    findDigitRange(characters, ARABIC_PATTERNS) ?? findDigitRange(characters, ROMAN_PATTERNS)
  if (!digitRange) return null
  const digits = characters.slice(...digitRange)
  const label = joinCharacters(digits).normalize("NFKC").toLowerCase().replace(/^0+/, "")
  const minConfidence = /^[1i]$/.test(label)
    ? thresholds.minLoneOneConfidence
    : thresholds.minDigitConfidence
  const isValid = /^\d/.test(label) || (label !== "" && ROMAN_NUMERAL.test(label))
  return isValid && digits.every(digit => getCaselessConfidence(digit) >= minConfidence)
    ? label
    : null
}

/** Returns null for a Roman numeral. */
export function getPageNumber(label: string | null): number | null {
  return Number(label) || null
}

function getCaselessConfidence({ text, confidence, candidates = [] }: PrintedCharacter): number {
  const otherCase = candidates.find(other => other.text.toLowerCase() === text.toLowerCase())
  return confidence + (otherCase?.probability ?? 0)
}

function findDigitRange(
  characters: readonly PrintedCharacter[],
  patterns: NumberPatterns
): [number, number] | undefined {
  const text = joinFirstCodeUnits(characters)
  const aloneMatch = patterns.alone.exec(text)
  if (aloneMatch) return aloneMatch.indices?.[1]
  if (BODY_PUNCTUATION.test(text)) return undefined

  const startMatch = patterns.atStart.exec(text)
  const startRange = startMatch?.indices?.[1]
  if (startRange && (startMatch[2] || hasWideGap(characters, startRange[1]))) return startRange

  const endMatch = NUMBERED_HEADING.test(text) ? null : patterns.atEnd.exec(text)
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
