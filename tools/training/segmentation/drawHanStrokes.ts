import { readFileSync } from "node:fs"
import { join } from "node:path"

import { getMean } from "@margent/backend/recognition/statistics"
import { strokeCurve } from "@margent/samples/penStrokes"
import type { Random } from "@margent/samples/random"

import type { Hand, SpanRenderer } from "./pens"
import { pickHanCharacter } from "./randomText"
import type { Scene } from "./scene"
import { ASSET_DIRECTORY } from "./typefaces"

/** The [x, y] points of a pen stroke, in em from the character's center. */
type Stroke = number[][]

/** The habits of one simulated writer. */
interface WritingStyle {
  size: number
  aspectRatio: number
  /** Slope of horizontal strokes. Most writers let them rise. */
  rise: number
  slant: number
  penWidth: number
  /** The width of a stroke's end, where the pen lifts, as a fraction of `penWidth`. */
  tailWidthRatio: number
  /** Scales all random displacement: about 0.35 for a neat hand and 1.4 for a hasty one. */
  irregularity: number
  /** Probability that the pen stays on the paper between two strokes. */
  ligatureProbability: number
  /** Probability that a corner point of a stroke is cut. */
  shortcutProbability: number
}

/** Hanzi Writer's coordinates: y points up. */
const UNITS_PER_EM = 1024
const CENTER_UNITS = { x: 512, y: 388 }

const strokesByCharacter = new Map<string, Stroke[]>()

function getStrokes(character: string): Stroke[] {
  const cachedStrokes = strokesByCharacter.get(character)
  if (cachedStrokes) return cachedStrokes
  const path = join(ASSET_DIRECTORY, "hanzi-writer-data", `${character}.json`)
  const { medians }: { medians: Stroke[] } = JSON.parse(readFileSync(path, "utf8"))
  const strokes = medians.map(median =>
    median.map(([x, y]) => [
      (x - CENTER_UNITS.x) / UNITS_PER_EM,
      (CENTER_UNITS.y - y) / UNITS_PER_EM,
    ])
  )
  strokesByCharacter.set(character, strokes)
  return strokes
}

/** Returns a renderer that writes Chinese with a simulated pen, stroke by stroke. */
export function createHanStrokeRenderer(scene: Scene, hand: Hand): SpanRenderer {
  const { random } = scene
  const context = scene.layers.handwriting
  const style = pickWritingStyle(random, hand)
  const advanceEm = random.getFloat(0.78, random.getBoolean(0.2) ? 1.5 : 1.05)

  return width => {
    let x = 0
    do {
      const size = style.size * (1 + random.getJitter(0.08))
      const extent = hand.isVertical ? size : size * style.aspectRatio
      const advance = extent * (advanceEm + random.getJitter(0.05))
      context.save()
      context.translate(x + advance / 2, random.getJitter(0.04 * size * style.irregularity))
      if (hand.isVertical) context.rotate(-Math.PI / 2)
      drawCharacter(scene, pickHanCharacter(random), { ...style, size })
      context.restore()
      x += advance
    } while (x + style.size / 2 < width)
    return x
  }
}

function pickWritingStyle(random: Random, { height, pen }: Hand): WritingStyle {
  const isCursive = random.getBoolean(0.35)
  return {
    size: height,
    aspectRatio: random.getFloat(0.62, 1.1),
    rise: random.getFloat(-0.25, 0.1),
    slant: random.getJitter(0.11) - 0.05,
    penWidth: Math.min(pen.width, 0.1 * height),
    tailWidthRatio: random.getFloat(0.4, 1),
    irregularity: 0.35 * 4 ** random.getFloat(),
    ligatureProbability: isCursive ? random.getFloat(0.2, 0.8) : 0.03,
    shortcutProbability: isCursive ? random.getFloat(0.1, 0.5) : 0.1,
  }
}

function drawCharacter(scene: Scene, character: string, style: WritingStyle): void {
  const { random } = scene
  const warpPoint = createCharacterWarp(random, style)
  let penPosition: number[] | undefined
  for (const stroke of displaceRadical(random, getStrokes(character), style)) {
    const points = distortStroke(random, stroke, style).map(warpPoint)
    if (penPosition && random.getBoolean(style.ligatureProbability)) {
      const distance = Math.hypot(points[0][0] - penPosition[0], points[0][1] - penPosition[1])
      if (distance < style.size / 2) points.unshift(penPosition)
    }
    scene.layers.handwriting.globalAlpha = random.getFloat(0.75, 1)
    drawTaperedStroke(scene, points, style)
    penPosition = points.at(-1)
  }
}

/** Draws `points` thinly, and their first part again at full pressure. */
function drawTaperedStroke({ layers, random }: Scene, points: Stroke, style: WritingStyle): void {
  const context = layers.handwriting
  const [[startX, startY], [endX, endY]] = [points[0], points[points.length - 1]]
  const pressedLength = Math.hypot(endX - startX, endY - startY) * random.getFloat(0.5, 1.2)
  const penWidth = style.penWidth * random.getFloat(0.75, 1.15)
  context.lineWidth = penWidth * style.tailWidthRatio
  strokeCurve(context, points)
  context.save()
  context.lineWidth = penWidth
  context.setLineDash([pressedLength, 10 * style.size])
  strokeCurve(context, points)
  context.restore()
}

/** Moves and scales the first strokes together, since a writer proportions the parts freely. */
function displaceRadical(random: Random, strokes: Stroke[], style: WritingStyle): Stroke[] {
  const strokeCount = random.getInteger(2, 5)
  const [shiftX, shiftY, growth] = [0.035, 0.045, 0.1].map(deviation =>
    random.getJitter(deviation * style.irregularity)
  )
  return strokes.map((stroke, strokeIndex) =>
    strokeIndex < strokeCount
      ? stroke.map(([x, y]) => [x + shiftX, y * (1 + growth) + shiftY])
      : stroke
  )
}

/** Returns a map from em to pixels that bends and shears a whole character. */
function createCharacterWarp(random: Random, style: WritingStyle): (point: number[]) => number[] {
  const jitter = (deviation: number): number => random.getJitter(deviation * style.irregularity)
  const [xScale, yScale] = [style.aspectRatio + jitter(0.06), 1 + jitter(0.07)]
  const [slant, rise] = [style.slant + jitter(0.05), style.rise + jitter(0.05)]
  const bends = Array.from({ length: 6 }, () => jitter(0.17))
  return ([x, y]) => {
    const bentX = x + bends[0] * x * x + bends[1] * x * y + bends[2] * y * y
    const bentY = y + bends[3] * x * x + bends[4] * x * y + bends[5] * y * y
    return [xScale * bentX + slant * bentY, yScale * bentY + rise * bentX].map(
      coordinate => coordinate * style.size
    )
  }
}

/** Moves, turns and scales `stroke` around its center, and drops the brush's entry hook. */
function distortStroke(random: Random, stroke: Stroke, style: WritingStyle): Stroke {
  const jitter = (deviation: number): number => random.getJitter(deviation * style.irregularity)
  const penPoints = stroke.length > 3 && random.getBoolean(0.8) ? stroke.slice(1) : stroke
  const keptPoints = penPoints.filter((_, index) => {
    const isEnd = index === 0 || index === penPoints.length - 1
    return isEnd || !random.getBoolean(style.shortcutProbability)
  })
  const [centerX, centerY] = [0, 1].map(axis => getMean(stroke.map(point => point[axis])))
  const [shiftX, shiftY, angle] = [jitter(0.018), jitter(0.018), jitter(0.08)]
  const scale = 1.03 + jitter(0.12)
  return keptPoints.map(([x, y]) => [
    centerX + shiftX + scale * (x - centerX - angle * (y - centerY)) + jitter(0.006),
    centerY + shiftY + scale * (y - centerY + angle * (x - centerX)) + jitter(0.006),
  ])
}
