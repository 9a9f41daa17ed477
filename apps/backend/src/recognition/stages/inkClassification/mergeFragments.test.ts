import fc from "fast-check"
import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { mergeFragments } from "./mergeFragments"

function getMergedRanges(placements, isInMixedLine = false) {
  const fragments = placements.map(([left, right, y]) => ({
    ...createLine({ left, right, y }),
    isInMixedLine,
  }))
  return mergeFragments(fragments).map(({ centerline }) =>
    [centerline[0].x, centerline.at(-1).x].map(Math.round)
  )
}

it("joins the separately detected words of one line", () => {
  const words = [
    [100, 160, 50],
    [190, 400, 50],
    [430, 500, 50],
  ]

  expect(getMergedRanges(words)).toEqual([[100, 500]])
})

it("keeps one of two detections of the same line", () => {
  expect(
    getMergedRanges([
      [110, 390, 53],
      [100, 400, 50],
    ])
  ).toEqual([[100, 400]])
})

it("keeps adjacent rows apart", () => {
  expect(
    getMergedRanges([
      [100, 400, 50],
      [100, 300, 75],
    ])
  ).toHaveLength(2)
})

it("does not bridge the print between two filled blanks", () => {
  expect(
    getMergedRanges(
      [
        [100, 200, 50],
        [230, 300, 50],
      ],
      true
    )
  ).toHaveLength(2)
})

it("keeps two notes apart that meet at an angle", () => {
  const slantedNote = {
    centerline: [
      { x: 410, y: 90 },
      { x: 680, y: 10 },
    ],
    height: 30,
  }

  expect(mergeFragments([createLine({ left: 0, right: 400, y: 50 }), slantedNote])).toHaveLength(2)
})

it("keeps the highest evidence of the merged fragments", () => {
  const [line] = mergeFragments([
    { ...createLine({ left: 100, right: 400, y: 50 }), evidence: 5 },
    { ...createLine({ left: 100, right: 300, y: 50 }), evidence: 30 },
  ])

  expect(line.evidence).toBe(30)
})

it("returns finite coordinates for any fragments", () => {
  const placement = fc
    .tuple(fc.nat(300), fc.integer({ min: 10, max: 200 }), fc.nat(60))
    .map(([left, length, y]) => [left, left + length, y])
  fc.assert(
    fc.property(fc.array(placement), placements => {
      expect(getMergedRanges(placements).flat().every(Number.isFinite)).toBe(true)
    })
  )
})
