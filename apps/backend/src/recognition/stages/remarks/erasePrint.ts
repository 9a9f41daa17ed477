import { scaleLine } from "../../geometry/lineGeometry"
import { getLineFrame, getLineLength, type TextLine } from "../../geometry/textLine"
import { convertToGrey } from "../../image/inkDensity"
import {
  type GreyImage,
  openRasterImage,
  renderRasterImage,
  type RgbImage,
} from "../../image/rasterImage"
import { defineTask } from "../../runtime/task"
import { clampNumber } from "../../statistics"

/** Larger than for detecting print, because margin notes are often smaller. */
export const INK_IMAGE_LONG_EDGE_PX = 1120
/** Pixels per sample of the paper level. */
const PAPER_SAMPLE_SIZE_PX = 4
/** In samples. Wider than a pen stroke, so that the median is paper. */
const PAPER_WINDOW_SIZE = 7
/** Fraction of the paper's light that grain and most show-through absorb. */
const NOISE_ABSORPTION = 0.03
/** Makes a thin pencil stroke as dark as print. */
const CONTRAST_GAIN = 3.5

export interface ErasureInput {
  image: RgbImage
  printedLines: TextLine[]
}

/** Returns the ink of `image` outside `printedLines`, resized and darkened, on white. */
export async function erasePrint({ image, printedLines }: ErasureInput): Promise<RgbImage> {
  const pipeline = openRasterImage(image).resize(INK_IMAGE_LONG_EDGE_PX, INK_IMAGE_LONG_EDGE_PX, {
    fit: "inside",
  })
  const greyImage = convertToGrey(await renderRasterImage(pipeline, 3))
  const { width, height } = greyImage
  const paper = await estimatePaper(greyImage)

  const data = new Uint8Array(3 * width * height)
  for (let index = 0; index < width * height; index++) {
    const absorption = 1 - (greyImage.data[index] + 1) / (paper.data[index] + 1)
    const level = 255 * clampNumber(1 - CONTRAST_GAIN * (absorption - NOISE_ABSORPTION), 0, 1)
    for (let channel = 0; channel < 3; channel++) data[3 * index + channel] = level
  }
  const inkImage: RgbImage = { data, width, height, channels: 3 }
  for (const line of printedLines) eraseLine(inkImage, scaleLine(line, width / image.width))
  return inkImage
}

export const erasePrintTask = defineTask(import.meta.url, erasePrint)

/** Returns `image` without its ink. */
async function estimatePaper(image: GreyImage): Promise<GreyImage> {
  const { width, height } = image
  const [sampleWidth, sampleHeight] = [width, height].map(size =>
    Math.max(PAPER_WINDOW_SIZE, Math.round(size / PAPER_SAMPLE_SIZE_PX))
  )
  const options = { fit: "fill", kernel: "linear" } as const
  const samples = await renderRasterImage(
    openRasterImage(image).resize(sampleWidth, sampleHeight, options).median(PAPER_WINDOW_SIZE),
    1
  )
  return renderRasterImage(openRasterImage(samples).resize(width, height, options), 1)
}

function eraseLine({ data, width, height }: RgbImage, line: TextLine): void {
  // Below the inverse of a pixel's diagonal, so that a slanted line leaves no holes.
  const increment = 0.7
  const length = getLineLength(line)
  for (let offset = 0; offset <= length; offset += increment) {
    const { origin, direction } = getLineFrame(line, offset)
    for (let depth = -line.height / 2; depth <= line.height / 2; depth += increment) {
      const x = clampNumber(Math.floor(origin.x - direction.y * depth), 0, width - 1)
      const y = clampNumber(Math.floor(origin.y + direction.x * depth), 0, height - 1)
      for (let channel = 0; channel < 3; channel++) data[3 * (y * width + x) + channel] = 255
    }
  }
}
