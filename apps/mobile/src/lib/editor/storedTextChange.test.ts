import { describe, expect, it } from "vitest"

import { shouldShowStoredText } from "./storedTextChange"

describe("shouldShowStoredText", () => {
  it.each`
    situation                                        | fieldText   | previousStoredText | storedText  | expected
    ${"a first result for an untouched field"}       | ${""}       | ${""}              | ${"result"} | ${true}
    ${"a re-run's result for an untouched field"}    | ${"old"}    | ${"old"}           | ${"result"} | ${true}
    ${"a result while the reader types"}             | ${"typed"}  | ${""}              | ${"result"} | ${false}
    ${"a result during pinyin composition"}          | ${"读 shu"} | ${"读"}            | ${"读书"}   | ${false}
    ${"a result after the reader cleared the field"} | ${""}       | ${"old"}           | ${"result"} | ${false}
    ${"a result after the reader added a space"}     | ${"old "}   | ${"old"}           | ${"result"} | ${false}
    ${"the reader's own save"}                       | ${"typed"}  | ${"old"}           | ${"typed"}  | ${false}
    ${"a save followed by a keystroke"}              | ${"typed!"} | ${"old"}           | ${"typed"}  | ${false}
    ${"unchanged stored text"}                       | ${"old"}    | ${"old"}           | ${"old"}    | ${false}
  `("returns $expected for $situation", ({ expected, ...change }) => {
    expect(shouldShowStoredText(change)).toBe(expected)
  })
})
