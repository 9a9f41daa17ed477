import type { HandwritingLanguage, ThoughtResponse } from "@margent/shared"

import { decodeImage } from "../image/decodeImage"
import type { RgbImage } from "../image/rasterImage"
import type { TaskRunner } from "../runtime/task"
import { assembleThought } from "../stages/assembly/assembleThought"
import { analyzePage } from "../stages/layout/analyzePage"
import { orientRows } from "../stages/reading/handwriting/orientRows"
import { type HandwrittenLine, readRemarks } from "../stages/reading/handwriting/readRemarks"
import { findMapRows, findRows, type Fragment } from "../stages/remarks/findRows"
import { groupRemarks } from "../stages/remarks/groupRemarks"
import { discardInkMaps, isLoosePaper } from "../stages/remarks/loosePaper"
import { readNearbyPrint } from "../stages/remarks/readNearbyPrint"
import type { PageMaps } from "../stages/segmentation/pageMaps"
import { segmentPage } from "../stages/segmentation/segmentPage"

export interface ThoughtOutputs {
  /** The photo, turned upright if it has handwriting. */
  image: RgbImage
  /** Includes the illegible rows. */
  remarks: HandwrittenLine[][]
  response: ThoughtResponse
}

/** Reads the handwritten remarks of a photo, one paragraph each. */
export async function recognizeThought(
  imageFile: Uint8Array,
  language: HandwritingLanguage,
  runner: TaskRunner
): Promise<ThoughtOutputs> {
  const photo = await decodeImage(imageFile)
  const screening = await screenPhoto(photo, runner)
  if (screening.isPrintOnly) {
    return { image: photo, remarks: [], response: { text: "", words: [], remarks: [] } }
  }

  const page = await analyzePage(photo, runner)
  const { image, quarterTurnCount } = page
  const { maps, mapRows } = quarterTurnCount === 0 ? screening : await screenPhoto(image, runner)
  const rows = await findRows({ ...page, maps }, mapRows, runner)
  const [orientedRemarks, printedText] = await Promise.all([
    Promise.all(groupRemarks(rows).map(remark => orientRows(image, remark, runner))),
    readNearbyPrint(page, rows, runner),
  ])
  const input = { image, remarks: orientedRemarks, language, printedText }
  const remarks = await readRemarks(input, runner)
  return { image, remarks, response: assembleThought(page, remarks) }
}

async function screenPhoto(
  image: RgbImage,
  runner: TaskRunner
): Promise<{ maps: PageMaps; mapRows: Fragment[]; isPrintOnly: boolean }> {
  const pageMaps = await segmentPage(image, runner)
  const isBookPage = !isLoosePaper(pageMaps)
  const maps = isBookPage ? pageMaps : discardInkMaps(pageMaps)
  const mapRows = await findMapRows({ image, maps }, runner)
  return { maps, mapRows, isPrintOnly: isBookPage && mapRows.length === 0 }
}
