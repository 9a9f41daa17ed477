import type { ModelName, Models } from "./models"

/** A function that is too slow for the HTTP thread. Its input and output must be cloneable. */
export interface Task<Input, Output> {
  /** The module that exports `execute` under the function's own name. */
  moduleUrl: string
  execute: (input: Input, models: Models) => Output | Promise<Output>
  /** Names the model that `execute` runs for `input`. Needed only for a large model. */
  getModelName?: (input: Input) => ModelName | undefined
}

/** All that a stage knows of where and when its tasks run. */
export interface TaskRunner {
  run<Input extends object, Output>(
    task: Task<Input, Output>,
    input: NoInfer<Input>
  ): Promise<Output>
}

/** Call it in the module that exports `execute`, with `import.meta.url` as `moduleUrl`. */
export function defineTask<Input extends object, Output>(
  moduleUrl: string,
  execute: Task<Input, Output>["execute"],
  getModelName?: Task<Input, Output>["getModelName"]
): Task<Input, Output> {
  return { moduleUrl, execute, getModelName }
}
