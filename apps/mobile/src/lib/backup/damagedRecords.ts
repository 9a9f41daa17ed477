import { books, noteImages } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"

import { listImageFiles } from "./librarySize"
import type { Manifest } from "./manifest"

/** Returns the ids of the books and notes that have lost an image file which `manifest` has. */
export async function findDamagedIds(
  { database, files }: Library,
  manifest: Manifest
): Promise<Set<string>> {
  const existingPaths = new Set((await listImageFiles(files)).map(file => file.path))
  const isLost = (path: string | null): boolean => path !== null && !existingPaths.has(path)
  const coverByBookId = new Map(manifest.books.map(book => [book.id, book.cover]))
  const imageById = new Map(
    manifest.notes.flatMap(note => note.images).map(image => [image.id, image])
  )

  const bookRows = database.select().from(books).all()
  const damagedBooks = bookRows.filter(book => {
    const cover = coverByBookId.get(book.id)
    return isLost(book.customCoverUri) && cover?.kind === "custom" && cover.file !== null
  })

  const { id, noteId, localUri, maskUri } = noteImages
  const imageRows = database.select({ id, noteId, localUri, maskUri }).from(noteImages).all()
  const damagedImages = imageRows.filter(row => {
    const image = imageById.get(row.id)
    return (isLost(row.localUri) && image?.file) || (isLost(row.maskUri) && image?.maskFile)
  })

  return new Set([...damagedBooks.map(book => book.id), ...damagedImages.map(row => row.noteId)])
}
