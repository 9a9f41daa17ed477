import { beforeEach, expect, it, vi } from "vitest"

import { VaultAccessError } from "../vaultAccess"
import { iosVault } from "./iosVault"

const CONTAINER_ID = "0A1B2C3D-0000-4000-8000-000000000001"
const VAULT_PATH = `/var/mobile/Containers/Data/Application/${CONTAINER_ID}/Documents/Vault`
const FILE_INFO = { bookmarkData: "original", path: `${VAULT_PATH}/Reading.md`, byteCount: 4 }

let nativeModule
let bookmark

vi.mock("expo", () => ({
  requireNativeModule: () => nativeModule,
  requireOptionalNativeModule: () => nativeModule,
}))
vi.mock("./vaultPicker", () => ({
  pickDocumentInPlace: async () => ({ displayName: "Reading.md", bookmark: "original" }),
}))

function changeFileInfo(changes) {
  nativeModule.getFileInfo.mockResolvedValue({ ...FILE_INFO, ...changes })
}

beforeEach(async () => {
  nativeModule = {
    getFileInfo: vi.fn(async () => FILE_INFO),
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

  expect(nativeModule.getFileInfo).toHaveBeenLastCalledWith("renewed")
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
