import { getDistance, type ImagePoint } from "@margent/backend/recognition/geometry/coordinates"
import { renderRasterImage, type RgbImage } from "@margent/backend/recognition/image/rasterImage"
import type { Strip } from "@margent/backend/recognition/image/strip"
import {
  getLineFrame,
  mapImageToLine,
  type TextLine,
} from "@margent/backend/recognition/geometry/textLine"
import { MARK_STEP_WIDTH_PX } from "@margent/backend/recognition/stages/markClassification/classifyMarks"
import { MARK_CLASSES } from "@margent/backend/recognition/stages/markClassification/markSpans"
import {
  mapColumnToOffset,
  sampleMarkStrip,
} from "@margent/backend/recognition/stages/markClassification/markStrip"
import {
  type Chroma,
  estimatePaperChroma,
} from "@margent/backend/recognition/stages/markClassification/paperColor"
import { containsChinese } from "@margent/samples/fonts"
import { generatePage } from "@margent/samples/generatePage"
import { createRandom, type Random } from "@margent/samples/random"
import type { GeneratedPage, SheetLine, SheetRectangle } from "@margent/samples/types"
import sharp from "sharp"

import { drawDistractors } from "./drawDistractors"
import { drawRandomMarks, type LabelledBox } from "./drawRandomMarks"
import { createPageOptions } from "./randomPage"

/** The ranges, in em, of the detectors' line heights and of their centerlines' shift. */
const LINE_HEIGHT_RANGE = [0.85, 1.75] as const
const SHIFT_RANGES = { english: [-0.12, 0.1], chinese: [-0.08, 0.16] } as const
const CENTERLINE_STEP_EM = 2.5

export interface LabelledStrip {
  strip: RgbImage
  paperChroma: Chroma
  /** An index into MARK_CLASSES for each output step. */
  classIndexes: Uint8Array
}

/** Returns the photo position `offsetEm` from the start of `box` and `shiftEm` from its axis. */
function projectBoxPoint(
  page: GeneratedPage,
  { box, isVertical }: Pick<SheetLine, "box" | "isVertical">,
  offsetEm: number,
  shiftEm: number
): ImagePoint {
  const { x, y } = page.projectPoint(
    isVertical
      ? { x: box.x + (0.5 + shiftEm) * box.width, y: box.y + offsetEm * box.width }
      : { x: box.x + offsetEm * box.height, y: box.y + (0.5 + shiftEm) * box.height }
  )
  return { x: x * page.width, y: y * page.height }
}

function getLengthEm({ width, height }: SheetRectangle, isVertical: boolean): number {
  return isVertical ? height / width : width / height
}

/** Returns `line` with a detector's errors in height, position and ends. */
function simulateDetection(page: GeneratedPage, line: SheetLine, random: Random): TextLine {
  const start = -random.getFloat(0.05, 0.5)
  const length = getLengthEm(line.box, line.isVertical) + random.getFloat(0.05, 0.5) - start
  const stepCount = Math.ceil(length / CENTERLINE_STEP_EM)
  const [minShift, maxShift] = SHIFT_RANGES[containsChinese(line.text) ? "chinese" : "english"]
  const shift = random.getFloat(minShift, maxShift)
  const centerline = Array.from({ length: stepCount + 1 }, (_, index) => {
    const offsetEm = start + (length * index) / stepCount
    return projectBoxPoint(page, line, offsetEm, shift + random.getFloat(-0.05, 0.05))
  })
  const em = getDistance(projectBoxPoint(page, line, 0, 0), projectBoxPoint(page, line, 0, 1))
  return { centerline, height: random.getFloat(...LINE_HEIGHT_RANGE) * em }
}

function getClassIndexes(
  page: GeneratedPage,
  line: TextLine,
  labels: LabelledBox[],
  strip: Strip
): Uint8Array {
  const spans = labels.map(({ box, markClass, line: { isVertical } }) => {
    const [start, end] = [0, getLengthEm(box, isVertical)].map(
      offsetEm =>
        mapImageToLine(line, projectBoxPoint(page, { box, isVertical }, offsetEm, 0)).offset
    )
    return { start, end, markClass }
  })
  return Uint8Array.from({ length: Math.floor(strip.width / MARK_STEP_WIDTH_PX) }, (_, index) => {
    const offset = mapColumnToOffset(line, strip, (index + 0.5) * MARK_STEP_WIDTH_PX)
    const { x, y } = getLineFrame(line, offset).origin
    const isVisible = x >= 0 && y >= 0 && x < page.width && y < page.height
    const span = spans.find(({ start, end }) => isVisible && start <= offset && offset < end)
    return MARK_CLASSES.indexOf(span?.markClass ?? "none")
  })
}

/** Decodes `jpeg` with the sharpening that phone cameras apply. */
function decodeSharpenedPhoto(jpeg: Buffer, random: Random): Promise<RgbImage> {
  const neighborWeight = random.getBoolean() ? 0 : -random.getFloat(0, 0.3)
  const kernel = new Array<number>(9).fill(neighborWeight).with(4, 1 - 8 * neighborWeight)
  return renderRasterImage(sharp(jpeg).convolve({ width: 3, height: 3, kernel, scale: 1 }), 3)
}

/** Returns two strips, detected differently, for each line of the page that `seed` determines. */
export async function generateStrips(seed: number): Promise<LabelledStrip[]> {
  const random = createRandom(seed)
  const sheetLines: SheetLine[] = []
  const labels: LabelledBox[] = []
  const page = await generatePage({
    ...createPageOptions(random),
    drawOverlay(context, lines) {
      sheetLines.push(...lines)
      labels.push(...drawDistractors(context, lines, random))
      const markableLines = lines.filter(line => labels.every(label => label.line !== line))
      labels.push(...drawRandomMarks(context, lines, markableLines, random))
    },
  })
  const image = await decodeSharpenedPhoto(page.image, random)
  const paperChroma = estimatePaperChroma(
    image,
    sheetLines.map(line => simulateDetection(page, line, random))
  )
  return [...sheetLines, ...sheetLines].map(sheetLine => {
    const line = simulateDetection(page, sheetLine, random)
    const strip = sampleMarkStrip(image, line, sheetLine.isVertical ? -1 : 1)
    const lineLabels = labels.filter(label => label.line === sheetLine)
    return {
      strip,
      paperChroma,
      classIndexes: getClassIndexes(page, line, lineLabels, strip),
    }
  })
}
