import { getSpanCenter } from "../../geometry/coordinates"
import { containsPoint, getCoverage } from "../../geometry/lineGeometry"
import {
  getLineCenter,
  getLineFrame,
  getLineLength,
  mapImageToLine,
  type TextLine,
} from "../../geometry/textLine"
import { joinCharacters } from "../../language/characterClasses"
import type { TaskRunner } from "../../runtime/task"
import type { Page } from "../page"
import { readLines } from "../reading/readLines"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.readNearbyPrint

/** Returns a quick reading of the printed lines that are nearest to the handwritten `rows`. */
export async function readNearbyPrint(
  page: Page,
  rows: readonly TextLine[],
  runner: TaskRunner
): Promise<string> {
  const lines = page.lines
    .filter(line => getCoverage(line, rows) < 0.5)
    .map(line => ({ line, distance: Math.min(...rows.map(row => getRowDistance(line, row))) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, thresholds.lineCount)
    .map(({ line }) => line)
  const readings = await readLines(page.image, lines, runner)
  const printedCharacters = lines.map((line, index) =>
    readings[index].characters.filter(character => {
      const { origin } = getLineFrame(line, getSpanCenter(character))
      return !rows.some(row => containsPoint(row, origin))
    })
  )
  return printedCharacters.map(joinCharacters).join("\n")
}

function getRowDistance(line: TextLine, row: TextLine): number {
  const { offset, depth } = mapImageToLine(line, getLineCenter(row))
  return Math.hypot(Math.max(0, -offset, offset - getLineLength(line)), depth)
}
