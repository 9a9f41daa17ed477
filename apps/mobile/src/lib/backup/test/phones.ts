import { createTestLibrary } from "@test/createTestLibrary"
import { createTestPhoto } from "@test/testPhotos"
import { eq } from "drizzle-orm"

import { getBookCover } from "@/lib/books/cover"
import { getBook, saveBook } from "@/lib/books/repository"
import { notes } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import { appendNoteImage } from "@/lib/editor/noteImages"
import { createPhotoNote } from "@/lib/mask/repository"
import { claimNextJob } from "@/lib/recognition/jobTransitions"
import { recognizePendingNotes } from "@/lib/recognition/rerun"
import { runJob } from "@/lib/recognition/runJob"
import { setConsent } from "@/lib/recognition/test/fixtures"
import { createMask, createUniqueText } from "@/lib/recognition/test/uniqueContent"

import { createArchive, restoreArchive } from "./libraries"

export const BOOK_IDS = ["book", "other-book"]

/** Returns two libraries from one backup: "first", "second" and "third" are unrecognized notes. */
export async function createPhones(prepare = async phone => {}, convert = archive => archive) {
  const source = await createTestLibrary()
  for (const bookId of BOOK_IDS) {
    await saveBook(source, bookId, {
      title: "Walden",
      author: "",
      externalId: null,
      cover: { kind: "preset", presetCoverId: 3 },
    })
  }
  for (const [index, noteId] of ["first", "second", "third"].entries()) {
    const page = { page: index + 1, pageSource: "sequence" }
    await createPhotoNote(
      source,
      { noteId, bookId: "book" },
      { ...createMask(source, "mask"), page }
    )
  }
  await prepare(source)
  const archive = convert(await createArchive(source))
  const [phoneA, phoneB] = [await createTestLibrary(), await createTestLibrary()]
  for (const phone of [phoneA, phoneB]) await restoreArchive(phone, archive)
  return { phoneA, phoneB, archive }
}

export async function restoreFrom(source, target) {
  return restoreArchive(target, await createArchive(source))
}

/** Each response has a text or a page number of its own. */
export async function finishRecognition(phone) {
  for (const path of ["/recognize/excerpt", "/recognize/thought"]) {
    phone.controls.server.setHandler(path, () => ({
      data: { text: createUniqueText("Recognized") },
    }))
  }
  let pageNumber = 0
  phone.controls.server.setHandler("/recognize/detect", () => ({
    data: { boxes: [], pageNumber: (pageNumber += 1) },
  }))
  setConsent(phone, true)
  recognizePendingNotes(phone)
  for (let job = claimNextJob(phone.database); job; job = claimNextJob(phone.database)) {
    await runJob(phone, job, new AbortController().signal)
  }
}

export function createPhotoUri({ controls }) {
  return controls.files.addTemporaryFile(createTestPhoto())
}

export function addPhoto(phone, noteId) {
  return appendNoteImage(phone, noteId, { uri: createPhotoUri(phone), width: 1500, height: 2000 })
}

export function editBook(phone, changes) {
  const book = getBook(phone.database, "book")
  return saveBook(phone, "book", { ...book, cover: getBookCover(book), ...changes })
}

export function markAppended({ database }, noteId) {
  database
    .update(notes)
    .set({ lastExportedAt: getTimestamp(), isChangedSinceExport: false })
    .where(eq(notes.id, noteId))
    .run()
}
