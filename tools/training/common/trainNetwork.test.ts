import { createRandom } from "@margent/samples/random"
import { Tensor } from "onnxruntime-node"
import { expect, it } from "vitest"

import { createSession, trainNetwork } from "./trainNetwork"

/** Returns a 4-row image with one bar per class index: in the top row for 0, the bottom for 1. */
function createBarSample(classIndexes) {
  const width = 2 * classIndexes.length
  const inputs = new Float32Array(4 * width)
  const targets = new Float32Array(2 * classIndexes.length)
  classIndexes.forEach((classIndex, position) => {
    inputs[3 * classIndex * width + 2 * position] = 1
    targets[classIndex * classIndexes.length + position] = 1
  })
  return { inputs, targets }
}

function trainBarClassifier(seed) {
  const random = createRandom(seed)
  return trainNetwork({
    inputShape: [1, 4, 16],
    layers: [
      { channelCount: 8, kernel: [3, 3] },
      { channelCount: 8, kernel: [3, 3], stride: [2, 2] },
      { channelCount: 2, kernel: [2, 3], dilation: [1, 2] },
    ],
    batchSize: 1,
    stepCount: 500,
    getBatch: () => createBarSample(Array.from({ length: 8 }, () => random.getInteger(0, 1))),
    random: random.getFloat,
  })
}

it("learns a classifier that runs on another width", async () => {
  const session = await createSession(await trainBarClassifier(1))
  const { inputs, targets } = createBarSample([1, 0, 0, 1, 1])

  const { probabilities } = await session.run({ input: new Tensor(inputs, [1, 1, 4, 10]) })

  expect(probabilities.data.map(Math.round)).toEqual(targets)
})

it("returns the same model for the same seed", async () => {
  expect(await trainBarClassifier(2)).toEqual(await trainBarClassifier(2))
})
