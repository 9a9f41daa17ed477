import { isRunningInExpoGo } from "expo"
import { StorageAccessFramework } from "expo-file-system/legacy"
import { beforeEach, describe, expect, it, vi } from "vitest"

import { UnsupportedDirectoryError, VaultAccessError } from "../vaultAccess"
import { androidVault } from "./androidVault"
import { createAppDirectories, createCacheFile, File, FileHandle } from "./test/expoFileSystem"
import { pickDirectoryInPlace, releaseLastingGrant } from "./vaultPicker"

vi.mock("expo", () => ({ isRunningInExpoGo: vi.fn() }))
vi.mock("expo-crypto", () => ({}))
vi.mock("expo-file-system/legacy", () => ({
  getFreeDiskStorageAsync: async () => Infinity,
  StorageAccessFramework: { readDirectoryAsync: vi.fn(), createFileAsync: vi.fn() },
}))
vi.mock("expo-file-system", () => import("./test/expoFileSystem"))
vi.mock("./vaultPicker", () => ({ pickDirectoryInPlace: vi.fn(), releaseLastingGrant: vi.fn() }))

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

describe("a directory", () => {
  const treeUri = "content://com.android.externalstorage.documents/tree/primary%3AVault%2FBooks"
  const getDocumentUri = name =>
    `${treeUri}/document/${encodeURIComponent(`primary:Vault/Books/${name}`)}`

  it("is named after the end of its document id", async () => {
    pickDirectoryInPlace.mockResolvedValue({ uri: treeUri })

    expect(await androidVault.pickDirectory()).toEqual({ displayName: "Books", bookmark: treeUri })
  })

  it("of a provider with opaque ids is refused, and its grant released", async () => {
    const uri = "content://org.nextcloud.documents/tree/42"
    pickDirectoryInPlace.mockResolvedValue({ uri })

    await expect(androidVault.pickDirectory()).rejects.toThrow(UnsupportedDirectoryError)
    expect(releaseLastingGrant).toHaveBeenCalledWith(uri)
  })

  it("lists the decoded names of its files", async () => {
    const bookmark = getDocumentUri("100% 论语.md")
    StorageAccessFramework.readDirectoryAsync.mockResolvedValue([bookmark])

    const { files } = await androidVault.listDirectory(treeUri)

    expect(files).toEqual([{ displayName: "100% 论语.md", bookmark }])
  })

  it("reports a failed listing as lost access", async () => {
    StorageAccessFramework.readDirectoryAsync.mockRejectedValue(new Error("isn't readable"))

    await expect(androidVault.listDirectory(treeUri)).rejects.toThrow(VaultAccessError)
  })

  it("returns the name that the provider gave a new file", async () => {
    StorageAccessFramework.createFileAsync.mockResolvedValue(getDocumentUri("Walden (1).md"))

    expect(await androidVault.createFile(treeUri, "Walden.md")).toMatchObject({
      displayName: "Walden (1).md",
    })
  })
})
