import { type ImageSize, mergeSpans } from "../../geometry/coordinates"
import { getLineFrame, getLineLength, type TextLine } from "../../geometry/textLine"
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

/** Returns for each map, at each position along `line`, its peak over `depths` in line heights. */
export function sampleProfiles(
  { maps, imageSize }: ImageMaps,
  names: readonly MapName[],
  line: TextLine,
  depths: number[] = [0]
): number[][] {
  const stepSize = STEP_LENGTH * line.height
  const stepCount = Math.ceil(getLineLength(line) / stepSize)
  const profiles = names.map(() => new Array<number>(stepCount).fill(0))
  for (let index = 0; index < stepCount; index++) {
    const { origin, direction } = getLineFrame(line, (index + 0.5) * stepSize)
    for (const depth of depths) {
      const x = (origin.x - direction.y * depth * line.height) / imageSize.width
      const y = (origin.y + direction.x * depth * line.height) / imageSize.height
      profiles.forEach((profile, nameIndex) => {
        profile[index] = Math.max(profile[index], getProbability(maps, names[nameIndex], { x, y }))
      })
    }
  }
  return profiles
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
