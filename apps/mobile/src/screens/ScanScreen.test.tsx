import { insertBook } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { createTestPhoto } from "@test/testPhotos"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { AppState } from "react-native"

import { listUnsavedPhotos } from "@/lib/files/unsavedPhotos"
import { setConsent } from "@/lib/recognition/test/fixtures"

import { pressButton } from "./test/actions"

async function openScanner(setUpControls = () => {}) {
  const library = await renderApp(library => {
    insertBook(library.database)
    setConsent(library, false)
    library.controls.camera.capturePhoto = async () => createTestPhoto()
    setUpControls(library.controls)
  })
  await pressButton(/^Walden.*0 notes/)
  await pressButton("Scan pages")
  return library
}

async function layOutViewfinder() {
  const layout = { width: 390, height: 520 }
  await fireEvent(await screen.findByTestId("viewfinder"), "layout", { nativeEvent: { layout } })
}

async function startScanner(setUpControls) {
  const library = await openScanner(setUpControls)
  await layOutViewfinder()
  return library
}

function getShutter() {
  return screen.getByRole("button", { name: "Take photo" })
}

it("disables the shutter until the camera is ready", async () => {
  await startScanner(({ camera }) => (camera.startResult = "pending"))

  expect(getShutter()).toBeDisabled()
})

it("starts a failed camera again", async () => {
  const { controls } = await startScanner(({ camera }) => (camera.startResult = "failed"))
  controls.camera.startResult = "ready"

  await pressButton("Try again")

  expect(getShutter()).toBeEnabled()
})

it("starts the camera when the reader returns with the permission", async () => {
  jest.mocked(AppState.addEventListener).mockClear()
  const { controls } = await openScanner(({ photos }) => (photos.isCameraDenied = true))
  await pressButton("Open Settings")
  controls.photos.isCameraDenied = false

  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall
  await act(() => onAppStateChange("active"))
  await layOutViewfinder()

  expect(getShutter()).toBeEnabled()
})

it("switches the torch", async () => {
  const { controls } = await startScanner()

  await pressButton("Turn the light on")

  expect(controls.camera.view.isTorchOn).toBe(true)
})

it("queues a tap that arrives while the camera is busy", async () => {
  let finishPhoto
  const photo = new Promise(resolve => (finishPhoto = resolve))
  await startScanner(({ camera }) => (camera.capturePhoto = () => photo))

  await pressButton("Take photo")
  await pressButton("Take photo")
  await act(() => finishPhoto(createTestPhoto()))

  expect(await screen.findByRole("button", { name: "Done · 2" })).toBeOnTheScreen()
})

it("keeps the old photo if its retake fails", async () => {
  const { controls, files } = await startScanner()
  await pressButton("Take photo")
  await screen.findByRole("button", { name: "Done · 1" })
  controls.camera.capturePhoto = () => Promise.reject(new Error("session interrupted"))

  await pressButton("Retake last")
  await pressButton("Take photo")

  await screen.findByText(/^That page wasn't photographed/)
  expect(await listUnsavedPhotos(files)).toHaveLength(1)
})

it("refuses a photo on a full disk", async () => {
  const { files } = await startScanner()
  jest.spyOn(files, "getAvailableByteCount").mockResolvedValue(0)

  await pressButton("Take photo")

  expect(await screen.findByText(/^Your phone has no space/)).toBeOnTheScreen()
})

it("deletes the photos on closing only after a question", async () => {
  const { files } = await startScanner()
  await pressButton("Take photo")
  await pressButton("Close")
  expect(await listUnsavedPhotos(files)).toHaveLength(1)

  await pressButton("Discard")

  await waitFor(async () => expect(await listUnsavedPhotos(files)).toEqual([]))
})
