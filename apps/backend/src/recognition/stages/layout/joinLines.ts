import { getLineLength, mapImageToLine, sliceLine } from "../../geometry/textLine"
import type { DetectedLine } from "../page"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.joinLines

/** Joins the parts of a row that the detector split, so that no glyph is cut or read twice. */
export function joinTouchingLines(rowLines: DetectedLine[]): DetectedLine[] {
  const joinedLines: DetectedLine[] = []
  for (const line of rowLines) {
    const previousLine = joinedLines.at(-1)
    if (previousLine && isTouching(previousLine, line)) {
      joinedLines[joinedLines.length - 1] = joinLines(previousLine, line)
    } else {
      joinedLines.push(line)
    }
  }
  return joinedLines
}

function isTouching(first: DetectedLine, second: DetectedLine): boolean {
  const gap = mapImageToLine(first, second.centerline[0]).offset - getLineLength(first)
  const heightRatio = Math.max(first.height / second.height, second.height / first.height)
  return gap < thresholds.maxGap * first.height && heightRatio < thresholds.maxHeightRatio
}

function joinLines(first: DetectedLine, second: DetectedLine): DetectedLine {
  const firstLength = getLineLength(first)
  const secondLength = getLineLength(second)
  // The inner ends may overlap, which would fold the joined centerline.
  const head = sliceLine(first, {
    start: 0,
    end: Math.max(firstLength / 2, firstLength - first.height),
  })
  const tail = sliceLine(second, {
    start: Math.min(secondLength / 2, second.height),
    end: secondLength,
  })
  const longerLine = firstLength >= secondLength ? first : second
  return { ...first, ...longerLine, centerline: [...head.centerline, ...tail.centerline] }
}
