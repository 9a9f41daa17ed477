import {
  getLineLength,
  mapLineToImage,
  type TextLine,
} from "@margent/backend/recognition/geometry/textLine"
import { openRasterImage, type RgbImage } from "@margent/backend/recognition/image/rasterImage"
import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas"
import type { Sharp } from "sharp"

const GROUP_COLORS = ["#d1002f", "#0050d0", "#007a30", "#9000c0", "#b05000"]
const OUTLINE_SEGMENT_COUNT = 24
/** System fonts with Han glyphs, on Linux, macOS and Windows. */
const FONT_FAMILIES = '"Noto Sans CJK SC", "PingFang SC", "Microsoft YaHei", sans-serif'
/** Relative to the image's long edge. */
const FONT_SIZE_RATIO = 0.01

export interface OverlayLine {
  line: TextLine
  label?: string
  /** Lines of one group share a color. */
  groupIndex?: number
}

/** Returns `image` with the outline of each of `lines`, and its label where the line starts. */
export function drawOverlay(image: RgbImage, lines: readonly OverlayLine[]): Sharp {
  const canvas = createCanvas(image.width, image.height)
  const context = canvas.getContext("2d")
  const fontSize = Math.ceil(FONT_SIZE_RATIO * Math.max(image.width, image.height))
  context.font = `${fontSize}px ${FONT_FAMILIES}`
  context.textBaseline = "bottom"
  context.lineWidth = 2
  for (const { line, label = "", groupIndex = 0 } of lines) {
    const color = GROUP_COLORS[groupIndex % GROUP_COLORS.length]
    context.strokeStyle = color
    drawOutline(context, line)
    const { x, y } = mapLineToImage(line, { offset: 0, depth: -line.height / 2 })
    context.fillStyle = "white"
    context.fillRect(x, y - fontSize, context.measureText(label).width, fontSize)
    context.fillStyle = color
    context.fillText(label, x, y)
  }
  return openRasterImage(image).composite([{ input: canvas.toBuffer("image/png") }])
}

function drawOutline(context: SKRSContext2D, line: TextLine): void {
  const segmentLength = getLineLength(line) / OUTLINE_SEGMENT_COUNT
  const offsets = Array.from(
    { length: OUTLINE_SEGMENT_COUNT + 1 },
    (_, index) => index * segmentLength
  )
  const points = [
    ...offsets.map(offset => mapLineToImage(line, { offset, depth: -line.height / 2 })),
    ...offsets.toReversed().map(offset => mapLineToImage(line, { offset, depth: line.height / 2 })),
  ]
  context.beginPath()
  for (const { x, y } of points) context.lineTo(x, y)
  context.closePath()
  context.stroke()
}
