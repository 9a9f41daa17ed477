import { type LineSpan, mergeSpans } from "../../geometry/coordinates"
import { getLineFrame, type TextLine } from "../../geometry/textLine"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { getMean } from "../../statistics"
import { findPageMarks } from "../markClassification/findPageMarks"
import type { PageMarks, SegmentedPage } from "../page"
import { findBracketPairs } from "./brackets"
import { findCoveredSpans, sampleProfile } from "./coveredSpans"
import { findLoopSpans, isLoopEdge, isLoopSide } from "./loops"
import { findMarginMarks } from "./marginMarks"
import { findStrokes, type MarkedSpan, sampleMap, selectPrintedLines } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

export interface MapMarks {
  /** From the highlight map, which unlike the mark classifier needs no color. */
  highlightSpans: MarkedSpan[]
  loopSpans: MarkedSpan[]
  bracketSpans: MarkedSpan[]
  marginLineIndexes: number[]
}

/** Returns what the reader marked on `page` with a pen or a highlighter. */
export async function findMarks(page: SegmentedPage, runner: TaskRunner): Promise<PageMarks> {
  const [mapMarks, classifiedSpans] = await Promise.all([
    runner.run(findMapMarksTask, page),
    findPageMarks(page, runner),
  ])
  const { highlightSpans, loopSpans, bracketSpans, marginLineIndexes } = mapMarks
  // Where the classifier sees the highlighter, its spans are the more exact ones.
  const hasHighlight = classifiedSpans.flat().some(span => span.kind === "highlight")
  const mapSpans = [...(hasHighlight ? [] : highlightSpans), ...loopSpans, ...bracketSpans]
  const spansByLine = page.lines.map((line, lineIndex) =>
    mergeSpans([
      ...classifiedSpans[lineIndex].filter(
        span =>
          span.kind === "highlight" ||
          !isLoopEdge(line, span, loopSpans, page.isVertical) ||
          isUnderlinedInMap(page, line, span)
      ),
      ...mapSpans.filter(span => span.line.lineIndex === lineIndex),
    ])
  )
  const strokeOffsetsByLine = page.lines.map((_, lineIndex) =>
    [...loopSpans, ...bracketSpans]
      .filter(span => span.line.lineIndex === lineIndex)
      .flatMap(({ start, end }) => [start, end])
  )
  return { spansByLine, marginLineIndexes, strokeOffsetsByLine }
}

/** The underlines of adjacent lines can touch, and so form a loop whose edges are real underlines. */
export function isUnderlinedInMap(
  page: SegmentedPage,
  line: TextLine,
  { start, end }: LineSpan
): boolean {
  const points = [0.25, 0.5, 0.75].map(
    ratio => getLineFrame(line, start + ratio * (end - start)).origin
  )
  return (
    getMean(sampleMap(page, "underlinedText", points)) >=
    MARK_THRESHOLDS.loops.minUnderlineProbability
  )
}

export function findMapMarks(page: SegmentedPage): MapMarks {
  const lines = selectPrintedLines(page)
  const loopSpans = findLoopSpans(
    findStrokes(page, ["enclosure", "marginMark", "underline"]),
    lines
  )
  const strokes = findStrokes(page, ["enclosure", "marginMark"])
  const bracketPairs = findBracketPairs(page, strokes, lines)
  const otherStrokes = strokes.filter(
    stroke => !bracketPairs.some(pair => pair.strokes.includes(stroke))
  )
  return {
    highlightSpans: lines.flatMap(line =>
      findCoveredSpans(
        line,
        sampleProfile({ maps: page.maps, imageSize: page.image }, "highlightedText", line)
      )
    ),
    loopSpans,
    bracketSpans: bracketPairs.flatMap(pair => pair.spans),
    marginLineIndexes: findMarginMarks(page, otherStrokes, lines)
      .filter(lineIndexes => !isLoopSide(lineIndexes, loopSpans))
      .flat(),
  }
}

const findMapMarksTask = defineTask(import.meta.url, findMapMarks)
