import type { Excerpt, RecognizedWord } from "@margent/shared"

import { type NoteImage, noteImages } from "@/lib/database/schema"
import { deleteUnreferencedFiles } from "@/lib/files/orphanedFiles"
import { deleteStoredFiles, type ImageDirectory, storeImage } from "@/lib/files/storedFiles"
import type { Library } from "@/lib/library/library"
import { getBlock, updateBlock } from "@/lib/notes/blocks"
import { listPageImages, updateNoteImage } from "@/lib/notes/images"
import {
  createNote,
  getNote,
  listNoteImages,
  markNoteEdited,
  updateNote,
} from "@/lib/notes/repository"
import { hasConsent } from "@/lib/recognition/consent"
import { cancelJobs, enqueueJobs } from "@/lib/recognition/jobs"
import { resolveRecognitionResult } from "@/lib/recognition/rules"
import { moveDetection } from "@/lib/recognition/scanDetections"
import { handOverThought, type ThoughtRequest } from "@/lib/recognition/thoughtRequests"

import type { MaskedPhoto } from "./maskDraft"
import type { NotePage } from "./pageField"
import { EMPTY_SELECTION, getStoredSelection } from "./passages"

/** Where the excerpt comes from. `pngUri` is a temporary mask PNG. */
export type ExcerptSource =
  /** The text that the Mask screen shows. */
  | { kind: "words"; pngUri: string; excerpt: Excerpt<RecognizedWord> }
  /** A later excerpt job. */
  | { kind: "mask"; pngUri: string }
  /** A later detect job. */
  | { kind: "detect" }
  | { kind: "none" }

export interface ConfirmedMask extends MaskedPhoto {
  excerptSource: ExcerptSource
  page: NotePage
  /** Its coordinates are normalized to `photo`. */
  thoughtRequest?: ThoughtRequest
}

export interface StoredMask extends MaskedPhoto {
  image: NoteImage
  page: NotePage
}

type ImageColumns = Omit<NoteImage, "id" | "noteId" | "order" | "originalId" | "editIds">

/**
 * Stores the files, then calls `write` with a library whose database is an open transaction. The
 * photo is stored unless `photoPath` already holds it. After a failure no new file remains.
 */
async function commitMask(
  library: Library,
  { photo, boxes, selection, excerptSource, thoughtRequest }: ConfirmedMask,
  photoPath: string | null,
  write: (transactionLibrary: Library, imageColumns: ImageColumns) => void
): Promise<void> {
  const newPaths: string[] = []
  async function storeFile(directory: ImageDirectory, uri: string): Promise<string> {
    const path = await storeImage(library, directory, uri)
    newPaths.push(path)
    return path
  }

  try {
    const imageColumns: ImageColumns = {
      localUri: photoPath ?? (await storeFile("photos", photo.uri)),
      width: photo.width,
      height: photo.height,
      maskUri: "pngUri" in excerptSource ? await storeFile("masks", excerptSource.pngUri) : null,
      detectedBoxes: boxes,
      maskSelection: "pngUri" in excerptSource ? selection : EMPTY_SELECTION,
    }
    library.database.transaction(database => write({ ...library, database }, imageColumns))
    moveDetection(library, photo.uri, library.files.getUri(imageColumns.localUri))
    if (thoughtRequest) {
      handOverThought(library, library.files.getUri(imageColumns.localUri), thoughtRequest)
    }
  } catch (error) {
    await deleteStoredFiles(library.files, newPaths)
    throw error
  }
}

function storeExcerpt(
  { database }: Library,
  noteId: string,
  { text }: Excerpt<RecognizedWord>
): void {
  cancelJobs(database, noteId, ["excerpt", "detect"])
  const note = getNote(database, noteId)
  if (!note) return
  updateBlock(
    database,
    noteId,
    "excerpt",
    resolveRecognitionResult(getBlock(note, "excerpt"), text)
  )
}

function clearExcerpt(library: Library, noteId: string): void {
  cancelJobs(library.database, noteId, ["excerpt", "detect"])
  // Without consent the excerpt stays pending, so that it is offered for recognition later.
  const status = hasConsent(library) ? "skipped" : "pending"
  updateBlock(library.database, noteId, "excerpt", {
    status,
    text: "",
    suggestion: null,
    isEdited: false,
  })
}

function scheduleExcerpt(library: Library, noteId: string, source: ExcerptSource): void {
  if (source.kind === "none") return clearExcerpt(library, noteId)
  // The excerpt of a merged note also holds its other pages, which a job reads and joins.
  if (source.kind === "words" && listPageImages(library.database, noteId).length === 1) {
    return storeExcerpt(library, noteId, source.excerpt)
  }
  enqueueJobs(library, noteId, [source.kind === "detect" ? "detect" : "excerpt"])
}

/** Creates a note with its image and jobs. */
export async function createPhotoNote(
  library: Library,
  { noteId, bookId }: { noteId: string; bookId: string },
  mask: ConfirmedMask
): Promise<void> {
  await commitMask(library, mask, null, (transactionLibrary, imageColumns) => {
    const { database, createId } = transactionLibrary
    createNote(database, { id: noteId, bookId, ...mask.page })
    database
      .insert(noteImages)
      .values({ id: createId(), noteId, order: 0, ...imageColumns })
      .run()
    scheduleExcerpt(transactionLibrary, noteId, mask.excerptSource)
    enqueueJobs(transactionLibrary, noteId, ["thought"])
  })
}

/** Returns null if the note, its first image or that image's file does not exist. */
export function readStoredMask({ database, files }: Library, noteId: string): StoredMask | null {
  const note = getNote(database, noteId)
  const image = listNoteImages(database, noteId).at(0)
  if (!note || !image || !files.hasFile(image.localUri)) return null
  return {
    image,
    photo: { uri: files.getUri(image.localUri), width: image.width, height: image.height },
    boxes: image.detectedBoxes,
    selection: getStoredSelection(image),
    page: { page: note.page, pageSource: note.pageSource },
  }
}

/** Replaces `storedMask` with `mask` and the excerpt with that of `mask`. */
export async function updateNoteMask(
  library: Library,
  storedMask: StoredMask,
  mask: ConfirmedMask
): Promise<void> {
  const { id: imageId, noteId, localUri, maskUri } = storedMask.image
  const isRotated = mask.photo.uri !== storedMask.photo.uri
  const photoPath = isRotated ? null : localUri

  await commitMask(library, mask, photoPath, (transactionLibrary, imageColumns) => {
    const { database } = transactionLibrary
    updateNoteImage(database, imageId, imageColumns)
    markNoteEdited(database, noteId)
    // An unchanged field must not overwrite a page that a detect job has set in the meantime.
    if (mask.page.page !== storedMask.page.page) updateNote(database, noteId, mask.page)
    scheduleExcerpt(transactionLibrary, noteId, mask.excerptSource)
    // The result of a request for the replaced photo is dropped.
    if (isRotated && getNote(database, noteId)?.thoughtStatus === "processing") {
      enqueueJobs(transactionLibrary, noteId, ["thought"])
    }
  })
  await deleteUnreferencedFiles(library, [maskUri, localUri])
}
