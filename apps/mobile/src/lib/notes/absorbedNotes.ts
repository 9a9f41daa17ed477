// After a restore, a library can hold both a merged note (the target) and one of its parts.
import { sql } from "drizzle-orm"

import { isInList } from "@/lib/database/batches"
import { type Note, type NoteImage, notes } from "@/lib/database/schema"
import { getEditIds, isReaderValue, isRecordedEditId, uniteLists } from "@/lib/edits/fields"
import { mergeTags } from "@/lib/tags/parseTags"
import type { Database } from "@/services/services"

import { BLOCK_KINDS, getBlock, listTypedTexts, type NoteBlock } from "./blocks"
import { getExportStateAfterMerge } from "./exportState"
import { getImageKey, getNotesWithImages, hasSameFiles, type NoteWithImages } from "./images"
import { IMAGE_FIELDS, NOTE_FIELDS, STAR_FIELD } from "./noteFields"
import { getNote, updateNote } from "./repository"

function listImageEditIds({ images }: NoteWithImages): string[] {
  const editIds = images.flatMap(image =>
    IMAGE_FIELDS.filter(field => isReaderValue(field, image)).flatMap(field =>
      getEditIds(field, image)
    )
  )
  // An initial id depends on a path, which restores of backup format 1 have changed.
  return editIds.filter(isRecordedEditId)
}

export function listEditIds(note: NoteWithImages, fields = NOTE_FIELDS): string[] {
  return [...fields.flatMap(field => getEditIds(field, note)), ...listImageEditIds(note)]
}

function containsTexts(
  target: Note,
  part: Note,
  listTexts: (block: NoteBlock) => string[]
): boolean {
  return BLOCK_KINDS.every(kind => {
    const { text, draft, conflictingTexts } = getBlock(target, kind)
    const targetText = [text, draft, ...conflictingTexts].join("\n")
    return listTexts(getBlock(part, kind)).every(partText => targetText.includes(partText.trim()))
  })
}

function containsEdits(target: Note, part: NoteWithImages): boolean {
  if (part.id in target.mergedNotes) {
    const readerFields = NOTE_FIELDS.filter(field => isReaderValue(field, part))
    return listEditIds(part, readerFields).every(id => target.mergedNotes[part.id].includes(id))
  }
  const containsTags = mergeTags(target.tags, part.tags).length === target.tags.length
  return containsTags && containsTexts(target, part, listTypedTexts)
}

/** A part that was on the phone before the restore must lose no draft and no photo. */
function isAbsorbed(target: NoteWithImages, part: NoteWithImages, isPartAdded: boolean): boolean {
  const imageKeys = [
    ...target.images.map(getImageKey),
    ...(isPartAdded ? target.removedImageKeys : []),
  ]
  const containsImage = (image: NoteImage): boolean =>
    imageKeys.includes(getImageKey(image)) ||
    (part.id in target.mergedNotes && target.images.some(other => hasSameFiles(image, other)))
  return (
    containsEdits(target, part) &&
    part.images.every(containsImage) &&
    (isPartAdded || containsTexts(target, part, block => [block.draft ?? ""]))
  )
}

/** Passes on a star that `part` got after the merge. The recorded edits make that happen once. */
function transferStar(database: Database, targetId: string, part: NoteWithImages): void {
  if (!part.isStarred) return
  const mergedNotes = getNote(database, targetId)?.mergedNotes ?? {}
  const mergedEditIds = mergedNotes[part.id] ?? []
  if (getEditIds(STAR_FIELD, part).every(id => mergedEditIds.includes(id))) return
  updateNote(database, targetId, {
    isStarred: true,
    mergedNotes: { ...mergedNotes, [part.id]: uniteLists(mergedEditIds, listEditIds(part)) },
  })
}

/** A merge before database version 3 left no record, but shows as one image in two notes. */
function listCandidates(database: Database): [targetId: string, partId: string][] {
  return database.values(sql`
    with copies as (
      select copy.note_id as first_id, original.note_id as second_id
      from note_images as copy join note_images as original on original.id = copy.original_id
    )
    select notes.id, part.key from notes, json_each(notes.merged_notes) as part
    where part.key in (select id from notes)
    union select first_id, second_id from copies
    union select second_id, first_id from copies
  `)
}

/**
 * Deletes each note that was merged into another one and not edited since, and returns their ids.
 * `addedNoteIds` are the notes that only the backup had.
 */
export function deleteAbsorbedNotes(database: Database, addedNoteIds: Set<string>): string[] {
  const candidates = listCandidates(database)
  const noteById = new Map(
    getNotesWithImages(database, candidates.flat()).map(note => [note.id, note])
  )
  const absorbedIds: string[] = []
  for (const [targetId, partId] of candidates) {
    const target = noteById.get(targetId)
    const part = noteById.get(partId)
    if (!target || !part || target === part) continue
    if (!isAbsorbed(target, part, addedNoteIds.has(partId))) continue

    if (target.lastExportedAt === null && part.lastExportedAt !== null) {
      updateNote(database, targetId, getExportStateAfterMerge([target, part]))
    }
    transferStar(database, targetId, part)
    noteById.delete(partId)
    absorbedIds.push(partId)
  }
  database.delete(notes).where(isInList(notes.id, absorbedIds)).run()
  return absorbedIds
}
