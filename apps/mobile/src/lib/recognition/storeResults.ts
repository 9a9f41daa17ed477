// Each function takes one result for each page image of the note. Call it inside a transaction.
import type { DetectResponse, TextRange, ThoughtResponse } from "@margent/shared"

import type { NoteImage, SplitPart } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { EMPTY_SELECTION, selectAllPassages } from "@/lib/mask/passages"
import { rotateResponse } from "@/lib/mask/rotation"
import { type BlockKind, getBlock, updateBlock } from "@/lib/notes/blocks"
import {
  getNotesWithImages,
  isPageImage,
  type NoteWithImages,
  updateNoteImage,
} from "@/lib/notes/images"
import { createPageRange, getPrintedPage } from "@/lib/notes/pageLabel"
import { createRecognition, packBoxes } from "@/lib/notes/recognitions"
import { updateNote } from "@/lib/notes/repository"
import { sliceSection } from "@/lib/notes/textSections"
import { listUnassignedRemarks, selectOwnExcerpt, selectOwnThought } from "@/lib/split/ownResults"
import {
  copyImage,
  deriveSiblingId,
  insertSibling,
  listSiblingImages,
  listSinglePageSiblings,
} from "@/lib/split/siblings"
import { splitNote } from "@/lib/split/splitNote"
import type { Database } from "@/services/services"

import { copySharedJobs, finishJob } from "./jobs"
import { getResultText, type PageResult, resolveRecognitionResult } from "./rules"

function isDetection(result: PageResult): result is DetectResponse {
  return "boxes" in result
}

function storeBlock(
  database: Database,
  note: NoteWithImages,
  kind: BlockKind,
  results: PageResult[]
): void {
  const recognitions = note.images.filter(isPageImage).map((image, index) => {
    const result = { ...results[index], text: getResultText(results[index]) }
    const ownResult =
      kind === "excerpt" ? selectOwnExcerpt(result, image) : selectOwnThought(result, image)
    return createRecognition(ownResult, image)
  })
  const changes = resolveRecognitionResult(getBlock(note, kind), kind, recognitions)
  const hasNoMarks = results.every(result => isDetection(result) && result.boxes.length === 0)
  updateBlock(database, note.id, kind, hasNoMarks ? { ...changes, status: "skipped" } : changes)
}

/** Replaces the page of the note and of its siblings, unless the reader typed it. */
export function storePrintedPage(
  { database }: Library,
  note: NoteWithImages,
  results: PageResult[]
): void {
  if (!results.every(isDetection)) return
  const pages = results.map(getPrintedPage)
  const siblings = results.length === 1 ? listSinglePageSiblings(database, note.images[0]) : []
  for (const { id, pageSource, isPageRemoved } of [note, ...siblings]) {
    finishJob(database, id, "page")
    if (pages.includes(null) || pageSource === "typed" || isPageRemoved) continue
    updateNote(database, id, { ...createPageRange(pages), pageSource: "photo" })
  }
}

/** Also splits a note for which the reader chose "A note for each". */
export function storeExcerpt(
  library: Library,
  note: NoteWithImages,
  results: (PageResult & { passages?: TextRange[] })[]
): void {
  const { database } = library
  const images = note.images.filter(isPageImage)
  storeBlock(database, note, "excerpt", results)
  storePrintedPage(library, note, results)
  for (const [index, result] of results.entries()) {
    if (!isDetection(result) || images[index].splitId !== null) continue
    const maskSelection = selectAllPassages(result.boxes)
    updateNoteImage(database, images[index].id, { detectedBoxes: result.boxes, maskSelection })
  }

  if (!images[0].isSplitRequested) return
  updateNoteImage(database, images[0].id, { isSplitRequested: false })
  const [recognizedNote] = getNotesWithImages(database, [note.id])
  const [{ text, passages }] = results
  if (recognizedNote.excerptText !== text) return
  splitNote(library, recognizedNote, passages, section =>
    deriveSiblingId(library, images[0], section)
  )
}

/** Makes a note of each remark beside no passage. Every sibling records it, so it happens once. */
function createRemarkNotes(
  library: Library,
  note: NoteWithImages,
  image: NoteImage,
  { text, words = [], remarks = [] }: ThoughtResponse
): void {
  const { database } = library
  const newRemarks = listUnassignedRemarks(remarks, image)
  if (newRemarks.length === 0) return

  const newParts = newRemarks.map((remark): SplitPart => ({
    kind: "remark",
    boxes: packBoxes([remark], image),
    isOwn: false,
  }))
  for (const { id, splitParts } of [image, ...listSiblingImages(database, image)]) {
    updateNoteImage(database, id, { splitParts: [...splitParts, ...newParts] })
  }
  const allParts = [...image.splitParts, ...newParts]
  for (const [index, remark] of newRemarks.entries()) {
    const thought = sliceSection({ text, words }, remark)
    const id = deriveSiblingId(library, image, thought)
    const remarkImage = {
      ...copyImage({ ...image, order: 0 }, id),
      maskSelection: EMPTY_SELECTION,
      splitParts: allParts.map(part => ({ ...part, isOwn: part === newParts[index] })),
    }
    insertSibling(database, note, image.splitParts.length + index, {
      id,
      images: [remarkImage],
      excerptStatus: "skipped",
      thoughtStatus: "done",
      thoughtText: thought.text,
      thoughtRecognitions: [createRecognition(thought, remarkImage)],
    })
    copySharedJobs(library, note.id, id)
  }
}

/** Also gives each sibling that waits for its thought the remarks beside its passage. */
export function storeThought(library: Library, note: NoteWithImages, results: PageResult[]): void {
  const { database } = library
  storeBlock(database, note, "thought", results)
  for (const [index, image] of note.images.filter(isPageImage).entries()) {
    const result = results[index]
    if (image.splitId === null || isDetection(result)) continue

    for (const sibling of listSinglePageSiblings(database, image)) {
      if (sibling.thoughtStatus === "done") continue
      finishJob(database, sibling.id, "thought")
      // Edit area rotates the photo of one sibling only.
      const quarterTurnCount = (4 + sibling.images[0].quarterTurnCount - image.quarterTurnCount) % 4
      // Without remarks in `result`, `note` has taken the whole text.
      const siblingResult = rotateResponse({ remarks: [], ...result }, quarterTurnCount)
      storeBlock(database, sibling, "thought", [siblingResult])
    }
    createRemarkNotes(library, note, image, result)
  }
}
