// expo-camera (CameraViewModule.swift and .kt). It writes each photo to the cache.
import { readFileSync } from "node:fs"

import { createCodedError } from "../bridge"
import type { Phone } from "../phone"

export function createCamera(phone: Phone): object {
  async function takePicture(): Promise<object> {
    const path = phone.cameraScenePath
    if (path === null) throw createCodedError("ERR_IMAGE_CAPTURE_FAILED", "failed to capture image")
    return { uri: phone.writeCacheFile("Camera", ".jpg", readFileSync(path)), format: "jpg" }
  }

  return {
    isModernBarcodeScannerAvailable: true,
    isDocumentScannerAvailable: true,
    // The library reads these two, which only its web module defines.
    Type: undefined,
    FlashMode: undefined,
    ViewPrototypes: { ExpoCamera: { takePicture } },
  }
}
