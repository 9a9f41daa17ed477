import { join } from "node:path"

import { getQuantile } from "@margent/backend/recognition/statistics"
import sharp from "sharp"

import type { LineLabel } from "../common/lineLabels"
import type { OpacityImage } from "./scene"

/** The ink of one handwritten line. Lengths are in its pixels. */
export interface PhotographedLine extends OpacityImage {
  /** The middle of the writing is at y = `centerY` + `slope` * x. */
  centerY: number
  slope: number
  /** From the ascenders to the descenders. */
  writingHeight: number
  strokeWidth: number
  /** The last column of each gap in the ink, where the line can be cut. */
  gapColumns: number[]
}

/** Wider than any stroke, so that the median is the paper. */
const PAPER_WINDOW_PX = 7
const PAPER_DOWNSCALE = 4
const INK_QUANTILE = 0.98
const PIXEL_SAMPLING_INTERVAL = 23
/** Darkness below this fraction of the ink's is the grain of the paper. */
const GRAIN_RATIO = 0.2
/** A longer horizontal run of ink is a rule or an underline. */
const MAX_RUN_LENGTH_PX = 80
/** Narrower characters mean that the crop holds parts of other lines. */
const MIN_CHARACTER_WIDTH_PX = 16
const HEIGHT_PER_DEVIATION = 4.8

/** Removes the paper. Otherwise its grain would tell handwriting from the generated print. */
async function extractInk(path: string): Promise<OpacityImage> {
  const { data, info } = await sharp(path).greyscale().raw().toBuffer({ resolveWithObject: true })
  const { width, height } = info
  const paperWidth = Math.ceil(width / PAPER_DOWNSCALE)
  const paper = await sharp(data, { raw: info })
    .resize(paperWidth, Math.ceil(height / PAPER_DOWNSCALE), { fit: "fill" })
    .median(PAPER_WINDOW_PX)
    .greyscale()
    .raw()
    .toBuffer()
  const getDarkness = (index: number): number => {
    const row = Math.floor(index / width / PAPER_DOWNSCALE)
    const column = Math.floor((index % width) / PAPER_DOWNSCALE)
    return 1 - data[index] / (paper[row * paperWidth + column] + 1)
  }
  const samples = Array.from({ length: data.length / PIXEL_SAMPLING_INTERVAL }, (_, index) =>
    getDarkness(index * PIXEL_SAMPLING_INTERVAL)
  )
  const inkDarkness = getQuantile(samples, INK_QUANTILE)
  const opacities = new Uint8ClampedArray(data.length)
  for (let index = 0; index < data.length; index++) {
    opacities[index] = (255 * (getDarkness(index) / inkDarkness - GRAIN_RATIO)) / (1 - GRAIN_RATIO)
  }
  return { opacities, width, height }
}

/** Erases the ink that reaches in from the lines above and below, and ends short of the middle. */
function eraseAdjacentLines({ opacities, width, height }: OpacityImage): void {
  const isVisited = new Uint8Array(opacities.length)
  for (let x = 0; x < 2 * width; x++) {
    const start = x < width ? x : opacities.length - 2 * width + x
    if (isVisited[start] || opacities[start] === 0) continue
    const component = [start]
    for (const index of component) {
      for (const neighbor of [index - 1, index + 1, index - width, index + width]) {
        if (!opacities[neighbor] || isVisited[neighbor]) continue
        isVisited[neighbor] = 1
        component.push(neighbor)
      }
    }
    if (component.some(index => Math.abs(index / width - height / 2) < height / 8)) continue
    for (const index of component) opacities[index] = 0
  }
}

function containsRule({ opacities, width }: OpacityImage): boolean {
  let runLength = 0
  for (let index = width; index < opacities.length; index++) {
    runLength = opacities[index] + opacities[index - width] > 40 ? runLength + 1 : 0
    if (runLength > MAX_RUN_LENGTH_PX) return true
  }
  return false
}

/** Fits a straight line to the ink by least squares, and measures the ink around it. */
function measureLine(ink: OpacityImage): PhotographedLine {
  const { opacities, width } = ink
  const columnMasses = new Float32Array(width)
  const sums = { mass: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0, outline: 0 }
  for (let index = width; index < opacities.length; index++) {
    const mass = opacities[index]
    if (mass + opacities[index - 1] + opacities[index - width] === 0) continue
    const [x, y] = [index % width, Math.floor(index / width)]
    sums.outline += Math.hypot(mass - opacities[index - 1], mass - opacities[index - width])
    columnMasses[x] += mass
    sums.mass += mass
    sums.x += mass * x
    sums.y += mass * y
    sums.xx += mass * x * x
    sums.xy += mass * x * y
    sums.yy += mass * y * y
  }
  const [meanX, meanY] = [sums.x / sums.mass, sums.y / sums.mass]
  const covariance = sums.xy / sums.mass - meanX * meanY
  const slope = covariance / (sums.xx / sums.mass - meanX ** 2)
  const deviation = Math.sqrt(sums.yy / sums.mass - meanY ** 2 - slope * covariance)
  return {
    ...ink,
    centerY: meanY - slope * meanX,
    slope,
    writingHeight: HEIGHT_PER_DEVIATION * deviation,
    strokeWidth: (2 * sums.mass) / sums.outline,
    gapColumns: [
      0,
      ...[...columnMasses.keys()].filter(x => columnMasses[x] < 128 && columnMasses[x + 1] >= 128),
      width,
    ],
  }
}

/** Returns the clean lines among `labels`, grouped by the page that they come from. */
export async function loadWriters(
  directory: string,
  labels: LineLabel[]
): Promise<PhotographedLine[][]> {
  const linesByPage = new Map<string, PhotographedLine[]>()
  for (const { file, page, text } of labels) {
    if (!/\p{Letter}{2}/u.test(text)) continue
    const ink = await extractInk(join(directory, file))
    if (ink.width < MIN_CHARACTER_WIDTH_PX * text.length || containsRule(ink)) continue
    eraseAdjacentLines(ink)
    linesByPage.set(page, [...(linesByPage.get(page) ?? []), measureLine(ink)])
  }
  return [...linesByPage.values()]
}
