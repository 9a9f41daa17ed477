import { and, eq, isNull, notExists, or } from "drizzle-orm"

import { getBook, listShelfBooks } from "@/lib/books/repository"
import {
  type Book,
  books,
  settings,
  type VaultDirectory,
  type VaultFile,
  vaultFiles,
} from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getSettings, updateSettings } from "@/lib/settings/repository"
import type { Database } from "@/services/services"
import type { PickedVaultFile } from "@/services/vaultAccess"

/** A setting that can refer to a vault file. */
export interface VaultTarget {
  /** Null for the default file. */
  book: Book | null
  file: VaultFile | null
}

export interface BookTarget extends VaultTarget {
  book: Book
  /** The book's file in the vault directory, if it has no picked file and was appended there. */
  directoryFile: VaultFile | null
}

/** Where a book's notes go. At most one of `file` and `directory` is set. */
export interface AppendTarget extends VaultTarget {
  directory: VaultDirectory | null
}

function getVaultFile(database: Database, fileId: string | null): VaultFile | null {
  if (fileId === null) return null
  return database.select().from(vaultFiles).where(eq(vaultFiles.id, fileId)).get() ?? null
}

export function countFilesByName(database: Database, displayName: string): number {
  return database.select().from(vaultFiles).where(eq(vaultFiles.displayName, displayName)).all()
    .length
}

export function getDefaultFile(database: Database): VaultFile | null {
  return getVaultFile(database, getSettings(database).defaultVaultFileId)
}

/** Returns the book's own file, or else the default file or the vault directory. */
export function getAppendTarget(database: Database, bookId: string): AppendTarget {
  const book = getBook(database, bookId)
  const file = getVaultFile(database, book?.vaultFileId ?? null)
  if (file) return { book, file, directory: null }

  const { defaultVaultFileId, vaultDirectory } = getSettings(database)
  const defaultFile = getVaultFile(database, defaultVaultFileId)
  if (defaultFile) return { book: null, file: defaultFile, directory: null }
  return { book, file: null, directory: vaultDirectory }
}

/** Returns a value that is equal for two books whose notes go to the same file, or to none. */
export function getAppendFileKey(database: Database, bookId: string): string | null {
  const { book, file, directory } = getAppendTarget(database, bookId)
  if (!directory) return file && `file:${file.id}`
  return book?.directoryFileName ? `name:${book.directoryFileName}` : `book:${bookId}`
}

function getTargetRank({ file, directoryFile }: BookTarget): number {
  if ((file ?? directoryFile)?.lastError) return 0
  return file ? 1 : 2
}

/** Returns every book: those whose file has an error, those with a picked file, then the others. */
export function listBookTargets(database: Database): BookTarget[] {
  const files = database.select().from(vaultFiles).all()
  const filesById = new Map<string | null, VaultFile>(files.map(file => [file.id, file]))
  const directoryFilesByName = new Map<string | null, VaultFile>(
    files.filter(file => file.isInDirectory).map(file => [file.displayName, file])
  )
  return listShelfBooks(database)
    .map(book => {
      const file = filesById.get(book.vaultFileId) ?? null
      const directoryFile = file ? null : (directoryFilesByName.get(book.directoryFileName) ?? null)
      return { book, file, directoryFile }
    })
    .sort((first, second) => getTargetRank(first) - getTargetRank(second))
}

export function updateVaultFile(
  database: Database,
  fileId: string,
  changes: Partial<Omit<VaultFile, "id">>
): void {
  database.update(vaultFiles).set(changes).where(eq(vaultFiles.id, fileId)).run()
}

export function deleteUnreferencedFiles(database: Database): void {
  const isPickedFile = eq(books.vaultFileId, vaultFiles.id)
  const isDirectoryFile = and(
    eq(vaultFiles.isInDirectory, true),
    eq(books.directoryFileName, vaultFiles.displayName),
    isNull(books.vaultFileId)
  )
  const hasDirectory = getSettings(database).vaultDirectory !== null
  const bookReferences = database
    .select()
    .from(books)
    .where(or(isPickedFile, hasDirectory ? isDirectoryFile : undefined))
  const defaultReferences = database
    .select()
    .from(settings)
    .where(eq(settings.defaultVaultFileId, vaultFiles.id))
  database
    .delete(vaultFiles)
    .where(and(notExists(bookReferences), notExists(defaultReferences)))
    .run()
}

/**
 * A default file replaces the vault directory. A `fileId` of null removes the choice. The file
 * itself is never touched.
 */
export function setTargetFile(
  database: Database,
  { book }: VaultTarget,
  fileId: string | null
): void {
  if (book) database.update(books).set({ vaultFileId: fileId }).where(eq(books.id, book.id)).run()
  else updateSettings(database, { defaultVaultFileId: fileId, vaultDirectory: null })
  deleteUnreferencedFiles(database)
}

function findExistingFile(
  database: Database,
  { file }: VaultTarget,
  { bookmark, displayName }: PickedVaultFile
): VaultFile | undefined {
  // Reusing the row of a moved file restores access for every book that shares it.
  if (file?.lastError === "accessLost" && file.displayName === displayName) return file
  const isSameFile = and(eq(vaultFiles.bookmark, bookmark), eq(vaultFiles.isInDirectory, false))
  return database.select().from(vaultFiles).where(isSameFile).get()
}

export function savePickedFile(
  { database, createId }: Library,
  target: VaultTarget,
  pickedFile: PickedVaultFile
): void {
  const id = findExistingFile(database, target, pickedFile)?.id ?? createId()
  const columns = { ...pickedFile, lastError: null }
  database.transaction(transaction => {
    transaction
      .insert(vaultFiles)
      .values({ ...columns, id })
      .onConflictDoUpdate({ target: vaultFiles.id, set: columns })
      .run()
    setTargetFile(transaction, target, id)
  })
}
