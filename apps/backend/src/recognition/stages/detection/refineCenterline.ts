import type { GreyImage, RgbImage } from "../../image/rasterImage"
import { getSum } from "../../statistics"
import { sampleGreyStrip } from "../../image/strip"
import { getLineLength, mapLineToImage, type TextLine } from "../../geometry/textLine"

// Both in line heights.
/** The band that is searched, which adds room for glyphs that have left the line's own. */
const SEARCH_HEIGHT = 1.25
/** Long enough that ascenders and descenders average out. */
const WINDOW_LENGTH = 4

const ROW_COUNT = 30
const WIDTH_SCALE = 0.5
const MAX_SHIFT_ROW_COUNT = 5
/** A window must match this much better when shifted, so that blank paper moves nothing. */
const MIN_MATCH_GAIN = 1.02

/**
 * Returns `line` with its centerline moved onto its glyphs. The detector straightens the lines of
 * a curved page, and a strip along such a line would cut off the top or the bottom of some glyphs.
 */
export function refineCenterline({ image, line }: { image: RgbImage; line: TextLine }): TextLine {
  const length = getLineLength(line)
  const segmentCount = Math.round((2 * length) / (WINDOW_LENGTH * line.height))
  if (segmentCount < 4) return line

  const searchBand = { ...line, height: SEARCH_HEIGHT * line.height }
  const strip = sampleGreyStrip(image, searchBand, { height: ROW_COUNT, widthScale: WIDTH_SCALE })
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

/**
 * Returns how much each row changes along a part of `strip`, given as fractions of its width.
 * Glyphs raise the value, whereas paper, highlighter and underlines do not.
 */
function getRowProfile({ data, width, height }: GreyImage, start: number, end: number): number[] {
  const startColumn = Math.max(1, Math.round(start * width))
  const endColumn = Math.min(width, Math.round(end * width))
  return Array.from({ length: height }, (_, row) => {
    let change = 0
    for (let column = startColumn; column < endColumn; column++) {
      const index = row * width + column
      change += Math.abs(data[index] - data[index - 1])
    }
    return change
  })
}

/** Returns the number of rows by which `profile` lies below `reference`. */
function findShift(profile: number[], reference: number[]): number {
  const getMatch = (shift: number): number =>
    getSum(reference.map((value, row) => value * (profile[row + shift] ?? 0)))
  let best = { shift: 0, match: MIN_MATCH_GAIN * getMatch(0) }
  for (let shift = -MAX_SHIFT_ROW_COUNT; shift <= MAX_SHIFT_ROW_COUNT; shift++) {
    const match = getMatch(shift)
    if (match > best.match) best = { shift, match }
  }
  return best.shift
}
