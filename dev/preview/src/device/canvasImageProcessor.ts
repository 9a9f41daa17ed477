import type { FileStoreControls } from "@margent/stand-ins/fileStore"
import { limitSize } from "@margent/stand-ins/limitSize"

import {
  type ImageFile,
  type ImageProcessor,
  JPEG_QUALITY,
  type PixelSize,
} from "@/services/imageProcessor"

import { type CanvasContext, drawElement, loadImage } from "./drawElement"

function createContext({ width, height }: PixelSize, backgroundColor = "white"): CanvasContext {
  const context = new OffscreenCanvas(width, height).getContext("2d")
  if (!context) throw new Error(`no 2d context for a canvas of ${width}x${height}`)
  context.imageSmoothingQuality = "high"
  context.fillStyle = backgroundColor
  context.fillRect(0, 0, width, height)
  return context
}

export function createCanvasImageProcessor(files: FileStoreControls): ImageProcessor {
  async function saveImage({ canvas }: CanvasContext, format: "jpeg" | "png"): Promise<ImageFile> {
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY })
    const bytes = new Uint8Array(await blob.arrayBuffer())
    const uri = files.addTemporaryFile({ name: `image.${format}`, bytes })
    return { uri, width: canvas.width, height: canvas.height }
  }

  return {
    async encodeJpeg(uri, maxEdgePx) {
      const image = await loadImage(uri)
      const size = limitSize(image, maxEdgePx)
      const context = createContext(size)
      context.drawImage(image, 0, 0, size.width, size.height)
      return saveImage(context, "jpeg")
    },
    async rotateImage(uri, quarterTurnCount) {
      const image = await loadImage(uri)
      const size = quarterTurnCount % 2 === 0 ? image : { width: image.height, height: image.width }
      const context = createContext(size)
      context.translate(size.width / 2, size.height / 2)
      context.rotate((quarterTurnCount * Math.PI) / 2)
      context.drawImage(image, -image.width / 2, -image.height / 2)
      return saveImage(context, "jpeg")
    },
    async captureView(view, size) {
      if (!(view instanceof HTMLElement)) throw new Error(`view is ${view}, expected a DOM element`)
      const context = createContext(size, getComputedStyle(view).backgroundColor)
      await drawElement(context, view)
      return saveImage(context, "png")
    },
  }
}
