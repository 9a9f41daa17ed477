import type { RgbImage } from "@margent/backend/recognition/image/rasterImage"
import { MARK_STEP_WIDTH_PX } from "@margent/backend/recognition/stages/markClassification/classifyMarks"
import {
  FEATURE_CHANNEL_COUNT,
  getMarkFeatures,
} from "@margent/backend/recognition/stages/markClassification/markFeatures"
import { MARK_CLASSES } from "@margent/backend/recognition/stages/markClassification/markSpans"
import { MARK_STRIP_ROW_COUNT } from "@margent/backend/recognition/stages/markClassification/markStrip"
import type { Random } from "@margent/samples/random"

import type { LabelledStrip } from "./generateStrips"

const CROP_STEP_COUNT = 64
const CROP_WIDTH_PX = CROP_STEP_COUNT * MARK_STEP_WIDTH_PX
const FEATURE_ROW_COUNT = FEATURE_CHANNEL_COUNT * MARK_STRIP_ROW_COUNT

export interface Batch {
  /** Row-major [sample, feature, row, column]. */
  inputs: Float32Array
  /** Row-major [sample, class, step], one-hot. */
  targets: Float32Array
}

/** Returns `sample` mirrored at random and scaled along the line, as near a book's spine. */
function stretchSample(sample: LabelledStrip, random: Random): LabelledStrip {
  const { strip, classIndexes } = sample
  const stepCount = Math.round(classIndexes.length * random.getFloat(0.6, 1.2))
  const isMirrored = random.getBoolean()
  const getSourceIndex = (index: number, length: number): number =>
    Math.floor(
      ((isMirrored ? length - index - 0.5 : index + 0.5) * classIndexes.length) / stepCount
    )

  const width = stepCount * MARK_STEP_WIDTH_PX
  const data = new Uint8Array(width * strip.height * 3)
  for (let rowOffset = 0; rowOffset < 3 * width; rowOffset++) {
    const sourceOffset = 3 * getSourceIndex(Math.floor(rowOffset / 3), width) + (rowOffset % 3)
    for (let row = 0; row < strip.height; row++) {
      data[3 * row * width + rowOffset] = strip.data[3 * row * strip.width + sourceOffset]
    }
  }
  return {
    ...sample,
    strip: { ...strip, data, width },
    classIndexes: new Uint8Array(stepCount).map(
      (_, step) => classIndexes[getSourceIndex(step, stepCount)]
    ),
  }
}

/** Returns `strip` under mixed light, whose color changes along the line as at a shadow's edge. */
function applyMixedLighting(strip: RgbImage, random: Random): RgbImage {
  const warmth = random.getFloat(-1, 1) ** 3 * 0.12
  const exposure = random.getFloat(-0.12, 0.12)
  const channelGains = [warmth / 2, random.getFloat(-0.015, 0.015), -warmth]
  const edgeColumn = random.getFloat(0, strip.width)
  const edgeWidth = random.getFloat(8, 80)
  const rowLength = strip.width * 3
  const data = new Uint8ClampedArray(strip.data.length)
  for (let rowOffset = 0; rowOffset < rowLength; rowOffset++) {
    const edgeWeight = Math.tanh((Math.floor(rowOffset / 3) - edgeColumn) / edgeWidth)
    const gain = 0.9 * (1 + edgeWeight * (exposure + channelGains[rowOffset % 3]))
    for (let index = rowOffset; index < data.length; index += rowLength) {
      data[index] = strip.data[index] * gain
    }
  }
  return { ...strip, data: new Uint8Array(data.buffer) }
}

/** Returns a random crop of each sample. The padding after a short sample has no target. */
export function createBatch(samples: LabelledStrip[], random: Random): Batch {
  const inputs = new Float32Array(samples.length * FEATURE_ROW_COUNT * CROP_WIDTH_PX)
  const targets = new Float32Array(samples.length * MARK_CLASSES.length * CROP_STEP_COUNT)
  samples.forEach((sample, sampleIndex) => {
    const { strip, classIndexes } = stretchSample(sample, random)
    const features = getMarkFeatures(applyMixedLighting(strip, random), sample.paperChroma)
    const stepCount = Math.min(CROP_STEP_COUNT, classIndexes.length)
    const firstStep = random.getInteger(0, classIndexes.length - stepCount)
    for (let row = 0; row < FEATURE_ROW_COUNT; row++) {
      const start = row * strip.width + firstStep * MARK_STEP_WIDTH_PX
      const values = features.subarray(start, start + stepCount * MARK_STEP_WIDTH_PX)
      inputs.set(values, (sampleIndex * FEATURE_ROW_COUNT + row) * CROP_WIDTH_PX)
    }
    for (let step = 0; step < stepCount; step++) {
      const planeIndex = sampleIndex * MARK_CLASSES.length + classIndexes[firstStep + step]
      targets[planeIndex * CROP_STEP_COUNT + step] = 1
    }
  })
  return { inputs, targets }
}
