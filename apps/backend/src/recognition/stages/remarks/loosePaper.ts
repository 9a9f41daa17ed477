import { getMean } from "../../statistics"
import type { PageMaps } from "../segmentation/pageMaps"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.loosePaper

/** Each line of a page needs the ratio, and a scan of the map blocks the HTTP thread. */
const printRatiosByMap = new WeakMap<Uint8Array, number>()

/** Whether a photo has too little print to be a book page, the only kind that the maps know. */
export function isLoosePaper(maps: PageMaps): boolean {
  const printRatio = printRatiosByMap.get(maps.print) ?? getMean(maps.print) / 255
  printRatiosByMap.set(maps.print, printRatio)
  return printRatio < thresholds.maxPrintRatio
}

/** Returns maps of probable handwriting, so that the ink head decides. */
export function discardInkMaps(maps: PageMaps): PageMaps {
  const createMap = (probability: number): Uint8Array =>
    new Uint8Array(maps.width * maps.height).fill(255 * probability)
  return {
    ...maps,
    page: createMap(1),
    print: createMap(0),
    handwriting: createMap(2 / 3),
  }
}
