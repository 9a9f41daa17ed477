import type { SheetRectangle } from "@margent/samples/types"

import { PALETTES, pickColor } from "./colors"
import { isChinese, type TextKind, TOKEN_FACTORIES } from "./randomText"
import { isVisible, type Scene } from "./scene"
import { type FontVariant, formatFont } from "./typefaces"

export interface TextStyle {
  kind: TextKind
  family: string
  variant: FontVariant
  /** Font size in scene pixels. */
  em: number
  /** Distance between lines, in em. */
  lineHeight: number
  letterSpacingEm: number
  /** Width by which the ink has spread around each stroke. */
  inkSpreadEm: number
  color: string
  /** Turns each character, so that the line becomes a column when the scene is turned. */
  isVertical: boolean
}

export type Alignment = "left" | "center" | "right" | "justify"

/** The rectangles of a printed line's words, each one em high. */
export type PrintedLine = SheetRectangle[]

interface Word {
  text: string
  style: TextStyle
  width: number
}

const SPACE_WIDTH_EM = 0.26
const EMPHASIS_START_PROBABILITY = 0.03
const EMPHASIS_END_PROBABILITY = 0.3

export function pickFamily({ random, typefaces }: Scene, kind: TextKind): string {
  if (kind === "simplified") return random.pickItem(typefaces.simplifiedPrint)
  if (kind === "traditional") return random.pickItem(typefaces.traditionalPrint)
  const isExtended = kind === "pinyin" || kind === "formula"
  return random.pickItem(isExtended ? typefaces.extendedPrint : typefaces.latinPrint)
}

/** Returns a style for a title or running head of a book whose body is set in `body`. */
export function pickDisplayStyle(scene: Scene, body: TextStyle, scale: number): TextStyle {
  const { random } = scene
  const kind = body.kind === "english" && random.getBoolean(0.4) ? "capitals" : body.kind
  return {
    ...body,
    kind,
    family: random.getBoolean() ? body.family : pickFamily(scene, kind),
    variant: random.pickItem(["normal", "bold", isChinese(kind) ? "normal" : "italic"] as const),
    em: body.em * scale,
    letterSpacingEm: kind !== "english" && random.getBoolean() ? random.getFloat(0, 0.3) : 0,
    color: random.getBoolean(0.4) ? pickColor(random, PALETTES.coloredType) : body.color,
  }
}

export function pickFormulaStyle(scene: Scene, style: TextStyle): TextStyle {
  return { ...style, kind: "formula", family: pickFamily(scene, "formula"), variant: "italic" }
}

function pickEmphasis(scene: Scene, style: TextStyle): TextStyle {
  const { random } = scene
  if (style.kind === "english" && random.getBoolean(0.12)) return pickFormulaStyle(scene, style)
  if (random.getBoolean(0.2)) return { ...style, color: pickColor(random, PALETTES.coloredType) }
  return { ...style, variant: isChinese(style.kind) || random.getBoolean(0.25) ? "bold" : "italic" }
}

function applyStyle({ layers: { print } }: Scene, style: TextStyle): void {
  print.font = formatFont(style.family, style.variant, style.em)
  print.letterSpacing = `${style.letterSpacingEm * style.em}px`
  print.fillStyle = style.color
  print.strokeStyle = style.color
  print.lineWidth = style.inkSpreadEm * style.em
}

/** Returns random words, at least one, that fit in `maxWidth`. */
function createWords(scene: Scene, style: TextStyle, maxWidth: number, space: number): Word[] {
  const { random } = scene
  const words: Word[] = []
  let wordStyle = style
  let usedWidth = 0
  for (;;) {
    if (random.getBoolean(EMPHASIS_END_PROBABILITY)) wordStyle = style
    if (random.getBoolean(EMPHASIS_START_PROBABILITY)) wordStyle = pickEmphasis(scene, style)
    const text = TOKEN_FACTORIES[wordStyle.kind](random)
    if (wordStyle !== words.at(-1)?.style) applyStyle(scene, wordStyle)
    const width = style.isVertical ? style.em : scene.layers.print.measureText(text).width
    if (words.length > 0 && usedWidth + width > maxWidth) return words
    words.push({ text: style.isVertical ? text[0] : text, style: wordStyle, width })
    usedWidth += width + space
  }
}

/** Prints `text` with the top left corner of its em box at `x`, `y`. */
export function drawWord(scene: Scene, text: string, style: TextStyle, x: number, y: number): void {
  const { print } = scene.layers
  const baseline = (isChinese(style.kind) ? 0.87 : 0.76) * style.em
  applyStyle(scene, style)
  if (style.isVertical) print.setTransform(0, -1, 1, 0, x, y + style.em)
  else print.setTransform(1, 0, 0, 1, x, y)
  print.fillText(text, 0, baseline)
  if (style.inkSpreadEm > 0) print.strokeText(text, 0, baseline)
  print.resetTransform()
}

/** Prints one line of random text in `slot`. Returns no words for a slot outside the scene. */
export function drawTextLine(
  scene: Scene,
  style: TextStyle,
  slot: Omit<SheetRectangle, "height">,
  alignment: Alignment = "left"
): PrintedLine {
  if (!isVisible({ ...slot, height: style.em })) return []
  const space = isChinese(style.kind) ? 0 : SPACE_WIDTH_EM * style.em
  const words = createWords(scene, style, slot.width, space)
  const freeWidth = words.reduce((rest, word) => rest - word.width - space, slot.width + space)
  const stretch = alignment === "justify" ? freeWidth / Math.max(1, words.length - 1) : 0
  let x = slot.x + freeWidth * { left: 0, justify: 0, center: 0.5, right: 1 }[alignment]
  return words.map(word => {
    const box = { x, y: slot.y, width: word.width, height: style.em }
    if (isVisible(box)) drawWord(scene, word.text, word.style, x, slot.y)
    x += word.width + space + Math.min(stretch, 0.6 * style.em)
    return box
  })
}
