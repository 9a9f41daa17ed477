import { isRunningInExpoGo } from "expo"
import { beforeEach, expect, it, vi } from "vitest"

import { VaultAccessError } from "../vaultAccess"
import { androidVault } from "./androidVault"
import { createAppDirectories, createCacheFile, File, FileHandle } from "./test/expoFileSystem"

vi.mock("expo", () => ({ isRunningInExpoGo: vi.fn() }))
vi.mock("expo-crypto", () => ({}))
vi.mock("expo-file-system/legacy", () => ({ getFreeDiskStorageAsync: async () => Infinity }))
vi.mock("expo-file-system", () => import("./test/expoFileSystem"))
vi.mock("./vaultPicker", () => ({ pickDocumentInPlace: vi.fn() }))

let file

beforeEach(() => {
  createAppDirectories()
  file = createCacheFile("Reading.md", "old\n")
})

it("is unavailable in Expo Go", () => {
  isRunningInExpoGo.mockReturnValueOnce(true)

  expect(androidVault.isAvailable()).toBe(false)
})

it("appends after the old bytes even if the provider starts at offset 0", async () => {
  await androidVault.appendBytes(file.uri, Buffer.from("读书"))

  expect(file.textSync()).toBe("old\n读书")
})

it("reports the size in bytes", async () => {
  expect(await androidVault.getFileInfo(file.uri)).toEqual({ byteCount: 4, bookmark: file.uri })
})

it("reads a byte range", async () => {
  expect(new TextDecoder().decode(await androidVault.readBytes(file.uri, 1, 2))).toBe("ld")
})

it("does not recreate a missing document", async () => {
  file.delete()

  await expect(androidVault.appendBytes(file.uri, Buffer.from("new"))).rejects.toThrow(
    VaultAccessError
  )
  expect(file.exists).toBe(false)
})

it("reports a revoked write grant as lost access", async () => {
  vi.spyOn(File.prototype, "open").mockImplementationOnce(() => {
    throw new Error("java.lang.SecurityException: Permission Denial")
  })

  await expect(androidVault.appendBytes(file.uri, Buffer.from("new"))).rejects.toThrow(
    VaultAccessError
  )
})

it("closes the document after a failed write", async () => {
  vi.spyOn(FileHandle.prototype, "writeBytes").mockRejectedValueOnce(new Error("ENOSPC"))

  await expect(androidVault.appendBytes(file.uri, Buffer.from("new"))).rejects.toThrow("ENOSPC")
  expect(FileHandle.openCount).toBe(0)
})
