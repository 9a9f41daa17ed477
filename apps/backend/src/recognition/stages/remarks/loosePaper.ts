import type { PageMaps } from "../segmentation/pageMaps"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.loosePaper

/** A prime, so that the samples spread over all columns. */
const SAMPLE_INTERVAL_PX = 37

/** Whether a photo has too little print to be a book page, the only kind that the maps know. */
export function isLoosePaper({ print }: PageMaps): boolean {
  let sum = 0
  for (let index = 0; index < print.length; index += SAMPLE_INTERVAL_PX) sum += print[index]
  return (sum * SAMPLE_INTERVAL_PX) / (255 * print.length) < thresholds.maxPrintRatio
}
