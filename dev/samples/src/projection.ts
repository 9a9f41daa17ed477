import type { PhotoOptions, Point, PrintOptions } from "./types"

/** Maps between pixels of the flat sheet and pixels of the upright photo. */
export interface Projection {
  mapToPhoto(sheetPoint: Point): Point
  mapToSheet(photoPoint: Point): Point
  /** Returns 1 at the spine, falling to 0 at the outer edge of the page. */
  getSpineProximity(sheetX: number): number
}

export function createProjection(
  { width, height, layout }: Pick<PrintOptions, "width" | "height" | "layout">,
  photo: Pick<PhotoOptions, "rotationDegrees" | "perspective" | "curve" | "zoom">
): Projection {
  const angle = (photo.rotationDegrees * Math.PI) / 180
  const cosine = Math.cos(angle)
  const sine = Math.sin(angle)
  const tilt = photo.perspective / height
  const spineX = layout === "spread" ? width / 2 : 0

  const getSpineProximity = (sheetX: number): number =>
    1 - Math.abs(sheetX - spineX) / (width - spineX)

  function getBend(sheetX: number): number {
    const proximity = getSpineProximity(sheetX)
    return photo.curve * height * proximity * (2 * proximity * proximity - 1)
  }

  return {
    getSpineProximity,
    mapToPhoto(sheetPoint) {
      const bentY = sheetPoint.y - height / 2 + getBend(sheetPoint.x)
      const scale = photo.zoom / (1 - tilt * bentY)
      const x = (sheetPoint.x - width / 2) * scale
      const y = bentY * scale
      return { x: width / 2 + x * cosine - y * sine, y: height / 2 + x * sine + y * cosine }
    },
    mapToSheet(photoPoint) {
      const rotatedX = (photoPoint.x - width / 2) / photo.zoom
      const rotatedY = (photoPoint.y - height / 2) / photo.zoom
      const y = rotatedY * cosine - rotatedX * sine
      const scale = 1 / (1 + tilt * y)
      const sheetX = width / 2 + (rotatedX * cosine + rotatedY * sine) * scale
      return { x: sheetX, y: height / 2 + y * scale - getBend(sheetX) }
    },
  }
}
