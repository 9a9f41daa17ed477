import { createRequire } from "node:module"
import { fileURLToPath } from "node:url"

import { workerData } from "piscina"

import { getWordProbabilities } from "../language/lexicon"
import type { ModelSet, RecognizerName } from "../modelSet"
import { createModels } from "./models"

export interface WorkerSettings {
  modelSet: ModelSet
  /** The models to load at startup. Others load on first use. */
  modelNames: ("detector" | RecognizerName)[]
  inferenceThreadCount: number
  /** The module to load at startup. A task module that it does not import loads on first use. */
  preloadModuleUrl?: string
}

export interface TaskMessage {
  moduleUrl: string
  functionName: string
  input: object
  /** One shared byte, which becomes 1 when the task's request is aborted. */
  abortFlag: Uint8Array
}

const { modelSet, modelNames, inferenceThreadCount, preloadModuleUrl }: WorkerSettings = workerData
const models = createModels(modelSet, inferenceThreadCount)
const modulesByUrl: Record<string, Record<string, unknown>> = {}

function loadModule(moduleUrl: string): Record<string, unknown> {
  return (modulesByUrl[moduleUrl] ??= createRequire(import.meta.url)(fileURLToPath(moduleUrl)))
}

async function initializeWorker(): Promise<void> {
  if (preloadModuleUrl) loadModule(preloadModuleUrl)
  getWordProbabilities()
  for (const name of modelNames) {
    await (name === "detector" ? models.getDetector() : models.getRecognizer(name))
  }
}

/** A null `message` initializes the worker. As a task, its failure does not end the worker. */
export function runTask(message: TaskMessage | null): unknown {
  if (message === null) return initializeWorker()
  const { moduleUrl, functionName, input, abortFlag } = message
  if (Atomics.load(abortFlag, 0) === 1) return undefined
  const execute = loadModule(moduleUrl)[functionName]
  if (typeof execute !== "function") {
    throw new Error(`${moduleUrl} does not export the task function "${functionName}"`)
  }
  return execute(input, models)
}
