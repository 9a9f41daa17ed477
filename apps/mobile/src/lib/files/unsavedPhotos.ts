import type { Library } from "@/lib/library/library"
import type { FileStore } from "@/services/fileStore"

import { deleteStoredFiles } from "./storedFiles"
import { deleteTemporaryFiles } from "./temporaryFiles"

/** A picker's photo that is not a note yet. It is kept in app storage, so it survives a kill. */
export interface UnsavedPhoto {
  bookId: string
  /** Assigned in advance, so that a photo cannot become two notes. */
  noteId: string
  path: string
  uri: string
}

const DIRECTORY = "unsaved"
/** The path is the photo's only record: sort key, book id and note id. No id contains a dot. */
const PATH_PATTERN = /\/\d+\.([\w-]+)\.([\w-]+)\.image$/

function formatPath(sortKey: number, bookId: string, noteId: string): string {
  return `${DIRECTORY}/${sortKey}.${bookId}.${noteId}.image`
}

/** Returns the file's new URI, or `pickerUri` if the copy fails, so that the capture can continue. */
async function tryMoveFile(files: FileStore, pickerUri: string, path: string): Promise<string> {
  try {
    await files.storeFile(pickerUri, path)
  } catch {
    return pickerUri
  }
  await deleteTemporaryFiles(files, [pickerUri])
  return files.getUri(path)
}

/** Moves a picker's files into app storage unchanged: re-encoding 50 photos takes many seconds. */
export async function storeUnsavedPhotos(
  { files, createId }: Library,
  bookId: string,
  pickerUris: string[]
): Promise<UnsavedPhoto[]> {
  const startTimeMs = Date.now()
  const photos: UnsavedPhoto[] = []
  for (const [photoIndex, pickerUri] of pickerUris.entries()) {
    const noteId = createId()
    const path = formatPath(startTimeMs + photoIndex, bookId, noteId)
    photos.push({ bookId, noteId, path, uri: await tryMoveFile(files, pickerUri, path) })
  }
  return photos
}

/** Returns the photos in the order in which they were picked. */
export async function listUnsavedPhotos(files: FileStore): Promise<UnsavedPhoto[]> {
  const paths = (await files.listFiles(DIRECTORY)).map(file => file.path).sort()
  return paths.flatMap(path => {
    const match = PATH_PATTERN.exec(path)
    if (!match) return []
    const [, bookId, noteId] = match
    return { bookId, noteId, path, uri: files.getUri(path) }
  })
}

/** Never rejects. */
export async function deleteUnsavedPhotos(files: FileStore, photos: UnsavedPhoto[]): Promise<void> {
  const paths = photos.map(photo => photo.path)
  const uris = photos.map(photo => photo.uri)
  await Promise.all([deleteStoredFiles(files, paths), deleteTemporaryFiles(files, uris)])
}

export async function deleteUnsavedPhotosOfBook(files: FileStore, bookId: string): Promise<void> {
  const photos = (await listUnsavedPhotos(files)).filter(photo => photo.bookId === bookId)
  await deleteUnsavedPhotos(files, photos)
}
