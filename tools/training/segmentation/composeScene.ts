import type { SKRSContext2D } from "@napi-rs/canvas"

import type { Book } from "./book"
import { BLACK, WHITE } from "./colors"
import {
  createContext,
  drawNoise,
  type LayerName,
  repeatCall,
  type Scene,
  SCENE_SIZE_PX,
} from "./scene"

interface InkGroup {
  /** Layers that share their textures. */
  names: LayerName[]
  /** How often each of two textures is applied. */
  fadingProbability: number
  /** The largest part of the ink that a texture removes. Above 1, it breaks the strokes. */
  maxFading: number
  /** The height of a texture's cells over their width. A felt tip leaves streaks. */
  cellAspect: number
}

const INK_GROUPS: InkGroup[] = [
  { names: ["highlight"], fadingProbability: 0.3, maxFading: 1, cellAspect: 0.3 },
  { names: ["artwork", "print"], fadingProbability: 0.2, maxFading: 0.55, cellAspect: 1 },
  {
    names: ["marginMark", "underline", "enclosure", "symbols", "handwriting"],
    fadingProbability: 0.4,
    maxFading: 1,
    cellAspect: 1,
  },
]
/** The grain of the paper, and the changing pressure of a hand. */
const TEXTURE_CELL_RANGES_PX = [
  [2.5, 9],
  [9, 60],
] as const

/** Returns all ink on a transparent ground, with the uneven density of pencil, pen and press. */
function mergeInk({ usedLayers, random }: Scene): SKRSContext2D {
  const ink = createContext()
  ink.globalCompositeOperation = "multiply"
  for (const { names, fadingProbability, maxFading, cellAspect } of INK_GROUPS) {
    const layers = names.flatMap(name => usedLayers.get(name) ?? [])
    if (layers.length === 0) continue
    const group = createContext()
    for (const layer of layers) group.drawImage(layer.canvas, 0, 0)
    group.globalCompositeOperation = "source-atop"
    for (const [minCellSize, maxCellSize] of TEXTURE_CELL_RANGES_PX) {
      if (!random.getBoolean(fadingProbability)) continue
      const cellHeight = random.getLogFloat(minCellSize, maxCellSize)
      const maxOpacity = random.getFloat(0.2, maxFading)
      const cellWidth = cellHeight / cellAspect
      drawNoise(group, random, { color: WHITE, maxOpacity, cellWidth, cellHeight })
    }
    ink.drawImage(group.canvas, 0, 0)
  }
  return ink
}

/** Adds a faint mirror image of `ink` to it, blurred by a round trip through a smaller canvas. */
function addShowThrough({ random }: Scene, ink: SKRSContext2D, em: number): void {
  const size = Math.round(SCENE_SIZE_PX / Math.max(1.9, em * random.getFloat(0.05, 0.15)))
  const reverse = createContext(size)
  reverse.imageSmoothingQuality = "medium"
  reverse.setTransform(-1, 0, 0, 1, size, 0)
  // Paper scatters light, so strokes from the reverse side look bolder than they are.
  repeatCall(random.getInteger(1, 2), () => reverse.drawImage(ink.canvas, 0, 0, size, size))
  ink.globalAlpha = random.getFloat(0.05, 0.24)
  const [x, y] = [random.getJitter(2 * em), random.getFloat(0, SCENE_SIZE_PX)]
  for (const top of [y, y - SCENE_SIZE_PX]) {
    ink.drawImage(reverse.canvas, x, top, SCENE_SIZE_PX, SCENE_SIZE_PX)
  }
  ink.globalAlpha = 1
}

/** Adds the fibers of rough paper under a low light, or a sensor's coarse noise. */
function drawGrain({ layers: { background }, random }: Scene): void {
  const [cellWidth, cellHeight] = [random.getLogFloat(2.5, 8), random.getLogFloat(2.5, 5)]
  const maxOpacity = random.getLogFloat(0.03, 0.22)
  drawNoise(background, random, { color: BLACK, maxOpacity, cellWidth, cellHeight })
}

/** Makes the highlights brighter than the paper, as fluorescent ink is in daylight. */
function drawFluorescence({ layers: { background, highlight }, random }: Scene): void {
  background.globalCompositeOperation = "overlay"
  background.globalAlpha = random.getFloat(0.2, 0.9)
  background.drawImage(highlight.canvas, 0, 0)
}

/** Puts the ink layers on the paper of the background layer. */
export function composeScene(scene: Scene, book: Book): void {
  const { random, usedLayers } = scene
  const { background, page } = scene.layers
  const ink = mergeInk(scene)
  if (random.getBoolean(0.5)) addShowThrough(scene, ink, book.style.em)
  ink.globalCompositeOperation = "destination-in"
  ink.drawImage(page.canvas, 0, 0)
  background.globalCompositeOperation = "multiply"
  background.drawImage(ink.canvas, 0, 0)
  if (random.getBoolean(0.25)) drawGrain(scene)
  if (usedLayers.has("highlight") && random.getBoolean(0.35)) drawFluorescence(scene)
}
