// A book's `directoryFileName` outlives the choice of a directory and is part of a backup. The
// file's row in `vaultFiles` holds only this phone's last write and last error.
import { and, eq, isNotNull, isNull } from "drizzle-orm"

import { getBook, updateBook } from "@/lib/books/repository"
import { books, type VaultDirectory, type VaultFile, vaultFiles } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getSettings, updateSettings } from "@/lib/settings/repository"
import type { Database } from "@/services/services"
import type { PickedVaultDirectory, PickedVaultFile } from "@/services/vaultAccess"

import { deleteUnreferencedFiles } from "./repository"

export function getDirectory(database: Database): VaultDirectory | null {
  return getSettings(database).vaultDirectory
}

/** Replaces the default file. Null removes the choice. No file is touched. */
export function setDirectory(database: Database, directory: PickedVaultDirectory | null): void {
  database.transaction(transaction => {
    updateSettings(transaction, {
      vaultDirectory: directory && { ...directory, isAccessLost: false },
      defaultVaultFileId: null,
    })
    transaction.delete(vaultFiles).where(eq(vaultFiles.isInDirectory, true)).run()
    deleteUnreferencedFiles(transaction)
  })
}

export function updateDirectory(database: Database, changes: Partial<VaultDirectory>): void {
  const directory = getDirectory(database)
  if (directory) updateSettings(database, { vaultDirectory: { ...directory, ...changes } })
}

/** Returns the books without a picked file that have had a file in a vault directory. */
export function listDirectoryFileNames(database: Database): { bookId: string; fileName: string }[] {
  return database
    .select({ bookId: books.id, fileName: books.directoryFileName })
    .from(books)
    .where(and(isNotNull(books.directoryFileName), isNull(books.vaultFileId)))
    .all()
    .map(({ bookId, fileName }) => ({ bookId, fileName: fileName! }))
}

/** Includes the names of picked files, which can be in the directory too. */
export function listReservedFileNames(database: Database): string[] {
  return database
    .select({ directoryName: books.directoryFileName, pickedName: vaultFiles.displayName })
    .from(books)
    .leftJoin(vaultFiles, eq(vaultFiles.id, books.vaultFileId))
    .all()
    .flatMap(row => [row.directoryName, row.pickedName])
    .filter(fileName => fileName !== null)
}

function findDirectoryFile(database: Database, fileName: string): VaultFile | null {
  const isFile = and(eq(vaultFiles.isInDirectory, true), eq(vaultFiles.displayName, fileName))
  return database.select().from(vaultFiles).where(isFile).get() ?? null
}

function setDirectoryFileName(database: Database, bookId: string, fileName: string | null): void {
  const book = getBook(database, bookId)
  if (book) updateBook(database, book, { directoryFileName: fileName })
}

/** Records `file` as the book's file in the directory, and returns its row. */
export function saveDirectoryFile(
  { database, createId }: Library,
  bookId: string,
  file: PickedVaultFile
): VaultFile {
  const id = findDirectoryFile(database, file.displayName)?.id ?? createId()
  return database.transaction(transaction => {
    setDirectoryFileName(transaction, bookId, file.displayName)
    return transaction
      .insert(vaultFiles)
      .values({ ...file, id, isInDirectory: true })
      .onConflictDoUpdate({ target: vaultFiles.id, set: file })
      .returning()
      .all()[0]
  })
}

/** The next append of each book then finds or creates a file by its current title. */
export function clearDirectoryFileNames(database: Database, bookIds: string[]): void {
  database.transaction(transaction => {
    for (const bookId of bookIds) setDirectoryFileName(transaction, bookId, null)
    deleteUnreferencedFiles(transaction)
  })
}
