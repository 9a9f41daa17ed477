import type { Excerpt, RecognizedWord } from "@margent/shared"

import { sliceSection } from "@/lib/notes/textSections"
import type { NormalizedRect, Size } from "@/lib/zoom/zoomTransform"

import {
  type FrameBox,
  getGap,
  getLength,
  getMidpoint,
  getPhotoFrameBox,
  getReadingDirection,
  toFrameBox,
} from "./lineFrame"

// Distances are in word heights.
/** About three lines. */
const MAX_ACROSS_GAP = 4
/** A margin remark can be a whole line away from its passage, and hardly a line above or below. */
const ALONG_WEIGHT = 0.06
/** Decides between several passages that are beside one tall remark. */
const MIDPOINT_WEIGHT = 0.5
/** Wider than the photo of one page. */
const MIN_SPREAD_WIDTH = 40
/** A remark this close belongs to the passage even if the photo's middle is between them. */
const MAX_GUTTER_GAP = 6

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]
}

/** Returns the position of the spine along the lines, or null if the photo shows one page. */
function findSpine(words: FrameBox[], photo: FrameBox, wordHeight: number): number | null {
  const width = getLength(photo.along)
  const middle = getMidpoint(photo.along)
  const isSpread =
    width > getLength(photo.across) &&
    width > MIN_SPREAD_WIDTH * wordHeight &&
    words.every(word => getGap(word.along, { start: middle, end: middle }) > wordHeight / 2)
  return isSpread ? middle : null
}

/** Returns Infinity if `remark` is not beside `word`. */
function getDistance(
  remark: FrameBox,
  word: FrameBox,
  spine: number | null,
  wordHeight: number
): number {
  const acrossGap = getGap(remark.across, word.across) / wordHeight
  const alongGap = getGap(remark.along, word.along) / wordHeight
  const isOnOtherPage =
    spine !== null && getMidpoint(remark.along) < spine !== getMidpoint(word.along) < spine
  if (acrossGap > MAX_ACROSS_GAP || (isOnOtherPage && alongGap > MAX_GUTTER_GAP)) return Infinity

  const midpointGap = Math.abs(getMidpoint(remark.across) - getMidpoint(word.across)) / wordHeight
  return acrossGap + ALONG_WEIGHT * alongGap + MIDPOINT_WEIGHT * midpointGap
}

/**
 * Returns for each remark the index of the passage beside it, or null if it is far from all.
 * A passage is given as the boxes of its words, in reading order.
 */
export function pairRemarks(
  remarks: NormalizedRect[],
  passages: NormalizedRect[][],
  size: Size
): (number | null)[] {
  const direction = getReadingDirection(passages, size)
  const passageWords = passages.map(boxes => boxes.map(box => toFrameBox(box, direction, size)))
  const allWords = passageWords.flat()
  const wordHeight = getMedian(allWords.map(word => getLength(word.across)))
  const spine = findSpine(allWords, getPhotoFrameBox(direction, size), wordHeight)

  return remarks.map(box => {
    const remark = toFrameBox(box, direction, size)
    const distances = passageWords.map(words =>
      Math.min(...words.map(word => getDistance(remark, word, spine, wordHeight)))
    )
    const minDistance = Math.min(...distances)
    return Number.isFinite(minDistance) ? distances.indexOf(minDistance) : null
  })
}

/** Returns the number of notes that "A note for each" creates. */
export function countSplitNotes(
  excerpt: Excerpt<RecognizedWord>,
  remarks: NormalizedRect[],
  size: Size
): number {
  if (excerpt.passages.length < 2) return 1
  const passages = excerpt.passages.map(range => sliceSection(excerpt, range).words)
  const unpairedRemarks = pairRemarks(remarks, passages, size).filter(index => index === null)
  return passages.length + unpairedRemarks.length
}
