import type { SKRSContext2D } from "@napi-rs/canvas"

import type { Random } from "./random"

/** The [x, y] points that a pen passes without lifting. */
export type PenPath = number[][]

/** A blue ballpoint pen. `thickness` is in em. */
export const PEN = { color: "#1f3c96", opacity: 0.9, thickness: 0.07 }

/** A longer step rounds the corners more. */
const STEP_RANGE_EM = [0.12, 0.7] as const
const DRIFT_RANGE_EM = [0.04, 0.22] as const

/** Returns a smooth random function of the distance along a stroke in em, with values in -1–1. */
export function createDrift(random: Random): (distance: number) => number {
  const waves = [
    { amplitude: 0.65, wavelength: random.getFloat(14, 50) },
    { amplitude: 0.27, wavelength: random.getFloat(5, 12) },
    { amplitude: 0.08, wavelength: random.getFloat(1.5, 4) },
  ].map(wave => ({ ...wave, phase: random.getFloat(0, 2 * Math.PI) }))
  return distance =>
    waves.reduce(
      (sum, { amplitude, wavelength, phase }) =>
        sum + amplitude * Math.sin((2 * Math.PI * distance) / wavelength + phase),
      0
    )
}

/** Strokes a smooth curve that starts and ends at the first and last point of `path`. */
export function strokeCurve(context: SKRSContext2D, path: PenPath): void {
  context.beginPath()
  context.moveTo(path[0][0], path[0][1])
  for (let index = 1; index < path.length; index++) {
    const [x, y] = path[index]
    const [nextX, nextY] = path[index + 1] ?? path[index]
    context.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2)
  }
  context.stroke()
}

/** Returns `path` with points inserted so that no step is longer than `maxStep`. */
function subdividePath(path: PenPath, maxStep: number): PenPath {
  return path.flatMap(([x, y], index) => {
    const [nextX, nextY] = path[index + 1] ?? [x, y]
    const stepCount = Math.max(1, Math.ceil(Math.hypot(nextX - x, nextY - y) / maxStep))
    return Array.from({ length: stepCount }, (_, step) => [
      x + ((nextX - x) * step) / stepCount,
      y + ((nextY - y) * step) / stepCount,
    ])
  })
}

/** Strokes `paths`, given in units of `em` pixels, with the drift of a hand. */
export function strokeByHand(
  context: SKRSContext2D,
  paths: PenPath[],
  em: number,
  random: Random
): void {
  const amplitude = random.getFloat(...DRIFT_RANGE_EM)
  const maxStep = random.getLogFloat(...STEP_RANGE_EM)
  context.lineJoin = "round"
  context.lineCap = "round"
  for (const path of paths) {
    const [getDriftX, getDriftY] = [createDrift(random), createDrift(random)]
    const points = subdividePath(path, maxStep).map(([x, y]) => [
      em * (x + amplitude * getDriftX(x + 2 * y)),
      em * (y + amplitude * getDriftY(x + y)),
    ])
    strokeCurve(context, points)
  }
}
