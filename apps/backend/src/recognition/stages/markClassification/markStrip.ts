import {
  getLineFrame,
  getLineLength,
  mapImageToLine,
  mapLineToImage,
  reverseLine,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { sampleStrip, type Strip } from "../../image/strip"

// The classifier is trained on this format. Lengths are in line heights.
export const MARK_STRIP_ROW_COUNT = 32
/** Rows are finer than columns, because marks are thin and run along the line. */
const WIDTH_SCALE = 0.625
/** The strip starts above the glyphs and reaches the next line. */
const STRIP_HEIGHT = 2
const CENTER_DEPTH = 0.35
/** Added at both ends, to see unmarked paper and whether a stroke runs on past the text. */
const END_MARGIN = 2

/** The sign of the depth at which a line's underline lies. */
export type UnderlineSide = 1 | -1

/** Returns `line` and its surroundings, straightened, with `underlineSide` at the bottom. */
export function sampleMarkStrip(
  image: RgbImage,
  line: TextLine,
  underlineSide: UnderlineSide
): Strip {
  const margin = END_MARGIN * line.height
  const depth = underlineSide * CENTER_DEPTH * line.height
  const { centerline } = sliceLine(line, { start: -margin, end: getLineLength(line) + margin })
  const band = {
    centerline: centerline.map(point =>
      mapLineToImage(line, { offset: mapImageToLine(line, point).offset, depth })
    ),
    height: STRIP_HEIGHT * line.height,
  }
  return sampleStrip(image, underlineSide === 1 ? band : reverseLine(band), {
    height: MARK_STRIP_ROW_COUNT,
    widthScale: WIDTH_SCALE,
  })
}

/** Returns the offset along `line` of a column position in its mark `strip`. */
export function mapColumnToOffset(line: TextLine, strip: Strip, column: number): number {
  return mapImageToLine(line, getLineFrame(strip.line, column * strip.columnSize).origin).offset
}
