import type { Point, SheetRectangle } from "@margent/samples/types"

import type { Book } from "./book"
import { diluteColor, formatColor, PALETTES, pickAnyColor, pickColor, pickLevels } from "./colors"
import { drawOrnament, drawPicture } from "./drawPictures"
import { drawRemarkInArea } from "./drawRemarks"
import {
  drawTextLine,
  drawWord,
  pickDisplayStyle,
  pickFamily,
  pickFormulaStyle,
  type PrintedLine,
  type TextStyle,
} from "./drawText"
import { isChinese, TOKEN_FACTORIES } from "./randomText"
import { fillArea, type Scene } from "./scene"
import { formatFont } from "./typefaces"

/** Fills `area` with one kind of content, and returns the lines that a reader might mark. */
export type BlockRenderer = (scene: Scene, book: Book, area: SheetRectangle) => PrintedLine[]

/** Returns the top of each line of `pitch` that fits in `area`. */
export function getLineTops(area: SheetRectangle, pitch: number): number[] {
  const lineCount = Math.floor(area.height / pitch + 0.01)
  return Array.from({ length: lineCount }, (_, index) => area.y + index * pitch)
}

export function insetArea(area: SheetRectangle, insetX: number, insetY: number): SheetRectangle {
  const { x, y, width, height } = area
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY }
}

/** Prints a straight rule from `x`, `y`, in the stroke style of the artwork layer. */
export function drawRule(scene: Scene, x: number, y: number, width: number, height = 0): void {
  const { artwork } = scene.layers
  artwork.beginPath()
  artwork.moveTo(x, y)
  artwork.lineTo(x + width, y + height)
  artwork.stroke()
}

export const drawParagraph: BlockRenderer = (scene, { style }, area) => {
  const { random } = scene
  const pitch = style.em * style.lineHeight
  const tops = getLineTops(area, pitch)
  const alignment = random.getBoolean(0.8) ? "justify" : "left"
  let indents = [style.em * random.pickItem([0, 1, 1.5, 2])]
  if (style.kind === "english" && tops.length > 3 && random.getBoolean(0.07)) {
    const lineCount = random.getInteger(2, 3)
    const capStyle = { ...style, em: 1.15 * lineCount * pitch }
    const [letter] = TOKEN_FACTORIES.capitals(random)
    drawWord(scene, letter, capStyle, area.x, area.y)
    indents = Array(lineCount).fill(scene.layers.print.measureText(letter).width + style.em / 4)
  }
  return tops.map((y, index) => {
    const indent = indents[index] ?? 0
    const isLast = index === tops.length - 1
    const width = (area.width - indent) * (isLast ? random.getFloat(0.15, 1) : 1)
    return drawTextLine(scene, style, { x: area.x + indent, y, width }, isLast ? "left" : alignment)
  })
}

function pickQuotationStyle(scene: Scene, style: TextStyle): TextStyle {
  const { random } = scene
  const color = random.getBoolean(0.3) ? pickColor(random, PALETTES.coloredType) : style.color
  if (isChinese(style.kind)) return { ...style, color, family: pickFamily(scene, style.kind) }
  return {
    ...style,
    color,
    variant: random.pickItem(["normal", "italic", "italic", "bold"] as const),
  }
}

/** An indented paragraph, sometimes with a printed bar beside it. */
export const drawQuotation: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const { em, lineHeight } = book.style
  const inner = insetArea(area, em * random.getFloat(1, 2.5), (em * lineHeight) / 2)
  if (random.getBoolean(0.25)) {
    const bar = { ...inner, x: inner.x - em, width: em * random.getLogFloat(0.06, 0.4) }
    fillArea(scene.layers.artwork, bar, pickColor(random, PALETTES.coloredType))
  }
  return drawParagraph(scene, { ...book, style: pickQuotationStyle(scene, book.style) }, inner)
}

export const drawVerse: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const style = random.getBoolean(0.3) ? pickQuotationStyle(scene, book.style) : book.style
  const isCentered = random.getBoolean(0.3)
  const indent = style.em * random.getFloat(0, 4)
  return getLineTops(area, style.em * style.lineHeight)
    .slice(1)
    .map((y, index) => {
      const width = area.width * random.getFloat(0.35, 0.75)
      const offset = isCentered ? (area.width - width) / 2 : indent + (index % 2) * style.em
      return drawTextLine(scene, style, { x: area.x + offset, y, width })
    })
}

export const drawList: BlockRenderer = (scene, { style }, area) => {
  const { random } = scene
  const bullet = random.pickItem(["•", "–", null, null])
  return getLineTops(area, style.em * style.lineHeight).map((y, index) => {
    drawWord(scene, bullet ?? `${index + 1}.`, style, area.x + style.em / 2, y)
    const width = area.width * random.getFloat(0.3, 0.85)
    return drawTextLine(scene, style, { x: area.x + 2 * style.em, y, width })
  })
}

export const drawFootnote: BlockRenderer = (scene, book, area) => {
  const style = { ...book.style, em: 0.78 * book.style.em }
  drawRule(scene, area.x, area.y + style.em / 2, area.width * scene.random.pickItem([0.25, 1]))
  return drawParagraph(scene, { ...book, style }, insetArea(area, 0, style.em))
}

export const drawHeading: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const scale = Math.min(random.getLogFloat(0.9, 3.2), (0.6 * area.height) / book.style.em)
  const style = pickDisplayStyle(scene, book.style, scale)
  const width = area.width * random.getFloat(0.15, 0.9)
  const y = area.y + (area.height - style.em) / 2
  const isCentered = random.getBoolean()
  const decoration = random.pickKey({
    none: 8,
    rule: 1,
    frame: 1,
    bar: 2,
    banner: book.kind === "prose" ? 0.3 : 3,
  })
  if (decoration === "rule") drawRule(scene, area.x, y + 1.3 * style.em, area.width)
  if (decoration === "bar") {
    const bar = {
      x: area.x - style.em,
      y: y - style.em / 2,
      width: style.em / 4,
      height: 2 * style.em,
    }
    fillArea(scene.layers.artwork, bar, pickColor(random, PALETTES.coloredType))
  }
  if (decoration === "banner") {
    const banner = { ...area, y: y - 0.45 * style.em, height: 1.9 * style.em }
    fillArea(scene.layers.artwork, banner, pickColor(random, PALETTES.coloredType, 40))
    style.color = "white"
  }
  const slot = { x: area.x + (isCentered ? (area.width - width) / 2 : 0), y, width }
  drawTextLine(scene, style, slot, isCentered ? "center" : "left")
  if (decoration === "frame") {
    const frame = insetArea({ ...slot, height: style.em }, -0.4 * style.em, -0.3 * style.em)
    scene.layers.artwork.strokeRect(frame.x, frame.y, frame.width, frame.height)
  }
  return []
}

/** A paragraph on a tinted ground or in a printed frame. */
export const drawPanel: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const { artwork } = scene.layers
  const { em } = book.style
  const frame = insetArea(area, 0, 0.3 * em)
  const color = random.getBoolean()
    ? pickAnyColor(random)
    : pickLevels(random, PALETTES.coloredType)
  const look = random.pickKey({ tinted: 2, framed: 2, both: 1 })
  artwork.beginPath()
  artwork.roundRect(frame.x, frame.y, frame.width, frame.height, random.pickItem([0, 0, em / 2]))
  artwork.fillStyle = formatColor(diluteColor(color, random.getFloat(0.08, 0.3)))
  if (look !== "framed") artwork.fill()
  if (look !== "tinted") artwork.stroke()
  return drawParagraph(scene, book, insetArea(frame, em * random.getFloat(0.6, 1.4), 0.6 * em))
}

/** Prints `glyph` with its middle at `y`, stretched to `heightEm` as a formula's delimiters are. */
function drawTallGlyph(
  { layers: { print } }: Scene,
  glyph: string,
  style: TextStyle,
  { x, y }: Point,
  heightEm: number
): void {
  const em = 1.4 * style.em
  print.font = formatFont(style.family, "normal", em)
  print.setTransform(1, 0, 0, heightEm / 1.4, x, y)
  print.fillText(glyph, 0, 0.26 * em)
  print.resetTransform()
}

/** A displayed equation with fractions between tall delimiters. */
export const drawFormula: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const { em } = book.style
  const style = pickFormulaStyle(scene, book.style)
  const y = area.y + area.height / 2
  for (let x = area.x + area.width * random.getFloat(0, 0.3); x < area.x + area.width - 10 * em;) {
    const [termWidth, width] = [em * random.getFloat(1.5, 6), em * random.getFloat(2, 4)]
    drawTextLine(scene, style, { x, y: y - em / 2, width: termWidth }, "right")
    x += termWidth + 1.2 * em
    drawTextLine(scene, style, { x, y: y - 1.15 * em, width }, "center")
    drawTextLine(scene, style, { x, y: y + 0.15 * em, width }, "center")
    drawRule(scene, x, y, width)
    const [opening, closing] = random.pickItem(["()", "()", "[]", "{}", "∫ ", "∫|"])
    const heightEm = random.getFloat(2, 3)
    drawTallGlyph(scene, opening, style, { x: x - 0.8 * em, y }, heightEm)
    drawTallGlyph(scene, closing, style, { x: x + width + 0.1 * em, y }, heightEm)
    x += width + em
  }
  return []
}

export const drawFigure: BlockRenderer = (scene, { style }, area) => {
  drawPicture(scene, insetArea(area, area.width * scene.random.getFloat(0, 0.2), style.em), style)
  return []
}

export const drawSectionBreak: BlockRenderer = (scene, { style }, area) => {
  const [x, y] = [area.x + area.width / 2, area.y + area.height / 2]
  const ruleWidth = area.width * scene.random.getFloat(0.1, 1)
  if (scene.random.getBoolean(0.7)) drawOrnament(scene, x, y, style.em)
  else drawRule(scene, x - ruleWidth / 2, y, ruleWidth)
  return []
}

/** Blank paper, as at the end of a chapter, which readers often write on. */
export const drawBlankSpace: BlockRenderer = (scene, book, area) => {
  const hasRemark = book.capture !== "blurredPhoto" && scene.random.getBoolean(0.55)
  if (hasRemark) drawRemarkInArea(scene, book, area)
  return []
}
