import type { SKRSContext2D } from "@napi-rs/canvas"

import { containsChinese, FONTS, setFont } from "./fonts"
import { SYMBOL_PATHS } from "./markShapes"
import { PEN, strokeByHand } from "./penStrokes"
import type { Random } from "./random"
import type { NoteOptions, Point, PrintOptions, SymbolOptions } from "./types"

const NOTE_SIZE_EM = 1.5
const NOTE_LINE_HEIGHT_EM = 1.15
const STICKY_NOTE_PADDING_EM = 0.7
const DEFAULT_ROTATION_DEGREES = -3

function getNoteCenter({ position = "bottom" }: NoteOptions, { margin }: PrintOptions): Point {
  if (typeof position !== "string") return position
  const marginCenters = {
    top: { x: 0.5, y: 0.35 * margin.y },
    bottom: { x: 0.5, y: 1 - 0.6 * margin.y },
    left: { x: margin.x / 2, y: 0.4 },
    right: { x: 1 - margin.x / 2, y: 0.4 },
  }
  return marginCenters[position]
}

/** Draws `note` and returns its corners in pixels of the sheet. */
export function drawNote(context: SKRSContext2D, note: NoteOptions, page: PrintOptions): Point[] {
  const { chineseHandwriting, englishHandwriting } = FONTS
  const font = note.font ?? (containsChinese(note.text) ? chineseHandwriting : englishHandwriting)
  const fontSize = note.fontSize ?? NOTE_SIZE_EM * page.fontSize
  const center = getNoteCenter(note, page)
  const lines = note.text.split("\n")
  const pitch = NOTE_LINE_HEIGHT_EM * fontSize

  context.save()
  context.translate(center.x * page.width, center.y * page.height)
  context.rotate(((note.rotationDegrees ?? DEFAULT_ROTATION_DEGREES) * Math.PI) / 180)
  setFont(context, font, fontSize, lines.join(""))
  const width = Math.max(...lines.map(line => context.measureText(line).width))
  const height = lines.length * pitch
  context.translate(-width / 2, -height / 2)
  if (note.stickyNoteColor) {
    const padding = STICKY_NOTE_PADDING_EM * fontSize
    context.fillStyle = note.stickyNoteColor
    context.fillRect(-padding, -padding, width + 2 * padding, height + 2 * padding)
  }
  context.fillStyle = note.color ?? PEN.color
  for (const [index, line] of lines.entries()) context.fillText(line, 0, (index + 0.75) * pitch)
  const { a, b, c, d, e, f } = context.getTransform()
  context.restore()

  const corners = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ]
  return corners.map(({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f }))
}

export function drawSymbol(
  context: SKRSContext2D,
  symbol: SymbolOptions,
  { width, height, fontSize }: PrintOptions,
  random: Random
): void {
  context.save()
  context.translate(symbol.x * width, symbol.y * height)
  context.strokeStyle = symbol.color ?? PEN.color
  context.lineWidth = PEN.thickness * fontSize
  strokeByHand(context, SYMBOL_PATHS[symbol.kind], fontSize, random)
  context.restore()
}
