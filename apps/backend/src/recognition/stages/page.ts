import type { RgbImage } from "../image/rasterImage"
import type { RecognizedCharacter } from "../language/ctc"
import type { DetectedLine } from "./detection/runDetector"

export interface PageLine extends DetectedLine {
  /** Lines of one column of text share an index. Indexes rise in reading order. */
  blockIndex: number
}

/** A photo turned upright, with its lines. */
export interface Page {
  image: RgbImage
  /** Clockwise quarter turns from the uploaded photo to `image`. */
  quarterTurnCount: number
  /** Whether the body text runs in vertical columns from right to left. */
  isVertical: boolean
  /** Print and handwriting, in reading order. */
  lines: PageLine[]
}

/** The characters from `startIndex` up to but excluding `endIndex` of one line. */
export interface TextSelection {
  /** Index into `Page.lines`. */
  lineIndex: number
  /** All characters of the line. */
  characters: RecognizedCharacter[]
  startIndex: number
  endIndex: number
}
