/** Returns the nearest-rank quantile at `fraction` (0 to 1), or 0 for empty `values`. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return 0
  const sortedValues = new Float64Array(values).sort()
  return sortedValues[Math.round(fraction * (values.length - 1))]
}

/** Of an even number of `values`, returns the larger middle one. */
export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5)
}
