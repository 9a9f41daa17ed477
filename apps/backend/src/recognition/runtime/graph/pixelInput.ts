import { Tensor } from "onnxruntime-node"

import {
  createAttributes,
  createTensor,
  createTransposition,
  DATA_TYPES,
  type OnnxModel,
} from "./onnxModel"

/** In the networks' channel order: blue, green, red. Both are fractions of the highest level. */
export interface Normalization {
  means: number[]
  deviations: number[]
}

/**
 * Replaces the input of a PP-OCR network, normalized planes of blue, green and red, by `pixels`:
 * RGB bytes of any height and width. ONNX Runtime converts them faster than JavaScript does.
 */
export function addPixelInput({ graph }: OnnxModel, { means, deviations }: Normalization): void {
  const planesName = graph.input[0].name
  const gains = Float32Array.from(deviations, deviation => 1 / (255 * deviation))
  const biases = Float32Array.from(means, (mean, index) => -mean / deviations[index])
  graph.input[0] = { name: "pixels", type: { tensorType: { elemType: DATA_TYPES.uint8 } } }
  graph.initializer.push(
    createTensor("pixel_channels", [3], "int64", BigInt64Array.of(2n, 1n, 0n)),
    createTensor("pixel_gains", [3, 1, 1], "float32", gains),
    createTensor("pixel_biases", [3, 1, 1], "float32", biases)
  )
  graph.node.unshift(
    createTransposition("pixels", "rgb_bytes", [0, 3, 1, 2]),
    {
      opType: "Gather",
      input: ["rgb_bytes", "pixel_channels"],
      output: ["bgr_bytes"],
      attribute: createAttributes({ axis: 1 }),
    },
    {
      opType: "Cast",
      input: ["bgr_bytes"],
      output: ["bgr_levels"],
      attribute: createAttributes({ to: DATA_TYPES.float32 }),
    },
    { opType: "Mul", input: ["bgr_levels", "pixel_gains"], output: ["scaled_levels"] },
    { opType: "Add", input: ["scaled_levels", "pixel_biases"], output: [planesName] }
  )
}

/** Returns the `pixels` input for an RGB image. ONNX Runtime rejects shared memory, so it copies. */
export function createPixelTensor({
  data,
  width,
  height,
}: {
  data: Uint8Array
  width: number
  height: number
}): Tensor {
  return new Tensor("uint8", new Uint8Array(data), [1, height, width, 3])
}
