import type { PixelSize } from "@/services/imageProcessor"

/** Returns `size` reduced to a long edge of at most `maxEdgePx`, with the same aspect ratio. */
export function limitSize({ width, height }: PixelSize, maxEdgePx: number): PixelSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}
