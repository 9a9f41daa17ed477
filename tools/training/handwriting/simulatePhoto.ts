import {
  type GreyImage,
  openRasterImage,
  renderRasterImage,
} from "@margent/backend/recognition/image/rasterImage"
import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/image/strip"
import { clampNumber } from "@margent/backend/recognition/statistics"
import type { Random } from "@margent/samples/random"
import sharp, { type Kernel } from "sharp"

import { getJitter, SAMPLE_PIXEL_COUNT, SAMPLE_WIDTH_PX, type Scene } from "./scene"

const MOTION_KERNEL_SIZE_PX = 5

/** Returns the canvas as grey levels, with a random paper level, contrast, grain and shadow. */
export function illuminateLine({ context, random }: Scene): Uint8Array {
  const { data } = context.getImageData(0, 0, SAMPLE_WIDTH_PX, STRIP_HEIGHT_PX)
  const paperLevel = random.getFloat(110, 250)
  const contrast = random.getFloat(0.45, 1)
  const shadowDepth = random.getBoolean(0.3) ? random.getFloat(0, 0.5) : 0
  const shadowEdge = random.getFloat(0, SAMPLE_WIDTH_PX)
  const shadowSteepness = getJitter(random, 0.08)
  const inkGrain = random.getBoolean(0.6) ? random.getFloat(0.1, 0.65) : 0
  const paperGrain = 0.1 * random.getFloat() ** 3
  const grain = createValueNoise(random, random.getFloat(2, 7))
  const isLightOnDark = random.getBoolean(0.02)

  const levels = new Uint8Array(SAMPLE_PIXEL_COUNT)
  for (let column = 0; column < SAMPLE_WIDTH_PX; column++) {
    const light = 1 - shadowDepth / (1 + Math.exp(shadowSteepness * (column - shadowEdge)))
    for (let index = column; index < SAMPLE_PIXEL_COUNT; index += SAMPLE_WIDTH_PX) {
      const brightness = data[4 * index] / 255
      const darkness = (isLightOnDark ? brightness : 1 - brightness) * (1 - inkGrain * grain[index])
      const paper = paperLevel * light * (1 - paperGrain * grain[index])
      levels[index] = paper * (1 - contrast * darkness)
    }
  }
  return levels
}

/** Returns a value from 0 to 1 for each pixel, interpolated between points `cellSize` apart. */
function createValueNoise(random: Random, cellSize: number): Float32Array {
  const [columnCount, rowCount] = [SAMPLE_WIDTH_PX, STRIP_HEIGHT_PX].map(
    size => Math.ceil(size / cellSize) + 1
  )
  const grid = new Float32Array(columnCount * rowCount).map(() => random.getFloat())
  const values = new Float32Array(SAMPLE_PIXEL_COUNT)
  for (let index = 0; index < values.length; index++) {
    const x = (index % SAMPLE_WIDTH_PX) / cellSize
    const y = Math.floor(index / SAMPLE_WIDTH_PX) / cellSize
    const top = Math.floor(y) * columnCount + Math.floor(x)
    const bottom = top + columnCount
    const upper = interpolateValues(grid[top], grid[top + 1], x)
    values[index] = interpolateValues(
      upper,
      interpolateValues(grid[bottom], grid[bottom + 1], x),
      y
    )
  }
  return values
}

/** Interpolates at the fractional part of `position`. */
function interpolateValues(first: number, second: number, position: number): number {
  return first + (second - first) * (position - Math.floor(position))
}

/**
 * Shifts the columns along a wave, as a centerline does that follows a curved page imperfectly.
 * A few lines are cut off by the edge of the photo, where a strip repeats the last row.
 */
export function bendLine(levels: Uint8Array, random: Random): Uint8Array {
  if (random.getBoolean(0.6)) return levels
  const amplitude = random.getFloat(1, 5)
  const frequency = (2 * Math.PI) / random.getFloat(200, 600)
  const phase = random.getFloat(0, 2 * Math.PI)
  const firstRow = random.getBoolean(0.04) ? random.getInteger(10, 22) : 0
  const lastRow = STRIP_HEIGHT_PX - 1 - (random.getBoolean(0.04) ? random.getInteger(10, 22) : 0)
  const bentLevels = new Uint8Array(SAMPLE_PIXEL_COUNT)
  for (let column = 0; column < SAMPLE_WIDTH_PX; column++) {
    const shift = amplitude * Math.sin(frequency * column + phase)
    for (let row = 0; row < STRIP_HEIGHT_PX; row++) {
      const sourceRow = clampNumber(row + shift, firstRow, lastRow)
      const upper = levels[Math.floor(sourceRow) * SAMPLE_WIDTH_PX + column]
      const lower = levels[Math.ceil(sourceRow) * SAMPLE_WIDTH_PX + column]
      bentLevels[row * SAMPLE_WIDTH_PX + column] = interpolateValues(upper, lower, sourceRow)
    }
  }
  return bentLevels
}

/** Applies a lower resolution, defocus or motion, noise, sharpening and JPEG compression. */
export async function simulateCamera(sheet: GreyImage, random: Random): Promise<GreyImage> {
  const resolution = random.getFloat(0.38, 1.25)
  const lens = openRasterImage(sheet).resize(Math.round(sheet.width * resolution))
  if (random.getBoolean(0.5)) {
    lens.blur({ sigma: 0.4 + 1.5 * resolution * random.getFloat() ** 2, minAmplitude: 0.05 })
  }
  if (resolution > 0.6 && random.getBoolean(0.15)) lens.convolve(createMotionKernel(random))
  const sensorImage = await renderRasterImage(lens, 1)

  const noiseAmplitude = 10 * random.getFloat() ** 2
  const data = sensorImage.data.map(level =>
    clampNumber(level + random.getFloat(-noiseAmplitude, noiseAmplitude), 0, 255)
  )
  const processor = openRasterImage({ ...sensorImage, data })
  if (random.getBoolean(0.45)) processor.sharpen({ sigma: random.getFloat(0.6, 2.5) })
  const jpeg = await processor.jpeg({ quality: random.getInteger(45, 95) }).toBuffer()
  const options = { fit: "fill", kernel: "linear" } as const
  return renderRasterImage(sharp(jpeg).resize(sheet.width, sheet.height, options), 1)
}

/** Returns a line through the kernel's center at a random angle. */
function createMotionKernel(random: Random): Kernel {
  const size = MOTION_KERNEL_SIZE_PX
  const angle = random.getFloat(0, Math.PI)
  const kernel = Array.from({ length: size * size }, (_, index) => {
    const [x, y] = [index % size, Math.floor(index / size)].map(value => value - (size - 1) / 2)
    return Math.max(0, 1 - Math.abs(x * Math.sin(angle) - y * Math.cos(angle)))
  })
  return { width: size, height: size, kernel }
}
