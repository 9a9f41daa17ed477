import { openRasterImage, renderRasterImage, type RgbImage } from "../image/rasterImage"
import { detectLines } from "../lines/detectLines"
import type { TextLine } from "../lines/textLine"
import type { TaskRunner } from "../workers/workerPool"

const LONG_EDGE_PX = 1120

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
  return lines.map(line => scaleLine(line, 1 / scale))
}

function scaleLine({ centerline, height }: TextLine, scale: number): TextLine {
  return {
    centerline: centerline.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
    height: height * scale,
  }
}
