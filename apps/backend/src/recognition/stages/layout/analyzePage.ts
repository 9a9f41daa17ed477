import { rotateCounterclockwise } from "../../geometry/coordinates"
import { getLineCenter, getLineLength, isVerticalLine } from "../../geometry/textLine"
import { type RgbImage, rotateRasterImage } from "../../image/rasterImage"
import type { TaskRunner } from "../../runtime/task"
import { type Band, holdsWholeLines, WHOLE_IMAGE } from "../detection/band"
import { detectBandLines } from "../detection/detectLines"
import type { DetectedLine, Page } from "../page"
import { attachDropCapsTask } from "./dropCaps"
import { findOrientation } from "./orientation"
import { orderLinesTask } from "./readingOrder"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.analyzePage

/** Turns a photo upright, finds at least the lines in `band` and sorts them into reading order. */
export async function analyzePage(
  photo: RgbImage,
  runner: TaskRunner,
  band: Band = WHOLE_IMAGE
): Promise<Page> {
  const photoLines = await detectBandLines(photo, band, runner)
  if (!holdsWholeLines(band, photoLines, photo)) return analyzePage(photo, runner)

  const { quarterTurnCount, isVertical, isFullWidth } = await findOrientation(
    photo,
    photoLines,
    runner
  )
  const image = await rotateRasterImage(photo, quarterTurnCount)
  const uprightBand = rotateCounterclockwise(band, (4 - quarterTurnCount) % 4)
  const uprightLines =
    quarterTurnCount === 0 ? photoLines : await detectBandLines(image, uprightBand, runner)
  const lines = await runner.run(orderLinesTask, {
    lines: isVertical
      ? uprightLines
      : await runner.run(attachDropCapsTask, { image, lines: uprightLines.map(alignNarrowGlyph) }),
  })
  return { image, quarterTurnCount, isVertical, isFullWidth, band: uprightBand, lines }
}

/** A lone digit is taller than wide, so it is traced as a vertical line. */
function alignNarrowGlyph(line: DetectedLine): DetectedLine {
  const length = getLineLength(line)
  if (!isVerticalLine(line) || length > thresholds.maxGlyphElongation * line.height) return line
  const { x, y } = getLineCenter(line)
  const centerline = [-0.5, 0.5].map(side => ({ x: x + side * line.height, y }))
  return { ...line, centerline, height: length }
}
