import type { NormalizedRect, Point, Size } from "@/lib/zoom/zoomTransform"

/** In image pixels. */
interface Edges {
  left: number
  top: number
  right: number
  bottom: number
}

/** Boxes of one line are at most this far apart, as a fraction of their height. */
const MAX_GAP_RATIO = 0.6
/** Boxes of one line share at least this fraction of their height. */
const MIN_OVERLAP_RATIO = 0.5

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
  return gap <= height * MAX_GAP_RATIO && overlap >= height * MIN_OVERLAP_RATIO
}

function groupRows(boxes: Edges[]): Edges[][] {
  const rows: Edges[][] = []
  boxes.forEach((box, boxIndex) => {
    if (boxIndex > 0 && areSideBySide(boxes[boxIndex - 1], box)) rows[rows.length - 1].push(box)
    else rows.push([box])
  })
  return rows
}

/** Connects the centers of the boxes' top and bottom edges, which turns steps into a slope. */
function traceRow(row: Edges[]): Point[] {
  const boxes = [...row].sort((first, second) => first.left - second.left)
  const firstBox = boxes[0]
  const lastBox = boxes[boxes.length - 1]
  const sections = [
    { ...firstBox, x: firstBox.left },
    ...boxes.map(box => ({ ...box, x: (box.left + box.right) / 2 })),
    { ...lastBox, x: lastBox.right },
  ]
  const topEdge = sections.map(({ x, top }) => ({ x, y: top }))
  const bottomEdge = sections.map(({ x, bottom }) => ({ x, y: bottom }))
  return [...topEdge, ...bottomEdge.reverse()]
}

/**
 * Returns one polygon per text line, in image pixels. Detection covers a slanted line with a series
 * of short boxes, which would look like stairs. `boxes` are in reading order.
 */
export function getLineOutlines(boxes: NormalizedRect[], imageSize: Size): Point[][] {
  const edges = boxes.map(box => getEdges(box, imageSize))
  const rows = groupRows(edges)
  const columns = groupRows(edges.map(transposeEdges))
  if (rows.length <= columns.length) return rows.map(traceRow)
  return columns.map(column => traceRow(column).map(({ x, y }) => ({ x: y, y: x })))
}
