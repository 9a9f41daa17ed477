import { type InferenceSession, Tensor } from "onnxruntime-node"

import { STRIP_HEIGHT_PX } from "../../image/strip"
import { getWeightPath } from "../../weights/weightPath"
import { INK_CLASSES, type InkStep } from "./inkSpans"

/** Written by tools/training/handwriting. It reads pixels, so it serves every model set. */
export const PIXEL_CLASSIFIER_PATH = getWeightPath("pixelClassifier.onnx")

/** Strip columns per time step of both networks. */
export const INK_STEP_WIDTH_PX = 12

/** Classifies the ink `densities` of a strip with a small network of its own. */
export function runPixelClassifier(
  session: InferenceSession,
  densities: Float32Array
): Promise<InkStep[]> {
  const shape = [1, 1, STRIP_HEIGHT_PX, densities.length / STRIP_HEIGHT_PX]
  return runNetwork(session, new Tensor(densities, shape))
}

/** Classifies `densities` from the features of the fast recognizer, at over ten times the cost. */
export function runInkHead(session: InferenceSession, densities: Float32Array): Promise<InkStep[]> {
  return runNetwork(session, createRecognizerInput(densities))
}

/** Returns three equal planes with paper at 1 and ink at -1. */
export function createRecognizerInput(densities: Float32Array): Tensor {
  const plane = densities.map(density => 1 - 2 * density)
  const values = new Float32Array(3 * plane.length)
  for (const planeIndex of [0, 1, 2]) values.set(plane, planeIndex * plane.length)
  return new Tensor(values, [1, 3, STRIP_HEIGHT_PX, plane.length / STRIP_HEIGHT_PX])
}

async function runNetwork(session: InferenceSession, input: Tensor): Promise<InkStep[]> {
  const outputs = await session.run({ [session.inputNames[0]]: input }, ["probabilities"])
  const { data, dims } = outputs.probabilities
  const stepCount = dims[3]
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const [other, print, handwriting] = INK_CLASSES.map((_, classIndex) =>
      Number(data[classIndex * stepCount + stepIndex])
    )
    return { other, print, handwriting }
  })
}
