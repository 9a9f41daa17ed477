import { isInList } from "@/lib/database/batches"
import {
  type BlockStatus,
  MAX_IMAGES_PER_NOTE,
  type Note,
  type NoteImage,
  notes,
  PAGE_SOURCES,
  type Recognition,
  type SplitPart,
} from "@/lib/database/schema"
import { uniteLists } from "@/lib/edits/fields"
import { getStoredSelection } from "@/lib/mask/passages"
import { cancelJobs, countUnfinishedNotes } from "@/lib/recognition/jobs"
import { isUnrecognized } from "@/lib/recognition/status"
import { mergeTags } from "@/lib/tags/parseTags"
import type { Database } from "@/services/services"

import { listEditIds } from "./absorbedNotes"
import {
  BLOCK_KINDS,
  type BlockKind,
  getBlock,
  hasTypedText,
  type NoteBlock,
  updateBlock,
} from "./blocks"
import { getExportStateAfterMerge } from "./exportState"
import {
  getImageKey,
  getNotesWithImages,
  hasSameFiles,
  type NoteWithImages,
  replaceNoteImages,
} from "./images"
import { joinBlockTexts } from "./joinBlockTexts"
import { createPageRange, type NotePage } from "./pageLabel"
import { markNoteEdited, updateNote } from "./repository"

export type MergeRefusal = "tooFewNotes" | "tooManyImages" | "unfinishedJob" | "unrecognizedNote"

/** A block that is still to be read on one page is still to be read in the merged note. */
function mergeStatuses(blocks: NoteBlock[]): BlockStatus {
  return blocks.some(block => block.status === "pending" && !hasTypedText(block))
    ? "pending"
    : "done"
}

function areSiblings(first: NoteWithImages, second: NoteWithImages): boolean {
  const splitIds = first.images.flatMap(image => image.splitId ?? [])
  return second.images.some(({ splitId }) => splitId !== null && splitIds.includes(splitId))
}

/** `texts` has one entry for each part. Siblings hold separate passages, so no sentence continues. */
function joinPartTexts(
  parts: NoteWithImages[],
  kind: BlockKind,
  texts: string[],
  spellings: string[]
): string {
  const textsByPhoto: string[][] = []
  for (const [index, part] of parts.entries()) {
    if (index === 0 || !areSiblings(parts[index - 1], part)) textsByPhoto.push([])
    const text = texts[index].trim()
    if (text !== "") textsByPhoto[textsByPhoto.length - 1].push(text)
  }
  const photoTexts = textsByPhoto.map(siblingTexts => siblingTexts.join("\n\n"))
  return joinBlockTexts(kind, photoTexts, spellings)
}

function mergeBlocks(
  parts: NoteWithImages[],
  kind: BlockKind,
  images: NoteImage[],
  spellings: string[]
): Partial<NoteBlock> {
  const blocks = parts.map(note => getBlock(note, kind))
  const joinTexts = (getText: (block: NoteBlock) => string): string =>
    joinPartTexts(parts, kind, blocks.map(getText), spellings)
  const joinIfPresent = (key: "draft" | "suggestion"): string | null =>
    blocks.some(block => block[key] !== null) ? joinTexts(block => block[key] ?? block.text) : null
  const conflictingTexts = blocks.flatMap(conflictingBlock =>
    conflictingBlock.conflictingTexts.map(text =>
      joinTexts(block => (block === conflictingBlock ? text : block.text))
    )
  )
  const suggestion = joinIfPresent("suggestion")
  const recognitions = blocks.flatMap(block => block.recognitions)
  const suggestedRecognitions = blocks.flatMap(block =>
    block.suggestion === null ? block.recognitions : block.suggestedRecognitions
  )
  return {
    text: joinTexts(block => block.text),
    draft: joinIfPresent("draft"),
    suggestion,
    recognitions: redirectRecognitions(recognitions, parts, images),
    suggestedRecognitions:
      suggestion === null ? [] : redirectRecognitions(suggestedRecognitions, parts, images),
    conflictingTexts: conflictingTexts.filter(text => text !== ""),
    status: mergeStatuses(blocks),
    isEdited: true,
    isResultEmpty: false,
  }
}

/** A part is identified by its boxes, and among the passages without boxes by its order. */
function uniteSplitParts(...partLists: SplitPart[][]): SplitPart[] {
  const partByKey = new Map<string, SplitPart>()
  for (const parts of partLists) {
    const partsWithoutBoxes = parts.filter(part => part.boxes === "")
    for (const part of parts) {
      const key = part.boxes || String(partsWithoutBoxes.indexOf(part))
      if (part.isOwn || !partByKey.has(key)) partByKey.set(key, part)
    }
  }
  return [...partByKey.values()]
}

/** Reverses a split of the photo. */
function uniteImages(first: NoteImage, second: NoteImage): NoteImage {
  const splitParts = uniteSplitParts(first.splitParts, second.splitParts)
  const selections = [first, second].map(getStoredSelection)
  const maskSelection = {
    passageIndexes: uniteLists(...selections.map(selection => selection.passageIndexes)),
    strokes: selections.flatMap(selection => selection.strokes),
  }
  return { ...first, maskSelection, splitParts }
}

/** Returns the images of the merged note. It has a photo that the parts share once. */
function mergeImages(parts: NoteWithImages[]): NoteImage[] {
  const images: NoteImage[] = []
  for (const image of parts.flatMap(part => part.images)) {
    const index = images.findIndex(other => hasSameFiles(other, image))
    // A selection marks the image as a page of the passage: see `isPageImage`.
    const maskSelection = image.order === 0 ? getStoredSelection(image) : image.maskSelection
    if (index >= 0 && image.splitId !== null) images[index] = uniteImages(images[index], image)
    else images.push({ ...image, maskSelection, isSplitRequested: false })
  }
  return images
}

/** Makes the recognitions of a photo that was shared refer to the image that remains. */
function redirectRecognitions(
  recognitions: Recognition[],
  parts: NoteWithImages[],
  mergedImages: NoteImage[]
): Recognition[] {
  const sharedImages = parts.flatMap(part => part.images).filter(image => image.splitId !== null)
  return recognitions.map(recognition => {
    const source = sharedImages.find(image => getImageKey(image) === recognition.imageKey)
    const image = source && mergedImages.find(image => hasSameFiles(image, source))
    return image ? { ...recognition, imageKey: getImageKey(image) } : recognition
  })
}

/** A range with a guessed page is a guess, unless the reader typed another of its pages. */
function mergePages(parts: Note[]): NotePage {
  const sources = parts.filter(part => part.page !== null).map(part => part.pageSource)
  return {
    ...createPageRange(parts.flatMap(part => [part.page, part.lastPage])),
    pageSource: PAGE_SOURCES.find(source => sources.includes(source)) ?? parts[0].pageSource,
  }
}

/** The excerpt was typed, or its photo was removed, so a new result would lack that text. */
function hasPageWithoutPhoto(note: NoteWithImages): boolean {
  return (
    note.isPageRemoved ||
    (note.images.length === 0 && Boolean(note.excerptText || note.excerptDraft))
  )
}

/** Returns why the notes cannot be merged, or null if they can. */
export function getMergeRefusal(database: Database, noteIds: string[]): MergeRefusal | null {
  const parts = getNotesWithImages(database, noteIds)
  if (parts.length < 2) return "tooFewNotes"
  if (mergeImages(parts).length > MAX_IMAGES_PER_NOTE) return "tooManyImages"
  if (countUnfinishedNotes(database, noteIds) > 0) return "unfinishedJob"
  return parts.some(isUnrecognized) ? "unrecognizedNote" : null
}

/**
 * Merges the notes into the first in page order, with the `spellings` from `chooseSpellings`.
 * Throws if `getMergeRefusal` gives a reason.
 */
export function mergeNotes(database: Database, noteIds: string[], spellings: string[] = []): void {
  const refusal = getMergeRefusal(database, noteIds)
  if (refusal) throw new Error(`cannot merge ${noteIds.length} notes: ${refusal}`)

  const parts = getNotesWithImages(database, noteIds)
  const [target, ...otherParts] = parts
  const images = mergeImages(parts)
  const editIdsByNoteId = Object.fromEntries(otherParts.map(part => [part.id, listEditIds(part)]))
  database.transaction(transaction => {
    cancelJobs(transaction, target.id)
    replaceNoteImages(transaction, target.id, images)
    for (const kind of BLOCK_KINDS) {
      updateBlock(transaction, target.id, kind, mergeBlocks(parts, kind, images, spellings))
    }
    updateNote(transaction, target.id, {
      ...getExportStateAfterMerge(parts),
      ...mergePages(parts),
      isPageRemoved: parts.some(hasPageWithoutPhoto),
      tags: mergeTags(...parts.map(part => part.tags)),
      isStarred: parts.some(part => part.isStarred),
      mergedNotes: Object.assign({}, ...parts.map(part => part.mergedNotes), editIdsByNoteId),
      removedImageKeys: uniteLists(...parts.map(part => part.removedImageKeys)),
    })
    markNoteEdited(transaction, target.id)
    transaction
      .delete(notes)
      .where(isInList(notes.id, Object.keys(editIdsByNoteId)))
      .run()
  })
}
