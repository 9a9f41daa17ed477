import type { RgbImage } from "../image/rasterImage"
import { clampNumber } from "../statistics"
import { INK_STEP_WIDTH_PX } from "./inkNetworks"
import type { InkStep } from "./inkSpans"

/** Ink against its paper. Black and grey have no redness or blueness, in any light. */
export interface InkColor {
  redness: number
  blueness: number
  darkness: number
}

export interface ColoredSteps {
  steps: InkStep[]
  /** One for each of `steps`, or null where a step has no ink. */
  colors: (InkColor | null)[]
}

const MIN_INK_DENSITY = 0.4
const MAX_PAPER_DENSITY = 0.2
/** Fraction of rows skipped at the top and bottom, where underlines and other lines reach in. */
const SKIPPED_ROW_FRACTION = 0.25
/** Keeps noise in faint ink from reading as a strong hue. */
const ABSORBANCE_OFFSET = 0.3
/** Darkness varies more than hue within one ink, with focus and pressure. */
const DARKNESS_SCALE = 0.1
/** Bandwidth of the kernel density estimate: about the spread of one pen's color. */
const COLOR_BANDWIDTH = 0.05
/** A color that is this rare in both classes is no evidence. */
const DENSITY_FLOOR = 0.01
const MIN_EXAMPLE_PROBABILITY = 0.9
const MAX_EXAMPLE_COUNT = 48
/** In nats per step. Print's color says little, because a second pen may be black. */
const MIN_COLOR_EVIDENCE = -1.5
const MAX_COLOR_EVIDENCE = 4.5
/** How often the networks are wrong although certain, as on very neat handwriting. */
const SHAPE_ERROR_RATE = 0.04

export function measureInkColors(
  { data, width, height }: RgbImage,
  densities: Float32Array,
  stepCount: number
): ColoredSteps["colors"] {
  const firstRow = Math.round(SKIPPED_ROW_FRACTION * height)
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const ink = { red: 1, green: 1, blue: 1, count: 0 }
    const paper = { ...ink }
    const left = stepIndex * INK_STEP_WIDTH_PX
    const right = Math.min(left + INK_STEP_WIDTH_PX, width)
    for (let row = firstRow; row < height - firstRow; row++) {
      for (let index = row * width + left; index < row * width + right; index++) {
        if (densities[index] > MAX_PAPER_DENSITY && densities[index] < MIN_INK_DENSITY) continue
        const sums = densities[index] >= MIN_INK_DENSITY ? ink : paper
        sums.red += data[3 * index]
        sums.green += data[3 * index + 1]
        sums.blue += data[3 * index + 2]
        sums.count++
      }
    }
    if (ink.count === 0 || paper.count === 0) return null
    const [red, green, blue] = (["red", "green", "blue"] as const).map(channel =>
      Math.log(paper[channel] / paper.count / (ink[channel] / ink.count))
    )
    const absorbance = Math.max(red, green, blue, 0) + ABSORBANCE_OFFSET
    return {
      redness: (green - red) / absorbance,
      blueness: (green - blue) / absorbance,
      darkness: DARKNESS_SCALE * Math.log(absorbance),
    }
  })
}

/** Learns the colors of one page's print and pens from its clear steps, and revises all steps. */
export function addColorEvidence<Line extends ColoredSteps>(lines: Line[]): Line[] {
  const penColors = collectExamples(lines, "handwriting")
  const printColors = collectExamples(lines, "print")
  if (penColors.length === 0 || printColors.length === 0) return lines

  function reviseStep(step: InkStep, color: InkColor | null): InkStep {
    if (!color) return step
    const ratio = estimateDensity(penColors, color) / estimateDensity(printColors, color)
    const evidence = clampNumber(Math.log(ratio), MIN_COLOR_EVIDENCE, MAX_COLOR_EVIDENCE)
    const odds =
      (Math.exp(evidence) * (step.handwriting + SHAPE_ERROR_RATE)) / (step.print + SHAPE_ERROR_RATE)
    const print = (1 - step.other) / (1 + odds)
    return { other: step.other, print, handwriting: odds * print }
  }

  return lines.map(line => ({
    ...line,
    steps: line.steps.map((step, stepIndex) => reviseStep(step, line.colors[stepIndex])),
  }))
}

function collectExamples(lines: ColoredSteps[], inkClass: "print" | "handwriting"): InkColor[] {
  const examples = lines.flatMap(({ steps, colors }) =>
    colors
      .filter((_, index) => steps[index][inkClass] >= MIN_EXAMPLE_PROBABILITY)
      .filter(color => color !== null)
  )
  const interval = Math.ceil(examples.length / MAX_EXAMPLE_COUNT)
  return examples.filter((_, index) => index % interval === 0)
}

function estimateDensity(examples: InkColor[], { redness, blueness, darkness }: InkColor): number {
  let sum = 0
  for (const example of examples) {
    const squaredDistance =
      (example.redness - redness) ** 2 +
      (example.blueness - blueness) ** 2 +
      (example.darkness - darkness) ** 2
    sum += Math.exp(-squaredDistance / (2 * COLOR_BANDWIDTH ** 2))
  }
  return sum / examples.length + DENSITY_FLOOR
}
