import { type RgbImage, rotateRasterImage } from "../image/rasterImage"
import type { DetectedLine } from "../inference/runDetector"
import { DEFAULT_LONG_EDGE_PX, detectLines } from "../lines/detectLines"
import { getLineCenter, getLineLength, isVerticalLine } from "../lines/textLine"
import type { Page } from "../page"
import { getMedian } from "../statistics"
import type { TaskRunner } from "../workers/workerPool"
import { findOrientation } from "./orientation"

/** In pixels of the detector's input. It misses and merges thinner lines. */
const MIN_DETECTED_LINE_HEIGHT_PX = 12
/** Bounds the detector's memory. */
const SMALL_PRINT_LONG_EDGE_PX = 1600
/** In line heights. A shorter upright band on a horizontal page is one narrow glyph. */
const MAX_GLYPH_ELONGATION = 2.5

/** Turns a photo upright, finds its lines and sorts them into reading order. */
export async function analyzePage(photo: RgbImage, runner: TaskRunner): Promise<Page> {
  const photoLines = await detectPageLines(photo, runner)
  const { quarterTurnCount, isVertical } = await findOrientation(photo, photoLines, runner)
  const image = await rotateRasterImage(photo, quarterTurnCount)
  const uprightLines = quarterTurnCount === 0 ? photoLines : await detectPageLines(image, runner)
  const lines = await runner.run("orderLines", {
    lines: isVertical ? uprightLines : uprightLines.map(alignNarrowGlyph),
  })
  return { image, quarterTurnCount, isVertical, lines }
}

async function detectPageLines(image: RgbImage, runner: TaskRunner): Promise<DetectedLine[]> {
  const lines = await detectLines(image, runner)
  const scale = DEFAULT_LONG_EDGE_PX / Math.max(image.width, image.height)
  const isSmallPrint =
    lines.length > 0 &&
    getMedian(lines.map(line => line.height)) * scale < MIN_DETECTED_LINE_HEIGHT_PX
  return isSmallPrint ? detectLines(image, runner, { longEdge: SMALL_PRINT_LONG_EDGE_PX }) : lines
}

/** A lone digit is taller than wide, so it is traced as a vertical line. */
function alignNarrowGlyph(line: DetectedLine): DetectedLine {
  const length = getLineLength(line)
  if (!isVerticalLine(line) || length > MAX_GLYPH_ELONGATION * line.height) return line
  const { x, y } = getLineCenter(line)
  const centerline = [-0.5, 0.5].map(side => ({ x: x + side * line.height, y }))
  return { ...line, centerline, height: length }
}
