import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"

import type { PhotoPicker } from "../photoPicker"

function getUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(asset => asset.uri) ?? []
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync()
    if (!granted) return { status: "denied" }
    const [uri] = getUris(await launchCameraAsync({ mediaTypes: "images" }))
    return uri ? { status: "captured", uri } : { status: "canceled" }
  },
  // The system's picker runs in its own process and needs no permission.
  async pickPhotos(maxCount) {
    // A selectionLimit of 0 means no limit.
    if (maxCount < 1) return []
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    })
    // Android's fallback picker, on devices without the photo picker, ignores the limit.
    return getUris(result).slice(0, maxCount)
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync()
    return result && "assets" in result ? getUris(result) : []
  },
}
