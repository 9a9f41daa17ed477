import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { createFileStore, SHARED_FILE_RETENTION_MS } from "./fileStore"
import { createAppDirectories, createCacheFile, File } from "./test/expoFileSystem"

vi.mock("expo-file-system/legacy", () => ({ getFreeDiskStorageAsync: async () => Infinity }))
vi.mock("expo-file-system", () => import("./test/expoFileSystem"))
vi.mock("expo-crypto", () => import("node:crypto"))

let files

beforeEach(() => {
  createAppDirectories()
  files = createFileStore()
})

async function writeTemporaryFile(store, fileName, chunks = []) {
  const writer = await store.createTemporaryFile(fileName)
  for (const chunk of chunks) await writer.writeBytes(new TextEncoder().encode(chunk))
  return new File(await writer.close())
}

it("keeps a stored file after its source is deleted", async () => {
  const source = createCacheFile("source.jpg", "pixels")

  await files.storeFile(source.uri, "photos/page.jpg")
  source.delete()

  expect(new File(files.getUri("photos/page.jpg")).textSync()).toBe("pixels")
})

it("leaves no partial file when a copy fails", async () => {
  vi.spyOn(File.prototype, "copy").mockImplementationOnce(async destination => {
    destination.writeSync("pix")
    throw new Error("ENOSPC")
  })
  const { uri } = createCacheFile("source.jpg", "pixels")

  await expect(files.storeFile(uri, "photos/page.jpg")).rejects.toThrow("ENOSPC")
  expect(files.hasFile("photos/page.jpg")).toBe(false)
})

it("lists files by relative path", async () => {
  await files.storeFile(createCacheFile("first", "12").uri, "photos/first.jpg")
  await files.storeFile(createCacheFile("second", "123").uri, "photos/second.jpg")

  expect(await files.listFiles("photos")).toEqual([
    { path: "photos/first.jpg", byteCount: 2, modifiedAtMs: expect.any(Number) },
    { path: "photos/second.jpg", byteCount: 3, modifiedAtMs: expect.any(Number) },
  ])
})

it("lists no files for a missing directory", async () => {
  expect(await files.listFiles("covers")).toEqual([])
})

it("ignores the deletion of a missing file", async () => {
  await expect(files.deleteFile("photos/missing.jpg")).resolves.toBeUndefined()
})

it("writes a temporary file in chunks", async () => {
  const file = await writeTemporaryFile(files, "论语 #1.md", ["学而", "时习之"])

  expect([file.name, file.textSync()]).toEqual(["论语 #1.md", "学而时习之"])
})

it("does not overwrite a temporary file of the same name", async () => {
  const firstFile = await writeTemporaryFile(files, "Walden.md", ["first"])
  await writeTemporaryFile(files, "Walden.md", ["second"])

  expect(firstFile.textSync()).toBe("first")
})

it("removes the temporary files of an earlier launch", async () => {
  const oldFile = await writeTemporaryFile(files, "backup.zip")

  await writeTemporaryFile(createFileStore(), "backup.zip")

  expect(oldFile.exists).toBe(false)
})

it("removes an earlier launch's backup before it measures the free space", async () => {
  const oldFile = await writeTemporaryFile(files, "backup.zip")

  createFileStore().getAvailableByteCount()

  expect(oldFile.exists).toBe(false)
})

it("deletes a temporary file in the cache", async () => {
  const file = createCacheFile("picked.jpg", "pixels")

  await files.deleteTemporaryFile(file.uri)

  expect(file.exists).toBe(false)
})

it("deletes the directory that it created for a temporary file", async () => {
  const file = await writeTemporaryFile(files, "image")

  await files.deleteTemporaryFile(file.uri)

  expect(file.parentDirectory.exists).toBe(false)
})

it("does not delete a stored file as a temporary one", async () => {
  await files.storeFile(createCacheFile("source.jpg", "pixels").uri, "photos/page.jpg")

  await files.deleteTemporaryFile(files.getUri("photos/page.jpg"))

  expect(files.hasFile("photos/page.jpg")).toBe(true)
})

describe("deleteSharedFile", () => {
  let file

  beforeEach(async () => {
    file = await writeTemporaryFile(files, "Walden.png")
    vi.useFakeTimers()
    files.deleteSharedFile(file.uri)
  })

  afterEach(() => vi.useRealTimers())

  it("keeps the file for the receiving app during the retention period", () => {
    vi.advanceTimersByTime(SHARED_FILE_RETENTION_MS - 1)
    expect(file.exists).toBe(true)
  })

  it("deletes the file after the retention period", () => {
    vi.advanceTimersByTime(SHARED_FILE_RETENTION_MS)
    expect(file.exists).toBe(false)
  })
})

it("reads a byte range", async () => {
  const reader = await files.openReader(createCacheFile("backup.zip", "0123456789").uri)

  const bytes = await reader.readBytes(7, 5).finally(reader.close)

  expect(new TextDecoder().decode(bytes)).toBe("789")
})

it("downloads into a temporary file", async () => {
  const uri = await files.downloadFile("https://margent.test/1.jpg", new AbortController().signal)

  expect(new File(uri).textSync()).toBe("content of https://margent.test/1.jpg")
})

it("passes the abort signal to a download", async () => {
  const download = files.downloadFile("https://margent.test/1.jpg", AbortSignal.abort())

  await expect(download).rejects.toMatchObject({ name: "AbortError" })
})
