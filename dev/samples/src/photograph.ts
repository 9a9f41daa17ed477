import { type Canvas, createCanvas, type SKRSContext2D } from "@napi-rs/canvas"
import sharp from "sharp"

import type { Projection } from "./projection"
import type { Random } from "./random"
import type { PhotoOptions } from "./types"

const CHANNEL_COUNT = 4
/** The smallest sigma that sharp accepts. */
const MIN_BLUR_SIGMA = 0.3
/** Light lost in a shadow by channel: the sky still lights it, so it is bluer than the lamp. */
const SHADOW_LOSS = [1, 0.96, 0.88]
const NOISE_TABLE_SIZE = 16_384

interface RgbaImage {
  data: Uint8ClampedArray
  width: number
  height: number
}

/** Copies `sheet` into `photo` with bilinear sampling, darkening it towards the spine. */
function warpSheet(sheet: Canvas, photo: RgbaImage, projection: Projection, shading: number): void {
  const { width, height, data } = photo
  const source = sheet.getContext("2d").getImageData(0, 0, width, height).data
  for (let photoY = 0; photoY < height; photoY++) {
    for (let photoX = 0; photoX < width; photoX++) {
      const { x, y } = projection.mapToSheet({ x: photoX, y: photoY })
      if (x < 0 || y < 0 || x > width - 1 || y > height - 1) continue
      const left = Math.min(Math.floor(x), width - 2)
      const top = Math.min(Math.floor(y), height - 2)
      const gutterDepth = Math.max(0, 6 * projection.getSpineProximity(x) - 5)
      const gain = 1 - 1.5 * shading * gutterDepth * gutterDepth
      for (let channel = 0; channel < 3; channel++) {
        const above = (top * width + left) * CHANNEL_COUNT + channel
        const below = above + width * CHANNEL_COUNT
        const upper = source[above] + (source[above + CHANNEL_COUNT] - source[above]) * (x - left)
        const lower = source[below] + (source[below + CHANNEL_COUNT] - source[below]) * (x - left)
        const value = upper + (lower - upper) * (y - top)
        data[(photoY * width + photoX) * CHANNEL_COUNT + channel] = value * gain
      }
    }
  }
}

function drawFinger(context: SKRSContext2D, random: Random): void {
  const { width, height } = context.canvas
  const radius = 0.06 * Math.min(width, height)
  context.translate(random.getFloat(0.15, 0.85) * width, height)
  context.rotate(random.getFloat(-0.5, 0.5))
  const skin = context.createLinearGradient(-radius, 0, radius, 0)
  skin.addColorStop(0, "#8f5a42")
  skin.addColorStop(0.45, "#dda583")
  skin.addColorStop(1, "#a86c50")
  context.fillStyle = skin
  context.beginPath()
  context.roundRect(-radius, -3.4 * radius, 2 * radius, 6 * radius, radius)
  context.fill()
  context.fillStyle = "#e6b8a8"
  context.beginPath()
  context.ellipse(0, -2.4 * radius, 0.6 * radius, 0.8 * radius, 0, 0, 2 * Math.PI)
  context.fill()
}

/** Applies the lamp's color and falloff, a cast shadow and sensor noise, in place. */
function applyLight(photo: RgbaImage, options: PhotoOptions, random: Random): void {
  const { width, height, data } = photo
  const { tint, shading, shadow } = options
  const angle = random.getFloat(0, 2 * Math.PI)
  const stepX = Math.cos(angle) / width
  const stepY = Math.sin(angle) / height
  const shadowStart = random.getFloat(-0.1, 0.2)
  const penumbraWidth = random.getFloat(0.03, 0.2)
  const noise = Float32Array.from({ length: NOISE_TABLE_SIZE + width }, () =>
    random.getFloat(-options.noise, options.noise)
  )
  for (let y = 0; y < height; y++) {
    const noiseOffset = random.getInteger(0, NOISE_TABLE_SIZE)
    for (let x = 0; x < width; x++) {
      const lampDistance = (x - width / 2) * stepX + (y - height / 2) * stepY
      const falloff = 1 - shading * (lampDistance + 0.5)
      const shadowDepth = Math.min(1, Math.max(0, (lampDistance - shadowStart) / penumbraWidth))
      for (let channel = 0; channel < 3; channel++) {
        const index = (y * width + x) * CHANNEL_COUNT + channel
        const gain = tint[channel] * falloff * (1 - shadow * shadowDepth * SHADOW_LOSS[channel])
        data[index] = data[index] * gain + noise[noiseOffset + x]
      }
    }
  }
}

/** Returns a JPEG of `sheet` as a phone would photograph it on a table. */
export async function photographSheet(
  sheet: Canvas,
  projection: Projection,
  options: PhotoOptions,
  random: Random
): Promise<Buffer> {
  const { width, height } = sheet
  const context = createCanvas(width, height).getContext("2d")
  context.fillStyle = options.tableColor
  context.fillRect(0, 0, width, height)
  let photo = context.getImageData(0, 0, width, height)
  warpSheet(sheet, photo, projection, options.shading)
  if (options.hasFinger) {
    context.putImageData(photo, 0, 0)
    drawFinger(context, random)
    photo = context.getImageData(0, 0, width, height)
  }
  applyLight(photo, options, random)
  return sharp(photo.data, { raw: { width, height, channels: CHANNEL_COUNT } })
    .removeAlpha()
    .blur(options.blur >= MIN_BLUR_SIGMA && { sigma: options.blur, minAmplitude: 0.05 })
    .rotate(90 * options.quarterTurns)
    .jpeg({ quality: options.jpegQuality })
    .toBuffer()
}
