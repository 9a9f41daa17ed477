import { insertNote } from "@test/factories"
import { beforeEach, describe, expect, it } from "vitest"

import { createArchive, restoreArchive } from "@/lib/backup/test/libraries"
import { saveBlock, saveDraft } from "@/lib/editor/blockEdits"
import { getBlockWords } from "@/lib/notes/blockWords"
import { formatNotePage } from "@/lib/notes/pageLabel"
import { listNoteIds, updateNote } from "@/lib/notes/repository"
import { joinSections } from "@/lib/notes/textSections"
import { canUndo, undoRearrangement } from "@/lib/notes/undo"
import { rerunBlock } from "@/lib/recognition/rerun"

import { findContinuedNoteId } from "./continuation"
import { applyJoin, applyMerge, applySplit, getSplitRefusal } from "./rearrangements"
import {
  capturePage,
  createLibrary,
  createLine,
  listNotes,
  listTexts,
  PASSAGES,
  RESPONSES,
  runDueJobs,
  setResponses,
  SPLIT_TEXTS,
} from "./test/markedPage"

let library

beforeEach(async () => {
  library = await createLibrary()
})

async function recognizePage(page, lines) {
  const values = { page: { page, lastPage: null, pageSource: "photo" } }
  const noteId = await capturePage(library, "words", values, lines && joinSections(lines))
  await runDueJobs(library)
  return noteId
}

const mergeAllNotes = () => applyMerge(library, listNoteIds(library.database, "book"))
const listPages = () => listNotes(library).map(formatNotePage)

function readContent() {
  const omitHistory = ({ editIds, updatedAt, ...row }) => row
  return listNotes(library).map(note => ({
    ...omitHistory(note),
    images: note.images.map(omitHistory),
  }))
}

describe("Split", () => {
  it("pairs the remarks of a recognized note", async () => {
    applySplit(library, await recognizePage(92))
    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
  })

  it("keeps corrections, and an added paragraph with the remark before it", async () => {
    const noteId = await recognizePage(92)
    saveBlock(
      library.database,
      noteId,
      "thought",
      "his MAIN thesis\n\ncompare Marx\n\nand Mill\n\nread this again"
    )
    applySplit(library, noteId)
    expect(listNotes(library).map(note => note.thoughtText)).toEqual([
      "his MAIN thesis",
      "",
      "compare Marx\n\nand Mill",
      "read this again",
    ])
  })

  it("leaves a thought without positions in the first note", () => {
    const values = { bookId: "book", excerptText: "One.\n \nTwo.", thoughtText: "Mine" }
    applySplit(library, insertNote(library.database, values).id)
    expect(listTexts(library)).toEqual([
      ["One.", "Mine"],
      ["Two.", ""],
    ])
  })

  it("moves a flagged word to the image of its new note", async () => {
    applySplit(library, await recognizePage(92))
    const note = listNotes(library)[2]
    expect(getBlockWords(note, "thought")[1]).toMatchObject({
      imageId: note.images[0].id,
      start: 8,
      y: 0.61,
      alternatives: ["Mark"],
    })
  })

  it("gives each note the tags and the vault status", async () => {
    const noteId = await recognizePage(92)
    const values = { tags: ["work"], lastExportedAt: "2026-01-01T00:00:00.000Z" }
    updateNote(library.database, noteId, values)
    applySplit(library, noteId)
    expect(listNotes(library)).toMatchObject(
      Array(4).fill({ ...values, isChangedSinceExport: false })
    )
  })

  it("gives each passage of a merged note its own page and photo", async () => {
    setResponses(library, { thought: { text: "" } })
    const noteId = await recognizePage(92, [createLine("One.", 0.5)])
    await recognizePage(93, [createLine("Two.", 0.5)])
    const listPhotos = () =>
      listNotes(library).map(note => note.images.map(image => image.localUri))
    const expectedPhotos = listPhotos()
    mergeAllNotes()

    applySplit(library, noteId)

    expect(listPages()).toEqual(["92", "93"])
    expect(listPhotos()).toEqual(expectedPhotos)
  })

  it("is refused while the note has unsaved text", async () => {
    saveDraft(library.database, await recognizePage(92), "thought", "Typed")
    expect(getSplitRefusal(library.database, listNotes(library)[0])).toBe("undecidedText")
  })
})

describe("Merge", () => {
  it("gives the note the range of its pages", async () => {
    await recognizePage(92)
    await recognizePage(93)
    mergeAllNotes()
    expect(listPages()).toEqual(["92–93"])
  })

  it("keeps the passages of siblings apart, also without a sentence end", async () => {
    const lines = [createLine("the mass of men", 0.2), createLine("live deep", 0.6)]
    applySplit(library, await recognizePage(92, lines))
    expect(mergeAllNotes().after[0].excerptText).toBe("the mass of men\n\nlive deep")
  })

  it("keeps the photo of siblings once, with all their words", async () => {
    applySplit(library, await recognizePage(92))
    const [note] = mergeAllNotes().after
    expect(note.images).toHaveLength(1)
    expect(getBlockWords(note, "thought")).toHaveLength(RESPONSES.thought.words.length)
  })

  it.each(["excerpt", "thought"])("of siblings lets a re-run read the whole %s", async kind => {
    const noteId = await recognizePage(92)
    applySplit(library, noteId)
    mergeAllNotes()
    saveBlock(library.database, noteId, kind, "Typed")
    rerunBlock(library, noteId, kind)
    await runDueJobs(library)
    expect(listNotes(library)).toMatchObject([{ [`${kind}Suggestion`]: RESPONSES[kind].text }])
  })
})

describe("Undo", () => {
  it.each([
    ["a split", noteId => applySplit(library, noteId)],
    ["a merge", mergeAllNotes],
    ["a join", (noteId, nextId) => applyJoin(library, noteId, nextId)],
  ])("restores the notes after %s", async (_, applyChange) => {
    const noteIds = [await recognizePage(92), await recognizePage(93)]
    const expectedContent = readContent()
    undoRearrangement(library.database, applyChange(...noteIds))
    expect(readContent()).toEqual(expectedContent)
  })

  it("is refused after an edit of a resulting note", async () => {
    const split = applySplit(library, await recognizePage(92))
    saveDraft(library.database, split.after[1].id, "thought", "Typed")
    expect(canUndo(library.database, split)).toBe(false)
  })

  it("is not reversed by a backup that has the merge", async () => {
    await recognizePage(92)
    await recognizePage(93)
    const expectedTexts = listTexts(library)
    const merge = mergeAllNotes()
    const archive = await createArchive(library)
    undoRearrangement(library.database, merge)

    await restoreArchive(library, archive)

    expect(listTexts(library)).toEqual(expectedTexts)
  })
})

describe("a passage that crosses a page", () => {
  const LAST_LINE = createLine("Men lead lives of quiet des-", 0.85)
  const FIRST_LINE = createLine("peration, and that is all.", 0.12)
  const findOffer = () => findContinuedNoteId(library.database, listNotes(library).at(-1))

  beforeEach(() => setResponses(library, { thought: { text: "" } }))

  it.each([
    ["in lower case", LAST_LINE, FIRST_LINE],
    [
      "with a name",
      createLine("I lived in the town of", 0.85),
      createLine("Concord for years.", 0.12),
    ],
    ["in Chinese", createLine("其实地上本没有", 0.85), createLine("路，走的人多了。", 0.12)],
  ])("is found if it continues %s", async (_, lastLine, firstLine) => {
    const previousId = await recognizePage(92, [lastLine])
    await recognizePage(93, [firstLine])
    expect(findOffer()).toBe(previousId)
  })

  it.each([
    ["a page is between them", 91, LAST_LINE, FIRST_LINE],
    ["the first ends in the middle of its page", 92, createLine(LAST_LINE.text, 0.5), FIRST_LINE],
    [
      "the second starts in the middle of its page",
      92,
      LAST_LINE,
      createLine(FIRST_LINE.text, 0.5),
    ],
    [
      "the sentence has ended",
      92,
      createLine("It is the end.", 0.85),
      createLine("A new one.", 0.12),
    ],
  ])("is not found if %s", async (_, previousPage, lastLine, firstLine) => {
    await recognizePage(previousPage, [lastLine])
    await recognizePage(93, [firstLine])
    expect(findOffer()).toBeNull()
  })

  it("is joined without the other passages of its pages", async () => {
    const previousId = await recognizePage(92, [createLine(PASSAGES[0], 0.3), LAST_LINE])
    const nextId = await recognizePage(93, [FIRST_LINE, createLine(PASSAGES[1], 0.6)])

    applyJoin(library, previousId, nextId, ["desperation"])

    expect(listNotes(library).map(note => [formatNotePage(note), note.excerptText])).toEqual([
      ["92", PASSAGES[0]],
      ["92–93", "Men lead lives of quiet desperation, and that is all."],
      ["93", PASSAGES[1]],
    ])
  })
})
