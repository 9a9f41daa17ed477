import {
  createAttributes,
  createTensor,
  type OnnxModel,
  type OnnxNode,
  type OnnxTensor,
} from "./onnxModel"

/** In a smaller convolution, converting the input costs what the integer product saves. */
const MIN_WEIGHT_COUNT = 250_000
/** Seven bits. With eight, the sum of two products overflows in AVX2's 16-bit accumulators. */
const MAX_WEIGHT_MAGNITUDE = 63
const RUNTIME_DOMAIN = "com.microsoft"

/** Replaces each large 1x1 convolution without a bias by an 8-bit matrix product. */
export function quantizeConvolutions({ graph, opsetImport }: OnnxModel): void {
  const tensors = new Map(graph.initializer.map(tensor => [tensor.name, tensor]))
  graph.node = graph.node.flatMap(node => {
    const weights = node.opType === "Conv" && node.input.length === 2 && tensors.get(node.input[1])
    if (!weights || !isLargePointwiseKernel(weights)) return node
    const { matrix, scales } = quantizeWeights(weights)
    tensors.set(matrix.name, matrix).set(scales.name, scales)
    return createMatrixProduct(node, scales.name)
  })
  graph.initializer = [...tensors.values()]
  opsetImport.push({ domain: RUNTIME_DOMAIN, version: 1 })
}

function isLargePointwiseKernel({ dims }: OnnxTensor): boolean {
  const [outputCount, inputCount, height, width] = dims
  return height * width === 1 && outputCount * inputCount >= MIN_WEIGHT_COUNT
}

/** Returns the transposed `weights` as integers, with one scale for each output channel. */
function quantizeWeights({
  name,
  dims,
  rawData,
}: OnnxTensor): Record<"matrix" | "scales", OnnxTensor> {
  const [outputCount, inputCount] = dims
  // The copy aligns the bytes.
  const values = new Float32Array(new Uint8Array(rawData).buffer)
  const matrix = new Int8Array(values.length)
  const scales = new Float32Array(outputCount)
  for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
    const row = values.subarray(outputIndex * inputCount, (outputIndex + 1) * inputCount)
    const magnitude = row.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0)
    scales[outputIndex] = magnitude / MAX_WEIGHT_MAGNITUDE
    row.forEach((value, inputIndex) => {
      matrix[inputIndex * outputCount + outputIndex] = Math.round(value / scales[outputIndex])
    })
  }
  return {
    matrix: createTensor(name, [inputCount, outputCount], "int8", matrix),
    scales: createTensor(`${name}_scales`, [outputCount], "float32", scales),
  }
}

/** The product needs the channels last. ONNX Runtime removes transpositions that cancel out. */
function createMatrixProduct({ input, output }: OnnxNode, scalesName: string): OnnxNode[] {
  const [inputName, matrixName] = input
  const [transposedName, productName] = [`${output[0]}_input`, `${output[0]}_product`]
  return [
    createTransposition(inputName, transposedName, [0, 2, 3, 1]),
    {
      opType: "DynamicQuantizeMatMul",
      domain: RUNTIME_DOMAIN,
      input: [transposedName, matrixName, scalesName],
      output: [productName],
    },
    createTransposition(productName, output[0], [0, 3, 1, 2]),
  ]
}

function createTransposition(inputName: string, outputName: string, axes: number[]): OnnxNode {
  const attribute = createAttributes({ perm: axes })
  return { opType: "Transpose", input: [inputName], output: [outputName], attribute }
}
