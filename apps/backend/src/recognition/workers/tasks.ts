import { runDetector } from "../inference/runDetector"
import { runRecognizer } from "../inference/runRecognizer"

/** The functions that run in worker threads. Each takes cloneable input and the thread's models. */
export const tasks = {
  runDetector,
  runRecognizer,
}

export type TaskName = keyof typeof tasks
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0]
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>
