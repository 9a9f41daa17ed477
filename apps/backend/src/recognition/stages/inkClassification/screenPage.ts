import { getLineAngle, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import type { TaskRunner } from "../../runtime/task"
import { classifyShapesTask, type LineInk } from "./classifyInk"

// A body line runs parallel to several others of its size.
const MIN_SIMILAR_LINE_COUNT = 3
/** Radians. */
const MAX_ANGLE_DIFFERENCE = 0.06
const MAX_HEIGHT_RATIO = 1.4

/** Classifies `lines` at little cost: only those that stand out from the body text thoroughly. */
export function screenPage(
  image: RgbImage,
  lines: readonly TextLine[],
  runner: TaskRunner
): Promise<LineInk[]> {
  return Promise.all(
    lines.map(line => {
      const similarLines = lines.filter(other => isSimilar(line, other))
      const isThorough = similarLines.length < MIN_SIMILAR_LINE_COUNT
      return runner.run(classifyShapesTask, { image, line, isThorough })
    })
  )
}

function isSimilar(first: TextLine, second: TextLine): boolean {
  return (
    Math.max(first.height / second.height, second.height / first.height) < MAX_HEIGHT_RATIO &&
    Math.abs(getLineAngle(first) - getLineAngle(second)) < MAX_ANGLE_DIFFERENCE
  )
}
