import type { ImagePoint, ImageSize } from "../../geometry/coordinates"
import { containsPoint, scaleHeight } from "../../geometry/lineGeometry"
import { getLineBounds, type TextLine } from "../../geometry/textLine"
import { findComponents } from "../../image/components"
import { defineTask } from "../../runtime/task"
import type { PageMaps } from "../segmentation/pageMaps"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.inkBlocks

/** Points of handwritten ink that lie close together, in image pixels. */
export type InkBlock = ImagePoint[]

export interface InkBlocksInput {
  maps: PageMaps
  imageSize: ImageSize
  printedLines: TextLine[]
  /** Handwriting that has been found. */
  levelRows: TextLine[]
  /** The usual height of `printedLines`. */
  lineHeight: number
}

/** Clusters the ink of the `handwriting` map that lies outside `printedLines` and `levelRows`. */
export function findInkBlocks(input: InkBlocksInput): InkBlock[] {
  const { maps, imageSize, lineHeight } = input
  const cellSize = thresholds.cellSize * lineHeight
  const [width, height] = [imageSize.width, imageSize.height].map(
    size => Math.ceil(size / cellSize) + 1
  )
  const pointsByCell = new Map<number, ImagePoint[]>()
  const data = new Uint8Array(width * height)
  for (const point of listInkPoints(input)) {
    const index = Math.floor(point.y / cellSize) * width + Math.floor(point.x / cellSize)
    const cellPoints = pointsByCell.get(index) ?? []
    cellPoints.push(point)
    pointsByCell.set(index, cellPoints)
    // Each cell grows into a square of four, which joins ink across a gap of one cell.
    for (const offset of [0, 1, width, width + 1]) data[index + offset] = 1
  }
  const pointArea = (imageSize.width * imageSize.height) / (maps.width * maps.height)
  return findComponents({ data, width, height }, 0)
    .map(cells => [...cells].flatMap(index => pointsByCell.get(index) ?? []))
    .filter(block => block.length * pointArea >= thresholds.minInkArea * lineHeight ** 2)
}

export const findInkBlocksTask = defineTask(import.meta.url, findInkBlocks)

function listInkPoints({ maps, imageSize, printedLines, levelRows }: InkBlocksInput): ImagePoint[] {
  const knownLines = [
    ...printedLines.map(line => scaleHeight(line, thresholds.coreHeight)),
    ...levelRows.map(row => scaleHeight(row, thresholds.rowHeight)),
  ]
  const points: ImagePoint[] = []
  for (let index = 0; index < maps.handwriting.length; index++) {
    const probability = (maps.handwriting[index] / 255) * (maps.page[index] / 255)
    if (probability < thresholds.minInkProbability) continue
    const x = (((index % maps.width) + 0.5) / maps.width) * imageSize.width
    const y = ((Math.floor(index / maps.width) + 0.5) / maps.height) * imageSize.height
    points.push({ x, y })
  }
  return knownLines.reduce(removeCoveredPoints, points)
}

function removeCoveredPoints(points: ImagePoint[], line: TextLine): ImagePoint[] {
  const { top, height } = getLineBounds(line)
  return points.filter(
    point => point.y < top || point.y > top + height || !containsPoint(line, point)
  )
}
