import { findComponents, getComponentBounds, type ValueMap } from "../../image/components"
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
  const verticalStarts = findRunStarts(component, data, threshold, width)
  const horizontalStarts = findRunStarts(component, data, threshold, 1)
  // Lines are longer than thick, so the direction across them has more runs.
  const isVertical = verticalStarts.length >= horizontalStarts.length
  const [starts, stride] = isVertical ? [verticalStarts, width] : [horizontalStarts, 1]
  const lengths = starts.map(startIndex => getRunLength(data, threshold, startIndex, stride))
  const thickness = getMedian(lengths)
  const { left, right, top, bottom } = getComponentBounds(component, width)
  const lineLength = 1 + (isVertical ? right - left : bottom - top)
  if (starts.length - lineLength < thresholds.minBranchLength * thickness) return [component]

  const lineProbabilities = new Float32Array(data.length)
  starts.forEach((startIndex, runIndex) => {
    if (lengths[runIndex] > thresholds.maxThicknessRatio * thickness) return
    const endIndex = startIndex + lengths[runIndex] * stride
    for (let index = startIndex; index < endIndex; index += stride) {
      lineProbabilities[index] = data[index]
    }
  })
  return findComponents(
    { ...probabilities, data: lineProbabilities },
    thresholds.minLineProbability
  )
}

/** A run is a maximal sequence of indexes in `component` that are `stride` apart. */
function findRunStarts(
  component: Int32Array,
  data: ValueMap["data"],
  threshold: number,
  stride: number
): number[] {
  const starts: number[] = []
  for (let position = 0; position < component.length; position++) {
    const index = component[position]
    if (index < stride || data[index - stride] <= threshold) starts.push(index)
  }
  return starts
}

function getRunLength(
  data: ValueMap["data"],
  threshold: number,
  startIndex: number,
  stride: number
): number {
  let length = 0
  while (data[startIndex + length * stride] > threshold) length++
  return length
}
