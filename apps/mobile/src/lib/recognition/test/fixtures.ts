import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"

import { recognitionJobs } from "@/lib/database/schema"
import { getServerUrl } from "@/lib/server/serverUrl"

import { saveConsent } from "../consent"

export function setConsent(library, isGiven) {
  saveConsent(library, { serverUrl: getServerUrl(library), isGiven })
}

/** Inserts a note with two pending blocks, a photo and a mask, and without jobs. */
export async function insertPhotoNote({ database, files }, noteValues = {}, imageValues = {}) {
  const bookId = noteValues.bookId ?? insertBook(database).id
  const statuses = { excerptStatus: "pending", thoughtStatus: "pending" }
  const note = insertNote(database, { bookId, ...statuses, ...noteValues })
  const maskUri = `masks/${note.id}.png`
  const image = insertNoteImage(database, { noteId: note.id, maskUri, ...imageValues })
  await storeTestFile(files, image.localUri)
  if (image.maskUri) await storeTestFile(files, image.maskUri)
  return note
}

export function listJobs({ database }) {
  return database.select().from(recognitionJobs).all()
}

export function listRequestPaths({ controls }) {
  return controls.server.requests.map(request => request.path)
}

export function withholdResponse() {
  return new Promise(() => {})
}

export function refuseConnection() {
  throw new Error("connection refused")
}

/** Holds the requests to `path`. Returns their `respond` functions in order of arrival. */
export function holdRequests({ controls }, path) {
  const responders = []
  controls.server.setHandler(path, () => new Promise(respond => responders.push(respond)))
  return responders
}
