import { reverseLine, type TextLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import type { TaskRunner } from "../../../runtime/task"
import { getSum } from "../../../statistics"
import { countConfidentGlyphs, recognizeFirstPassTask } from "./recognizePass"

/** Returns the `rows` of one remark, turned by 180 degrees if they read better that way. */
export async function orientRows(
  image: RgbImage,
  rows: TextLine[],
  runner: TaskRunner
): Promise<TextLine[]> {
  async function scoreRows(lines: TextLine[]): Promise<number> {
    const passes = await Promise.all(
      lines.map(line => runner.run(recognizeFirstPassTask, { image, line, language: "mixed" }))
    )
    return getSum(passes.map(pass => countConfidentGlyphs(pass)))
  }

  const turnedRows = rows.map(reverseLine).reverse()
  const [score, turnedScore] = await Promise.all([rows, turnedRows].map(scoreRows))
  return turnedScore > score ? turnedRows : rows
}
