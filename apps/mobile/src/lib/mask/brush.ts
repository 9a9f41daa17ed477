import type { MaskEdit, Stroke } from "@/lib/database/schema"
import type { Point, Size } from "@/lib/zoom/zoomTransform"

/** Fractions of the image's long edge. On a page of 30 lines: half a line, one line, three lines. */
export const BRUSH_WIDTHS = { small: 0.012, medium: 0.024, large: 0.07 } as const

export type BrushSize = keyof typeof BRUSH_WIDTHS
export const BRUSH_SIZES = Object.keys(BRUSH_WIDTHS) as BrushSize[]

export type Brush = Omit<Stroke, "points">

export const DEFAULT_BRUSH: Brush = { tool: "paint", width: BRUSH_WIDTHS.medium }

/** Four decimals resolve a fifth of a pixel and keep the stored strokes short. */
const COORDINATE_PRECISION = 10_000

export function roundCoordinate(coordinate: number): number {
  "worklet"
  return Math.round(coordinate * COORDINATE_PRECISION) / COORDINATE_PRECISION
}

export function isTap(edit: MaskEdit): boolean {
  return "points" in edit && edit.points.length === 1
}

/** Returns the width in the unit of `imageSize`. */
export function scaleBrushWidth(brush: Brush, imageSize: Size): number {
  return brush.width * Math.max(imageSize.width, imageSize.height)
}

/** Returns SVG path data through one or more normalized `points`, in the unit of `imageSize`. */
export function formatPolyline(points: Point[], imageSize: Size): string {
  "worklet"
  const coordinates = points.map(
    ({ x, y }) => `${(x * imageSize.width).toFixed(2)} ${(y * imageSize.height).toFixed(2)}`
  )
  // A minimal first segment makes every renderer draw the round cap of a single point.
  return `M${coordinates[0]}h0.01L${coordinates.join(" ")}`
}
