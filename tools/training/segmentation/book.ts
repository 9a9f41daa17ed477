import type { SheetRectangle } from "@margent/samples/types"

import { type Color, formatColor, PALETTES, pickLevels, scaleColor, WHITE } from "./colors"
import { pickFamily, type TextStyle } from "./drawText"
import { type Pen, pickPen } from "./pens"
import { isChinese } from "./randomText"
import { type Scene, SCENE_SIZE_PX } from "./scene"

export interface Page {
  paper: SheetRectangle
  typeArea: SheetRectangle
}

/** An open book in scene pixels. Most of it lies outside the scene. */
export interface Book {
  kind: "prose" | "textbook" | "workbook" | "notebook"
  /** One loose sheet, or the left and the right page. */
  pages: Page[]
  spineX: number
  style: TextStyle
  paperColor: Color
  /** The pen that the reader uses most. */
  pen: Pen
  /** Whether the reader draws the side lines of vertical text on the left of a column. */
  hasLeftSideLines: boolean
  hasNeatWriting: boolean
  capture: "photo" | "blurredPhoto" | "scan"
}

/** From a spread photographed at a distance to a close-up of a few lines. */
const EM_RANGES_PX = { small: [11, 16], medium: [15, 31], large: [31, 58] } as const

/** The books of a set of samples. */
export interface BookMix {
  kindWeights: Record<Book["kind"], number>
  sizeWeights: Record<keyof typeof EM_RANGES_PX, number>
  /** Beside 10 for English. Workbooks have at least 14. */
  simplifiedWeight: number
  /** Of Chinese print. */
  maxLetterSpacingEm: number
  hasNeatWriting: boolean
}

const PAGE_MIX: BookMix = {
  kindWeights: { prose: 66, textbook: 13, workbook: 14, notebook: 7 },
  sizeWeights: { small: 1.6, medium: 6.7, large: 1.7 },
  simplifiedWeight: 2,
  maxLetterSpacingEm: 0.15,
  hasNeatWriting: false,
}

const CLOSE_UP_MIX: BookMix = {
  ...PAGE_MIX,
  kindWeights: { prose: 30, textbook: 10, workbook: 35, notebook: 25 },
  sizeWeights: { small: 0, medium: 3, large: 7 },
  simplifiedWeight: 10,
}

export const BOOK_MIXES: Partial<Record<string, BookMix>> = {
  /** At the scale at which the segmentation network sees a page. */
  pages: PAGE_MIX,
  /** At the resolution of a photo, with more handwriting and more Chinese. */
  closeUps: CLOSE_UP_MIX,
  /** Chinese print and handwriting that resemble each other. */
  neatChinese: {
    ...CLOSE_UP_MIX,
    simplifiedWeight: 200,
    maxLetterSpacingEm: 0.45,
    hasNeatWriting: true,
  },
}

function pickBodyStyle(
  scene: Scene,
  mix: BookMix,
  bookKind: Book["kind"],
  inkColor: Color
): TextStyle {
  const { random } = scene
  const simplified = Math.max(bookKind === "workbook" ? 14 : 0, mix.simplifiedWeight)
  const kind = random.pickKey({ english: 10, simplified, traditional: 1.8 })
  const [minEm, maxEm] = EM_RANGES_PX[random.pickKey(mix.sizeWeights)]
  const verticalProbability = kind === "traditional" ? 0.85 : 0.25
  const minLineHeight = isChinese(kind) ? 1.45 : 1.1
  return {
    kind,
    family: pickFamily(scene, kind),
    variant: "normal",
    em: random.getLogFloat(minEm, maxEm),
    lineHeight: minLineHeight + 0.65 * random.getFloat() ** (isChinese(kind) ? 1.4 : 2),
    letterSpacingEm:
      isChinese(kind) && random.getBoolean(0.4) ? random.getFloat(0, mix.maxLetterSpacingEm) : 0,
    inkSpreadEm: random.getBoolean(0.2) ? random.getFloat(0.008, 0.03) : 0,
    color: formatColor(inkColor),
    isVertical: bookKind === "prose" && isChinese(kind) && random.getBoolean(verticalProbability),
  }
}

/**
 * Returns the offset in a type area of `length` that the scene centers on. `weights` are the
 * frequencies of its parts.
 */
function pickFocus(
  { random }: Scene,
  length: number,
  weights: Record<"start" | "middle" | "end", number>
): number {
  const part = random.pickKey(weights)
  if (part === "middle") return length * random.getFloat(0.3, 0.7)
  const inset = SCENE_SIZE_PX * random.getFloat(0.02, 0.2)
  return part === "start" ? inset : length - inset
}

function pickPaperColor({ random }: Scene, kind: Book["kind"], capture: Book["capture"]): Color {
  if (capture === "scan" && random.getBoolean(0.45)) return WHITE
  const isColored = kind === "notebook" && random.getBoolean(0.25)
  const color = pickLevels(random, isColored ? PALETTES.stickyNote : PALETTES.paper, 5)
  return scaleColor(color, capture === "scan" ? 1 : random.getFloat(0.82, 1))
}

export function pickBook(scene: Scene, mix: BookMix): Book {
  const { random } = scene
  const kind = random.pickKey(mix.kindWeights)
  const capture = random.pickKey({ photo: 68, blurredPhoto: 9, scan: 23 })
  const inkLevel = random.getLogFloat(15, 140)
  const inkColor = pickLevels(random, [[inkLevel, inkLevel, inkLevel]], random.getLogFloat(2, 25))
  const style = pickBodyStyle(scene, mix, kind, inkColor)
  const pen = pickPen(random, style.em)
  const pickLength = (min: number, max: number): number => style.em * random.getLogFloat(min, max)
  const width = Math.max(0.65 * SCENE_SIZE_PX, pickLength(17, 34))
  const height = Math.max(SCENE_SIZE_PX, pickLength(24, 40))
  const [inner, outer, top] = [pickLength(1.2, 5), pickLength(3, 12), pickLength(3.5, 9)]
  const isLeftPage = random.getBoolean()
  // Most remarks and margin marks are in the outer margin.
  const [start, end] = isLeftPage ? [6, 2] : [2, 6]
  const x = SCENE_SIZE_PX / 2 - pickFocus(scene, width, { start, middle: 2, end })
  const y = SCENE_SIZE_PX / 2 - pickFocus(scene, height, { start: 1, middle: 6, end: 1 })

  const spineX = isLeftPage ? x + width + inner : x - inner
  const paper = { y: y - top, width: inner + width + outer, height: height + 2 * top }
  const leftPage = {
    paper: { ...paper, x: spineX - paper.width },
    typeArea: { x: spineX - inner - width, y, width, height },
  }
  const rightPage = {
    paper: { ...paper, x: spineX },
    typeArea: { x: spineX + inner, y, width, height },
  }
  const isLooseSheet = random.getBoolean(0.15)
  return {
    kind,
    pages: isLooseSheet ? [isLeftPage ? leftPage : rightPage] : [leftPage, rightPage],
    spineX,
    style,
    paperColor: pickPaperColor(scene, kind, capture),
    // With ink of the print's own color, only shape tells handwriting from print.
    pen: random.getBoolean(0.22) ? { ...pen, color: inkColor } : pen,
    hasLeftSideLines: random.getBoolean(0.25),
    hasNeatWriting: mix.hasNeatWriting,
    capture,
  }
}
