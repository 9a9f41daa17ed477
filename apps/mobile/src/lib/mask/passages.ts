import { type DetectedBox, joinWrappedLines } from "@margent/shared"

import type { BoxFill, MaskEdit, MaskSelection, NoteImage } from "@/lib/database/schema"
import type { NormalizedRect, Point, Size } from "@/lib/zoom/zoomTransform"

import { roundCoordinate } from "./brush"

/** Lines are lower than a fingertip, so a tap this close to a box counts as a tap on it. */
const TAP_TOLERANCE_PT = 6

export interface Passage {
  /** The position in reading order, which a `MaskSelection` refers to. */
  index: number
  text: string
  boxes: DetectedBox[]
}

export const EMPTY_SELECTION: MaskSelection = { passageIndexes: [], strokes: [] }

/** A box without `passageIndex` is a passage of its own. */
export function groupPassages(boxes: DetectedBox[]): Passage[] {
  const boxesByPassage = new Map<number | DetectedBox, DetectedBox[]>()
  for (const box of boxes) {
    const key = box.passageIndex ?? box
    const passageBoxes = boxesByPassage.get(key) ?? []
    passageBoxes.push(box)
    boxesByPassage.set(key, passageBoxes)
  }
  return [...boxesByPassage.values()].map((passageBoxes, index) => {
    const texts = passageBoxes.map(box => box.text.trim()).filter(text => text !== "")
    const text = texts.reduce((start, line) => (start ? joinWrappedLines(start, line) : line), "")
    return { index, text, boxes: passageBoxes }
  })
}

export function selectAllPassages(boxes: DetectedBox[]): MaskSelection {
  return { passageIndexes: groupPassages(boxes).map(passage => passage.index), strokes: [] }
}

export function createBoxFill(tool: BoxFill["tool"], boxes: readonly NormalizedRect[]): BoxFill {
  const roundedBoxes = boxes.map(box => {
    const [x, y, w, h] = [box.x, box.y, box.w, box.h].map(roundCoordinate)
    return { x, y, w, h }
  })
  return { tool, boxes: roundedBoxes }
}

export function selectBoxes(boxes: readonly NormalizedRect[]): MaskSelection {
  return { passageIndexes: [], strokes: [createBoxFill("paint", boxes)] }
}

export function getStoredSelection(
  image: Pick<NoteImage, "maskSelection" | "detectedBoxes">
): MaskSelection {
  return image.maskSelection ?? selectAllPassages(image.detectedBoxes)
}

function isPassageSelected(passage: Passage, selection: MaskSelection): boolean {
  return selection.passageIndexes.includes(passage.index)
}

/** Returns all that `selection` paints and erases, in order. */
export function listEdits(boxes: DetectedBox[], selection: MaskSelection): MaskEdit[] {
  const fills = groupPassages(boxes)
    .filter(passage => isPassageSelected(passage, selection))
    .map((passage): BoxFill => ({ tool: "paint", boxes: passage.boxes }))
  return [...fills, ...selection.strokes]
}

export function getBounds(boxes: readonly NormalizedRect[]): NormalizedRect {
  const x = Math.min(...boxes.map(box => box.x))
  const y = Math.min(...boxes.map(box => box.y))
  const right = Math.max(...boxes.map(box => box.x + box.w))
  const bottom = Math.max(...boxes.map(box => box.y + box.h))
  return { x, y, w: right - x, h: bottom - y }
}

function getDistanceToBox(point: Point, box: NormalizedRect, displaySize: Size): number {
  const gapX = Math.max(box.x - point.x, 0, point.x - box.x - box.w)
  const gapY = Math.max(box.y - point.y, 0, point.y - box.y - box.h)
  return Math.hypot(gapX * displaySize.width, gapY * displaySize.height)
}

/** `point` is normalized. `displaySize` is the image's size in points at the current zoom. */
export function findTappedPassage<Tapped extends { boxes: NormalizedRect[] }>(
  passages: Tapped[],
  point: Point,
  displaySize: Size
): Tapped | null {
  const distances = passages.map(({ boxes }) =>
    Math.min(...boxes.map(box => getDistanceToBox(point, box, displaySize)))
  )
  const minDistance = Math.min(...distances)
  return minDistance <= TAP_TOLERANCE_PT ? passages[distances.indexOf(minDistance)] : null
}
