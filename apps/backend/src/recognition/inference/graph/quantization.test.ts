import { InferenceSession, Tensor } from "onnxruntime-node"
import { expect, it } from "vitest"

import { createTensor, DATA_TYPES, encodeModel } from "./onnxModel"
import { quantizeConvolutions } from "./quantization"

const CHANNEL_COUNT = 512
const type = { tensorType: { elemType: DATA_TYPES.float32 } }

function createValues(length) {
  return Float32Array.from({ length }, (_, index) => Math.sin(index * index))
}

function createConvolutionModel() {
  const weights = createValues(CHANNEL_COUNT ** 2)
  const graph = {
    node: [{ opType: "Conv", input: ["input", "weights"], output: ["output"] }],
    initializer: [
      createTensor("weights", [CHANNEL_COUNT, CHANNEL_COUNT, 1, 1], "float32", weights),
    ],
    input: [{ name: "input", type }],
    output: [{ name: "output", type }],
  }
  return { irVersion: 6, opsetImport: [{ version: 11 }], graph }
}

async function runModel(model) {
  const session = await InferenceSession.create(encodeModel(model))
  const input = new Tensor(createValues(CHANNEL_COUNT * 6), [1, CHANNEL_COUNT, 2, 3])
  return [...(await session.run({ input })).output.data]
}

it("stores each weight in one byte", () => {
  const model = createConvolutionModel()

  quantizeConvolutions(model)

  expect(model.graph.initializer[0].rawData).toHaveLength(CHANNEL_COUNT ** 2)
})

it("changes the output by less than 2 percent", async () => {
  const model = createConvolutionModel()
  const expectedValues = await runModel(model)

  quantizeConvolutions(model)

  const errors = (await runModel(model)).map((value, index) => value - expectedValues[index])
  expect(Math.hypot(...errors) / Math.hypot(...expectedValues)).toBeLessThan(0.02)
})
