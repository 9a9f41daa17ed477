import { type InferenceSession, Tensor } from "onnxruntime-node"

import type { TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import type { Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import { getWeightPath } from "../../weights/weightPath"
import { FEATURE_CHANNEL_COUNT, getMarkFeatures } from "./markFeatures"
import { type MarkSpan, type MarkStep, segmentMarks } from "./markSpans"
import { mapColumnToOffset, sampleMarkStrip, type UnderlineSide } from "./markStrip"
import type { Chroma } from "./paperColor"

/** Written by tools/training/marks. It reads pixels, so it serves every model set. */
const MARK_CLASSIFIER_PATH = getWeightPath("markClassifier.onnx")
/** Strip columns for each output step of the classifier. */
export const MARK_STEP_WIDTH_PX = 2

export interface MarkedSpansInput {
  image: RgbImage
  lines: TextLine[]
  underlineSide: UnderlineSide
  paperChroma: Chroma
}

async function classifyMarkStrip(
  strip: RgbImage,
  paperChroma: Chroma,
  session: InferenceSession
): Promise<MarkStep[]> {
  const shape = [1, FEATURE_CHANNEL_COUNT, strip.height, strip.width]
  const { probabilities } = await session.run({
    input: new Tensor(getMarkFeatures(strip, paperChroma), shape),
  })
  const data = probabilities.data as Float32Array
  const stepCount = probabilities.dims[3]
  return Array.from({ length: stepCount }, (_, index) => ({
    none: data[index],
    highlight: data[stepCount + index],
    underline: data[2 * stepCount + index],
    farUnderline: data[3 * stepCount + index],
    rule: data[4 * stepCount + index],
  }))
}

/** Returns, for each line, the spans that may be highlighted or underlined. */
export async function findMarkedSpans(
  { image, lines, underlineSide, paperChroma }: MarkedSpansInput,
  models: Models
): Promise<MarkSpan[][]> {
  const session = await models.getSession(MARK_CLASSIFIER_PATH)
  const spansByLine: MarkSpan[][] = []
  for (const line of lines) {
    const strip = sampleMarkStrip(image, line, underlineSide)
    const steps = await classifyMarkStrip(strip, paperChroma, session)
    const spans = segmentMarks(steps).map(span => {
      // A strip whose underlines lie at a negative depth runs against its line.
      const offsets = [span.start, span.end].map(step =>
        mapColumnToOffset(line, strip, step * MARK_STEP_WIDTH_PX)
      )
      return { ...span, start: Math.min(...offsets), end: Math.max(...offsets) }
    })
    spansByLine.push(spans)
  }
  return spansByLine
}

export const findMarkedSpansTask = defineTask(import.meta.url, findMarkedSpans)
