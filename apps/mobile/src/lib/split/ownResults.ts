// A response describes the whole photo. Each note that shares the photo takes its own parts of it.
import {
  buildExcerpt,
  type ExcerptResponse,
  findSentences,
  type TextRange,
  type TextRegion,
  type TextResponse,
  type ThoughtResponse,
} from "@margent/shared"

import type { NoteImage, SplitPart } from "@/lib/database/schema"
import { getStoredSelection, listEdits } from "@/lib/mask/passages"
import { packBoxes, unpackBoxes } from "@/lib/notes/recognitions"
import { findParagraphs, joinSections, sliceSection } from "@/lib/notes/textSections"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"

import { pairRemarks } from "./pairRemarks"

interface Part {
  boxes: NormalizedRect[]
  isOwn: boolean
}

function listParts(image: NoteImage, kind: SplitPart["kind"]): Part[] {
  return image.splitParts
    .filter(part => part.kind === kind)
    .map(({ boxes, isOwn }) => ({ boxes: unpackBoxes(boxes, image), isOwn }))
}

/** Returns the distance from the center of `box` to the nearest of `targets`, or 0 inside one. */
function getCenterDistance(box: NormalizedRect, targets: NormalizedRect[]): number {
  const [centerX, centerY] = [box.x + box.w / 2, box.y + box.h / 2]
  const distances = targets.map(({ x, y, w, h }) =>
    Math.hypot(Math.max(0, x - centerX, centerX - x - w), Math.max(0, y - centerY, centerY - y - h))
  )
  return Math.min(...distances)
}

function selectRanges({ text, words = [] }: TextResponse, ranges: TextRange[]): TextResponse {
  return joinSections(ranges.map(range => sliceSection({ text, words }, range)))
}

/** Returns the part that each remark belongs to, or undefined for a new remark beside no passage. */
function assignRemarks(remarks: TextRegion[], image: NoteImage): (Part | undefined)[] {
  const passages = listParts(image, "passage")
  const separateRemarks = listParts(image, "remark")
  const passageIndexes = pairRemarks(
    remarks,
    passages.map(passage => passage.boxes),
    image
  )
  return passageIndexes.map(
    (passageIndex, index) =>
      separateRemarks.find(part => getCenterDistance(remarks[index], part.boxes) === 0) ??
      (passageIndex === null ? undefined : passages[passageIndex])
  )
}

export function listUnassignedRemarks(remarks: TextRegion[], image: NoteImage): TextRegion[] {
  const parts = assignRemarks(remarks, image)
  return remarks.filter((_, index) => parts[index] === undefined)
}

/** A `result` of an older server has no remarks to pair, and is returned whole. */
export function selectOwnThought(result: ThoughtResponse, image: NoteImage): TextResponse {
  if (image.splitId === null || !result.remarks) return result
  const parts = assignRemarks(result.remarks, image)
  const ownRemarks = result.remarks.filter((_, index) => parts[index]?.isOwn)
  return selectRanges(result, ownRemarks)
}

/** Without positions, the passages are told apart by their order. */
function selectOwnParagraphs(result: TextResponse, passages: Part[]): TextResponse {
  const paragraphs = findParagraphs(result.text)
  if (paragraphs.length !== passages.length) return result
  const ownParagraphs = paragraphs.filter((_, index) => passages[index].isOwn)
  return selectRanges(result, ownParagraphs)
}

/**
 * Whether a response for `image` has all passages of the split, also those of deleted notes. A split
 * keeps the mask, and either narrows the selection to the note's words or records passages without
 * boxes. Edit area replaces all three. An image without a mask is read from the page's marks.
 */
function hasAreaOfSplit(image: NoteImage): boolean {
  if (image.maskUri === null || image.splitParts.some(part => part.boxes === "")) return true
  const ownBoxes = image.splitParts.filter(part => part.isOwn).map(part => part.boxes)
  return listEdits(image.detectedBoxes, getStoredSelection(image)).every(
    edit => "boxes" in edit && ownBoxes.includes(packBoxes(edit.boxes, image))
  )
}

export function selectOwnExcerpt(result: ExcerptResponse, image: NoteImage): ExcerptResponse {
  if (image.splitId === null) return result
  const { text, words } = result
  const passages = listParts(image, "passage")
  if (!words || passages.some(passage => passage.boxes.length === 0)) {
    return hasAreaOfSplit(image) ? { ...result, ...selectOwnParagraphs(result, passages) } : result
  }

  const ownBoxes = passages.flatMap(passage => (passage.isOwn ? passage.boxes : []))
  const otherBoxes = passages.flatMap(passage => (passage.isOwn ? [] : passage.boxes))
  const ownIndexes = [...words.keys()].filter(
    index =>
      getCenterDistance(words[index], ownBoxes) <= getCenterDistance(words[index], otherBoxes)
  )
  if (ownIndexes.length === words.length) return result
  return { ...result, ...buildExcerpt({ text, words, sentences: findSentences(text) }, ownIndexes) }
}
