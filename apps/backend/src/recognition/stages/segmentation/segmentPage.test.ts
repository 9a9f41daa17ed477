import { fallbackModelSet } from "@margent/dev-backend/fallbackModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { TEXTS } from "@margent/samples/texts"
import type { PageOptions, Polygon } from "@margent/samples/types"
import { describe, expect, it } from "vitest"

import { decodeImage } from "../../image/decodeImage"
import { createModels } from "../../runtime/models"
import type { TaskRunner } from "../../runtime/task"
import { getMean } from "../../statistics"
import { createRgbImage } from "../../test/fixtures"
import { getProbability, MAP_THRESHOLD, type MapName, type PageMaps } from "./pageMaps"
import { segmentPage } from "./segmentPage"

const PASSAGE = "contemplation of his most elevated and critical"
const CHINESE_PASSAGE = "杨柳枯了，有再青的时候"
const READER_MAPS = [
  "handwriting",
  "highlightedText",
  "underline",
  "marginMark",
  "enclosure",
] as const
/** Less than the smallest mark, a pair of brackets. */
const MAX_STRAY_PIXEL_COUNT = 40

const models = createModels(fallbackModelSet, 1)
const runner: TaskRunner = { run: async (task, input) => task.execute(input, models) }

async function segmentGeneratedPage(options: PageOptions) {
  const page = await generatePage({ width: 800, height: 440, fontSize: 18, ...options })
  return { page, maps: await segmentPage(await decodeImage(page.image), runner) }
}

function countPixels(map: Uint8Array) {
  return map.filter(value => value >= MAP_THRESHOLD).length
}

function findPresentMaps(maps: PageMaps) {
  return READER_MAPS.filter(name => countPixels(maps[name]) > MAX_STRAY_PIXEL_COUNT)
}

function getCenter(polygon: Polygon) {
  return { x: getMean(polygon.map(({ x }) => x)), y: getMean(polygon.map(({ y }) => y)) }
}

describe("segmentPage", () => {
  it.each<[string, MapName, PageOptions]>([
    ["a highlight", "highlightedText", { marks: [{ kind: "highlight", text: PASSAGE }] }],
    [
      "a gray highlight",
      "highlightedText",
      { marks: [{ kind: "highlight", text: PASSAGE, color: "#aaaaaa" }] },
    ],
    [
      "a faint pencil underline",
      "underline",
      { marks: [{ kind: "underline", text: PASSAGE, isPencil: true, opacity: 0.35 }] },
    ],
    [
      "a margin line",
      "marginMark",
      { marks: [{ kind: "margin", text: TEXTS.walden.split("\n")[0] }] },
    ],
    [
      "a slanted remark",
      "handwriting",
      { notes: [{ text: "so true", position: "right", rotationDegrees: -50 }] },
    ],
    ["a Chinese remark", "handwriting", { text: TEXTS.haste, notes: [{ text: "我不同意" }] }],
  ])("puts %s in the %s map only", async (_, name, options) => {
    const { maps } = await segmentGeneratedPage(options)
    expect(findPresentMaps(maps)).toEqual([name])
  })

  // The flat bottom of a circle also resembles an underline.
  it("puts most of a circle in the enclosure map", async () => {
    const { maps } = await segmentGeneratedPage({
      marks: [{ kind: "enclosure", shape: "circle", text: "deliberately" }],
    })
    expect(countPixels(maps.enclosure)).toBeGreaterThan(3 * countPixels(maps.underline))
  })

  it.each<[string, PageOptions]>([
    ["a running head with a rule", { header: "WALDEN", hasHeaderRule: true, pageNumber: 7 }],
    ["blurred print with show-through", { showThrough: 0.15, photo: { blur: 1.2 } }],
    ["the page's edges and a finger", { photo: { zoom: 0.85, hasFinger: true, shadow: 0.3 } }],
  ])("finds no mark and no handwriting in %s", async (_, options) => {
    const { maps } = await segmentGeneratedPage(options)
    expect(findPresentMaps(maps)).toEqual([])
  })

  it.each([
    ["right", 0],
    ["left", -1.2],
  ])("assigns a side line on the %s to its own column", async (_, offset) => {
    const marks = [{ kind: "underline", text: CHINESE_PASSAGE, offset } as const]
    const text = `燕子去了\n${CHINESE_PASSAGE}\n${TEXTS.oldHome}`
    const { page, maps } = await segmentGeneratedPage({ layout: "vertical", text, marks })
    const underlinedLines = page.lines.filter(
      line => getProbability(maps, "underlinedText", getCenter(line.polygon)) > 0.5
    )
    expect(underlinedLines.map(line => line.text)).toEqual([CHINESE_PASSAGE])
  })

  it("separates the page from the desk", async () => {
    const { maps } = await segmentGeneratedPage({ photo: { zoom: 0.7 } })
    expect(getProbability(maps, "page", { x: 0.2, y: 0.5 })).toBeGreaterThan(0.5)
    expect(getProbability(maps, "page", { x: 0.1, y: 0.5 })).toBeLessThan(0.5)
  })

  it.each([
    [1, 1],
    [2000, 3],
  ])("accepts a blank image of %ix%i pixels", async (width, height) => {
    const maps = await segmentPage(
      createRgbImage({ width, height }, () => [240, 240, 240]),
      runner
    )
    expect(maps.page).toHaveLength(maps.width * maps.height)
    expect(findPresentMaps(maps)).toEqual([])
  })
})
