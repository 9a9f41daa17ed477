import type { DetectedBox } from "@margent/shared"

import type { MaskSelection, Stroke } from "@/lib/database/schema"
import type { Point } from "@/lib/zoom/zoomTransform"

// Each function maps normalized coordinates through one clockwise quarter turn of the image.

function rotatePoint({ x, y }: Point): Point {
  return { x: 1 - y, y: x }
}

export function rotateBox(box: DetectedBox): DetectedBox {
  // A rounding error must not make x negative, which detectedBoxSchema rejects.
  return { ...box, x: Math.max(0, 1 - box.y - box.h), y: box.x, w: box.h, h: box.w }
}

/** A stroke that several selections share is rotated once, and stays shared. */
export function rotateSelections(selections: MaskSelection[]): MaskSelection[] {
  const rotatedByStroke = new Map<Stroke, Stroke>()

  function rotateStroke(stroke: Stroke): Stroke {
    let rotatedStroke = rotatedByStroke.get(stroke)
    if (!rotatedStroke) {
      rotatedStroke = { ...stroke, points: stroke.points.map(rotatePoint) }
      rotatedByStroke.set(stroke, rotatedStroke)
    }
    return rotatedStroke
  }

  return selections.map(selection => ({
    ...selection,
    strokes: selection.strokes.map(rotateStroke),
  }))
}
