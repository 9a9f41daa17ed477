import { SYMBOL_PATHS } from "@margent/samples/markShapes"
import { type PenPath, strokeByHand } from "@margent/samples/penStrokes"
import type { Random } from "@margent/samples/random"

import { applyPen, type Pen } from "./pens"
import type { Scene } from "./scene"

/** Returns a bent arrow that starts at the origin, in em. */
function createArrow(random: Random): PenPath[] {
  const length = random.getLogFloat(1.2, 5)
  const bend = random.getJitter(0.12 * length)
  const shaft = [0, 0.2, 0.4, 0.6, 0.8, 1].map(t => [t * length, bend * Math.sin(Math.PI * t)])
  const head = SYMBOL_PATHS.arrow[1].map(([x, y]) => [x - 1 + length, y])
  return [shaft, random.getBoolean(0.3) ? [...head, head[0]] : head]
}

/** Returns three or four quick strokes that cross near the origin, some without lifting the pen. */
function createHastyStar(random: Random): PenPath[] {
  const strokeCount = random.getInteger(3, 4)
  const strokes = Array.from({ length: strokeCount }, (_, index) => {
    const angle = (Math.PI * index) / strokeCount + random.getJitter(0.25)
    return [random.getFloat(-1, -0.4), random.getFloat(0.4, 1)].map(radius => [
      radius * Math.cos(angle),
      radius * Math.sin(angle),
    ])
  })
  const joinedCount = random.getInteger(1, strokeCount)
  return [strokes.slice(0, joinedCount).flat(), ...strokes.slice(joinedCount)]
}

/** Returns `paths` with their corners displaced, and sometimes traced a second time. */
function distortPaths(random: Random, paths: PenPath[]): PenPath[] {
  const deviation = random.getFloat(0.05, 0.16)
  return (random.getBoolean(0.2) ? [...paths, ...paths] : paths).map(path =>
    path.map(point => point.map(value => value + random.getJitter(deviation)))
  )
}

/** Draws a star, tick, cross, question mark or arrow of `size` pixels per em at `x`, `y`. */
export function drawSymbol(scene: Scene, pen: Pen, x: number, y: number, size: number): void {
  const { random } = scene
  const { symbols } = scene.layers
  const kind = random.pickKey({
    star: 3.5,
    hastyStar: 4,
    asterisk: 1.5,
    cross: 0.7,
    tick: 3,
    questionMark: 1,
    arrow: 3,
  })
  const paths =
    kind === "arrow"
      ? createArrow(random)
      : distortPaths(random, kind === "hastyStar" ? createHastyStar(random) : SYMBOL_PATHS[kind])
  symbols.translate(x, y)
  symbols.rotate(kind === "arrow" ? random.getFloat(0, 2 * Math.PI) : random.getJitter(0.25))
  applyPen(symbols, pen)
  strokeByHand(symbols, paths, size, random)
  symbols.resetTransform()
}
