import { openRasterImage, renderRasterImage, type RgbImage } from "../image/rasterImage"
import { getLineFrame, getLineLength, type TextLine } from "../lines/textLine"
import { clampNumber } from "../statistics"
import { convertToGrey } from "./inkDensity"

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

/** Returns the ink of `image` outside `printedLines`, darkened, on evenly white paper. */
export async function erasePrint({ image, printedLines }: ErasureInput): Promise<RgbImage> {
  const { width, height } = image
  const greyImage = convertToGrey(image)
  const [sampleWidth, sampleHeight] = [width, height].map(size =>
    Math.max(PAPER_WINDOW_SIZE, Math.round(size / PAPER_SAMPLE_SIZE_PX))
  )
  const options = { fit: "fill", kernel: "linear" } as const
  const samples = await renderRasterImage(
    openRasterImage(greyImage).resize(sampleWidth, sampleHeight, options).median(PAPER_WINDOW_SIZE),
    1
  )
  const paper = await renderRasterImage(openRasterImage(samples).resize(width, height, options), 1)

  const data = new Uint8Array(image.data.length)
  for (let index = 0; index < width * height; index++) {
    const absorption = 1 - (greyImage.data[index] + 1) / (paper.data[index] + 1)
    const level = 255 * clampNumber(1 - CONTRAST_GAIN * (absorption - NOISE_ABSORPTION), 0, 1)
    for (let channel = 0; channel < 3; channel++) data[3 * index + channel] = level
  }
  const inkImage = { ...image, data }
  for (const line of printedLines) eraseLine(inkImage, line)
  return inkImage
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
