import { createTestLibrary } from "@test/createTestLibrary"
import { onTestFinished, vi } from "vitest"

import { getNote } from "@/lib/notes/repository"

import { enqueueJobs } from "../jobs"
import { getQueue } from "../queue"
import { insertPhotoNote, setConsent } from "./fixtures"

/** Returns a library with consent and one note with `kinds` queued, on fake timers. */
export async function createQueueFixture(kinds = ["thought"], noteValues = {}, imageValues = {}) {
  const library = await createTestLibrary()
  vi.useFakeTimers()
  onTestFinished(() => vi.useRealTimers())

  setConsent(library, true)
  const { id: noteId, bookId } = await insertPhotoNote(library, noteValues, imageValues)
  enqueueJobs(library, noteId, kinds)

  const { database, controls } = library
  const queue = getQueue(library)
  const readNote = () => getNote(database, noteId)
  async function startQueue() {
    void queue.start()
    await advanceTime(0)
  }
  return { ...controls, library, database, queue, noteId, bookId, readNote, startQueue }
}

export async function advanceTime(durationMs) {
  await vi.advanceTimersByTimeAsync(durationMs)
}
