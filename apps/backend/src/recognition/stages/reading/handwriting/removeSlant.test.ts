import { expect, it } from "vitest"

import { removeSlant } from "./removeSlant"

const WIDTH = 80
const HEIGHT = 48

function createStrip(getLevel) {
  const data = Uint8Array.from({ length: 3 * WIDTH * HEIGHT }, (_, index) => {
    const pixelIndex = Math.floor(index / 3)
    return getLevel(pixelIndex % WIDTH, Math.floor(pixelIndex / WIDTH))
  })
  return { data, width: WIDTH, height: HEIGHT, channels: 3 } as const
}

function findDarkestColumn({ data, width }, row) {
  const levels = data.subarray(3 * row * width, 3 * (row + 1) * width)
  return levels.indexOf(Math.min(...levels)) / 3
}

it.each([-0.5, 0, 1])("turns a stroke with a slant of %d upright", slant => {
  const strip = createStrip((x, y) => {
    const distance = Math.abs(x - WIDTH / 2 + slant * (y - HEIGHT / 2))
    return Math.min(255, 60 * distance)
  })

  const uprightStrip = removeSlant(strip)

  const columnDifference = findDarkestColumn(uprightStrip, 4) - findDarkestColumn(uprightStrip, 44)
  expect(Math.abs(columnDifference)).toBeLessThanOrEqual(1)
})

it("returns blank paper unchanged", () => {
  const strip = createStrip(() => 230)

  expect(removeSlant(strip)).toEqual(strip)
})
