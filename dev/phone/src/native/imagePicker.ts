// expo-image-picker (ImagePickerModule.swift and .kt). It returns copies in the cache.
import { readFileSync } from "node:fs"
import { extname } from "node:path"

import { createCodedError } from "../bridge"
import type { Phone } from "../phone"

export function createImagePicker(phone: Phone): object {
  async function pickImages(): Promise<object> {
    const paths = phone.pickerResults.shift()
    if (!paths) return { canceled: true, assets: null }
    const uris = paths.map(path =>
      phone.writeCacheFile("ImagePicker", extname(path), readFileSync(path))
    )
    return { canceled: false, assets: uris.map(uri => ({ uri, type: "image" })) }
  }

  return {
    requestCameraPermissionsAsync: async () => ({ granted: phone.isCameraAllowed }),
    async launchCameraAsync() {
      if (phone.isCameraAllowed) return pickImages()
      throw createCodedError("ERR_MISSING_CAMERA_PERMISSION", "camera permission is not granted")
    },
    launchImageLibraryAsync: pickImages,
    getPendingResultAsync: phone.platform === "android" ? async () => null : undefined,
  }
}
