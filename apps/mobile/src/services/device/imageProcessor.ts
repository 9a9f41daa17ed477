import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator"
import { PixelRatio, Platform } from "react-native"
import { captureRef, releaseCapture } from "react-native-view-shot"

import { type ImageFile, type ImageProcessor, JPEG_QUALITY } from "../imageProcessor"

/** Releases the native bitmaps at once: an import of 50 photos cannot wait for garbage collection. */
async function saveImage(context: ImageManipulatorContext, format: SaveFormat): Promise<ImageFile> {
  try {
    const image = await context.renderAsync()
    const { uri, width, height } = await image
      .saveAsync({ format, compress: JPEG_QUALITY })
      .finally(() => image.release())
    return { uri, width, height }
  } finally {
    context.release()
  }
}

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(uri, maxEdgePx) {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx })
    return saveImage(context, SaveFormat.JPEG)
  },
  async rotateImage(uri, quarterTurnCount) {
    const context = ImageManipulator.manipulate(uri).rotate(90 * quarterTurnCount)
    return saveImage(context, SaveFormat.JPEG)
  },
  async captureView(view, { width, height }) {
    // iOS takes points and returns a path; Android takes pixels and returns a URI.
    const scale = Platform.OS === "ios" ? PixelRatio.get() : 1
    const capture = await captureRef(view, {
      format: "png",
      width: Math.ceil(width / scale),
      height: Math.ceil(height / scale),
    })
    try {
      const uri = capture.startsWith("/") ? `file://${capture}` : capture
      const context = ImageManipulator.manipulate(uri).resize({ width, height })
      return await saveImage(context, SaveFormat.PNG)
    } finally {
      releaseCapture(capture)
    }
  },
}
