import { renderApp } from "@test/renderApp"
import { TEST_SERVER_URL } from "@test/testServer"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { hasConsent, saveServerUrl } from "@/lib/recognition/consent"
import { refuseConnection, setConsent } from "@/lib/recognition/test/fixtures"
import { getServerUrl } from "@/lib/server/serverUrl"

import { pressButton, pressTab } from "./test/actions"

async function typeAddress(address) {
  await fireEvent.changeText(screen.getByLabelText("Server address"), address)
}

async function openServerScreen(seedLibrary?, options?) {
  const library = await renderApp(seedLibrary, options)
  await pressTab("Settings")
  await pressButton(/^Server/)
  return library
}

describe("the connection test", () => {
  it.each([
    ["Connected", () => ({ data: { service: "margent" } })],
    ["Not reachable", refuseConnection],
    ["Not a Margent server", () => ({ data: "<html>Router</html>" })],
    ["Not ready", () => ({ status: 502 })],
  ])("reports %s", async (result, handler) => {
    await openServerScreen(({ controls }) => controls.server.setHandler("/health", handler))
    await pressButton("Test connection")
    expect(await screen.findByText(result)).toBeOnTheScreen()
  })

  it("uses the typed address without saving it", async () => {
    const library = await openServerScreen()
    await typeAddress("other.test")
    await pressButton("Test connection")
    await screen.findByText("Connected")
    expect(library.controls.server.requests.map(({ url }) => url.host)).toEqual(["other.test"])
    expect(getServerUrl(library)).toBe(TEST_SERVER_URL)
  })

  it("hides its result when the address changes", async () => {
    await openServerScreen()
    await pressButton("Test connection")
    await screen.findByText("Connected")
    await typeAddress("other.test")
    expect(screen.queryByText("Connected")).toBeNull()
  })
})

describe("Save", () => {
  it("refuses plain http for a public host", async () => {
    const library = await openServerScreen()
    await typeAddress("http://other.test")
    await pressButton("Save")
    expect(await screen.findByText(/^Start this address with https/)).toBeOnTheScreen()
    expect(getServerUrl(library)).toBe(TEST_SERVER_URL)
  })

  it("asks for consent again for a new address", async () => {
    const library = await openServerScreen(library => setConsent(library, true))
    await typeAddress("other.test")
    await pressButton("Save")
    expect(await screen.findByText(/to other\.test\. Nothing is kept/)).toBeOnTheScreen()
    expect(hasConsent(library)).toBe(false)
  })
})

it("asks before it discards a typed address", async () => {
  await openServerScreen()
  await typeAddress("other.test")
  await pressButton("Back")
  expect(await screen.findByText("Discard this address?")).toBeOnTheScreen()
})

it("restores the build's address", async () => {
  await openServerScreen()
  await typeAddress("other.test")
  await pressButton("Use the default server")
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue(TEST_SERVER_URL)
})

describe("in a build without a server", () => {
  const openWithSavedAddress = () =>
    openServerScreen(library => saveServerUrl(library, TEST_SERVER_URL), { defaultServerUrl: null })

  it("removes the saved address", async () => {
    const library = await openWithSavedAddress()
    await pressButton("Remove this address")
    await waitFor(() => expect(screen.queryByText("Remove this address")).toBeNull())
    expect(getServerUrl(library)).toBeNull()
  })

  it("removes the saved address when an empty field is saved", async () => {
    const library = await openWithSavedAddress()
    await typeAddress("")
    await pressButton("Save")
    await screen.findByText("No address yet")
    expect(getServerUrl(library)).toBeNull()
  })
})
