import { and, eq, or, type SQL } from "drizzle-orm"

import { type BlockStatus, type Note, noteImages, notes } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { BLOCK_KINDS, type BlockKind, getBlock, type NoteBlock } from "@/lib/notes/blocks"
import { PAGE_ORDER } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { hasConsent } from "./consent"
import { enqueueJobs } from "./jobs"
import { getJobKind } from "./rules"
import { hasUnresolvedFailure } from "./status"

interface NoteWithPhoto {
  note: Note
  maskUri: string | null
}

interface RerunTarget extends NoteWithPhoto {
  blockKinds: BlockKind[]
}

function listNotesWithPhoto(database: Database, condition: SQL | undefined): NoteWithPhoto[] {
  return database
    .select({ note: notes, maskUri: noteImages.maskUri })
    .from(notes)
    .innerJoin(noteImages, and(eq(noteImages.noteId, notes.id), eq(noteImages.order, 0)))
    .where(condition)
    .orderBy(notes.bookId, ...PAGE_ORDER)
    .all()
}

function matchBlockStatus(status: BlockStatus): SQL | undefined {
  return or(eq(notes.excerptStatus, status), eq(notes.thoughtStatus, status))
}

function selectBlocks(
  rows: NoteWithPhoto[],
  isSelected: (block: NoteBlock) => boolean
): RerunTarget[] {
  return rows
    .map(row => ({
      ...row,
      blockKinds: BLOCK_KINDS.filter(kind => isSelected(getBlock(row.note, kind))),
    }))
    .filter(target => target.blockKinds.length > 0)
}

function listFailedTargets(database: Database, bookId: string): RerunTarget[] {
  const condition = and(eq(notes.bookId, bookId), matchBlockStatus("failed"))
  return selectBlocks(listNotesWithPhoto(database, condition), hasUnresolvedFailure)
}

function listPendingTargets(database: Database): RerunTarget[] {
  const rows = listNotesWithPhoto(database, matchBlockStatus("pending"))
  return selectBlocks(rows, block => block.status === "pending")
}

function enqueueTargets(library: Library, targets: RerunTarget[]): void {
  if (!hasConsent(library)) return
  library.database.transaction(transaction => {
    for (const { note, maskUri, blockKinds } of targets) {
      const jobKinds = blockKinds.map(kind => getJobKind(kind, maskUri))
      enqueueJobs({ ...library, database: transaction }, note.id, jobKinds)
    }
  })
}

/** Recognizes one block again. Does nothing without consent or without a photo. */
export function rerunBlock(library: Library, noteId: string, kind: BlockKind): void {
  const rows = listNotesWithPhoto(library.database, eq(notes.id, noteId))
  const targets = rows.map(row => ({ ...row, blockKinds: [kind] }))
  enqueueTargets(library, targets)
}

export function countFailedNotes(database: Database, bookId: string): number {
  return listFailedTargets(database, bookId).length
}

export function retryFailedNotes(library: Library, bookId: string): void {
  enqueueTargets(library, listFailedTargets(library.database, bookId))
}

/** Counts the notes with a photo that was captured, or whose job was canceled, without consent. */
export function countPendingNotes(database: Database): number {
  return listPendingTargets(database).length
}

export function recognizePendingNotes(library: Library): void {
  enqueueTargets(library, listPendingTargets(library.database))
}
