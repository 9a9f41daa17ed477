import { rotateCounterclockwise } from "../../geometry/coordinates"
import { type RgbImage, rotateRasterImage } from "../../image/rasterImage"
import type { DetectedLine } from "../detection/runDetector"
import { DEFAULT_LONG_EDGE_PX, detectLines } from "../detection/detectLines"
import { getLineCenter, getLineLength, isVerticalLine } from "../../geometry/textLine"
import type { Page } from "../page"
import { getMedian } from "../../statistics"
import type { TaskRunner } from "../../runtime/workerPool"
import {
  type Band,
  getBandRegion,
  holdsWholeLines,
  removeCutLines,
  WHOLE_IMAGE,
} from "../detection/band"
import { findOrientation } from "./orientation"

/** In pixels of the detector's input. It misses and merges thinner lines. */
const MIN_DETECTED_LINE_HEIGHT_PX = 12
/** Bounds the detector's memory. */
const SMALL_PRINT_LONG_EDGE_PX = 1600
/** In line heights. A shorter upright band on a horizontal page is one narrow glyph. */
const MAX_GLYPH_ELONGATION = 2.5

/** Turns a photo upright, finds at least the lines in `band` and sorts them into reading order. */
export async function analyzePage(
  photo: RgbImage,
  runner: TaskRunner,
  band: Band = WHOLE_IMAGE
): Promise<Page> {
  const photoLines = await detectBandLines(photo, band, runner)
  if (!holdsWholeLines(band, photoLines, photo)) return analyzePage(photo, runner)

  const { quarterTurnCount, isVertical } = await findOrientation(photo, photoLines, runner)
  const image = await rotateRasterImage(photo, quarterTurnCount)
  const uprightLines =
    quarterTurnCount === 0
      ? photoLines
      : await detectBandLines(image, rotateCounterclockwise(band, 4 - quarterTurnCount), runner)
  const lines = await runner.run("orderLines", {
    lines: isVertical ? uprightLines : uprightLines.map(alignNarrowGlyph),
  })
  return { image, quarterTurnCount, isVertical, lines }
}

async function detectBandLines(
  image: RgbImage,
  band: Band,
  runner: TaskRunner
): Promise<DetectedLine[]> {
  const region = getBandRegion(band, image)
  const imageLongEdge = Math.max(image.width, image.height)

  async function detectAtScale(scale: number): Promise<DetectedLine[]> {
    const longEdge = scale * Math.max(region.width, region.height)
    return removeCutLines(band, await detectLines(image, runner, { region, longEdge }), image)
  }

  const scale = DEFAULT_LONG_EDGE_PX / imageLongEdge
  const lines = await detectAtScale(scale)
  const isSmallPrint =
    lines.length > 0 &&
    getMedian(lines.map(line => line.height)) * scale < MIN_DETECTED_LINE_HEIGHT_PX
  return isSmallPrint ? detectAtScale(SMALL_PRINT_LONG_EDGE_PX / imageLongEdge) : lines
}

/** A lone digit is taller than wide, so it is traced as a vertical line. */
function alignNarrowGlyph(line: DetectedLine): DetectedLine {
  const length = getLineLength(line)
  if (!isVerticalLine(line) || length > MAX_GLYPH_ELONGATION * line.height) return line
  const { x, y } = getLineCenter(line)
  const centerline = [-0.5, 0.5].map(side => ({ x: x + side * line.height, y }))
  return { ...line, centerline, height: length }
}
