/** The coarsest stride of the detector and of the segmentation network. */
const NETWORK_STRIDE_PX = 32

/** Returns the nearest width or height that those networks accept. */
export function roundToNetworkStride(size: number): number {
  return Math.max(1, Math.round(size / NETWORK_STRIDE_PX)) * NETWORK_STRIDE_PX
}
