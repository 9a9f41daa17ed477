import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { insertBook } from "@test/factories"
import { expect, vi } from "vitest"

import { deleteBook } from "@/lib/books/repository"
import { createPhotoNote } from "@/lib/mask/repository"
import { RESPONSES } from "@/lib/split/test/markedPage"

import { saveConsent, saveServerUrl } from "../consent"
import { recognizePendingNotes, retryFailedNotes } from "../rerun"
import { createMask, createUniqueText } from "./uniqueContent"

async function saveNote(library, bookId, mask = createMask(library, "mask")) {
  const noteId = library.createId()
  await createPhotoNote(library, { noteId, bookId }, mask)
  return noteId
}

async function isUploadOutdated({ files, controls }, form) {
  const storedContents = controls.files
    .listPaths()
    .map(path => new TextDecoder().decode(controls.files.readFile(files.getUri(path)).bytes))
  const parts = [form.get("image"), form.get("mask")].filter(Boolean)
  const sentContents = await Promise.all(parts.map(part => part.text()))
  return sentContents.some(content => !storedContents.includes(content))
}

/** Each takes the device and a generated step. */
export const DEVICE_ACTIONS = {
  async capturePage(device, { bookId, source, isEnabled: isPageTyped }) {
    const { library } = device
    const mask = createMask(library, source)
    if (isPageTyped) mask.page = { page: 12, pageSource: "typed" }
    const noteId = await saveNote(library, bookId, mask)
    device.expected.protectColumns(noteId, isPageTyped ? { bookId, ...mask.page } : { bookId })
    device.expected.recordRequest(noteId, { excerpt: source !== "none", thought: true })
  },

  /** Its three notes share their thought job. */
  async captureSplitPage(device, { bookId }) {
    const { library, expected } = device
    const mask = { ...createMask(library, "words"), isSplitRequested: true }
    const { text, words, passages } = RESPONSES.detect
    mask.excerptSource.excerpt = { text, words, passages }
    const previousIds = device.listNotes().map(note => note.id)
    await saveNote(library, bookId, mask)
    for (const { id } of device.listNotes().filter(note => !previousIds.includes(note.id))) {
      expected.protectColumns(id, { bookId })
      expected.recordRequest(id, { thought: true })
    }
  },

  async captureOnFullDisk({ library }, { bookId }) {
    library.controls.files.failWritesAfter(1)
    const capture = saveNote(library, bookId)
    await expect(capture).rejects.toThrow("ENOSPC")
    library.controls.files.failWritesAfter(Infinity)
  },

  async killDuringCapture(device, { bookId }) {
    const { library, expected } = device
    async function storeFile(uri, path) {
      expected.interruptedPaths.add(path)
      await library.files.storeFile(uri, path)
      await new Promise(() => {})
    }
    void saveNote({ ...library, files: { ...library.files, storeFile } }, bookId)
    await DEVICE_ACTIONS.restartApp(device)
  },

  async restartApp(device) {
    device.killApp()
    await device.launchApp()
  },

  setConsent(device, { isEnabled }) {
    saveConsent(device.library, { serverUrl: device.expected.serverUrl, isGiven: isEnabled })
    device.expected.recordConsent(isEnabled)
  },

  acceptPendingNotes(device) {
    DEVICE_ACTIONS.setConsent(device, { isEnabled: true })
    recognizePendingNotes(device.library)
  },

  changeServer(device, { serverUrl }) {
    saveServerUrl(device.library, serverUrl)
    if (serverUrl !== device.expected.serverUrl) device.expected.recordConsent(false)
    device.expected.serverUrl = serverUrl
  },

  changeNetwork(device, { networkName }) {
    device.networkName = networkName
    device.library.controls.network.setConnected(networkName !== "offline")
  },

  retryAll: ({ library }, { bookId }) => retryFailedNotes(library, bookId),

  /** 30 s or more times out the open uploads. */
  advanceTime: (_, { durationMs }) => vi.advanceTimersByTimeAsync(durationMs),

  async completeUpload(device, { index, isEnabled: hasText }) {
    const upload = device.takeUpload(index)
    if (!upload) return
    const isOutdated = await isUploadOutdated(device.library, upload.request.body)
    const text = createUniqueText("Recognized")
    const remarks = [{ ...RESPONSES.thought.remarks[index % 3], start: 0, end: text.length }]
    const result = { boxes: DEFAULT_RESPONSES.detect.boxes, text, remarks, pageNumber: 90 }
    upload.respond({ data: hasText ? result : { text: "", boxes: [] } })
    await vi.advanceTimersByTimeAsync(0)
    if (isOutdated) {
      expect(JSON.stringify(device.listNotes()), "outdated result").not.toContain(text)
    }
    const receivers = device.listNotes().filter(note => JSON.stringify(note).includes(text))
    expect(receivers.length, "notes with one result").toBeLessThanOrEqual(1)
    for (const { id, bookId } of receivers) device.expected.protectColumns(id, { bookId })
  },

  async completeAllUploads(device) {
    while (device.listOpenUploads().length > 0) {
      await DEVICE_ACTIONS.completeUpload(device, { index: 0, isEnabled: true })
    }
  },

  failUpload: (device, { index, status }) => device.takeUpload(index)?.respond({ status }),

  refuseUpload: (device, { index }) => device.takeUpload(index)?.refuse(),

  async deleteBook({ library, expected }, { bookId }) {
    await deleteBook(library, bookId)
    insertBook(library.database, { id: bookId })
    for (const [noteId, columns] of expected.protectedColumns) {
      if (columns.bookId === bookId) expected.protectedColumns.delete(noteId)
    }
  },
}
