import { join } from "node:path"

import { getInkDensity } from "@margent/backend/recognition/image/inkDensity"
import { renderRasterImage } from "@margent/backend/recognition/image/rasterImage"
import { clampNumber, getQuantile } from "@margent/backend/recognition/statistics"
import { type Canvas, createCanvas, ImageData } from "@napi-rs/canvas"
import sharp from "sharp"

import { type LineLabel, readLineLabels } from "../common/lineLabels"

/** Ink covers less than a third of a line, and its darkest part more than a hundredth. */
const PAPER_QUANTILE = 0.65
const INK_QUANTILE = 0.99
const PIXEL_SAMPLING_INTERVAL = 13

export async function loadPhotographedLines(
  directory: string
): Promise<Record<"training" | "validation", Canvas[]>> {
  const { training, validation } = await readLineLabels(directory)
  const loadLines = (labels: LineLabel[]): Promise<Canvas[]> =>
    Promise.all(labels.map(({ file }) => extractInk(join(directory, file))))
  return { training: await loadLines(training), validation: await loadLines(validation) }
}

/** Removes the paper. Otherwise its grain would tell handwriting from the generated print. */
async function extractInk(path: string): Promise<Canvas> {
  const image = await renderRasterImage(sharp(path), 1)
  const densities = getInkDensity(image)
  const sampledDensities = densities.filter((_, index) => index % PIXEL_SAMPLING_INTERVAL === 0)
  const paperDensity = getQuantile(sampledDensities, PAPER_QUANTILE)
  const inkDensity = getQuantile(sampledDensities, INK_QUANTILE)
  const pixels = new Uint8ClampedArray(4 * densities.length)
  densities.forEach((density, index) => {
    const opacity = (density - paperDensity) / (inkDensity - paperDensity)
    pixels[4 * index + 3] = 255 * clampNumber(opacity, 0, 1)
  })
  const canvas = createCanvas(image.width, image.height)
  canvas.getContext("2d").putImageData(new ImageData(pixels, image.width, image.height), 0, 0)
  return canvas
}
