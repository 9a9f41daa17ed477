import { getBoundingRectangle } from "../../geometry/coordinates"
import { containsPoint, extendLine } from "../../geometry/lineGeometry"
import { getLineFrame, getLineLength, type TextLine } from "../../geometry/textLine"
import { findComponents } from "../../image/components"
import { getMean, getMedian } from "../../statistics"
import type { PageLine, SegmentedPage } from "../page"
import { getProbability, MAP_THRESHOLD, type MapName } from "../segmentation/pageMaps"
import { PAGE_NUMBER_THRESHOLDS } from "./thresholds"

const thresholds = PAGE_NUMBER_THRESHOLDS.printedLines

/** Returns the lines of `page` that are not handwritten, and a lone glyph that the detector missed. */
export function findPrintedLines(page: SegmentedPage): PageLine[] {
  const lines = page.lines.filter(
    line =>
      getMeanProbability(page, "handwriting", line) <=
      thresholds.maxHandwritingRatio * getMeanProbability(page, "print", line)
  )
  const glyphs = findLoneGlyphs(page)
  // Several are parts of a picture or of show-through.
  return glyphs.length === 1 ? [...lines, ...glyphs] : lines
}

function getMeanProbability({ image, maps }: SegmentedPage, name: MapName, line: TextLine): number {
  const step = getLineLength(line) / thresholds.sampleCount
  return getMean(
    Array.from({ length: thresholds.sampleCount }, (_, index) => {
      const { x, y } = getLineFrame(line, (index + 0.5) * step).origin
      return getProbability(maps, name, { x: x / image.width, y: y / image.height })
    })
  )
}

/** Searches the print map above the first line and below the last one. */
function findLoneGlyphs({ image, maps, lines }: SegmentedPage): PageLine[] {
  const height = getMedian(lines.map(line => line.height))
  const [scaleX, scaleY] = [image.width / maps.width, image.height / maps.height]
  const rows = lines.flatMap(line => line.centerline.map(({ y }) => Math.round(y / scaleY)))
  const margins = maps.print
    .slice()
    .fill(0, Math.max(0, Math.min(...rows)) * maps.width, Math.max(...rows) * maps.width)
  return findComponents({ ...maps, data: margins }, 255 * thresholds.minGlyphProbability).flatMap(
    pixels => {
      const bounds = getBoundingRectangle(
        Array.from(pixels, index => ({
          x: ((index % maps.width) + 0.5) * scaleX,
          y: (Math.floor(index / maps.width) + 0.5) * scaleY,
        }))
      )
      const center = { x: bounds.left + bounds.width / 2, y: bounds.top + bounds.height / 2 }
      const isGlyph =
        pixels.some(index => margins[index] > MAP_THRESHOLD) &&
        bounds.height > thresholds.minGlyphHeight * height &&
        bounds.height < height
      if (!isGlyph || lines.some(line => containsPoint(extendLine(line, 1), center))) return []
      const centerline = [-0.5, 0.5].map(side => ({
        x: center.x + side * (bounds.width + height),
        y: center.y,
      }))
      return { centerline, height, score: 1, blockIndex: 0 }
    }
  )
}
