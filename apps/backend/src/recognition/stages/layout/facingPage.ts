import { getLineBounds } from "../../geometry/textLine"
import type { Page } from "../page"
import { getOverlap, getWidth, mapToReadingFrame } from "../../geometry/readingFrame"

/** Relative to the widest line. Less of a facing page than this holds no whole sentence. */
const MAX_CUT_LINE_WIDTH_RATIO = 0.5
/** In line heights: how near the photo's edge a cut line ends. */
const MAX_EDGE_DISTANCE = 0.7

/** Returns `page` without the cut lines of a facing page at the photo's left or right edge. */
export function removeFacingPage(page: Page): Page {
  if (page.isVertical) return page
  const frameLines = mapToReadingFrame(page.lines)
  const maxCutLineWidth = MAX_CUT_LINE_WIDTH_RATIO * Math.max(...frameLines.map(getWidth))
  const bodyLines = frameLines.filter(line => getWidth(line) > maxCutLineWidth)
  const lines = page.lines.filter((line, index) => {
    const { left, width } = getLineBounds(line)
    const edgeDistance = Math.min(left, page.image.width - left - width)
    return (
      edgeDistance > MAX_EDGE_DISTANCE * line.height ||
      bodyLines.some(bodyLine => getOverlap(bodyLine, frameLines[index]) > 0)
    )
  })
  return { ...page, lines }
}
