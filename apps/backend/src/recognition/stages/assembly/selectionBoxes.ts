import type { DetectedBox } from "@margent/shared"

import {
  getBoundingRectangle,
  type ImagePoint,
  type ImageSize,
  type LineSpan,
  type NormalizedRectangle,
  rotateCounterclockwise,
} from "../../geometry/coordinates"
import { getLineFrame, mapLineToImage, type TextLine } from "../../geometry/textLine"
import { joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { splitWords } from "../../language/splitWords"
import { clampNumber } from "../../statistics"
import type { Page, TextSelection } from "../page"
import { getSelectedCharacters, getSelectionSpan } from "../selection/selectWords"
import { ASSEMBLY_THRESHOLDS } from "./thresholds"

const thresholds = ASSEMBLY_THRESHOLDS.selectionBoxes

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
  const isAligned = drift <= thresholds.maxCenterlineDrift * line.height
  if (isAligned || middle - span.start < thresholds.minBoxLength * line.height) return [span]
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
  const radius = thresholds.boxHalfHeight * line.height
  const corners = isVertical
    ? [
        { x: center.x - radius, y: first.y },
        { x: center.x + radius, y: last.y },
      ]
    : [
        { x: first.x, y: center.y - radius },
        { x: last.x, y: center.y + radius },
      ]
  return getNormalizedBounds(corners, image)
}

function getNormalizedBounds(corners: ImagePoint[], image: ImageSize): NormalizedRectangle {
  const { left, top, width, height } = getBoundingRectangle(
    corners.map(({ x, y }) => ({
      x: clampNumber(x / image.width, 0, 1),
      y: clampNumber(y / image.height, 0, 1),
    }))
  )
  return { x: left, y: top, w: width, h: height }
}

/** Returns the box around `span` of a `line` at any angle, normalized to the uploaded photo. */
export function getSpanBox(
  { image, quarterTurnCount }: { image: ImageSize; quarterTurnCount: number },
  line: TextLine,
  { start, end }: LineSpan
): NormalizedRectangle {
  const radius = thresholds.boxHalfHeight * line.height
  const corners = [start, end].flatMap(offset =>
    [-radius, radius].map(depth => mapLineToImage(line, { offset, depth }))
  )
  return rotateCounterclockwise(getNormalizedBounds(corners, image), quarterTurnCount)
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

/** Returns the boxes of `passages` in reading order, normalized to the uploaded photo. */
export function getPassageBoxes(page: Page, passages: readonly TextSelection[][]): DetectedBox[] {
  return passages.flatMap((passage, passageIndex) =>
    passage
      .flatMap(selection => getSelectionBoxes(page, selection))
      .map(box => ({ ...box, ...rotateCounterclockwise(box, page.quarterTurnCount), passageIndex }))
  )
}
