import { getLineLength, type TextLine } from "../lines/textLine"
import type { Page } from "../page"
import type { TaskRunner } from "../workers/workerPool"
import { type MarkSpan, removeUnconfirmedSpans } from "./markSpans"
import type { UnderlineSide } from "./markStrip"

/** Few enough to spread a page over the workers, enough to outweigh the cost of a message. */
const TASK_LINE_COUNT = 6
/** Relative to the page's longest line. A narrower block is a margin note or lies beside the page. */
const MIN_BLOCK_WIDTH_RATIO = 0.3

function selectBodyLines({ lines }: Page): TextLine[] {
  const minLength = MIN_BLOCK_WIDTH_RATIO * Math.max(...lines.map(getLineLength))
  const longLines = lines.filter(line => getLineLength(line) >= minLength)
  const bodyBlockIndexes = new Set(longLines.map(line => line.blockIndex))
  return lines.filter(line => bodyBlockIndexes.has(line.blockIndex))
}

async function classifyLines(
  { image }: Page,
  lines: TextLine[],
  underlineSide: UnderlineSide,
  runner: TaskRunner
): Promise<MarkSpan[][]> {
  const results: Promise<MarkSpan[][]>[] = []
  for (let index = 0; index < lines.length; index += TASK_LINE_COUNT) {
    const taskLines = lines.slice(index, index + TASK_LINE_COUNT)
    results.push(runner.run("findMarkedSpans", { image, lines: taskLines, underlineSide }))
  }
  return removeUnconfirmedSpans((await Promise.all(results)).flat())
}

/** Returns the marked spans of each of `page.lines`. */
export async function findPageMarks(page: Page, runner: TaskRunner): Promise<MarkSpan[][]> {
  const bodyLines = selectBodyLines(page)
  const bodySpans = await classifyLines(page, bodyLines, page.isVertical ? -1 : 1, runner)
  const spansByLine = new Map(bodyLines.map((line, index) => [line, bodySpans[index]]))
  return page.lines.map(line => spansByLine.get(line) ?? [])
}
