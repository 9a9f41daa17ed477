import onnxProto, { type onnx as Onnx } from "onnx-proto"

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx

const IR_VERSION = 7
const OPSET_VERSION = 13

type Attributes = Record<string, number | readonly number[]>

/** Builds an ONNX graph of float tensors. A tensor is referred to by its name. */
export class GraphBuilder {
  private readonly nodes: Onnx.INodeProto[] = []
  private readonly initializers: Onnx.ITensorProto[] = []
  private readonly inputs: Onnx.IValueInfoProto[] = []
  private readonly outputs: Onnx.IValueInfoProto[] = []

  /** A string in `shape` names a dimension of variable size. */
  addInput(name: string, shape: readonly (number | string)[]): string {
    const dim = shape.map(size =>
      typeof size === "string" ? { dimParam: size } : { dimValue: size }
    )
    const tensorType = { elemType: TensorProto.DataType.FLOAT, shape: { dim } }
    this.inputs.push({ name, type: { tensorType } })
    return name
  }

  addOutput(name: string, tensor: string): void {
    this.nodes.push({ opType: "Identity", input: [tensor], output: [name] })
    this.outputs.push({ name, type: { tensorType: { elemType: TensorProto.DataType.FLOAT } } })
  }

  addFloats(values: ArrayLike<number>, shape: number[]): string {
    const floatData = Array.from(values)
    return this.addInitializer({ dataType: TensorProto.DataType.FLOAT, dims: shape, floatData })
  }

  addIntegers(int64Data: number[]): string {
    const dims = [int64Data.length]
    return this.addInitializer({ dataType: TensorProto.DataType.INT64, dims, int64Data })
  }

  /** Returns the node's output. `attributes` hold integers. */
  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const output = `${opType}${this.nodes.length}`
    const attribute = Object.entries(attributes).map(([name, value]) =>
      typeof value === "number"
        ? { name, type: AttributeProto.AttributeType.INT, i: value }
        : { name, type: AttributeProto.AttributeType.INTS, ints: [...value] }
    )
    this.nodes.push({ opType, input, output: [output], attribute })
    return output
  }

  addWeightedSum(...terms: [factor: number, tensor: string][]): string {
    const products = terms.map(([factor, tensor]) =>
      this.addNode("Mul", [tensor, this.addFloats([factor], [])])
    )
    return this.addNode("Sum", products)
  }

  encodeModel(): Uint8Array {
    const opsetImport = [{ version: OPSET_VERSION }]
    const graph = this.getGraph()
    return ModelProto.encode({ irVersion: IR_VERSION, opsetImport, graph }).finish()
  }

  /** Returns bytes that add this graph to any ONNX model to whose file they are appended. */
  encodeExtension(): Uint8Array {
    return ModelProto.encode({ graph: this.getGraph() }).finish()
  }

  private getGraph(): Onnx.IGraphProto {
    return {
      name: "network",
      node: this.nodes,
      initializer: this.initializers,
      input: this.inputs,
      output: this.outputs,
    }
  }

  private addInitializer(tensor: Onnx.ITensorProto): string {
    const name = `constant${this.initializers.length}`
    this.initializers.push({ name, ...tensor })
    return name
  }
}
