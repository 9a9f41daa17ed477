import { sliceLine } from "../../geometry/textLine"
import type { TaskRunner } from "../../runtime/task"
import { getMean } from "../../statistics"
import { findPageMarks } from "../markClassification/findPageMarks"
import { estimatePaperChroma } from "../markClassification/paperColor"
import type { SegmentedPage } from "../page"
import type { MapName } from "../segmentation/pageMaps"
import { findCoveredSpans, sampleProfiles } from "./coveredSpans"
import { type IndexedLine, type MarkedSpan, sampleMapAlongLine } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.lineMarks

const MARKED_TEXT_MAPS: MapName[] = ["highlightedText", "underlinedText"]

export interface LineMarks {
  highlightSpans: MarkedSpan[]
  underlineSpans: MarkedSpan[]
}

/** The maps show which of `lines` may be marked, and the classifier finds the exact spans. */
export async function findLineMarks(
  page: SegmentedPage,
  lines: IndexedLine[],
  runner: TaskRunner
): Promise<LineMarks> {
  const candidates = selectCandidateLines(page, lines)
  const paperChroma = estimatePaperChroma(page.image, lines)
  const spansByLine = await findPageMarks(page, candidates, paperChroma, runner)
  const spans = spansByLine.flatMap((lineSpans, index) =>
    lineSpans.map(span => ({ ...span, line: candidates[index] }))
  )
  const highlightSpans = spans.filter(span => span.kind === "highlight")
  return {
    highlightSpans: [...highlightSpans, ...readHighlightMap(page, candidates)],
    underlineSpans: spans.filter(span => span.kind === "underline" && isInMaps(page, span)),
  }
}

/** The classifier sees one line, and can take the next line's highlight for an underline. */
function isInMaps(page: SegmentedPage, span: MarkedSpan): boolean {
  const markedText = sliceLine(span.line, span)
  return MARKED_TEXT_MAPS.some(
    name => getMean(sampleMapAlongLine(page, name, markedText)) >= thresholds.minSpanProbability
  )
}

/** Where it is certain, the map adds gray highlights and those on steeply curved lines. */
function readHighlightMap({ maps, image }: SegmentedPage, lines: IndexedLine[]): MarkedSpan[] {
  return lines.flatMap(line => {
    const [profile] = sampleProfiles({ maps, imageSize: image }, ["highlightedText"], line)
    return findCoveredSpans(line, profile)
  })
}

/** Returns the `lines` to classify. The maps can miss a pale highlighter beside a strong one. */
export function selectCandidateLines(page: SegmentedPage, lines: IndexedLine[]): IndexedLine[] {
  const getPeak = (name: MapName, line: IndexedLine): number =>
    Math.max(...sampleMapAlongLine(page, name, line))
  const hasHighlight = lines.some(
    line => getPeak("highlightedText", line) >= thresholds.minHighlightProbability
  )
  if (hasHighlight) return lines
  return lines.filter(line =>
    MARKED_TEXT_MAPS.some(name => getPeak(name, line) >= thresholds.minCandidateProbability)
  )
}
