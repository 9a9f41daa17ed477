import type { FileStoreControls } from "@margent/stand-ins/fileStore"
import { limitSize } from "@margent/stand-ins/limitSize"
import type { MemoryFile } from "@margent/stand-ins/memoryFile"

import {
  type ImageFile,
  type ImageProcessor,
  type PixelSize,
  UnreadableImageError,
} from "@/services/imageProcessor"

/** Returns a file that the test image processor accepts as an image: its size as JSON. */
export function createTestPhoto({
  width = 3000,
  height = 4000,
  name = "photo.jpg",
} = {}): MemoryFile {
  return { name, bytes: new TextEncoder().encode(JSON.stringify({ width, height })) }
}

/** Computes sizes only. It rejects any file that does not come from `createTestPhoto`. */
export function createTestImageProcessor(files: FileStoreControls): ImageProcessor {
  function readSize(uri: string): PixelSize {
    try {
      return JSON.parse(new TextDecoder().decode(files.readFile(uri).bytes))
    } catch (cause) {
      throw new UnreadableImageError(`file ${uri} is no test photo`, { cause })
    }
  }

  function saveImage(name: string, { width, height }: PixelSize): ImageFile {
    return { width, height, uri: files.addTemporaryFile(createTestPhoto({ width, height, name })) }
  }

  return {
    encodeJpeg: async (uri, maxEdgePx) =>
      saveImage("image.jpg", limitSize(readSize(uri), maxEdgePx)),
    async rotateImage(uri, quarterTurnCount) {
      const size = readSize(uri)
      const transposedSize = { width: size.height, height: size.width }
      return saveImage("image.jpg", quarterTurnCount % 2 === 0 ? size : transposedSize)
    },
    captureView: async (_view, size) => saveImage("view.png", size),
  }
}
