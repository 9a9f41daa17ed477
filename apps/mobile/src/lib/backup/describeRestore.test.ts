import { insertBook } from "@test/factories"
import { beforeEach, expect, it } from "vitest"

import { saveBlock } from "@/lib/editor/blockEdits"
import { moveNotes, updateNote } from "@/lib/notes/repository"

import { describeRestore } from "./describeRestore"
import { createPhones, createPhotoUri, editBook, restoreFrom } from "./test/phones"

const HEADING = "This phone keeps its own version of these details. The backup has:"

let phoneA
let phoneB

beforeEach(async () => {
  ;({ phoneA, phoneB } = await createPhones(async ({ database }) => {
    for (const title of ["Emma", "Ulysses"]) insertBook(database, { id: title, title })
  }))
})

const describeRestoreOnB = async () =>
  describeRestore(phoneB.database, await restoreFrom(phoneA, phoneB))

const setTitle = (phone, title) => editBook(phone, { title })
const setAuthor = (phone, author) => editBook(phone, { author })
const setCover = phone =>
  editBook(phone, { cover: { kind: "temporary", uri: createPhotoUri(phone) } })
const setPage = (phone, page) => updateNote(phone.database, "first", { page, pageSource: "typed" })
const setBook = (phone, bookId) => moveNotes(phone.database, ["first"], bookId)

it.each([
  ["Pond: the title “Woods”", setTitle, "Woods", "Pond"],
  ["Walden: the author “H. D. T.”", setAuthor, "H. D. T.", "Thoreau"],
  ["Walden: another cover photo", setCover, null, null],
  ["Walden: p. 14 instead of p. 12", setPage, 14, 12],
  ["Ulysses, p. 1?: this note in “Emma”", setBook, "Emma", "Ulysses"],
])("lists %j after a change on both phones", async (expected, setValue, valueOfA, valueOfB) => {
  await setValue(phoneA, valueOfA)
  await setValue(phoneB, valueOfB)

  expect(await describeRestoreOnB()).toBe(`${HEADING}\n• ${expected}`)
})

it("omits a title that both phones changed to the same text", async () => {
  for (const phone of [phoneA, phoneB]) await setTitle(phone, "Pond")

  expect(await describeRestoreOnB()).toBe("")
})

it("omits the earlier title in an old backup", async () => {
  await setTitle(phoneB, "Pond")

  expect(await describeRestoreOnB()).toBe("")
})

it("omits a recognized page that a typed one overrules", async () => {
  updateNote(phoneA.database, "first", { page: 14, pageSource: "photo" })
  setPage(phoneB, 12)

  expect(await describeRestoreOnB()).toBe("")
})

it("names the book of a note with two texts", async () => {
  saveBlock(phoneA.database, "first", "thought", "From A")
  saveBlock(phoneB.database, "first", "thought", "From B")

  expect(await describeRestoreOnB()).toMatch(
    /^1 note updated\n\n1 note has two versions.*\n• Walden$/
  )
})
