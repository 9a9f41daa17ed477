import { findComponents, type ValueMap } from "../../image/components"
import { getMedian } from "../../statistics"
import { DETECTION_THRESHOLDS } from "./thresholds"

const thresholds = DETECTION_THRESHOLDS.splitMergedComponents

/**
 * Splits a `component` of the detector's `probabilities` in which neighboring lines touch, as they
 * do near the spine or across an underline. Returns the pixel indexes of each part.
 */
export function splitMergedComponents(
  component: Int32Array,
  probabilities: ValueMap,
  threshold: number
): Int32Array[] {
  const { data, width } = probabilities
  const verticalRuns = findPixelRuns(component, data, threshold, width)
  const horizontalRuns = findPixelRuns(component, data, threshold, 1)
  // Lines are longer than thick, so the direction across them has more runs.
  const isVertical = verticalRuns.length >= horizontalRuns.length
  const runs = isVertical ? verticalRuns : horizontalRuns
  const thickness = getMedian(runs.map(run => run.length))
  const positions = new Set(
    runs.map(([index]) => (isVertical ? index % width : Math.floor(index / width)))
  )
  if (runs.length - positions.size < thresholds.minBranchLength * thickness) return [component]

  const lineProbabilities = new Float32Array(data.length)
  for (const run of runs) {
    if (run.length > thresholds.maxThicknessRatio * thickness) continue
    for (const index of run) lineProbabilities[index] = data[index]
  }
  return findComponents(
    { ...probabilities, data: lineProbabilities },
    thresholds.minLineProbability
  )
}

/** Returns each maximal sequence of indexes in `component` that are `stride` apart. */
function findPixelRuns(
  component: Int32Array,
  data: ValueMap["data"],
  threshold: number,
  stride: number
): number[][] {
  const runs: number[][] = []
  for (const startIndex of component) {
    if (startIndex >= stride && data[startIndex - stride] > threshold) continue
    const run: number[] = []
    for (let index = startIndex; data[index] > threshold; index += stride) run.push(index)
    runs.push(run)
  }
  return runs
}
