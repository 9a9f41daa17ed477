import { createAttributes, createTensor, type OnnxModel } from "./onnxModel"

/** A character at the end of a strip needs a time step after it. */
const PADDING_WIDTH_PX = 12
/** From this operator set on, Pad takes its sizes as an input instead of an attribute. */
const SIZE_INPUT_OPSET_VERSION = 11

/** Makes a recognizer append columns of zeros to its normalized input, as in its training. */
export function addPadding({ graph, opsetImport }: OnnxModel): void {
  const output = [graph.input[0].name]
  const pads = [0, 0, 0, 0, 0, 0, 0, PADDING_WIDTH_PX]
  const nodeInputs =
    opsetImport[0].version >= SIZE_INPUT_OPSET_VERSION
      ? { input: ["unpadded_planes", "padding_sizes"] }
      : { input: ["unpadded_planes"], attribute: createAttributes({ pads }) }
  graph.initializer.push(
    createTensor("padding_sizes", [pads.length], "int64", BigInt64Array.from(pads, BigInt))
  )
  graph.node.unshift({ opType: "Pad", output, ...nodeInputs })
  graph.input[0] = { name: "unpadded_planes" }
}
