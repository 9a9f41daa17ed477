// expo-image-picker (ImagePickerModule.swift and .kt). It returns copies in the cache.
import { readFileSync } from "node:fs"
import { extname } from "node:path"

import { createCodedError, PENDING_RESULT } from "../bridge"
import type { Phone } from "../phone"

export function createImagePicker(phone: Phone): object {
  /** Stays true for the life of the module if a picker's result never arrives. */
  let isPickerOpen = false

  function keepCameraOpen(): symbol {
    isPickerOpen = true
    phone.cameraOutputUri = phone.writeCacheFile("ImagePicker", ".jpg", new Uint8Array())
    return PENDING_RESULT
  }

  async function pickImages(): Promise<object> {
    const paths = isPickerOpen ? undefined : phone.pickerResults.shift()
    if (!paths) return { canceled: true, assets: null }
    const uris = paths.map(path =>
      phone.writeCacheFile("ImagePicker", extname(path), readFileSync(path))
    )
    return { canceled: false, assets: uris.map(uri => ({ uri, type: "image" })) }
  }

  return {
    getCameraPermissionsAsync: async () => ({ granted: phone.isCameraAllowed }),
    requestCameraPermissionsAsync: async () => ({ granted: phone.isCameraAllowed }),
    async launchCameraAsync() {
      if (phone.isCameraAllowed) return phone.keepsCameraOpen ? keepCameraOpen() : pickImages()
      throw createCodedError("ERR_MISSING_CAMERA_PERMISSION", "camera permission is not granted")
    },
    launchImageLibraryAsync: pickImages,
    getPendingResultAsync: phone.platform === "android" ? async () => null : undefined,
  }
}
