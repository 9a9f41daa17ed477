import fc from "fast-check"
import { afterEach, expect, it, vi } from "vitest"

import { MAX_IMAGES_PER_NOTE } from "@/lib/database/schema"
import { createBlankNote } from "@/lib/editor/blankNotes"
import {
  applySuggestion,
  discardDraft,
  resolveConflict,
  saveBlock,
  saveDraft,
} from "@/lib/editor/blockEdits"
import { removeNoteImage } from "@/lib/editor/noteImages"
import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import { BLOCK_KINDS, getBlock } from "@/lib/notes/blocks"
import { getMergeRefusal } from "@/lib/notes/mergeNotes"
import {
  deleteNotes,
  listNoteIds,
  listNoteImages,
  moveNotes,
  updateNote,
} from "@/lib/notes/repository"
import { findUndoableRearrangement, undoRearrangement } from "@/lib/notes/undo"
import { rerunBlock } from "@/lib/recognition/rerun"
import { createUniqueText } from "@/lib/recognition/test/uniqueContent"
import { applyMerge, applySplit } from "@/lib/split/rearrangements"
import { addNoteTags, removeNoteTag } from "@/lib/tags/repository"

import { convertToFormat1 } from "./test/convertToFormat1"
import { createArchive, readState, restoreArchive } from "./test/libraries"
import { addPhoto, BOOK_IDS, createPhones, finishRecognition, markAppended } from "./test/phones"

const RUN_COUNT = 40
const MAX_STEP_COUNT = 50
const DAY_MS = 24 * 3_600_000

/** Each takes a phone, one of its notes and a generated step. */
const EDITS = {
  saveText: ({ database }, note, { kind }) =>
    saveBlock(database, note.id, kind, createUniqueText("Saved")),
  clearText: ({ database }, note, { kind }) => saveBlock(database, note.id, kind, ""),
  typeText: ({ database }, note, { kind }) =>
    saveDraft(database, note.id, kind, createUniqueText("Typed")),
  discardText: ({ database }, note, { kind }) => discardDraft(database, note.id, kind),
  addTag: ({ database, createId }, note) => addNoteTags(database, note.id, [createId()]),
  removeTag: ({ database }, note) => removeNoteTag(database, note.id, note.tags[0]),
  toggleStar: ({ database }, note) => updateNote(database, note.id, { isStarred: !note.isStarred }),
  setPage: ({ database }, note, { index }) =>
    updateNote(database, note.id, { page: 9 - index, pageSource: "typed" }),
  addPhoto: (phone, note) =>
    listNoteImages(phone.database, note.id).length < MAX_IMAGES_PER_NOTE &&
    addPhoto(phone, note.id),
  removePhoto: (phone, note) =>
    removeNoteImage(phone, listNoteImages(phone.database, note.id)[0]?.id ?? ""),
  moveNote: ({ database }, note, { bookId }) => moveNotes(database, [note.id], bookId),
  deleteNote: (phone, note) => deleteNotes(phone, [note.id]),
  appendNote: (phone, note) => markAppended(phone, note.id),
  typeNote: (phone, _, step) =>
    EDITS.saveText(phone, { id: createBlankNote(phone, step.bookId) }, step),
  async recognizeNote(phone, note, { kind }) {
    rerunBlock(phone, note.id, kind)
    await finishRecognition(phone)
  },
  acceptSuggestion({ database }, note, { kind }) {
    const { suggestion } = getBlock(note, kind)
    if (suggestion !== null) applySuggestion(database, note.id, kind, suggestion)
  },
  chooseText({ database }, note, { kind, choice }) {
    const [otherText] = getBlock(note, kind).conflictingTexts
    if (otherText) resolveConflict(database, note.id, kind, otherText, choice)
  },
  mergeNotes(phone, note) {
    const { database } = phone
    const otherId = listNoteIds(database, note.bookId).find(
      id => !getMergeRefusal(database, [note.id, id])
    )
    if (otherId) applyMerge(phone, [note.id, otherId])
  },
  savePassages: ({ database }, note) =>
    saveBlock(database, note.id, "excerpt", ["Saved", "Saved"].map(createUniqueText).join("\n\n")),
  splitNote: (phone, note) => applySplit(phone, note.id),
  undoRearrangement(phone) {
    const rearrangement = readState(phone)
      .notes.map(note => findUndoableRearrangement(phone.database, note.id))
      .find(Boolean)
    if (rearrangement) undoRearrangement(phone.database, rearrangement)
  },
}

const REARRANGEMENTS = ["mergeNotes", "splitNote", "undoRearrangement"]

/** Every other action has weight 1. */
const ACTION_WEIGHTS = {
  saveText: 8,
  mergeNotes: 3,
  savePassages: 3,
  splitNote: 4,
  undoRearrangement: 3,
  chooseText: 2,
  backUp: 2,
  restoreOld: 2,
  restoreOther: 4,
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys({ ...EDITS, ...ACTION_WEIGHTS }).map(name => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    }))
  ),
  phoneIndex: fc.nat(1),
  clockOffsetDays: fc.constantFrom(0, -400, 400),
  format: fc.constantFrom(2, 2, 2, 1),
  index: fc.nat(5),
  kind: fc.constantFrom(...BLOCK_KINDS),
  bookId: fc.constantFrom(...BOOK_IDS),
  choice: fc.constantFrom("keepOwn", "useOther", "keepBoth"),
})

function listBlocks(phone) {
  return readState(phone).notes.flatMap(note => BLOCK_KINDS.map(kind => getBlock(note, kind)))
}

function findTexts(phone, pattern, keys) {
  return (
    listBlocks(phone)
      .flatMap(block => keys.map(key => block[key]))
      .join()
      .match(pattern) ?? []
  )
}

/** Each of these is unique, so that it can be traced through merges. */
function listSavedWork(phone) {
  const tags = readState(phone).notes.flatMap(note => note.tags)
  return [...tags, ...findTexts(phone, /Saved \d+\./g, ["text", "conflictingTexts"])]
}

function listDraftsAndPhotos(phone) {
  const photoPaths = readState(phone).images.map(image => image.localUri)
  return [...photoPaths, ...findTexts(phone, /Typed \d+\./g, ["draft"])]
}

/** Restores `backup`, and checks that only work that a reader removed is missing afterwards. */
async function checkRestore(phone, backup, removedWork) {
  const expectedWork = [...listSavedWork(phone), ...backup.work].filter(
    work => !removedWork.has(work)
  )
  const draftsAndPhotos = listDraftsAndPhotos(phone)

  await restoreArchive(phone, backup.archive)

  const state = readState(phone)
  expect(listSavedWork(phone), "saved work").toEqual(expect.arrayContaining(expectedWork))
  for (const item of draftsAndPhotos)
    expect(JSON.stringify(state), "draft or photo").toContain(item)
  expect(state.paths, "stored files").toEqual(listReferencedPaths(phone.database).sort())

  await restoreArchive(phone, backup.archive)
  expect(readState(phone), "second restore").toEqual(state)
}

async function backUp(phone, { format }) {
  const archive = await createArchive(phone)
  // A release that wrote format 1 had no conflicting texts.
  const hasConflict = listBlocks(phone).some(block => block.conflictingTexts.length > 0)
  return {
    archive: format === 1 && !hasConflict ? convertToFormat1(archive) : archive,
    work: listSavedWork(phone),
  }
}

async function checkHistory(steps) {
  const startTimeMs = vi.getRealSystemTime()
  vi.setSystemTime(startTimeMs)
  const { phoneA, phoneB, archive } = await createPhones()
  const phones = [phoneA, phoneB]
  const backups = [{ archive, work: [] }]
  const removedWork = new Set()
  const lastSteps = [0, 1].map(phoneIndex => ({
    action: "restoreOther",
    phoneIndex,
    clockOffsetDays: 0,
  }))

  for (const [stepIndex, step] of [...steps, ...lastSteps].entries()) {
    const phone = phones[step.phoneIndex]
    vi.setSystemTime(startTimeMs + stepIndex * 1000 + step.clockOffsetDays * DAY_MS)
    if (step.action === "backUp") {
      backups.push(await backUp(phone, step))
    } else if (step.action === "restoreOld") {
      await checkRestore(phone, backups[step.index % backups.length], removedWork)
    } else if (step.action === "restoreOther") {
      await checkRestore(phone, await backUp(phones[1 - step.phoneIndex], step), removedWork)
    } else {
      const { notes } = readState(phone)
      const previousWork = listSavedWork(phone)
      if (notes.length > 0) await EDITS[step.action](phone, notes[step.index % notes.length], step)
      const currentWork = listSavedWork(phone)
      if (REARRANGEMENTS.includes(step.action)) {
        expect(currentWork, step.action).toEqual(expect.arrayContaining(previousWork))
      }
      for (const work of previousWork) if (!currentWork.includes(work)) removedWork.add(work)
    }
  }
}

afterEach(() => vi.useRealTimers())

it("loses nothing that a reader did not remove, for any histories of two phones", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: "max" })
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkHistory), { numRuns: RUN_COUNT })
})
