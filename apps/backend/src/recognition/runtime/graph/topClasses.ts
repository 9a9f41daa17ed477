import { createAttributes, createTensor, type OnnxModel } from "./onnxModel"

export const TOP_PROBABILITIES_NAME = "top_probabilities"
export const TOP_CLASSES_NAME = "top_classes"

const CLASS_COUNT_NAME = "top_class_count"
/** From this operator set on, TopK takes its count as an input instead of an attribute. */
const COUNT_INPUT_OPSET_VERSION = 10

/**
 * Makes a recognizer also output the `classCount` most probable classes of each time step.
 * Copying and scanning all classes in JavaScript costs half as much as the network.
 */
export function addTopClasses({ graph, opsetImport }: OnnxModel, classCount: number): void {
  const inputName = graph.output[0].name
  const outputNames = [TOP_PROBABILITIES_NAME, TOP_CLASSES_NAME]
  const nodeInputs =
    opsetImport[0].version >= COUNT_INPUT_OPSET_VERSION
      ? { input: [inputName, CLASS_COUNT_NAME] }
      : { input: [inputName], attribute: createAttributes({ k: classCount }) }
  graph.initializer.push(
    createTensor(CLASS_COUNT_NAME, [1], "int64", BigInt64Array.of(BigInt(classCount)))
  )
  graph.node.push({ opType: "TopK", output: outputNames, ...nodeInputs })
  graph.output.push(...outputNames.map(name => ({ name })))
}
