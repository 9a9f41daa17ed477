const LINE_HEIGHT = 30
const CHARACTER_WIDTH = 10

/** Returns a straight horizontal line. */
export function createLine({ left = 100, right = 700, y, height = LINE_HEIGHT, blockIndex = 0 }) {
  const centerline = [left, right].map(x => ({ x, y }))
  return { centerline, height, score: 1, blockIndex }
}

/** Returns equally wide characters. `overrides` maps an index to other values of its character. */
export function createCharacters(text, overrides = {}) {
  return [...text].map((character, index) => ({
    text: character,
    confidence: 1,
    start: index * CHARACTER_WIDTH,
    end: (index + 1) * CHARACTER_WIDTH,
    spaceProbability: 0,
    gapWidth: character === " " ? 0.25 : 0.04,
    ...overrides[index],
  }))
}

/** `getColor` maps x and y to red, green and blue. */
export function createRgbImage({ width, height }, getColor) {
  const pixels = Array.from({ length: width * height }, (_, index) =>
    getColor(index % width, Math.floor(index / width))
  )
  return { data: Uint8Array.from(pixels.flat()), width, height, channels: 3 }
}
