import type { TextLine } from "../../../geometry/textLine"
import type { TaskRunner } from "../../../runtime/task"
import { type ReadingContext, readRemarks } from "./readRemarks"

/** Reads `row` on its own, and returns the `legibility` of that reading. */
export async function scoreLegibility(
  context: ReadingContext,
  row: TextLine,
  runner: TaskRunner
): Promise<number> {
  const [[reading]] = await readRemarks({ ...context, remarks: [[row]] }, runner)
  return reading.legibility
}
