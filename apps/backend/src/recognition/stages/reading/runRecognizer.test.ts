import { testModelSet } from "@margent/dev-backend/testModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { expect, it } from "vitest"

import { getBoundingRectangle } from "../../geometry/coordinates"
import { decodeImage } from "../../image/decodeImage"
import { sampleStrip } from "../../image/strip"
import { joinCharacters } from "../../language/characterClasses"
import { createModels } from "../../runtime/models"
import { createLine } from "../../test/fixtures"
import { readStrip } from "./runRecognizer"

const TEXT = "走的人多了"
const SIZE_PX = 400

it.each([32, 48])("reads a strip of %i rows", async height => {
  const page = await generatePage({ text: TEXT, width: SIZE_PX, height: SIZE_PX, fontSize: 32 })
  const bounds = getBoundingRectangle(page.lines[0].polygon)
  const line = createLine({
    left: 0,
    right: SIZE_PX,
    y: (bounds.top + bounds.height / 2) * SIZE_PX,
    height: 44,
  })
  const strip = sampleStrip(await decodeImage(page.image), line, { height })

  const { characters } = await readStrip(strip, createModels(testModelSet, 1), {
    recognizerName: "accurate",
  })

  expect(joinCharacters(characters)).toBe(TEXT)
})
