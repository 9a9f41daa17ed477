// The whole backend as a process: real HTTP, real worker threads and the fallback models.
import { mkdtemp, readdir, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { mutateBytes } from "@margent/backend/test/mutateBytes"
import { createBlankImage, matchError, postForm, waitUntil } from "@margent/backend/test/testApp"
import { generatePage } from "@margent/samples/generatePage"
import fc from "fast-check"
import sharp from "sharp"
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest"

import { startBackendProcess } from "./backendProcess"

const FALLBACK_ENTRY = { entry: "@margent/dev-backend/main", entryArguments: ["--models=fallback"] }
const PAGE_SIZE = { width: 480, height: 160 }
const WORDS = ["solitude", "economy", "village", "reading", "visitors", "spring"]

const mask = await createBlankImage(PAGE_SIZE.width, PAGE_SIZE.height).png().toBuffer()

let backend
let sandboxDirectory

async function createWordImage(word) {
  return (await generatePage({ ...PAGE_SIZE, text: word, fontSize: 40 })).image
}

function countLogLines({ logLines }, message) {
  return logLines.filter(line => line.includes(message)).length
}

beforeAll(async () => {
  sandboxDirectory = await mkdtemp(join(tmpdir(), "margent-backend-"))
  backend = await startBackendProcess({
    ...FALLBACK_ENTRY,
    workingDirectory: sandboxDirectory,
    environment: {
      HOME: sandboxDirectory,
      TMPDIR: sandboxDirectory,
      TSX_DISABLE_CACHE: "1",
      THREAD_COUNT: "2",
    },
  })
})

afterAll(async () => {
  await backend.stop()
  await rm(sandboxDirectory, { recursive: true })
})

describe("privacy", () => {
  async function postToEveryEndpoint(word) {
    const fields = { image: await createWordImage(word), mask, lang: "en" }
    await postForm(backend.url, "detect", fields)
    await postForm(backend.url, "thought", fields)
    expect((await postForm(backend.url, "excerpt", fields)).body.text).toBe(word)
  }

  it("leaves no file behind", async () => {
    await postToEveryEndpoint("solitude")

    expect(await readdir(sandboxDirectory, { recursive: true })).toEqual([])
  })

  it("logs no recognized text", async () => {
    const initialCount = countLogLines(backend, "request completed")

    await postToEveryEndpoint("solitude")

    await waitUntil(() => countLogLines(backend, "request completed") >= initialCount + 3)
    expect(backend.logLines.join("\n")).not.toContain("solitude")
  })

  it("gives each of several concurrent requests its own text", async () => {
    const images = await Promise.all(WORDS.map(createWordImage))

    const responses = await Promise.all(
      images.map(image => postForm(backend.url, "excerpt", { image, mask }))
    )

    expect(responses.map(response => response.body.text)).toEqual(WORDS)
  })
})

describe("unusual images", () => {
  it.each([
    [1, 1],
    [300, 400],
    [2000, 1],
    [1, 2000],
    [9000, 2],
  ])("finds no text in a blank %ix%i image", async (width, height) => {
    const image = await createBlankImage(width, height).png().toBuffer()

    for (const endpoint of ["detect", "excerpt", "thought"]) {
      const response = await postForm(backend.url, endpoint, { image, mask: image, lang: "mixed" })
      expect(response).toMatchObject({ status: 200, body: { text: "" } })
    }
  })

  it.each(["jpeg", "png", "webp"])("returns 400 for half of a %s file", async format => {
    const image = await createWordImage("economy")
    const file = await sharp(image).toFormat(format).toBuffer()

    const response = await postForm(backend.url, "detect", {
      image: file.subarray(0, file.length / 2),
    })

    expect(response).toMatchObject(
      matchError(400, "invalid_image", "image is truncated or corrupt and cannot be decoded")
    )
  })
})

describe("mutated uploads", () => {
  const endpointArbitrary = fc.constantFrom("detect", "excerpt", "thought")

  it.each(["jpeg", "png", "webp"])("returns no 5xx for a mutated %s file", async format => {
    const image = await createWordImage("village")
    const file = await sharp(image).resize(120).toFormat(format).toBuffer()

    const property = fc.asyncProperty(
      endpointArbitrary,
      mutateBytes(file),
      async (endpoint, mutatedFile) => {
        const fields = { image: mutatedFile, mask: mutatedFile, lang: "en" }
        expect((await postForm(backend.url, endpoint, fields)).status).toBeLessThan(500)
      }
    )

    await fc.assert(property, { numRuns: 20 })
  })
})

describe("SIGTERM", () => {
  it("finishes the requests in flight and exits with code 0", async () => {
    const image = await createWordImage("reading")
    const environment = { THREAD_COUNT: "1" }
    const closingBackend = await startBackendProcess({ ...FALLBACK_ENTRY, environment })
    onTestFinished(closingBackend.stop)
    const pendingResponse = postForm(closingBackend.url, "excerpt", { image, mask })
    await waitUntil(() => countLogLines(closingBackend, "incoming request") === 1)

    const exitCode = await closingBackend.stop()

    expect((await pendingResponse).body.text).toBe("reading")
    expect(exitCode).toBe(0)
  })
})
