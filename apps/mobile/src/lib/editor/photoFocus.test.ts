import { expect, it } from "vitest"

import { getBlockWords } from "@/lib/notes/blockWords"
import {
  capturePage,
  createLibrary,
  listNotes,
  RESPONSES,
  runDueJobs,
} from "@/lib/split/test/markedPage"

import { getWordFocus } from "./photoFocus"

const IMAGES = ["first", "second"].map(id => ({ id, width: 1000, height: 2000 }))
const BOX = { y: 0.5, w: 0.1, h: 0.02 }
const WORDS = [
  { ...BOX, imageId: "first", x: 0.1, start: 2, end: 5 },
  { ...BOX, imageId: "first", x: 0.2, start: 5, end: 6 },
  { ...BOX, imageId: "second", x: 0.3, start: 16, end: 20 },
]

it.each([
  ["before the first word", 0, 0.1],
  ["inside a word", 4, 0.1],
  ["between two adjoining words", 5, 0.2],
  ["in typed text near the previous word", 8, 0.2],
  ["in typed text near the next word", 15, 0.3],
  ["after the last word", 30, 0.3],
])("finds the word for a caret %s", (_position, caret, expectedX) => {
  expect(getWordFocus(IMAGES, WORDS, caret, 20).bounds.x).toBe(expectedX)
})

it("names the photo that has the word", () => {
  expect(getWordFocus(IMAGES, WORDS, 17, 20).imageId).toBe("second")
})

it("scales the photo so that a line has the requested thickness", () => {
  expect(getWordFocus(IMAGES, WORDS, 4, 20).photoWidthPt).toBe(500)
})

it("returns null for a block without words", () => {
  expect(getWordFocus(IMAGES, [], 0, 20)).toBeNull()
})

it.each([
  ["a painted area", "mask"],
  ["selected words", "words"],
])("finds the word at the caret in the edited excerpt of %s", async (_name, source) => {
  const library = await createLibrary()
  await capturePage(library, source)
  await runDueJobs(library)
  const [note] = listNotes(library)
  const text = `He wrote: ${note.excerptText}`

  const { bounds } = getWordFocus(
    note.images,
    getBlockWords(note, "excerpt", text),
    text.indexOf("deep"),
    20
  )

  const { x, y } = RESPONSES.excerpt.words.find(
    word => word.start === note.excerptText.indexOf("deep")
  )
  expect(bounds).toMatchObject({ x: expect.closeTo(x), y })
})
