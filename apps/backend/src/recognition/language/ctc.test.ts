import { expect, it } from "vitest"

import { decodeBestPath } from "./ctc"

/** A dot in `path` is the blank. */
function decodePath(path) {
  const steps = [...path].map(text => [{ text: text === "." ? "" : text, probability: 0.9 }])
  return decodeBestPath(steps, 8, 48)
}

it("merges repeated steps unless a blank separates them", () => {
  expect(decodePath("tto.oo").map(({ text }) => text)).toEqual(["t", "o", "o"])
})

it("extends each character halfway to its neighbors", () => {
  expect(decodePath(".a.b..c.")[1]).toMatchObject({ start: 20, end: 40 })
})
