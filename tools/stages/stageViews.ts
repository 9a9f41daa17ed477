import { sliceLine } from "@margent/backend/recognition/geometry/textLine"
import { joinCharacters } from "@margent/backend/recognition/language/characterClasses"
import type { DetectOutputs } from "@margent/backend/recognition/pipelines/detectMarks"
import type { ExcerptOutputs } from "@margent/backend/recognition/pipelines/recognizeExcerpt"
import type { ThoughtOutputs } from "@margent/backend/recognition/pipelines/recognizeThought"
import type { Page, PageMarks, TextSelection } from "@margent/backend/recognition/stages/page"
import {
  getSelectedCharacters,
  getSelectionSpan,
} from "@margent/backend/recognition/stages/selection/selectWords"
import type { Sharp } from "sharp"

import { drawOverlay } from "./drawOverlay"

/** For each stage of a pipeline, in order: its name and the function that draws its output. */
export type StageViews<Outputs> = Record<string, (outputs: Outputs) => Sharp>

export const DETECT_VIEWS: StageViews<DetectOutputs> = {
  layout: drawLayout,
  marks: drawMarks,
  reading: drawSelections,
}

export const EXCERPT_VIEWS: StageViews<ExcerptOutputs> = {
  layout: drawLayout,
  paint: drawMarks,
  reading: drawSelections,
}

export const THOUGHT_VIEWS: StageViews<ThoughtOutputs> = {
  remarks: drawRemarks,
}

function drawLayout({ page }: { page: Page }): Sharp {
  const lines = page.lines.map((line, lineIndex) => ({
    line,
    label: String(lineIndex),
    groupIndex: line.blockIndex,
  }))
  return drawOverlay(page.image, lines)
}

function drawMarks({ page, marks }: { page: Page; marks: PageMarks }): Sharp {
  const spanLines = marks.spansByLine.flatMap((spans, lineIndex) =>
    spans.map(span => ({ line: sliceLine(page.lines[lineIndex], span) }))
  )
  const marginLines = marks.marginLineIndexes.map(lineIndex => ({
    line: page.lines[lineIndex],
    groupIndex: 1,
  }))
  return drawOverlay(page.image, [...marginLines, ...spanLines])
}

function drawSelections({ page, selections }: { page: Page; selections: TextSelection[] }): Sharp {
  const lines = selections.map(selection => ({
    line: sliceLine(page.lines[selection.lineIndex], getSelectionSpan(selection)),
    label: joinCharacters(getSelectedCharacters(selection)),
  }))
  return drawOverlay(page.image, lines)
}

function drawRemarks({ image, remarks }: ThoughtOutputs): Sharp {
  const lines = remarks.flatMap((rows, groupIndex) =>
    rows.map(line => ({ line, label: `${line.text} (${line.confidence.toFixed(2)})`, groupIndex }))
  )
  return drawOverlay(image, lines)
}
