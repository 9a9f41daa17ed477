import type { SKRSContext2D } from "@napi-rs/canvas"

import { ENCLOSURE_SHAPES, type LineExtent, MARGIN_SHAPES } from "./markShapes"
import { PEN, type PenPath, strokeByHand } from "./penStrokes"
import type { Random } from "./random"
import type { EnclosureStyle, MarginMarkStyle, SheetLine, SheetRectangle } from "./types"

const DEFAULT_MARGIN_DISTANCE_EM = 0.7
const MARGIN_OVERSHOOT_EM = 0.1

/** In vertical text, x runs down the column and y runs to the left. */
export function getLineExtent(
  { x, y, width, height }: SheetRectangle,
  isVertical: boolean
): LineExtent {
  return isVertical
    ? { left: y / width, right: (y + height) / width, top: -x / width - 1 }
    : { left: x / height, right: (x + width) / height, top: y / height }
}

function containsBox(line: SheetLine, { x, y }: SheetRectangle): boolean {
  return line.words.some(({ box }) => box.x === x && box.y === y)
}

/** Returns the pen paths of a mark beside the whole lines `extents`. */
export function createMarginPaths(
  extents: LineExtent[],
  style: MarginMarkStyle,
  random: Random
): PenPath[] {
  const { shape = "line", side = "start", distance = DEFAULT_MARGIN_DISTANCE_EM } = style
  const left = Math.min(...extents.map(extent => extent.left)) - distance
  const right = Math.max(...extents.map(extent => extent.right)) + distance
  const top = extents[0].top - MARGIN_OVERSHOOT_EM
  const bottom = extents[extents.length - 1].top + 1 + MARGIN_OVERSHOOT_EM
  return MARGIN_SHAPES[shape](bottom - top, random).map(path =>
    path.map(([x, y]) => [side === "start" ? left - x : right + x, top + y])
  )
}

/** Draws a mark around the passage in `boxes`, or in the margin beside its `lines`. */
export function drawEnclosingMark(
  context: SKRSContext2D,
  boxes: SheetRectangle[],
  lines: SheetLine[],
  style: MarginMarkStyle | EnclosureStyle,
  random: Random
): void {
  const [{ isVertical }] = lines
  const em = isVertical ? boxes[0].width : boxes[0].height
  const passageExtents = boxes.map(box => getLineExtent(box, isVertical))
  const lineExtents = lines
    .filter(line => boxes.some(box => containsBox(line, box)))
    .map(line => getLineExtent(line.box, isVertical))
  const paths =
    style.kind === "margin"
      ? createMarginPaths(lineExtents, style, random)
      : ENCLOSURE_SHAPES[style.shape](passageExtents, random)

  context.save()
  if (isVertical) context.rotate(Math.PI / 2)
  context.globalCompositeOperation = "multiply"
  context.globalAlpha = style.opacity ?? PEN.opacity
  context.strokeStyle = style.color ?? PEN.color
  context.lineWidth = (style.thickness ?? PEN.thickness) * em
  strokeByHand(context, paths, em, random)
  context.restore()
}
