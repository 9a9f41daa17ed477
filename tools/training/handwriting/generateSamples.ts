import { INK_STEP_WIDTH_PX } from "@margent/backend/recognition/handwriting/inkNetworks"
import { INK_CLASSES } from "@margent/backend/recognition/handwriting/inkSpans"
import {
  type GreyImage,
  openRasterImage,
  renderRasterImage,
} from "@margent/backend/recognition/image/rasterImage"
import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/lines/strip"
import { clampNumber } from "@margent/backend/recognition/statistics"
import type { Random } from "@margent/samples/random"
import sharp from "sharp"

import { drawLine, type LabelledSpan, SAMPLE_WIDTH_PX } from "./drawLine"
import { getJitter, type Scene } from "./scene"

export const SAMPLE_STEP_COUNT = SAMPLE_WIDTH_PX / INK_STEP_WIDTH_PX
export const SAMPLE_PIXEL_COUNT = SAMPLE_WIDTH_PX * STRIP_HEIGHT_PX
/** Lines that share one simulated camera, because each sharp pipeline has a fixed cost. */
const LINES_PER_SHEET = 16

export interface Sample {
  strip: GreyImage
  /** For each time step, an index into `INK_CLASSES`. */
  classIndexes: number[]
}

export async function generateSamples(scene: Scene, sampleCount: number): Promise<Sample[]> {
  const samples: Sample[] = []
  while (samples.length < sampleCount) samples.push(...(await generateSheet(scene)))
  return samples
}

async function generateSheet(scene: Scene): Promise<Sample[]> {
  const data = new Uint8Array(LINES_PER_SHEET * SAMPLE_PIXEL_COUNT)
  const spansByLine = Array.from({ length: LINES_PER_SHEET }, (_, lineIndex) => {
    const spans = drawLine(scene)
    data.set(bendLine(illuminateLine(scene), scene.random), lineIndex * SAMPLE_PIXEL_COUNT)
    return spans
  })
  const height = LINES_PER_SHEET * STRIP_HEIGHT_PX
  const sheet: GreyImage = { data, width: SAMPLE_WIDTH_PX, height, channels: 1 }
  const photo = await simulateCamera(sheet, scene.random)
  return spansByLine.map((spans, lineIndex) => {
    const start = lineIndex * SAMPLE_PIXEL_COUNT
    const pixels = photo.data.subarray(start, start + SAMPLE_PIXEL_COUNT)
    const classIndexes = getClassIndexes(spans)
    // A line that runs up a margin is detected in the opposite direction.
    if (scene.random.getBoolean(0.05)) {
      pixels.reverse()
      classIndexes.reverse()
    }
    return { strip: { ...photo, data: pixels, height: STRIP_HEIGHT_PX }, classIndexes }
  })
}

/** Returns the canvas as grey levels, with a random paper level, contrast, grain and shadow. */
function illuminateLine({ context, random }: Scene): Uint8Array {
  const { data } = context.getImageData(0, 0, SAMPLE_WIDTH_PX, STRIP_HEIGHT_PX)
  const paperLevel = random.getFloat(110, 250)
  const contrast = random.getFloat(0.35, 1)
  const shadowDepth = random.getBoolean(0.3) ? random.getFloat(0, 0.5) : 0
  const shadowEdge = random.getFloat(0, SAMPLE_WIDTH_PX)
  const shadowSteepness = getJitter(random, 0.08)
  const inkGrain = random.getBoolean(0.35) ? random.getFloat(0.2, 0.7) : 0
  const isLightOnDark = random.getBoolean(0.02)

  const levels = new Uint8Array(SAMPLE_PIXEL_COUNT)
  for (let column = 0; column < SAMPLE_WIDTH_PX; column++) {
    const light = 1 - shadowDepth / (1 + Math.exp(shadowSteepness * (column - shadowEdge)))
    for (let index = column; index < SAMPLE_PIXEL_COUNT; index += SAMPLE_WIDTH_PX) {
      const brightness = data[4 * index] / 255
      let darkness = isLightOnDark ? brightness : 1 - brightness
      if (darkness > 0 && inkGrain > 0) darkness *= 1 - random.getFloat(0, inkGrain)
      levels[index] = paperLevel * light * (1 - contrast * darkness)
    }
  }
  return levels
}

/** Shifts the columns along a wave, as a centerline does that follows a curved page imperfectly. */
function bendLine(levels: Uint8Array, random: Random): Uint8Array {
  if (random.getBoolean(0.6)) return levels
  const amplitude = random.getFloat(1, 6)
  const frequency = (2 * Math.PI) / random.getFloat(200, 600)
  const phase = random.getFloat(0, 2 * Math.PI)
  const bentLevels = new Uint8Array(SAMPLE_PIXEL_COUNT)
  for (let column = 0; column < SAMPLE_WIDTH_PX; column++) {
    const shift = amplitude * Math.sin(frequency * column + phase)
    for (let row = 0; row < STRIP_HEIGHT_PX; row++) {
      const sourceRow = clampNumber(row + shift, 0, STRIP_HEIGHT_PX - 1)
      const upper = levels[Math.floor(sourceRow) * SAMPLE_WIDTH_PX + column]
      const lower = levels[Math.ceil(sourceRow) * SAMPLE_WIDTH_PX + column]
      bentLevels[row * SAMPLE_WIDTH_PX + column] = upper + (lower - upper) * (sourceRow % 1)
    }
  }
  return bentLevels
}

/** Applies a lower resolution, defocus, sensor noise, sharpening and JPEG compression. */
async function simulateCamera(sheet: GreyImage, random: Random): Promise<GreyImage> {
  const resolution = random.getFloat(0.4, 1.3)
  const lens = openRasterImage(sheet).resize(Math.round(sheet.width * resolution))
  if (random.getBoolean(0.45)) lens.blur({ sigma: random.getFloat(0.4, 1), minAmplitude: 0.05 })
  const sensorImage = await renderRasterImage(lens, 1)

  const noiseAmplitude = 10 * random.getFloat() ** 2
  const data = sensorImage.data.map(level =>
    clampNumber(level + random.getFloat(-noiseAmplitude, noiseAmplitude), 0, 255)
  )
  const processor = openRasterImage({ ...sensorImage, data })
  if (random.getBoolean(0.4)) processor.sharpen({ sigma: random.getFloat(0.6, 2) })
  const jpeg = await processor.jpeg({ quality: random.getInteger(45, 95) }).toBuffer()
  const options = { fit: "fill", kernel: "linear" } as const
  return renderRasterImage(sharp(jpeg).resize(sheet.width, sheet.height, options), 1)
}

/** A gap between two spans of one class is a word space, and so belongs to that class. */
function getClassIndexes(spans: LabelledSpan[]): number[] {
  return Array.from({ length: SAMPLE_STEP_COUNT }, (_, stepIndex) => {
    const x = (stepIndex + 0.5) * INK_STEP_WIDTH_PX
    const span = spans.find(({ inkClass, left, right }, spanIndex) => {
      const nextSpan = spans.at(spanIndex + 1)
      const isContinued = nextSpan?.inkClass === inkClass && nextSpan.left - right < STRIP_HEIGHT_PX
      return x >= left && x < (isContinued ? nextSpan.left : right)
    })
    return INK_CLASSES.indexOf(span?.inkClass ?? "other")
  })
}
