import { pick, pickDirectory, releaseSecureAccess } from "@react-native-documents/picker"
import { beforeEach, expect, it, vi } from "vitest"

import { VaultAccessError } from "../vaultAccess"
import { pickDirectoryInPlace, pickDocumentInPlace } from "./vaultPicker"

vi.mock("@react-native-documents/picker", () => ({
  pick: vi.fn(),
  pickDirectory: vi.fn(),
  releaseSecureAccess: vi.fn(),
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: error => "code" in error,
}))

const uri = "file:///Vault/Reading.md"

beforeEach(() => {
  vi.clearAllMocks()
  pick.mockResolvedValue([
    { uri, name: "Reading.md", bookmarkStatus: "success", bookmark: "Ym9vaw==" },
  ])
})

it("ends the picker's security scope", async () => {
  await pickDocumentInPlace()

  expect(releaseSecureAccess).toHaveBeenCalledWith([uri])
})

it("returns null if the picker is canceled", async () => {
  pick.mockRejectedValue({ code: "OPERATION_CANCELED" })

  expect(await pickDocumentInPlace()).toBeNull()
})

it("rejects a file without lasting access", async () => {
  pick.mockResolvedValue([{ uri, bookmarkStatus: "error", bookmarkError: "no write grant" }])

  await expect(pickDocumentInPlace()).rejects.toThrow(VaultAccessError)
})

it("rejects a directory without lasting access", async () => {
  pickDirectory.mockResolvedValue({ uri, bookmarkStatus: "error", bookmarkError: "no grant" })

  await expect(pickDirectoryInPlace()).rejects.toThrow(VaultAccessError)
})
