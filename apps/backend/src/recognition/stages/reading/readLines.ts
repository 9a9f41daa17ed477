import type { TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import type { TaskRunner } from "../../runtime/task"
import { type LineReading, type ReadingOptions, runRecognizerTask } from "./runRecognizer"

/** Reads `lines` in parallel, each in one pass of one recognizer. */
export function readLines(
  image: RgbImage,
  lines: readonly TextLine[],
  runner: TaskRunner,
  options: ReadingOptions = {}
): Promise<LineReading[]> {
  return Promise.all(lines.map(line => runner.run(runRecognizerTask, { image, line, ...options })))
}
