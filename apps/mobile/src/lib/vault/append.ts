import type {
  Book,
  Note,
  PendingAppend,
  VaultFailureReason,
  VaultFile,
} from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import type { Library } from "@/lib/library/library"
import { hasNoteText } from "@/lib/markdown/formatNoteMarkdown"
import { getNotes } from "@/lib/notes/repository"
import type { Database } from "@/services/services"
import { VaultAccessError } from "@/services/vaultAccess"

import { decodeUtf8, type FileContent, readFileContent, verifyAppend } from "./fileContent"
import { formatNotesAppend, formatTestAppend } from "./formatAppend"
import {
  commitPendingAppend,
  deletePendingAppend,
  insertPendingAppend,
  listPendingAppends,
} from "./journal"
import { recoverAppends } from "./recovery"
import { updateVaultFile } from "./repository"
import { getFailureReason } from "./vaultError"

export interface AppendRequest {
  book: Book
  /** As the reader confirmed them. A note whose `lastExportedAt` has changed since is skipped. */
  notes: Pick<Note, "id" | "lastExportedAt">[]
}

export type WriteResult = { status: "appended" } | { status: "failed"; reason: VaultFailureReason }

/** "unconfirmed" wrote nothing, because `append` may already have written some of the notes. */
export type AppendResult = WriteResult | { status: "unconfirmed"; append: PendingAppend }

// One queue for all files, because two different bookmarks can refer to the same file.
let lastOperation: Promise<unknown> = Promise.resolve()

function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation)
  lastOperation = result
  return result
}

/** Runs `operation` on the recovered file, and stores any failure as its `lastError`. */
function accessFile<Result>(
  library: Library,
  file: VaultFile,
  operation: (content: FileContent) => Promise<Result>
): Promise<Result | WriteResult> {
  return runExclusively<Result | WriteResult>(async () => {
    try {
      await recoverAppends(library, file)
      const content = await readFileContent(library.vault, file.bookmark)
      updateVaultFile(library.database, file.id, { bookmark: content.bookmark, lastError: null })
      return await operation(content)
    } catch (error) {
      const reason = getFailureReason(error)
      updateVaultFile(library.database, file.id, { lastError: reason })
      return { status: "failed", reason }
    }
  })
}

async function writeWithJournal(
  { database, vault, createId }: Library,
  file: VaultFile,
  content: FileContent,
  values: Pick<PendingAppend, "text" | "noteIds">
): Promise<WriteResult> {
  const bytes = new TextEncoder().encode(values.text)
  const append = {
    ...values,
    bookId: null,
    noteEndOffsets: [],
    id: createId(),
    displayName: file.displayName,
    byteOffset: content.bytes.length,
    createdAt: getTimestamp(),
  }
  insertPendingAppend(database, append)
  try {
    await vault.appendBytes(content.bookmark, bytes)
  } catch (error) {
    if (error instanceof VaultAccessError) deletePendingAppend(database, append)
    throw error
  }
  await verifyAppend(vault, content, bytes)
  commitPendingAppend(database, append)
  updateVaultFile(database, file.id, { lastWriteAt: append.createdAt })
  return { status: "appended" }
}

/** Reads the current text, and skips what a recovered or concurrent append has written. */
function getUnwrittenNotes(database: Database, request: AppendRequest): Note[] {
  const exportTimesById = new Map(request.notes.map(note => [note.id, note.lastExportedAt]))
  return getNotes(database, [...exportTimesById.keys()])
    .filter(hasNoteText)
    .filter(note => note.lastExportedAt === exportTimesById.get(note.id))
}

/** After "appended", each requested note that has text is marked as exported. */
export function appendNotes(
  library: Library,
  file: VaultFile,
  request: AppendRequest
): Promise<AppendResult> {
  return accessFile<AppendResult>(library, file, async content => {
    const notes = getUnwrittenNotes(library.database, request)
    if (notes.length === 0) return { status: "appended" }

    const includedIds = new Set(notes.map(note => note.id))
    const unconfirmedAppend = listPendingAppends(library.database).find(append =>
      append.noteIds.some(id => includedIds.has(id))
    )
    if (unconfirmedAppend) return { status: "unconfirmed", append: unconfirmedAppend }

    const text = formatNotesAppend(decodeUtf8(content.bytes), request.book, notes)
    return writeWithJournal(library, file, content, { text, noteIds: [...includedIds] })
  })
}

export function appendTestLine(library: Library, file: VaultFile): Promise<WriteResult> {
  return accessFile(library, file, content => {
    const text = formatTestAppend(decodeUtf8(content.bytes), getTimestamp())
    return writeWithJournal(library, file, content, { text, noteIds: [] })
  })
}
