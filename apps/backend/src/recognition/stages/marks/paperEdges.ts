import { getBoundingRectangle, type ImagePoint, type LinePoint } from "../../geometry/coordinates"
import {
  getLineCenter,
  mapImageToLine,
  mapLineToImage,
  type TextLine,
} from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { getMean, getQuantile } from "../../statistics"
import type { MarginStroke } from "./marginLines"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.paperEdges

/** Darker samples beside a stroke may be print or the stroke itself. */
const PAPER_QUANTILE = 0.7

/**
 * Returns `marks` without the parts of the gutter or a page edge. Nearby these look like a pen
 * line, but the light differs on their two sides.
 */
export function removePaperEdges(marks: readonly MarginStroke[], image: RgbImage): MarginStroke[] {
  const edges = marks.filter(mark => hasUnequalSides(mark, image)).map(getAxis)
  return marks.filter(mark => {
    const center = getLineCenter(getAxis(mark))
    return edges.every(edge => Math.abs(mapImageToLine(edge, center).depth) > edge.height / 2)
  })
}

function hasUnequalSides(mark: MarginStroke, image: RgbImage): boolean {
  const axis = getAxis(mark)
  const points = mark.stroke.map(point => mapImageToLine(axis, point))
  const paperLevels = [-0.5, 0.5].map(side => {
    const sidePoints = points.map(({ offset, depth }) => ({
      offset,
      depth: depth + side * axis.height,
    }))
    return getQuantile(sampleBrightness(image, axis, sidePoints), PAPER_QUANTILE)
  })
  return Math.min(...paperLevels) < thresholds.minSideRatio * Math.max(...paperLevels)
}

/** Returns the band between the centers of the upper and the lower half of a stroke. */
function getAxis({ stroke, points, nearestLine }: MarginStroke): TextLine {
  const { top, height } = getBoundingRectangle(points)
  const centerline = [true, false].map((isUpper): ImagePoint => {
    const half = stroke.filter((_, index) => points[index].y < top + height / 2 === isUpper)
    return { x: getMean(half.map(({ x }) => x)), y: getMean(half.map(({ y }) => y)) }
  })
  return { centerline, height: thresholds.bandWidth * nearestLine.height }
}

/** Leaves out the `points` outside the image. */
function sampleBrightness(
  { data, width, height }: RgbImage,
  axis: TextLine,
  points: LinePoint[]
): number[] {
  return points.flatMap(point => {
    const { x, y } = mapLineToImage(axis, point)
    if (x < 0 || x >= width || y < 0 || y >= height) return []
    const index = 3 * (Math.floor(y) * width + Math.floor(x))
    return data[index] + data[index + 1] + data[index + 2]
  })
}
