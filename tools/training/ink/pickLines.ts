import type { ImagePoint } from "@margent/backend/recognition/geometry/coordinates"
import { extendLine, scaleHeight } from "@margent/backend/recognition/geometry/lineGeometry"
import {
  getLineLength,
  reverseLine,
  type TextLine,
} from "@margent/backend/recognition/geometry/textLine"
import type { TaskRunner } from "@margent/backend/recognition/runtime/task"
import { detectLines } from "@margent/backend/recognition/stages/detection/detectLines"
import type { SegmentedImage } from "@margent/backend/recognition/stages/remarks/classifyInk"
import { INK_CLASSES } from "@margent/backend/recognition/stages/remarks/inkHead"
import { traceRows } from "@margent/backend/recognition/stages/remarks/traceRows"
import { getProbability } from "@margent/backend/recognition/stages/segmentation/pageMaps"
import { segmentPage } from "@margent/backend/recognition/stages/segmentation/segmentPage"
import type { Random } from "@margent/samples/random"

import { labelSteps } from "./labeledSamples"

/** Lower lines are less legible than those of any photo. */
const MIN_LINE_HEIGHT_PX = 15
const MAX_STRAY_LINE_HEIGHT_PX = 60
const DETECTOR_SIZE_PX = 320
/** Limits the share of plain print. */
const MAX_PRINTED_LINE_COUNT = 4
/** Many candidates give a line through a pen stroke, and few give one through grain or any text. */
const STRAY_CANDIDATE_COUNTS = [300, 100, 1]
/** Wider than half a pen stroke. */
const CONTRAST_DISTANCE_PX = 6

/** Returns lines like those that the backend classifies, among them its networks' mistakes. */
export async function pickLines(
  sample: SegmentedImage,
  runner: TaskRunner,
  random: Random
): Promise<TextLine[]> {
  const { image } = sample
  const isLegible = (line: TextLine): boolean => line.height >= MIN_LINE_HEIGHT_PX
  const hasHandwriting = (line: TextLine): boolean =>
    labelSteps(sample, line, Math.ceil(getLineLength(line) / line.height)).includes(
      INK_CLASSES.indexOf("handwriting")
    )
  const lines = (await detectLines(image, runner, { longEdge: DETECTOR_SIZE_PX })).filter(isLegible)
  const printedLines = lines.filter(line => !hasHandwriting(line))
  const rows = traceRows({ maps: await segmentPage(image, runner), imageSize: image })
    .map(row => extendLine(scaleHeight(row, random.getFloat(0.9, 1.4)), 0.7))
    .filter(row => isLegible(row) && (!hasHandwriting(row) || random.getBoolean(0.4)))
  return [
    ...printedLines.filter(() => random.getBoolean(MAX_PRINTED_LINE_COUNT / printedLines.length)),
    ...lines.filter(hasHandwriting),
    ...rows,
    ...STRAY_CANDIDATE_COUNTS.map(count => pickStrayLine(sample, count, random)),
  ].map(line => (random.getBoolean(0.1) ? reverseLine(line) : line))
}

/** Returns a short line through the darkest of some random pixels that are not text. */
function pickStrayLine(sample: SegmentedImage, candidateCount: number, random: Random): TextLine {
  const [{ x, y }] = Array.from({ length: candidateCount }, () => {
    const [x, y] = [sample.image.width, sample.image.height].map(size =>
      random.getInteger(CONTRAST_DISTANCE_PX, size - CONTRAST_DISTANCE_PX - 1)
    )
    return { x, y, contrast: getStrayContrast(sample, { x, y }) }
  }).sort((first, second) => second.contrast - first.contrast)
  const height = random.getLogFloat(MIN_LINE_HEIGHT_PX, MAX_STRAY_LINE_HEIGHT_PX)
  const angle = random.getBoolean() ? 0 : random.getFloat(-Math.PI, Math.PI)
  const centerline = [-1.5, 1.5].map(offset => ({
    x: x + offset * height * Math.cos(angle),
    y: y + offset * height * Math.sin(angle),
  }))
  return { centerline, height }
}

/** Returns how much darker a pixel is than those beside it, or 0 if it is text. */
function getStrayContrast({ image, maps }: SegmentedImage, { x, y }: ImagePoint): number {
  const point = { x: x / image.width, y: y / image.height }
  if (getProbability(maps, "print", point) + getProbability(maps, "handwriting", point) > 0)
    return 0
  const [left, level, right] = [-1, 0, 1].map(
    side => image.data[3 * (y * image.width + x + side * CONTRAST_DISTANCE_PX) + 1]
  )
  return Math.min(left, right) - level
}
