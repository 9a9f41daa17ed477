import { getMean } from "../../statistics"
import type { PageMaps } from "../segmentation/pageMaps"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.loosePaper

/** Whether a photo has too little print to be a book page. Its writing may outgrow the maps. */
export function isLoosePaper(maps: PageMaps): boolean {
  return getMean(maps.print) / 255 < thresholds.maxPrintRatio
}
