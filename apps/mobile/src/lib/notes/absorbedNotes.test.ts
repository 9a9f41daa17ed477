import { beforeEach, describe, expect, it } from "vitest"

import { convertToFormat1 } from "@/lib/backup/test/convertToFormat1"
import { createArchive, readContent, readState, restoreArchive } from "@/lib/backup/test/libraries"
import { addPhoto, createPhones, finishRecognition, markAppended } from "@/lib/backup/test/phones"
import { saveBlock, saveDraft } from "@/lib/editor/blockEdits"
import { addNoteTags } from "@/lib/tags/repository"

import { mergeNotes } from "./mergeNotes"
import { getNote, listNoteIds } from "./repository"

let phoneA
let phoneB
let archive

async function prepareNotes(phone) {
  await finishRecognition(phone)
  saveBlock(phone.database, "second", "thought", "Typed")
}

describe.each([
  [2, archive => archive],
  [1, convertToFormat1],
])("after a merge on A, a backup in format %d", (_, convert) => {
  beforeEach(async () => {
    ;({ phoneA, phoneB, archive } = await createPhones(prepareNotes, convert))
    mergeNotes(phoneA.database, ["first", "second"])
  })
  const restoreOnB = async () => restoreArchive(phoneB, convert(await createArchive(phoneA)))

  it("from before it changes nothing on A", async () => {
    const expected = readState(phoneA)

    const summary = await restoreArchive(phoneA, archive)

    expect(summary).toMatchObject({ addedNoteCount: 0, updatedNoteCount: 0, mergedNoteCount: 0 })
    expect(readState(phoneA)).toEqual(expected)
  })

  it("merges the notes on B", async () => {
    expect(await restoreOnB()).toMatchObject({ mergedNoteCount: 1 })
    expect(listNoteIds(phoneB.database, "book")).toEqual(["first", "third"])
    expect(getNote(phoneB.database, "first").thoughtText).toContain("Typed")
  })

  it("leaves each photo on B once, also when it is restored twice", async () => {
    const listPhotos = phone =>
      readContent(phone)
        .images.map(image => [image.noteId, image.order, image.localUri])
        .sort()

    await restoreOnB()
    await restoreOnB()

    expect(listPhotos(phoneB)).toEqual(listPhotos(phoneA))
  })

  it.each([
    ["thought", ({ database }) => saveBlock(database, "second", "thought", "From B")],
    ["draft", ({ database }) => saveDraft(database, "second", "thought", "From B")],
    ["tag", ({ database }) => addNoteTags(database, "second", ["b"])],
    ["photo", phone => addPhoto(phone, "second")],
  ])("keeps the absorbed note if it has a new %s on B", async (_, edit) => {
    await edit(phoneB)

    await restoreOnB()

    expect(listNoteIds(phoneB.database, "book")).toContain("second")
  })

  it("marks the merged note as changed if B appended the absorbed one", async () => {
    markAppended(phoneB, "second")

    await restoreOnB()

    expect(getNote(phoneB.database, "first").isChangedSinceExport).toBe(true)
  })
})
