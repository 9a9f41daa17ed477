import type { Library } from "@/lib/library/library"
import type { FileStore } from "@/services/fileStore"

import { deleteStoredFiles } from "./storedFiles"
import { deleteTemporaryFiles } from "./temporaryFiles"

/** A page becomes a note, an addition joins an existing note, and a cover belongs to the book. */
const EXTENSION_BY_PURPOSE = { page: "image", addition: "addition", cover: "cover" } as const

export type PhotoPurpose = keyof typeof EXTENSION_BY_PURPOSE
const PURPOSES = Object.keys(EXTENSION_BY_PURPOSE) as PhotoPurpose[]

export interface PhotoTarget {
  purpose: PhotoPurpose
  bookId: string
  /** The note of an addition. */
  noteId?: string
}

/** A picker's original photo. It stays in app storage until it is saved or the reader discards it. */
export interface UnsavedPhoto extends PhotoTarget {
  /** A new id unless the target has one, so that a page cannot become two notes. */
  noteId: string
  path: string
  uri: string
}

const DIRECTORY = "unsaved"
/** The path is the photo's only record: sort key, book id, note id and purpose. No id has a dot. */
const PATH_PATTERN = /\/\d+\.([\w-]+)\.([\w-]+)\.(\w+)$/

/** Returns the file's new URI, or `sourceUri` if the move fails, so that the capture can continue. */
async function tryMoveFile(
  { errorLog, files }: Library,
  sourceUri: string,
  path: string
): Promise<string> {
  try {
    await files.moveFile(sourceUri, path)
    return files.getUri(path)
  } catch (error) {
    errorLog.recordError("capture.storePhoto", error)
    return sourceUri
  }
}

/** Moves a picker's files into app storage unchanged: re-encoding 50 photos takes many seconds. */
export async function storeUnsavedPhotos(
  library: Library,
  target: PhotoTarget,
  sourceUris: string[]
): Promise<UnsavedPhoto[]> {
  const { purpose, bookId } = target
  const startTimeMs = Date.now()
  const photos: UnsavedPhoto[] = []
  for (const [photoIndex, sourceUri] of sourceUris.entries()) {
    const noteId = target.noteId ?? library.createId()
    const nameParts = [startTimeMs + photoIndex, bookId, noteId, EXTENSION_BY_PURPOSE[purpose]]
    const path = `${DIRECTORY}/${nameParts.join(".")}`
    photos.push({ purpose, bookId, noteId, path, uri: await tryMoveFile(library, sourceUri, path) })
  }
  return photos
}

/** Returns the photos in the order in which they were picked. */
export async function listUnsavedPhotos(files: FileStore): Promise<UnsavedPhoto[]> {
  const paths = (await files.listFiles(DIRECTORY)).map(file => file.path).sort()
  return paths.flatMap(path => {
    const [, bookId, noteId, extension] = PATH_PATTERN.exec(path) ?? []
    const purpose = PURPOSES.find(candidate => EXTENSION_BY_PURPOSE[candidate] === extension)
    return purpose ? { purpose, bookId, noteId, path, uri: files.getUri(path) } : []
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
