import type { RecognizedCharacter } from "../inference/ctc"
import { readLines } from "../lines/readLines"
import type { Page } from "../page"
import type { TaskRunner } from "../workers/workerPool"

/** Returns the printed characters of each line in `lineIndexes`. */
export async function readPrintedLines(
  page: Page,
  lineIndexes: readonly number[],
  runner: TaskRunner
): Promise<RecognizedCharacter[][]> {
  const lines = lineIndexes.map(index => page.lines[index])
  return (await readLines(page.image, lines, runner)).map(reading => reading.characters)
}
