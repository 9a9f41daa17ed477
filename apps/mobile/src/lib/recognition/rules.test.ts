import { describe, expect, it } from "vitest"

import { getResultText, getRetryDelayMs, resolveRecognitionResult } from "./rules"

const BLOCK = { text: "Old", status: "processing", draft: null, suggestion: null, isEdited: false }

describe("getRetryDelayMs", () => {
  it.each(["unreachable", "timeout", "serverError"])("allows three retries after %s", reason => {
    const delays = [0, 1, 2, 3].map(attempts => getRetryDelayMs(attempts, reason))
    expect(delays).toEqual([5000, 30_000, 120_000, null])
  })

  it.each(["invalidInput", "rateLimited", "refused", "missingFile"])(
    "allows no retry after %s",
    reason => expect(getRetryDelayMs(0, reason)).toBeNull()
  )
})

describe("resolveRecognitionResult", () => {
  it.each([
    ["replaces the text of an unedited block", {}, "New", { text: "New", suggestion: null }],
    ["suggests for an edited block", { isEdited: true }, "New", { text: "Old", suggestion: "New" }],
    [
      "fills an empty edited block",
      { text: "", isEdited: true },
      "New",
      { text: "New", suggestion: null },
    ],
    ["fills a block of white space", { text: " \n", isEdited: true }, "New", { text: "New" }],
    ["suggests beside a draft", { draft: "Typed" }, "New", { draft: "Typed", suggestion: "New" }],
    ["does not suggest the same text", { isEdited: true }, "Old", { suggestion: null }],
    ["keeps the text for an empty result", {}, " \n", { text: "Old", isResultEmpty: true }],
    ["drops an outdated suggestion", { suggestion: "Outdated" }, "", { suggestion: null }],
  ])("%s", (_, values, resultText, expected) => {
    const block = { ...BLOCK, ...values }
    const changes = resolveRecognitionResult(block, "excerpt", [{ text: resultText }])
    expect({ ...block, ...changes }).toMatchObject({ status: "done", ...expected })
  })
})

it("getResultText joins the boxes' texts if the response has no text", () => {
  expect(getResultText({ boxes: [{ text: "First" }, { text: "Second" }] })).toBe("First\nSecond")
})
