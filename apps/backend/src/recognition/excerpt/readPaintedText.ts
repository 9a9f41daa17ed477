import { type GreyImage, rotateRasterImage } from "../image/rasterImage"
import type { Page } from "../page"
import { assembleText } from "../text/assembleText"
import { readPrintedLines } from "../text/readPrintedLines"
import { selectWords } from "../text/selectWords"
import type { TaskRunner } from "../workers/workerPool"

/** Returns the printed text under `mask`, which has the orientation of the uploaded photo. */
export async function readPaintedText(
  page: Page,
  mask: GreyImage,
  runner: TaskRunner
): Promise<string> {
  const spansByLine = await runner.run("findPaintedSpans", {
    lines: page.lines,
    isVertical: page.isVertical,
    mask: await rotateRasterImage(mask, page.quarterTurnCount),
    imageSize: { width: page.image.width, height: page.image.height },
  })
  const lineIndexes = [...spansByLine.keys()].filter(index => spansByLine[index].length > 0)
  const readings = await readPrintedLines(page, lineIndexes, runner)
  const selections = lineIndexes.flatMap((lineIndex, index) =>
    selectWords(lineIndex, readings[index], spansByLine[lineIndex])
  )
  return assembleText(page, selections)
}
