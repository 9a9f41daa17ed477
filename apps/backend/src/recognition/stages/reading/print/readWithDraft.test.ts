import { testModelSet } from "@margent/dev-backend/testModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { expect, it } from "vitest"

import { getBoundingRectangle } from "../../../geometry/coordinates"
import { decodeImage } from "../../../image/decodeImage"
import { joinCharacters } from "../../../language/characterClasses"
import { createModels } from "../../../runtime/models"
import { createCharacters, createLine } from "../../../test/fixtures"
import { keepOuterSpaces, readWithDraft } from "./readWithDraft"

const PAGE_SIZE = { width: 1400, height: 300 }

const models = createModels(testModelSet, 1)

async function readLine(text) {
  const page = await generatePage({ ...PAGE_SIZE, text, fontSize: 32 })
  const { left, top, width, height } = getBoundingRectangle(page.lines[0].polygon)
  const line = createLine({
    left: left * PAGE_SIZE.width - 8,
    right: (left + width) * PAGE_SIZE.width + 8,
    y: (top + height / 2) * PAGE_SIZE.height,
    height: 40,
  })
  const input = { image: await decodeImage(page.image), line, span: { start: 0, end: Infinity } }
  return joinCharacters(await readWithDraft(input, models))
}

it.each([
  ["common English words", "The town was asleep when we passed the last house."],
  ["a number", "The town had 4087 people when we passed the last house."],
  ["a sign that the draft recognizer lacks", "The town was asleep + we passed the last house."],
  ["Chinese", "其实地上本没有路"],
])("reads %s", async (_, text) => {
  expect(await readLine(text)).toBe(text)
})

it.each([
  ["theoldmill", "the old mill"],
  ["the old mill", "the old mill"],
  ["the. old mill", "the. old mill"],
  ["then old mill", "then old mill"],
])("gives the replacement %s the spaces of the draft: %s", (replacedText, expected) => {
  const draft = createCharacters("the o1d mill")

  const result = keepOuterSpaces(draft, { start: 30, end: 80 }, createCharacters(replacedText))

  expect(joinCharacters(result)).toBe(expected)
})
