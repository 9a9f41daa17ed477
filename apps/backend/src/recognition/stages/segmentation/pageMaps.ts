/** The names of the network's outputs. A pixel can be in several maps. */
export const MAP_NAMES = [
  /** Ink of printed characters. */
  "print",
  /** Ink of handwritten words. */
  "handwriting",
  /** A band along the middle of each handwritten line, a third of its height. */
  "handwritingLine",
  /** The em-high band of the print that a highlighter stroke covers or touches. */
  "highlightedText",
  /** The stroke of a hand-drawn underline or side line. */
  "underline",
  /** The em-high band of the print that an underline or side line refers to. */
  "underlinedText",
  /** The stroke of a line, squiggle, brace or corner mark beside the text. */
  "marginMark",
  /** The stroke of a circle, a box, or a bracket inside a line. */
  "enclosure",
  /** Paper of the open book, sticky notes included. */
  "page",
] as const

export type MapName = (typeof MAP_NAMES)[number]

/** Each map covers the whole photo, row by row, and holds a probability times 255. */
export interface PageMaps extends Record<MapName, Uint8Array> {
  width: number
  height: number
}

/** The map value of probability 0.5. */
export const MAP_THRESHOLD = 128

/** Returns the probability at `point`, given as ratios of the photo's size, or 0 outside it. */
export function getProbability(
  maps: PageMaps,
  name: MapName,
  point: { x: number; y: number }
): number {
  const column = Math.floor(point.x * maps.width)
  const row = Math.floor(point.y * maps.height)
  const isInside = column >= 0 && column < maps.width && row >= 0 && row < maps.height
  return isInside ? maps[name][row * maps.width + column] / 255 : 0
}
