import {
  getLineAngle,
  getLineLength,
  reverseLine,
  sliceLine,
  type TextLine,
} from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import type { TaskRunner } from "../../../runtime/task"
import { getSum } from "../../../statistics"
import {
  countConfidentGlyphs,
  recognizeAccuratePassTask,
  recognizeFirstPassTask,
} from "./recognizePass"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.orientRows

/** Returns the `rows` of one remark, turned by 180 degrees if they read better that way. */
export async function orientRows(
  image: RgbImage,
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

  async function scoreLine(line: TextLine, isAccurate: boolean): Promise<number> {
    const input = { image, line, language: "mixed" } as const
    const pass = await runner.run(recognizeFirstPassTask, input)
    if (!isAccurate) return countConfidentGlyphs(pass)
    const { widthScale } = pass
    const accuratePass = await runner.run(recognizeAccuratePassTask, { ...input, widthScale })
    return countConfidentGlyphs(pass) + countConfidentGlyphs(accuratePass)
  }

  async function measureLead(isAccurate: boolean): Promise<number> {
    const [scores, turnedScores] = await Promise.all(
      [samples, samples.map(reverseLine)].map(lines =>
        Promise.all(lines.map(line => scoreLine(line, isAccurate)))
      )
    )
    const uprightLead = thresholds.uprightLead * Math.cos(getLineAngle(samples[0]))
    return uprightLead + getSum(scores) - getSum(turnedScores)
  }

  let lead = await measureLead(false)
  if (Math.abs(lead) < thresholds.minFirstPassLead) lead = await measureLead(true)
  return lead < 0 ? rows.map(reverseLine).reverse() : rows
}
