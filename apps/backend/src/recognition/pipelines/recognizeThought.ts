import type { HandwritingLanguage, ThoughtResponse } from "@margent/shared"

import { decodeImage } from "../image/decodeImage"
import type { RgbImage } from "../image/rasterImage"
import type { TaskRunner } from "../runtime/task"
import { assembleThought } from "../stages/assembly/assembleThought"
import { analyzePage } from "../stages/layout/analyzePage"
import { orientRows } from "../stages/reading/handwriting/orientRows"
import { type HandwrittenLine, readRemarks } from "../stages/reading/handwriting/readRemarks"
import { scoreLegibility } from "../stages/reading/handwriting/scoreLegibility"
import { findMapRows, findRows } from "../stages/remarks/findRows"
import type { Fragment } from "../stages/remarks/fragments"
import { groupRemarks } from "../stages/remarks/groupRemarks"
import { isLoosePaper } from "../stages/remarks/loosePaper"
import { readNearbyPrint } from "../stages/remarks/readNearbyPrint"
import { selectRows } from "../stages/remarks/selectRows"
import type { PageMaps } from "../stages/segmentation/pageMaps"
import { segmentPage } from "../stages/segmentation/segmentPage"

export interface ThoughtOutputs {
  /** The photo, turned upright and without its print if it has handwriting. */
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
  const candidates = await findRows({ ...page, maps }, mapRows, runner)
  const printedText = await readNearbyPrint(image, candidates, runner)
  const context = { image: candidates.image, language, printedText }
  const rows = await selectRows(candidates.rows, row => scoreLegibility(context, row, runner))
  const orientedRemarks = await Promise.all(
    groupRemarks(rows).map(remark => orientRows(context, remark, runner))
  )
  const remarks = await readRemarks({ ...context, remarks: orientedRemarks }, runner)
  return { image: context.image, remarks, response: assembleThought(page, remarks) }
}

async function screenPhoto(
  image: RgbImage,
  runner: TaskRunner
): Promise<{ maps: PageMaps; mapRows: Fragment[]; isPrintOnly: boolean }> {
  const maps = await segmentPage(image, runner)
  const mapRows = await findMapRows({ image, maps }, runner)
  return { maps, mapRows, isPrintOnly: mapRows.length === 0 && !isLoosePaper(maps) }
}
