import {
  getLineAngle,
  getLineLength,
  isVerticalLine,
  reverseLine,
  sliceLine,
  type TextLine,
} from "../../../geometry/textLine"
import type { TaskRunner } from "../../../runtime/task"
import { getSum } from "../../../statistics"
import type { ReadingContext } from "./readRemarks"
import { countConfidentGlyphs, recognizeFirstPassTask } from "./recognizePass"
import { scoreLegibility } from "./scoreLegibility"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.orientRows

/** Returns the `rows` of one remark, turned by 180 degrees if they read better that way. */
export async function orientRows(
  context: ReadingContext,
  rows: TextLine[],
  runner: TaskRunner
): Promise<TextLine[]> {
  const samples = rows
    .toSorted((first, second) => getLineLength(second) - getLineLength(first))
    .slice(0, thresholds.sampleCount)
    .map(row =>
      sliceLine(row, {
        start: 0,
        end: Math.min(getLineLength(row), thresholds.maxSampleLength * row.height),
      })
    )

  async function measureLead(scoreLine: (line: TextLine) => Promise<number>): Promise<number> {
    const [scores, turnedScores] = await Promise.all(
      [samples, samples.map(reverseLine)].map(lines => Promise.all(lines.map(scoreLine)))
    )
    const uprightLead = thresholds.uprightLead * Math.cos(getLineAngle(samples[0]))
    return uprightLead + getSum(scores) - getSum(turnedScores)
  }

  const { image } = context
  let lead = await measureLead(async line =>
    countConfidentGlyphs(
      await runner.run(recognizeFirstPassTask, { image, line, language: "mixed" })
    )
  )
  if (Math.abs(lead) < thresholds.minFirstPassLead || isVerticalLine(samples[0])) {
    lead = await measureLead(line => scoreLegibility(context, line, runner))
  }
  return lead < 0 ? rows.map(reverseLine).reverse() : rows
}
