import { mergeSpans } from "../../geometry/coordinates"
import type { TextLine } from "../../geometry/textLine"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { getSum } from "../../statistics"
import { findPageMarks } from "../markClassification/findPageMarks"
import type { MarkSpan } from "../markClassification/markSpans"
import type { PageMarks, SegmentedPage } from "../page"
import { findBracketPairs } from "./brackets"
import { findCoveredSpans, type ImageMaps, type MarkedSpan, sampleProfile } from "./coveredSpans"
import { findLoopSpans, isLoopEdge } from "./loops"
import { findMarginMarks } from "./marginMarks"
import { findStrokes, type IndexedLine } from "./strokes"

export interface MarksInput extends ImageMaps {
  lines: TextLine[]
  isVertical: boolean
  classifiedSpans?: MarkSpan[][]
}

/** Returns what the reader marked on `page` with a pen or a highlighter. */
export async function findMarks(page: SegmentedPage, runner: TaskRunner): Promise<PageMarks> {
  const { lines, isVertical, maps, image } = page
  const imageSize = { width: image.width, height: image.height }
  const classifiedSpans = await findPageMarks(page, runner)
  return runner.run(interpretMapsTask, { lines, isVertical, maps, imageSize, classifiedSpans })
}

export function interpretMaps(input: MarksInput): PageMarks {
  const { maps, imageSize, isVertical } = input
  const lines = selectPrintedLines(input)
  const findSpans = (name: "highlight" | "underlinedText"): MarkedSpan[] =>
    lines.flatMap(
      line =>
        input.classifiedSpans?.[line.lineIndex]
          .filter(({ kind }) => name.startsWith(kind))
          .map(span => ({ ...span, line })) ??
        findCoveredSpans(line, sampleProfile(input, name, line))
    )

  const loopStrokes = findStrokes(maps, ["enclosure", "marginMark", "underline"], imageSize)
  const loopSpans = findLoopSpans(loopStrokes, lines)
  const strokes = findStrokes(maps, ["enclosure", "marginMark"], imageSize)
  const bracketPairs = findBracketPairs(strokes, lines)
  const bracketStrokes = bracketPairs.flatMap(pair => pair.strokes)
  const marginMarks = findMarginMarks(
    strokes.filter(stroke => !bracketStrokes.includes(stroke)),
    lines
  )

  const spans = [
    ...findSpans("highlight"),
    ...findSpans("underlinedText").filter(span => !isLoopEdge(span, loopSpans, isVertical)),
    ...loopSpans,
    ...bracketPairs.flatMap(pair => pair.spans),
  ]
  return {
    spansByLine: input.lines.map((_, lineIndex) =>
      mergeSpans(spans.filter(({ line }) => line.lineIndex === lineIndex))
    ),
    marginLineIndexes: marginMarks.filter(mark => !isLoopSide(mark, loopSpans)).flat(),
  }
}

const interpretMapsTask = defineTask(import.meta.url, interpretMaps)

/** The detector also finds handwriting, and sometimes takes a mark itself for a line. */
export function selectPrintedLines(input: ImageMaps & { lines: TextLine[] }): IndexedLine[] {
  return input.lines
    .map((line, lineIndex) => ({ ...line, lineIndex }))
    .filter(
      line =>
        getSum(sampleProfile(input, "print", line)) >
        getSum(sampleProfile(input, "handwriting", line))
    )
}

function isLoopSide(lineIndexes: number[], loopSpans: MarkedSpan[]): boolean {
  const enclosedIndexes = lineIndexes.filter(lineIndex =>
    loopSpans.some(({ line }) => line.lineIndex === lineIndex)
  )
  return enclosedIndexes.length > lineIndexes.length / 2
}
