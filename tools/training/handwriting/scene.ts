import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/image/strip"
import type { Random } from "@margent/samples/random"
import type { Canvas, SKRSContext2D } from "@napi-rs/canvas"

import type { Typefaces } from "./typefaces"

/** About ten Han characters, so that the constant pitch of print shows. */
export const SAMPLE_WIDTH_PX = 384
export const SAMPLE_PIXEL_COUNT = SAMPLE_WIDTH_PX * STRIP_HEIGHT_PX

/** What the drawing functions share. Lengths are in strip pixels. */
export interface Scene {
  context: SKRSContext2D
  random: Random
  typefaces: Typefaces
  /** Photographed handwriting, as black ink on a transparent background. */
  photographedLines: Canvas[]
}

/**
 * Draws about `width` pixels of text rightward from the origin, centered on y = 0, and returns the
 * width that it drew.
 */
export type SpanRenderer = (width: number) => number

/** Returns a bell-shaped number around 0 with the standard deviation `deviation`. */
export function getJitter(random: Random, deviation: number): number {
  return (random.getFloat() - random.getFloat()) * Math.sqrt(6) * deviation
}

/** Strokes a smooth curve that starts and ends at the first and last of `points`. */
export function strokeCurve(context: SKRSContext2D, points: number[][]): void {
  context.beginPath()
  context.moveTo(points[0][0], points[0][1])
  for (let index = 1; index < points.length; index++) {
    const [x, y] = points[index]
    const [nextX, nextY] = points[index + 1] ?? points[index]
    context.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2)
  }
  context.stroke()
}
