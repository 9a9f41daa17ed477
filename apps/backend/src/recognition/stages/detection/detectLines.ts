import type { ImageRectangle } from "../../geometry/coordinates"
import { roundToNetworkStride } from "../../image/networkSize"
import { openRasterImage, renderRasterImage, type RgbImage } from "../../image/rasterImage"
import type { TaskRunner } from "../../runtime/task"
import { getMedian } from "../../statistics"
import type { DetectedLine } from "../page"
import { type Band, getBandRegion, removeCutLines } from "./band"
import { runDetectorTask } from "./runDetector"
import { DETECTION_THRESHOLDS } from "./thresholds"

const thresholds = DETECTION_THRESHOLDS.detectLines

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
  const scale =
    (options.longEdge ?? thresholds.defaultLongEdgePx) / Math.max(region.width, region.height)
  const [width, height] = [region.width, region.height].map(size =>
    roundToNetworkStride(size * scale)
  )
  const pipeline = openRasterImage(image)
    .extract(region)
    .resize(width, height, { fit: "fill", kernel: "linear" })
  return runner.run(runDetectorTask, { resizedImage: await renderRasterImage(pipeline, 3), region })
}

/** Returns the whole lines in `band`. Small print is detected again at a higher resolution. */
export async function detectBandLines(
  image: RgbImage,
  band: Band,
  runner: TaskRunner
): Promise<DetectedLine[]> {
  const region = getBandRegion(band, image)
  const imageLongEdge = Math.max(image.width, image.height)

  async function detectAtScale(scale: number): Promise<DetectedLine[]> {
    const longEdge = scale * Math.max(region.width, region.height)
    return removeCutLines(band, await detectLines(image, runner, { region, longEdge }), image)
  }

  const scale = thresholds.defaultLongEdgePx / imageLongEdge
  const lines = await detectAtScale(scale)
  const isSmallPrint =
    lines.length > 0 &&
    getMedian(lines.map(line => line.height)) * scale < thresholds.minDetectedLineHeightPx
  return isSmallPrint ? detectAtScale(thresholds.smallPrintLongEdgePx / imageLongEdge) : lines
}
