import { mergeSpans } from "../../geometry/coordinates"
import { defineTask, type TaskRunner } from "../../runtime/task"
import type { PageMarks, SegmentedPage } from "../page"
import { findBracketPairs } from "./brackets"
import { findLineMarks } from "./lineMarks"
import { findLoopSpans, isLoopEdge, isLoopSide } from "./loops"
import { findMarginMarks } from "./marginMarks"
import { findStrokes, type IndexedLine, type MarkedSpan, selectPrintedLines } from "./strokes"

export interface EnclosingMarks {
  loopSpans: MarkedSpan[]
  bracketSpans: MarkedSpan[]
  marginLineIndexes: number[]
}

/** Returns what the reader marked on `page` with a pen or a highlighter. */
export async function findMarks(page: SegmentedPage, runner: TaskRunner): Promise<PageMarks> {
  const lines = selectPrintedLines(page)
  const [{ loopSpans, bracketSpans, marginLineIndexes }, { highlightSpans, underlineSpans }] =
    await Promise.all([
      runner.run(findEnclosingMarksTask, { page, lines }),
      findLineMarks(page, lines, runner),
    ])
  const enclosedSpans = [...loopSpans, ...bracketSpans]
  const spans = [
    ...highlightSpans,
    ...underlineSpans.filter(span => !isLoopEdge(span, loopSpans, page.isVertical)),
    ...enclosedSpans,
  ]
  return {
    spansByLine: groupByLine(page, spans).map(lineSpans => mergeSpans(lineSpans)),
    marginLineIndexes,
    strokeOffsetsByLine: groupByLine(page, enclosedSpans).map(lineSpans =>
      lineSpans.flatMap(({ start, end }) => [start, end])
    ),
  }
}

function groupByLine({ lines }: SegmentedPage, spans: MarkedSpan[]): MarkedSpan[][] {
  return lines.map((_, lineIndex) => spans.filter(span => span.line.lineIndex === lineIndex))
}

/** Traces the circles, boxes, brackets and margin marks at the printed `lines` of `page`. */
export function findEnclosingMarks({
  page,
  lines,
}: {
  page: SegmentedPage
  lines: IndexedLine[]
}): EnclosingMarks {
  const loopStrokes = findStrokes(page, ["enclosure", "marginMark", "underline"])
  const loopSpans = findLoopSpans(page, loopStrokes, lines)
  const strokes = findStrokes(page, ["enclosure", "marginMark"])
  const bracketPairs = findBracketPairs(page, strokes, lines)
  const otherStrokes = strokes.filter(
    stroke => !bracketPairs.some(pair => pair.strokes.includes(stroke))
  )
  return {
    loopSpans,
    bracketSpans: bracketPairs.flatMap(pair => pair.spans),
    marginLineIndexes: findMarginMarks(page, otherStrokes, lines)
      .filter(lineIndexes => !isLoopSide(lineIndexes, loopSpans))
      .flat(),
  }
}

const findEnclosingMarksTask = defineTask(import.meta.url, findEnclosingMarks)
