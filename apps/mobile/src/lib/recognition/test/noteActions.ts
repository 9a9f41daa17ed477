import { createTestPhoto } from "@test/testPhotos"
import { expect } from "vitest"

import { MAX_IMAGES_PER_NOTE } from "@/lib/database/schema"
import { applySuggestion, saveBlock, saveDraft } from "@/lib/editor/blockEdits"
import { appendNoteImage, removeNoteImage } from "@/lib/editor/noteImages"
import { readStoredMask, updateNoteMask } from "@/lib/mask/repository"
import { getBlock } from "@/lib/notes/blocks"
import { getMergeRefusal, mergeNotes } from "@/lib/notes/mergeNotes"
import { deleteNotes, getNotes, listNoteImages, moveNotes } from "@/lib/notes/repository"

import { rerunBlock } from "../rerun"
import { createMask, createUniqueText } from "./uniqueContent"

const TEXT_COLUMNS = ["excerptText", "excerptDraft", "thoughtText", "thoughtDraft"]

/** Each takes the device, a step and the note at the step's index. */
export const NOTE_ACTIONS = {
  typeText(device, { kind }, note) {
    const draft = createUniqueText("Typed")
    saveDraft(device.library.database, note.id, kind, draft)
    const { text } = getBlock(note, kind)
    device.expected.protectColumns(note.id, { [`${kind}Text`]: text, [`${kind}Draft`]: draft })
  },

  saveText(device, { kind }, note) {
    const text = createUniqueText("Saved")
    saveBlock(device.library.database, note.id, kind, text)
    device.expected.protectColumns(note.id, { [`${kind}Text`]: text, [`${kind}Draft`]: null })
  },

  acceptSuggestion({ library, expected }, { kind }, note) {
    const { suggestion } = getBlock(note, kind)
    if (suggestion === null) return
    applySuggestion(library.database, note.id, kind, suggestion)
    const protectedColumns = expected.protectedColumns.get(note.id)
    delete protectedColumns[`${kind}Text`]
    delete protectedColumns[`${kind}Draft`]
  },

  rerunBlock(device, { kind }, note) {
    rerunBlock(device.library, note.id, kind)
    const hasPhoto = readStoredMask(device.library, note.id) !== null
    device.expected.recordRequest(note.id, { [kind]: hasPhoto })
  },

  async editArea(device, { source, isEnabled: keepsPhoto }, note) {
    const storedMask = readStoredMask(device.library, note.id)
    if (!storedMask) return
    const mask = { ...createMask(device.library, source), page: storedMask.page }
    if (keepsPhoto) mask.photo = storedMask.photo
    await updateNoteMask(device.library, storedMask, mask)
    if (source === "none") device.expected.protectColumns(note.id, { excerptText: "" })
    device.expected.recordRequest(note.id, { excerpt: source !== "none" })
  },

  async addImage({ library }, _, note) {
    if (listNoteImages(library.database, note.id).length >= MAX_IMAGES_PER_NOTE) return
    const uri = library.controls.files.addTemporaryFile(createTestPhoto())
    await appendNoteImage(library, note.id, { uri, width: 1500, height: 2000 })
  },

  async removeFirstImage(device, _, note) {
    const image = listNoteImages(device.library.database, note.id).at(0)
    if (!image) return
    await removeNoteImage(device.library, image.id)
    device.expected.protectColumns(note.id, {
      excerptText: note.excerptText,
      thoughtText: note.thoughtText,
    })
    device.expected.requestedBlocks.delete(note.id)
  },

  moveNote({ library, expected }, { bookId }, note) {
    moveNotes(library.database, [note.id], bookId)
    expected.protectColumns(note.id, { bookId })
  },

  mergeNotes(device, { kind, isEnabled: isRerunRequested }, note) {
    const { library, expected } = device
    const otherNote = device
      .listNotes()
      .find(({ id }) => id !== note.id && !getMergeRefusal(library.database, [note.id, id]))
    if (!otherNote) return
    NOTE_ACTIONS.moveNote(device, { bookId: note.bookId }, otherNote)
    const noteIds = [note.id, otherNote.id]

    mergeNotes(library.database, noteIds)

    const [mergedNote] = getNotes(library.database, noteIds)
    for (const column of TEXT_COLUMNS) {
      const texts = [note[column], otherNote[column]].filter(text => text !== null)
      for (const text of texts) expect(mergedNote[column], `merged ${column}`).toContain(text)
      expected.protectColumns(mergedNote.id, { [column]: mergedNote[column] })
    }
    expected.protectedColumns.delete(noteIds.find(noteId => noteId !== mergedNote.id))
    if (isRerunRequested) NOTE_ACTIONS.rerunBlock(device, { kind }, mergedNote)
  },

  async deleteNote({ library, expected }, _, note) {
    await deleteNotes(library, [note.id])
    expected.protectedColumns.delete(note.id)
  },
}
