import { GraphBuilder } from "./graphBuilder"
import { addForwardPass, getParameters, type Parameter, type ShapedLayer } from "./network"

const MOMENTUM = 0.9
const WEIGHT_DECAY = 0.05
/** Root mean square of an update at a learning rate of 1, which is about that of Adam. */
const UPDATE_MAGNITUDE = 0.2
/** Muon's quintic Newton-Schulz iteration (Jordan et al., 2024). */
const NEWTON_SCHULZ = { iterationCount: 5, linear: 3.4445, cubic: -4.775, quintic: 2.0315 }
const EPSILON = 1e-12

/**
 * Returns an ONNX model of one training step, since ONNX Runtime for Node.js has no autodiff.
 * Inputs: "input", "targets", "logitOffsets", "learningRate", and each parameter NAME with
 * "NAME.momentum".
 * Outputs: "loss", and "next.INPUT" for each parameter and momentum.
 */
export function encodeTrainingModel(layers: ShapedLayer[], batchSize: number): Uint8Array {
  const graph = new GraphBuilder()
  const input = graph.addInput("input", [batchSize, ...layers[0].inputShape])
  const outputShape = [batchSize, ...layers[layers.length - 1].outputShape]
  const targets = graph.addInput("targets", outputShape)
  const logitOffsets = graph.addInput("logitOffsets", outputShape)
  const learningRate = graph.addInput("learningRate", [])
  const activations = addForwardPass(graph, input, layers, ({ name, shape }) =>
    graph.addInput(name, shape)
  )

  const logits = graph.addNode("Add", [activations[layers.length], logitOffsets])
  const probabilities = graph.addNode("Softmax", [logits], { axis: 1 })
  let gradient = addCrossEntropy(graph, probabilities, targets)
  for (const [layerIndex, layer] of [...layers.entries()].reverse()) {
    const [weights, biases] = getParameters(layer, layerIndex)
    const layerInput = activations[layerIndex]
    const biasGradient = graph.addNode("ReduceSum", [gradient, graph.addIntegers([0, 2, 3])], {
      keepdims: 0,
    })
    addUpdate(graph, biases, biasGradient, learningRate)
    addUpdate(graph, weights, addWeightGradient(graph, layer, layerInput, gradient), learningRate)
    if (layerIndex === 0) break
    const inputGradient = addInputGradient(graph, layer, weights.name, gradient)
    const reluDerivative = graph.addNode("Sign", [layerInput])
    gradient = graph.addNode("Mul", [inputGradient, reluDerivative])
  }
  return graph.encodeModel()
}

/** Adds the output "loss" and returns its gradient with respect to the logits. */
function addCrossEntropy(graph: GraphBuilder, probabilities: string, targets: string): string {
  const positiveProbabilities = graph.addNode("Add", [
    probabilities,
    graph.addFloats([EPSILON], []),
  ])
  const terms = graph.addNode("Mul", [targets, graph.addNode("Log", [positiveProbabilities])])
  const sums = [terms, targets].map(tensor => graph.addNode("ReduceSum", [tensor]))
  graph.addOutput("loss", graph.addNode("Neg", [graph.addNode("Div", sums)]))

  const positionWeights = graph.addNode("ReduceSum", [targets, graph.addIntegers([1])])
  return graph.addNode("Sub", [graph.addNode("Mul", [probabilities, positionWeights]), targets])
}

/** Convolves the layer's input with its output gradient, with batch and channel axes swapped. */
function addWeightGradient(
  graph: GraphBuilder,
  { kernel, stride, dilation, padding }: ShapedLayer,
  layerInput: string,
  outputGradient: string
): string {
  const swapAxes = (tensor: string): string =>
    graph.addNode("Transpose", [tensor], { perm: [1, 0, 2, 3] })
  const correlation = graph.addNode("Conv", [swapAxes(layerInput), swapAxes(outputGradient)], {
    strides: dilation,
    dilations: stride,
    pads: [...padding, ...padding],
  })
  const [starts, ends, axes] = [[0, 0], [...kernel], [2, 3]].map(list => graph.addIntegers(list))
  return swapAxes(graph.addNode("Slice", [correlation, starts, ends, axes]))
}

function addInputGradient(
  graph: GraphBuilder,
  { kernel, stride, dilation, padding, inputShape }: ShapedLayer,
  weights: string,
  outputGradient: string
): string {
  const remainders = [0, 1].map(axis => {
    const paddedSize = inputShape[axis + 1] + 2 * padding[axis]
    return (paddedSize - (kernel[axis] - 1) * dilation[axis] - 1) % stride[axis]
  })
  return graph.addNode("ConvTranspose", [outputGradient, weights], {
    strides: stride,
    dilations: dilation,
    pads: [...padding, ...padding],
    output_padding: remainders,
  })
}

/** The Muon optimizer: Nesterov momentum, orthogonalized as a matrix with one row per channel. */
function addUpdate(
  graph: GraphBuilder,
  { name, shape }: Parameter,
  gradient: string,
  learningRate: string
): void {
  const previousMomentum = graph.addInput(`${name}.momentum`, shape)
  const momentum = graph.addWeightedSum([MOMENTUM, previousMomentum], [1, gradient])
  graph.addOutput(`next.${name}.momentum`, momentum)

  const rowCount = shape.length === 1 ? 1 : shape[0]
  const columnCount = getElementCount(shape) / rowCount
  const matrix = graph.addNode("Reshape", [
    graph.addWeightedSum([MOMENTUM, momentum], [1, gradient]),
    graph.addIntegers([rowCount, columnCount]),
  ])
  const direction = graph.addNode("Reshape", [
    addOrthogonalization(graph, matrix),
    graph.addIntegers(shape),
  ])
  const scale = UPDATE_MAGNITUDE * Math.sqrt(Math.max(rowCount, columnCount))
  const update = graph.addWeightedSum([scale, direction], [WEIGHT_DECAY, name])
  const step = graph.addNode("Mul", [update, learningRate])
  graph.addOutput(`next.${name}`, graph.addNode("Sub", [name, step]))
}

/** Moves all singular values of `matrix` to about 1. */
function addOrthogonalization(graph: GraphBuilder, matrix: string): string {
  const { iterationCount, linear, cubic, quintic } = NEWTON_SCHULZ
  const norm = graph.addNode("ReduceL2", [matrix])
  const positiveNorm = graph.addNode("Add", [norm, graph.addFloats([EPSILON], [])])
  let result = graph.addNode("Div", [matrix, positiveNorm])
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const gram = graph.addNode("MatMul", [result, graph.addNode("Transpose", [result])])
    const squaredGram = graph.addNode("MatMul", [gram, gram])
    const polynomial = graph.addWeightedSum([cubic, gram], [quintic, squaredGram])
    const correction = graph.addNode("MatMul", [polynomial, result])
    result = graph.addWeightedSum([linear, result], [1, correction])
  }
  return result
}

export function getElementCount(shape: readonly number[]): number {
  return shape.reduce((product, size) => product * size, 1)
}
