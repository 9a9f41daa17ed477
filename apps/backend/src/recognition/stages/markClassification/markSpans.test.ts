import { describe, expect, it } from "vitest"

import { type MarkSpan, type MarkStep, removeUnconfirmedSpans, segmentMarks } from "./markSpans"

const STEPS_BY_SYMBOL: Record<string, Partial<MarkStep>> = {
  ".": { none: 1 },
  H: { highlight: 1 },
  U: { underline: 1 },
  u: { underline: 0.85, none: 0.15 },
  "?": { underline: 0.4, none: 0.6 },
  R: { rule: 1 },
}

function segmentPattern(pattern: string) {
  const emptyStep = { none: 0, highlight: 0, underline: 0, farUnderline: 0, rule: 0 }
  return segmentMarks([...pattern].map(symbol => ({ ...emptyStep, ...STEPS_BY_SYMBOL[symbol] })))
}

describe("segmentMarks", () => {
  it("returns each run with its kind", () => {
    expect(segmentPattern(".HHHHHHHH.....UUUUUUUU")).toMatchObject([
      { start: 1, end: 9, kind: "highlight" },
      { start: 14, end: 22, kind: "underline" },
    ])
  })

  it("joins a stroke across a short gap", () => {
    expect(segmentPattern("UUUU..UUUU")).toMatchObject([{ start: 0, end: 10 }])
  })

  it("joins a stroke across a long but low-confidence gap", () => {
    expect(segmentPattern("UUUU????????UUUU")).toMatchObject([{ start: 0, end: 16 }])
  })

  it("drops a run shorter than a character", () => {
    expect(segmentPattern("...HH...")).toEqual([])
  })

  it("drops an underline that continues as a printed rule", () => {
    expect(segmentPattern("UUUUUUUUUUUURRRRRRRR")).toEqual([])
  })

  it("keeps an underline that ends in the margin", () => {
    expect(segmentPattern("..UUUUUUUUUUUURRRRRR..")).toMatchObject([{ start: 2, end: 20 }])
  })

  it("reports color that runs on through the margin as uncertain", () => {
    expect(segmentPattern("....HHHHHHHHHH")).toMatchObject([{ isCertain: false }])
  })

  it("reports a clear stroke with two ends as certain", () => {
    expect(segmentPattern(".HHHHHHHHHH.")).toMatchObject([{ isCertain: true }])
  })

  it("reports a run of low probability as uncertain", () => {
    expect(segmentPattern(".uuuuuuuuuu.")).toMatchObject([{ isCertain: false }])
  })
})

describe("removeUnconfirmedSpans", () => {
  const lowConfidenceSpan: MarkSpan = {
    start: 0,
    end: 9,
    kind: "underline",
    isCertain: false,
    isFar: false,
  }

  it("keeps a low-confidence span beside a certain one of its kind", () => {
    const spansByLine = [[lowConfidenceSpan], [{ ...lowConfidenceSpan, isCertain: true }]]
    expect(removeUnconfirmedSpans(spansByLine)).toEqual(spansByLine)
  })

  it("removes a low-confidence underline from a highlighted page", () => {
    const highlight: MarkSpan = { ...lowConfidenceSpan, kind: "highlight", isCertain: true }
    expect(removeUnconfirmedSpans([[lowConfidenceSpan], [highlight]])).toEqual([[], [highlight]])
  })
})
