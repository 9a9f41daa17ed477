import { selectBodyLines } from "../../geometry/bodyLines"
import { mapToReadingFrame } from "../../geometry/readingFrame"
import type { TextLine } from "../../geometry/textLine"
import type { TaskRunner } from "../../runtime/task"
import { getSum } from "../../statistics"
import type { Page } from "../page"
import { findMarkedSpansTask } from "./classifyMarks"
import { type MarkSpan, removeUnconfirmedSpans } from "./markSpans"
import type { UnderlineSide } from "./markStrip"
import { estimatePaperChroma } from "./paperColor"

/** Few enough to spread a page over the workers, enough to outweigh the cost of a message. */
const TASK_LINE_COUNT = 6
/** Relative to the page's longest line. A narrower block is a margin note or lies beside the page. */
const MIN_BLOCK_WIDTH_RATIO = 0.2
/** Side lines are usually on the right, so the left side needs this multiple of its evidence. */
const MIN_LEFT_SIDE_RATIO = 2

function selectBodyBlocks({ lines }: Page): TextLine[] {
  const frameLines = mapToReadingFrame(lines)
  const bodyLines = selectBodyLines(frameLines, MIN_BLOCK_WIDTH_RATIO)
  const longLines = lines.filter((_, index) => bodyLines.includes(frameLines[index]))
  const bodyBlockIndexes = new Set(longLines.map(line => line.blockIndex))
  return lines.filter(line => bodyBlockIndexes.has(line.blockIndex))
}

async function classifyLines(
  { image }: Page,
  lines: TextLine[],
  underlineSide: UnderlineSide,
  runner: TaskRunner
): Promise<MarkSpan[][]> {
  const paperChroma = estimatePaperChroma(image, lines)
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
  runner: TaskRunner
): Promise<MarkSpan[][]> {
  const [rightSpans, leftSpans] = await Promise.all([
    classifyLines(page, lines, -1, runner),
    classifyLines(page, lines, 1, runner),
  ])
  const isLeftSide =
    getNearUnderlineLength(leftSpans) > MIN_LEFT_SIDE_RATIO * getNearUnderlineLength(rightSpans)
  return isLeftSide ? leftSpans : rightSpans
}

/** Returns the marked spans of each of `page.lines`. */
export async function findPageMarks(page: Page, runner: TaskRunner): Promise<MarkSpan[][]> {
  const bodyLines = selectBodyBlocks(page)
  const bodySpans = await (page.isVertical
    ? classifyColumns(page, bodyLines, runner)
    : classifyLines(page, bodyLines, 1, runner))
  const spansByLine = new Map(bodyLines.map((line, index) => [line, bodySpans[index]]))
  return page.lines.map(line => spansByLine.get(line) ?? [])
}
