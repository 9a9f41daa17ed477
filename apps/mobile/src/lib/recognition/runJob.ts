import type { DetectResponse, TextResponse } from "@margent/shared"
import { eq } from "drizzle-orm"

import {
  type FailureReason,
  type Note,
  type NoteImage,
  noteImages,
  type RecognitionJob,
} from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getBlock, updateBlock } from "@/lib/notes/blocks"
import { getNote, listNoteImages, updateNote } from "@/lib/notes/repository"
import { detectMarks, recognizeExcerpt, recognizeThought } from "@/lib/server/client"
import { ServerError } from "@/lib/server/serverError"
import type { FileStore } from "@/services/fileStore"
import type { Database } from "@/services/services"

import { cancelJobs } from "./jobs"
import { listRunningJobIds, recordFailure, updateJob } from "./jobTransitions"
import { getBlockKind, resolveDetectionResult, resolveRecognitionResult } from "./rules"

type JobResult = DetectResponse | TextResponse

class MissingFileError extends Error {
  override name = "MissingFileError"
}

function getExistingUri(files: FileStore, path: string | null): string {
  if (path === null || !files.hasFile(path)) throw new MissingFileError(`no file at path ${path}`)
  return files.getUri(path)
}

function requestResult(
  library: Library,
  job: RecognitionJob,
  image: NoteImage,
  signal: AbortSignal
): Promise<JobResult> {
  const imageUri = getExistingUri(library.files, image.localUri)
  if (job.kind === "detect") return detectMarks(library, imageUri, signal)
  if (job.kind === "thought") return recognizeThought(library, imageUri, signal)
  return recognizeExcerpt(library, imageUri, getExistingUri(library.files, image.maskUri), signal)
}

function storeDetection(
  database: Database,
  note: Note,
  imageId: string,
  result: DetectResponse
): void {
  const changes = resolveDetectionResult(getBlock(note, "excerpt"), result)
  updateBlock(database, note.id, "excerpt", changes)
  database
    .update(noteImages)
    .set({ detectedBoxes: result.boxes, maskSelection: null })
    .where(eq(noteImages.id, imageId))
    .run()
  if (result.pageNumber && note.pageSource !== "typed") {
    updateNote(database, note.id, { page: result.pageNumber, pageSource: "photo" })
  }
}

function isInputUnchanged(database: Database, job: RecognitionJob, sentImage: NoteImage): boolean {
  const image = listNoteImages(database, job.noteId).at(0)
  if (image?.localUri !== sentImage.localUri) return false
  return job.kind === "thought" || image.maskUri === sentImage.maskUri
}

/** Drops `result` if the job, the note, the photo or the mask has changed during the request. */
function storeResult(
  database: Database,
  job: RecognitionJob,
  sentImage: NoteImage,
  result: JobResult
): void {
  const note = getNote(database, job.noteId)
  if (!note || !listRunningJobIds(database).includes(job.id)) return
  if (!isInputUnchanged(database, job, sentImage)) return cancelJobs(database, note.id, [job.kind])

  updateJob(database, job.id, { status: "done", failureReason: null })
  if ("boxes" in result) return storeDetection(database, note, sentImage.id, result)

  const kind = getBlockKind(job.kind)
  updateBlock(database, note.id, kind, resolveRecognitionResult(getBlock(note, kind), result.text))
}

/** Returns null for an error that does not count as an attempt. */
function getFailureReason(error: unknown): FailureReason | null {
  if (error instanceof MissingFileError) return "missingFile"
  if (!(error instanceof ServerError)) return "storageError"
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
    const image = listNoteImages(database, job.noteId).at(0)
    if (!image) throw new MissingFileError(`note ${job.noteId} has no image`)
    const result = await requestResult(library, job, image, signal)
    database.transaction(transaction => storeResult(transaction, job, image, result))
  } catch (error) {
    const reason = signal.aborted ? null : getFailureReason(error)
    if (reason !== null) recordFailure(database, job, reason)
  }
}
