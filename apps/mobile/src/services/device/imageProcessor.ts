import { File } from "expo-file-system"
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator"
import { PixelRatio, Platform } from "react-native"
import { captureRef, releaseCapture } from "react-native-view-shot"

import {
  type ImageFile,
  type ImageProcessor,
  JPEG_QUALITY,
  UnreadableImageError,
} from "../imageProcessor"
import { openFileReader } from "./fileStore"

/** The last two bytes of a whole file: the EOI marker, and the end of the IEND chunk's checksum. */
const JPEG_TRAILER = [0xff, 0xd9]
const PNG_TRAILER = [0x60, 0x82]

/** On a full disk `Bitmap.compress` returns false, which expo-image-manipulator ignores. */
async function assertCompleteFile(uri: string, format: SaveFormat): Promise<void> {
  const trailer = format === SaveFormat.JPEG ? JPEG_TRAILER : PNG_TRAILER
  const reader = openFileReader(uri)
  const offset = Math.max(0, reader.byteCount - trailer.length)
  const bytes = await reader.readBytes(offset, trailer.length).finally(reader.close)
  if (trailer.every((byte, index) => bytes[index] === byte)) return
  new File(uri).delete()
  throw new Error(`no space left to write image ${uri} beyond ${reader.byteCount} bytes`)
}

/** Releases the native bitmaps at once: an import of 50 photos cannot wait for garbage collection. */
async function saveImage(context: ImageManipulatorContext, format: SaveFormat): Promise<ImageFile> {
  try {
    const image = await context.renderAsync().catch((cause: unknown) => {
      throw new UnreadableImageError("image cannot be decoded", { cause })
    })
    const { uri, width, height } = await image
      .saveAsync({ format, compress: JPEG_QUALITY })
      .finally(() => image.release())
    if (Platform.OS === "android") await assertCompleteFile(uri, format)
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
