import { type ImageSize, mergeSpans } from "../../geometry/coordinates"
import { getLineLength, mapLineToImage, type TextLine } from "../../geometry/textLine"
import { findRuns } from "../../statistics"
import { getProbability, type MapName, type PageMaps } from "../segmentation/pageMaps"
import type { IndexedLine, MarkedSpan } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.coveredSpans

/** In line heights: the distance between two positions of a profile. */
const STEP_LENGTH = 0.2

export interface ImageMaps {
  maps: PageMaps
  imageSize: ImageSize
}

/** Returns, for each position along `line`, the highest probability at `depths` in line heights. */
export function sampleProfile(
  { maps, imageSize }: ImageMaps,
  name: MapName,
  line: TextLine,
  depths: number[] = [0]
): number[] {
  const stepSize = STEP_LENGTH * line.height
  return Array.from({ length: Math.ceil(getLineLength(line) / stepSize) }, (_, index) => {
    const probabilities = depths.map(depth => {
      const point = { offset: (index + 0.5) * stepSize, depth: depth * line.height }
      const { x, y } = mapLineToImage(line, point)
      return getProbability(maps, name, { x: x / imageSize.width, y: y / imageSize.height })
    })
    return Math.max(...probabilities)
  })
}

/** Returns the spans of `line` that its `profile` marks. Faint parts count next to certain ones. */
export function findCoveredSpans(line: IndexedLine, profile: number[]): MarkedSpan[] {
  const runs = findRuns(profile.map(probability => probability >= thresholds.minProbability))
  const stepSize = STEP_LENGTH * line.height
  return mergeSpans(runs, thresholds.maxGap / STEP_LENGTH)
    .filter(({ start, end }) => {
      const certainSteps = profile
        .slice(start, end)
        .filter(probability => probability >= thresholds.certainProbability)
      return certainSteps.length * STEP_LENGTH >= thresholds.minCertainLength
    })
    .map(({ start, end }) => ({ line, start: start * stepSize, end: end * stepSize }))
}
