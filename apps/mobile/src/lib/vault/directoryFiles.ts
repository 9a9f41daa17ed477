import type { Book, VaultDirectory, VaultFile } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { type PickedVaultFile, VaultDownloadError } from "@/services/vaultAccess"

import { listReservedFileNames, saveDirectoryFile, updateDirectory } from "./directoryRepository"
import {
  type FilesByNameKey,
  findFile,
  getNameKey,
  getUnreservedFileName,
  groupFilesByNameKey,
} from "./fileNames"
import { updateVaultFile } from "./repository"
import { AppendError } from "./vaultError"

/** One listing of the vault directory, which serves the appends of any number of books. */
export interface DirectoryIndex {
  bookmark: string
  filesByKey: FilesByNameKey
  /** The name keys of the files that belong to a book. */
  reservedKeys: Set<string>
}

export async function readDirectoryIndex(
  { database, vault }: Library,
  directory: VaultDirectory
): Promise<DirectoryIndex> {
  const { files, bookmark } = await vault.listDirectory(directory.bookmark).catch(cause => {
    if (cause instanceof VaultDownloadError) throw cause
    updateDirectory(database, { isAccessLost: true })
    throw new AppendError("directoryLost", "the vault directory cannot be listed", { cause })
  })
  updateDirectory(database, { bookmark, isAccessLost: false })
  return {
    bookmark,
    filesByKey: groupFilesByNameKey(files),
    reservedKeys: new Set(listReservedFileNames(database).map(getNameKey)),
  }
}

function requireRecordedFile(
  library: Library,
  index: DirectoryIndex,
  bookId: string,
  displayName: string
): PickedVaultFile {
  const file = findFile(index.filesByKey, displayName)
  // The recorded spelling stays, because the journal refers to it.
  if (file) return { displayName, bookmark: file.bookmark }

  // The row only shows the error: an append takes its bookmark from a new listing.
  const { id } = saveDirectoryFile(library, bookId, { displayName, bookmark: "" })
  updateVaultFile(library.database, id, { lastError: "fileMissing" })
  throw new AppendError("fileMissing", "the vault directory lacks the book's recorded file")
}

/** After a kill between the creation and its record, the next call finds the empty file by name. */
async function findOrCreateFile(
  { vault }: Library,
  index: DirectoryIndex,
  book: Book
): Promise<PickedVaultFile> {
  const fileName = getUnreservedFileName(book, index.reservedKeys)
  const file =
    findFile(index.filesByKey, fileName) ??
    (await vault.createFile(index.bookmark, fileName).catch(cause => {
      throw new AppendError("createFailed", "the book's file cannot be created", { cause })
    }))
  index.reservedKeys.add(getNameKey(file.displayName))
  return file
}

/** Returns the book's file in the directory. It creates one only for a book that never had one. */
export async function resolveDirectoryFile(
  library: Library,
  index: DirectoryIndex,
  book: Book
): Promise<VaultFile> {
  const file =
    book.directoryFileName === null
      ? await findOrCreateFile(library, index, book)
      : requireRecordedFile(library, index, book.id, book.directoryFileName)
  return saveDirectoryFile(library, book.id, file)
}
