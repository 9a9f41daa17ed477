import { getBook } from "@/lib/books/repository"
import { MAX_IMAGES_PER_NOTE } from "@/lib/database/schema"
import {
  deleteUnsavedPhotos,
  listUnsavedPhotos,
  storeUnsavedPhotos,
  type UnsavedPhoto,
} from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"
import { getNote, listNoteImages } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

/** A cover's book need not exist, because the Book Form also adds books. */
function isObsolete(database: Database, { purpose, bookId, noteId }: UnsavedPhoto): boolean {
  if (purpose === "cover") return false
  const isSavedPage = purpose === "page" && Boolean(getNote(database, noteId))
  return isSavedPage || !getBook(database, bookId)
}

function getTargetKey({ purpose, bookId, noteId }: UnsavedPhoto): string {
  return `${purpose} ${purpose === "addition" ? noteId : bookId}`
}

/** Returns the photos that an earlier launch left, grouped by target. Deletes the obsolete ones. */
export async function recoverUnsavedPhotos({
  database,
  files,
}: Library): Promise<UnsavedPhoto[][]> {
  const photosByTarget = new Map<string, UnsavedPhoto[]>()
  for (const photo of await listUnsavedPhotos(files)) {
    const key = getTargetKey(photo)
    if (isObsolete(database, photo)) await deleteUnsavedPhotos(files, [photo])
    else photosByTarget.set(key, [...(photosByTarget.get(key) ?? []), photo])
  }
  return [...photosByTarget.values()]
}

/**
 * Returns `photos`, which share one target, as new pages of their book if they are additions to a
 * note that has since been filled, merged or deleted. Returns any others unchanged.
 */
export async function retargetPhotos(
  library: Library,
  photos: UnsavedPhoto[]
): Promise<UnsavedPhoto[]> {
  const [{ purpose, bookId, noteId }] = photos
  if (purpose !== "addition") return photos
  const imageCount = listNoteImages(library.database, noteId).length + photos.length
  if (getNote(library.database, noteId) && imageCount <= MAX_IMAGES_PER_NOTE) return photos
  const uris = photos.map(photo => photo.uri)
  return storeUnsavedPhotos(library, { purpose: "page", bookId }, uris)
}
