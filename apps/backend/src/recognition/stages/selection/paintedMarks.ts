import { getBoundingRectangle, getDistance, type LineSpan } from "../../geometry/coordinates"
import { getLineFrame, type TextLine } from "../../geometry/textLine"
import { findComponents } from "../../image/components"
import { type GreyImage, rotateRasterImage } from "../../image/rasterImage"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { locateMarginStrokes } from "../marks/marginLines"
import {
  type IndexedLine,
  mapPixelsToImage,
  selectPrintedLines,
  type Stroke,
} from "../marks/strokes"
import type { PageMarks, SegmentedPage } from "../page"
import { getSampleStep, isPaintedPixel } from "./paintedBand"
import { findPaintedSpans, type PaintedSpansInput } from "./paintedSpans"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.paintedMarks

export interface PaintedMarksInput extends PaintedSpansInput {
  /** Those of `lines` that a stroke in the margin can select. */
  printedLines: IndexedLine[]
}

/** Returns what the paint of `mask` selects on `page`. `mask` lies like the uploaded photo. */
export async function findPaintedMarks(
  page: SegmentedPage,
  mask: GreyImage,
  runner: TaskRunner
): Promise<PageMarks> {
  const { lines, isVertical } = page
  const imageSize = { width: page.image.width, height: page.image.height }
  return runner.run(interpretMaskTask, {
    lines,
    printedLines: selectPrintedLines(page),
    isVertical,
    mask: await rotateRasterImage(mask, page.quarterTurnCount),
    imageSize,
  })
}

export function interpretMask(input: PaintedMarksInput): PageMarks {
  const marginStrokes = locateMarginStrokes(findCrossStrokes(input), input.printedLines).filter(
    ({ height }) => height >= thresholds.minHeight
  )
  const marginPaint = marginStrokes.flatMap(({ stroke }) => stroke)
  return {
    spansByLine: findPaintedSpans(input).map((spans, lineIndex) =>
      spans.filter(span => !isUnderPaint(input.lines[lineIndex], span, marginPaint))
    ),
    marginLineIndexes: marginStrokes.flatMap(({ lineIndexes }) => lineIndexes),
  }
}

const interpretMaskTask = defineTask(import.meta.url, interpretMask)

/** Returns the brush strokes that run across the direction of the lines. */
function findCrossStrokes({ mask, imageSize, isVertical }: PaintedSpansInput): Stroke[] {
  const step = getSampleStep(mask)
  const [width, height] = [mask.width, mask.height].map(size => Math.ceil(size / step))
  const [rowCount, rowLength] = isVertical ? [width, height] : [height, width]
  const maxRunLength = thresholds.maxStrokeWidthRatio * Math.max(width, height)
  const narrowPaint = { data: new Uint8Array(width * height), width, height }
  for (let row = 0; row < rowCount; row++) {
    let start = 0
    for (let end = 0; end <= rowLength; end++) {
      const isPainted = isVertical
        ? isPaintedPixel(mask, row * step, end * step)
        : isPaintedPixel(mask, end * step, row * step)
      if (isPainted) continue
      const isNarrow = end - start <= maxRunLength
      for (let position = start; isNarrow && position < end; position++) {
        narrowPaint.data[isVertical ? position * width + row : row * width + position] = 1
      }
      start = end + 1
    }
  }
  return findComponents(narrowPaint, 0)
    .map(pixels => mapPixelsToImage(pixels, narrowPaint, imageSize))
    .filter(stroke => {
      const bounds = getBoundingRectangle(stroke)
      const elongation = isVertical ? bounds.width / bounds.height : bounds.height / bounds.width
      return elongation >= thresholds.minElongation
    })
}

/** A wide brush in the margin also covers the first letters of the lines. */
function isUnderPaint(line: TextLine, { start, end }: LineSpan, paint: Stroke): boolean {
  return [start, end].every(offset => {
    const { origin } = getLineFrame(line, offset)
    return paint.some(point => getDistance(point, origin) < line.height)
  })
}
