import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"
import { beforeEach, expect, it, vi } from "vitest"

import { photoPicker } from "./photoPicker"
import { createAppDirectories } from "./test/expoFileSystem"

vi.mock("expo", () => ({}))
vi.mock("react-native", () => ({}))
vi.mock("expo-file-system", () => import("./test/expoFileSystem"))
vi.mock("expo-image-picker", () => ({
  getPendingResultAsync: vi.fn(),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
  requestCameraPermissionsAsync: vi.fn(),
}))

const CANCELED_RESULT = { canceled: true, assets: null }

function createResult(...uris) {
  return { canceled: false, assets: uris.map(uri => ({ uri })) }
}

beforeEach(() => {
  createAppDirectories()
  vi.clearAllMocks()
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  launchCameraAsync.mockResolvedValue(CANCELED_RESULT)
  launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT)
})

it("reports a canceled camera", async () => {
  expect(await photoPicker.takePhoto()).toEqual({ status: "canceled" })
})

it("requests an ordered selection of up to maxCount photos", async () => {
  await photoPicker.pickPhotos(50)

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    selectionLimit: 50,
    orderedSelection: true,
  })
})

it("returns no photos for a canceled library picker", async () => {
  expect(await photoPicker.pickPhotos(1)).toEqual([])
})

it("opens no picker for a maxCount of 0", async () => {
  await photoPicker.pickPhotos(0)

  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
})

it("applies maxCount when the picker ignores it", async () => {
  launchImageLibraryAsync.mockResolvedValue(createResult("file:///1", "file:///2", "file:///3"))

  expect(await photoPicker.pickPhotos(2)).toEqual(["file:///1", "file:///2"])
})

it.each([
  ["a photo", createResult("file:///1.jpg"), ["file:///1.jpg"]],
  ["a cancellation", CANCELED_RESULT, []],
  ["an error", { code: "ERR_FAILED", message: "failed" }, []],
  ["nothing", null, []],
])("converts a pending result that holds %s", async (_description, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result)

  expect(await photoPicker.recoverPhotos(0)).toEqual(expectedUris)
})
