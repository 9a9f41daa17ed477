import type { ImageSize } from "../../geometry/coordinates"
import type { TextLine } from "../../geometry/textLine"
import { findComponents } from "../../image/components"
import { defineTask } from "../../runtime/task"
import { traceLine } from "../detection/traceLine"
import type { PageMaps } from "../segmentation/pageMaps"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.traceRows

/** Returns a row, at any angle, for each band of the `handwritingLine` map. */
export function traceRows({
  maps,
  imageSize,
}: {
  maps: PageMaps
  imageSize: ImageSize
}): TextLine[] {
  const { width, height } = maps
  const data = new Float32Array(maps.handwritingLine).map(value => value / 255)
  const probabilities = { data, width, height }
  const [xScale, yScale] = [imageSize.width / width, imageSize.height / height]
  return findComponents(probabilities, thresholds.minBandProbability)
    .filter(band => band.length >= thresholds.minBandPixelCount)
    .map(band => {
      const xs = Float32Array.from(band, index => ((index % width) + 0.5) * xScale)
      const ys = Float32Array.from(band, index => (Math.floor(index / width) + 0.5) * yScale)
      const line = traceLine({ xs, ys }, xScale * yScale, 0)
      return { ...line, height: line.height * thresholds.heightRatio }
    })
}

export const traceRowsTask = defineTask(import.meta.url, traceRows)
