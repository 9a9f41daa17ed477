import type { TextLine } from "../../geometry/textLine"
import type { TaskRunner } from "../../runtime/task"
import { getSum } from "../../statistics"
import type { Page } from "../page"
import { findMarkedSpansTask } from "./classifyMarks"
import { type MarkSpan, removeUnconfirmedSpans } from "./markSpans"
import type { UnderlineSide } from "./markStrip"
import type { Chroma } from "./paperColor"
import { MARK_CLASSIFICATION_THRESHOLDS } from "./thresholds"

const thresholds = MARK_CLASSIFICATION_THRESHOLDS.findPageMarks

/** Few enough to spread a page over the workers, enough to outweigh the cost of a message. */
const TASK_LINE_COUNT = 6

async function classifyLines(
  { image }: Page,
  lines: TextLine[],
  underlineSide: UnderlineSide,
  paperChroma: Chroma,
  runner: TaskRunner
): Promise<MarkSpan[][]> {
  const results: Promise<MarkSpan[][]>[] = []
  for (let index = 0; index < lines.length; index += TASK_LINE_COUNT) {
    const taskLines = lines.slice(index, index + TASK_LINE_COUNT)
    results.push(
      runner.run(findMarkedSpansTask, { image, lines: taskLines, underlineSide, paperChroma })
    )
  }
  return removeUnconfirmedSpans((await Promise.all(results)).flat())
}

function getNearUnderlineLength(spansByLine: MarkSpan[][]): number {
  const spans = spansByLine.flat().filter(span => span.kind === "underline" && !span.isFar)
  return getSum(spans.map(({ start, end }) => end - start))
}

/** A stroke between two vertical columns could mark either, but a reader keeps to one side. */
async function classifyColumns(
  page: Page,
  lines: TextLine[],
  paperChroma: Chroma,
  runner: TaskRunner
): Promise<MarkSpan[][]> {
  const [rightSpans, leftSpans] = await Promise.all([
    classifyLines(page, lines, -1, paperChroma, runner),
    classifyLines(page, lines, 1, paperChroma, runner),
  ])
  const isLeftSide =
    getNearUnderlineLength(leftSpans) >
    thresholds.minLeftSideRatio * getNearUnderlineLength(rightSpans)
  return isLeftSide ? leftSpans : rightSpans
}

/** Returns the highlights and underlines of each of `lines`. */
export function findPageMarks(
  page: Page,
  lines: TextLine[],
  paperChroma: Chroma,
  runner: TaskRunner
): Promise<MarkSpan[][]> {
  return page.isVertical
    ? classifyColumns(page, lines, paperChroma, runner)
    : classifyLines(page, lines, 1, paperChroma, runner)
}
