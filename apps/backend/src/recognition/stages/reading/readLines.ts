import type { RgbImage } from "../../image/rasterImage"
import type { LineReading, ReadingOptions } from "./runRecognizer"
import type { TaskRunner } from "../../runtime/workerPool"
import type { TextLine } from "../../geometry/textLine"

/** Reads `lines` in parallel, each in one pass of one recognizer. */
export function readLines(
  image: RgbImage,
  lines: readonly TextLine[],
  runner: TaskRunner,
  options: ReadingOptions = {}
): Promise<LineReading[]> {
  return Promise.all(lines.map(line => runner.run("runRecognizer", { image, line, ...options })))
}
