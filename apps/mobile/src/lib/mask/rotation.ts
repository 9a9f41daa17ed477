import type { MaskEdit, MaskSelection } from "@/lib/database/schema"
import type { NormalizedRect, Point } from "@/lib/zoom/zoomTransform"

// Each function maps normalized coordinates through clockwise quarter turns of the image.

function rotatePoint({ x, y }: Point): Point {
  return { x: 1 - y, y: x }
}

export function rotateBox<Box extends NormalizedRect>(box: Box): Box {
  // A rounding error must not make x negative, which detectedBoxSchema rejects.
  return { ...box, x: Math.max(0, 1 - box.y - box.h), y: box.x, w: box.h, h: box.w }
}

export function rotateBoxes<Box extends NormalizedRect>(
  boxes: Box[],
  quarterTurnCount: number
): Box[] {
  return quarterTurnCount === 0 ? boxes : rotateBoxes(boxes.map(rotateBox), quarterTurnCount - 1)
}

const BOX_LIST_KEYS = ["boxes", "words", "remarks"] as const
type BoxLists = Partial<Record<(typeof BOX_LIST_KEYS)[number], NormalizedRect[]>>

export function rotateResponse<Response extends BoxLists>(
  response: Response,
  quarterTurnCount = 1
): Response {
  const rotatedLists = BOX_LIST_KEYS.flatMap(key =>
    response[key] ? [[key, rotateBoxes(response[key], quarterTurnCount)]] : []
  )
  return { ...response, ...Object.fromEntries(rotatedLists) }
}

function rotateEdit(edit: MaskEdit): MaskEdit {
  return "boxes" in edit
    ? { ...edit, boxes: edit.boxes.map(rotateBox) }
    : { ...edit, points: edit.points.map(rotatePoint) }
}

/** An edit that several selections share is rotated once, and stays shared. */
export function rotateSelections(selections: MaskSelection[]): MaskSelection[] {
  const rotatedByEdit = new Map<MaskEdit, MaskEdit>()

  function getRotatedEdit(edit: MaskEdit): MaskEdit {
    const rotatedEdit = rotatedByEdit.get(edit) ?? rotateEdit(edit)
    rotatedByEdit.set(edit, rotatedEdit)
    return rotatedEdit
  }

  return selections.map(selection => ({
    ...selection,
    strokes: selection.strokes.map(getRotatedEdit),
  }))
}
