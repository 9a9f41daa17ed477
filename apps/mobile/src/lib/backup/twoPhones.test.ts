import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { getBook, listShelfBooks } from "@/lib/books/repository"
import { books, vaultFiles } from "@/lib/database/schema"
import { discardDraft, resolveConflict, saveBlock, saveDraft } from "@/lib/editor/blockEdits"
import { removeNoteImage } from "@/lib/editor/noteImages"
import { readStoredMask, updateNoteMask } from "@/lib/mask/repository"
import { updateBlock } from "@/lib/notes/blocks"
import { deleteNotes, getNote, listNoteImages, moveNotes, updateNote } from "@/lib/notes/repository"
import { recognizePendingNotes } from "@/lib/recognition/rerun"
import { getNoteStatus } from "@/lib/recognition/status"
import { listJobs, setConsent } from "@/lib/recognition/test/fixtures"
import { createMask } from "@/lib/recognition/test/uniqueContent"
import { addNoteTags, removeNoteTag } from "@/lib/tags/repository"

import { convertToFormat1 } from "./test/convertToFormat1"
import { createArchive, readContent, readState, restoreArchive } from "./test/libraries"
import {
  addPhoto,
  createPhones,
  createPhotoUri,
  editBook,
  finishRecognition,
  markAppended,
  restoreFrom,
} from "./test/phones"

let phoneA
let phoneB
let archive

const readNote = phone => getNote(phone.database, "first")
const listImages = phone => listNoteImages(phone.database, "first")
const getState = phone => getNoteStatus(readNote(phone), { openJobs: [] }).state
const saveThought = (phone, text) => saveBlock(phone.database, "first", "thought", text)
const typeThought = (phone, text) => saveDraft(phone.database, "first", "thought", text)

async function setUpPhones(convert?) {
  const prepare = ({ database }) => {
    saveBlock(database, "first", "excerpt", "Shared")
    addNoteTags(database, "first", ["shared"])
  }
  ;({ phoneA, phoneB, archive } = await createPhones(prepare, convert))
}

async function editEveryField(phone) {
  const { database } = phone
  const storedMask = readStoredMask(phone, "first")
  await updateNoteMask(phone, storedMask, { ...createMask(phone, "mask"), page: storedMask.page })
  saveBlock(database, "first", "excerpt", "Edited")
  typeThought(phone, "Unsaved")
  removeNoteTag(database, "first", "shared")
  updateNote(database, "first", { page: 90, pageSource: "typed" })
  moveNotes(database, ["first"], "other-book")
  await editBook(phone, {
    title: "Renamed",
    author: "Thoreau",
    cover: { kind: "temporary", uri: createPhotoUri(phone) },
  })
}

afterEach(() => vi.useRealTimers())

describe.each([
  [2, archive => archive],
  [1, convertToFormat1],
])("a backup of A in format %d, restored on B,", (_, convert) => {
  beforeEach(() => setUpPhones(convert))
  const restoreOnB = async () => restoreArchive(phoneB, convert(await createArchive(phoneA)))

  it.each([
    ["recognition", finishRecognition],
    [
      "a discarded draft",
      phone => {
        typeThought(phone, "x")
        discardDraft(phone.database, "first", "thought")
      },
    ],
  ])("keeps B's thought, tag and photo after %s on A", async (_, changeA) => {
    saveThought(phoneB, "From B")
    addNoteTags(phoneB.database, "first", ["b"])
    await addPhoto(phoneB, "first")
    const expectedImages = readContent(phoneB).images
    await changeA(phoneA)

    await restoreOnB()

    expect(readNote(phoneB)).toMatchObject({
      thoughtText: "From B",
      thoughtConflictingTexts: [],
      tags: ["shared", "b"],
    })
    expect(readContent(phoneB).images).toEqual(expectedImages)
  })

  it("replaces a thought that B recognized later", async () => {
    saveThought(phoneA, "Corrected")
    await finishRecognition(phoneB)

    await restoreOnB()

    expect(readNote(phoneB)).toMatchObject({
      thoughtText: "Corrected",
      thoughtConflictingTexts: [],
    })
  })

  it("keeps both thoughts where both phones saved one", async () => {
    saveThought(phoneB, "From B")
    saveThought(phoneA, "From A")

    expect(await restoreOnB()).toMatchObject({ conflictNoteIds: ["first"] })
    expect(readNote(phoneB)).toMatchObject({
      thoughtText: "From B",
      thoughtConflictingTexts: ["From A"],
    })
    expect(getState(phoneB)).toBe("conflict")
  })

  it.each([{ text: "" }, { text: " \n" }, { text: "Recognized", isEdited: false }])(
    "does not replace typed text with %j",
    async changes => {
      updateBlock(phoneA.database, "first", "excerpt", changes)

      await restoreOnB()

      expect(readNote(phoneB).excerptText).toBe("Shared")
    }
  )

  it("unites the tags that both phones changed", async () => {
    addNoteTags(phoneB.database, "first", ["b"])
    addNoteTags(phoneA.database, "first", ["a"])

    await restoreOnB()

    expect(readNote(phoneB).tags).toEqual(["shared", "b", "a"])
  })

  it("unites the photos, also above six", async () => {
    for (const phone of Array(3).fill([phoneA, phoneB]).flat()) await addPhoto(phone, "first")

    await restoreOnB()

    expect(listImages(phoneB).map(image => image.order)).toEqual([0, 1, 2, 3, 4, 5, 6])
  })

  it("keeps a photo that A removed", async () => {
    const expected = readContent(phoneB).images
    await removeNoteImage(phoneA, listImages(phoneA)[0].id)

    await restoreOnB()

    expect(readContent(phoneB).images).toEqual(expected)
  })

  it("keeps B's title and cover after A deleted a note", async () => {
    await editBook(phoneB, {
      title: "Renamed",
      cover: { kind: "temporary", uri: createPhotoUri(phoneB) },
    })
    const expected = readContent(phoneB).books
    await deleteNotes(phoneA, ["second"])

    await restoreOnB()

    expect(readContent(phoneB).books).toEqual(expected)
  })

  it("brings a title that only A changed", async () => {
    await editBook(phoneA, { title: "Renamed" })

    expect(await restoreOnB()).toMatchObject({ updatedBookCount: 1, updatedNoteCount: 0 })
    expect(getBook(phoneB.database, "book").title).toBe("Renamed")
  })

  it("carries over an append", async () => {
    markAppended(phoneA, "first")

    await restoreOnB()

    expect(getState(phoneB)).toBe("appended")
  })

  it("marks a note as changed that B appended and A edited", async () => {
    saveThought(phoneA, "From A")
    markAppended(phoneB, "first")

    await restoreOnB()

    expect(getState(phoneB)).toBe("changed")
  })

  it("replaces a guessed page with the printed one", async () => {
    updateNote(phoneA.database, "first", { page: 14, pageSource: "photo" })

    await restoreOnB()

    expect(readNote(phoneB)).toMatchObject({ page: 14, pageSource: "photo" })
  })

  it("deletes the jobs whose results it brings", async () => {
    setConsent(phoneB, true)
    recognizePendingNotes(phoneB)
    await finishRecognition(phoneA)

    await restoreOnB()

    expect(listJobs(phoneB)).toEqual([])
  })

  it("offers a draft beside a thought that it would hide", async () => {
    typeThought(phoneA, "Unsaved")
    saveThought(phoneB, "From B")

    await restoreOnB()

    expect(readNote(phoneB)).toMatchObject({
      thoughtDraft: null,
      thoughtConflictingTexts: ["Unsaved"],
    })
  })

  it("undoes no edit that B made since", async () => {
    await editEveryField(phoneB)
    await removeNoteImage(phoneB, listNoteImages(phoneB.database, "second")[0].id)
    const expected = readState(phoneB)

    await restoreArchive(phoneB, archive)

    expect(readState(phoneB)).toEqual(expected)
  })
})

describe("a restore", () => {
  beforeEach(() => setUpPhones())

  it("brings every edit from a phone whose clock is behind", async () => {
    vi.setSystemTime("2001-01-01")
    await editEveryField(phoneA)
    vi.useRealTimers()
    const removeUpdateTime = ({ updatedAt, ...row }) => row
    const { books, notes, images } = readContent(phoneA)

    await restoreFrom(phoneA, phoneB)

    expect(readContent(phoneB)).toMatchObject({
      images,
      books: books.map(removeUpdateTime),
      notes: notes.map(removeUpdateTime),
    })
  })

  it("does not pin a book to the front of the shelf for a clock that is ahead", async () => {
    vi.setSystemTime("2099-01-01")
    saveThought(phoneA, "From A")
    vi.setSystemTime("2050-01-01")
    await restoreFrom(phoneA, phoneB)

    vi.setSystemTime("2050-01-02")
    moveNotes(phoneB.database, ["second"], "other-book")

    expect(listShelfBooks(phoneB.database)[0].id).toBe("other-book")
  })

  it("does not repeat a conflict that the reader resolved", async () => {
    saveThought(phoneA, "From A")
    saveThought(phoneB, "From B")
    await restoreFrom(phoneA, phoneB)
    resolveConflict(phoneB.database, "first", "thought", "From A", "keepOwn")

    await restoreFrom(phoneA, phoneB)
    await restoreFrom(phoneB, phoneA)

    const expected = { thoughtText: "From B", thoughtConflictingTexts: [] }
    expect([readNote(phoneA), readNote(phoneB)]).toMatchObject([expected, expected])
  })

  it("does not bring back a draft that was discarded since the backup", async () => {
    typeThought(phoneA, "Unsaved")
    const archive = await createArchive(phoneA)
    discardDraft(phoneA.database, "first", "thought")

    await restoreArchive(phoneA, archive)

    expect(readNote(phoneA).thoughtDraft).toBeNull()
  })

  it("keeps the vault file of an updated book", async () => {
    const { database } = phoneB
    database.insert(vaultFiles).values({ id: "file", displayName: "a.md", bookmark: "a" }).run()
    database.update(books).set({ vaultFileId: "file" }).run()
    await editBook(phoneA, { title: "Renamed" })

    await restoreFrom(phoneA, phoneB)

    expect(getBook(database, "book")).toMatchObject({ title: "Renamed", vaultFileId: "file" })
  })
})
