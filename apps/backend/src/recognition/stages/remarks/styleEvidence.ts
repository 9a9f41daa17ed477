import { getLineAngle, type TextLine } from "../../geometry/textLine"
import { defineTask } from "../../runtime/task"
import { clampNumber, getMean, getSum } from "../../statistics"
import type { InkColor, StepColors } from "./inkColor"
import type { InkSpan, InkStep } from "./inkSpans"

// Bandwidths of the kernel density estimate: about the spread within one pen or typeface.
const HUE_BANDWIDTH = 0.05
const DARKNESS_BANDWIDTH = 0.5
const LOG_HEIGHT_BANDWIDTH = 0.4
const ANGLE_BANDWIDTH = 0.07
// The densities of a style that no other line has. Pens vary more than print does.
const PEN_DENSITY_FLOOR = 0.015
const PRINT_DENSITY_FLOOR = 0.005
const MIN_EXAMPLE_PROBABILITY = 0.9
const ITERATION_COUNT = 3
// In nats per step. The style of print says less, because a second pen may resemble it.
const MIN_STYLE_EVIDENCE = -1.5
const MAX_STYLE_EVIDENCE = 4.5
/** How often the networks are wrong although certain, as on very neat handwriting. */
const SHAPE_ERROR_RATE = 0.04

export interface ClassifiedLine {
  line: TextLine
  steps: InkStep[]
  colors: StepColors
}

/** Hue, darkness, size and direction, each divided by its bandwidth. */
type Style = number[]

/** The steps of one line that have about the same style. */
interface StepGroup {
  lineIndex: number
  stepIndexes: number[]
  style: Style
}

/**
 * Learns the styles of one page's print and pens from its clear steps, and revises all steps. Each
 * iteration learns from the result of the previous one.
 */
export function addStyleEvidence({ lines }: { lines: ClassifiedLine[] }): ClassifiedLine[] {
  const groups = lines.flatMap(groupSteps)
  const revisedLines = lines.map(line => ({ ...line, steps: [...line.steps] }))
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const penDensities = estimateDensities(groups, revisedLines, "handwriting")
    const printDensities = estimateDensities(groups, revisedLines, "print")
    groups.forEach(({ lineIndex, stepIndexes }, groupIndex) => {
      const printDensity = printDensities[groupIndex] ?? 0
      // A pen that no other line shows may look just like the print.
      const penDensity = penDensities[groupIndex] ?? printDensity
      const evidence = Math.log(
        (penDensity + PEN_DENSITY_FLOOR) / (printDensity + PRINT_DENSITY_FLOOR)
      )
      for (const index of stepIndexes) {
        revisedLines[lineIndex].steps[index] = reviseStep(lines[lineIndex].steps[index], evidence)
      }
    })
  }
  return revisedLines
}

export const addStyleEvidenceTask = defineTask(import.meta.url, addStyleEvidence)

function groupSteps({ line, colors }: ClassifiedLine, lineIndex: number): StepGroup[] {
  const cells = new Map<string, { stepIndex: number; style: Style }[]>()
  colors.forEach((color, stepIndex) => {
    if (!color) return
    const style = getStyle(line, color)
    const key = style.map(Math.round).join()
    cells.set(key, [...(cells.get(key) ?? []), { stepIndex, style }])
  })
  return [...cells.values()].map(steps => ({
    lineIndex,
    stepIndexes: steps.map(({ stepIndex }) => stepIndex),
    style: steps[0].style.map((_, axis) => getMean(steps.map(({ style }) => style[axis]))),
  }))
}

function getStyle(line: TextLine, { redness, blueness, darkness }: InkColor): Style {
  return [
    redness / HUE_BANDWIDTH,
    blueness / HUE_BANDWIDTH,
    darkness / DARKNESS_BANDWIDTH,
    Math.log(line.height) / LOG_HEIGHT_BANDWIDTH,
    getLineAngle(line) / ANGLE_BANDWIDTH,
  ]
}

/**
 * Returns the density of the clear steps of `inkClass` at the style of each group. A group's own
 * line is left out, so that a misclassified line cannot confirm itself. The density is null when no
 * other line has such steps.
 */
function estimateDensities(
  groups: StepGroup[],
  lines: ClassifiedLine[],
  inkClass: InkSpan["inkClass"]
): (number | null)[] {
  const exampleCounts = groups.map(({ lineIndex, stepIndexes }) => {
    const { steps } = lines[lineIndex]
    return stepIndexes.filter(index => steps[index][inkClass] >= MIN_EXAMPLE_PROBABILITY).length
  })
  const totalCount = getSum(exampleCounts)
  return groups.map(({ lineIndex, style }) => {
    let density: number | null = null
    groups.forEach((other, otherIndex) => {
      if (other.lineIndex === lineIndex || exampleCounts[otherIndex] === 0) return
      const weight = exampleCounts[otherIndex] / totalCount
      density = (density ?? 0) + weight * getSimilarity(style, other.style)
    })
    return density
  })
}

/** The Gaussian kernel. */
function getSimilarity(first: Style, second: Style): number {
  let squaredDistance = 0
  for (let axis = 0; axis < first.length; axis++) {
    squaredDistance += (first[axis] - second[axis]) ** 2
  }
  return Math.exp(-squaredDistance / 2)
}

function reviseStep({ other, print, handwriting }: InkStep, styleEvidence: number): InkStep {
  const evidence = clampNumber(styleEvidence, MIN_STYLE_EVIDENCE, MAX_STYLE_EVIDENCE)
  const odds = (Math.exp(evidence) * (handwriting + SHAPE_ERROR_RATE)) / (print + SHAPE_ERROR_RATE)
  const revisedPrint = (1 - other) / (1 + odds)
  return { other, print: revisedPrint, handwriting: odds * revisedPrint }
}
