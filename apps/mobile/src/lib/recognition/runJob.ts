import type { FailureReason, JobKind, NoteImage, RecognitionJob } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getNotesWithImages, isPageImage, listPageImages } from "@/lib/notes/images"
import { recognizeExcerpt } from "@/lib/server/client"
import { ServerError } from "@/lib/server/serverError"
import type { FileStore } from "@/services/fileStore"

import { earlyDetections, earlyThoughts } from "./earlyRequests"
import { cancelJobs, finishJob } from "./jobs"
import { listRunningJobIds, recordFailure, requeueNetworkFailures } from "./jobTransitions"
import { getBlockKind, type PageResult } from "./rules"
import { storeExcerpt, storePrintedPage, storeThought } from "./storeResults"

/** The messages of SQLITE_FULL, SQLITE_IOERR, SQLITE_BUSY and SQLITE_READONLY. */
const STORAGE_ERROR_PATTERN = /disk is full|disk I\/O error|database is locked|readonly database/

class MissingFileError extends Error {
  override name = "MissingFileError"
}

function getExistingUri(files: FileStore, path: string): string {
  if (!files.hasFile(path)) throw new MissingFileError(`no file at path ${path}`)
  return files.getUri(path)
}

function requestResult(
  library: Library,
  kind: JobKind,
  image: NoteImage,
  signal: AbortSignal
): Promise<PageResult> {
  const imageUri = getExistingUri(library.files, image.localUri)
  if (kind === "thought") return earlyThoughts.fetchResponse(library, imageUri, signal)
  if (kind === "page" || image.maskUri === null) {
    return earlyDetections.fetchResponse(library, imageUri, signal)
  }
  return recognizeExcerpt(library, imageUri, getExistingUri(library.files, image.maskUri), signal)
}

function isInputUnchanged(kind: JobKind, sentImages: NoteImage[], images: NoteImage[]): boolean {
  const readsMask = getBlockKind(kind) === "excerpt"
  const joinPaths = (pageImages: NoteImage[]): string =>
    pageImages.map(image => [image.localUri, readsMask ? image.maskUri : null]).join()
  return joinPaths(images.filter(isPageImage)) === joinPaths(sentImages)
}

/** Drops `results` if the job, the note, a photo or a mask has changed during the requests. */
function storeResults(
  library: Library,
  job: RecognitionJob,
  sentImages: NoteImage[],
  results: PageResult[]
): void {
  const { database } = library
  const note = getNotesWithImages(database, [job.noteId]).at(0)
  if (!note || !listRunningJobIds(database).includes(job.id)) return
  if (!isInputUnchanged(job.kind, sentImages, note.images)) {
    return cancelJobs(database, note.id, [job.kind])
  }

  finishJob(database, note.id, job.kind)
  if (job.kind === "page") storePrintedPage(library, note, results)
  else if (job.kind === "thought") storeThought(library, note, results)
  else storeExcerpt(library, note, results)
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
      results.push(await requestResult(library, job.kind, image, signal))
    }
    database.transaction(transaction => {
      const transactionLibrary = { ...library, database: transaction }
      storeResults(transactionLibrary, job, images, results)
      // The server has responded, so the jobs that could not reach it can succeed now.
      requeueNetworkFailures(transactionLibrary)
    })
  } catch (error) {
    const reason = signal.aborted ? null : getFailureReason(error)
    if (reason === null) return
    library.errorLog.recordError("recognition.runJob", error)
    recordFailure(database, job, reason)
  }
}
