import { getBoundingRectangle, type ImagePoint } from "../../geometry/coordinates"
import { mapPointsToFrame } from "../../geometry/readingFrame"
import { getLineAngle, mapLineToImage, type TextLine } from "../../geometry/textLine"
import { roundToNetworkStride } from "../../image/networkSize"
import {
  type GreyImage,
  openRasterImage,
  renderRasterImage,
  type RgbImage,
} from "../../image/rasterImage"
import { sampleGreyStrip } from "../../image/strip"
import type { Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import { getQuantile } from "../../statistics"
import { runDetector } from "../detection/runDetector"
import type { InkBlock } from "./inkBlocks"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.detectBlockRows

/** Pixels per sample of the paper level. */
const PAPER_SAMPLE_SIZE_PX = 4
/** In samples. Wider than a pen stroke, so that the median is paper. */
const PAPER_WINDOW_SIZE = 7
/** Sorting every pixel would take a third as long as the detector. */
const INK_SAMPLE_INTERVAL_PX = 7

export interface BlockRowsInput {
  /** The photo without its print. */
  image: RgbImage
  block: InkBlock
  /** The direction in which rows are sought, in radians. */
  angle: number
  /** That of the print, which sets the scale. */
  lineHeight: number
}

/** Turns `block` level, darkens its ink, and returns the rows that the line detector finds there. */
export async function detectBlockRows(input: BlockRowsInput, models: Models): Promise<TextLine[]> {
  const frame = getBlockFrame(input)
  const scale = thresholds.lineHeightPx / input.lineHeight
  const crop = sampleGreyStrip(input.image, frame, { height: Math.round(scale * frame.height) })
  const region = { left: 0, top: 0, width: crop.width, height: crop.height }
  const [width, height] = [crop.width, crop.height].map(roundToNetworkStride)
  const pipeline = openRasterImage(await normalizeInk(crop)).resize(width, height, { fit: "fill" })
  const resizedImage = await renderRasterImage(pipeline, 3)
  const lines = await runDetector({ resizedImage, region }, models)

  const mapToImage = ({ x, y }: ImagePoint): ImagePoint =>
    mapLineToImage(frame, {
      offset: x * crop.columnSize,
      depth: (y - crop.height / 2) * crop.rowSize,
    })
  return lines
    .filter(line => Math.abs(getLineAngle(line)) <= thresholds.maxRowAngle)
    .map(line => ({
      centerline: line.centerline.map(mapToImage),
      height: thresholds.heightRatio * line.height * crop.rowSize,
    }))
}

export const detectBlockRowsTask = defineTask(import.meta.url, detectBlockRows, () => "detector")

/** Returns the rectangle at `angle` around `block`, as a straight line. */
function getBlockFrame({ block, angle, lineHeight }: BlockRowsInput): TextLine {
  const { left, top, width, height } = getBoundingRectangle(mapPointsToFrame(block, angle))
  const margin = thresholds.margin * lineHeight
  const ends = [left - margin, left + width + margin].map(x => ({ x, y: top + height / 2 }))
  return { centerline: mapPointsToFrame(ends, -angle), height: height + 2 * margin }
}

/** Returns the ink of `crop` on white, as dark as print even if it is faint pencil. */
async function normalizeInk(crop: GreyImage): Promise<GreyImage> {
  const paper = await estimatePaper(crop)
  const absorptions = new Float32Array(crop.data.length)
  for (let index = 0; index < absorptions.length; index++) {
    const transmission = (crop.data[index] + 1) / (paper.data[index] + 1)
    absorptions[index] = 1 - transmission - thresholds.noiseAbsorption
  }
  const samples = new Float32Array(Math.ceil(absorptions.length / INK_SAMPLE_INTERVAL_PX)).map(
    (_, index) => absorptions[index * INK_SAMPLE_INTERVAL_PX]
  )
  const inkAbsorption = Math.max(
    getQuantile(samples, thresholds.inkQuantile),
    thresholds.minInkAbsorption
  )
  const levels = new Uint8ClampedArray(absorptions.length)
  for (let index = 0; index < levels.length; index++) {
    levels[index] = 255 * (1 - absorptions[index] / inkAbsorption)
  }
  return { ...crop, data: new Uint8Array(levels.buffer) }
}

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
