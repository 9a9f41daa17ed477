import { createAttributes, type OnnxModel } from "./onnxModel"

/**
 * Makes a recognizer accept strips of any height. PP-OCR is trained on 32, 48 and 64 rows, but is
 * exported with a last pooling whose kernel fits only 48. The result for 48 rows is unchanged.
 */
export function allowVariableHeight({ graph }: OnnxModel): void {
  graph.valueInfo = []

  const poolingIndex = graph.node.findIndex(node => node.opType === "AveragePool")
  const { input, output } = graph.node[poolingIndex]
  const rowsName = `${output[0]}_rows`
  const columnPooling = createAttributes({ kernel_shape: [1, 2], strides: [1, 2] })
  graph.node.splice(
    poolingIndex,
    1,
    { opType: "AveragePool", input, output: [rowsName], attribute: columnPooling },
    { opType: "ReduceMean", input: [rowsName], output, attribute: createAttributes({ axes: [2] }) }
  )
}
