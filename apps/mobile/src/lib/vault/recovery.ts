import type { PendingAppend, VaultFile } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getNotes } from "@/lib/notes/repository"

import { decodeUtf8, hasPrefix, readFileContent, verifyAppend } from "./fileContent"
import { commitPendingAppend, deletePendingAppend, listPendingAppends } from "./journal"
import { countFilesByName, updateVaultFile } from "./repository"

/** "unknown" means that another program has changed the file since the append. */
type AppendState = "complete" | "partial" | "absent" | "unknown"

function getAppendState(fileBytes: Uint8Array, { byteOffset, text }: PendingAppend): AppendState {
  if (fileBytes.length === byteOffset) return "absent"

  const expectedBytes = new TextEncoder().encode(text)
  const writtenBytes = fileBytes.subarray(byteOffset)
  if (hasPrefix(writtenBytes, expectedBytes)) return "complete"
  if (writtenBytes.length > 0 && hasPrefix(expectedBytes, writtenBytes)) return "partial"
  return decodeUtf8(fileBytes).includes(text.trim()) ? "complete" : "unknown"
}

async function recoverAppend(
  { database, vault }: Library,
  file: VaultFile,
  append: PendingAppend
): Promise<void> {
  const content = await readFileContent(vault, file.bookmark)
  const state = getAppendState(content.bytes, append)
  // The journal identifies a file by its name, so the append may belong to the other file.
  if (state !== "complete" && countFilesByName(database, file.displayName) > 1) return
  if (state === "absent" || state === "unknown") {
    const canDuplicateNotes = state === "unknown" && getNotes(database, append.noteIds).length > 0
    if (!canDuplicateNotes) deletePendingAppend(database, append)
    return
  }
  if (state === "partial") {
    const writtenByteCount = content.bytes.length - append.byteOffset
    const missingBytes = new TextEncoder().encode(append.text).slice(writtenByteCount)
    await vault.appendBytes(content.bookmark, missingBytes)
    await verifyAppend(vault, content, missingBytes)
  }
  commitPendingAppend(database, append)
  updateVaultFile(database, file.id, { lastWriteAt: append.createdAt, lastError: null })
}

/**
 * Compares `file` with the appends that an error or a kill interrupted, and completes a partial
 * one. An append whose state is unknown stays in the journal, for the reader to decide.
 */
export async function recoverAppends(library: Library, file: VaultFile): Promise<void> {
  for (const append of listPendingAppends(library.database)) {
    if (append.displayName === file.displayName) await recoverAppend(library, file, append)
  }
}
