import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { insertBook } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { expect, vi } from "vitest"

import { deleteBook } from "@/lib/books/repository"
import { books, notes } from "@/lib/database/schema"
import { applySuggestion, saveBlock, saveDraft } from "@/lib/editor/blockEdits"
import { addNoteImages, removeNoteImage } from "@/lib/editor/noteImages"
import { createPhotoNote, readStoredMask, updateNoteMask } from "@/lib/mask/repository"
import { getBlock } from "@/lib/notes/blocks"
import { deleteNotes, listNoteImages } from "@/lib/notes/repository"

import { saveConsent, saveServerUrl } from "../consentChanges"
import { recognizePendingNotes, rerunBlock, retryFailedNotes } from "../rerun"

let textCount = 0

function createUniqueText(prefix) {
  textCount += 1
  return `${prefix} ${textCount}.`
}

/** Each file has unique content, so that an upload can be traced to it. */
function createFile({ controls }) {
  const bytes = new TextEncoder().encode(createUniqueText("File"))
  return controls.files.addTemporaryFile({ name: "file", bytes })
}

function createMask(library, source) {
  return {
    photo: { uri: createFile(library), width: 1500, height: 2000 },
    boxes: [],
    selection: { passageIndexes: [], strokes: [] },
    excerptSource: { kind: source, pngUri: createFile(library) },
    page: { page: null, pageSource: null },
  }
}

function getBookId({ database }) {
  return (database.select().from(books).get() ?? insertBook(database)).id
}

export function listNotes({ database }) {
  return database.select().from(notes).all()
}

function recordTyping({ expected }, noteId, columns) {
  expected.typedColumns.set(noteId, { ...expected.typedColumns.get(noteId), ...columns })
}

function recordRequest({ expected }, noteId, isRequestedByBlock) {
  if (!expected.hasConsent) return
  const previous = expected.requestedBlocks.get(noteId)
  expected.requestedBlocks.set(noteId, { ...previous, ...isRequestedByBlock })
}

function recordConsent({ expected }, isGiven) {
  expected.hasConsent = isGiven
  if (!isGiven) expected.requestedBlocks.clear()
}

async function isUploadOutdated({ files, controls }, form) {
  const storedContents = controls.files
    .listPaths()
    .map(path => new TextDecoder().decode(controls.files.readFile(files.getUri(path)).bytes))
  const parts = [form.get("image"), form.get("mask")].filter(Boolean)
  const sentContents = await Promise.all(parts.map(part => part.text()))
  return sentContents.some(content => !storedContents.includes(content))
}

/** Each takes the device and a step of a history. */
export const DEVICE_ACTIONS = {
  async capturePage(device, { source, isEnabled: isPageTyped }) {
    const { library } = device
    const mask = createMask(library, source)
    if (isPageTyped) mask.page = { page: 12, pageSource: "typed" }
    const noteId = await createPhotoNote(library, getBookId(library), mask)
    recordTyping(device, noteId, isPageTyped ? mask.page : {})
    recordRequest(device, noteId, { excerpt: source !== "none", thought: true })
  },

  async captureOnFullDisk({ library }) {
    library.controls.files.failWritesAfter(1)
    const capture = createPhotoNote(library, getBookId(library), createMask(library, "mask"))
    await expect(capture).rejects.toThrow("ENOSPC")
    library.controls.files.failWritesAfter(Infinity)
  },

  async killDuringCapture(device) {
    const { library, expected } = device
    async function storeFile(uri, path) {
      expected.interruptedPaths.add(path)
      await library.files.storeFile(uri, path)
      await new Promise(() => {})
    }
    const haltingLibrary = { ...library, files: { ...library.files, storeFile } }
    void createPhotoNote(haltingLibrary, getBookId(library), createMask(library, "mask"))
    await DEVICE_ACTIONS.restartApp(device)
  },

  async restartApp(device) {
    device.killApp()
    await device.launchApp()
  },

  setConsent(device, { isEnabled }) {
    saveConsent(device.library, { serverUrl: device.expected.serverUrl, isGiven: isEnabled })
    recordConsent(device, isEnabled)
  },

  acceptPendingNotes(device) {
    DEVICE_ACTIONS.setConsent(device, { isEnabled: true })
    recognizePendingNotes(device.library)
  },

  changeServer(device, { serverUrl }) {
    saveServerUrl(device.library, serverUrl)
    if (serverUrl !== device.expected.serverUrl) recordConsent(device, false)
    device.expected.serverUrl = serverUrl
  },

  changeNetwork(device, { networkName }) {
    device.networkName = networkName
    device.library.controls.network.setConnected(networkName !== "offline")
  },

  retryAll: ({ library }) => retryFailedNotes(library, getBookId(library)),

  /** 30 s or more times out the open uploads. */
  advanceTime: (_, { durationMs }) => vi.advanceTimersByTimeAsync(durationMs),

  async answerUpload(device, { index, isEnabled: hasText }) {
    const upload = device.takeUpload(index)
    if (!upload) return
    const isOutdated = await isUploadOutdated(device.library, upload.request.body)
    const text = createUniqueText("Recognized")
    const result = { ...DEFAULT_RESPONSES.detect, text, pageNumber: 90 }
    upload.respond({ data: hasText ? result : { text: "", boxes: [] } })
    await vi.advanceTimersByTimeAsync(0)
    if (isOutdated) {
      expect(JSON.stringify(listNotes(device.library)), "outdated result").not.toContain(text)
    }
  },

  failUpload: (device, { index, status }) => device.takeUpload(index)?.respond({ status }),

  refuseUpload: (device, { index }) => device.takeUpload(index)?.refuse(),

  async deleteBook({ library, expected }) {
    await deleteBook(library, getBookId(library))
    expected.typedColumns.clear()
  },
}

/** Each takes the device, a step and the note at the step's index. */
export const NOTE_ACTIONS = {
  typeText(device, { kind }, note) {
    const draft = createUniqueText("Typed")
    saveDraft(device.library.database, note.id, kind, draft)
    const { text } = getBlock(note, kind)
    recordTyping(device, note.id, { [`${kind}Text`]: text, [`${kind}Draft`]: draft })
  },

  saveText(device, { kind }, note) {
    const text = createUniqueText("Saved")
    saveBlock(device.library.database, note.id, kind, text)
    recordTyping(device, note.id, { [`${kind}Text`]: text, [`${kind}Draft`]: null })
  },

  acceptSuggestion({ library, expected }, { kind }, note) {
    const { suggestion } = getBlock(note, kind)
    if (suggestion === null) return
    applySuggestion(library.database, note.id, kind, suggestion)
    const typedColumns = expected.typedColumns.get(note.id)
    delete typedColumns[`${kind}Text`]
    delete typedColumns[`${kind}Draft`]
  },

  rerunBlock(device, { kind }, note) {
    rerunBlock(device.library, note.id, kind)
    const hasPhoto = readStoredMask(device.library, note.id) !== null
    recordRequest(device, note.id, { [kind]: hasPhoto })
  },

  async editArea(device, { source, isEnabled: keepsPhoto }, note) {
    const storedMask = readStoredMask(device.library, note.id)
    if (!storedMask) return
    const mask = { ...createMask(device.library, source), page: storedMask.page }
    if (keepsPhoto) mask.photo = storedMask.photo
    await updateNoteMask(device.library, storedMask, mask)
    recordRequest(device, note.id, { excerpt: source !== "none" })
  },

  async addImage({ library }, _, note) {
    const pickerUri = library.controls.files.addTemporaryFile(createTestPhoto())
    await addNoteImages(library, note.id, [pickerUri])
  },

  async removeFirstImage(device, _, note) {
    const image = listNoteImages(device.library.database, note.id).at(0)
    if (!image) return
    await removeNoteImage(device.library, image.id)
    recordTyping(device, note.id, { excerptText: note.excerptText, thoughtText: note.thoughtText })
    device.expected.requestedBlocks.delete(note.id)
  },

  async deleteNote({ library, expected }, _, note) {
    await deleteNotes(library, [note.id])
    expected.typedColumns.delete(note.id)
  },
}
