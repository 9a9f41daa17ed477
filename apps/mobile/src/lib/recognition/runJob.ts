import type { DetectResponse } from "@margent/shared"

import type { FailureReason, JobKind, Note, NoteImage, RecognitionJob } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { selectAllPassages } from "@/lib/mask/passages"
import { getBlock, updateBlock } from "@/lib/notes/blocks"
import { listPageImages, updateNoteImage } from "@/lib/notes/images"
import { getNote, updateNote } from "@/lib/notes/repository"
import { recognizeExcerpt } from "@/lib/server/client"
import { ServerError } from "@/lib/server/serverError"
import type { FileStore } from "@/services/fileStore"
import type { Database } from "@/services/services"

import { cancelJobs } from "./jobs"
import {
  listRunningJobIds,
  recordFailure,
  requeueNetworkFailures,
  updateJob,
} from "./jobTransitions"
import { getBlockKind, getJobKind, type PageResult, resolvePageResults } from "./rules"
import { requestDetection } from "./scanDetections"
import { requestThought } from "./thoughtRequests"

/** The messages of SQLITE_FULL, SQLITE_IOERR, SQLITE_BUSY and SQLITE_READONLY. */
const STORAGE_ERROR_PATTERN = /disk is full|disk I\/O error|database is locked|readonly database/

class MissingFileError extends Error {
  override name = "MissingFileError"
}

function getExistingUri(files: FileStore, path: string | null): string {
  if (path === null || !files.hasFile(path)) throw new MissingFileError(`no file at path ${path}`)
  return files.getUri(path)
}

function requestResult(
  library: Library,
  kind: JobKind,
  image: NoteImage,
  signal: AbortSignal
): Promise<PageResult> {
  const imageUri = getExistingUri(library.files, image.localUri)
  if (kind === "detect") return requestDetection(library, imageUri, signal)
  if (kind === "thought") return requestThought(library, imageUri, signal)
  return recognizeExcerpt(library, imageUri, getExistingUri(library.files, image.maskUri), signal)
}

function storeDetection(
  database: Database,
  note: Note,
  image: NoteImage,
  { boxes, pageNumber }: DetectResponse
): void {
  updateNoteImage(database, image.id, {
    detectedBoxes: boxes,
    maskSelection: selectAllPassages(boxes),
  })
  if (pageNumber && image.order === 0 && note.pageSource !== "typed") {
    updateNote(database, note.id, { page: pageNumber, pageSource: "photo" })
  }
}

function isInputUnchanged(
  database: Database,
  job: RecognitionJob,
  sentImages: NoteImage[]
): boolean {
  const joinPaths = (images: NoteImage[]): string =>
    images.map(image => [image.localUri, job.kind === "thought" ? null : image.maskUri]).join()
  return joinPaths(listPageImages(database, job.noteId)) === joinPaths(sentImages)
}

/** Drops `results` if the job, the note, a photo or a mask has changed during the requests. */
function storeResults(
  database: Database,
  job: RecognitionJob,
  sentImages: NoteImage[],
  results: PageResult[]
): void {
  const note = getNote(database, job.noteId)
  if (!note || !listRunningJobIds(database).includes(job.id)) return
  if (!isInputUnchanged(database, job, sentImages)) return cancelJobs(database, note.id, [job.kind])

  updateJob(database, job.id, { status: "done", failureReason: null })
  const kind = getBlockKind(job.kind)
  updateBlock(database, note.id, kind, resolvePageResults(getBlock(note, kind), kind, results))
  for (const [index, result] of results.entries()) {
    if ("boxes" in result) storeDetection(database, note, sentImages[index], result)
  }
}

function isStorageError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (STORAGE_ERROR_PATTERN.test(error.message) || isStorageError(error.cause))
  )
}

/** Returns null for an error that does not count as an attempt. */
function getFailureReason(error: unknown): FailureReason | null {
  if (error instanceof MissingFileError) return "missingFile"
  if (!(error instanceof ServerError)) return isStorageError(error) ? "storageError" : "unknown"
  const { reason } = error
  return reason === "offline" || reason === "noConsent" || reason === "noServer" ? null : reason
}

/**
 * Tries a claimed job once and stores the outcome. An interrupted job stays `running` until the
 * queue releases it. Rejects only if the failure cannot be stored either.
 */
export async function runJob(
  library: Library,
  job: RecognitionJob,
  signal: AbortSignal
): Promise<void> {
  const { database } = library
  try {
    const images = listPageImages(database, job.noteId)
    if (images.length === 0) throw new MissingFileError(`note ${job.noteId} has no image`)
    const results: PageResult[] = []
    for (const image of images) {
      const kind = getJobKind(getBlockKind(job.kind), image.maskUri)
      results.push(await requestResult(library, kind, image, signal))
    }
    database.transaction(transaction => {
      storeResults(transaction, job, images, results)
      // The server has responded, so the jobs that could not reach it can succeed now.
      requeueNetworkFailures({ ...library, database: transaction })
    })
  } catch (error) {
    const reason = signal.aborted ? null : getFailureReason(error)
    if (reason === null) return
    library.errorLog.recordError("recognition.runJob", error)
    recordFailure(database, job, reason)
  }
}
