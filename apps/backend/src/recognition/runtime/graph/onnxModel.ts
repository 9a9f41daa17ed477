import protobuf from "protobufjs"

/** Values of TensorProto.DataType in onnx.proto. */
export const DATA_TYPES = { float32: 1, uint8: 2, int64: 7 } as const

/** Values of AttributeProto.AttributeType in onnx.proto. */
const ATTRIBUTE_TYPES = { integer: 2, integers: 7 } as const

/** The fields of onnx.proto that are read or written. Others are kept as they are. */
const ModelProto = protobuf
  .parse(
    `syntax = "proto2";
    message Model {
      optional Graph graph = 7; repeated OperatorSet opsetImport = 8;
    }
    message OperatorSet { optional int32 version = 2; }
    message Graph {
      repeated Node node = 1; repeated Tensor initializer = 5;
      repeated Value input = 11; repeated Value output = 12; repeated Value valueInfo = 13;
    }
    message Node {
      repeated string input = 1; repeated string output = 2; optional string opType = 4;
      repeated Attribute attribute = 5;
    }
    message Attribute {
      optional string name = 1; optional int64 i = 3; repeated int64 ints = 8; optional int32 type = 20;
    }
    message Tensor {
      repeated int32 dims = 1; optional int32 dataType = 2; optional string name = 8; optional bytes rawData = 9;
    }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional TensorType tensorType = 1; }
    message TensorType { optional int32 elemType = 1; }`
  )
  .root.lookupType("Model")

interface OnnxAttribute {
  name: string
  type: number
  i?: number
  ints?: number[]
}

interface OnnxNode {
  opType: string
  input: string[]
  output: string[]
  attribute?: OnnxAttribute[]
}

interface OnnxTensor {
  name: string
  dims: number[]
  dataType: number
  rawData: Uint8Array
}

interface OnnxValue {
  name: string
  type?: { tensorType: { elemType: number } }
}

export interface OnnxModel {
  opsetImport: { version: number }[]
  graph: {
    node: OnnxNode[]
    initializer: OnnxTensor[]
    input: OnnxValue[]
    output: OnnxValue[]
    valueInfo: OnnxValue[]
  }
}

export function decodeModel(file: Uint8Array): OnnxModel {
  const reader = protobuf.Reader.create(file)
  reader.discardUnknown = false
  return ModelProto.decode(reader) as protobuf.Message & OnnxModel
}

export function encodeModel(model: OnnxModel): Uint8Array {
  return ModelProto.encode(model).finish()
}

/** Appends `extension`, which reads tensors of the model and replaces its outputs. */
export function extendGraph({ graph }: OnnxModel, extension: OnnxModel): void {
  graph.initializer.push(...extension.graph.initializer)
  graph.output = extension.graph.output
  graph.node = selectUsedNodes([...graph.node, ...extension.graph.node], graph.output)
}

/** ONNX Runtime also runs the nodes on which no output depends. `nodes` are in topological order. */
function selectUsedNodes(nodes: OnnxNode[], outputs: OnnxValue[]): OnnxNode[] {
  const usedNames = new Set(outputs.map(({ name }) => name))
  const usedNodes: OnnxNode[] = []
  for (const node of nodes.toReversed()) {
    if (!node.output.some(name => usedNames.has(name))) continue
    usedNodes.push(node)
    for (const name of node.input) usedNames.add(name)
  }
  return usedNodes.reverse()
}

export function createAttributes(values: Record<string, number | number[]>): OnnxAttribute[] {
  return Object.entries(values).map(([name, value]) =>
    typeof value === "number"
      ? { name, type: ATTRIBUTE_TYPES.integer, i: value }
      : { name, type: ATTRIBUTE_TYPES.integers, ints: value }
  )
}

export function createTensor(
  name: string,
  dims: number[],
  dataType: keyof typeof DATA_TYPES,
  { buffer, byteOffset, byteLength }: ArrayBufferView
): OnnxTensor {
  const rawData = new Uint8Array(buffer, byteOffset, byteLength)
  return { name, dims, dataType: DATA_TYPES[dataType], rawData }
}

export function createTransposition(
  inputName: string,
  outputName: string,
  axes: number[]
): OnnxNode {
  const attribute = createAttributes({ perm: axes })
  return { opType: "Transpose", input: [inputName], output: [outputName], attribute }
}
