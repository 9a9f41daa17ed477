import { expect, it } from "vitest"

import { joinCharacters } from "../../language/characterClasses"
import { createCharacters } from "../../test/fixtures"
import { preferChineseWords } from "./preferChineseWords"

it("takes the alternative of a low-confidence character that completes a word", () => {
  const characters = createCharacters("再来的时侯", {
    4: { confidence: 0.6, candidates: [{ text: "候" }] },
  })

  expect(joinCharacters(preferChineseWords(characters, "", ""))).toBe("再来的时候")
})

it("completes a word that starts on the previous line", () => {
  const characters = createCharacters("晴里", {
    0: { confidence: 0.6, candidates: [{ text: "睛" }] },
  })

  expect(joinCharacters(preferChineseWords(characters, "他的眼", ""))).toBe("睛里")
})

it("keeps a confident character that forms no word", () => {
  const characters = createCharacters("眼晴", {
    1: { confidence: 0.95, candidates: [{ text: "睛" }] },
  })

  expect(joinCharacters(preferChineseWords(characters, "", ""))).toBe("眼晴")
})

it("keeps a printed variant form that the dictionary lacks", () => {
  const characters = createCharacters("作爲", {
    1: { confidence: 0.6, candidates: [{ text: "為" }] },
  })

  expect(joinCharacters(preferChineseWords(characters, "", ""))).toBe("作爲")
})
