import { readFile } from "node:fs/promises"

import { InferenceSession } from "onnxruntime-node"
import { parse as parseYaml } from "yaml"

import type { ModelSet, RecognizerName } from "../modelSet"

export interface LoadedRecognizer {
  session: InferenceSession
  /** The text of each output class. Class 0 is the CTC blank, whose text is empty. */
  classTexts: string[]
}

/** The ONNX Runtime sessions of one thread. Each is loaded on first use. */
export interface Models {
  modelSet: ModelSet
  getDetector(): Promise<InferenceSession>
  getRecognizer(name: RecognizerName): Promise<LoadedRecognizer>
}

export function createModels(modelSet: ModelSet, threadCount: number): Models {
  let detector: Promise<InferenceSession> | undefined
  const recognizers: Partial<Record<RecognizerName, Promise<LoadedRecognizer>>> = {}

  async function loadRecognizer(name: RecognizerName): Promise<LoadedRecognizer> {
    const { modelPath, dictionaryPath } = modelSet.recognizers[name]
    return {
      session: await createSession(modelPath, threadCount),
      classTexts: ["", ...(await readDictionary(dictionaryPath)), " "],
    }
  }

  return {
    modelSet,
    getDetector: () => (detector ??= createSession(modelSet.detector.modelPath, threadCount)),
    getRecognizer: name => (recognizers[name] ??= loadRecognizer(name)),
  }
}

function createSession(modelPath: string, threadCount: number): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    // A memory pattern is cached per input shape, and nearly every input has a new shape.
    enableMemPattern: false,
    logSeverityLevel: 3,
    // Spinning threads would take cores from the other workers.
    extra: { session: { set_denormal_as_zero: "1", intra_op: { allow_spinning: "0" } } },
  })
}

async function readDictionary(dictionaryPath: string): Promise<string[]> {
  const text = await readFile(dictionaryPath, "utf8")
  if (!dictionaryPath.endsWith(".yml")) return text.replace(/\n$/, "").split("\n")
  return parseYaml(text, { schema: "failsafe" }).PostProcess.character_dict
}
