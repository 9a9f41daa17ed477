import { MAX_IMAGE_EDGE_PX } from "@margent/shared"
import sharp from "sharp"

import { ImageDecodeError } from "../recognizer"
import { type GreyImage, renderRasterImage, type RgbImage } from "./rasterImage"

// The operation cache of libvips would keep photos in memory after their request.
sharp.cache(false)

/** Phone cameras write JPEG files that raise warnings, so only errors reject a file. */
const INPUT_OPTIONS = { autoOrient: true, failOn: "error" } as const

/** Decodes a photo as a viewer shows it: EXIF orientation applied, transparency as white. */
export async function decodeImage(file: Uint8Array): Promise<RgbImage> {
  try {
    const pipeline = sharp(file, INPUT_OPTIONS)
      .flatten({ background: "white" })
      .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    return await renderRasterImage(pipeline, 3)
  } catch {
    throw new ImageDecodeError("image")
  }
}

/** Decodes a mask in which light pixels are painted, and dark or transparent ones are not. */
export async function decodeMask(file: Uint8Array): Promise<GreyImage> {
  try {
    const pipeline = sharp(file, INPUT_OPTIONS)
      .flatten({ background: "black" })
      .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    return await renderRasterImage(pipeline, 1)
  } catch {
    throw new ImageDecodeError("mask")
  }
}
