import { getQuantile } from "@margent/shared"

export { getMedian, getQuantile } from "@margent/shared"

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum)
}

export function getSum(values: ArrayLike<number>): number {
  let sum = 0
  for (let index = 0; index < values.length; index++) sum += values[index]
  return sum
}

/** Returns 0 for empty `values`. */
export function getMean(values: ArrayLike<number>): number {
  return values.length === 0 ? 0 : getSum(values) / values.length
}

/** Returns the largest of `values` minus the smallest, or 0 for empty `values`. */
export function getRange(values: ArrayLike<number>): number {
  return getQuantile(values, 1) - getQuantile(values, 0)
}

/** Returns, for each of `values`, the largest one within `radius` indexes of it. */
export function getMovingMaximum(values: Float64Array, radius: number): Float64Array {
  const maximums = values.slice()
  for (let index = 0; index < values.length; index++) {
    const end = Math.min(values.length, index + radius + 1)
    for (let other = Math.max(0, index - radius); other < end; other++) {
      if (values[other] > maximums[index]) maximums[index] = values[other]
    }
  }
  return maximums
}

/** Returns the index range of each run of true values. `end` is excluded. */
export function findRuns(flags: boolean[]): { start: number; end: number }[] {
  const runs: { start: number; end: number }[] = []
  for (let index = 0; index < flags.length; index++) {
    if (!flags[index]) continue
    if (index > 0 && flags[index - 1]) runs[runs.length - 1].end++
    else runs.push({ start: index, end: index + 1 })
  }
  return runs
}
