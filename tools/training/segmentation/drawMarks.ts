import { createMarginPaths, getLineExtent } from "@margent/samples/drawEnclosingMark"
import { drawMark } from "@margent/samples/drawMark"
import { ENCLOSURE_SHAPES } from "@margent/samples/markShapes"
import { strokeByHand } from "@margent/samples/penStrokes"
import type { MarkStyle, SheetRectangle } from "@margent/samples/types"

import type { Book } from "./book"
import { formatColor } from "./colors"
import { drawSymbol } from "./drawSymbols"
import type { PrintedLine } from "./drawText"
import { applyPen, type Pen, pickHighlighterColor, pickPen } from "./pens"
import { isChinese } from "./randomText"
import { fillArea, isVisible, repeatCall, type Scene } from "./scene"

/** Draws one kind of mark on or beside some lines of `paragraph`. */
type MarkRenderer = (scene: Scene, book: Book, paragraph: PrintedLine[]) => void

function getRight({ x, width }: SheetRectangle): number {
  return x + width
}

function pickMarkPen({ random }: Scene, book: Book): Pen {
  return random.getBoolean(0.6) ? book.pen : pickPen(random, book.style.em)
}

/** Returns one rectangle for each line of a random passage of up to `maxLineCount` lines. */
function pickPassage(
  { random }: Scene,
  paragraph: PrintedLine[],
  maxLineCount: number
): SheetRectangle[] {
  const lineCount = random.getInteger(1, Math.min(maxLineCount, paragraph.length))
  const firstLine = random.getInteger(0, paragraph.length - lineCount)
  return paragraph.slice(firstLine, firstLine + lineCount).map((words, index) => {
    const lastWord = words.length - 1
    const start = index === 0 && random.getBoolean(0.8) ? random.getInteger(0, lastWord) : 0
    const end = index === lineCount - 1 ? random.getInteger(start, lastWord) : lastWord
    return { ...words[start], width: getRight(words[end]) - words[start].x }
  })
}

/** Returns the rectangle of a few adjacent words, in the scene if any are. */
function pickPhrase({ random }: Scene, paragraph: PrintedLine[]): SheetRectangle {
  const words = random.pickItem(paragraph)
  const first = random.pickItem(words.some(isVisible) ? words.filter(isVisible) : words)
  const limit = first.x + first.height * random.getLogFloat(1.5, 9)
  const last = words.findLast(word => word.x < limit) ?? first
  return { ...first, width: getRight(last) - first.x }
}

/** Returns a phrase with `phraseProbability`, and otherwise a passage. */
function pickMarkedText(
  scene: Scene,
  paragraph: PrintedLine[],
  phraseProbability: number,
  maxLineCount: number
): SheetRectangle[] {
  if (scene.random.getBoolean(phraseProbability)) return [pickPhrase(scene, paragraph)]
  return pickPassage(scene, paragraph, maxLineCount)
}

/** Draws a stroke whose ends lie `rise` pixels above and below its middle. */
function drawTiltedMark(scene: Scene, box: SheetRectangle, style: MarkStyle, rise: number): void {
  const context = scene.layers[style.kind]
  const slope = (2 * rise) / Math.max(box.width, 4 * box.height)
  context.setTransform(1, slope, 0, 1, 0, -slope * (box.x + box.width / 2))
  drawMark(context, box, false, style, scene.random)
  context.resetTransform()
}

/** Returns `box` with a random extension at each end that is also the end of a line. */
function extendIntoMargins(
  { random }: Scene,
  box: SheetRectangle,
  paragraph: PrintedLine[]
): SheetRectangle {
  const words = paragraph.flat().filter(word => word.y === box.y)
  if (words.length === 0) return box
  const gaps = [box.x - words[0].x, getRight(words[words.length - 1]) - getRight(box)]
  const [left, right] = gaps.map(gap => (gap < 1 ? 1.5 * box.height * random.getFloat() ** 2.5 : 0))
  return { ...box, x: box.x - left, width: box.width + left + right }
}

/** Splits `box` where the pen was lifted. A negative `gapEm` makes the parts overlap. */
function splitStroke({ random }: Scene, box: SheetRectangle, gapEm: number): SheetRectangle[] {
  const parts: SheetRectangle[] = []
  for (let x = box.x; x < getRight(box);) {
    const width = box.height * random.getLogFloat(1.5, 12)
    parts.push({ ...box, x, width: Math.min(width, getRight(box) - x) })
    x += width + box.height * gapEm * random.getFloat()
  }
  return parts
}

const drawHighlight: MarkRenderer = (scene, book, paragraph) => {
  const { random } = scene
  const unsteadiness = random.getBoolean(0.12) ? 0 : random.getFloat(0.3, 1)
  const isBroken = random.getBoolean(0.15)
  // A wide tip leaves no paper between the lines.
  const thickness = random.getBoolean(0.35)
    ? Math.min(1.7, book.style.lineHeight * random.getFloat(0.95, 1.2))
    : random.getFloat(0.45, 1.2)
  const style: MarkStyle = {
    kind: "highlight",
    color: formatColor(pickHighlighterColor(random)),
    opacity: 1,
    thickness,
    drift: 0.16 * unsteadiness,
  }
  // A thin stroke can run along the top or the foot of the letters.
  const meanOffset = random.getFloat(-0.5, 1) * 0.3 * Math.max(0, 1.1 - thickness)
  for (const box of pickMarkedText(scene, paragraph, 0.35, 9)) {
    for (const part of isBroken ? splitStroke(scene, box, -1) : [box]) {
      const offset = meanOffset + random.getJitter(0.09 * unsteadiness)
      const rise = random.getJitter(0.1 * unsteadiness * box.height)
      drawTiltedMark(scene, extendIntoMargins(scene, part, paragraph), { ...style, offset }, rise)
    }
    fillArea(scene.layers.highlightedText, box, "black")
  }
}

const drawUnderline: MarkRenderer = (scene, book, paragraph) => {
  const { random } = scene
  const { em, isVertical, kind, lineHeight } = book.style
  const pen = random.getBoolean(0.07)
    ? { color: pickHighlighterColor(random), width: em * random.getFloat(0.15, 0.32) }
    : pickMarkPen(scene, book)
  const unsteadiness = random.pickItem([0.1, 0.4, 0.6, 0.8, 1, 1.3, isVertical ? 1 : 2])
  const form = random.pickKey({ plain: 6, broken: 2.2, wavy: 1.3, double: 0.6 })
  // Latin letters end above the bottom of their em box, and Han characters fill it.
  const minOffset = isChinese(kind) ? -0.14 : -0.3
  const gapRatio = isVertical && book.hasLeftSideLines ? 0.35 : 0.6
  const maxOffset = gapRatio * (lineHeight - 1) + (isChinese(kind) ? -0.1 : 0.1)
  const distance = minOffset + (maxOffset - minOffset) * random.getFloat() ** 1.4
  // The top of a line becomes the right side of a column, where most side lines are.
  const offset = isVertical && !book.hasLeftSideLines ? -1.2 - distance : distance
  for (const box of pickMarkedText(scene, paragraph, 0.3, 7)) {
    const style: MarkStyle = {
      kind: "underline",
      color: formatColor(pen.color),
      opacity: 1,
      thickness: pen.width / box.height,
      drift: 0.15 * unsteadiness,
      isWavy: form === "wavy",
    }
    const parts = form === "broken" ? splitStroke(scene, box, 0.9) : [box]
    if (form === "double") parts.push({ ...box, y: box.y + 1.5 * pen.width + 0.05 * em })
    for (const part of parts) {
      const partOffset = offset + random.getJitter(0.04 * unsteadiness)
      const rise = random.getJitter(0.11 * unsteadiness * em)
      const stroke = extendIntoMargins(scene, part, paragraph)
      drawTiltedMark(scene, stroke, { ...style, offset: partOffset }, rise)
    }
    fillArea(scene.layers.underlinedText, box, "black")
  }
}

const drawMarginMark: MarkRenderer = (scene, book, paragraph) => {
  const { random, layers } = scene
  const { em } = book.style
  const isHighlighter = random.getBoolean(0.15)
  const pen = isHighlighter
    ? { color: pickHighlighterColor(random), width: em * random.getFloat(0.25, 0.9) }
    : pickMarkPen(scene, book)
  const words = paragraph.flat()
  const [left, right] = [Math.min(...words.map(({ x }) => x)), Math.max(...words.map(getRight))]
  const isLeftVisible = isVisible({ ...words[0], x: left, width: 0 })
  const isRightVisible = isVisible({ ...words[0], x: right, width: 0 })
  const isLeft = isLeftVisible === isRightVisible ? random.getBoolean() : isLeftVisible
  const distance = random.getLogFloat(0.18, 1.6) + pen.width / em / 2
  const extents = pickPassage(scene, paragraph, random.pickItem([2, 10, 10])).map(({ y }) => ({
    left: left / em,
    right: right / em,
    top: y / em + random.getJitter(0.12),
  }))
  // prettier-ignore
  const shape = random.pickKey({
    line: 5, doubleLine: 2, retracedLine: 1, squiggle: 1.5, arc: 1.5, brace: 2, bracket: 4, corners: 1.5,
  })
  const side = isLeft ? "start" : "end"
  const paths = createMarginPaths(extents, { kind: "margin", shape, side, distance }, random)
  applyPen(layers.marginMark, pen)
  strokeByHand(layers.marginMark, paths, em, random)
}

const drawEnclosure: MarkRenderer = (scene, book, paragraph) => {
  const { random, layers } = scene
  const weights = { circle: 2.5, box: 1.8, brackets: 6, parentheses: 2, cornerBrackets: 1.5 }
  const shape = random.pickKey(weights)
  const boxes = pickMarkedText(scene, paragraph, shape === "circle" ? 1 : 0.7, 5)
  const em = boxes[0].height
  const extents = boxes.map(box => getLineExtent(box, false))
  // A hasty circle cuts through the adjacent lines.
  const stretch = shape === "circle" ? 1 + 0.6 * random.getFloat() ** 2 : 1
  const middle = extents[0].top + 0.5
  const paths = ENCLOSURE_SHAPES[shape](extents, random).map(path =>
    path.map(([x, y]) => [x, middle + (y - middle) * stretch])
  )
  applyPen(layers.enclosure, pickMarkPen(scene, book))
  strokeByHand(layers.enclosure, paths, em, random)
}

const drawMarginSymbol: MarkRenderer = (scene, book, paragraph) => {
  const { random } = scene
  const { em } = book.style
  const words = random.pickItem(paragraph)
  const distance = em * random.getFloat(0.8, 2.5)
  for (const x of [words[0].x - distance, getRight(words[words.length - 1]) + distance]) {
    drawSymbol(scene, pickMarkPen(scene, book), x, words[0].y, em * random.getLogFloat(0.55, 2.1))
  }
}

/** The probability that a reader makes each kind of mark, and the most that a paragraph gets. */
const MARK_KINDS = [
  { draw: drawHighlight, probability: 0.5, maxCount: 1 },
  { draw: drawUnderline, probability: 0.68, maxCount: 1 },
  { draw: drawMarginMark, probability: 0.75, maxCount: 1 },
  { draw: drawEnclosure, probability: 0.42, maxCount: 3 },
  { draw: drawMarginSymbol, probability: 0.55, maxCount: 2 },
]

/** Marks `paragraphs` as one reader would. */
export function drawMarks(scene: Scene, book: Book, paragraphs: PrintedLine[][]): void {
  const { random } = scene
  for (const { draw, probability, maxCount } of MARK_KINDS) {
    // Blur erases a pen line, and a label without a visible cause would teach guessing.
    if (book.capture === "blurredPhoto" && draw !== drawHighlight) continue
    if (!random.getBoolean(probability)) continue
    for (const paragraph of paragraphs.filter(() => random.getBoolean(0.8))) {
      repeatCall(random.getInteger(1, maxCount), () => draw(scene, book, paragraph))
    }
  }
}
