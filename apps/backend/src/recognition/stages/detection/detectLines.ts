import type { ImageRectangle } from "../../geometry/coordinates"
import { openRasterImage, renderRasterImage, type RgbImage } from "../../image/rasterImage"
import type { DetectedLine } from "./runDetector"
import type { TaskRunner } from "../../runtime/workerPool"

/** Separates the lines of a two-page spread. The detector's time grows with its square. */
export const DEFAULT_LONG_EDGE_PX = 960
/** The detector accepts only multiples of its coarsest stride. */
const SIZE_MULTIPLE_PX = 32

export interface DetectionOptions {
  /** The part of the image to search, in whole pixels. Defaults to all of it. */
  region?: ImageRectangle
  /** The size to which the long edge of `region` is scaled. */
  longEdge?: number
}

/** Returns lines in pixels of `image`, in no particular order, pointing rightward or downward. */
export async function detectLines(
  image: RgbImage,
  runner: TaskRunner,
  options: DetectionOptions = {}
): Promise<DetectedLine[]> {
  const region = options.region ?? { left: 0, top: 0, width: image.width, height: image.height }
  const scale = (options.longEdge ?? DEFAULT_LONG_EDGE_PX) / Math.max(region.width, region.height)
  const [width, height] = [region.width, region.height].map(
    size => Math.max(1, Math.round((size * scale) / SIZE_MULTIPLE_PX)) * SIZE_MULTIPLE_PX
  )
  const pipeline = openRasterImage(image)
    .extract(region)
    .resize(width, height, { fit: "fill", kernel: "linear" })
  return runner.run("runDetector", { resizedImage: await renderRasterImage(pipeline, 3), region })
}
