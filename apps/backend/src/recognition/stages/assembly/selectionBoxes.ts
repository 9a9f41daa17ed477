import {
  getBoundingRectangle,
  type ImageSize,
  type LineSpan,
  type NormalizedRectangle,
} from "../../geometry/coordinates"
import type { RecognizedCharacter } from "../../language/ctc"
import { getLineFrame, type TextLine } from "../../geometry/textLine"
import type { Page, TextSelection } from "../page"
import { clampNumber } from "../../statistics"
import { joinCharacters } from "../../language/characterClasses"
import { getSelectedCharacters, getSelectionSpan, splitWords } from "../selection/selectWords"

// All in line heights.
const BOX_HALF_HEIGHT = 0.4
/** How far the centerline may rise or fall within a box before the box nears the next line. */
const MAX_CENTERLINE_DRIFT = 0.3
const MIN_BOX_LENGTH = 0.4

export interface TextBox extends NormalizedRectangle {
  text: string
}

type PageGeometry = Pick<Page, "isVertical"> & {
  image: ImageSize
  lines: TextLine[]
}

/** Splits `span` into consecutive parts along each of which `line` is nearly axis-aligned. */
function splitSpan(line: TextLine, span: LineSpan, crossAxis: "x" | "y"): LineSpan[] {
  const middle = (span.start + span.end) / 2
  const positions = [span.start, middle, span.end].map(
    offset => getLineFrame(line, offset).origin[crossAxis]
  )
  const drift = Math.max(...positions) - Math.min(...positions)
  const isAligned = drift <= MAX_CENTERLINE_DRIFT * line.height
  if (isAligned || middle - span.start < MIN_BOX_LENGTH * line.height) return [span]
  return [
    ...splitSpan(line, { start: span.start, end: middle }, crossAxis),
    ...splitSpan(line, { start: middle, end: span.end }, crossAxis),
  ]
}

function getSpanRectangle(
  { image, isVertical }: PageGeometry,
  line: TextLine,
  span: LineSpan
): NormalizedRectangle {
  const first = getLineFrame(line, span.start).origin
  const last = getLineFrame(line, span.end).origin
  const center = getLineFrame(line, (span.start + span.end) / 2).origin
  const radius = BOX_HALF_HEIGHT * line.height
  const corners = isVertical
    ? [
        { x: center.x - radius, y: first.y },
        { x: center.x + radius, y: last.y },
      ]
    : [
        { x: first.x, y: center.y - radius },
        { x: last.x, y: center.y + radius },
      ]
  const { left, top, width, height } = getBoundingRectangle(
    corners.map(({ x, y }) => ({
      x: clampNumber(x / image.width, 0, 1),
      y: clampNumber(y / image.height, 0, 1),
    }))
  )
  return { x: left, y: top, w: width, h: height }
}

/** Returns the whole words whose centers lie in `span`. */
function getSpanText(characters: RecognizedCharacter[], span: LineSpan): string {
  const words = splitWords(characters).filter(({ startIndex, endIndex }) => {
    const center = (characters[startIndex].start + characters[endIndex - 1].end) / 2
    return span.start <= center && center < span.end
  })
  if (words.length === 0) return ""
  return joinCharacters(characters.slice(words[0].startIndex, words[words.length - 1].endIndex))
}

/** Returns adjoining boxes, in reading order, that cover `selection` and no other text. */
export function getSelectionBoxes(page: PageGeometry, selection: TextSelection): TextBox[] {
  const line = page.lines[selection.lineIndex]
  const characters = getSelectedCharacters(selection)
  return splitSpan(line, getSelectionSpan(selection), page.isVertical ? "x" : "y")
    .map(part => ({ ...getSpanRectangle(page, line, part), text: getSpanText(characters, part) }))
    .filter(box => box.w > 0 && box.h > 0)
}
