import { drawMark } from "@margent/samples/drawMark"
import { strokeByHand } from "@margent/samples/penStrokes"
import type { SheetRectangle } from "@margent/samples/types"

import type { Book } from "./book"
import { formatColor } from "./colors"
import { createLineWriter } from "./drawHandwriting"
import { applyPen, type Hand } from "./pens"
import type { Scene } from "./scene"

/** In em, from the tip of the caret. */
// prettier-ignore
const CARET_PATH = [[-0.25, 0.45], [0, 0], [0.25, 0.45]]

function drawStrikeThrough({ layers, random }: Scene, { pen }: Hand, word: SheetRectangle): void {
  const style = {
    kind: "underline",
    color: formatColor(pen.color),
    opacity: 1,
    thickness: pen.width / word.height,
    offset: random.getFloat(-0.65, -0.52),
    isWavy: random.getBoolean(0.3),
  } as const
  const width = word.width * random.pickItem([1, 1, 2])
  drawMark(layers.symbols, { ...word, width }, false, style, random)
}

function drawCaret({ layers: { symbols }, random }: Scene, hand: Hand, word: SheetRectangle): void {
  symbols.translate(word.x - 0.13 * word.height, word.y + 0.7 * word.height)
  applyPen(symbols, hand.pen)
  strokeByHand(symbols, [CARET_PATH], word.height, random)
  symbols.resetTransform()
}

/** Writes a gloss, an insertion or a replacement between `word` and the line above it. */
export function drawCorrection(scene: Scene, book: Book, hand: Hand, word: SheetRectangle): void {
  const { random } = scene
  const { em, lineHeight } = book.style
  const kind = random.pickKey({ gloss: 5, insertion: 2, replacement: 2, deletion: 1 })
  if (kind === "insertion") drawCaret(scene, hand, word)
  if (kind === "replacement" || kind === "deletion") drawStrikeThrough(scene, hand, word)
  if (kind === "deletion") return
  const start = {
    x: word.x + em * random.getFloat(-0.8, 0.5),
    y: word.y - ((lineHeight - 1) * em) / 2 + em * random.getFloat(-0.1, 0.2),
  }
  const width = em * random.getLogFloat(1.3, kind === "gloss" ? 12 : 4.5)
  createLineWriter(scene, hand)(start, width, random.getJitter((0.12 * em) / width))
}
