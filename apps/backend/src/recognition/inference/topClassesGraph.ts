import protobuf from "protobufjs"

export const TOP_PROBABILITIES_NAME = "top_probabilities"
export const TOP_CLASSES_NAME = "top_classes"

const CLASS_COUNT_NAME = "top_class_count"
const INT_ATTRIBUTE_TYPE = 2
const INT64_DATA_TYPE = 7
/** From this operator set on, TopK takes its count as an input instead of an attribute. */
const COUNT_INPUT_OPSET_VERSION = 10

/** The fields of onnx.proto that are read or written here. */
const ModelProto = protobuf
  .parse(
    `syntax = "proto3";
    message Model { Graph graph = 7; repeated OperatorSet opsetImport = 8; }
    message OperatorSet { int32 version = 2; }
    message Graph { repeated Node node = 1; repeated Tensor initializer = 5; repeated Value output = 12; }
    message Node { repeated string input = 1; repeated string output = 2; string opType = 4; repeated Attribute attribute = 5; }
    message Attribute { string name = 1; int64 i = 3; int32 type = 20; }
    message Tensor { repeated int64 dims = 1; int32 dataType = 2; repeated int64 int64Data = 7; string name = 8; }
    message Value { string name = 1; }`
  )
  .root.lookupType("Model")

/**
 * Returns a recognizer `model` that also outputs the `classCount` most probable classes of each
 * time step. Copying and scanning all classes in JavaScript costs half as much as the network.
 */
export function appendTopClasses(model: Buffer, classCount: number): Buffer {
  const { graph, opsetImport } = ModelProto.toObject(ModelProto.decode(model))
  const inputName: string = graph.output[0].name
  const outputNames = [TOP_PROBABILITIES_NAME, TOP_CLASSES_NAME]
  const nodeInputs =
    opsetImport[0].version >= COUNT_INPUT_OPSET_VERSION
      ? { input: [inputName, CLASS_COUNT_NAME] }
      : { input: [inputName], attribute: [{ name: "k", i: classCount, type: INT_ATTRIBUTE_TYPE }] }
  const extension = ModelProto.encode({
    graph: {
      node: [{ opType: "TopK", output: outputNames, ...nodeInputs }],
      initializer: [
        { name: CLASS_COUNT_NAME, dims: [1], dataType: INT64_DATA_TYPE, int64Data: [classCount] },
      ],
      output: outputNames.map(name => ({ name })),
    },
  })
  // Protocol Buffers merges concatenated messages.
  return Buffer.concat([model, extension.finish()])
}
