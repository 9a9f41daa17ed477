import { ensureModelFiles, type ModelSourceOptions } from "@margent/backend/models/ensureModelFiles"
import { STANDARD_MODEL_FILES } from "@margent/backend/models/standardModelFiles"
import { getStandardModelSet, type ModelSet } from "@margent/backend/recognition/modelSet"

import { fallbackModelSet } from "./fallbackModelSet"

/** Short, so that a network that drops packets delays the start by seconds only. */
const IDLE_TIMEOUT_MS = 5_000

/** Returns the standard set if it is on disk or can be downloaded, otherwise the fallback set. */
export function selectModelSet(options: ModelSourceOptions): Promise<ModelSet> {
  const sourceOptions = { idleTimeoutMs: IDLE_TIMEOUT_MS, ...options }
  return ensureModelFiles(STANDARD_MODEL_FILES, sourceOptions).then(
    () => getStandardModelSet(options.directory),
    (error: Error) => {
      options.logProgress(`Using the less accurate fallback models. ${error.message}`)
      return fallbackModelSet
    }
  )
}
