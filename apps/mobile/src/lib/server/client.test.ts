import { startStandInBackend } from "@margent/dev-backend/standInBackend"
import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { createTestLibrary } from "@test/createTestLibrary"
import { createTestPhoto } from "@test/testPhotos"
import axios from "axios"
import { afterEach, describe, expect, it, onTestFinished, vi } from "vitest"

import {
  withholdResponse,
  listRequestPaths,
  refuseConnection,
  setConsent,
} from "@/lib/recognition/test/fixtures"
import { getSettings, updateSettings } from "@/lib/settings/repository"

import { recognizeThought, searchBooks } from "./client"

const HOME_SERVER = { defaultServerUrl: "http://192.168.1.20:8787" }
const THOUGHT_PATH = "/recognize/thought"

async function createClient(options = {}) {
  const library = await createTestLibrary(options)
  setConsent(library, true)
  const uri = library.controls.files.addTemporaryFile(createTestPhoto({ width: 30, height: 40 }))
  const controller = new AbortController()
  const uploadPhoto = () => recognizeThought(library, uri, controller.signal)
  return { library, ...library.controls, controller, uploadPhoto }
}

afterEach(() => vi.useRealTimers())

describe("an upload", () => {
  it("includes the install id", async () => {
    const { library, server, uploadPhoto } = await createClient()
    await uploadPhoto()
    expect(server.requests[0].headers["X-Install-Id"]).toBe(getSettings(library.database).installId)
  })

  it("includes the handwriting language", async () => {
    const { library, server, uploadPhoto } = await createClient()
    updateSettings(library.database, { handwritingLang: "zh" })
    await uploadPhoto()
    expect(server.requests[0].body.get("lang")).toBe("zh")
  })

  it("keeps the address's path prefix", async () => {
    const { server, uploadPhoto } = await createClient({ defaultServerUrl: "https://a.test/api/" })
    server.setHandler("/api/recognize/thought", () => ({ data: { text: "Prefixed" } }))
    expect(await uploadPhoto()).toEqual({ text: "Prefixed" })
  })

  it.each([
    ["without consent", { consentGiven: false }],
    ["with consent for another server", { serverUrl: "https://other.test" }],
  ])("is not sent %s", async (_, changes) => {
    const { library, server, uploadPhoto } = await createClient()
    updateSettings(library.database, changes)
    await expect(uploadPhoto()).rejects.toMatchObject({ reason: "noConsent" })
    expect(server.requests).toEqual([])
  })

  it.each([
    [400, "invalidInput"],
    [404, "refused"],
    [413, "invalidInput"],
    [429, "rateLimited"],
    [503, "serverError"],
  ])("reports HTTP %i as %s", async (status, reason) => {
    const { server, uploadPhoto } = await createClient()
    server.setHandler(THOUGHT_PATH, () => ({ status }))
    await expect(uploadPhoto()).rejects.toMatchObject({ reason })
  })

  it("rejects a body of another shape", async () => {
    const { server, uploadPhoto } = await createClient()
    server.setHandler(THOUGHT_PATH, () => ({ data: "<html>Sign in to Wi-Fi</html>" }))
    await expect(uploadPhoto()).rejects.toMatchObject({ reason: "notMargent" })
  })

  it("times out after 30 s", async () => {
    const { server, uploadPhoto } = await createClient()
    vi.useFakeTimers()
    server.setHandler(THOUGHT_PATH, withholdResponse)
    const onError = vi.fn()
    uploadPhoto().catch(onError)

    await vi.advanceTimersByTimeAsync(29_999)
    expect(onError).not.toHaveBeenCalled()
    await vi.advanceTimersByTimeAsync(1)
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: "timeout" }))
  })

  it("rejects with the reason of the caller's signal", async () => {
    const { server, controller, uploadPhoto } = await createClient()
    server.setHandler(THOUGHT_PATH, () => controller.abort())
    await expect(uploadPhoto()).rejects.toMatchObject({ name: "AbortError" })
  })
})

describe("the health check", () => {
  it("precedes every upload over plain http", async () => {
    const { library, uploadPhoto } = await createClient(HOME_SERVER)
    await uploadPhoto()
    await uploadPhoto()
    expect(listRequestPaths(library)).toEqual(["/health", THOUGHT_PATH, "/health", THOUGHT_PATH])
  })

  it("does not apply to https", async () => {
    const { library, uploadPhoto } = await createClient()
    await uploadPhoto()
    expect(listRequestPaths(library)).toEqual([THOUGHT_PATH])
  })

  it.each([{ data: { service: "printer" } }, { status: 404, data: "Not Found" }])(
    "sends no photo to a device that responds with %j",
    async response => {
      const { library, server, uploadPhoto } = await createClient(HOME_SERVER)
      server.setHandler("/health", () => response)
      await expect(uploadPhoto()).rejects.toMatchObject({ reason: "notMargent" })
      expect(listRequestPaths(library)).toEqual(["/health"])
    }
  )

  it("sends no photo if consent ends during the check", async () => {
    const { library, server, uploadPhoto } = await createClient(HOME_SERVER)
    server.setHandler("/health", () => {
      setConsent(library, false)
      return { data: { service: "margent" } }
    })
    await expect(uploadPhoto()).rejects.toMatchObject({ reason: "noConsent" })
    expect(listRequestPaths(library)).toEqual(["/health"])
  })

  it("does not reveal the install id", async () => {
    const { server, uploadPhoto } = await createClient(HOME_SERVER)
    await uploadPhoto()
    expect(server.requests[0].headers).not.toHaveProperty("X-Install-Id")
  })
})

describe("searchBooks", () => {
  it("needs no consent", async () => {
    const books = await searchBooks(await createTestLibrary(), "Walden")
    expect(books).toHaveLength(DEFAULT_RESPONSES.books.length)
  })

  it("sends the title as text", async () => {
    const backend = await startStandInBackend()
    onTestFinished(() => backend.close())
    const http = axios.create({ proxy: false })
    const title = "C++ & 读书? #1 [50%]"
    await searchBooks(await createTestLibrary({ http, defaultServerUrl: backend.url }), title)
    expect(backend.requests[0].query).toEqual({ title })
  })

  it("reports a device without a network as offline", async () => {
    const { library, network } = await createClient()
    network.setConnected(false)
    await expect(searchBooks(library, "Walden")).rejects.toMatchObject({ reason: "offline" })
  })

  it("reports a refused connection as unreachable", async () => {
    const { library, server } = await createClient()
    server.setHandler("/books/search", refuseConnection)
    await expect(searchBooks(library, "Walden")).rejects.toMatchObject({ reason: "unreachable" })
  })

  it.each([null, "http://public.test"])("has no server in a build with address %j", async url => {
    const library = await createTestLibrary({ defaultServerUrl: url })
    await expect(searchBooks(library, "Walden")).rejects.toMatchObject({ reason: "noServer" })
  })
})
