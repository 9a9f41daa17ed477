import type { DetectedBox } from "@margent/shared"

import type { BoxFill, MaskSelection, NoteImage, Stroke } from "@/lib/database/schema"
import { fitSize, type NormalizedRect, type Point, type Size } from "@/lib/zoom/zoomTransform"

import { scaleBrushWidth } from "./brush"
import { getStoredSelection, groupPassages, listEdits } from "./passages"

/** In cells. The smallest brush is over two cells wide, and a scan takes a few milliseconds. */
const MAX_GRID_SIZE = { width: 200, height: 200 }
/** What the eraser misses by less than this is too thin to hold text, and counts as erased. */
const ERASE_TOLERANCE_CELLS = 0.75

/** A coarse raster of the mask, row by row, with 1 for a selected cell. */
interface Grid extends Size {
  cells: Uint8Array
}

/** Calls `visit` for each cell that overlaps the rectangle from `start` to `end`, given in cells. */
function visitCells(
  grid: Grid,
  start: Point,
  end: Point,
  visit: (cellIndex: number, cellCenter: Point) => void
): void {
  const endRow = Math.min(end.y, grid.height)
  const endColumn = Math.min(end.x, grid.width)
  for (let row = Math.max(0, Math.floor(start.y)); row < endRow; row++) {
    for (let column = Math.max(0, Math.floor(start.x)); column < endColumn; column++) {
      visit(row * grid.width + column, { x: column + 0.5, y: row + 0.5 })
    }
  }
}

function mapToGrid({ x, y }: Point, grid: Grid): Point {
  return { x: x * grid.width, y: y * grid.height }
}

function listCellIndexes(grid: Grid, boxes: NormalizedRect[]): number[] {
  const cellIndexes: number[] = []
  for (const box of boxes) {
    const end = mapToGrid({ x: box.x + box.w, y: box.y + box.h }, grid)
    visitCells(grid, mapToGrid(box, grid), end, cellIndex => cellIndexes.push(cellIndex))
  }
  return cellIndexes
}

function drawFill(grid: Grid, { tool, boxes }: BoxFill): void {
  for (const cellIndex of listCellIndexes(grid, boxes))
    grid.cells[cellIndex] = tool === "paint" ? 1 : 0
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const segmentX = end.x - start.x
  const segmentY = end.y - start.y
  const offsetX = point.x - start.x
  const offsetY = point.y - start.y
  const squaredLength = segmentX ** 2 + segmentY ** 2
  const projection =
    squaredLength > 0 ? (offsetX * segmentX + offsetY * segmentY) / squaredLength : 0
  const position = Math.min(Math.max(projection, 0), 1)
  return Math.hypot(offsetX - position * segmentX, offsetY - position * segmentY)
}

function drawStroke(grid: Grid, stroke: Stroke): void {
  const isErasing = stroke.tool === "erase"
  const value = isErasing ? 0 : 1
  const radius = scaleBrushWidth(stroke, grid) / 2 + (isErasing ? ERASE_TOLERANCE_CELLS : 0)
  const points = stroke.points.map(point => mapToGrid(point, grid))
  points.forEach((end, pointIndex) => {
    const start = points[Math.max(0, pointIndex - 1)]
    const topLeft = { x: Math.min(start.x, end.x) - radius, y: Math.min(start.y, end.y) - radius }
    const bottomRight = {
      x: Math.max(start.x, end.x) + radius,
      y: Math.max(start.y, end.y) + radius,
    }
    visitCells(grid, topLeft, bottomRight, (cellIndex, cellCenter) => {
      if (grid.cells[cellIndex] === value) return
      if (getDistanceToSegment(cellCenter, start, end) <= radius) grid.cells[cellIndex] = value
    })
  })
}

function getGridBounds({ cells, width, height }: Grid): NormalizedRect | null {
  if (!cells.includes(1)) return null
  const top = Math.floor(cells.indexOf(1) / width)
  const bottom = Math.floor(cells.lastIndexOf(1) / width) + 1
  let left = width
  let right = 0
  for (let row = top; row < bottom; row++) {
    const rowCells = cells.subarray(row * width, (row + 1) * width)
    if (!rowCells.includes(1)) continue
    left = Math.min(left, rowCells.indexOf(1))
    right = Math.max(right, rowCells.lastIndexOf(1) + 1)
  }
  return { x: left / width, y: top / height, w: (right - left) / width, h: (bottom - top) / height }
}

function drawMask(boxes: DetectedBox[], selection: MaskSelection, imageSize: Size): Grid {
  const gridSize = fitSize(imageSize, MAX_GRID_SIZE)
  const grid = { ...gridSize, cells: new Uint8Array(gridSize.width * gridSize.height) }
  for (const edit of listEdits(boxes, selection)) {
    if ("boxes" in edit) drawFill(grid, edit)
    else drawStroke(grid, edit)
  }
  return grid
}

/** Returns null if the mask is empty, as it also is once everything painted has been erased. */
export function getMaskBounds(
  boxes: DetectedBox[],
  selection: MaskSelection,
  imageSize: Size
): NormalizedRect | null {
  return getGridBounds(drawMask(boxes, selection, imageSize))
}

/** Returns the fraction of each detected passage that the mask covers. */
export function getPassageCoverages(
  boxes: DetectedBox[],
  selection: MaskSelection,
  imageSize: Size
): number[] {
  if (boxes.length === 0) return []
  const grid = drawMask(boxes, selection, imageSize)
  return groupPassages(boxes).map(passage => {
    const cellIndexes = listCellIndexes(grid, passage.boxes)
    return cellIndexes.filter(cellIndex => grid.cells[cellIndex] === 1).length / cellIndexes.length
  })
}

/** Returns the bounds of a stored image's excerpt area, or null if it has none. */
export function getExcerptBounds(image: NoteImage): NormalizedRect | null {
  return getMaskBounds(image.detectedBoxes, getStoredSelection(image), image)
}
