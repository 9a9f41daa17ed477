import type { MapName } from "@margent/backend/recognition/stages/segmentation/pageMaps"
import type { Random } from "@margent/samples/random"
import type { SheetRectangle } from "@margent/samples/types"
import { createCanvas, ImageData, type Path2D, type SKRSContext2D } from "@napi-rs/canvas"

import type { Color } from "./colors"
import type { PhotographedLine } from "./photographedLines"
import type { Typefaces } from "./typefaces"

/** Side of the square part of the open book that is drawn for one sample. */
export const SCENE_SIZE_PX = 704
export const SCENE_AREA = { x: 0, y: 0, width: SCENE_SIZE_PX, height: SCENE_SIZE_PX }

/** "artwork" (printed rules and pictures), "symbols" (drawn signs) and "highlight" have no map. */
export type LayerName = MapName | "background" | "artwork" | "symbols" | "highlight"

export interface Assets {
  typefaces: Typefaces
  /** Photographed handwriting, grouped by writer. */
  writers: PhotographedLine[][]
}

/**
 * What the drawing functions share. The opacity of a layer is the label of the map with its name,
 * so faint ink is drawn in a light color, not a transparent one.
 */
export interface Scene extends Assets {
  random: Random
  layers: Record<LayerName, SKRSContext2D>
  /** The layers that have been accessed. The others are blank and cost no time. */
  usedLayers: Map<LayerName, SKRSContext2D>
}

export function createContext(size = SCENE_SIZE_PX): SKRSContext2D {
  return createCanvas(size, size).getContext("2d")
}

export function createScene(assets: Assets, random: Random): Scene {
  const usedLayers = new Map<LayerName, SKRSContext2D>()
  const layers = new Proxy({} as Scene["layers"], {
    get(_, name: LayerName) {
      if (!usedLayers.has(name)) usedLayers.set(name, createContext())
      return usedLayers.get(name)
    },
  })
  return { ...assets, random, layers, usedLayers }
}

export function isVisible({ x, y, width, height }: SheetRectangle): boolean {
  return x < SCENE_SIZE_PX && y < SCENE_SIZE_PX && x + width > 0 && y + height > 0
}

export function fillArea(
  context: SKRSContext2D,
  { x, y, width, height }: SheetRectangle,
  style: SKRSContext2D["fillStyle"]
): void {
  context.fillStyle = style
  context.fillRect(x, y, width, height)
}

/** Removes the ink and labels inside `outline`, for an object that lies on the page. */
export function eraseLayers({ usedLayers }: Scene, outline: Path2D): void {
  for (const [name, context] of usedLayers) {
    if (name === "background") continue
    context.save()
    context.globalCompositeOperation = "destination-out"
    context.fillStyle = "black"
    context.fill(outline)
    context.restore()
  }
}

export interface OpacityImage {
  opacities: Uint8ClampedArray
  width: number
  height: number
}

export function createInkCanvas(image: OpacityImage, color: Color): SKRSContext2D["canvas"] {
  const { opacities, width, height } = image
  const pixels = new Uint8ClampedArray(4 * opacities.length)
  for (let index = 0; index < opacities.length; index++) {
    for (let channel = 0; channel < 3; channel++) pixels[4 * index + channel] = color[channel]
    pixels[4 * index + 3] = opacities[index]
  }
  const canvas = createCanvas(width, height)
  canvas.getContext("2d").putImageData(new ImageData(pixels, width, height), 0, 0)
  return canvas
}

interface Noise {
  color: Color
  maxOpacity: number
  cellWidth: number
  cellHeight?: number
}

/** Covers the scene with one color whose opacity varies smoothly from cell to cell. */
export function drawNoise(context: SKRSContext2D, random: Random, noise: Noise): void {
  const { color, maxOpacity, cellWidth, cellHeight = cellWidth } = noise
  const [width, height] = [cellWidth, cellHeight].map(size => Math.ceil(SCENE_SIZE_PX / size))
  const opacities = new Uint8ClampedArray(width * height).map(
    () => 255 * maxOpacity * random.getFloat() ** 2
  )
  const canvas = createInkCanvas({ opacities, width, height }, color)
  context.drawImage(canvas, 0, 0, SCENE_SIZE_PX, SCENE_SIZE_PX)
}

export function repeatCall(count: number, callback: (index: number) => void): void {
  for (let index = 0; index < count; index++) callback(index)
}
