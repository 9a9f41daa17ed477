import { resolve } from "node:path"

import { getStandardModelSet, type ModelSet } from "@margent/backend/recognition/modelSet"

import { fallbackModelSet } from "./fallbackModelSet"

const modelDirectory = process.env.TEST_MODEL_DIRECTORY

/** The standard set in TEST_MODEL_DIRECTORY, or the fallback set if that variable is unset. */
export const testModelSet: ModelSet = modelDirectory
  ? getStandardModelSet(resolve(modelDirectory))
  : fallbackModelSet

/** For `it.runIf`, where only the standard set can read a page. */
export const hasStandardModels = testModelSet !== fallbackModelSet
