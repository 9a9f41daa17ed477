import type { NormalizedRect, Point, Size } from "@/lib/zoom/zoomTransform"

/** In image pixels. */
interface Edges {
  left: number
  top: number
  right: number
  bottom: number
}

/** A vertical cut through a line, in image pixels. */
interface Section {
  x: number
  top: number
  bottom: number
}

/** Boxes of one line adjoin to within this fraction of their height. */
const MAX_GAP_RATIO = 0.25
/** Boxes of one line share at least this fraction of their height. */
const MIN_OVERLAP_RATIO = 0.3
/** Boxes are a little lower than their letters. An outline adds this fraction above and below. */
export const PADDING_RATIO = 0.1

function getEdges({ x, y, w, h }: NormalizedRect, { width, height }: Size): Edges {
  return { left: x * width, top: y * height, right: (x + w) * width, bottom: (y + h) * height }
}

function transposeEdges({ left, top, right, bottom }: Edges): Edges {
  return { left: top, top: left, right: bottom, bottom: right }
}

function areSideBySide(first: Edges, second: Edges): boolean {
  const height = Math.max(first.bottom - first.top, second.bottom - second.top)
  const gap = Math.max(first.left, second.left) - Math.min(first.right, second.right)
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
  return Math.abs(gap) <= height * MAX_GAP_RATIO && overlap >= height * MIN_OVERLAP_RATIO
}

function groupRows(boxes: Edges[]): Edges[][] {
  const rows: Edges[][] = []
  boxes.forEach((box, boxIndex) => {
    if (boxIndex > 0 && areSideBySide(boxes[boxIndex - 1], box)) rows[rows.length - 1].push(box)
    else rows.push([box])
  })
  return rows
}

function getMaxAspectRatio(rows: Edges[][]): number {
  const aspectRatios = rows.map(row =>
    row.reduce((sum, box) => sum + (box.right - box.left) / (box.bottom - box.top), 0)
  )
  return Math.max(...aspectRatios)
}

function getCenterSection({ left, top, right, bottom }: Edges): Section {
  const padding = (bottom - top) * PADDING_RATIO
  return { x: (left + right) / 2, top: top - padding, bottom: bottom + padding }
}

/** Continues the slope from `inner` through `outer` to `x`. */
function extrapolateSection(inner: Section | undefined, outer: Section, x: number): Section {
  const slope = inner && inner.x !== outer.x ? (outer.top - inner.top) / (outer.x - inner.x) : 0
  const offsetY = slope * (x - outer.x)
  return { x, top: outer.top + offsetY, bottom: outer.bottom + offsetY }
}

/** Connects the centers of the boxes' top and bottom edges, which turns steps into a slope. */
export function traceRow(row: Edges[]): Point[] {
  const boxes = [...row].sort((first, second) => first.left - second.left)
  const centers = boxes.map(getCenterSection)
  const lastIndex = boxes.length - 1
  const sections = [
    extrapolateSection(centers[1], centers[0], boxes[0].left),
    ...centers,
    extrapolateSection(centers[lastIndex - 1], centers[lastIndex], boxes[lastIndex].right),
  ]
  const topEdge = sections.map(({ x, top }) => ({ x, y: top }))
  const bottomEdge = sections.map(({ x, bottom }) => ({ x, y: bottom }))
  return [...topEdge, ...bottomEdge.reverse()]
}

/**
 * Returns one polygon per text line, in image pixels. Detection covers a slanted line with a series
 * of short boxes, whose own outline would be jagged. `boxes` are in reading order.
 */
export function getLineOutlines(boxes: NormalizedRect[], imageSize: Size): Point[][] {
  const edges = boxes.map(box => getEdges(box, imageSize))
  const rows = groupRows(edges)
  const columns = groupRows(edges.map(transposeEdges))
  const isHorizontal = getMaxAspectRatio(rows) >= getMaxAspectRatio(columns)
  if (isHorizontal) return rows.map(traceRow)
  return columns.map(column => traceRow(column).map(({ x, y }) => ({ x: y, y: x })))
}
