import type { Excerpt, ExcerptResponse, RecognizedWord, ThoughtResponse } from "@margent/shared"

import { type NoteImage, noteImages } from "@/lib/database/schema"
import { isSameValue } from "@/lib/edits/fields"
import { deleteUnreferencedFiles } from "@/lib/files/orphanedFiles"
import { deleteStoredFiles, type ImageDirectory, storeImage } from "@/lib/files/storedFiles"
import type { Library } from "@/lib/library/library"
import { NO_SUGGESTION, updateBlock } from "@/lib/notes/blocks"
import { listRemarkBoxes } from "@/lib/notes/blockWords"
import {
  getNotesWithImages,
  type ImageChanges,
  isPageImage,
  updateNoteImage,
} from "@/lib/notes/images"
import { getNotePage, isPageUnknown, type NotePage } from "@/lib/notes/pageLabel"
import {
  createNote,
  getNote,
  listNoteImages,
  markNoteEdited,
  updateNote,
} from "@/lib/notes/repository"
import { hasConsent } from "@/lib/recognition/consent"
import { earlyDetections, type EarlyRequest, earlyThoughts } from "@/lib/recognition/earlyRequests"
import { cancelJobs, enqueueJobs, finishJob } from "@/lib/recognition/jobs"
import { storeExcerpt, storeThought } from "@/lib/recognition/storeResults"
import { replaceOwnPassages } from "@/lib/split/siblings"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"

import { getMaskBounds } from "./maskBounds"
import type { MaskedPhoto } from "./maskDraft"
import { EMPTY_SELECTION, getStoredSelection } from "./passages"

/** Where the excerpt comes from. `pngUri` is a temporary mask PNG. */
export type ExcerptSource =
  /** The text that the Mask screen shows. */
  | { kind: "words"; pngUri: string; excerpt: Excerpt<RecognizedWord> & ExcerptResponse }
  /** A later excerpt job. */
  | { kind: "mask"; pngUri: string }
  /** A later detect job. */
  | { kind: "detect" }
  | { kind: "none" }

export interface ConfirmedMask extends MaskedPhoto {
  excerptSource: ExcerptSource
  page: NotePage
  /** The handwriting that the Mask screen shows. Its coordinates are normalized to `photo`. */
  thought?: ThoughtResponse | null
  /** The request for `thought`, while it has no response. */
  thoughtRequest?: EarlyRequest<ThoughtResponse>
  /** "A note for each". It applies as soon as the excerpt is known to have several passages. */
  isSplitRequested?: boolean
  /** Detection has returned for `photo`, with or without marks. */
  isDetected?: boolean
  /** Clockwise, from the photo that the Mask screen opened to `photo`. */
  quarterTurnCount?: number
}

export interface StoredMask extends MaskedPhoto {
  image: NoteImage
  page: NotePage
  remarks: NormalizedRect[]
}

type ImageColumns = Pick<
  NoteImage,
  "localUri" | "width" | "height" | "maskUri" | "detectedBoxes" | "maskSelection"
>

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
    const storedUri = library.files.getUri(imageColumns.localUri)
    earlyDetections.moveRequest(library, photo.uri, storedUri)
    if (thoughtRequest) earlyThoughts.storeRequest(library, storedUri, thoughtRequest)
  } catch (error) {
    await deleteStoredFiles(library.files, newPaths)
    throw error
  }
}

function clearExcerpt(library: Library, noteId: string): void {
  cancelJobs(library.database, noteId, ["excerpt", "detect"])
  // Without consent the excerpt stays pending, so that it is offered for recognition later.
  const status = hasConsent(library) ? "skipped" : "pending"
  updateBlock(library.database, noteId, "excerpt", {
    status,
    text: "",
    recognitions: [],
    ...NO_SUGGESTION,
    isEdited: false,
  })
}

function scheduleExcerpt(library: Library, noteId: string, source: ExcerptSource): void {
  if (source.kind === "none") return clearExcerpt(library, noteId)
  const note = getNotesWithImages(library.database, [noteId]).at(0)
  // The excerpt of a merged note also holds its other pages, which a job reads and joins.
  if (source.kind === "words" && note?.images.filter(isPageImage).length === 1) {
    cancelJobs(library.database, noteId, ["excerpt", "detect"])
    return storeExcerpt(library, note, [source.excerpt])
  }
  enqueueJobs(library, noteId, [source.kind === "detect" ? "detect" : "excerpt"])
}

/** Looks for the printed page number, unless a detection has done so or is going to. */
function schedulePage(library: Library, noteId: string, mask: ConfirmedMask): void {
  const hasDetection =
    mask.isDetected || mask.boxes.length > 0 || mask.excerptSource.kind === "detect"
  if (!hasDetection && isPageUnknown(mask.page)) enqueueJobs(library, noteId, ["page"])
}

function completeThoughtJob(library: Library, noteId: string, thought: ThoughtResponse): void {
  finishJob(library.database, noteId, "thought")
  const [note] = getNotesWithImages(library.database, [noteId])
  storeThought(library, note, [thought])
}

/** Creates a note with its image and jobs. With `isSplitRequested`, it is the first of several. */
export async function createPhotoNote(
  library: Library,
  { noteId, bookId }: { noteId: string; bookId: string },
  mask: ConfirmedMask
): Promise<void> {
  const { page, excerptSource, isSplitRequested, thought } = mask
  await commitMask(library, mask, null, (transactionLibrary, imageColumns) => {
    const { database, createId } = transactionLibrary
    createNote(database, { id: noteId, bookId, ...page })
    database
      .insert(noteImages)
      .values({ id: createId(), noteId, order: 0, isSplitRequested, ...imageColumns })
      .run()
    // An excerpt job runs first. Known words are stored last, because a split copies the other jobs.
    if (excerptSource.kind !== "words") scheduleExcerpt(transactionLibrary, noteId, excerptSource)
    enqueueJobs(transactionLibrary, noteId, ["thought"])
    schedulePage(transactionLibrary, noteId, mask)
    if (excerptSource.kind === "words") scheduleExcerpt(transactionLibrary, noteId, excerptSource)
    if (thought) completeThoughtJob(transactionLibrary, noteId, thought)
  })
}

/** Returns the changes that keep the stored positions of `image` valid under `mask`. */
function getPositionChanges(image: NoteImage, mask: ConfirmedMask): ImageChanges {
  const { photo, boxes, selection, excerptSource } = mask
  const quarterTurnCount = (image.quarterTurnCount + (mask.quarterTurnCount ?? 0)) % 4
  const bounds = image.splitId === null ? null : getMaskBounds(boxes, selection, photo)
  if (!bounds) return { quarterTurnCount }

  const area = excerptSource.kind === "words" ? excerptSource.excerpt.words : [bounds]
  return { quarterTurnCount, splitParts: replaceOwnPassages({ ...image, quarterTurnCount }, area) }
}

/** Returns null if the note, its first image or that image's file does not exist. */
export function readStoredMask({ database, files }: Library, noteId: string): StoredMask | null {
  const note = getNotesWithImages(database, [noteId]).at(0)
  const image = note?.images.at(0)
  if (!note || !image || !files.hasFile(image.localUri)) return null
  return {
    image,
    photo: { uri: files.getUri(image.localUri), width: image.width, height: image.height },
    boxes: image.detectedBoxes,
    selection: getStoredSelection(image),
    page: getNotePage(note),
    remarks: listRemarkBoxes(note, image.id),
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
    // Recognition can have split the note since `storedMask` was read.
    const image =
      listNoteImages(database, noteId).find(({ id }) => id === imageId) ?? storedMask.image
    // Edit area shows its words as one note, so they end a split that is still pending.
    const isSplitRequested = image.isSplitRequested && mask.excerptSource.kind !== "words"
    updateNoteImage(database, imageId, {
      ...imageColumns,
      ...getPositionChanges(image, mask),
      isSplitRequested,
    })
    markNoteEdited(database, noteId)
    // An unchanged field must not overwrite a page that a detect job has set in the meantime.
    if (!isSameValue(getNotePage(mask.page), storedMask.page))
      updateNote(database, noteId, mask.page)
    scheduleExcerpt(transactionLibrary, noteId, mask.excerptSource)
    // The result of a request for the replaced photo is dropped.
    if (isRotated && getNote(database, noteId)?.thoughtStatus === "processing") {
      enqueueJobs(transactionLibrary, noteId, ["thought"])
    }
  })
  await deleteUnreferencedFiles(library, [maskUri, localUri])
}
