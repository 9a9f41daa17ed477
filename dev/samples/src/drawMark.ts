import type { SKRSContext2D } from "@napi-rs/canvas"

import { createDrift, PEN } from "./penStrokes"
import type { Random } from "./random"
import type { MarkStyle, Point, SheetRectangle } from "./types"

/** Lengths are in em; `position` is the stroke's distance from the top of the characters. */
const TOOL_DEFAULTS = {
  highlighter: { color: "#ffe83d", opacity: 0.7, thickness: 1.1, position: 0.5, overshoot: 0.1 },
  pen: { ...PEN, position: 1.1, overshoot: 0.05 },
  pencil: { color: "#55555a", opacity: 0.7, thickness: 0.07, position: 1.1, overshoot: 0.05 },
}
const DEFAULT_DRIFT_EM = 0.04
const PATH_STEP_EM = 0.06
const PENCIL_PASS_OPACITY = 0.75
const PRESSURE_STOP_COUNT = 6

/** Returns the stroke in em, with x along the text and y across it. */
function createPath(start: number, end: number, style: MarkStyle, random: Random): Point[] {
  const getDrift = createDrift(random)
  const getIrregularity = createDrift(random)
  const wavelength = random.getFloat(0.45, 1.1)
  const waveAmplitude = style.isWavy ? wavelength * random.getFloat(0.08, 0.16) : 0
  const stepCount = Math.max(1, Math.ceil((end - start) / PATH_STEP_EM))
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const x = start + ((end - start) * index) / stepCount
    const wave = Math.sin((2 * Math.PI * x) / wavelength + 4 * getIrregularity(3 * x))
    return { x, y: (style.drift ?? DEFAULT_DRIFT_EM) * getDrift(x) + waveAmplitude * wave }
  })
}

/** Draws one hand-made stroke over, below or beside the text in `box`. `color` is "#rrggbb". */
export function drawMark(
  context: SKRSContext2D,
  box: SheetRectangle,
  isVertical: boolean,
  style: MarkStyle,
  random: Random
): void {
  const underlineTool = style.isPencil ? "pencil" : "pen"
  const tool = style.kind === "highlight" ? "highlighter" : underlineTool
  const { color, opacity, thickness, position, overshoot } = { ...TOOL_DEFAULTS[tool], ...style }
  const [length, em] = isVertical ? [box.height, box.width] : [box.width, box.height]

  context.save()
  // In vertical text x runs down the column and y runs to the right.
  if (isVertical) context.transform(0, 1, 1, 0, box.x, box.y)
  else context.translate(box.x, box.y)
  context.translate(0, (position + (style.offset ?? 0)) * em)

  const pressure = context.createLinearGradient(0, 0, length, 0)
  for (let index = 0; index <= PRESSURE_STOP_COUNT; index++) {
    const alpha = random.getInteger(180, 255).toString(16)
    pressure.addColorStop(index / PRESSURE_STOP_COUNT, color + alpha)
  }
  context.strokeStyle = pressure
  context.globalCompositeOperation = "multiply"
  context.globalAlpha = style.isPencil ? PENCIL_PASS_OPACITY * opacity : opacity
  context.lineWidth = thickness * em
  context.lineJoin = "round"
  if (style.blur) context.filter = `blur(${style.blur * em}px)`
  context.beginPath()
  for (const { x, y } of createPath(-overshoot, length / em + overshoot, style, random)) {
    context.lineTo(x * em, y * em)
  }
  context.stroke()
  if (style.isPencil) {
    // A second, broken pass leaves the grain of graphite.
    context.setLineDash(Array.from({ length: 24 }, () => random.getFloat(0.02, 0.2) * em))
    context.stroke()
  }
  context.restore()
}
