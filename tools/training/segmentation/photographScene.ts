import { MAP_NAMES, type MapName } from "@margent/backend/recognition/stages/segmentation/pageMaps"
import type { Point } from "@margent/samples/types"
import type { SKRSContext2D } from "@napi-rs/canvas"
import sharp from "sharp"

import type { Book } from "./book"
import { type Scene, SCENE_SIZE_PX } from "./scene"

export interface Sample {
  /** JPEG. */
  image: Buffer
  /** Grayscale PNG of the maps at half the image's size, stacked in the order of MAP_NAMES. */
  labels: Buffer
}

/** Maps a pixel of the sample to the scene. */
type Camera = (x: number, y: number) => Point

const SAMPLE_SIZE_PX = 416
const LABEL_SIZE_PX = SAMPLE_SIZE_PX / 2
const SCENE_PIXELS_PER_SAMPLE_PIXEL = 1.3
/** Side of the square of scene pixels that one label pixel averages. */
const LABEL_WINDOW_PX = 4
/** Makes a stroke of one pixel fill each label pixel that it crosses. */
const STROKE_GAIN = 5
/** Keeps a band that is narrower than a label window above the threshold. */
const AREA_GAIN = 1.4
const AREA_MAPS: MapName[] = ["handwritingLine", "highlightedText", "underlinedText"]
const MAX_LEGIBLE_BLUR_EM = 0.05

/** Returns a view with slant, perspective, and pages that curve into the spine. */
function pickCamera({ random }: Scene, { capture, spineX, style, pages }: Book): Camera {
  const distortion = capture === "scan" ? 0.15 : random.pickItem([0.2, 0.5, 0.8, 1, 1.4])
  const turnCount =
    Number(style.isVertical) + (random.getBoolean(0.07) ? random.getInteger(1, 3) : 0)
  const angle = random.getJitter(0.08 * distortion) - (turnCount * Math.PI) / 2
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)]
  const [tiltX, tiltY, bow] = [0, 1, 2].map(
    () => random.getJitter(0.1 * distortion) / SCENE_SIZE_PX
  )
  const [shear, stretch] = [
    random.getJitter(0.05 * distortion),
    random.getJitter(0.06 * distortion),
  ]
  // The curl of a close-up would otherwise reach beyond the scene.
  const em = Math.min(style.em, 24)
  // Within about this distance of the spine, the page turns away from the camera.
  const radius = pages.length > 1 ? em * distortion * random.getFloat(0.3, 4.5) : 0
  const curlLength = em * random.getFloat(3, 10)
  const spineSlope = random.getFloat(-1.1, 1.1) * distortion
  const [leftSlope, rightSlope] = [0, 1].map(() => spineSlope * random.getFloat(0.2, 1.3))
  const center = SCENE_SIZE_PX / 2
  const centerOffset = Math.sign(center - spineX) * (Math.hypot(center - spineX, radius) - radius)
  const getCurl = (x: number): number =>
    (x < spineX ? leftSlope : rightSlope) *
    curlLength *
    Math.exp(-Math.abs(x - spineX) / curlLength)
  const centerCurl = getCurl(center)

  return (sampleX, sampleY) => {
    const u = (sampleX - SAMPLE_SIZE_PX / 2) * SCENE_PIXELS_PER_SAMPLE_PIXEL
    const v = (sampleY - SAMPLE_SIZE_PX / 2) * SCENE_PIXELS_PER_SAMPLE_PIXEL
    const depth = 1 + tiltX * u + tiltY * v
    const down = ((u * sine + v * cosine) * (1 + stretch)) / depth
    const across = (u * cosine - v * sine) / depth + shear * down
    const offset = across + centerOffset
    const x = spineX + Math.sign(offset) * Math.sqrt(offset ** 2 + 2 * radius * Math.abs(offset))
    return { x, y: center + down + bow * across ** 2 + getCurl(x) - centerCurl }
  }
}

function readPixels(context: SKRSContext2D): Uint8ClampedArray {
  return context.getImageData(0, 0, SCENE_SIZE_PX, SCENE_SIZE_PX).data
}

function isInScene({ x, y }: Point): boolean {
  return Math.min(x, y) >= LABEL_WINDOW_PX && Math.max(x, y) < SCENE_SIZE_PX - LABEL_WINDOW_PX
}

/** Returns the RGB pixels that `camera` sees. Beyond the scene they are black. */
function warpImage(source: Uint8ClampedArray, camera: Camera): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(3 * SAMPLE_SIZE_PX ** 2)
  for (let index = 0; index < SAMPLE_SIZE_PX ** 2; index++) {
    const point = camera(index % SAMPLE_SIZE_PX, Math.floor(index / SAMPLE_SIZE_PX))
    if (!isInScene(point)) continue
    const corner = 4 * (Math.floor(point.y) * SCENE_SIZE_PX + Math.floor(point.x))
    const rightWeight = point.x - Math.floor(point.x)
    const lowerWeight = point.y - Math.floor(point.y)
    for (let channel = 0; channel < 3; channel++) {
      const above = corner + channel
      const below = above + 4 * SCENE_SIZE_PX
      const upper = source[above] + (source[above + 4] - source[above]) * rightWeight
      const lower = source[below] + (source[below + 4] - source[below]) * rightWeight
      pixels[3 * index + channel] = upper + (lower - upper) * lowerWeight
    }
  }
  return pixels
}

/** Returns, for each label pixel, the index of its window's first scene pixel, or -1. */
function locateLabelWindows(camera: Camera): Int32Array {
  return new Int32Array(LABEL_SIZE_PX ** 2).map((_, index) => {
    const point = camera(
      2 * (index % LABEL_SIZE_PX) + 0.5,
      2 * Math.floor(index / LABEL_SIZE_PX) + 0.5
    )
    const left = Math.ceil(point.x - LABEL_WINDOW_PX / 2)
    const top = Math.ceil(point.y - LABEL_WINDOW_PX / 2)
    return isInScene(point) ? top * SCENE_SIZE_PX + left : -1
  })
}

/** Returns the mean opacity of `layer` in each window, times `gain`. */
function sampleOpacities(
  layer: SKRSContext2D,
  windows: Int32Array,
  gain: number
): Uint8ClampedArray {
  const source = readPixels(layer)
  const opacities = new Uint8ClampedArray(windows.length)
  for (let index = 0; index < windows.length; index++) {
    if (windows[index] < 0) continue
    let sum = 0
    for (let y = 0; y < LABEL_WINDOW_PX; y++) {
      const rowStart = windows[index] + y * SCENE_SIZE_PX
      for (let x = 0; x < LABEL_WINDOW_PX; x++) sum += source[4 * (rowStart + x) + 3]
    }
    opacities[index] = (gain * sum) / (LABEL_WINDOW_PX * LABEL_WINDOW_PX)
  }
  return opacities
}

/** Returns the stacked maps. Like the ink, they end at the edge of the page. */
function warpLabels({ layers, usedLayers }: Scene, camera: Camera): Uint8ClampedArray {
  const windows = locateLabelWindows(camera)
  const page = sampleOpacities(layers.page, windows, 1)
  const labels = new Uint8ClampedArray(MAP_NAMES.length * page.length)
  for (const [mapIndex, name] of MAP_NAMES.entries()) {
    if (!usedLayers.has(name)) continue
    const gain = AREA_MAPS.includes(name) ? AREA_GAIN : STROKE_GAIN
    const map = name === "page" ? page : sampleOpacities(layers[name], windows, gain)
    for (let index = 0; index < map.length; index++) {
      if (page[index] > 0) labels[mapIndex * map.length + index] = map[index]
    }
  }
  return labels
}

/** Applies the blur, sharpening and compression of a camera or copier. Training adds the light. */
function encodeImage({ random }: Scene, book: Book, pixels: Uint8ClampedArray): Promise<Buffer> {
  const image = sharp(pixels, {
    raw: { width: SAMPLE_SIZE_PX, height: SAMPLE_SIZE_PX, channels: 3 },
  })
  const blurEm =
    book.capture === "blurredPhoto"
      ? random.getFloat(0.035, 0.11)
      : 0.036 * random.getFloat() ** 1.5
  const hasAnswers = book.kind === "workbook" || book.kind === "notebook"
  const sigma = book.style.em * (hasAnswers ? Math.min(blurEm, MAX_LEGIBLE_BLUR_EM) : blurEm)
  if (sigma > 0.4) image.blur({ sigma, minAmplitude: 0.05, precision: "float" })
  if (random.getBoolean(0.45)) {
    const weight = -random.getFloat(0.05, 0.4)
    const kernel = [0, weight, 0, weight, 1 - 4 * weight, weight, 0, weight, 0]
    image.convolve({ width: 3, height: 3, kernel, scale: 1 })
  }
  if (book.capture === "scan" && random.getBoolean()) {
    const contrast = random.getFloat(1, 1.7)
    image.linear(contrast, 235 * (1 - contrast))
  }
  const chromaSubsampling = random.pickItem(["4:2:0", "4:4:4"])
  return image.jpeg({ quality: random.getInteger(68, 97), chromaSubsampling }).toBuffer()
}

export async function photographScene(scene: Scene, book: Book): Promise<Sample> {
  const camera = pickCamera(scene, book)
  const raw = {
    width: LABEL_SIZE_PX,
    height: MAP_NAMES.length * LABEL_SIZE_PX,
    channels: 1,
  } as const
  const labels = sharp(warpLabels(scene, camera), { raw }).toColourspace("b-w")
  return {
    image: await encodeImage(scene, book, warpImage(readPixels(scene.layers.background), camera)),
    labels: await labels.png({ compressionLevel: 1 }).toBuffer(),
  }
}
