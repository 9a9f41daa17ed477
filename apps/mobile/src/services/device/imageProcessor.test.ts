import { ImageManipulator } from "expo-image-manipulator"
import { Platform } from "react-native"
import { captureRef, releaseCapture } from "react-native-view-shot"
import { beforeEach, expect, it, vi } from "vitest"

import { imageProcessor } from "./imageProcessor"
import { createAppDirectories, createCacheFile } from "./test/expoFileSystem"

vi.mock("react-native", () => ({ Platform: {}, PixelRatio: { get: () => 3 } }))
vi.mock("expo-crypto", () => import("node:crypto"))
vi.mock("expo-file-system", () => import("./test/expoFileSystem"))
vi.mock("expo-file-system/legacy", () => ({}))
vi.mock("react-native-view-shot", () => ({ captureRef: vi.fn(), releaseCapture: vi.fn() }))
vi.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: vi.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

const SIZE = { width: 1500, height: 2000 }
const TRAILER_BY_FORMAT = { jpeg: Uint8Array.of(0xff, 0xd9), png: Uint8Array.of(0x60, 0x82) }
const view = {}
let image
let context

beforeEach(() => {
  createAppDirectories()
  vi.clearAllMocks()
  image = {
    saveAsync: vi.fn(async ({ format }) => ({
      uri: createCacheFile(`result.${format}`, TRAILER_BY_FORMAT[format]).uri,
      ...SIZE,
    })),
    release: vi.fn(),
  }
  context = {
    resize: vi.fn(() => context),
    renderAsync: vi.fn(async () => image),
    release: vi.fn(),
  }
  ImageManipulator.manipulate.mockReturnValue(context)
  captureRef.mockResolvedValue("/tmp/capture.png")
})

it("releases the bitmap when saving fails", async () => {
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"))

  await expect(imageProcessor.encodeJpeg("file:///photo.jpg", 2000)).rejects.toThrow("ENOSPC")
  expect(image.release).toHaveBeenCalledOnce()
  expect(context.release).toHaveBeenCalledOnce()
})

it.each([
  ["ios", { width: 500, height: 667 }],
  ["android", SIZE],
])("captures a view in the unit of %s", async (platform, expectedSize) => {
  Platform.OS = platform

  await imageProcessor.captureView(view, SIZE)

  expect(captureRef).toHaveBeenCalledWith(view, { format: "png", ...expectedSize })
})

it("deletes the capture when resizing fails", async () => {
  context.renderAsync.mockRejectedValue(new Error("corrupt image"))

  await expect(imageProcessor.captureView(view, SIZE)).rejects.toThrow("cannot be decoded")
  expect(releaseCapture).toHaveBeenCalledWith("/tmp/capture.png")
})
