import sharp, { type Sharp } from "sharp"

/** Row-major 8-bit pixels. */
export interface RasterImage<ChannelCount extends 1 | 3> {
  data: Uint8Array
  width: number
  height: number
  channels: ChannelCount
}

export type RgbImage = RasterImage<3>
export type GreyImage = RasterImage<1>

/** Starts a sharp pipeline on decoded pixels. */
export function openRasterImage({ data, width, height, channels }: RasterImage<1 | 3>): Sharp {
  return sharp(data, { raw: { width, height, channels } })
}

/** Runs `pipeline`, which must have no alpha channel. */
export async function renderRasterImage<ChannelCount extends 1 | 3>(
  pipeline: Sharp,
  channels: ChannelCount
): Promise<RasterImage<ChannelCount>> {
  pipeline.toColourspace("srgb")
  // Green stands in for luminance, whose conversion takes longer than decoding a file.
  if (channels === 1) pipeline.extractChannel("green")
  const { data, info } = await pipeline
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height, channels }
}

export async function rotateRasterImage<ChannelCount extends 1 | 3>(
  image: RasterImage<ChannelCount>,
  clockwiseQuarterTurnCount: number
): Promise<RasterImage<ChannelCount>> {
  if (clockwiseQuarterTurnCount === 0) return image
  const pipeline = openRasterImage(image).rotate(90 * clockwiseQuarterTurnCount)
  return renderRasterImage(pipeline, image.channels)
}
