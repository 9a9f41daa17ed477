import { openRasterImage, type RgbImage } from "@margent/backend/recognition/image/rasterImage"
import type { MapName, PageMaps } from "@margent/backend/recognition/stages/segmentation/pageMaps"
import { createCanvas, ImageData } from "@napi-rs/canvas"
import type { Sharp } from "sharp"

const MAP_COLOR = [255, 0, 160]
const MAP_OPACITY = 0.6

/** Returns `image`, tinted by the probabilities of the map `name`. */
export function drawMap(image: RgbImage, maps: PageMaps, name: MapName): Sharp {
  const pixels = new Uint8ClampedArray(4 * maps[name].length)
  maps[name].forEach((value, index) => pixels.set([...MAP_COLOR, MAP_OPACITY * value], 4 * index))
  const tint = createCanvas(maps.width, maps.height)
  tint.getContext("2d").putImageData(new ImageData(pixels, maps.width, maps.height), 0, 0)
  const overlay = createCanvas(image.width, image.height)
  overlay.getContext("2d").drawImage(tint, 0, 0, image.width, image.height)
  return openRasterImage(image).composite([{ input: overlay.toBuffer("image/png") }])
}
