import { createCanvas } from "@napi-rs/canvas"

import type { Point, Polygon } from "./types"

/** Painted areas, with coordinates normalized to the photo. */
export interface MaskShapes {
  polygons?: Polygon[]
  boxes?: { x: number; y: number; w: number; h: number }[]
  /** Round brush strokes. */
  strokes?: { points: Point[]; widthPx: number }[]
}

/** Returns a PNG that is white where `shapes` are painted and black elsewhere. */
export function renderMask(
  { width, height }: { width: number; height: number },
  { polygons = [], boxes = [], strokes = [] }: MaskShapes
): Buffer {
  const canvas = createCanvas(width, height)
  const context = canvas.getContext("2d")
  const tracePath = (points: Point[]): void => {
    context.beginPath()
    for (const { x, y } of points) context.lineTo(x * width, y * height)
  }
  context.fillRect(0, 0, width, height)
  context.fillStyle = "#fff"
  context.strokeStyle = "#fff"
  context.lineCap = "round"
  context.lineJoin = "round"
  for (const { x, y, w, h } of boxes) context.fillRect(x * width, y * height, w * width, h * height)
  for (const polygon of polygons) {
    tracePath(polygon)
    context.fill()
  }
  for (const { points, widthPx } of strokes) {
    tracePath(points)
    context.lineWidth = widthPx
    context.stroke()
  }
  return canvas.toBuffer("image/png")
}
