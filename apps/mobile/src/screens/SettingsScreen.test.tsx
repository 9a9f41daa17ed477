import { renderApp } from "@test/renderApp"
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native"

import { hasConsent } from "@/lib/recognition/consent"
import {
  insertPhotoNote,
  listJobs,
  refuseConnection,
  setConsent,
} from "@/lib/recognition/test/fixtures"
import { getSettings } from "@/lib/settings/repository"

import { pressButton, pressTab } from "./test/actions"

async function openSettings(seedLibrary?) {
  const library = await renderApp(seedLibrary)
  await pressTab("Settings")
  return library
}

async function switchConsent(isOn) {
  await fireEvent(screen.getByLabelText("Recognize text in photos"), "valueChange", isOn)
}

async function selectOption(groupLabel, name) {
  await fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole("radio", { name }))
}

describe("consent", () => {
  it("names the server before it is first given", async () => {
    const library = await openSettings()
    await switchConsent(true)
    expect(await screen.findByText(/to margent\.test\. Nothing is kept/)).toBeOnTheScreen()
    expect(hasConsent(library)).toBe(false)
  })

  it("stays off after Not now", async () => {
    const library = await openSettings()
    await switchConsent(true)
    await pressButton("Not now")
    await waitFor(() => expect(getSettings(library.database).consentServerUrl).not.toBeNull())
    expect(hasConsent(library)).toBe(false)
  })

  it("keeps offering the earlier notes, without queueing them, after Not now", async () => {
    const library = await openSettings(async library => {
      setConsent(library, false)
      await insertPhotoNote(library)
    })
    await switchConsent(true)
    await pressButton("Not now")
    expect(await screen.findByRole("button", { name: "Recognize 1 earlier note" })).toBeEnabled()
    expect(listJobs(library)).toEqual([])
  })
})

describe("the server row", () => {
  it("sends no health check without consent", async () => {
    const library = await openSettings()
    await screen.findByText("margent.test")
    expect(library.controls.server.requests).toEqual([])
  })

  it("shows a server that does not answer", async () => {
    await openSettings(library => {
      setConsent(library, true)
      library.controls.server.setHandler("/health", refuseConnection)
    })
    expect(await screen.findByText("Not reachable")).toBeOnTheScreen()
  })

  it("checks again when the network returns", async () => {
    const { controls } = await openSettings(library => {
      setConsent(library, true)
      library.controls.network.setConnected(false)
    })
    await screen.findByText("Offline")
    await act(() => controls.network.setConnected(true))
    expect(await screen.findByText("Connected")).toBeOnTheScreen()
  })
})

it("changes the language at once", async () => {
  await openSettings()
  await selectOption("Language", "简体中文")
  expect(await screen.findByText("识别照片中的文字")).toBeOnTheScreen()
})
