import type { TextLine } from "../../../geometry/textLine"
import type { TaskRunner } from "../../../runtime/task"
import { decodeLegibilityTask } from "./decodePasses"
import type { ReadingContext } from "./readRemarks"
import { recognizeFirstPassTask } from "./recognizePass"

/** Returns the `legibility` of the first pass over `line`, which costs a fraction of a reading. */
export async function scoreLegibility(
  { image, language, printedText }: ReadingContext,
  line: TextLine,
  runner: TaskRunner
): Promise<number> {
  const pass = await runner.run(recognizeFirstPassTask, { image, line, language })
  return runner.run(decodeLegibilityTask, { passes: [pass], printedText })
}
