import { strokeCurve } from "@margent/samples/penStrokes"
import type { Random } from "@margent/samples/random"
import type { SheetRectangle } from "@margent/samples/types"
import type { SKRSContext2D } from "@napi-rs/canvas"

import { diluteColor, formatColor, pickAnyColor } from "./colors"
import { drawTextLine, type TextStyle } from "./drawText"
import { drawNoise, fillArea, repeatCall, type Scene } from "./scene"

function pickPoint(random: Random, { x, y, width, height }: SheetRectangle): [number, number] {
  return [x + random.getFloat(0, width), y + random.getFloat(0, height)]
}

/** Strokes a random walk that starts inside `area`. */
export function strokeRandomCurve(
  context: SKRSContext2D,
  random: Random,
  area: SheetRectangle,
  stepLength: number
): void {
  let [x, y] = pickPoint(random, area)
  const path = Array.from({ length: random.getInteger(3, 9) }, () => {
    x += random.getJitter(stepLength)
    y += random.getJitter(stepLength)
    return [x, y]
  })
  strokeCurve(context, path)
}

/** Draws overlapping shapes of all sizes, which have the edge statistics of a photograph. */
export function drawRandomShapes(
  context: SKRSContext2D,
  random: Random,
  area: SheetRectangle,
  count: number
): void {
  const colors = Array.from({ length: 5 }, () => formatColor(pickAnyColor(random)))
  repeatCall(count, () => {
    const [width, height] = [random.getLogFloat(4, 220), random.getLogFloat(4, 120)]
    const shape = random.pickKey({ curve: 1, ellipse: 1, rectangle: 1 })
    context.save()
    context.fillStyle = context.strokeStyle = random.pickItem(colors)
    context.lineWidth = random.getLogFloat(1, 12)
    if (shape === "curve") strokeRandomCurve(context, random, area, height / 2)
    context.translate(...pickPoint(random, area))
    context.rotate(random.getFloat(0, Math.PI))
    context.beginPath()
    if (shape === "ellipse") context.ellipse(0, 0, width / 2, height / 2, 0, 0, 2 * Math.PI)
    if (shape === "rectangle") context.rect(0, 0, width, height)
    context.fill()
    context.restore()
  })
}

function drawPhotograph({ layers: { artwork }, random }: Scene, area: SheetRectangle): void {
  fillArea(artwork, area, formatColor(pickAnyColor(random)))
  drawRandomShapes(artwork, random, area, random.getInteger(10, 90))
  const cellWidth = random.getLogFloat(4, 60)
  drawNoise(artwork, random, { color: pickAnyColor(random), maxOpacity: 0.8, cellWidth })
}

function drawLineArt(scene: Scene, area: SheetRectangle, { em }: TextStyle): void {
  const { random } = scene
  const { artwork } = scene.layers
  const fillColor = pickAnyColor(random)
  repeatCall(random.getInteger(2, 6), () => {
    const [x, y] = pickPoint(random, area)
    const figure = { x: x - em, y: y - em, width: 3 * em, height: 3 * em }
    repeatCall(random.getInteger(5, 16), () => {
      strokeRandomCurve(artwork, random, figure, em * random.getLogFloat(0.3, 2.5))
      if (random.getBoolean(0.6)) return
      artwork.fillStyle = formatColor(diluteColor(fillColor, random.getFloat(0, 1.3)))
      artwork.closePath()
      artwork.fill()
      artwork.stroke()
    })
  })
}

/** Draws labeled nodes, joined by straight edges. */
function drawDiagram(scene: Scene, area: SheetRectangle, style: TextStyle): void {
  const { random } = scene
  const { artwork } = scene.layers
  const { em } = style
  const isRound = random.getBoolean()
  const [width, height] = [isRound ? 2.2 * em : em * random.getFloat(4, 7), 2.2 * em]
  const labelStyle = { ...style, em: 0.8 * em, kind: isRound ? "label" : style.kind } as const
  const corners = { ...area, width: area.width - width, height: area.height - height }
  let previous = pickPoint(random, area)
  repeatCall(random.getInteger(3, 9), () => {
    const [x, y] = pickPoint(random, corners)
    artwork.beginPath()
    artwork.moveTo(...previous)
    artwork.lineTo(x + width / 2, y)
    artwork.roundRect(x, y, width, height, isRound ? height / 2 : random.pickItem([0, em / 2]))
    artwork.stroke()
    drawTextLine(scene, labelStyle, { x: x + em, y: y + 0.7 * em, width: width - 2 * em }, "center")
    previous = [x + width / 2, y + height]
  })
}

/** Prints a photograph, a drawing or a diagram in `area`. */
export function drawPicture(scene: Scene, area: SheetRectangle, style: TextStyle): void {
  const { artwork } = scene.layers
  artwork.save()
  artwork.beginPath()
  artwork.rect(area.x, area.y, area.width, area.height)
  artwork.clip()
  scene.random.pickItem([drawPhotograph, drawLineArt, drawDiagram])(scene, area, style)
  artwork.restore()
}

/** Prints a row of equal rosettes, as between two sections, centered on `x`, `y`. */
export function drawOrnament(scene: Scene, x: number, y: number, em: number): void {
  const { random } = scene
  const { artwork } = scene.layers
  const count = random.pickItem([1, 1, 3, 7])
  const cornerCount = 2 * random.getInteger(3, 9)
  const radius = em * random.getFloat(0.3, 1.1)
  const radii = [radius, radius * random.getFloat(0.1, 0.9)]
  const isFilled = random.getBoolean()
  artwork.fillStyle = formatColor(pickAnyColor(random))
  repeatCall(count, index => {
    const centerX = x + 3 * radius * (index - (count - 1) / 2)
    artwork.beginPath()
    repeatCall(cornerCount, corner => {
      const [angle, distance] = [(2 * Math.PI * corner) / cornerCount, radii[corner % 2]]
      artwork.lineTo(centerX + distance * Math.sin(angle), y - distance * Math.cos(angle))
    })
    artwork.closePath()
    if (isFilled) artwork.fill()
    artwork.stroke()
  })
}
