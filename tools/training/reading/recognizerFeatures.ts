import type { CtcCandidate } from "@margent/backend/recognition/language/ctc"
import { readClassTexts } from "@margent/backend/recognition/runtime/dictionary"
import { prepareRecognizer } from "@margent/backend/recognition/runtime/models"
import { recognizeSteps } from "@margent/backend/recognition/stages/reading/runRecognizer"
import type { Strip } from "@margent/backend/recognition/image/strip"
import type { RecognizerModel } from "@margent/backend/recognition/modelSet"

import { GraphBuilder } from "../common/graphBuilder"
import { createSession } from "../common/trainNetwork"

type FeatureExtractor = (
  strip: Strip
) => Promise<{ features: Float32Array; steps: CtcCandidate[][] }>

/** Inner tensors of PP-OCRv6 medium. */
const THIRD_STAGE_NAME = "p2o.pd_op.add.56.0"
const POOLED_LAST_STAGE_NAME = "p2o.pd_op.pool2d.1.0"
const SEQUENCE_ENCODER_NAME = "p2o.pd_op.add.83.0"

/** Returns the recognizer's features of each time step, for strips of any height. */
export function addFeatures(graph: GraphBuilder): string {
  const columns = graph.addNode("ReduceMean", [THIRD_STAGE_NAME], { axes: [2] })
  const steps = graph.addNode("AveragePool", [columns], { kernel_shape: [1, 2], strides: [1, 2] })
  return graph.addNode("Concat", [steps, POOLED_LAST_STAGE_NAME, SEQUENCE_ENCODER_NAME], {
    axis: 1,
  })
}

export async function createFeatureExtractor(
  recognizer: RecognizerModel
): Promise<FeatureExtractor> {
  const graph = new GraphBuilder()
  graph.addOutput("features", addFeatures(graph))
  const model = prepareRecognizer({ ...recognizer, latinHeadPath: undefined })
  const session = await createSession(Buffer.concat([model, graph.encodeExtension()]))
  const classTexts = await readClassTexts(recognizer.dictionaryPath)
  return async strip => {
    const { steps, outputs } = await recognizeSteps(strip, { session, classTexts }, Infinity, [
      "features",
    ])
    return { steps, features: outputs.features.data as Float32Array }
  }
}
