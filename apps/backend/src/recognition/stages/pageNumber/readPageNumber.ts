import { getLineCenter, getLineLength, sliceLine, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { joinCharacters } from "../../language/characterClasses"
import type { TaskRunner } from "../../runtime/task"
import type { Page, SegmentedPage } from "../page"
import { readPrintTask } from "../reading/print/readPrint"
import { readLines } from "../reading/readLines"
import { findCandidateLines } from "./candidateLines"
import { getPageNumber, parsePageLabel } from "./parsePageNumber"
import { findPrintedLines } from "./printedLines"
import { PAGE_NUMBER_THRESHOLDS } from "./thresholds"

const thresholds = PAGE_NUMBER_THRESHOLDS.readPageNumber

/**
 * Returns the printed number of the page that holds the line at `markedLineIndex`, or else the
 * longest line. Returns null when no number or conflicting ones are found.
 */
export async function readPageLabel(
  segmentedPage: SegmentedPage,
  markedLineIndex: number | undefined,
  runner: TaskRunner
): Promise<string | null> {
  const page = { ...segmentedPage, lines: findPrintedLines(segmentedPage) }
  if (page.lines.length === 0) return null
  const lengths = page.lines.map(getLineLength)
  const markedIndex =
    markedLineIndex === undefined ? -1 : page.lines.indexOf(segmentedPage.lines[markedLineIndex])
  const lineIndex = markedIndex >= 0 ? markedIndex : lengths.indexOf(Math.max(...lengths))
  const minSize = thresholds.minNumberSize * page.lines[lineIndex].height
  const markedX = getLineCenter(page.lines[lineIndex]).x
  const getDistance = (line: TextLine): number => Math.abs(getLineCenter(line).x - markedX)
  const results = await Promise.all(
    findCandidateLines(page, lineIndex)
      .map(index => enlargeLine(page.lines[index], minSize))
      .sort((first, second) => getDistance(first) - getDistance(second))
      .map(line => readNumber(page, line, runner))
  )
  const labels = [...new Set(results.filter(result => result !== null))]
  const numbers = labels.map(getPageNumber).filter(number => number !== null)
  // A tick or a cross in the margin also reads as a Roman numeral.
  if (numbers.length === 0) return labels.length === 1 ? labels[0] : null
  // The pages of a tightly bound spread look like two columns, but have consecutive numbers.
  const isSpread = numbers.length === 2 && Math.abs(numbers[0] - numbers[1]) === 1
  return numbers.length === 1 || isSpread ? String(numbers[0]) : null
}

function enlargeLine(line: TextLine, minSize: number): TextLine {
  const length = getLineLength(line)
  if (line.height >= minSize || length > thresholds.maxNumberLength * line.height) return line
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
  if (length < thresholds.minLongLineLength * line.height) return true
  const endLength = thresholds.endSampleLength * line.height
  const ends = [0, length - endLength].map(start =>
    sliceLine(line, { start, end: start + endLength })
  )
  const readings = await readLines(image, ends, runner)
  return readings.some(({ characters }) => /\d|\b[ivx]{2}/.test(joinCharacters(characters)))
}

async function readNumber(
  { image }: Page,
  line: TextLine,
  runner: TaskRunner
): Promise<string | null> {
  if (!(await canHoldNumber(image, line, runner))) return null
  const characters = await runner.run(readPrintTask, { image, line })
  const label = parsePageLabel(characters)
  const isLowConfidenceNumber =
    getPageNumber(label) === null &&
    getLineLength(line) <= thresholds.maxNumberLength * line.height &&
    /\d|^[ivxl ]+$/i.test(joinCharacters(characters))
  if (!isLowConfidenceNumber) return label
  // Repeated narrow letters, as in xiii, merge unless they are stretched.
  const widthScale = /\d/.test(joinCharacters(characters)) ? 1 : thresholds.romanWidthScale
  return parsePageLabel(
    await runner.run(readPrintTask, { image, line, recognizerName: "accurate", widthScale })
  )
}
