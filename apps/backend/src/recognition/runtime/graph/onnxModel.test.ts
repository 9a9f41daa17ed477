import { expect, it } from "vitest"

import { extendGraph } from "./onnxModel"

function createModel(edges, outputName) {
  const node = edges.map(([input, output]) => ({ input: [input], output: [output] }))
  return { graph: { node, initializer: [], output: [{ name: outputName }] } }
}

it("removes the nodes that the outputs of an extension do not need", () => {
  const model = createModel(
    [
      ["strip", "features"],
      ["features", "characters"],
    ],
    "characters"
  )

  extendGraph(model, createModel([["features", "ink"]], "ink"))

  expect(model.graph.node.flatMap(node => node.output)).toEqual(["features", "ink"])
})
