import { readFileSync } from "node:fs"

import { InferenceSession } from "onnxruntime-node"

import type { DetectorModel, ModelSet, RecognizerModel, RecognizerName } from "../modelSet"
import { readClassTexts } from "./dictionary"
import { decodeModel, encodeModel, extendGraph } from "./graph/onnxModel"
import { addPadding } from "./graph/padding"
import { addPixelInput } from "./graph/pixelInput"
import { addTopClasses } from "./graph/topClasses"
import { allowVariableHeight } from "./graph/variableHeight"

/** The most classes that a reading can list per time step. */
const MAX_CANDIDATE_COUNT = 16
const DETECTOR_NORMALIZATION = { means: [0.485, 0.456, 0.406], deviations: [0.229, 0.224, 0.225] }
const RECOGNIZER_NORMALIZATION = { means: [0.5, 0.5, 0.5], deviations: [0.5, 0.5, 0.5] }

/** "language" is the word prior of handwriting. */
export type ModelName = "detector" | "segmentation" | "language" | RecognizerName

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
  getInkHead(): Promise<InferenceSession>
  /** Loads a model whose graph needs no edits. */
  getSession(modelPath: string): Promise<InferenceSession>
}

export function createModels(modelSet: ModelSet, threadCount: number): Models {
  const sessions: Record<string, Promise<InferenceSession>> = {}
  const recognizers: Partial<Record<RecognizerName, Promise<LoadedRecognizer>>> = {}

  function getCachedSession(key: string, readModel: () => Uint8Array): Promise<InferenceSession> {
    return (sessions[key] ??= createSession(readModel(), threadCount))
  }

  async function loadRecognizer(name: RecognizerName): Promise<LoadedRecognizer> {
    const recognizer = modelSet.recognizers[name]
    return {
      session: await createSession(prepareRecognizer(recognizer), threadCount),
      classTexts: await readClassTexts(recognizer),
    }
  }

  return {
    modelSet,
    getSession: modelPath => getCachedSession(modelPath, () => readFileSync(modelPath)),
    getDetector: () => getCachedSession("detector", () => prepareDetector(modelSet.detector)),
    getInkHead: () => getCachedSession("inkHead", () => prepareInkHead(modelSet)),
    getRecognizer: name => (recognizers[name] ??= loadRecognizer(name)),
  }
}

function prepareInkHead({ recognizers, inkHeadPath }: ModelSet): Uint8Array {
  const model = decodeModel(readFileSync(recognizers.fast.modelPath))
  extendGraph(model, decodeModel(readFileSync(inkHeadPath)))
  return encodeModel(model)
}

function prepareDetector({ modelPath }: DetectorModel): Uint8Array {
  const model = decodeModel(readFileSync(modelPath))
  addPixelInput(model, DETECTOR_NORMALIZATION)
  return encodeModel(model)
}

/** Returns the ONNX model of a recognizer with all edits of its graph. */
function prepareRecognizer(recognizer: RecognizerModel): Uint8Array {
  const { modelPath, tunedGraphPath, extension, needsVariableHeight } = recognizer
  const baseModel = decodeModel(readFileSync(modelPath))
  const model = tunedGraphPath ? decodeModel(readFileSync(tunedGraphPath)) : baseModel
  if (tunedGraphPath) model.graph.initializer.push(...baseModel.graph.initializer)
  if (needsVariableHeight) allowVariableHeight(model)
  if (extension) extendGraph(model, decodeModel(readFileSync(extension.graphPath)))
  addPadding(model)
  addPixelInput(model, RECOGNIZER_NORMALIZATION)
  addTopClasses(model, MAX_CANDIDATE_COUNT)
  return encodeModel(model)
}

function createSession(model: Uint8Array, threadCount: number): Promise<InferenceSession> {
  return InferenceSession.create(model, {
    intraOpNumThreads: threadCount,
    // A memory pattern is cached per input shape, and nearly every input has a new shape.
    enableMemPattern: false,
    // Each session's arena would keep the memory of its largest input for good.
    enableCpuMemArena: false,
    logSeverityLevel: 3,
    extra: {
      session: {
        set_denormal_as_zero: "1",
        use_device_allocator_for_initializers: "1",
        // Spinning threads would take cores from the other workers.
        intra_op: { allow_spinning: "0" },
      },
    },
  })
}
