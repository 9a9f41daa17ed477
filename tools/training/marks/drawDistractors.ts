import { drawMark } from "@margent/samples/drawMark"
import type { Random } from "@margent/samples/random"
import type { SheetLine } from "@margent/samples/types"
import { getBoundingBox } from "@margent/samples/typeset"
import type { SKRSContext2D } from "@napi-rs/canvas"

import { PALETTES, pickColor } from "../segmentation/colors"
import { getLinePitch, type LabelledBox } from "./drawRandomMarks"

/** Prints a rule as wide as the type area below some short lines, as below a heading. */
function drawRules(context: SKRSContext2D, lines: SheetLine[], random: Random): LabelledBox[] {
  const right = Math.max(...lines.map(({ box }) => box.x + box.width))
  const headings = lines.filter(({ box }) => box.x + box.width < right - 4 * box.height)
  return headings.flatMap((line): LabelledBox[] => {
    const em = line.box.height
    const x = line.box.x - random.pickItem([0, 4]) * em
    const y = line.box.y + random.getFloat(1, Math.min(1.7, getLinePitch(lines))) * em
    context.fillStyle = pickColor(random, random.pickItem([PALETTES.pen, PALETTES.coloredType]))
    context.fillRect(x, y, right - x, random.getFloat(0.03, 0.11) * em)
    // Below the text a rule looks like an underline drawn with a ruler. Only its ends differ.
    return [
      { line, box: line.box, markClass: "underline" },
      { line, box: { ...line.box, x, width: right - x }, markClass: "rule" },
    ]
  })
}

/** Prints an evenly tinted panel behind some lines, as behind a sidebar. */
function drawPanel(context: SKRSContext2D, lines: SheetLine[], random: Random): void {
  const firstIndex = random.getInteger(0, lines.length - 3)
  const panelLines = lines.slice(firstIndex, firstIndex + random.getInteger(3, 7))
  const { y, height } = getBoundingBox(panelLines.flatMap(line => line.words))
  const em = lines[0].box.height
  const x = Math.min(...lines.map(({ box }) => box.x)) - random.getFloat(0.8, 2.5) * em
  const width = context.canvas.width - 2 * x
  const padding = lines[1].box.y - lines[0].box.y - em
  context.globalAlpha = random.getFloat(0.06, 0.22)
  context.fillStyle = pickColor(random, [...PALETTES.coloredType, ...PALETTES.table], 30)
  context.fillRect(x, y - padding, width, height + 2 * padding)
}

/** Draws the faint trace of marks on the back of the sheet, which ignore this side's words. */
function drawBleedThrough(context: SKRSContext2D, lines: SheetLine[], random: Random): void {
  const highlighter = {
    color: pickColor(random, PALETTES.highlighter),
    thickness: random.getFloat(0.6, 1.2),
    opacity: random.getFloat(0.02, 0.08),
    blur: 0.12,
  }
  const pen = {
    color: pickColor(random, PALETTES.pen),
    thickness: random.getFloat(0.07, 0.15),
    opacity: random.getFloat(0.06, 0.2),
    blur: random.getFloat(0.02, 0.06),
  }
  const tool = random.pickItem([highlighter, pen, pen])
  for (const { box, isVertical } of lines.filter(() => random.getBoolean(0.5))) {
    const path = {
      offset: random.getFloat(-0.5, 0.6),
      overshoot: random.getFloat(-3, 1),
      drift: 0.2,
    }
    drawMark(context, box, isVertical, { kind: "underline", ...tool, ...path }, random)
  }
}

function drawStain(context: SKRSContext2D, em: number, random: Random): void {
  const { width, height } = context.canvas
  const [x, y] = [random.getFloat(0, width), random.getFloat(0, height)]
  const radius = random.getFloat(1, 10) * em
  const color = pickColor(random, [...PALETTES.table, ...PALETTES.highlighter], 30)
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius)
  gradient.addColorStop(0, color)
  gradient.addColorStop(1, `${color}00`)
  context.globalAlpha = random.getFloat(0.04, 0.2)
  context.fillStyle = gradient
  context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius)
}

function drawCircle(context: SKRSContext2D, line: SheetLine, random: Random): void {
  const startIndex = random.getInteger(0, line.words.length - 1)
  const words = line.words.slice(startIndex, startIndex + random.getInteger(1, 3))
  const { x, y, width, height } = getBoundingBox(words)
  const em = line.isVertical ? width : height
  const [radiusX, radiusY] = [width, height].map(size => size / 2 + random.getFloat(0.1, 0.5) * em)
  const rotation = random.getFloat(-0.08, 0.08)
  context.globalAlpha = random.getFloat(0.5, 1)
  context.strokeStyle = pickColor(random, [...PALETTES.pen, ...PALETTES.pencil])
  context.lineWidth = random.getFloat(0.04, 0.1) * em
  context.beginPath()
  context.ellipse(x + width / 2, y + height / 2, radiusX, radiusY, rotation, 0, 2 * Math.PI)
  context.stroke()
}

/** Draws things that resemble marks, and returns the boxes of the printed rules. */
export function drawDistractors(
  context: SKRSContext2D,
  lines: SheetLine[],
  random: Random
): LabelledBox[] {
  const { isVertical, box } = lines[0]
  const labels: LabelledBox[] = []
  context.save()
  context.globalCompositeOperation = "multiply"
  if (!isVertical && random.getBoolean(0.12)) labels.push(...drawRules(context, lines, random))
  if (!isVertical && random.getBoolean(0.06)) drawPanel(context, lines, random)
  if (random.getBoolean(0.3)) drawBleedThrough(context, lines, random)
  if (random.getBoolean(0.3)) drawStain(context, isVertical ? box.width : box.height, random)
  while (random.getBoolean(0.45)) drawCircle(context, random.pickItem(lines), random)
  context.restore()
  return labels
}
