import sharp from "sharp"

import type { ImageSize } from "../recognition/geometry/coordinates"
import { ImageDecodeError } from "../recognition/recognizer"
import { ApiError } from "./apiError"

/** The first bytes of a JPEG, a PNG and a WebP file, read as Latin-1. */
const FORMAT_SIGNATURES = [/^\xff\xd8\xff/, /^\x89PNG\r\n\x1a\n/, /^RIFF.{4}WEBP/s]
const SIGNATURE_LENGTH_BYTES = 12

/** A mask scaled from the image's size is off by rounding, at most this much on each edge. */
const MASK_EDGE_TOLERANCE_PX = 1

/**
 * Checks the format and pixel count of `file` from its header, without decoding any pixel.
 * Returns its size after EXIF orientation.
 */
export async function validateImage(
  file: Buffer,
  fieldName: "image" | "mask",
  maxPixels: number
): Promise<ImageSize> {
  if (file.length === 0) throw new ApiError("invalid_image", `${fieldName} is an empty file`)

  // This comes first so that sharp's parsers for SVG, TIFF and other formats never see an upload.
  const signature = file.toString("latin1", 0, SIGNATURE_LENGTH_BYTES)
  if (!FORMAT_SIGNATURES.some(pattern => pattern.test(signature))) {
    throw new ApiError("unsupported_image_format", `${fieldName} is not a JPEG, PNG or WebP file`)
  }

  const { autoOrient: size } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch((error: unknown) => {
      throw new ImageDecodeError(fieldName, { cause: error })
    })
  if (size.width * size.height > maxPixels) {
    const message = `${fieldName} is ${formatSize(size)} and exceeds the limit of ${maxPixels} pixels`
    throw new ApiError("too_many_pixels", message)
  }
  return size
}

export function assertSameAspectRatio(mask: ImageSize, image: ImageSize): void {
  const scaleDifference = Math.abs(mask.width / image.width - mask.height / image.height)
  const tolerance = MASK_EDGE_TOLERANCE_PX / image.width + MASK_EDGE_TOLERANCE_PX / image.height
  if (scaleDifference > tolerance) {
    const message = `mask is ${formatSize(mask)}, expected the aspect ratio of image ${formatSize(image)}`
    throw new ApiError("mask_mismatch", message)
  }
}

function formatSize({ width, height }: ImageSize): string {
  return `${width}x${height}`
}
