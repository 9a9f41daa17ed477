import { INK_STEP_WIDTH_PX } from "@margent/backend/recognition/stages/inkClassification/inkNetworks"
import { INK_CLASSES } from "@margent/backend/recognition/stages/inkClassification/inkSpans"
import type { GreyImage } from "@margent/backend/recognition/image/rasterImage"
import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/image/strip"

import { drawLine, type LabelledSpan } from "./drawLine"
import { SAMPLE_PIXEL_COUNT, SAMPLE_WIDTH_PX, type Scene } from "./scene"
import { bendLine, illuminateLine, simulateCamera } from "./simulatePhoto"

export const SAMPLE_STEP_COUNT = SAMPLE_WIDTH_PX / INK_STEP_WIDTH_PX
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
