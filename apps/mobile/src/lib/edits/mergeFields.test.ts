import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { expect, it } from "vitest"

import { defineFields, recordEdits } from "./fields"
import { mergeFields } from "./mergeFields"

const FIELDS = defineFields(sqliteTable("rows", { label: text(), rank: integer() }), [], [])
const ROW = { label: "initial", rank: 0, editIds: {} }

function editRow(before, changes) {
  const after = { ...before, ...changes }
  return { ...after, editIds: recordEdits(FIELDS, before, after) }
}

it("merges each undeclared column by itself", () => {
  const merged = mergeFields(
    FIELDS,
    editRow(ROW, { label: "own" }),
    editRow(ROW, { rank: 1 }),
    false
  )

  expect(merged).toMatchObject({ label: "own", rank: 1 })
})

it("keeps the stored value where both rows were edited", () => {
  const merged = mergeFields(
    FIELDS,
    editRow(ROW, { label: "own" }),
    editRow(ROW, { label: "other" }),
    true
  )

  expect(merged.label).toBe("own")
})

it("keeps an edit that returned to the initial value", () => {
  const olderRow = editRow(ROW, { rank: 1 })

  expect(mergeFields(FIELDS, editRow(olderRow, { rank: 0 }), olderRow, true).rank).toBe(0)
})

it.each([
  [true, "other"],
  [false, "initial"],
])("without recorded edits and with isRowNewer %s takes %j", (isRowNewer, expected) => {
  expect(mergeFields(FIELDS, ROW, { ...ROW, label: "other" }, isRowNewer).label).toBe(expected)
})
