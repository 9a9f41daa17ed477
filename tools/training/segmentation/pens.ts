import type { Random } from "@margent/samples/random"
import type { SKRSContext2D } from "@napi-rs/canvas"

import { type Color, diluteColor, formatColor, PALETTES, pickLevels, scaleColor } from "./colors"

export interface Pen {
  color: Color
  /** In scene pixels. */
  width: number
}

/** How one remark is written. */
export interface Hand {
  pen: Pen
  /** From the ascenders to the descenders, in scene pixels. */
  height: number
  isChinese: boolean
  /** Nearly as regular as print. */
  isNeat: boolean
  /** Turns each character, so that the line becomes a column when the scene is turned. */
  isVertical: boolean
}

/**
 * Writes about `width` pixels of text rightward from the origin of the handwriting layer, centered
 * on y = 0, and returns the width that it wrote.
 */
export type SpanRenderer = (width: number) => number

const MIN_PEN_WIDTH_PX = 1
const MIN_PENCIL_WIDTH_PX = 1.4
const GRAY_HIGHLIGHTER: Color = [175, 175, 178]

/** Returns a pen or pencil, as wide as it appears beside print of size `em`. */
export function pickPen(random: Random, em: number): Pen {
  const isPencil = random.getBoolean(0.45)
  const color = isPencil ? pickLevels(random, PALETTES.pencil, 4) : pickLevels(random, PALETTES.pen)
  const strength = isPencil ? random.getLogFloat(0.27, 1) : random.getFloat(0.7, 1.1)
  const width = Math.max(
    isPencil ? MIN_PENCIL_WIDTH_PX : MIN_PEN_WIDTH_PX,
    em * random.getLogFloat(0.04, 0.15)
  )
  return { color: diluteColor(color, strength), width }
}

export function pickHighlighterColor(random: Random): Color {
  if (random.getBoolean(0.13)) return diluteColor(GRAY_HIGHLIGHTER, random.getFloat(0.6, 1.15))
  const color = diluteColor(pickLevels(random, PALETTES.highlighter), random.getFloat(0.3, 1.1))
  return random.getBoolean(0.15) ? scaleColor(color, random.getFloat(0.75, 1)) : color
}

export function applyPen(context: SKRSContext2D, { color, width }: Pen): void {
  context.strokeStyle = formatColor(color)
  context.fillStyle = formatColor(color)
  context.lineWidth = width
  context.lineCap = "round"
  context.lineJoin = "round"
}
