import { workerData } from "piscina"

import { createModels, type Models } from "./models"
import type { ModelSet, RecognizerName } from "../modelSet"
import { type TaskInput, type TaskName, tasks } from "./tasks"

export interface WorkerSettings {
  modelSet: ModelSet
  /** The model to load at startup. Others load on first use. */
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

async function loadModel(): Promise<void> {
  await (modelName === "detector" ? models.getDetector() : models.getRecognizer(modelName))
}

/** A null `message` loads the model. As a task, its failure rejects and does not end the worker. */
export function runTask<Name extends TaskName>(message: TaskMessage<Name> | null): unknown {
  if (message === null) return loadModel()
  if (Atomics.load(message.abortFlag, 0) === 1) return undefined
  const taskTable: TaskTable = tasks
  return taskTable[message.name](message.input, models)
}
