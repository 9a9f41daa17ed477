import { sampleLatinStrip } from "@margent/backend/recognition/stages/reading/handwriting/handwritingStrip"
import { renderRasterImage, type RgbImage } from "@margent/backend/recognition/image/rasterImage"
import type { Strip } from "@margent/backend/recognition/image/strip"
import {
  getLineLength,
  sliceLine,
  type TextLine,
} from "@margent/backend/recognition/geometry/textLine"
import { getMedian } from "@margent/backend/recognition/statistics"
import type { Random } from "@margent/samples/random"
import sharp from "sharp"

import { fitLineToInk, measureInkProfile } from "./fitLineToInk"

type Range = [min: number, max: number]

/** Takes two thirds of the time of 48 rows, and the head carries over to those. */
const TRAINING_STRIP_HEIGHT_PX = 32
/** How far the text may descend across its photo, in photo heights. */
const DESCENTS = [0, -0.15, 0.15, -0.3, 0.3, -0.5, 0.5]
/** Paper around the photo, so that a strip can reach past it. */
const BORDER_PX = 40
/** A margin note is 22 to 64 pixels high. */
const SIZE_SCALE_RANGE: Range = [0.35, 1]
const BLUR_SIGMA_RANGE: Range = [0.3, 0.8]
const JPEG_QUALITY_RANGE: Range = [70, 95]
/** Columns of displacement per row. */
const SHEAR_RANGE: Range = [-0.25, 0.25]
/** In line heights. */
const END_MARGIN_RANGE: Range = [0.05, 0.5]
const HEIGHT_SCALE_RANGE: Range = [0.88, 1.3]
const STRETCH_RANGE: Range = [0.85, 1.15]

/** Returns the straight line through `photo` around which the ink is the most concentrated. */
export function locateLine(photo: RgbImage): TextLine {
  const { width, height } = photo
  const { line } = DESCENTS.map(descent => {
    const centerline = [
      { x: 0, y: (height * (1 - descent)) / 2 },
      { x: width, y: (height * (1 + descent)) / 2 },
    ]
    const line = { centerline, height }
    return { line, spread: measureInkProfile(photo, line).spread }
  }).reduce((best, candidate) => (candidate.spread < best.spread ? candidate : best))
  return fitLineToInk(photo, line)
}

/** Returns a strip of `line` with a random slant, resolution, blur, framing and stretch. */
export async function augmentLine(photo: RgbImage, line: TextLine, random: Random): Promise<Strip> {
  const shear = random.getFloat(...SHEAR_RANGE)
  const image = await degradePhoto(shearPhoto(photo, shear), random)
  const yScale = image.height / (photo.height + 2 * BORDER_PX)
  const xScale = image.width / (photo.width + 2 * BORDER_PX)
  const scaledLine = fitLineToInk(image, {
    centerline: line.centerline.map(({ x, y }) => ({
      x: (x + BORDER_PX) * xScale,
      y: (y + BORDER_PX) * yScale,
    })),
    height: line.height * yScale,
  })
  const height = scaledLine.height * random.getFloat(...HEIGHT_SCALE_RANGE)
  const start = -height * random.getFloat(...END_MARGIN_RANGE)
  const end = getLineLength(scaledLine) + height * random.getFloat(...END_MARGIN_RANGE)
  const framedLine = sliceLine({ ...scaledLine, height }, { start, end })
  const stretch = random.getFloat(...STRETCH_RANGE)
  return sampleLatinStrip(image, framedLine, { height: TRAINING_STRIP_HEIGHT_PX, stretch })
}

/** Returns `photo` sheared around its middle row, with a border in the median color of its first row. */
function shearPhoto(photo: RgbImage, shear: number): RgbImage {
  const width = photo.width + 2 * BORDER_PX
  const height = photo.height + 2 * BORDER_PX
  const rowLength = 3 * photo.width
  const firstRow = photo.data.subarray(0, rowLength)
  const paperColor = [0, 1, 2].map(channel =>
    getMedian(firstRow.filter((_, index) => index % 3 === channel))
  )
  const data = Buffer.alloc(3 * width * height, Uint8Array.from(paperColor))
  for (let row = 0; row < photo.height; row++) {
    const left = BORDER_PX + Math.round(shear * (row - photo.height / 2))
    const pixels = photo.data.subarray(row * rowLength, (row + 1) * rowLength)
    data.set(pixels, 3 * ((row + BORDER_PX) * width + left))
  }
  return { data, width, height, channels: 3 }
}

async function degradePhoto(photo: RgbImage, random: Random): Promise<RgbImage> {
  const jpeg = await sharp(photo.data, { raw: photo })
    .resize({ height: Math.round(photo.height * random.getFloat(...SIZE_SCALE_RANGE)) })
    .blur(random.getFloat(...BLUR_SIGMA_RANGE))
    .jpeg({ quality: random.getInteger(...JPEG_QUALITY_RANGE) })
    .toBuffer()
  return renderRasterImage(sharp(jpeg), 3)
}
