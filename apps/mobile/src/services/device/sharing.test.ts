import { isRunningInExpoGo } from "expo"
import { setStringAsync } from "expo-clipboard"
import { getDocumentAsync } from "expo-document-picker"
import { shareAsync } from "expo-sharing"
import { beforeEach, expect, it, vi } from "vitest"

import { sharing } from "./sharing"
import { createAppDirectories, Directory, Paths } from "./test/expoFileSystem"

vi.mock("expo", () => ({ isRunningInExpoGo: vi.fn(() => false) }))
vi.mock("react-native", () => ({ Platform: { OS: "android" } }))
vi.mock("expo-clipboard", () => ({ setStringAsync: vi.fn(async () => true) }))
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }))
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }))
vi.mock("expo-file-system", () => import("./test/expoFileSystem"))
vi.mock("expo-crypto", () => import("node:crypto"))

beforeEach(createAppDirectories)

it("copies text", async () => {
  await sharing.copyText("## Walden")

  expect(setStringAsync).toHaveBeenCalledWith("## Walden")
})

it("rejects if the clipboard reports a failure", async () => {
  setStringAsync.mockResolvedValueOnce(false)

  await expect(sharing.copyText("text")).rejects.toThrow("clipboard rejected text of length 4")
})

it("shares a file with its MIME type", async () => {
  await sharing.shareFile("file:///Walden.md", "text/markdown")

  expect(shareAsync).toHaveBeenCalledWith("file:///Walden.md", { mimeType: "text/markdown" })
})

it("returns the URI of a picked document", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///backup.zip" }] })

  expect(await sharing.pickDocument()).toBe("file:///backup.zip")
})

it("returns null for a canceled document picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await sharing.pickDocument()).toBeNull()
})

it("does not copy a picked document in Expo Go on Android", async () => {
  isRunningInExpoGo.mockReturnValueOnce(true)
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
