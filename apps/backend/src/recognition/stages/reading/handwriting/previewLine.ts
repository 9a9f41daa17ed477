import { isVerticalLine, reverseLine, type TextLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import { hasHan, hasLetterOrDigit } from "../../../language/characterClasses"
import type { Models } from "../../../runtime/models"
import { defineTask } from "../../../runtime/task"
import { getSum } from "../../../statistics"
import { readStrip } from "../runRecognizer"
import { sampleInkStrip } from "./handwritingStrip"

/** Between the best scales for Chinese and for Latin handwriting. */
const WIDTH_SCALE = 1.4
/** A Han character takes the room of about two letters. */
const MIN_HAN_RATIO = 1 / 3
/** Upside-down text yields as many glyphs as upright text, but fewer confident ones. */
const CONFIDENCE_EXPONENT = 3

export interface LinePreview {
  /** The line in its reading direction. */
  line: TextLine
  isChinese: boolean
}

/** Finds the direction and the script of a handwritten line with the fast recognizer. */
export async function previewLine(
  { image, line }: { image: RgbImage; line: TextLine },
  models: Models
): Promise<LinePreview> {
  async function readDirection(directedLine: TextLine): Promise<LinePreview & { score: number }> {
    const { characters } = await readStrip(sampleInkStrip(image, directedLine, WIDTH_SCALE), models)
    const [score, hanScore] = [hasLetterOrDigit, hasHan].map(isCounted =>
      getSum(
        characters
          .filter(({ text }) => isCounted(text))
          .map(({ confidence }) => confidence ** CONFIDENCE_EXPONENT)
      )
    )
    return { line: directedLine, isChinese: hanScore > MIN_HAN_RATIO * score, score }
  }

  const forward = await readDirection(line)
  if (!isVerticalLine(line)) return forward
  // A note along a margin runs upward as often as downward.
  const backward = await readDirection(reverseLine(line))
  return backward.score > forward.score ? backward : forward
}

export const previewLineTask = defineTask(import.meta.url, previewLine)
