import type { Random } from "@margent/samples/random"

/** Red, green and blue from 0 to 255. */
export type Color = readonly number[]

export const BLACK: Color = [0, 0, 0]
export const WHITE: Color = [255, 255, 255]

// prettier-ignore
export const PALETTES = {
  highlighter: [
    [255, 240, 40], [240, 255, 40], [225, 255, 70], [255, 250, 110], [255, 170, 50], [255, 140, 80],
    [255, 100, 170], [255, 140, 190], [110, 240, 90], [60, 180, 60], [80, 230, 170], [80, 200, 255],
    [120, 160, 250], [170, 140, 245], [210, 120, 235], [255, 235, 60], [230, 250, 60], [255, 200, 60],
  ],
  pen: [
    [25, 25, 28], [25, 25, 28], [20, 20, 20], [35, 30, 30], [25, 30, 65], [50, 48, 55], [30, 50, 150], [60, 60, 190], [80, 70, 160],
    [200, 40, 50], [30, 130, 70], [220, 80, 130],
  ],
  pencil: [[80, 80, 85], [60, 60, 62], [100, 98, 100], [90, 90, 110], [95, 90, 70], [190, 70, 70]],
  coloredType: [[50, 120, 160], [190, 40, 45], [30, 120, 80], [220, 120, 30], [110, 60, 150], [120, 120, 120],
    [90, 150, 185], [225, 90, 100], [35, 60, 150], [215, 70, 130]],
  paper: [[248, 248, 248], [240, 240, 238], [248, 242, 228], [254, 252, 226], [238, 224, 190], [225, 200, 150]],
  table: [[91, 65, 48], [30, 28, 30], [190, 150, 90], [90, 30, 90], [220, 220, 220], [215, 195, 160], [200, 220, 110], [60, 90, 140]],
  skin: [[225, 170, 140], [200, 140, 115], [165, 110, 85], [110, 70, 50], [230, 160, 150]],
  stickyNote: [[255, 240, 130], [250, 245, 170], [255, 180, 200], [180, 230, 250], [190, 240, 160], [255, 200, 120]],
} satisfies Record<string, Color[]>

export function formatColor(color: Color): string {
  return `#${Buffer.from(Uint8ClampedArray.from(color)).toString("hex")}`
}

/** Returns a color of `palette` with each channel moved by up to `jitter` levels. */
export function pickLevels(random: Random, palette: Color[], jitter = 12): Color {
  return random.pickItem(palette).map(level => level + random.getFloat(-jitter, jitter))
}

export function pickColor(random: Random, palette: Color[], jitter?: number): string {
  return formatColor(pickLevels(random, palette, jitter))
}

/** Returns any color, more often a muted one. */
export function pickAnyColor(random: Random): Color {
  const level = random.getFloat(10, 240)
  return pickLevels(random, [[level, level, level]], random.getLogFloat(5, 130))
}

/** Returns `color` mixed with white: unchanged at `strength` 1, white at 0. */
export function diluteColor(color: Color, strength: number): Color {
  return color.map(level => 255 - (255 - level) * strength)
}

export function scaleColor(color: Color, gain: number): Color {
  return color.map(level => level * gain)
}

export function formatTransparentColor(color: Color, opacity: number): string {
  return formatColor([...color, 255 * opacity])
}
