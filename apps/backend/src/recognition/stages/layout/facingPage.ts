import { selectBodyLines } from "../../geometry/bodyLines"
import { getOverlap, mapToReadingFrame } from "../../geometry/readingFrame"
import { getLineBounds } from "../../geometry/textLine"
import type { Page } from "../page"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.facingPage

/** Returns `page` without the cut lines of a facing page at the photo's left or right edge. */
export function removeFacingPage(page: Page): Page {
  if (page.isVertical) return page
  const frameLines = mapToReadingFrame(page.lines)
  const bodyLines = selectBodyLines(frameLines, thresholds.minBodyWidthRatio)
  const lines = page.lines.filter((line, index) => {
    const { left, width } = getLineBounds(line)
    const edgeDistance = Math.min(left, page.image.width - left - width)
    return (
      edgeDistance > thresholds.maxEdgeDistance * line.height ||
      bodyLines.some(bodyLine => getOverlap(bodyLine, frameLines[index]) > 0)
    )
  })
  return { ...page, lines }
}
