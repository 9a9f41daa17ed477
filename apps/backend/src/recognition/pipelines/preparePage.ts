import type { RgbImage } from "../image/rasterImage"
import type { TaskRunner } from "../runtime/task"
import { type Band, isWholeImage, WHOLE_IMAGE } from "../stages/detection/band"
import { analyzePage } from "../stages/layout/analyzePage"
import { removeFacingPage } from "../stages/layout/facingPage"
import type { SegmentedPage } from "../stages/page"
import { segmentPage } from "../stages/segmentation/segmentPage"

/** The first stages of detect, excerpt and page. The lines and the maps cover at least `band`. */
export async function preparePage(
  photo: RgbImage,
  runner: TaskRunner,
  band: Band = WHOLE_IMAGE
): Promise<SegmentedPage> {
  // Most photos are upright, so the maps are computed while the orientation is being found.
  const [page, photoMaps] = await Promise.all([
    analyzePage(photo, runner, band),
    segmentPage(photo, runner, band),
  ])
  const isSameFrame = page.quarterTurnCount === 0 && isWholeImage(page.band) === isWholeImage(band)
  const maps = isSameFrame ? photoMaps : await segmentPage(page.image, runner, page.band)
  return { ...removeFacingPage(page), maps }
}
