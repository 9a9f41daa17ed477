import { books, noteImages } from "@/lib/database/schema"
import { listImageFiles } from "@/lib/files/storedFiles"
import type { Library } from "@/lib/library/library"

import type { Manifest } from "./manifest"

/** Returns the ids of the books and notes with a missing image file that `manifest` has. */
export async function findRepairableIds(
  { database, files }: Library,
  manifest: Manifest
): Promise<Set<string>> {
  const existingPaths = new Set((await listImageFiles(files)).map(file => file.path))
  const isMissing = (path: string | null): boolean => path !== null && !existingPaths.has(path)
  const coverByBookId = new Map(manifest.books.map(book => [book.id, book.cover]))
  const imageById = new Map(
    manifest.notes.flatMap(note => note.images).map(image => [image.id, image])
  )

  const bookRows = database.select().from(books).all()
  const repairableBooks = bookRows.filter(book => {
    const cover = coverByBookId.get(book.id)
    return isMissing(book.customCoverUri) && cover?.kind === "custom" && cover.file !== null
  })

  const { id, noteId, localUri, maskUri } = noteImages
  const imageRows = database.select({ id, noteId, localUri, maskUri }).from(noteImages).all()
  const repairableImages = imageRows.filter(row => {
    const image = imageById.get(row.id)
    return (isMissing(row.localUri) && image?.file) || (isMissing(row.maskUri) && image?.maskFile)
  })

  return new Set([
    ...repairableBooks.map(book => book.id),
    ...repairableImages.map(row => row.noteId),
  ])
}
