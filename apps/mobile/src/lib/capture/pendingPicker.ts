import { deleteStoredFiles } from "@/lib/files/storedFiles"
import { writeTemporaryFile } from "@/lib/files/temporaryFiles"
import { type PhotoTarget, storeUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"
import type { FileStore } from "@/services/fileStore"

/** What the reader had entered in the Book Form when a picker opened. */
export interface BookDraft {
  title: string
  author: string
  externalId: string | null
}

export interface PickerRequest extends PhotoTarget {
  bookDraft?: BookDraft
}

export interface PickerResult {
  request: PickerRequest
  photos: UnsavedPhoto[]
}

interface PendingPicker {
  request: PickerRequest
  startTimeMs: number
}

/** A file and not a row, because deleting a file needs no free space. */
const RECORD_PATH = "unsaved/picker.json"

async function writeRecord(files: FileStore, picker: PendingPicker): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(picker))
  const uri = await writeTemporaryFile(files, "picker.json", writer => writer.writeBytes(bytes))
  await files.moveFile(uri, RECORD_PATH)
}

async function readRecord(files: FileStore): Promise<PendingPicker> {
  const reader = await files.openReader(files.getUri(RECORD_PATH))
  const bytes = await reader.readBytes(0, reader.byteCount).finally(reader.close)
  return JSON.parse(new TextDecoder().decode(bytes))
}

/** Keeps the record while a photo is still in the picker's directory, for the next launch. */
async function storeResult(
  library: Library,
  request: PickerRequest,
  pickerUris: string[]
): Promise<UnsavedPhoto[]> {
  const { files } = library
  const photos = await storeUnsavedPhotos(library, request, pickerUris)
  if (photos.every(photo => files.hasFile(photo.path)))
    await deleteStoredFiles(files, [RECORD_PATH])
  return photos
}

/** Records `request` while `openPicker` runs, because Android can destroy the app behind a picker. */
export async function runPicker(
  library: Library,
  request: PickerRequest,
  openPicker: () => Promise<string[]>
): Promise<UnsavedPhoto[]> {
  await writeRecord(library.files, { request, startTimeMs: Date.now() })
  try {
    return await storeResult(library, request, await openPicker())
  } catch (error) {
    await deleteStoredFiles(library.files, [RECORD_PATH])
    throw error
  }
}

/** Returns, once, the result of a `runPicker` call that did not finish. */
export async function recoverPickerResult(library: Library): Promise<PickerResult | null> {
  if (!library.files.hasFile(RECORD_PATH)) return null
  const { request, startTimeMs } = await readRecord(library.files)
  const pickerUris = await library.photos.recoverPhotos(startTimeMs)
  return { request, photos: await storeResult(library, request, pickerUris) }
}
