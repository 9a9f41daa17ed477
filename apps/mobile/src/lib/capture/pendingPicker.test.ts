import { createTestLibrary } from "@test/createTestLibrary"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, expect, it, vi } from "vitest"

import { listUnsavedPhotos } from "@/lib/files/unsavedPhotos"

import { recoverPickerResult, runPicker } from "./pendingPicker"

const REQUEST = { purpose: "addition", bookId: "book", noteId: "note" }

let library

beforeEach(async () => {
  library = await createTestLibrary()
  library.controls.photos.pendingPhotos = [createTestPhoto()]
})

function interruptPicker() {
  return new Promise(resolve => runPicker(library, REQUEST, () => new Promise(() => resolve())))
}

async function takePhoto() {
  return [library.controls.files.addTemporaryFile(createTestPhoto())]
}

it("recovers the photo with the target of the interrupted picker", async () => {
  await interruptPicker()

  expect(await recoverPickerResult(library)).toMatchObject({ request: REQUEST, photos: [REQUEST] })
})

it("recovers a picker once", async () => {
  await interruptPicker()
  await recoverPickerResult(library)

  expect(await recoverPickerResult(library)).toBeNull()
})

it("recovers nothing after a picker that finished", async () => {
  await runPicker(library, REQUEST, takePhoto)

  expect(await recoverPickerResult(library)).toBeNull()
})

it("recovers nothing after a picker that failed", async () => {
  const openPicker = () => Promise.reject(new Error("no camera"))
  await expect(runPicker(library, REQUEST, openPicker)).rejects.toThrow("no camera")

  expect(await recoverPickerResult(library)).toBeNull()
})

it("recovers a photo that could not be moved out of the picker's directory", async () => {
  await runPicker(library, REQUEST, () => {
    vi.spyOn(library.files, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"))
    return takePhoto()
  })

  expect((await recoverPickerResult(library)).photos).toHaveLength(1)
})

it("keeps a photo that has filled the disk", async () => {
  await runPicker(library, REQUEST, () => {
    library.controls.files.failWritesAfter(0)
    return takePhoto()
  })

  expect(await listUnsavedPhotos(library.files)).toHaveLength(1)
})
