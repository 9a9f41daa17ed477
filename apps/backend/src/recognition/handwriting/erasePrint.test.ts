import { expect, it } from "vitest"

import { createLine } from "../test/fixtures"
import { erasePrint } from "./erasePrint"

const SIZE = 64
const PRINT_ROW = 12
const PENCIL_ROW = 50

async function getErasedLevel(row) {
  const data = new Uint8Array(3 * SIZE * SIZE).fill(150)
  data.fill(20, 3 * SIZE * PRINT_ROW, 3 * SIZE * (PRINT_ROW + 1))
  data.fill(115, 3 * SIZE * PENCIL_ROW, 3 * SIZE * (PENCIL_ROW + 1))
  const inkImage = await erasePrint({
    image: { data, width: SIZE, height: SIZE, channels: 3 },
    printedLines: [createLine({ left: 0, right: SIZE, y: PRINT_ROW })],
  })
  return inkImage.data[3 * (row * SIZE + SIZE / 2)]
}

it("erases a printed line", async () => {
  expect(await getErasedLevel(PRINT_ROW)).toBe(255)
})

it("whitens dim paper", async () => {
  expect(await getErasedLevel(PENCIL_ROW - 10)).toBe(255)
})

it("darkens a pencil stroke", async () => {
  expect(await getErasedLevel(PENCIL_ROW)).toBeLessThan(90)
})
