import { getCoverage, scaleHeight } from "../../geometry/lineGeometry"
import { getLineAngle, getLineLength, reverseLine, type TextLine } from "../../geometry/textLine"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.selectRows

/** Of the `candidates` that cover the same writing, keeps those with the highest `scoreRow`. */
export async function selectRows(
  candidates: readonly TextLine[],
  scoreRow: (row: TextLine) => Promise<number>
): Promise<TextLine[]> {
  const contestedRows = candidates.filter(row =>
    candidates.some(other => other !== row && isOverlapping(row, [other]))
  )
  const rows = candidates.filter(row => !contestedRows.includes(row))
  const scoredRows = await Promise.all(
    contestedRows
      .sort((first, second) => getLineLength(second) - getLineLength(first))
      .slice(0, thresholds.maxScoredRowCount)
      .flatMap(row => (isSteep(row) ? [row, reverseLine(row)] : [row]))
      .map(async row => ({ row, score: await scoreRow(row) }))
  )
  for (const { row } of scoredRows.sort((first, second) => second.score - first.score)) {
    if (!isOverlapping(row, rows)) rows.push(row)
  }
  return rows
}

/** Whether much of `row` lies in the middle of `lines`. */
export function isCovered(row: TextLine, lines: readonly TextLine[]): boolean {
  const cores = lines.map(line => scaleHeight(line, thresholds.coreHeight))
  return getCoverage(row, cores) > thresholds.maxCoverage
}

function isOverlapping(row: TextLine, otherRows: readonly TextLine[]): boolean {
  return isCovered(row, otherRows) || otherRows.some(other => isCovered(other, [row]))
}

function isSteep(row: TextLine): boolean {
  return Math.abs(getLineAngle(row)) >= thresholds.minSteepAngle
}
