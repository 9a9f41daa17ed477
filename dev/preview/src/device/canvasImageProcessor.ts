import type { FileStoreControls } from "@margent/stand-ins/fileStore"
import { limitSize } from "@margent/stand-ins/limitSize"

import {
  type ImageFile,
  type ImageProcessor,
  JPEG_QUALITY,
  type PixelSize,
  UnreadableImageError,
} from "@/services/imageProcessor"

type CanvasContext = OffscreenCanvasRenderingContext2D

/** The browser applies the EXIF orientation. */
async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image()
  image.src = uri
  await image.decode().catch((cause: unknown) => {
    throw new UnreadableImageError("image cannot be decoded", { cause })
  })
  return image
}

function createContext({ width, height }: PixelSize, backgroundColor = "white"): CanvasContext {
  const context = new OffscreenCanvas(width, height).getContext("2d")
  if (!context) throw new Error(`no 2d context for a canvas of ${width}x${height}`)
  context.imageSmoothingQuality = "high"
  context.fillStyle = backgroundColor
  context.fillRect(0, 0, width, height)
  return context
}

function loadSvgImage(svg: SVGSVGElement): Promise<HTMLImageElement> {
  // Outside the page, a size from a percentage or a style sheet is unknown.
  const standaloneSvg = svg.cloneNode(true) as SVGSVGElement
  const { width, height } = getComputedStyle(svg)
  standaloneSvg.setAttribute("width", width)
  standaloneSvg.setAttribute("height", height)
  const markup = new XMLSerializer().serializeToString(standaloneSvg)
  return loadImage(`data:image/svg+xml,${encodeURIComponent(markup)}`)
}

/** Draws the background color of `element` and the SVG drawings inside it. */
async function drawElement(element: HTMLElement, size: PixelSize): Promise<CanvasContext> {
  const context = createContext(size, getComputedStyle(element).backgroundColor)
  const elementBounds = element.getBoundingClientRect()
  context.scale(size.width / elementBounds.width, size.height / elementBounds.height)
  context.translate(-elementBounds.x, -elementBounds.y)

  const drawings = await Promise.all(
    [...element.querySelectorAll("svg")].map(async svg => ({
      bounds: svg.getBoundingClientRect(),
      image: await loadSvgImage(svg),
    }))
  )
  for (const { image, bounds } of drawings) {
    context.drawImage(image, bounds.x, bounds.y, bounds.width, bounds.height)
  }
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
      return saveImage(await drawElement(view, size), "png")
    },
  }
}
