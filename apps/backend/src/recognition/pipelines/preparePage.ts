import type { RgbImage } from "../image/rasterImage"
import type { TaskRunner } from "../runtime/task"
import type { Band } from "../stages/detection/band"
import { analyzePage } from "../stages/layout/analyzePage"
import { removeFacingPage } from "../stages/layout/facingPage"
import type { SegmentedPage } from "../stages/page"
import { segmentPage } from "../stages/segmentation/segmentPage"

/** The first stages of detect, excerpt and page. The lines and the maps cover at least `band`. */
export async function preparePage(
  photo: RgbImage,
  runner: TaskRunner,
  band?: Band
): Promise<SegmentedPage> {
  const page = removeFacingPage(await analyzePage(photo, runner, band))
  return { ...page, maps: await segmentPage(page.image, runner) }
}
