import type { ComponentRef } from "react"
import type { View } from "react-native"

/** From 0 to 1. Keeps thin pen strokes sharp at a size that uploads quickly. */
export const JPEG_QUALITY = 0.85

export interface PixelSize {
  width: number
  height: number
}

export interface ImageFile extends PixelSize {
  uri: string
}

/** The source is missing, is no image, or does not fit in memory. */
export class UnreadableImageError extends Error {
  override name = "UnreadableImageError"
}

/** Every result is a temporary file. A rejection other than UnreadableImageError is a failed write. */
export interface ImageProcessor {
  /** Returns an upright JPEG without metadata, never enlarged. */
  encodeJpeg(uri: string, maxEdgePx: number): Promise<ImageFile>
  /** Returns a JPEG rotated clockwise. */
  rotateImage(uri: string, quarterTurnCount: number): Promise<ImageFile>
  /** Returns a PNG of `view`, scaled to exactly `size`. */
  captureView(view: ComponentRef<typeof View>, size: PixelSize): Promise<ImageFile>
}
