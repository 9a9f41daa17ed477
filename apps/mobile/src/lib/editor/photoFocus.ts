import { getMedian } from "@margent/shared"

import type { NoteImage } from "@/lib/database/schema"
import { getExcerptBounds } from "@/lib/mask/maskBounds"
import { getBounds } from "@/lib/mask/passages"
import { type BlockWord, listRemarkBoxes } from "@/lib/notes/blockWords"
import type { NoteWithImages } from "@/lib/notes/images"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"

export interface WordFocus {
  kind: "word"
  imageId: string
  bounds: NormalizedRect
  /** The width of the whole photo on the screen, at which its text has the requested size. */
  photoWidthPt: number
}

/** What a photo zooms to: all of `bounds`, their first lines at full width, or an outlined word. */
export type PhotoFocus = { kind: "whole" | "top"; bounds: NormalizedRect } | WordFocus

/** Returns the excerpt with the margin notes, or null for the whole photo. */
export function getOverviewFocus(note: NoteWithImages, image: NoteImage): PhotoFocus | null {
  const excerptBounds = getExcerptBounds(image)
  const remarkBoxes = listRemarkBoxes(note, image.id)
  if (remarkBoxes.length > 0) {
    return { kind: "whole", bounds: getBounds(remarkBoxes.concat(excerptBounds ?? [])) }
  }
  // Without known remarks, both margins stay in view.
  return excerptBounds && { kind: "top", bounds: { ...excerptBounds, x: 0, w: 1 } }
}

/** Returns the word nearest to the offset `caret`. Of two that touch it, the later one wins. */
function findNearestWord(words: BlockWord[], caret: number): BlockWord | undefined {
  const wordBefore = words.filter(word => word.start <= caret).at(-1)
  const wordAfter = words.find(word => word.start > caret)
  if (!wordBefore || !wordAfter) return wordBefore ?? wordAfter
  return caret - wordBefore.end <= wordAfter.start - caret ? wordBefore : wordAfter
}

/** The median thickness of a line, in pixels, whether the lines run across or down the photo. */
function getLineThickness(words: BlockWord[], image: NoteImage): number {
  const thicknesses = words
    .filter(word => word.imageId === image.id)
    .map(word => Math.min(word.w * image.width, word.h * image.height))
  return getMedian(thicknesses)
}

/**
 * Returns the one of a block's `words` at the offset `caret`, or null if there are none. All words
 * of a block get the same magnification, so that the photo only pans as the caret moves.
 */
export function getWordFocus(
  images: NoteImage[],
  words: BlockWord[],
  caret: number,
  lineThicknessPt: number
): WordFocus | null {
  const word = findNearestWord(words, caret)
  const image = images.find(image => image.id === word?.imageId)
  if (!word || !image) return null
  const { x, y, w, h } = word
  const photoWidthPt = (image.width * lineThicknessPt) / getLineThickness(words, image)
  return { kind: "word", imageId: image.id, bounds: { x, y, w, h }, photoWidthPt }
}
