import type { ComponentRef } from "react"
import type { View } from "react-native"

export interface PixelSize {
  width: number
  height: number
}

export interface ImageFile extends PixelSize {
  uri: string
}

/** Every result is a temporary file. */
export interface ImageProcessor {
  /** Returns an upright JPEG without metadata, never enlarged. Rejects if `uri` is no image. */
  encodeJpeg(uri: string, maxEdgePx: number): Promise<ImageFile>
  /** Returns a JPEG rotated clockwise. */
  rotateImage(uri: string, quarterTurnCount: number): Promise<ImageFile>
  /** Returns a PNG of `view`, scaled to exactly `size`. */
  captureView(view: ComponentRef<typeof View>, size: PixelSize): Promise<ImageFile>
}
