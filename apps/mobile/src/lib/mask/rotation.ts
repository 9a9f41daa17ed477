import type { DetectedBox } from "@margent/shared"

import type { MaskSelection } from "@/lib/database/schema"
import type { Point } from "@/lib/zoom/zoomTransform"

// Each function maps normalized coordinates through one clockwise quarter turn of the image.

function rotatePoint({ x, y }: Point): Point {
  return { x: 1 - y, y: x }
}

export function rotateBox(box: DetectedBox): DetectedBox {
  // A rounding error must not make x negative, which detectedBoxSchema rejects.
  return { ...box, x: Math.max(0, 1 - box.y - box.h), y: box.x, w: box.h, h: box.w }
}

export function rotateSelection(selection: MaskSelection): MaskSelection {
  const strokes = selection.strokes.map(stroke => ({
    ...stroke,
    points: stroke.points.map(rotatePoint),
  }))
  return { ...selection, strokes }
}
