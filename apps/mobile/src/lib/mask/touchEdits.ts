import type { MaskEdit, Stroke } from "@/lib/database/schema"
import type { NormalizedRect, Size } from "@/lib/zoom/zoomTransform"

import { isTap } from "./brush"
import { createBoxFill, findTappedPassage } from "./passages"
import type { ResolvedMask, ToggleTarget } from "./resolveMask"
import { findWordAt, isInBox } from "./snapStroke"
import { findEditedWords } from "./wordSelection"

const IMAGE_BOX = { x: 0, y: 0, w: 1, h: 1 }
/** A fraction of a box's shorter edge. A stroke through a line is wider than the line's box. */
const ERASE_PADDING_RATIO = 0.35

function padBox({ x, y, w, h }: NormalizedRect, { width, height }: Size): NormalizedRect {
  const padding = ERASE_PADDING_RATIO * Math.min(w * width, h * height)
  const left = Math.max(0, x - padding / width)
  const top = Math.max(0, y - padding / height)
  const right = Math.min(1, x + w + padding / width)
  const bottom = Math.min(1, y + h + padding / height)
  return { x: left, y: top, w: right - left, h: bottom - top }
}

/** Returns the edit that selects or deselects `target`. */
export function createToggleEdit(
  mask: ResolvedMask,
  target: ToggleTarget,
  isSelected: boolean
): MaskEdit {
  if (isSelected) return createBoxFill("paint", target.boxes)
  const { knownText, selection, photo } = mask
  if (!knownText)
    return createBoxFill(
      "erase",
      target.boxes.map(box => padBox(box, photo))
    )

  const getBoxes = (wordIndexes: number[]): NormalizedRect[] =>
    wordIndexes.map(index => knownText.words[index])
  if (target.kind === "passage")
    return createBoxFill("erase", [...target.boxes, ...getBoxes(target.wordIndexes)])

  // A second tap on a sentence undoes the first, and leaves the highlight in it selected.
  const keptIndexes = selection.passageIndexes.flatMap(
    index => knownText.wordIndexesByPassage[index]
  )
  return createBoxFill(
    "erase",
    getBoxes(target.wordIndexes.filter(index => !keptIndexes.includes(index)))
  )
}

function createTapToggle(
  mask: ResolvedMask,
  { points: [point] }: Stroke,
  displaySize: Size
): MaskEdit | null {
  const { knownText, targets, wordIndexes } = mask
  if (!knownText) {
    const passage = findTappedPassage(targets, point, displaySize)
    return passage && createToggleEdit(mask, passage, !passage.isSelected)
  }
  const wordIndex = findWordAt(knownText.layout, point, knownText.reach)
  if (wordIndex === null) return null
  const target = targets.find(other => other.wordIndexes.includes(wordIndex))
  return target ? createToggleEdit(mask, target, !wordIndexes.has(wordIndex)) : null
}

function hasEffect({ knownText, wordIndexes }: ResolvedMask, stroke: Stroke): boolean {
  if (!knownText?.isWholePage) return !isTap(stroke) || isInBox(stroke.points[0], IMAGE_BOX)
  const isPainting = stroke.tool === "paint"
  return findEditedWords(knownText, stroke).some(index => wordIndexes.has(index) !== isPainting)
}

/** Whether `stroke` paints a part of the photo in which recognition has found no word. */
export function missesWords({ knownText }: ResolvedMask, stroke: Stroke): boolean {
  if (!knownText?.isWholePage || stroke.tool !== "paint") return false
  const isOnPhoto = stroke.points.some(point => isInBox(point, IMAGE_BOX))
  return isOnPhoto && findEditedWords(knownText, stroke).length === 0
}

/**
 * Returns the edit for a stroke or a tap, or null if it changes nothing. `displaySize` is the image's
 * size in points at the current zoom.
 */
export function createTouchEdit(
  mask: ResolvedMask,
  stroke: Stroke,
  displaySize: Size
): MaskEdit | null {
  const toggle =
    isTap(stroke) && stroke.tool === "paint" ? createTapToggle(mask, stroke, displaySize) : null
  return toggle ?? (hasEffect(mask, stroke) ? stroke : null)
}
