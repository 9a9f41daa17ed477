import type { LineSpan, NormalizedRectangle } from "../geometry/coordinates"
import type { TextLine } from "../geometry/textLine"
import type { RgbImage } from "../image/rasterImage"
import type { RecognizedCharacter } from "../language/ctc"
import type { PageMaps } from "./segmentation/pageMaps"

export interface DetectedLine extends TextLine {
  /** Mean text probability of the line's core. */
  score: number
  /** The large initial beside this line and the next ones. */
  dropCap?: string
  /** In image pixels, on each line that stands beside a drop cap. */
  dropCapWidth?: number
}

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
  /** Whether the body text is Chinese or Japanese. */
  isFullWidth: boolean
  /** The part of `image` that was searched for lines. */
  band: NormalizedRectangle
  /** Print and handwriting, in reading order. */
  lines: PageLine[]
}

export interface SegmentedPage extends Page {
  /** They lie like `image`. */
  maps: PageMaps
}

/** What pen marks or paint select on a page. */
export interface PageMarks {
  /** For each of `Page.lines`, the sorted parts whose words are selected. */
  spansByLine: LineSpan[][]
  /** The lines beside a margin mark, which selects whole sentences. */
  marginLineIndexes: number[]
  /** For each line, the offsets at which a bracket or the side of a loop crosses it. */
  strokeOffsetsByLine?: number[][]
}

/** A line of which some part is to be read. */
export interface TargetLine {
  /** Index into `Page.lines`. */
  lineIndex: number
  /** That line with its centerline refined. */
  line: TextLine
  /** The marked or painted parts, sorted. A line that is read as context has none. */
  targetSpans: LineSpan[]
  /** The parts whose characters are dropped, such as handwriting. */
  excludedSpans: LineSpan[]
}

/**
 * Connected ink: a glyph, a part of one, or several that touch. `width`, `top` and `bottom` are in
 * heights of the line's tall letters, and the last two count upward from the baseline.
 */
export interface InkShape extends LineSpan {
  width: number
  top: number
  bottom: number
  /** How far it leans to the right per unit of height. */
  slant: number
  /** That of its darkest pixel. */
  density: number
}

export interface LineInk {
  /** Sorted by `start`. */
  shapes: InkShape[]
  /** The height of the tall letters in image pixels. */
  letterHeight: number
  /** The median of the letters. */
  density: number
}

export interface PrintedLine extends TargetLine {
  ink: LineInk
  /** Absent if no quotation mark of the line shows it. */
  quoteStyle?: "curly" | "straight"
  characters: RecognizedCharacter[]
  /** Whether print in a script that the models lack was left out of `characters`. */
  isUnreadable?: boolean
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
