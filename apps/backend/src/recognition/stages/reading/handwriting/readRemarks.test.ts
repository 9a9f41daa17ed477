import { testModelSet } from "@margent/dev-backend/testModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { describe, expect, it } from "vitest"

import { reverseLine } from "../../../geometry/textLine"
import { decodeImage } from "../../../image/decodeImage"
import { createModels } from "../../../runtime/models"
import { createCharacters } from "../../../test/fixtures"
import { orientRows } from "./orientRows"
import { isLegible, readRemarks, selectPassesToReread } from "./readRemarks"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const models = createModels(testModelSet, 1)
const runner = { run: async (task, input) => task.execute(input, models) }

/** Returns a page with `text` written in its middle, and the line that covers it. */
async function drawNote(text, style = {}) {
  const note = { text, position: { x: 0.5, y: 0.5 }, rotationDegrees: 0, fontSize: 48, ...style }
  const page = await generatePage({ text: "Walden", width: 800, height: 600, notes: [note] })
  const centerline = [260, 540].map(x => {
    const point = page.projectPoint({ x, y: 300 })
    return { x: 800 * point.x, y: 600 * point.y }
  })
  return { image: await decodeImage(page.image), line: { centerline, height: 56 } }
}

async function readNote({ image, line }, language = "mixed") {
  const [[reading]] = await readRemarks({ image, remarks: [[line]], language }, runner)
  return reading
}

describe("readRemarks", () => {
  it.each([
    ["pen", "Ask about this", {}],
    ["faint pencil", "Ask about this", { color: "#c9c6c0" }],
    ["Chinese", "我不同意", {}],
  ])("reads a note in %s", async (_, text, style) => {
    expect((await readNote(await drawNote(text, style))).text).toBe(text)
  })

  it("reads a row that is much taller than its letters", async () => {
    const { image, line } = await drawNote("Ask about this little point", { fontSize: 24 })

    expect((await readNote({ image, line })).text).toBe("Ask about this little point")
  })

  it("yields no Han character when the language is English", async () => {
    expect((await readNote(await drawNote("我不同意"), "en")).text).not.toMatch(/\p{Script=Han}/u)
  })

  it("finds nothing legible on blank paper", async () => {
    expect(isLegible(await readNote(await drawNote(" ")))).toBe(false)
  })
})

describe.each(["Ask about this", "我不同意"])("orientRows for %s", text => {
  it("keeps an upright row", async () => {
    const { image, line } = await drawNote(text)

    expect(await orientRows({ image, language: "mixed" }, [line], runner)).toEqual([line])
  })

  it("turns the row of a note that is upside down", async () => {
    const { image, line } = await drawNote(text, { rotationDegrees: 180 })

    expect(await orientRows({ image, language: "mixed" }, [line], runner)).toEqual([
      reverseLine(line),
    ])
  })
})

describe("selectPassesToReread", () => {
  const { maxAccurateStepCount } = HANDWRITING_THRESHOLDS.readRemarks

  function createPass(confidence, stepCount) {
    return { characters: createCharacters("a", { 0: { confidence } }), steps: Array(stepCount) }
  }

  it("selects every row of a few notes", () => {
    expect(selectPassesToReread([createPass(0.7, 40), createPass(0.5, 40)])).toHaveLength(2)
  })

  it("selects the least confident rows of a page that exceeds the budget", () => {
    const passes = [0.7, 0.5, 0.8, 0.6].map(value => createPass(value, maxAccurateStepCount / 2))

    expect(selectPassesToReread(passes)).toEqual([passes[1], passes[3]])
  })
})
