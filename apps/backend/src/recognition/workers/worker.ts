import { workerData } from "piscina"

import { createModels, type Models } from "../inference/models"
import type { ModelSet, RecognizerName } from "../modelSet"
import { type TaskInput, type TaskName, tasks } from "./tasks"

export interface WorkerSettings {
  modelSet: ModelSet
  /** The model that is loaded before the worker accepts tasks. */
  modelName: "detector" | RecognizerName
  inferenceThreadCount: number
}

export interface TaskMessage<Name extends TaskName> {
  name: Name
  input: TaskInput<Name>
  /** One shared byte, which becomes 1 when the task's request is aborted. */
  abortFlag: Uint8Array
}

type TaskTable = { [Name in TaskName]: (input: TaskInput<Name>, models: Models) => unknown }

const { modelSet, modelName, inferenceThreadCount }: WorkerSettings = workerData
const models = createModels(modelSet, inferenceThreadCount)

export async function loadModel(): Promise<void> {
  await (modelName === "detector" ? models.getDetector() : models.getRecognizer(modelName))
}

/** A null `message` is a readiness probe. */
export function runTask<Name extends TaskName>(message: TaskMessage<Name> | null): unknown {
  if (message === null || Atomics.load(message.abortFlag, 0) === 1) return undefined
  const taskTable: TaskTable = tasks
  return taskTable[message.name](message.input, models)
}
