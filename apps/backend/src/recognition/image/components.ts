/** A row-major grid of values, such as the detector's text probabilities. */
export interface ValueMap {
  data: Float32Array | Uint8Array
  width: number
  height: number
}

/**
 * Returns the pixel indexes of each 4-connected region whose values exceed `threshold`. The first
 * index of a region is its lowest.
 */
export function findComponents({ data, width }: ValueMap, threshold: number): Int32Array[] {
  const isPending = new Uint8Array(data.length)
  const pixels = new Int32Array(markPixels(data, threshold, isPending))
  const components: Int32Array[] = []
  let start = 0
  let seedIndex = isPending.indexOf(1)
  while (seedIndex >= 0) {
    const end = start + fillRegion(isPending, width, seedIndex, pixels.subarray(start))
    components.push(pixels.subarray(start, end))
    start = end
    seedIndex = isPending.indexOf(1, seedIndex)
  }
  return components
}

/** Returns the first and last column and row of `pixels`, which index a grid of `width` columns. */
export function getComponentBounds(
  pixels: Int32Array,
  width: number
): Record<"left" | "right" | "top" | "bottom", number> {
  const bounds = { left: width, right: 0, top: (pixels[0] / width) | 0, bottom: 0 }
  for (let index = 0; index < pixels.length; index++) {
    const row = (pixels[index] / width) | 0
    const column = pixels[index] - row * width
    if (column < bounds.left) bounds.left = column
    if (column > bounds.right) bounds.right = column
    if (row < bounds.top) bounds.top = row
    if (row > bounds.bottom) bounds.bottom = row
  }
  return bounds
}

/** Sets `flags` to 1 where `values` exceed `threshold`, and returns the number of those pixels. */
function markPixels(values: ValueMap["data"], threshold: number, flags: Uint8Array): number {
  let count = 0
  for (let index = 0; index < values.length; index++) {
    const flag = Number(values[index] > threshold)
    flags[index] = flag
    count += flag
  }
  return count
}

/** Moves the region at `seedIndex` from `isPending` to `queue`, and returns its pixel count. */
function fillRegion(
  isPending: Uint8Array,
  width: number,
  seedIndex: number,
  queue: Int32Array
): number {
  let count = enqueuePixel(isPending, seedIndex, queue, 0)
  for (let queueIndex = 0; queueIndex < count; queueIndex++) {
    const index = queue[queueIndex]
    const x = index % width
    if (x > 0) count = enqueuePixel(isPending, index - 1, queue, count)
    if (x < width - 1) count = enqueuePixel(isPending, index + 1, queue, count)
    if (index >= width) count = enqueuePixel(isPending, index - width, queue, count)
    if (index + width < isPending.length)
      count = enqueuePixel(isPending, index + width, queue, count)
  }
  return count
}

/** Appends `index` to the `count` entries of `queue` if it is pending. Returns the new count. */
function enqueuePixel(
  isPending: Uint8Array,
  index: number,
  queue: Int32Array,
  count: number
): number {
  if (isPending[index] === 0) return count
  isPending[index] = 0
  queue[count] = index
  return count + 1
}
