import { type Excerpt, getMedian, type RecognizedWord } from "@margent/shared"

import { getReadingDirection } from "@/lib/mask/wordLayout"
import { sliceSection } from "@/lib/notes/textSections"
import type { NormalizedRect, Size } from "@/lib/zoom/zoomTransform"

import {
  type FrameBox,
  getGap,
  getLength,
  getMidpoint,
  getPhotoFrameBox,
  toFrameBox,
} from "./lineFrame"

// Distances are in word heights.
/** About three lines. */
const MAX_ACROSS_GAP = 4
/** A margin remark can be a whole line away from its passage, and hardly a line above or below. */
const ALONG_WEIGHT = 0.05
/** Keeps the alignment a tiebreaker between neighboring passages. */
const MAX_MISALIGNMENT = 1.5
/** Wider than the photo of one page. */
const MIN_SPREAD_WIDTH = 40
/** A remark this close belongs to the passage even if the photo's middle is between them. */
const MAX_GUTTER_GAP = 6
const MAX_CHARACTER_LENGTH = 1.3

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

  // Some readers start a remark at its passage, and some center it there.
  const firstLineCenter = remark.across.start + wordHeight
  const anchor = (firstLineCenter + getMidpoint(remark.across)) / 2
  const anchorGap = Math.abs(anchor - getMidpoint(word.across)) / wordHeight
  return acrossGap + ALONG_WEIGHT * alongGap + anchorGap
}

/** Returns how far `remark` is from starting at the first of `words`, or being centered on them. */
function getMisalignment(remark: FrameBox, words: FrameBox[], wordHeight: number): number {
  const linePositions = words.map(word => getMidpoint(word.across))
  const startOffset = Math.abs(remark.across.start + wordHeight - linePositions[0])
  const centerOffset = Math.abs(getMidpoint(remark.across) - getMedian(linePositions))
  return Math.min(startOffset / wordHeight, centerOffset / wordHeight, MAX_MISALIGNMENT)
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
  const direction = getReadingDirection(passages.flat(), size)
  const passageWords = passages.map(boxes => boxes.map(box => toFrameBox(box, direction, size)))
  const allWords = passageWords.flat()
  const wordHeight = getMedian(allWords.map(word => getLength(word.across)))
  // One page of vertical Chinese has the proportions of a turned spread, which is rarer.
  const isVerticalChinese =
    direction.x < Math.abs(direction.y) &&
    getMedian(allWords.map(word => getLength(word.along))) < MAX_CHARACTER_LENGTH * wordHeight
  const spine = isVerticalChinese
    ? null
    : findSpine(allWords, getPhotoFrameBox(direction, size), wordHeight)

  return remarks.map(box => {
    const remark = toFrameBox(box, direction, size)
    const distances = passageWords.map(words => {
      if (words.length === 0) return Infinity
      const wordDistances = words.map(word => getDistance(remark, word, spine, wordHeight))
      return Math.min(...wordDistances) + getMisalignment(remark, words, wordHeight)
    })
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
