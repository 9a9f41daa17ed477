import { type GreyImage, rotateRasterImage } from "../image/rasterImage"
import type { Page } from "../stages/page"
import { assembleText } from "../stages/assembly/assembleText"
import { readSelections } from "./readSelections"
import type { TaskRunner } from "../runtime/workerPool"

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
  return assembleText(page, await readSelections(page, spansByLine, runner))
}
