import { and, eq, notExists } from "drizzle-orm"

import { getBook, listShelfBooks } from "@/lib/books/repository"
import { type Book, books, settings, type VaultFile, vaultFiles } from "@/lib/database/schema"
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

/** Returns the book's target, or the default one if only that has a file. */
export function getAppendTarget(database: Database, bookId: string): VaultTarget {
  const book = getBook(database, bookId)
  const file = getVaultFile(database, book?.vaultFileId ?? null)
  const defaultFile = getDefaultFile(database)
  return !file && defaultFile ? { book: null, file: defaultFile } : { book, file }
}

function getTargetRank({ file }: VaultTarget): number {
  if (!file) return 2
  return file.lastError ? 0 : 1
}

/** Returns every book: those whose file has an error, those with a file, then the others. */
export function listBookTargets(database: Database): BookTarget[] {
  const files = database.select().from(vaultFiles).all()
  const filesById = new Map<string | null, VaultFile>(files.map(file => [file.id, file]))
  return listShelfBooks(database)
    .map(book => ({ book, file: filesById.get(book.vaultFileId) ?? null }))
    .sort((first, second) => getTargetRank(first) - getTargetRank(second))
}

export function updateVaultFile(
  database: Database,
  fileId: string,
  changes: Partial<Omit<VaultFile, "id">>
): void {
  database.update(vaultFiles).set(changes).where(eq(vaultFiles.id, fileId)).run()
}

function deleteUnreferencedFiles(database: Database): void {
  const bookReferences = database.select().from(books).where(eq(books.vaultFileId, vaultFiles.id))
  const defaultReferences = database
    .select()
    .from(settings)
    .where(eq(settings.defaultVaultFileId, vaultFiles.id))
  database
    .delete(vaultFiles)
    .where(and(notExists(bookReferences), notExists(defaultReferences)))
    .run()
}

/** A `fileId` of null removes the choice. The file itself is never touched. */
export function setTargetFile(
  database: Database,
  { book }: VaultTarget,
  fileId: string | null
): void {
  if (book) database.update(books).set({ vaultFileId: fileId }).where(eq(books.id, book.id)).run()
  else updateSettings(database, { defaultVaultFileId: fileId })
  deleteUnreferencedFiles(database)
}

function findExistingFile(
  database: Database,
  { file }: VaultTarget,
  { bookmark, displayName }: PickedVaultFile
): VaultFile | undefined {
  // Reusing the row of a moved file restores access for every book that shares it.
  if (file?.lastError === "accessLost" && file.displayName === displayName) return file
  return database.select().from(vaultFiles).where(eq(vaultFiles.bookmark, bookmark)).get()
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
