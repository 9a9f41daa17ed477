/** The coarsest stride of the detector and of the segmentation network. */
const NETWORK_STRIDE_PX = 32

/** Returns the nearest width or height that those networks accept. */
export function roundToNetworkStride(size: number): number {
  return Math.max(1, Math.round(size / NETWORK_STRIDE_PX)) * NETWORK_STRIDE_PX
}

/** Converts `start` and `length`, fractions of `size`, to the whole strides that cover them. */
export function alignToNetworkStride(
  start: number,
  length: number,
  size: number
): [start: number, length: number] {
  const strideCount = size / NETWORK_STRIDE_PX
  const startIndex = Math.floor(start * strideCount)
  const endIndex = Math.min(strideCount, Math.ceil((start + length) * strideCount))
  return [startIndex * NETWORK_STRIDE_PX, (endIndex - startIndex) * NETWORK_STRIDE_PX]
}
