import { saveDocuments } from "@react-native-documents/picker"
import { isRunningInExpoGo } from "expo"
import { setStringAsync } from "expo-clipboard"
import { getDocumentAsync } from "expo-document-picker"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import { beforeEach, expect, it, vi } from "vitest"

import { sharing } from "./sharing"
import {
  createAppDirectories,
  createCacheFile,
  Directory,
  File,
  Paths,
} from "./test/expoFileSystem"

vi.mock("expo", () => ({ isRunningInExpoGo: vi.fn(() => false) }))
vi.mock("react-native", () => ({ Platform: {} }))
vi.mock("expo-clipboard", () => ({ setStringAsync: vi.fn(async () => true) }))
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }))
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }))
vi.mock("expo-file-system/legacy", () => ({ getFreeDiskStorageAsync: async () => Infinity }))
vi.mock("expo-file-system", () => import("./test/expoFileSystem"))
vi.mock("expo-crypto", () => import("node:crypto"))
vi.mock("@react-native-documents/picker", () => ({
  saveDocuments: vi.fn(async () => [{ error: null }]),
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: error => "code" in error,
}))

const saveBackup = () => sharing.saveFile("file:///backup.zip", "application/zip")

beforeEach(createAppDirectories)

it("rejects if the clipboard reports a failure", async () => {
  setStringAsync.mockResolvedValueOnce(false)

  await expect(sharing.copyText("text")).rejects.toThrow("clipboard rejected text of length 4")
})

it("shares a file with its MIME type", async () => {
  await sharing.shareFile("file:///Walden.md", "text/markdown")

  expect(shareAsync).toHaveBeenCalledWith("file:///Walden.md", { mimeType: "text/markdown" })
})

it("cannot save a file in Expo Go", () => {
  isRunningInExpoGo.mockReturnValueOnce(true)

  expect(sharing.canSaveFile()).toBe(false)
})

it("returns false for a canceled save dialog", async () => {
  saveDocuments.mockRejectedValueOnce({ code: "OPERATION_CANCELED" })

  expect(await saveBackup()).toBe(false)
})

it("rejects if the result of a save has an error", async () => {
  saveDocuments.mockResolvedValueOnce([{ error: "No data was copied" }])

  await expect(saveBackup()).rejects.toThrow("No data was copied")
})

it("returns null for a canceled document picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await sharing.pickDocument()).toBeNull()
})

it("copies a picked document itself on Android", async () => {
  Platform.OS = "android"
  const original = createCacheFile("backup.zip", "content")
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: original.uri }] })

  const uri = await sharing.pickDocument()
  original.delete()

  expect(new File(uri).textSync()).toBe("content")
})

it("disables the picker's blocking copy on Android", async () => {
  Platform.OS = "android"
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  await sharing.pickDocument()

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false })
})

it("deletes the copies of earlier picks", async () => {
  const directory = new Directory(Paths.cache, "DocumentPicker")
  directory.create()
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  await sharing.pickDocument()

  expect(directory.exists).toBe(false)
})
