// Converts between the API's words and their stored form.
import type { ExcerptResponse, RecognizedWord } from "@margent/shared"

import type { NoteImage, Recognition } from "@/lib/database/schema"
import { rotateBoxes } from "@/lib/mask/rotation"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"

import { getImageKey } from "./images"

const BOX_SCALE = 1000

function packRows(rows: number[][]): string {
  return rows.map(row => `${row.join(",")};`).join("")
}

function unpackRows(packedRows: string): number[][] {
  const rows = packedRows.split(";").slice(0, -1)
  return rows.map(row => row.split(",").map(Number))
}

/** The result stays valid when `image` is rotated, on this phone or by a restore. */
export function packBoxes(boxes: NormalizedRect[], image: NoteImage): string {
  const originalBoxes = rotateBoxes(boxes, (4 - image.quarterTurnCount) % 4)
  return packRows(
    originalBoxes.map(({ x, y, w, h }) => [x, y, w, h].map(value => Math.round(value * BOX_SCALE)))
  )
}

export function unpackBoxes(packedBoxes: string, image: NoteImage): NormalizedRect[] {
  const originalBoxes = unpackRows(packedBoxes).map(row => {
    const [x, y, w, h] = row.map(value => value / BOX_SCALE)
    return { x, y, w, h }
  })
  return rotateBoxes(originalBoxes, image.quarterTurnCount)
}

export function createRecognition(result: ExcerptResponse, image: NoteImage): Recognition {
  const words = (result.words ?? []).filter(word => word.start < word.end)
  const flaggedEntries = [...words.entries()].filter(([, word]) => word.isLowConfidence)
  return {
    imageKey: getImageKey(image),
    text: result.text,
    ranges: packRows(words.map(({ start, end }) => [start, end - start])),
    boxes: packBoxes(words, image),
    alternatives: Object.fromEntries(
      flaggedEntries.map(([index, word]) => [index, word.alternatives])
    ),
    hasUnreadableText: result.hasUnreadableText ?? false,
  }
}

/** Returns the words with offsets into `recognition.text`. */
export function unpackWords(recognition: Recognition, image: NoteImage): RecognizedWord[] {
  const boxes = unpackBoxes(recognition.boxes, image)
  return unpackRows(recognition.ranges).map(([start, length], index) => ({
    ...boxes[index],
    start,
    end: start + length,
    isLowConfidence: index in recognition.alternatives,
    alternatives: recognition.alternatives[index] ?? [],
  }))
}
