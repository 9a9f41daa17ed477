import { getInkDensity } from "@margent/backend/recognition/image/inkDensity"
import {
  createRecognizerInput,
  INK_STEP_WIDTH_PX,
} from "@margent/backend/recognition/stages/inkClassification/inkNetworks"
import { INK_CLASSES } from "@margent/backend/recognition/stages/inkClassification/inkSpans"
import { getMean } from "@margent/backend/recognition/statistics"

import { GraphBuilder } from "../common/graphBuilder"
import { addForwardPass, type Layer, resolveShapes, type Shape } from "../common/network"
import { createSession, trainParameters } from "../common/trainNetwork"
import { type Sample, SAMPLE_STEP_COUNT } from "./generateSamples"
import { createTrainingOptions, type TrainingRun } from "./trainingOptions"

/** A recognizer whose weights stay as they are. */
export interface Backbone {
  model: Uint8Array
  /** The height of each inner tensor that the head reads, by the tensor's name. */
  featureMapHeights: Record<string, number>
}

const LAYERS: Layer[] = [
  { channelCount: 96, kernel: [1, 1] },
  { channelCount: 48, kernel: [1, 3] },
  { channelCount: 48, kernel: [1, 3], dilation: [1, 2] },
  { channelCount: 48, kernel: [1, 3], dilation: [1, 4] },
  { channelCount: 48, kernel: [1, 3], dilation: [1, 3] },
  { channelCount: INK_CLASSES.length, kernel: [1, 3] },
]
/** Strip columns per column of a feature map. */
const FEATURE_STRIDE_PX = 4
const STATISTICS_SAMPLE_COUNT = 300

/** Returns an extension of `backbone` that classifies the time steps of a strip. */
export async function trainInkHead(run: TrainingRun, backbone: Backbone): Promise<Uint8Array> {
  const features = await extractFeatures(run.samples, backbone)
  const { means, deviations } = standardizeChannels(features)
  const inputShape: Shape = [means.length, 1, SAMPLE_STEP_COUNT]
  const options = createTrainingOptions(run, sampleIndex => features[sampleIndex])
  const getValues = await trainParameters({ ...options, inputShape, layers: LAYERS })

  const graph = new GraphBuilder()
  const addChannelValues = (values: number[]): string =>
    graph.addFloats(values, [values.length, 1, 1])
  const centered = graph.addNode("Sub", [addFeatures(graph, backbone), addChannelValues(means)])
  const input = graph.addNode("Div", [centered, addChannelValues(deviations)])
  const activations = addForwardPass(graph, input, resolveShapes(LAYERS, inputShape), parameter =>
    graph.addFloats(getValues(parameter), parameter.shape)
  )
  // In the recognizers' opsets, Softmax covers a single axis only if that is the last one.
  const swapAxes = (tensor: string): string =>
    graph.addNode("Transpose", [tensor], { perm: [0, 3, 2, 1] })
  const logits = swapAxes(activations[LAYERS.length])
  graph.addOutput("probabilities", swapAxes(graph.addNode("Softmax", [logits], { axis: 3 })))
  return graph.encodeExtension()
}

/** Returns the mean of each feature map over each time step. */
function addFeatures(graph: GraphBuilder, { featureMapHeights }: Backbone): string {
  const pooledMaps = Object.entries(featureMapHeights).map(([name, height]) => {
    const size = [height, INK_STEP_WIDTH_PX / FEATURE_STRIDE_PX]
    return graph.addNode("AveragePool", [name], { kernel_shape: size, strides: size })
  })
  return graph.addNode("Concat", pooledMaps, { axis: 1 })
}

async function extractFeatures(samples: Sample[], backbone: Backbone): Promise<Float32Array[]> {
  const graph = new GraphBuilder()
  graph.addOutput("features", addFeatures(graph, backbone))
  const session = await createSession(Buffer.concat([backbone.model, graph.encodeExtension()]))
  const features: Float32Array[] = []
  for (const { strip } of samples) {
    const input = createRecognizerInput(getInkDensity(strip))
    const outputs = await session.run({ [session.inputNames[0]]: input }, ["features"])
    features.push(outputs.features.data as Float32Array)
  }
  return features
}

/** Gives each channel of `features` a mean of 0 and a deviation of 1, in place. */
function standardizeChannels(features: Float32Array[]): { means: number[]; deviations: number[] } {
  const means: number[] = []
  const deviations: number[] = []
  for (let start = 0; start < features[0].length; start += SAMPLE_STEP_COUNT) {
    const values = features
      .slice(0, STATISTICS_SAMPLE_COUNT)
      .flatMap(sample => [...sample.subarray(start, start + SAMPLE_STEP_COUNT)])
    const mean = getMean(values)
    means.push(mean)
    deviations.push(Math.sqrt(getMean(values.map(value => (value - mean) ** 2)) + 1e-5))
  }
  for (const sample of features) {
    for (let index = 0; index < sample.length; index++) {
      const channel = Math.floor(index / SAMPLE_STEP_COUNT)
      sample[index] = (sample[index] - means[channel]) / deviations[channel]
    }
  }
  return { means, deviations }
}
