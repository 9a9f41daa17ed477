import { selectRows, upsertRows } from "@/lib/database/batches"
import { type Book, books } from "@/lib/database/schema"
import { clampTimestamp } from "@/lib/database/timestamp"
import type { RowVersions } from "@/lib/edits/mergeFields"
import { deleteAbsorbedNotes } from "@/lib/notes/absorbedNotes"
import { deleteJobsOfFinishedBlocks } from "@/lib/recognition/jobs"
import type { Database } from "@/services/services"

import { mergeBook, type MergeContext } from "./mergeRows"
import { listOverruledBookValues, type OverruledValue } from "./overruledValues"
import type { BackupBook } from "./rowSchemas"
import { getRowChange, type NoteOutcome } from "./stageNotes"
import { commitStagedRows, dropStagingTables } from "./stagingTables"

export interface RestoreSummary {
  addedBookCount: number
  addedNoteCount: number
  updatedBookCount: number
  updatedNoteCount: number
  /** Notes of the phone that are now part of a note that was merged in the backup. */
  mergedNoteCount: number
  /** The added and updated notes in which the reader has to choose between texts. */
  conflictNoteIds: string[]
  overruledValues: OverruledValue[]
}

function restoreBooks(
  database: Database,
  backupBooks: BackupBook[],
  context: MergeContext
): RowVersions<Book>[] {
  const storedById = new Map(
    database
      .select()
      .from(books)
      .all()
      .map(book => [book.id, book])
  )
  const versions = backupBooks.map(book => {
    const stored = storedById.get(book.id)
    const incoming = { ...book, vaultFileId: null, updatedAt: clampTimestamp(book.updatedAt) }
    return { stored, incoming, merged: stored ? mergeBook(stored, incoming, context) : incoming }
  })
  const mergedBooks = versions.map(({ merged }) => merged)
  upsertRows(database, books, selectRows(books, mergedBooks))
  return versions
}

/** Writes the books and the staged notes in one transaction. */
export function commitRestore(
  database: Database,
  backupBooks: BackupBook[],
  outcomes: NoteOutcome[],
  context: MergeContext
): RestoreSummary {
  const addedIds = new Set(
    outcomes.filter(note => note.change === "added").map(note => note.noteId)
  )
  return database.transaction(transaction => {
    const bookVersions = restoreBooks(transaction, backupBooks, context)
    commitStagedRows(transaction)
    dropStagingTables(transaction)
    deleteJobsOfFinishedBlocks(transaction)
    const absorbedIds = new Set(deleteAbsorbedNotes(transaction, addedIds))

    const bookChanges = bookVersions.map(({ stored, merged }) => getRowChange(stored, merged))
    const changedNotes = outcomes.filter(
      note => note.change !== "unchanged" && !absorbedIds.has(note.noteId)
    )
    return {
      addedBookCount: bookChanges.filter(change => change === "added").length,
      addedNoteCount: changedNotes.filter(note => note.change === "added").length,
      updatedBookCount: bookChanges.filter(change => change === "updated").length,
      updatedNoteCount: changedNotes.filter(note => note.change === "updated").length,
      mergedNoteCount: [...absorbedIds].filter(noteId => !addedIds.has(noteId)).length,
      conflictNoteIds: changedNotes.filter(note => note.hasConflict).map(note => note.noteId),
      overruledValues: [
        ...bookVersions.flatMap(listOverruledBookValues),
        ...outcomes.flatMap(note => note.overruledValues),
      ],
    }
  })
}
