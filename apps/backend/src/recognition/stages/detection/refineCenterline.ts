import type { LineSpan } from "../../geometry/coordinates"
import { getLineLength, mapLineToImage, type TextLine } from "../../geometry/textLine"
import type { GreyImage, RgbImage } from "../../image/rasterImage"
import { sampleGreyStrip } from "../../image/strip"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { getSum } from "../../statistics"
import type { Page, TargetLine } from "../page"
import { DETECTION_THRESHOLDS } from "./thresholds"

const thresholds = DETECTION_THRESHOLDS.refineCenterline

/** Returns the lines of `page` that have a span in `spansByLine`, with refined centerlines. */
export function refineTargetLines(
  { image, lines }: Page,
  spansByLine: readonly LineSpan[][],
  runner: TaskRunner
): Promise<TargetLine[]> {
  const lineIndexes = [...lines.keys()].filter(lineIndex => spansByLine[lineIndex].length > 0)
  return Promise.all(
    lineIndexes.map(async lineIndex => ({
      lineIndex,
      line: await runner.run(refineCenterlineTask, { image, line: lines[lineIndex] }),
      targetSpans: spansByLine[lineIndex],
      excludedSpans: [],
    }))
  )
}

/**
 * Returns `line` with its centerline moved onto its glyphs. The detector straightens the lines of
 * a curved page, and a strip along such a line would cut off the top or the bottom of some glyphs.
 */
export function refineCenterline({ image, line }: { image: RgbImage; line: TextLine }): TextLine {
  const length = getLineLength(line)
  const segmentCount = Math.round((2 * length) / (thresholds.windowLength * line.height))
  if (segmentCount < 4) return line

  const searchBand = { ...line, height: thresholds.searchHeight * line.height }
  const strip = sampleGreyStrip(image, searchBand, {
    height: thresholds.rowCount,
    widthScale: thresholds.widthScale,
  })
  const lineProfile = getRowProfile(strip, 0, 1)
  const shifts = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const profile = getRowProfile(strip, (index - 1) / segmentCount, (index + 1) / segmentCount)
    return findShift(profile, lineProfile)
  })
  if (shifts.every(shift => shift === 0)) return line
  const centerline = shifts.map((shift, index) =>
    mapLineToImage(line, { offset: (index * length) / segmentCount, depth: shift * strip.rowSize })
  )
  return { centerline, height: line.height }
}

export const refineCenterlineTask = defineTask(import.meta.url, refineCenterline)

/**
 * Returns how much each row changes along a part of `strip`, given as fractions of its width.
 * Glyphs raise the value, whereas paper, highlighter and underlines do not.
 */
function getRowProfile({ data, width, height }: GreyImage, start: number, end: number): number[] {
  const startColumn = Math.max(1, Math.round(start * width))
  const endColumn = Math.min(width, Math.round(end * width))
  return Array.from({ length: height }, (_, row) =>
    getTotalChange(data, row * width + startColumn, row * width + endColumn)
  )
}

function getTotalChange(levels: Uint8Array, startIndex: number, endIndex: number): number {
  let change = 0
  for (let index = startIndex; index < endIndex; index++) {
    change += Math.abs(levels[index] - levels[index - 1])
  }
  return change
}

/** Returns the number of rows by which `profile` lies below `reference`. */
function findShift(profile: number[], reference: number[]): number {
  const getMatch = (shift: number): number =>
    getSum(reference.map((value, row) => value * (profile[row + shift] ?? 0)))
  let best = { shift: 0, match: thresholds.minMatchGain * getMatch(0) }
  for (let shift = -thresholds.maxShiftRowCount; shift <= thresholds.maxShiftRowCount; shift++) {
    const match = getMatch(shift)
    if (match > best.match) best = { shift, match }
  }
  return best.shift
}
