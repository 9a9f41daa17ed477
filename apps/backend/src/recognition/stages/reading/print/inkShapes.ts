import { getSpanCenter, type LineSpan } from "../../../geometry/coordinates"
import { getLineLength, sliceLine, type TextLine } from "../../../geometry/textLine"
import { findComponents, getComponentBounds, type ValueMap } from "../../../image/components"
import { getInkDensity, normalizeBlocks } from "../../../image/inkDensity"
import type { RgbImage } from "../../../image/rasterImage"
import { sampleGreyStrip, type Strip } from "../../../image/strip"
import { findRuns, getMedian, getMovingMaximum, getQuantile } from "../../../statistics"
import type { InkShape, LineInk } from "../../page"
import { PRINT_THRESHOLDS } from "./thresholds"

const thresholds = PRINT_THRESHOLDS.inkShapes

/** `top` and `bottom` are image pixels above the centerline. */
type InkBounds = Omit<InkShape, "width" | "density">

/** Measures the ink in and around `readSpan` of `line`. A span without letters has no shapes. */
export function findInkShapes({
  image,
  line,
  readSpan,
}: {
  image: RgbImage
  line: TextLine
  readSpan: LineSpan
}): LineInk {
  const extension = thresholds.endExtension * line.height
  const span = {
    start: Math.max(readSpan.start, 0) - extension,
    end: Math.min(readSpan.end, getLineLength(line)) + extension,
  }
  const band = { ...sliceLine(line, span), height: thresholds.bandHeight * line.height }
  const strip = sampleGreyStrip(image, band, { height: thresholds.rowCount })
  const densities = { ...strip, data: removeBackground(getInkDensity(strip), strip) }
  // What touches the band's edge belongs to a neighboring line or to a pen stroke.
  const maxDistance = (band.height - strip.rowSize) / 2
  const bounds = findInkComponents(densities)
    .flatMap(pixels => removeUnderline(pixels, strip))
    .filter(pixels => pixels.length >= thresholds.minPixelCount)
    .map(pixels => ({
      ...measureShape(pixels, strip, span.start),
      density: getPeakDensity(densities.data, pixels),
    }))
    .filter(
      ({ top, bottom }) => (top < maxDistance || bottom < 0) && (bottom > -maxDistance || top > 0)
    )
    .sort((first, second) => first.start - second.start)

  const letters = bounds.filter(
    ({ top, bottom }) =>
      top > 0 && bottom < 0 && top - bottom > thresholds.minLetterHeight * line.height
  )
  const density = getMedian(letters.map(letter => letter.density))
  if (letters.length < thresholds.minLetterCount)
    return { shapes: [], letterHeight: line.height, density }
  const heights = letters.map(letter => letter.top - getBaseline(letters, letter))
  const letterHeight = Math.max(
    getQuantile(heights, thresholds.tallLetterQuantile),
    thresholds.minTallLetterHeight * line.height
  )
  const shapes = bounds.map(shape => {
    const baseline = getBaseline(letters, shape)
    return {
      ...shape,
      width: (shape.end - shape.start) / letterHeight,
      top: (shape.top - baseline) / letterHeight,
      bottom: (shape.bottom - baseline) / letterHeight,
    }
  })
  return { shapes, letterHeight, density }
}

/** Subtracts the density of a highlighter stroke behind the letters, in place. */
function removeBackground(densities: Float32Array, { width }: Strip<1>): Float32Array {
  const { blockWidthPx } = thresholds
  const blockLevels = new Float64Array(Math.ceil(width / blockWidthPx)).map((_, blockIndex) =>
    getBackgroundDensity(densities, width, blockIndex * blockWidthPx)
  )
  const levels = getMovingMaximum(blockLevels, 1)
  const gains = levels.map(level => 1 / (1 - level))
  normalizeBlocks(densities, width, blockWidthPx, levels, gains)
  return densities
}

/** Samples the middle rows of the block that starts at the column `left`. */
function getBackgroundDensity(densities: Float32Array, width: number, left: number): number {
  const { blockWidthPx, sampleStepPx, rowCount } = thresholds
  const right = Math.min(left + blockWidthPx, width)
  const samples: number[] = []
  for (let row = rowCount >> 2; row < rowCount - (rowCount >> 2); row += sampleStepPx) {
    for (let column = left; column < right; column += sampleStepPx) {
      samples.push(densities[row * width + column])
    }
  }
  return getQuantile(samples, thresholds.backgroundQuantile)
}

function getPeakDensity(densities: Float32Array, pixels: Int32Array): number {
  let peak = 0
  for (let index = 0; index < pixels.length; index++) {
    if (densities[pixels[index]] > peak) peak = densities[pixels[index]]
  }
  return peak
}

/** Hairlines are faint, so type that breaks into many fragments is labeled at a lower density. */
function findInkComponents(densities: ValueMap): Int32Array[] {
  const { width, height } = densities
  const lineHeightPx = height / thresholds.bandHeight
  const components = findComponents(densities, thresholds.minInkDensity)
  const heights = components.flatMap(pixels => {
    const bounds = getComponentBounds(pixels, width)
    const top = (bounds.top - height / 2) / lineHeightPx
    const bottom = (bounds.bottom - height / 2) / lineHeightPx
    return Math.abs(top + bottom) / 2 < thresholds.maxFragmentDistance ? [bottom - top] : []
  })
  const fragmentCount = heights.filter(value => value < thresholds.minLetterHeight).length
  return fragmentCount > thresholds.maxFragmentRatio * heights.length
    ? findComponents(densities, thresholds.minHairlineDensity)
    : components
}

/**
 * An underline joins the descenders that it touches into one shape, which would cover the marks
 * between them. Returns the parts of so wide a shape that rise above the underline's rows.
 */
function removeUnderline(pixels: Int32Array, { width, height }: Strip<1>): Int32Array[] {
  const lineHeightPx = height / thresholds.bandHeight
  const firstColumn = pixels[0] % width
  const { left, right } = getComponentBounds(pixels, width)
  const reach = Math.max(firstColumn - left, right - firstColumn)
  if (reach <= thresholds.minUnderlineReach * lineHeightPx) return [pixels]

  const firstUnderlineRow = Math.round(height / 2 + thresholds.minUnderlineDepth * lineHeightPx)
  const hasLetterByColumn = new Array<boolean>(width).fill(false)
  for (const index of pixels) {
    if (index < firstUnderlineRow * width) hasLetterByColumn[index % width] = true
  }
  return findRuns(hasLetterByColumn).map(({ start, end }) =>
    pixels.filter(index => start <= index % width && index % width < end)
  )
}

/** `pixels` are indexes into `strip`, which starts at `offset` along its line. */
export function measureShape(pixels: Int32Array, strip: Strip<1>, offset: number): InkBounds {
  const { left, right, top, bottom } = getComponentBounds(pixels, strip.width)
  return {
    start: offset + left * strip.columnSize,
    end: offset + (right + 1) * strip.columnSize,
    top: (strip.height / 2 - top) * strip.rowSize,
    bottom: (strip.height / 2 - bottom - 1) * strip.rowSize,
    slant: getSlant(pixels, strip.width),
  }
}

/** Returns how far `pixels` lean to the right per row. */
function getSlant(pixels: Int32Array, width: number): number {
  let [columnSum, rowSum, productSum, squareSum] = [0, 0, 0, 0]
  for (let index = 0; index < pixels.length; index++) {
    const row = (pixels[index] / width) | 0
    const column = pixels[index] - row * width
    columnSum += column
    rowSum += row
    productSum += column * row
    squareSum += row * row
  }
  const covariance = productSum - (columnSum * rowSum) / pixels.length
  const rowVariance = squareSum - rowSum ** 2 / pixels.length
  return rowVariance > 0 ? -covariance / rowVariance : 0
}

/** The baseline follows the page's curve, so it is taken from the `letters` nearest to `span`. */
function getBaseline(letters: InkBounds[], span: LineSpan): number {
  const index = letters.findLastIndex(letter => letter.start < getSpanCenter(span))
  const count = thresholds.baselineLetterCount
  const firstIndex = Math.max(0, Math.min(index - (count >> 1), letters.length - count))
  const bottoms = letters.slice(firstIndex, firstIndex + count).map(letter => letter.bottom)
  return getQuantile(bottoms, thresholds.baselineQuantile)
}
