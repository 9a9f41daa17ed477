import { findWords } from "@margent/shared"
import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook } from "@test/factories"

import { getBounds } from "@/lib/mask/passages"
import { createPhotoNote } from "@/lib/mask/repository"
import { getNotesWithImages } from "@/lib/notes/images"
import { listNoteIds } from "@/lib/notes/repository"
import { findParagraphs, joinSections } from "@/lib/notes/textSections"
import { claimNextJob } from "@/lib/recognition/jobTransitions"
import { runJob } from "@/lib/recognition/runJob"
import { setConsent } from "@/lib/recognition/test/fixtures"
import { createMask } from "@/lib/recognition/test/uniqueContent"

/** Returns one line of equally wide characters. "Marx" is flagged. */
export function createLine(text, y, x = 0.1, width = 0.7) {
  const words = findWords(text).map(({ start, end }) => {
    const isLowConfidence = text.slice(start, end) === "Marx"
    const [left, w] = [start, end - start].map(length => (width * length) / text.length)
    const alternatives = isLowConfidence ? ["Mark"] : []
    return { start, end, x: x + left, y, w, h: 0.02, isLowConfidence, alternatives }
  })
  return { text, words }
}

export const PASSAGES = ["I went to the woods.", "I wanted to live deep.", "Simplify, simplify."]
export const REMARKS = ["his main thesis", "compare Marx", "read this again"]
/** The excerpt and the thought of each note after a split. */
export const SPLIT_TEXTS = [
  [PASSAGES[0], REMARKS[0]],
  [PASSAGES[1], ""],
  [PASSAGES[2], REMARKS[1]],
  ["", REMARKS[2]],
]

/** Three passages, remarks beside the first and the last, and one in the bottom margin. */
export function createResponses(passageTexts = PASSAGES, remarkTexts = REMARKS) {
  const lines = [0.2, 0.4, 0.6].map((y, index) => createLine(passageTexts[index], y))
  const remarks = [0.2, 0.61, 0.92].map((y, index) => createLine(remarkTexts[index], y, 0.84, 0.14))
  const [excerpt, thought] = [lines, remarks].map(joinSections)
  const boxes = lines.map(({ text, words }, passageIndex) => ({
    ...getBounds(words),
    text,
    passageIndex,
  }))
  const remarkRegions = findParagraphs(thought.text).map((range, index) => ({
    ...range,
    ...getBounds(remarks[index].words),
  }))
  return {
    excerpt,
    detect: { ...excerpt, boxes, passages: findParagraphs(excerpt.text), pageNumber: 227 },
    thought: { ...thought, remarks: remarkRegions },
  }
}

export const RESPONSES = createResponses()

export function setResponses({ controls }, responses) {
  for (const [name, data] of Object.entries(responses)) {
    controls.server.setHandler(`/recognize/${name}`, () => ({ data }))
  }
}

/** Has consent and the empty book "book". */
export async function createLibrary() {
  const library = await createTestLibrary()
  insertBook(library.database, { id: "book" })
  setConsent(library, true)
  setResponses(library, RESPONSES)
  return library
}

/** Confirms a photo with the guessed page 29, and returns the id of its first note. */
export async function capturePage(library, source, values = {}, excerpt = RESPONSES.detect) {
  const mask = createMask(library, source)
  const { text, words } = excerpt
  mask.excerptSource.excerpt = { text, words, passages: findParagraphs(text) }
  const page = { page: 29, lastPage: null, pageSource: "sequence" }
  const noteId = library.createId()
  await createPhotoNote(library, { noteId, bookId: "book" }, { ...mask, page, ...values })
  return noteId
}

export function completeJob(library, job) {
  return runJob(library, job, new AbortController().signal)
}

export async function runDueJobs(library) {
  for (let job = claimNextJob(library.database); job; job = claimNextJob(library.database)) {
    await completeJob(library, job)
  }
}

export function listNotes({ database }) {
  return getNotesWithImages(database, listNoteIds(database, "book"))
}

export function listTexts(library) {
  return listNotes(library).map(note => [note.excerptText, note.thoughtText])
}
