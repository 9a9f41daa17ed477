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

/** Returns the nearest-rank quantile at `fraction` (0 to 1), or 0 for empty `values`. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return 0
  const sortedValues = Float64Array.from(values).sort()
  return sortedValues[Math.round(fraction * (values.length - 1))]
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5)
}

/** Returns the largest of `values` minus the smallest, or 0 for empty `values`. */
export function getRange(values: ArrayLike<number>): number {
  return getQuantile(values, 1) - getQuantile(values, 0)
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
