import type { VaultFailureReason } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { createCheckpoint } from "@/lib/scheduling/checkpoint"

import { appendNotes, type AppendRequest, type AppendResult, type FileStateCache } from "./append"
import { runExclusively } from "./appendQueue"
import { type DirectoryIndex, readDirectoryIndex, resolveDirectoryFile } from "./directoryFiles"
import { getAppendTarget } from "./repository"
import { getFailureReason } from "./vaultError"

/** "noTarget" means that neither a file nor a directory is chosen, or that the book was deleted. */
export type BookResult = { request: AppendRequest } & (
  | (AppendResult & { fileName: string })
  | { status: "failed"; reason: VaultFailureReason; fileName: string | null }
  | { status: "noTarget" }
)

interface AppendBooksOptions {
  /** An abort takes effect before the next book. */
  signal?: AbortSignal
  onBookStart?: (requestIndex: number) => void
}

/** What the books of one call share, so that its time is linear in their number. */
interface SharedReads {
  /** Set by the first book that needs the directory. */
  directoryIndex?: Promise<DirectoryIndex>
  fileStates: FileStateCache
}

async function appendBook(
  library: Library,
  request: AppendRequest,
  reads: SharedReads
): Promise<BookResult> {
  const { book, file: pickedFile, directory } = getAppendTarget(library.database, request.book.id)
  let file = pickedFile
  if (directory && book) {
    try {
      reads.directoryIndex ??= readDirectoryIndex(library, directory)
      file = await resolveDirectoryFile(library, await reads.directoryIndex, book)
    } catch (error) {
      library.errorLog.recordError("vault.resolveFile", error)
      const reason = getFailureReason(error)
      return { status: "failed", reason, request, fileName: book.directoryFileName }
    }
  }
  if (!file) return { status: "noTarget", request }

  const result = await appendNotes(library, file, request, reads.fileStates)
  return { ...result, request, fileName: file.displayName }
}

/** Appends each request to its book's file. A book that fails does not stop the later ones. */
export function appendBooks(
  library: Library,
  requests: AppendRequest[],
  { signal, onBookStart }: AppendBooksOptions = {}
): Promise<BookResult[]> {
  return runExclusively(async () => {
    const yieldIfDue = createCheckpoint()
    const reads: SharedReads = { fileStates: new Map() }
    const results: BookResult[] = []
    for (const [index, request] of requests.entries()) {
      await yieldIfDue()
      if (signal?.aborted) break
      onBookStart?.(index)
      results.push(await appendBook(library, request, reads))
    }
    return results
  })
}
