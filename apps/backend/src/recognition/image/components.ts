/** A row-major grid of values, such as the detector's text probabilities. */
export interface ValueMap {
  data: Float32Array | Uint8Array
  width: number
  height: number
}

/** Returns the pixel indexes of each 4-connected region whose values exceed `threshold`. */
export function findComponents({ data, width }: ValueMap, threshold: number): Int32Array[] {
  const isVisited = new Uint8Array(data.length)
  const queue = new Int32Array(data.length)
  const components: Int32Array[] = []
  let queueEnd = 0
  const visitPixel = (index: number): void => {
    if (isVisited[index] || data[index] <= threshold) return
    isVisited[index] = 1
    queue[queueEnd++] = index
  }
  for (let seedIndex = 0; seedIndex < data.length; seedIndex++) {
    if (data[seedIndex] <= threshold || isVisited[seedIndex]) continue
    const queueStart = queueEnd
    visitPixel(seedIndex)
    for (let queueIndex = queueStart; queueIndex < queueEnd; queueIndex++) {
      const index = queue[queueIndex]
      const x = index % width
      if (x > 0) visitPixel(index - 1)
      if (x < width - 1) visitPixel(index + 1)
      if (index >= width) visitPixel(index - width)
      if (index + width < data.length) visitPixel(index + width)
    }
    components.push(queue.subarray(queueStart, queueEnd))
  }
  return components
}
