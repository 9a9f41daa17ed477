import {
  getLineCenter,
  getLineLength,
  mapImageToLine,
  type TextLine,
} from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { joinCharacters } from "../../language/characterClasses"
import type { TaskRunner } from "../../runtime/task"
import { readLines } from "../reading/readLines"
import type { RowCandidates } from "./findRows"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.readNearbyPrint

/** Returns a draft of the English in the `printedLines` that are nearest to the handwritten `rows`. */
export async function readNearbyPrint(
  image: RgbImage,
  { printedLines, rows }: Pick<RowCandidates, "printedLines" | "rows">,
  runner: TaskRunner
): Promise<string> {
  if (rows.length === 0) return ""
  const lines = printedLines
    .map(line => ({ line, distance: Math.min(...rows.map(row => getRowDistance(line, row))) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, thresholds.lineCount)
    .map(({ line }) => line)
  const readings = await readLines(image, lines, runner, { recognizerName: "draft" })
  return readings.map(({ characters }) => joinCharacters(characters)).join("\n")
}

function getRowDistance(line: TextLine, row: TextLine): number {
  const { offset, depth } = mapImageToLine(line, getLineCenter(row))
  return Math.hypot(Math.max(0, -offset, offset - getLineLength(line)), depth)
}
