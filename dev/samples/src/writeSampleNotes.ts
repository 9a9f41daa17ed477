// Writes the pages of the sample note that the app offers at its first launch.
import { getMarkedBoxes, getPolygonBox } from "./boxes"
import { generatePage } from "./generatePage"
import { TEXTS } from "./texts"
import type { PageOptions } from "./types"
import { writeJson } from "./writeJson"

const OUTPUT_URL = new URL("../../../apps/mobile/src/lib/sample/samplePages.json", import.meta.url)

/** Small and without noise, because the photos are part of the app's bundle. */
const COMMON_OPTIONS: PageOptions = {
  width: 840,
  height: 1120,
  margin: { x: 0.1, y: 0.17 },
  pageNumberPosition: "bottom",
  photo: { rotationDegrees: -0.8, noise: 0, blur: 0.3, jpegQuality: 55 },
}
const REMARK_POSITION = { x: 0.52, y: 0.1 }

async function createSamplePage(options: PageOptions): Promise<object> {
  const page = await generatePage({ ...COMMON_OPTIONS, ...options })
  return {
    page: page.pageNumber,
    excerptText: page.markedText,
    excerptBoxes: getMarkedBoxes(page.marks),
    thoughtText: page.handwritingText,
    thoughtBox: getPolygonBox(page.notes[0].polygon),
    width: page.width,
    height: page.height,
    jpegBase64: page.image.toString("base64"),
  }
}

await writeJson(OUTPUT_URL, {
  en: await createSamplePage({
    text: TEXTS.walden.split("\n")[2],
    pageNumber: 91,
    fontSize: 34,
    marks: [{ kind: "highlight", text: "Our life is frittered away by detail." }],
    notes: [{ text: "What could I drop this week?", position: REMARK_POSITION, fontSize: 52 }],
  }),
  zh: await createSamplePage({
    text: TEXTS.haste.split("\n").slice(0, 2).join("\n"),
    pageNumber: 12,
    fontSize: 35,
    lineHeight: 1.7,
    marks: [{ kind: "highlight", text: "聪明的，你告诉我，我们的日子为什么一去不复返呢？" }],
    notes: [{ text: "今天的时间去哪儿了？", position: REMARK_POSITION, fontSize: 56 }],
  }),
})
