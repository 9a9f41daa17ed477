import { getBoundingRectangle, type ImagePoint } from "../../geometry/coordinates"
import {
  getLineCenter,
  getLineLength,
  mapImageToLine,
  mapLineToImage,
  type TextLine,
} from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { getMean, getMedian, getQuantile, getRange } from "../../statistics"
import type { MarginStroke } from "./marginLines"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.paperEdges

const SECTION_COUNT = 12

/**
 * Returns `marks` without the parts of the gutter, a page edge or a printed rule. Nearby these look
 * like a pen line, but they run on past both ends of the part that the network took for one.
 */
export function removePaperEdges(marks: readonly MarginStroke[], image: RgbImage): MarginStroke[] {
  const edges = marks.filter(mark => isContinued(mark, image)).map(getAxis)
  return marks.filter(mark => {
    const center = getLineCenter(getAxis(mark))
    return edges.every(edge => Math.abs(mapImageToLine(edge, center).depth) > edge.height / 2)
  })
}

function isContinued(mark: MarginStroke, image: RgbImage): boolean {
  const axis = getAxis(mark)
  const length = getLineLength(axis)
  const reach = thresholds.continuationLength * mark.nearestLine.height
  // The axis spans the middle half of the stroke.
  const [own, before, after] = [
    [0, length],
    [-length / 2 - reach, -length / 2],
    [1.5 * length, 1.5 * length + reach],
  ].map(([start, end]) =>
    Array.from({ length: SECTION_COUNT }, (_, index) =>
      getContrast(image, axis, start + ((end - start) * (index + 0.5)) / SECTION_COUNT)
    )
  )
  const minContrast = thresholds.minContrastRatio * getMedian(own)
  // Print beside the axis gives contrast too, but not between its lines.
  const openEnds = [before, after].filter(contrasts => getQuantile(contrasts, 0.2) >= minContrast)
  return openEnds.length >= (mark.height > thresholds.minWholeEdgeLength ? 1 : 2)
}

/** Returns the band between the centers of the upper and the lower half of a stroke. */
function getAxis({ stroke, points, nearestLine }: MarginStroke): TextLine {
  const { top, height } = getBoundingRectangle(points)
  const centerline = [true, false].map((isUpper): ImagePoint => {
    const half = stroke.filter((_, index) => points[index].y < top + height / 2 === isUpper)
    return { x: getMean(half.map(({ x }) => x)), y: getMean(half.map(({ y }) => y)) }
  })
  return { centerline, height: thresholds.sectionWidth * nearestLine.height }
}

/** Returns the range of brightness across `axis` at `offset`, or Infinity outside `image`. */
function getContrast({ data, width, height }: RgbImage, axis: TextLine, offset: number): number {
  const levels: number[] = []
  for (let depth = -axis.height / 2; depth <= axis.height / 2; depth++) {
    const { x, y } = mapLineToImage(axis, { offset, depth })
    if (x < 0 || x >= width || y < 0 || y >= height) continue
    const index = 3 * (Math.floor(y) * width + Math.floor(x))
    levels.push(data[index] + data[index + 1] + data[index + 2])
  }
  return levels.length > axis.height / 2 ? getRange(levels) : Infinity
}
