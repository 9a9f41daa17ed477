import type { PendingAppend, VaultFile } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { Database } from "@/services/services"

import { decodeLeniently, type FileContent, readFileContent, verifyAppend } from "./fileContent"
import {
  commitPendingAppend,
  deletePendingAppend,
  listPendingAppends,
  listRemainingNoteIds,
} from "./journal"
import { countFilesByName, updateVaultFile } from "./repository"

/** "unknown" means that another program has changed the file since the append. */
type AppendState = "complete" | "partial" | "absent" | "unknown"

function getWrittenText(fileBytes: Uint8Array, { byteOffset }: PendingAppend): string {
  return decodeLeniently(fileBytes.subarray(byteOffset))
}

function getAppendState(fileBytes: Uint8Array, append: PendingAppend): AppendState {
  if (fileBytes.length >= append.byteOffset) {
    const writtenText = getWrittenText(fileBytes, append)
    if (writtenText.trim() === "") return "absent"
    if (writtenText.startsWith(append.text)) return "complete"
    if (append.text.startsWith(writtenText)) return "partial"
  }
  return decodeLeniently(fileBytes).includes(append.text.trim()) ? "complete" : "unknown"
}

/** Ends `append` before its first unwritten note that is not among `remainingNoteIds`. */
function truncateAppend(
  append: PendingAppend,
  writtenLength: number,
  remainingNoteIds: Set<string>
): PendingAppend {
  const { text, noteIds, noteEndOffsets } = append
  const removedIndex = noteIds.findIndex((id, index) => {
    const isWritten = noteEndOffsets[index] <= writtenLength
    return !isWritten && !remainingNoteIds.has(id)
  })
  if (removedIndex < 0) return append

  const endOffset = noteEndOffsets[removedIndex - 1] ?? 0
  return {
    ...append,
    text: text.slice(0, endOffset),
    noteIds: noteIds.filter((_, index) => noteEndOffsets[index] <= endOffset),
  }
}

function isContinuationByte(byte: number): boolean {
  return byte >= 0x80 && byte < 0xc0
}

/** Writes what is missing, except notes that were deleted or moved. Returns what the file has. */
async function completePartialAppend(
  { database, vault }: Library,
  content: FileContent,
  append: PendingAppend
): Promise<PendingAppend> {
  const writtenLength = getWrittenText(content.bytes, append).length
  const remainingNoteIds = new Set(listRemainingNoteIds(database, append))
  const completedAppend = truncateAppend(append, writtenLength, remainingNoteIds)

  const encoder = new TextEncoder()
  const bytes = encoder.encode(append.text)
  const startOffset = content.bytes.length - append.byteOffset
  let endOffset = Math.max(startOffset, encoder.encode(completedAppend.text).length)
  // A truncated character is completed even in a deleted note, or the file would be invalid UTF-8.
  while (isContinuationByte(bytes[endOffset])) endOffset++

  if (endOffset > startOffset) {
    const missingBytes = bytes.slice(startOffset, endOffset)
    await vault.appendBytes(content.bookmark, missingBytes)
    await verifyAppend(vault, content, missingBytes)
  }
  return completedAppend
}

async function recoverAppend(
  library: Library,
  file: VaultFile,
  append: PendingAppend
): Promise<void> {
  const { database, vault } = library
  const content = await readFileContent(vault, file.bookmark)
  const state = getAppendState(content.bytes, append)
  const hasSameName = append.displayName === file.displayName
  await createCheckpoint()()

  // A partial append at its exact offset identifies the file, under any name and bookmark.
  if (state === "partial" || (state === "complete" && hasSameName)) {
    const writtenAppend =
      state === "partial" ? await completePartialAppend(library, content, append) : append
    await commitPendingAppend(database, writtenAppend)
    updateVaultFile(database, file.id, { lastWriteAt: append.createdAt })
  } else if (hasSameName && countFilesByName(database, file.displayName) === 1) {
    const canDuplicateNotes =
      state === "unknown" && listRemainingNoteIds(database, append).length > 0
    if (!canDuplicateNotes) deletePendingAppend(database, append)
  }
}

/**
 * The appends of the file's own name come first, because another book's append can start with the
 * same bytes. Only a picked file can have had another name.
 */
function listPossibleAppends(database: Database, file: VaultFile): PendingAppend[] {
  const appends = listPendingAppends(database)
  const ownAppends = appends.filter(append => append.displayName === file.displayName)
  if (file.isInDirectory) return ownAppends
  return [...ownAppends, ...appends.filter(append => !ownAppends.includes(append))]
}

/**
 * Compares `file` with the appends that an error or a kill interrupted, and completes a partial
 * one. An append whose state or file is unknown stays in the journal, for the reader to decide.
 */
export async function recoverAppends(library: Library, file: VaultFile): Promise<void> {
  for (const append of listPossibleAppends(library.database, file)) {
    await recoverAppend(library, file, append)
  }
}
