import { readdir } from "node:fs/promises"
import { join } from "node:path"

import type { TextLine } from "@margent/backend/recognition/geometry/textLine"
import { renderRasterImage } from "@margent/backend/recognition/image/rasterImage"
import { sampleProfiles } from "@margent/backend/recognition/stages/marks/coveredSpans"
import type { SegmentedImage } from "@margent/backend/recognition/stages/remarks/classifyInk"
import { INK_CLASSES } from "@margent/backend/recognition/stages/remarks/inkHead"
import { MAP_NAMES } from "@margent/backend/recognition/stages/segmentation/pageMaps"
import { getMean } from "@margent/backend/recognition/statistics"
import sharp from "sharp"

/** In line heights. */
const LABEL_DEPTHS = [-0.2, -0.1, 0, 0.1, 0.2]
const MIN_LABEL_OPACITY = 0.3

/** Yields the samples of segmentation/generate.ts, with their labels as maps. */
export async function* readSamples(directory: string): AsyncGenerator<SegmentedImage> {
  const fileNames = (await readdir(directory)).filter(name => name.endsWith(".jpg")).sort()
  for (const fileName of fileNames) {
    const path = join(directory, fileName)
    const image = await renderRasterImage(sharp(path), 3)
    const { data, width } = await renderRasterImage(sharp(path.replace(/jpg$/, "png")), 1)
    const entries = MAP_NAMES.map((name, index) => [
      name,
      data.subarray(index * width ** 2, (index + 1) * width ** 2),
    ])
    yield { image, maps: { ...Object.fromEntries(entries), width, height: width } }
  }
}

/** Returns the index into `INK_CLASSES` of each of the `stepCount` steps of `line`. */
export function labelSteps(
  { image, maps }: SegmentedImage,
  line: TextLine,
  stepCount: number
): number[] {
  const profiles = sampleProfiles(
    { maps, imageSize: image },
    ["print", "handwriting"],
    line,
    LABEL_DEPTHS
  )
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const [print, handwriting] = profiles.map(profile => {
      const center = Math.floor(((stepIndex + 0.5) / stepCount) * profile.length)
      return getMean(profile.slice(Math.max(0, center - 1), center + 2))
    })
    if (Math.max(print, handwriting) < MIN_LABEL_OPACITY) return INK_CLASSES.indexOf("other")
    return INK_CLASSES.indexOf(handwriting > print ? "handwriting" : "print")
  })
}
