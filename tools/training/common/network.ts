import { GraphBuilder } from "./graphBuilder"

export type Size = readonly [height: number, width: number]
export type Shape = readonly [channelCount: number, height: number, width: number]

/** A convolution. ReLU follows every layer but the last, whose channels are the class logits. */
export interface Layer {
  channelCount: number
  kernel: Size
  stride?: Size
  dilation?: Size
  /** Zeros on each side. Defaults to the amount that keeps the size at a stride of 1. */
  padding?: Size
}

export interface ShapedLayer extends Required<Layer> {
  inputShape: Shape
  outputShape: Shape
}

export interface Parameter {
  name: string
  shape: number[]
}

export function resolveShapes(layers: readonly Layer[], firstInputShape: Shape): ShapedLayer[] {
  const shapedLayers: ShapedLayer[] = []
  for (const layer of layers) {
    const { channelCount, kernel, stride = [1, 1], dilation = [1, 1] } = layer
    const inputShape = shapedLayers.at(-1)?.outputShape ?? firstInputShape
    const reach = kernel.map((size, axis) => (size - 1) * dilation[axis])
    const padding = layer.padding ?? [Math.floor(reach[0] / 2), Math.floor(reach[1] / 2)]
    const [height, width] = [0, 1].map(
      axis =>
        Math.floor((inputShape[axis + 1] + 2 * padding[axis] - reach[axis] - 1) / stride[axis]) + 1
    )
    const outputShape: Shape = [channelCount, height, width]
    shapedLayers.push({ channelCount, kernel, stride, dilation, padding, inputShape, outputShape })
  }
  return shapedLayers
}

export function getParameters(
  { channelCount, inputShape, kernel }: ShapedLayer,
  layerIndex: number
): [weights: Parameter, biases: Parameter] {
  return [
    { name: `weights${layerIndex}`, shape: [channelCount, inputShape[0], ...kernel] },
    { name: `biases${layerIndex}`, shape: [channelCount] },
  ]
}

/** Returns the input of each layer, followed by the class logits. */
export function addForwardPass(
  graph: GraphBuilder,
  input: string,
  layers: ShapedLayer[],
  addParameter: (parameter: Parameter) => string
): string[] {
  const activations = [input]
  layers.forEach((layer, layerIndex) => {
    const parameters = getParameters(layer, layerIndex).map(addParameter)
    const sums = graph.addNode("Conv", [activations[layerIndex], ...parameters], {
      strides: layer.stride,
      dilations: layer.dilation,
      pads: [...layer.padding, ...layer.padding],
    })
    const isLast = layerIndex === layers.length - 1
    activations.push(isLast ? sums : graph.addNode("Relu", [sums]))
  })
  return activations
}

/** Returns an ONNX model from "input", of any batch size and width, to "probabilities". */
export function encodeInferenceModel(
  layers: ShapedLayer[],
  getValues: (parameter: Parameter) => Float32Array
): Uint8Array {
  const graph = new GraphBuilder()
  const [channelCount, height] = layers[0].inputShape
  const input = graph.addInput("input", ["batch", channelCount, height, "width"])
  const activations = addForwardPass(graph, input, layers, parameter =>
    graph.addFloats(getValues(parameter), parameter.shape)
  )
  const logits = activations[layers.length]
  graph.addOutput("probabilities", graph.addNode("Softmax", [logits], { axis: 1 }))
  return graph.encodeModel()
}
