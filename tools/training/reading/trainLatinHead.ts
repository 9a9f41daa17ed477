import {
  LATIN_CLASS_TEXTS,
  LATIN_LOGITS_NAME,
} from "@margent/backend/recognition/stages/reading/handwriting/latinHead"
import { getMean } from "@margent/backend/recognition/statistics"
import type { Random } from "@margent/samples/random"
import { Tensor } from "onnxruntime-node"

import { GraphBuilder } from "../common/graphBuilder"
import {
  addForwardPass,
  getParameters,
  type Layer,
  resolveShapes,
  type Shape,
  type ShapedLayer,
} from "../common/network"
import { createSession, type ParameterReader, trainParameters } from "../common/trainNetwork"
import { BATCH_STEP_COUNT, getBatchTargets, packBatch, type PackedBatch } from "./packBatch"
import type { Sample } from "./sample"

const HIDDEN_CHANNEL_COUNT = 96
const LAYERS: Layer[] = [
  { channelCount: HIDDEN_CHANNEL_COUNT, kernel: [1, 1] },
  { channelCount: HIDDEN_CHANNEL_COUNT, kernel: [1, 3] },
  { channelCount: LATIN_CLASS_TEXTS.length, kernel: [1, 3] },
]
const LEARNING_RATE = 0.003
const STATISTICS_SAMPLE_INTERVAL = 20

export interface HeadTraining {
  /** Their features are standardized in place. */
  samples: Sample[]
  updateCount: number
  random: Random
  /** Adds the head's input to `graph`, with the shape [1, channelCount, 1, stepCount]. */
  addFeatures(graph: GraphBuilder): string
  onProgress?(updateCount: number, loss: number): void
}

/** Returns a graph whose output corrects the recognizer's logits, trained with the CTC loss. */
export async function trainLatinHead(training: HeadTraining): Promise<GraphBuilder> {
  const { samples, updateCount, random, addFeatures, onProgress } = training
  const { means, deviations } = standardizeFeatures(samples)
  const inputShape: Shape = [means.length, 1, BATCH_STEP_COUNT]
  const layers = resolveShapes(LAYERS, inputShape)
  const predictClasses = await createPredictor(layers)
  const getTrainedValues = await trainParameters({
    inputShape,
    layers,
    batchSize: 1,
    stepCount: updateCount,
    learningRate: LEARNING_RATE,
    random: random.getFloat,
    onProgress,
    async getBatch(_, getValues) {
      const batch = packBatch(samples, means.length, random)
      return { ...batch, targets: getBatchTargets(batch, await predictClasses(batch, getValues)) }
    },
  })

  const graph = new GraphBuilder()
  const addChannelValues = (values: number[]): string =>
    graph.addFloats(values, [values.length, 1, 1])
  const centered = graph.addNode("Sub", [addFeatures(graph), addChannelValues(means)])
  const input = graph.addNode("Div", [centered, addChannelValues(deviations)])
  const activations = addForwardPass(graph, input, layers, parameter =>
    graph.addFloats(getTrainedValues(parameter), parameter.shape)
  )
  const logits = graph.addNode("Transpose", [activations[layers.length]], { perm: [0, 2, 3, 1] })
  graph.addOutput(LATIN_LOGITS_NAME, logits)
  return graph
}

/** Returns a function that runs `layers` with the parameters of the current update. */
async function createPredictor(
  layers: ShapedLayer[]
): Promise<(batch: PackedBatch, getValues: ParameterReader) => Promise<Float32Array>> {
  const inputShape = [1, ...layers[0].inputShape]
  const outputShape = [1, ...layers[layers.length - 1].outputShape]
  const graph = new GraphBuilder()
  const input = graph.addInput("input", inputShape)
  const activations = addForwardPass(graph, input, layers, ({ name, shape }) =>
    graph.addInput(name, shape)
  )
  const offsets = graph.addInput("logitOffsets", outputShape)
  const logits = graph.addNode("Add", [activations[layers.length], offsets])
  graph.addOutput("probabilities", graph.addNode("Softmax", [logits], { axis: 1 }))
  const session = await createSession(graph.encodeModel())

  return async ({ inputs, logitOffsets }, getValues) => {
    const feeds: Record<string, Tensor> = {
      input: new Tensor(inputs, inputShape),
      logitOffsets: new Tensor(logitOffsets, outputShape),
    }
    for (const parameter of layers.flatMap(getParameters)) {
      feeds[parameter.name] = new Tensor(getValues(parameter), parameter.shape)
    }
    return (await session.run(feeds)).probabilities.data as Float32Array
  }
}

/** Gives each channel a mean of 0 and a deviation of 1. */
function standardizeFeatures(samples: Sample[]): { means: number[]; deviations: number[] } {
  const means: number[] = []
  const deviations: number[] = []
  const channelCount = samples[0].features.length / samples[0].stepCount
  for (let channel = 0; channel < channelCount; channel++) {
    const rows = samples.map(({ features, stepCount }) =>
      features.subarray(channel * stepCount, (channel + 1) * stepCount)
    )
    const values = rows
      .filter((_, index) => index % STATISTICS_SAMPLE_INTERVAL === 0)
      .flatMap(row => Array.from(row))
    const mean = getMean(values)
    const deviation = Math.sqrt(getMean(values.map(value => (value - mean) ** 2)) + 1e-5)
    for (const row of rows) {
      for (let step = 0; step < row.length; step++) row[step] = (row[step] - mean) / deviation
    }
    means.push(mean)
    deviations.push(deviation)
  }
  return { means, deviations }
}
