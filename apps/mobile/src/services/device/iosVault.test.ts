import { beforeEach, describe, expect, it, vi } from "vitest"

import { VaultAccessError, VaultDownloadError } from "../vaultAccess"
import { iosVault } from "./iosVault"

const CONTAINER_ID = "0A1B2C3D-0000-4000-8000-000000000001"
const VAULT_PATH = `/var/mobile/Containers/Data/Application/${CONTAINER_ID}/Documents/Vault`
const FILE_INFO = { bookmarkData: "original", path: `${VAULT_PATH}/Reading.md` }

let nativeModule
let bookmark

vi.mock("expo", () => ({
  requireNativeModule: () => nativeModule,
  requireOptionalNativeModule: () => nativeModule,
}))
vi.mock("./vaultPicker", () => ({
  pickDocumentInPlace: async () => ({ displayName: "Reading.md", bookmark: "original" }),
  pickDirectoryInPlace: async () => ({ bookmark: "original" }),
}))

function changeFileInfo(changes) {
  nativeModule.resolveBookmark.mockResolvedValue({ ...FILE_INFO, ...changes })
}

beforeEach(async () => {
  nativeModule = {
    resolveBookmark: vi.fn(async () => FILE_INFO),
    listFileNames: vi.fn(async () => ["Emma.md", ".Walden.md.icloud"]),
    createFile: vi.fn(async () => {}),
    getByteCount: vi.fn(async () => 4),
    readBytes: vi.fn(async () => new Uint8Array(2)),
    appendBytes: vi.fn(async () => {}),
  }
  bookmark = (await iosVault.pickFile()).bookmark
})

it("is unavailable without the native module", () => {
  nativeModule = null

  expect(iosVault.isAvailable()).toBe(false)
})

it.each(["Archive/Reading.md", "Renamed.md", ".trash/Reading.md", ".Trash/Reading.md"])(
  "writes nothing to a file that was moved to %s",
  async relativePath => {
    changeFileInfo({ path: `${VAULT_PATH}/${relativePath}` })

    await expect(iosVault.appendBytes(bookmark, Buffer.from("new"))).rejects.toThrow(
      VaultAccessError
    )
    expect(nativeModule.appendBytes).not.toHaveBeenCalled()
  }
)

it("keeps access after iOS renames the container directory", async () => {
  changeFileInfo({ path: FILE_INFO.path.replace("0A1B2C3D", "FFFFFFFF") })

  expect(await iosVault.getFileInfo(bookmark)).toMatchObject({ byteCount: 4 })
})

it("returns the renewed data of a stale bookmark", async () => {
  changeFileInfo({ bookmarkData: "renewed" })

  const info = await iosVault.getFileInfo(bookmark)
  await iosVault.getFileInfo(info.bookmark)

  expect(nativeModule.resolveBookmark).toHaveBeenLastCalledWith("renewed")
})

it("reports ERR_VAULT_ACCESS as lost access", async () => {
  nativeModule.appendBytes.mockRejectedValue({ code: "ERR_VAULT_ACCESS", message: "read-only" })

  await expect(iosVault.appendBytes(bookmark, Buffer.from("new"))).rejects.toThrow(VaultAccessError)
})

it("rethrows a write error unchanged", async () => {
  const error = new Error("No space left on device")
  nativeModule.appendBytes.mockRejectedValue(error)

  await expect(iosVault.appendBytes(bookmark, Buffer.from("new"))).rejects.toBe(error)
})

it("reports ERR_VAULT_DOWNLOAD as a failed download", async () => {
  nativeModule.getByteCount.mockRejectedValue({ code: "ERR_VAULT_DOWNLOAD", message: "offline" })

  await expect(iosVault.getFileInfo(bookmark)).rejects.toThrow(VaultDownloadError)
})

describe("a directory", () => {
  beforeEach(async () => {
    changeFileInfo({ path: `${VAULT_PATH}/Books`, displayName: "Books" })
    bookmark = (await iosVault.pickDirectory()).bookmark
  })

  it("lists an iCloud placeholder under the name of its file", async () => {
    const { files } = await iosVault.listDirectory(bookmark)

    expect(files.map(file => file.displayName)).toEqual(["Emma.md", "Walden.md"])
  })

  it("writes to a created file through its own bookmark", async () => {
    const bytes = Buffer.from("new")
    const file = await iosVault.createFile(bookmark, "Ada.md")
    const info = await iosVault.getFileInfo(file.bookmark)

    await iosVault.appendBytes(info.bookmark, bytes)

    expect(nativeModule.appendBytes).toHaveBeenCalledWith("original", "Ada.md", bytes)
  })

  it.each(["Archive/Books", ".trash/Books"])("gets no file after a move to %s", async path => {
    changeFileInfo({ path: `${VAULT_PATH}/${path}` })

    await expect(iosVault.createFile(bookmark, "Ada.md")).rejects.toThrow(VaultAccessError)
    expect(nativeModule.createFile).not.toHaveBeenCalled()
  })
})
