import type { RgbImage } from "../image/rasterImage"
import { detectLines } from "../lines/detectLines"
import type { Page } from "../page"
import type { TaskRunner } from "../workers/workerPool"
import { getTextAngle } from "./readingFrame"

/** Finds the lines of a photo and sorts them into reading order. */
export async function analyzePage(image: RgbImage, runner: TaskRunner): Promise<Page> {
  const lines = await runner.run("orderLines", { lines: await detectLines(image, runner) })
  return { image, quarterTurnCount: 0, isVertical: getTextAngle(lines) > Math.PI / 4, lines }
}
