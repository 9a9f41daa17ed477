import { type DetectedBox, findWords, type RecognizedWord } from "@margent/shared"

import { type NoteImage, type Recognition } from "@/lib/database/schema"
import { getBounds, getStoredSelection, groupPassages } from "@/lib/mask/passages"
import type { NormalizedRect, Size } from "@/lib/zoom/zoomTransform"
import type { Database } from "@/services/services"

import { alignWords } from "./alignWords"
import { BLOCK_COLUMNS, type BlockKind, getBlock, type NoteBlock, updateBlock } from "./blocks"
import { getImageKey, type NoteWithImages } from "./images"
import { createRecognition, unpackWords } from "./recognitions"
import { getNote } from "./repository"
import { findParagraphs, joinSections, type Section, sliceSection } from "./textSections"

/** Its box is normalized to the image `imageId` as it is now. */
export interface BlockWord extends RecognizedWord {
  imageId: string
  recognitionIndex: number
  wordIndex: number
}

/** Assumes that the characters of the line are equally wide. */
function estimateWords(box: DetectedBox, size: Size): Section<RecognizedWord> {
  const { text, x, y, w, h } = box
  const isVertical = h * size.height > w * size.width
  const words = findWords(text).map(({ start, end }) => {
    const [offset, length] = [start / text.length, (end - start) / text.length]
    const wordBox = isVertical
      ? { x, w, y: y + offset * h, h: length * h }
      : { y, h, x: x + offset * w, w: length * w }
    return { ...wordBox, start, end, isLowConfidence: false, alternatives: [] }
  })
  return { text, words }
}

/** An older note or server has no words, but the lines of its detected passages. */
function estimateRecognition(image: NoteImage): Recognition {
  const { passageIndexes } = getStoredSelection(image)
  const lines = groupPassages(image.detectedBoxes)
    .filter(passage => passageIndexes.includes(passage.index))
    .flatMap(passage => passage.boxes.map(box => estimateWords(box, image)))
  return createRecognition(joinSections(lines), image)
}

function getRecognitions(note: NoteWithImages, kind: BlockKind, text: string): Recognition[] {
  const block = getBlock(note, kind)
  const recognitions = text === block.suggestion ? block.suggestedRecognitions : block.recognitions
  const hasWords = recognitions.some(recognition => recognition.ranges !== "")
  return hasWords || kind === "thought" ? recognitions : note.images.map(estimateRecognition)
}

/**
 * Returns the recognized words that are still in `text`, with offsets into it. `text` defaults to
 * what the editor shows. The words of a removed image are left out.
 */
export function getBlockWords(
  note: NoteWithImages,
  kind: BlockKind,
  text = note[BLOCK_COLUMNS.draft[kind]] ?? note[BLOCK_COLUMNS.text[kind]]
): BlockWord[] {
  const sections = getRecognitions(note, kind, text).map((recognition, recognitionIndex) => {
    const image = note.images.find(image => getImageKey(image) === recognition.imageKey)
    if (!image) return { text: recognition.text, words: [] }
    const words = unpackWords(recognition, image).map((word, wordIndex) => ({
      ...word,
      imageId: image.id,
      recognitionIndex,
      wordIndex,
    }))
    return { text: recognition.text, words }
  })
  const recognized = joinSections<BlockWord>(sections)
  return alignWords(recognized.words, recognized.text, text)
}

/** Returns the box of each paragraph of the thought that was recognized in the image. */
export function listRemarkBoxes(note: NoteWithImages, imageId: string): NormalizedRect[] {
  const text = note.thoughtText
  const words = getBlockWords(note, "thought", text).filter(word => word.imageId === imageId)
  return findParagraphs(text)
    .map(range => sliceSection({ text, words }, range).words)
    .filter(remarkWords => remarkWords.length > 0)
    .map(getBounds)
}

/** Removes the flags of `words`, which the reader has checked. Ignores a deleted note. */
export function confirmWords(
  database: Database,
  noteId: string,
  kind: BlockKind,
  words: BlockWord[]
): void {
  const note = getNote(database, noteId)
  if (!note) return

  const { recognitions } = getBlock(note, kind)
  for (const { recognitionIndex, wordIndex } of words) {
    delete recognitions.at(recognitionIndex)?.alternatives[wordIndex]
  }
  updateBlock(database, noteId, kind, { recognitions })
}

/** Needs no diff, so it also counts flagged words that an edit has replaced or deleted. */
export function hasFlaggedWords({ recognitions }: NoteBlock): boolean {
  return recognitions.some(({ alternatives }) => Object.keys(alternatives).length > 0)
}

export function hasUnreadableText({ recognitions }: NoteBlock): boolean {
  return recognitions.some(recognition => recognition.hasUnreadableText)
}
