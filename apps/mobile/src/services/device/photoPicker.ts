import { reloadAppAsync } from "expo"
import { Directory, File, Paths } from "expo-file-system"
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"
import { AppState } from "react-native"

import type { PhotoPicker } from "../photoPicker"

/** Where expo-image-picker has the camera write its photo, in the cache. */
const PICKER_DIRECTORY_NAME = "ImagePicker"

let openPickerCount = 0

function getUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(asset => asset.uri) ?? []
}

async function waitForPicker(result: Promise<ImagePickerResult>): Promise<string[]> {
  openPickerCount += 1
  try {
    return getUris(await result)
  } finally {
    openPickerCount -= 1
  }
}

/** A camera that was canceled leaves an empty file. */
function listPickerFiles(minTimeMs: number): string[] {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME)
  if (!directory.exists) return []
  return directory
    .list()
    .filter(entry => entry instanceof File)
    .filter(file => file.size > 0 && (file.lastModified ?? 0) >= minTimeMs)
    .map(file => file.uri)
}

/** Never resolves, because the runtime ends. Expo can reload only from a resumed activity. */
function reloadRuntime(): Promise<never> {
  return new Promise((_resolve, reject) => {
    function reloadIfActive(): void {
      if (AppState.currentState === "active") reloadAppAsync().catch(reject)
    }
    AppState.addEventListener("change", reloadIfActive)
    reloadIfActive()
  })
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync()
    if (!granted) return { status: "denied" }
    const [uri] = await waitForPicker(launchCameraAsync({ mediaTypes: "images" }))
    return uri ? { status: "captured", uri } : { status: "canceled" }
  },
  // The system's picker runs in its own process and needs no permission.
  async pickPhotos(maxCount) {
    // A selectionLimit of 0 means no limit.
    if (maxCount < 1) return []
    const result = launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    })
    // Android's fallback picker, on devices without the photo picker, ignores the limit.
    return (await waitForPicker(result)).slice(0, maxCount)
  },
  async recoverPhotos(startTimeMs) {
    // Android destroyed the activity but not the process. The native module never receives that
    // picker's result, and cancels every later picker until a new runtime replaces the module.
    if (openPickerCount > 0) return reloadRuntime()

    const uris = listPickerFiles(startTimeMs)
    if (uris.length > 0) return uris
    // This has a result only if Android destroyed the activity before it ended the process.
    const result = await getPendingResultAsync()
    return result && "assets" in result ? getUris(result) : []
  },
}
