import { expect, it } from "vitest"

import { joinCharacters } from "../../../language/characterClasses"
import { createCharacters } from "../../../test/fixtures"
import { replaceSpan } from "./replaceSpan"

it.each([-7, 0, 7])("replaces only the span when the readings differ by %i pixels", shift => {
  const rereading = createCharacters("走的人多了").map(character => ({
    ...character,
    start: character.start + shift,
    end: character.end + shift,
  }))

  const result = replaceSpan(createCharacters("走的入多了"), { start: 20, end: 30 }, rereading, 27)

  expect(joinCharacters(result)).toBe("走的人多了")
})

it("keeps a comma that the second reading skipped", () => {
  const characters = createCharacters("有路，走的")

  const result = replaceSpan(characters, { start: 0, end: 50 }, characters.toSpliced(2, 1), 10)

  expect(joinCharacters(result)).toBe("有路，走的")
})

it("keeps a comma that the second reading took for a dot", () => {
  const characters = createCharacters("有路，走的")

  const result = replaceSpan(characters, { start: 0, end: 50 }, createCharacters("有路·走的"), 10)

  expect(joinCharacters(result)).toBe("有路，走的")
})
