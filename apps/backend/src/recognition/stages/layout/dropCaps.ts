import type { ImageSize, LineSpan } from "../../geometry/coordinates"
import { containsPoint } from "../../geometry/lineGeometry"
import {
  getLineCenter,
  getLineLength,
  mapImageToLine,
  mapLineToImage,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import { findComponents } from "../../image/components"
import { getInkDensity } from "../../image/inkDensity"
import type { RgbImage } from "../../image/rasterImage"
import { sampleGreyStrip } from "../../image/strip"
import type { Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import type { DetectedLine } from "../page"
import { measureShape } from "../reading/print/inkShapes"
import { runRecognizer } from "../reading/runRecognizer"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.dropCaps

/** Without a word around it, a capital is also read as one of these. */
const CAPITAL_BY_LOOKALIKE: Record<string, string> = {
  "0": "O",
  〇: "O",
  "○": "O",
  "1": "I",
  l: "I",
  "|": "I",
  工: "I",
}

/**
 * Gives the first line beside a drop cap that letter. The detector misses a drop cap, takes it for
 * a line of its own or joins it to a lower line, so its ink is removed from all `lines`.
 */
export async function attachDropCaps(
  { image, lines }: { image: RgbImage; lines: DetectedLine[] },
  models: Models
): Promise<DetectedLine[]> {
  let result = lines
  for (const line of lines) {
    const glyph = findLargeGlyph(image, line, getIndent(line, lines))
    if (!glyph) continue
    const { characters } = await runRecognizer({ image, line: glyph }, models)
    const [{ text, confidence }] =
      characters.length === 1 ? characters : [{ text: "", confidence: 0 }]
    const letter = CAPITAL_BY_LOOKALIKE[text] ?? text.toUpperCase()
    if (!/\p{L}/u.test(letter) || confidence < thresholds.minConfidence) continue
    result = result
      .flatMap(other => (other === line ? { ...line, dropCap: letter } : other))
      .flatMap(other => removeGlyph(other, glyph))
  }
  return result
}

export const attachDropCapsTask = defineTask(import.meta.url, attachDropCaps)

/** Returns how far the lines below a long `line` start to its left, in image pixels. */
function getIndent(line: TextLine, lines: readonly TextLine[]): number {
  const isLong = (other: TextLine): boolean =>
    getLineLength(other) > thresholds.minLineLength * line.height
  if (!isLong(line)) return 0
  const indents = lines
    .filter(isLong)
    .map(other => mapImageToLine(line, other.centerline[0]))
    .filter(({ depth }) => depth > 0 && depth < thresholds.searchDepth * line.height)
    .map(({ offset }) => -offset)
  return Math.max(0, ...indents.filter(indent => indent < thresholds.maxIndent * line.height))
}

/** Returns the band around a shape in the indent that starts at `line` and spans several lines. */
function findLargeGlyph(image: RgbImage, line: TextLine, indent: number): TextLine | undefined {
  const { height } = line
  if (indent < thresholds.minIndent * height) return undefined
  const area = { start: -indent - height / 2, end: height }
  const depths = { start: -height, end: thresholds.searchDepth * height }
  const strip = sampleGreyStrip(image, getBand(line, area, depths), { height: thresholds.rowCount })
  const middleDepth = (depths.start + depths.end) / 2
  const glyph = findComponents({ ...strip, data: getInkDensity(strip) }, thresholds.minInkDensity)
    .filter(pixels => !touchesBorder(pixels, strip))
    .map(pixels => measureShape(pixels, strip, area.start))
    .map(shape => ({ ...shape, top: middleDepth - shape.top, bottom: middleDepth - shape.bottom }))
    .find(
      ({ start, end, top, bottom }) =>
        top < 0 &&
        bottom > thresholds.minDepth * height &&
        end > -thresholds.maxGap * height &&
        end - start > thresholds.minWidth * height
    )
  if (!glyph) return undefined
  const margin = thresholds.marginRatio * (glyph.bottom - glyph.top)
  const span = { start: glyph.start - margin, end: glyph.end + strip.columnSize }
  return getBand(line, span, { start: glyph.top - margin, end: glyph.bottom + margin })
}

function touchesBorder(pixels: Int32Array, { width, height }: ImageSize): boolean {
  return pixels.some(
    index => index < width || index >= width * (height - 1) || (index + 1) % width < 2
  )
}

/** Returns the rectangle along `span` of `line` between two `depths`. */
function getBand(line: TextLine, span: LineSpan, depths: LineSpan): TextLine {
  const depth = (depths.start + depths.end) / 2
  return {
    centerline: [span.start, span.end].map(offset => mapLineToImage(line, { offset, depth })),
    height: depths.end - depths.start,
  }
}

function removeGlyph(line: DetectedLine, glyph: TextLine): DetectedLine[] {
  if (containsPoint(glyph, getLineCenter(line))) return []
  const { offset: start, depth } = mapImageToLine(line, glyph.centerline[1])
  const end = getLineLength(line)
  const isBeside =
    start > -thresholds.maxGap * line.height &&
    start < end / 2 &&
    Math.abs(depth) < glyph.height / 2 - line.height / 4
  if (!isBeside) return [line]
  const textPart = start > 0 ? sliceLine(line, { start, end }) : line
  return [{ ...line, ...textPart, dropCapWidth: getLineLength(glyph) }]
}
