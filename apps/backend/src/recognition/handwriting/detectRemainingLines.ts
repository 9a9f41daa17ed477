import {
  openRasterImage,
  renderRasterImage,
  type RgbImage,
  rotateRasterImage,
} from "../image/rasterImage"
import { detectLines } from "../lines/detectLines"
import { getLineLength, isVerticalLine, reverseLine, type TextLine } from "../lines/textLine"
import type { TaskRunner } from "../workers/workerPool"

/** Larger than for print, because margin notes are often smaller. */
const LONG_EDGE_PX = 1120
/** In line heights. A shorter upright band may be a single glyph. */
const MIN_VERTICAL_LENGTH = 2

/**
 * Detects the lines that remain when `printedLines` are erased. Beside print, the detector misses
 * or fragments writing that is faint, small or slanted.
 */
export async function detectRemainingLines(
  image: RgbImage,
  printedLines: TextLine[],
  runner: TaskRunner
): Promise<TextLine[]> {
  const scale = LONG_EDGE_PX / Math.max(image.width, image.height)
  const pipeline = openRasterImage(image).resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: "inside" })
  const inkImage = await runner.run("erasePrint", {
    image: await renderRasterImage(pipeline, 3),
    printedLines: printedLines.map(line => scaleLine(line, scale)),
  })
  const lines = await detectLines(inkImage, runner, { longEdge: LONG_EDGE_PX })
  const hasVerticalWriting = lines.some(
    line => isVerticalLine(line) && getLineLength(line) > MIN_VERTICAL_LENGTH * line.height
  )
  const verticalLines = hasVerticalWriting ? await detectVerticalLines(inkImage, runner) : []
  return [...lines, ...verticalLines].map(line => scaleLine(line, 1 / scale))
}

/** The detector finds only parts of a note along a margin unless the image is turned. */
async function detectVerticalLines(image: RgbImage, runner: TaskRunner): Promise<TextLine[]> {
  const rotatedLines = await detectLines(await rotateRasterImage(image, 1), runner)
  return rotatedLines
    .filter(line => !isVerticalLine(line))
    .map(({ centerline, height }) => ({
      centerline: centerline.map(({ x, y }) => ({ x: y, y: image.height - x })),
      height,
    }))
    .map(reverseLine)
}

function scaleLine({ centerline, height }: TextLine, scale: number): TextLine {
  return {
    centerline: centerline.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
    height: height * scale,
  }
}
