import { isInList } from "@/lib/database/batches"
import { type BlockStatus, MAX_IMAGES_PER_NOTE, type Note, notes } from "@/lib/database/schema"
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
import { getNotesWithImages, type NoteWithImages, updateNoteImage } from "./images"
import { joinBlockTexts } from "./joinBlockTexts"
import { markNoteEdited, updateNote } from "./repository"

export type MergeRefusal = "tooFewNotes" | "tooManyImages" | "unfinishedJob" | "unrecognizedNote"

/** A block that is still to be read on one page is still to be read in the merged note. */
function mergeStatuses(blocks: NoteBlock[]): BlockStatus {
  return blocks.some(block => block.status === "pending" && !hasTypedText(block))
    ? "pending"
    : "done"
}

function mergeBlocks(parts: Note[], kind: BlockKind): Partial<NoteBlock> {
  const blocks = parts.map(note => getBlock(note, kind))
  const joinTexts = (getText: (block: NoteBlock) => string): string =>
    joinBlockTexts(kind, blocks.map(getText))
  const joinIfPresent = (key: "draft" | "suggestion"): string | null =>
    blocks.some(block => block[key] !== null) ? joinTexts(block => block[key] ?? block.text) : null
  const conflictingTexts = blocks.flatMap(conflictingBlock =>
    conflictingBlock.conflictingTexts.map(text =>
      joinTexts(block => (block === conflictingBlock ? text : block.text))
    )
  )
  return {
    text: joinTexts(block => block.text),
    draft: joinIfPresent("draft"),
    suggestion: joinIfPresent("suggestion"),
    conflictingTexts: conflictingTexts.filter(text => text !== ""),
    status: mergeStatuses(blocks),
    isEdited: true,
    isResultEmpty: false,
  }
}

function moveImages(database: Database, parts: NoteWithImages[], noteId: string): void {
  for (const [order, image] of parts.flatMap(part => part.images).entries()) {
    // A selection marks the image as a page of the passage: see `isPageImage`.
    const maskSelection = image.order === 0 ? getStoredSelection(image) : image.maskSelection
    updateNoteImage(database, image.id, { noteId, order, maskSelection })
  }
}

/** Returns why the notes cannot be merged, or null if they can. */
export function getMergeRefusal(database: Database, noteIds: string[]): MergeRefusal | null {
  const parts = getNotesWithImages(database, noteIds)
  if (parts.length < 2) return "tooFewNotes"
  if (parts.flatMap(part => part.images).length > MAX_IMAGES_PER_NOTE) return "tooManyImages"
  if (countUnfinishedNotes(database, noteIds) > 0) return "unfinishedJob"
  return parts.some(isUnrecognized) ? "unrecognizedNote" : null
}

/** Merges the notes into the first in page order. Throws if `getMergeRefusal` gives a reason. */
export function mergeNotes(database: Database, noteIds: string[]): void {
  const refusal = getMergeRefusal(database, noteIds)
  if (refusal) throw new Error(`cannot merge ${noteIds.length} notes: ${refusal}`)

  const parts = getNotesWithImages(database, noteIds)
  const [target, ...otherParts] = parts
  const editIdsByNoteId = Object.fromEntries(otherParts.map(part => [part.id, listEditIds(part)]))
  database.transaction(transaction => {
    cancelJobs(transaction, target.id)
    moveImages(transaction, parts, target.id)
    for (const kind of BLOCK_KINDS) {
      updateBlock(transaction, target.id, kind, mergeBlocks(parts, kind))
    }
    updateNote(transaction, target.id, {
      ...getExportStateAfterMerge(parts),
      tags: mergeTags(...parts.map(part => part.tags)),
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
