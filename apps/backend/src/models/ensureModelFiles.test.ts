import { hash } from "node:crypto"
import { mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"

import { describe, expect, it, onTestFinished, vi } from "vitest"

import { startMockServer } from "../test/httpServer"
import { ensureModelFiles } from "./ensureModelFiles"

const CONTENT = "model weights"

const sendContent = content => (_request, response) => response.end(content)

async function startModelHub(handleRequest = sendContent(CONTENT), pinnedContent = CONTENT) {
  const { url: hubUrl, requests } = await startMockServer(handleRequest)
  const directory = await mkdtemp(join(tmpdir(), "margent-models-"))
  onTestFinished(() => rm(directory, { recursive: true }))

  const file = {
    repository: "detector",
    revision: "abc123",
    name: "inference.onnx",
    byteCount: pinnedContent.length,
    sha256: hash("sha256", pinnedContent),
  }
  const defaults = { directory, hubUrl, isOffline: false, logProgress: () => {} }
  return {
    requests,
    path: join(directory, file.repository, file.name),
    ensureFile: (options = {}) => ensureModelFiles([file], { ...defaults, ...options }),
    listFiles: () => readdir(directory, { recursive: true }),
  }
}

async function writeModelFile(path, content) {
  await mkdir(dirname(path))
  await writeFile(path, content)
}

describe("ensureModelFiles", () => {
  it("downloads a missing file at its pinned revision", async () => {
    const { ensureFile, requests } = await startModelHub()

    await ensureFile()

    expect(requests[0].url.pathname).toBe("/PaddlePaddle/detector/resolve/abc123/inference.onnx")
  })

  it("leaves no temporary file after a download", async () => {
    const { ensureFile, listFiles } = await startModelHub()

    await ensureFile()

    expect(await listFiles()).toEqual(["detector", "detector/inference.onnx"])
  })

  it("follows the redirect to the hub's file storage", async () => {
    const redirect = (_request, response) => response.writeHead(302, { Location: "/blob" }).end()
    const handleRequest = vi.fn(sendContent(CONTENT)).mockImplementationOnce(redirect)
    const { ensureFile, path } = await startModelHub(handleRequest)

    await ensureFile()

    expect(await readFile(path, "utf8")).toBe(CONTENT)
  })

  it("reports the progress of a large file", async () => {
    const content = Buffer.alloc(15_000_000)
    const { ensureFile } = await startModelHub(sendContent(content), content)
    const logProgress = vi.fn()

    await ensureFile({ logProgress })

    expect(logProgress.mock.calls.flat()).toEqual([
      expect.stringMatching(/: 6\d% of 15.0 MB$/),
      "Downloading detector/inference.onnx: 100% of 15.0 MB",
    ])
  })

  it("neither downloads nor writes when the directory is complete", async () => {
    const { ensureFile, path, requests } = await startModelHub()
    await writeModelFile(path, CONTENT)
    const { mtimeMs } = await stat(dirname(path))

    await ensureFile()

    expect(requests).toEqual([])
    expect(await stat(dirname(path))).toMatchObject({ mtimeMs })
  })

  it("replaces a corrupt file", async () => {
    const { ensureFile, path } = await startModelHub()
    await writeModelFile(path, "model")

    await ensureFile()

    expect(await readFile(path, "utf8")).toBe(CONTENT)
  })

  it("names the missing file without a request when offline", async () => {
    const { ensureFile, path, requests } = await startModelHub()

    await expect(ensureFile({ isOffline: true })).rejects.toThrow(`${path} is missing`)
    expect(requests).toEqual([])
  })

  it.each([
    ["other content", sendContent("other weights"), "has SHA-256"],
    ["longer content", sendContent(CONTENT.repeat(2)), "response exceeds 13 bytes"],
    ["an error status", (_request, response) => response.writeHead(404).end(), "HTTP 404"],
    [
      "a lost connection",
      (_request, response) => response.write("model", () => response.destroy()),
      "Cannot download",
    ],
  ])("writes no file after %s", async (_name, handleRequest, message) => {
    const { ensureFile, listFiles } = await startModelHub(handleRequest)

    await expect(ensureFile()).rejects.toThrow(message)
    expect(await listFiles()).toEqual([])
  })

  it("times out when the download stalls", async () => {
    const { ensureFile } = await startModelHub((_request, response) => response.write("model"))

    await expect(ensureFile({ idleTimeoutMs: 50 })).rejects.toThrow("no data received for 50 ms")
  })
})
