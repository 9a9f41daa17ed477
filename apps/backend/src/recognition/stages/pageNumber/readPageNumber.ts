import type { RgbImage } from "../../image/rasterImage"
import { readLines } from "../reading/readLines"
import { getLineCenter, getLineLength, sliceLine, type TextLine } from "../../geometry/textLine"
import type { Page } from "../page"
import { joinCharacters } from "../../language/characterClasses"
import type { TaskRunner } from "../../runtime/workerPool"
import { findCandidateLines } from "./candidateLines"
import { parsePageNumber } from "./parsePageNumber"

/** In line heights: four digits between two dashes. */
const MAX_NUMBER_LENGTH = 4
/** In heights of a body line. The detector may mark only a small part of a lone digit. */
const MIN_NUMBER_SIZE = 0.8
// Both in line heights.
const MIN_LONG_LINE_LENGTH = 8
const END_SAMPLE_LENGTH = 2

/**
 * Returns the printed number of the page that holds the line at `markedLineIndex`, or else the
 * longest line. Returns null when no number or conflicting ones are found.
 */
export async function readPageNumber(
  page: Page,
  markedLineIndex: number | undefined,
  runner: TaskRunner
): Promise<number | null> {
  if (page.lines.length === 0) return null
  const lengths = page.lines.map(getLineLength)
  const lineIndex = markedLineIndex ?? lengths.indexOf(Math.max(...lengths))
  const minSize = MIN_NUMBER_SIZE * page.lines[lineIndex].height
  const markedX = getLineCenter(page.lines[lineIndex]).x
  const getDistance = (line: TextLine): number => Math.abs(getLineCenter(line).x - markedX)
  const results = await Promise.all(
    findCandidateLines(page, lineIndex)
      .map(index => enlargeLine(page.lines[index], minSize))
      .sort((first, second) => getDistance(first) - getDistance(second))
      .map(line => readNumber(page, line, runner))
  )
  const numbers = [...new Set(results.filter(result => result !== null))]
  // The pages of a tightly bound spread look like two columns, but have consecutive numbers.
  const isSpread = numbers.length === 2 && Math.abs(numbers[0] - numbers[1]) === 1
  return numbers.length === 1 || isSpread ? numbers[0] : null
}

function enlargeLine(line: TextLine, minSize: number): TextLine {
  const length = getLineLength(line)
  if (line.height >= minSize || length > MAX_NUMBER_LENGTH * line.height) return line
  const margin = (minSize - line.height) / 2
  return { ...sliceLine(line, { start: -margin, end: length + margin }), height: minSize }
}

/** Reads only the two ends of a long line, which costs a fraction of reading all of it. */
async function canHoldNumber(
  image: RgbImage,
  line: TextLine,
  runner: TaskRunner
): Promise<boolean> {
  const length = getLineLength(line)
  if (length < MIN_LONG_LINE_LENGTH * line.height) return true
  const endLength = END_SAMPLE_LENGTH * line.height
  const ends = [0, length - endLength].map(start =>
    sliceLine(line, { start, end: start + endLength })
  )
  const readings = await readLines(image, ends, runner)
  return readings.some(({ characters }) => /\d/.test(joinCharacters(characters)))
}

async function readNumber(
  { image }: Page,
  line: TextLine,
  runner: TaskRunner
): Promise<number | null> {
  if (!(await canHoldNumber(image, line, runner))) return null
  const characters = await runner.run("readPrint", { image, line })
  const pageNumber = parsePageNumber(characters)
  const isLowConfidenceNumber =
    pageNumber === null &&
    getLineLength(line) <= MAX_NUMBER_LENGTH * line.height &&
    /\d/.test(joinCharacters(characters))
  if (!isLowConfidenceNumber) return pageNumber
  return parsePageNumber(await runner.run("readPrint", { image, line, recognizerName: "accurate" }))
}
