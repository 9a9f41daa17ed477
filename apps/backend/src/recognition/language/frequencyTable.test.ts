import fc from "fast-check"
import { expect, it } from "vitest"

import { getSum } from "../statistics"
import { createFrequencyTable } from "./frequencyTable"

const keyArbitrary = fc.stringMatching(/^[ab ]{0,3}$/)
const entriesArbitrary = fc.array(fc.tuple(keyArbitrary, fc.nat(100)))

function sumWeights(entries, isCounted) {
  return getSum(entries.filter(([key]) => isCounted(key)).map(([, weight]) => weight))
}

it("sums the weights of equal keys", () => {
  fc.assert(
    fc.property(entriesArbitrary, keyArbitrary, (entries, query) => {
      const expected = sumWeights(entries, key => key === query)
      expect(createFrequencyTable(entries).getWeight(query)).toBe(expected)
    })
  )
})

it("sums the weights of the keys with a prefix", () => {
  fc.assert(
    fc.property(entriesArbitrary, keyArbitrary, (entries, prefix) => {
      const expected = sumWeights(entries, key => key.startsWith(prefix))
      expect(createFrequencyTable(entries).getPrefixWeight(prefix)).toBe(expected)
    })
  )
})
