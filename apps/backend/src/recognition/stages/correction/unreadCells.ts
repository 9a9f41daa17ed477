import { getSpanCenter, type LineSpan, mergeSpans, removeSpans } from "../../geometry/coordinates"
import { hasHan, joinCharacters } from "../../language/characterClasses"
import { getMedian } from "../../statistics"
import type { PrintedLine } from "../page"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.unreadCells

/**
 * Returns the cells in the target spans of a Chinese line that have ink but no character. The fast
 * recognizer skips some glyphs that it lacks, and some punctuation in the middle of a cell.
 */
export function findUnreadCells({
  characters,
  ink,
  targetSpans,
  excludedSpans,
}: PrintedLine): LineSpan[] {
  const centers = characters.filter(({ text }) => text !== " ").map(getSpanCenter)
  if (centers.length < 2 || !hasHan(joinCharacters(characters))) return []
  const pitch = getMedian(centers.slice(1).map((center, index) => center - centers[index]))
  const createSpan = (center: number, radius: number): LineSpan => ({
    start: center - radius * pitch,
    end: center + radius * pitch,
  })

  const readSpans = centers.map(center => createSpan(center, thresholds.minDistance))
  const shapes = ink.shapes.filter(
    ({ top, bottom, density }) =>
      top > 0 && bottom < 1 && density >= thresholds.minDensityRatio * ink.density
  )
  const cells = removeSpans(shapes, [...readSpans, ...excludedSpans])
    .filter(
      shape => shape.start > centers[0] || shape.top - shape.bottom > thresholds.maxBulletHeight
    )
    .map(getSpanCenter)
    .filter(center => targetSpans.some(({ start, end }) => center > start && center < end + pitch))
    .map(center => createSpan(center, 0.5))
  return mergeSpans(cells)
}
