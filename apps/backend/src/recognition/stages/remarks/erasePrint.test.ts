import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { erasePrint, INK_IMAGE_LONG_EDGE_PX } from "./erasePrint"

const WIDTH = INK_IMAGE_LONG_EDGE_PX
const HEIGHT = 64
const PRINT_ROW = 12
const PENCIL_ROW = 50

async function getErasedLevel(row) {
  const data = new Uint8Array(3 * WIDTH * HEIGHT).fill(150)
  data.fill(20, 3 * WIDTH * PRINT_ROW, 3 * WIDTH * (PRINT_ROW + 1))
  data.fill(115, 3 * WIDTH * PENCIL_ROW, 3 * WIDTH * (PENCIL_ROW + 1))
  const inkImage = await erasePrint({
    image: { data, width: WIDTH, height: HEIGHT, channels: 3 },
    printedLines: [createLine({ left: 0, right: WIDTH, y: PRINT_ROW })],
  })
  return inkImage.data[3 * (row * WIDTH + WIDTH / 2)]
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
