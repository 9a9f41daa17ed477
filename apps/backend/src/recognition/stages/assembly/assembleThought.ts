import { type RecognizedWord, startsWithListMarker, type ThoughtResponse } from "@margent/shared"

import { getBoundingRectangle, type NormalizedRectangle } from "../../geometry/coordinates"
import { getLineLength } from "../../geometry/textLine"
import type { Page } from "../page"
import { type HandwrittenLine, isLegible, isWriting } from "../reading/handwriting/readRemarks"
import { type BreakKind, composeText, type SourceLine } from "./composeText"
import { getSpanBox } from "./selectionBoxes"
import { ASSEMBLY_THRESHOLDS } from "./thresholds"

const thresholds = ASSEMBLY_THRESHOLDS.assembleThought

/** A lone letter or short number is mostly a drawn sign, or a label in a printed figure. */
const REMARK_PATTERN = /\p{Script=Han}|\p{L}.*[\p{L}\d]|\d{3}/u

type PageFrame = Pick<Page, "image" | "quarterTurnCount">

/** Returns one paragraph for each legible remark. The rows of `remarks` are in reading order. */
export function assembleThought(
  page: PageFrame,
  remarks: readonly HandwrittenLine[][]
): Required<ThoughtResponse> {
  const linesByRemark = remarks
    .map(selectLegibleRows)
    .filter(rows => rows.some(isWriting))
    .filter(rows => REMARK_PATTERN.test(rows.map(row => row.text).join("")))
    .map(rows => getSourceLines(page, rows))
  const { text, words, paragraphs } = composeText(linesByRemark.flat())
  return {
    text,
    words,
    remarks: linesByRemark.map((lines, index) => ({
      ...paragraphs[index],
      ...getBoundingBox(lines.flatMap(line => line.words)),
    })),
  }
}

/** Of a row that an edge cuts lengthwise, a thin part remains in which the prior invents words. */
function selectLegibleRows(rows: HandwrittenLine[]): HandwrittenLine[] {
  const [longestRow] = rows.toSorted(
    (first, second) => getLineLength(second) - getLineLength(first)
  )
  const minHeight = thresholds.thinRowHeightRatio * longestRow.height
  return rows.filter(row => isLegible(row) && (row.height >= minHeight || isWriting(row)))
}

function getSourceLines(page: PageFrame, rows: HandwrittenLine[]): SourceLine<RecognizedWord>[] {
  const isList = isUnmarkedList(rows)
  const getBreak = (row: HandwrittenLine): BreakKind =>
    isList || startsWithListMarker(row.text) ? "line" : "wrap"
  return rows.map((row, index) => ({
    text: row.text,
    breakBefore: index === 0 ? "paragraph" : getBreak(row),
    words: row.words.map(word => ({
      start: word.textOffset,
      end: word.textOffset + word.text.length,
      ...getSpanBox(page, row, word),
      isLowConfidence: word.isLowConfidence,
      alternatives: word.alternatives,
    })),
  }))
}

/** Prose wraps only where the next word does not fit, whereas most items of a list end earlier. */
function isUnmarkedList(rows: HandwrittenLine[]): boolean {
  const width = Math.max(...rows.map(getLineLength))
  const earlyEndCount = rows.slice(1).filter(({ words: [word], height }, index) => {
    const freeLength = width - getLineLength(rows[index])
    return freeLength > word.end - word.start + thresholds.minListShortfall * height
  }).length
  return earlyEndCount >= Math.max(thresholds.minEarlyEndCount, (rows.length - 1) / 2)
}

function getBoundingBox(boxes: NormalizedRectangle[]): NormalizedRectangle {
  const { left, top, width, height } = getBoundingRectangle(
    boxes.flatMap(box => [box, { x: box.x + box.w, y: box.y + box.h }])
  )
  return { x: left, y: top, w: width, h: height }
}
