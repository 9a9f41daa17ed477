import type { SKRSContext2D } from "@napi-rs/canvas"

import type { Font } from "./fonts"
import type { EnclosureShape, MarginShape, SymbolKind } from "./markShapes"

export interface Point {
  x: number
  y: number
}

/** Outline in the photo, with coordinates normalized to 0–1. */
export type Polygon = Point[]

/** Rectangle in pixels of the flat sheet. */
export interface SheetRectangle extends Point {
  width: number
  height: number
}

/** Lengths are in em. In vertical text an underline is a line on the right side. */
export interface MarkStyle {
  kind: "highlight" | "underline"
  color?: string
  opacity?: number
  thickness?: number
  /** Shift from the usual position, away from the top of the characters. */
  offset?: number
  /** Amplitude of the hand's drift across the line. */
  drift?: number
  /** Distance by which the stroke passes its first and last character. */
  overshoot?: number
  /** Gaussian sigma of the stroke's edges. */
  blur?: number
  isWavy?: boolean
  isPencil?: boolean
}

type PenStyle = Pick<MarkStyle, "color" | "opacity" | "thickness">

/** A mark beside every line that the passage touches. */
export interface MarginMarkStyle extends PenStyle {
  kind: "margin"
  /** Default: "line". */
  shape?: MarginShape
  /** The end of the lines that the mark is at. Default: "start", the left or the top. */
  side?: "start" | "end"
  /** From the text, in em. */
  distance?: number
}

export interface EnclosureStyle extends PenStyle {
  kind: "enclosure"
  shape: EnclosureShape
}

export type MarkOptions = (MarkStyle | MarginMarkStyle | EnclosureStyle) & {
  /** The passage. Its first occurrence on the page is marked. */
  text: string
}

export interface NoteOptions {
  /** "\n" starts a new line. */
  text: string
  /** A margin, or the note's center normalized to the sheet. Default: "bottom". */
  position?: "top" | "bottom" | "left" | "right" | Point
  rotationDegrees?: number
  font?: Font
  fontSize?: number
  color?: string
  /** Writes the note on a sticky note of this color. */
  stickyNoteColor?: string
}

/** A sign drawn by hand, centered on a position normalized to the sheet. */
export interface SymbolOptions extends Point {
  kind: SymbolKind
  color?: string
}

/** Prints the first occurrence of `text` in another font or color. */
export interface SpanOptions {
  text: string
  font?: Font
  color?: string
}

export interface PrintOptions {
  /** "\n" starts a paragraph, LINE_BREAK a line; SOFT_HYPHEN + LINE_BREAK splits a word. */
  text: string
  /** The number of lines beside the text's first letter. 0 sets no drop cap. */
  dropCapLineCount: number
  layout: "single" | "two-columns" | "spread" | "vertical"
  /** Size of the sheet and of the photo, in pixels. */
  width: number
  height: number
  /** Margins as ratios of one page's width and height. */
  margin: Point
  font: Font
  fontSize: number
  /** Distance between lines, in em. */
  lineHeight: number
  inkColor: string
  paperColor: string
  spans: SpanOptions[]
  header: string
  hasHeaderRule: boolean
  /** On a spread, the number of the left page. */
  pageNumber: number | null
  pageNumberPosition: "top" | "bottom"
  /** Opacity of the mirrored text from the back of the sheet. */
  showThrough: number
}

export interface PhotoOptions {
  /** Clockwise slant. */
  rotationDegrees: number
  /** Clockwise quarter turns of the whole photo: 1 and 3 lie sideways, 2 is upside down. */
  quarterTurns: number
  /** Ratio by which the bottom edge appears wider than the top edge. */
  perspective: number
  /** Bend of the lines near the spine, as a ratio of the height. */
  curve: number
  /** Below 1 the table shows around the sheet. */
  zoom: number
  tableColor: string
  /** Ratio of light lost at the spine and on the far side from the lamp. */
  shading: number
  /** Ratio of light lost in a cast shadow over part of the photo. */
  shadow: number
  /** Red, green and blue gain of the light. */
  tint: readonly [number, number, number]
  hasFinger: boolean
  /** Gaussian sigma in pixels. */
  blur: number
  /** Amplitude in 8-bit levels. */
  noise: number
  jpegQuality: number
}

export interface PageOptions extends Partial<PrintOptions> {
  seed?: number
  marks?: MarkOptions[]
  notes?: NoteOptions[]
  symbols?: SymbolOptions[]
  photo?: Partial<PhotoOptions>
  /** Draws anything else on the flat sheet before it is photographed. */
  drawOverlay?: (context: SKRSContext2D, lines: SheetLine[]) => void
}

/** An English word, one part of a split word, or a Chinese character. */
export interface SheetWord {
  text: string
  /** Index of its first character in the page's text. */
  textIndex: number
  box: SheetRectangle
  font: Font
  color: string
}

export interface SheetLine {
  text: string
  box: SheetRectangle
  words: SheetWord[]
  isVertical: boolean
}

export interface TruthWord {
  text: string
  polygon: Polygon
}

export interface TruthLine extends TruthWord {
  words: TruthWord[]
}

export interface TruthMark {
  kind: MarkOptions["kind"]
  text: string
  /** One polygon for each line of the passage. */
  polygons: Polygon[]
}

export interface GroundTruth {
  width: number
  height: number
  /** On a spread, the number of the page with the first mark. */
  pageNumber: number | null
  /** The marked passages in reading order, separated by blank lines. */
  markedText: string
  /** The notes, one paragraph each. */
  handwritingText: string
  marks: TruthMark[]
  notes: TruthWord[]
  /** The printed body lines in reading order. */
  lines: TruthLine[]
}

export interface GeneratedPage extends GroundTruth {
  /** The photo as JPEG. */
  image: Buffer
  /** Returns one polygon for each line of the first occurrence of `passage`. */
  getPolygons(passage: string): Polygon[]
  /** Maps pixels of the flat sheet to normalized photo coordinates. */
  projectPoint(sheetPoint: Point): Point
}
