import { hasStandardModels, testModelSet } from "@margent/dev-backend/testModelSet"
import { FONTS, setFont } from "@margent/samples/fonts"
import { generatePage } from "@margent/samples/generatePage"
import { LINE_BREAK, SOFT_HYPHEN } from "@margent/samples/typeset"
import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { createRecognizer } from "../createRecognizer"

const SMALL_PAGE = { width: 1000, height: 480, fontSize: 32, lineHeight: 1.5 }
const PROSE =
  "The ferry left at dawn, and the town was still asleep when we passed the last of its mills and came out on the lake."

let recognizer

beforeAll(async () => {
  recognizer = await createRecognizer({ modelSet: testModelSet, threadCount: 1 })
})
afterAll(() => recognizer.close())

async function readPage(text, options = {}) {
  const page = await generatePage({ ...SMALL_PAGE, text, ...options })
  return recognizer.recognizePage(page.image)
}

function getFlaggedWords({ text, words }) {
  return words.filter(word => word.isLowConfidence).map(({ start, end }) => text.slice(start, end))
}

describe("text as printed", () => {
  it.each([
    ["double quotation marks", "“I’ll go,” she said. “It isn’t far.”"],
    ["single quotation marks", "‘We leave at noon,’ he said. ‘I know.’"],
    ["dashes", "It was counted – and lost—in 1914–18, a well-known fact."],
    ["ellipses", "Only the wind… It rose . . . and fell."],
    ["Chinese dashes and ellipses", "这就是故乡——如果还在……我没有回答……"],
  ])("keeps %s", async (_, text) => {
    expect((await readPage(text)).text).toBe(text)
  })

  it.each([
    [
      "verse",
      "The rain is raining all around,\nIt falls on field and tree,\nAnd on the ships at sea.",
    ],
    ["a list", "• Bring a warm coat\n• Leave before noon\n• Lock the gate"],
  ])("keeps the lines of %s", async (_, text) => {
    expect((await readPage(`${PROSE}\n${text}`)).text).toBe(`${PROSE}\n\n${text}`)
  })

  it("leaves out note numbers", async () => {
    const { text } = await readPage("They met a group of 400⁸ near the river.²¹ Most left.")

    expect(text).toBe("They met a group of 400 near the river. Most left.")
  })

  it("leaves out a note number above an underline that touches descenders", async () => {
    const text = "Wages fell by 30⁹ in a year, and the people grew angry."
    const marks = [{ kind: "underline", text, color: "#202020", drift: 0 }]

    expect((await readPage(text, { marks })).text).toContain("30 in a year")
  })

  it.each([2, 3])("joins a drop cap of %i lines to its word", async dropCapLineCount => {
    const text = `${PROSE} ${PROSE}`

    expect((await readPage(text, { dropCapLineCount })).text).toBe(text)
  })

  it("keeps a short line below a drop cap after the lines beside it", async () => {
    const lines = [
      "Many years later they built the bridge",
      "again in stone, and the old ferryman",
      "went to the town and never saw the",
      "river any more.",
    ]
    const { text } = await readPage(lines.join(LINE_BREAK), { dropCapLineCount: 3 })

    expect(text).toMatch(/^Many years .+ saw the river any more\.$/)
  })

  it("reads old-style numerals", async () => {
    const text = "In 1910 I saw 11 wells, and 0.5 of them were dry."

    expect((await readPage(text, { font: FONTS.garamond })).text).toBe(text)
  })

  it("reads light text on a dark page", async () => {
    expect((await readPage(PROSE, { inkColor: "#ddd", paperColor: "#222" })).text).toBe(PROSE)
  })

  it("flags both parts of a French word that a line end divides", async () => {
    const result = await readPage(
      `Il est sorti de la maison main${SOFT_HYPHEN}${LINE_BREAK}tenant que le jour tombe.`
    )

    expect(result.text).toContain("maintenant")
    expect(getFlaggedWords(result)).toEqual(expect.arrayContaining(["main", "tenant"]))
  })

  it("returns a Roman page number as a label", async () => {
    const drawOverlay = context => {
      setFont(context, FONTS.literata, 26, "xiv")
      context.fillText("xiv", 480, 440)
    }
    const { image } = await generatePage({ ...SMALL_PAGE, text: PROSE, drawOverlay })

    expect(await recognizer.detectMarks(image)).toMatchObject({
      pageLabel: "xiv",
      pageNumber: null,
    })
  })
})

describe.runIf(hasStandardModels)("text that only the standard models tell", () => {
  it.each([
    ["straight quotation marks", `"It's late," he said. "I can't stay."`, FONTS.literata],
    ["straight apostrophes", "It isn't far to the miller's house.", FONTS.literata],
    ["curly apostrophes", "It isn’t far to the miller’s house.", FONTS.sourceSans],
    ["German quotation marks", "„Das ist nicht weit“, sagte er. „Wir gehen.“", FONTS.literata],
    ["an exponent", "The field has 10⁴ stones on 30 m² of ground.", FONTS.literata],
    ["an italic h", "He heard the hounds behind the hills.", FONTS.garamondItalic],
    [
      "kana whose curves resemble handwriting",
      "まだ名前のない花がさいている。",
      FONTS.chineseSerif,
    ],
    [
      "kana across a line end",
      `読書とは、町をひとりで歩くよう${LINE_BREAK}なものだと先生は言った。`,
      FONTS.chineseKai,
    ],
  ])("keeps %s", async (_, text, font) => {
    expect((await readPage(text, { font })).text).toBe(text.replace(LINE_BREAK, ""))
  })

  it("keeps Traditional characters that the fast recognizer lacks", async () => {
    const text = "從這裡到那邊，總共較遠；請讓我說說這隻船的資料。"

    expect((await readPage(text, { font: FONTS.chineseSerif })).text).toBe(text)
  })

  it("flags a Greek word", async () => {
    const result = await readPage("They called it λόγος and meant reason.")

    expect(getFlaggedWords(result)).toEqual([expect.stringMatching(/^λ/)])
  })

  it.each([
    ["Russian", "Книга учит нас смотреть на мир чужими глазами.", FONTS.literata],
    ["Korean", "책은 우리를 먼 곳으로 데려다 주는 작은 배와 같다.", FONTS.korean],
  ])("reports %s as unreadable", async (_, text, font) => {
    const result = await readPage(text, { font })

    expect(result).toMatchObject({ text: "", hasUnreadableText: true })
  })
})
