import { MAX_IMAGE_EDGE_PX } from "@margent/shared"
import sharp from "sharp"

import { ImageDecodeError } from "../recognizer"
import { negateDarkPage } from "./darkPage"
import { type GreyImage, type RasterImage, renderRasterImage, type RgbImage } from "./rasterImage"

// The operation cache of libvips would keep photos in memory after their request.
sharp.cache(false)
// One thread decodes while the other converts. The default is 1 with glibc, and more gain nothing.
sharp.concurrency(2)

/** Phone cameras write JPEG files that raise warnings, so only errors reject a file. */
const INPUT_OPTIONS = { autoOrient: true, failOn: "error" } as const

interface DecodeOptions<ChannelCount extends 1 | 3> {
  fieldName: ImageDecodeError["fieldName"]
  /** Replaces transparency. */
  background: string
  channels: ChannelCount
}

async function decodeFile<ChannelCount extends 1 | 3>(
  file: Uint8Array,
  { fieldName, background, channels }: DecodeOptions<ChannelCount>
): Promise<RasterImage<ChannelCount>> {
  try {
    const pipeline = sharp(file, INPUT_OPTIONS)
      .flatten({ background })
      .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    return await renderRasterImage(pipeline, channels)
  } catch (error) {
    throw new ImageDecodeError(fieldName, { cause: error })
  }
}

/** Decodes a photo with EXIF orientation applied, transparency as white, and dark text on light paper. */
export async function decodeImage(file: Uint8Array): Promise<RgbImage> {
  return negateDarkPage(
    await decodeFile(file, { fieldName: "image", background: "white", channels: 3 })
  )
}

/** Decodes a mask in which light pixels are painted, and dark or transparent ones are not. */
export function decodeMask(file: Uint8Array): Promise<GreyImage> {
  return decodeFile(file, { fieldName: "mask", background: "black", channels: 1 })
}
