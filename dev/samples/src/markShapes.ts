import type { PenPath } from "./penStrokes"
import type { Random } from "./random"

/** Returns pen paths in em: y runs from 0 to `length` along the margin, x away from the text. */
type MarginShapeFactory = (length: number, random: Random) => PenPath[]

/** The part of one line that belongs to a passage, in em. The line is one em high. */
export interface LineExtent {
  left: number
  right: number
  top: number
}

type EnclosureShapeFactory = (extents: LineExtent[], random: Random) => PenPath[]

function sampleCurve(stepCount: number, getPoint: (progress: number) => number[]): PenPath {
  return Array.from({ length: stepCount + 1 }, (_, index) => getPoint(index / stepCount))
}

// prettier-ignore
export const MARGIN_SHAPES = {
  line: (length, random) => [[[0, 0], [random.getJitter(0.15), length]]],
  doubleLine(length, random) {
    const gap = random.getFloat(0.2, 0.5)
    return [0, gap].map(x => [[x, random.getJitter(0.2)], [x, length + random.getJitter(0.2)]])
  },
  /** A line that the pen went over several times. */
  retracedLine: (length, random) => [
    Array.from({ length: random.getInteger(3, 7) }, (_, index) => [
      random.getFloat(0, 0.45),
      (index % 2) * length + random.getJitter(0.2),
    ]),
  ],
  squiggle(length, random) {
    const halfWaveCount = Math.ceil(length / random.getFloat(0.25, 0.8))
    const width = random.getFloat(0.25, 0.7)
    return [
      Array.from({ length: halfWaveCount + 1 }, (_, index) => [
        (index % 2) * width + random.getJitter(0.06),
        (length * (index + random.getJitter(0.2))) / halfWaveCount,
      ]),
    ]
  },
  arc(length, random) {
    const depth = random.getFloat(0.3, 1)
    return [sampleCurve(16, t => [depth * Math.sin(Math.PI * t) ** 0.7 - 0.1, t * length])]
  },
  brace(length, random) {
    const middle = length * random.getFloat(0.35, 0.65)
    const [stem, tip] = [random.getFloat(0.1, 0.5), random.getFloat(0.6, 1.2)]
    const bend = Math.min(0.4, length / 8)
    return [
      [[-0.4, 0], [stem, bend], [0.1, middle - bend], [tip, middle]],
      [[tip, middle], [0.1, middle + bend], [stem, length - bend], [-0.4, length]],
    ]
  },
  bracket(length, random) {
    const getHookEnd = (y: number): number[] => [-random.getLogFloat(0.4, 2.2), y + random.getJitter(0.1)]
    return [[getHookEnd(0), [0, 0], [random.getJitter(0.15), length], getHookEnd(length)]]
  },
  corners(length, random) {
    const arm = Math.min(0.35 * length, random.getFloat(0.8, 2))
    const hook = -random.getFloat(0.7, 1.8)
    return [
      [[hook, 0], [0, 0], [0, arm]],
      [[hook, length], [0, length], [0, length - arm]],
    ]
  },
} satisfies Record<string, MarginShapeFactory>

/** Puts a path from `createOpening` before the passage, and another, turned around, after it. */
function createDelimiters(extents: LineExtent[], createOpening: () => PenPath): PenPath[] {
  const [first, last] = [extents[0], extents[extents.length - 1]]
  return [
    createOpening().map(([x, y]) => [first.left - 0.15 + x, first.top + 0.5 + y]),
    createOpening().map(([x, y]) => [last.right + 0.15 - x, last.top + 0.5 - y]),
  ]
}

// prettier-ignore
export const ENCLOSURE_SHAPES = {
  brackets: (extents, random) =>
    createDelimiters(extents, () => {
      const [hook, reach] = [random.getFloat(0.25, 0.8), random.getFloat(0.6, 0.9)]
      const slant = random.getJitter(0.05)
      return [[hook, -reach], [slant, -reach], [-slant, reach], [hook, reach]]
    }),
  parentheses: (extents, random) =>
    createDelimiters(extents, () => {
      const [depth, height] = [random.getFloat(0.2, 0.45), random.getFloat(1.4, 2)]
      return sampleCurve(8, t => [depth * (1 - Math.sin(Math.PI * t)), height * (t - 0.5)])
    }),
  cornerBrackets: (extents, random) =>
    createDelimiters(extents, () => [
      [random.getFloat(0.6, 1.4), -0.65], [0, -0.65], [0, random.getFloat(0.2, 0.7)],
    ]),
  box(extents, random) {
    const [paddingX, paddingY] = [random.getFloat(0.12, 0.35), random.getFloat(0.08, 0.22)]
    const boundaries = [
      extents[0].top - paddingY,
      ...extents.slice(1).map(({ top }, index) => (top + extents[index].top + 1) / 2),
      extents[extents.length - 1].top + 1 + paddingY,
    ]
    const getSide = (x: number, index: number): PenPath => [[x, boundaries[index]], [x, boundaries[index + 1]]]
    const rightSide = extents.flatMap(({ right }, index) => getSide(right + paddingX, index))
    const leftSide = extents.flatMap(({ left }, index) => getSide(left - paddingX, index))
    return [[leftSide[0], ...rightSide, ...leftSide.toReversed()]]
  },
  circle(extents, random) {
    const left = Math.min(...extents.map(extent => extent.left))
    const right = Math.max(...extents.map(extent => extent.right))
    const [top, bottom] = [extents[0].top, extents[extents.length - 1].top + 1]
    const radiusX = (right - left) / 2 + random.getFloat(0.15, 0.5)
    const radiusY = (bottom - top) / 2 + random.getFloat(0.1, 0.5)
    const startAngle = random.getFloat(0, 2 * Math.PI)
    const sweep = 2 * Math.PI * random.getFloat(0.95, 1.2)
    const growth = random.getJitter(0.12)
    // An exponent below 1 flattens the ellipse towards a rounded box.
    const exponent = random.getFloat(0.55, 1)
    const flatten = (value: number): number => Math.sign(value) * Math.abs(value) ** exponent
    return [
      sampleCurve(48, t => [
        (left + right) / 2 + radiusX * flatten(Math.cos(startAngle + sweep * t)),
        (top + bottom) / 2 + (radiusY + growth * t) * flatten(Math.sin(startAngle + sweep * t)),
      ]),
    ]
  },
} satisfies Record<string, EnclosureShapeFactory>

/** Free-standing signs, in em around their center. */
// prettier-ignore
export const SYMBOL_PATHS = {
  star: [[[-0.6, 0.8], [0, -0.9], [0.55, 0.85], [-0.9, -0.25], [0.9, -0.3], [-0.7, 0.75]]],
  asterisk: [[[-0.5, -0.5], [0.5, 0.5]], [[0.5, -0.5], [-0.5, 0.5]], [[-0.7, 0], [0.7, 0]], [[0, -0.7], [0, 0.7]]],
  cross: [[[-0.5, -0.5], [0.5, 0.5]], [[0.5, -0.5], [-0.5, 0.5]]],
  tick: [[[-0.5, 0], [-0.15, 0.45], [0.7, -0.6]]],
  questionMark: [[[-0.3, -0.5], [0, -0.8], [0.35, -0.5], [0, -0.05], [0, 0.25]], [[0, 0.62], [0.03, 0.66]]],
  bracket: [[[0.3, -2], [-0.1, -1.9], [-0.16, 0], [-0.08, 1.9], [0.3, 2]]],
  arrow: [[[-1, 0.1], [1, 0]], [[0.5, -0.35], [1, 0], [0.5, 0.35]]],
} satisfies Record<string, PenPath[]>

export type MarginShape = keyof typeof MARGIN_SHAPES
export type EnclosureShape = keyof typeof ENCLOSURE_SHAPES
export type SymbolKind = keyof typeof SYMBOL_PATHS
