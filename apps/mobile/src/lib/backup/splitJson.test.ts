import fc from "fast-check"
import { strToU8 } from "fflate"
import { expect, it } from "vitest"

import { parseJson, splitJson } from "./splitJson"

const splitText = text => splitJson(strToU8(text), async () => {})

it("finds each record, whatever its texts and the indentation", async () => {
  const text = fc.string({ unit: fc.constantFrom(...'{}"\\\n路') })
  const notes = fc.array(fc.record({ text, nested: fc.record({ text }) }))
  const property = fc.asyncProperty(text, notes, fc.nat(2), async (title, notes, indentation) => {
    const { outline, records } = await splitText(
      JSON.stringify({ title, notes }, null, indentation)
    )

    expect({ ...outline, notes: outline.notes.map(index => parseJson(records[index])) }).toEqual({
      title,
      notes,
    })
  })
  await fc.assert(property)
})

it("refuses JSON that ends inside a record", async () => {
  await expect(splitText('{"notes":[{"id":')).rejects.toMatchObject({ reason: "corrupt" })
})
