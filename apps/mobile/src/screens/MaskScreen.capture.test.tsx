import { launchApp } from "@test/renderApp"
import { screen, waitFor } from "@testing-library/react-native"

import { updateSettings } from "@/lib/settings/repository"

import { pressButton } from "./test/actions"
import { drawStroke, openDetectedMask, PASSAGES_FOUND, renderAppWithBook } from "./test/maskActions"

describe("without the camera permission", () => {
  async function openDeniedSheet() {
    const library = await renderAppWithBook(
      ({ controls }) => (controls.photos.isCameraDenied = true)
    )
    await pressButton(/^Capture/)
    return library
  }

  it("opens the system settings", async () => {
    const { controls } = await openDeniedSheet()
    await pressButton("Open Settings")
    expect(controls.system.appSettingsOpenCount).toBe(1)
  })

  it("continues with a photo from the library", async () => {
    await openDeniedSheet()
    await pressButton("Choose from library")
    expect(await screen.findByText(PASSAGES_FOUND)).toBeOnTheScreen()
  })
})

describe("picker result", () => {
  async function captureWithResult(takePhoto) {
    await renderAppWithBook(({ photos }) =>
      jest.spyOn(photos, "takePhoto").mockImplementation(takePhoto)
    )
    await pressButton(/^Capture/)
  }

  it("stays on the Bookshelf after a cancel", async () => {
    await captureWithResult(async () => ({ status: "canceled" }))
    expect(screen.getByRole("heading", { name: "Bookshelf" })).toBeOnTheScreen()
  })

  it("reports a camera that fails to open", async () => {
    await captureWithResult(() => Promise.reject(new Error("no camera")))
    expect(await screen.findByText(/^The camera couldn't be opened/)).toBeOnTheScreen()
  })

  it("closes the screen when the reader discards an unreadable photo", async () => {
    await captureWithResult(async () => ({ status: "captured", uri: "missing.jpg" }))
    await screen.findByText(/^That photo couldn't be read/)
    await pressButton("Discard")
    await waitFor(() => expect(screen.queryByText("Mark the excerpt")).not.toBeOnTheScreen())
  })
})

describe("Close", () => {
  it("asks before it discards an untouched photo", async () => {
    await openDetectedMask()
    await pressButton("Close")
    expect(await screen.findByText("Discard this page?")).toBeOnTheScreen()
  })

  it("deletes a discarded photo", async () => {
    const { files } = (await openDetectedMask()).controls
    await pressButton("Close")
    await pressButton("Discard")
    await waitFor(() => expect([...files.listPaths(), ...files.listTemporaryUris()]).toEqual([]))
  })

  it.each([
    ["stays after", "Keep marking", 1],
    ["closes the screen after", "Discard", 0],
  ])("%s %s", async (_outcome, choice, expectedScreenCount) => {
    await openDetectedMask()
    await drawStroke()
    await pressButton("Close")
    await pressButton(choice)
    expect(screen.queryAllByText("Mark the excerpt")).toHaveLength(expectedScreenCount)
  })
})

describe("after a kill", () => {
  async function restartOnMask(language = "system") {
    const library = await openDetectedMask()
    await screen.unmount()
    updateSettings(library.database, { language })
    await launchApp(library)
    return library
  }

  it("reopens the photo on Continue", async () => {
    await restartOnMask()
    await pressButton("Continue")
    expect(await screen.findByText(PASSAGES_FOUND)).toBeOnTheScreen()
  })

  it("asks in the language of the settings", async () => {
    await restartOnMask("zh")
    expect(await screen.findByText("《Walden》有 1 张照片尚未保存")).toBeOnTheScreen()
  })

  it.each([
    ["deletes", "Discard", 0],
    ["keeps", "Ask me next time", 1],
  ])("%s the photo on %s", async (_outcome, choice, expectedFileCount) => {
    const { controls } = await restartOnMask()
    await pressButton(choice)
    expect(controls.files.listPaths()).toHaveLength(expectedFileCount)
  })
})
