// Converts a generated page's polygons to the boxes that the app stores.
import type { DetectedBox } from "@margent/shared"

type Polygon = { x: number; y: number }[]

export function getPolygonBox(polygon: Polygon): Pick<DetectedBox, "x" | "y" | "w" | "h"> {
  const x = Math.min(...polygon.map(point => point.x))
  const y = Math.min(...polygon.map(point => point.y))
  const w = Math.max(...polygon.map(point => point.x)) - x
  const h = Math.max(...polygon.map(point => point.y)) - y
  return { x, y, w, h }
}

export function getMarkedBoxes(marks: { polygons: Polygon[]; text: string }[]): DetectedBox[] {
  return marks.flatMap(({ polygons, text }, passageIndex) =>
    polygons.map((polygon, lineIndex) => ({
      ...getPolygonBox(polygon),
      passageIndex,
      text: lineIndex === 0 ? text : "",
    }))
  )
}
