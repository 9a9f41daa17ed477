import sharp from "sharp"
import { expect, it } from "vitest"

import { decodeImage, decodeMask } from "./decodeImage"

function createImage(background, { width = 4, height = 2 } = {}) {
  return sharp({ create: { width, height, channels: 4, background } })
}

it.each([
  ["grey", createImage("white").removeAlpha().toColourspace("b-w").png()],
  ["CMYK", createImage("white").removeAlpha().toColourspace("cmyk").jpeg()],
  ["16-bit", createImage("white").toColourspace("rgb16").png()],
  ["transparent", createImage("#00000000").png()],
])("decodes a white %s image to 8-bit RGB", async (_, pipeline) => {
  const { data } = await decodeImage(await pipeline.toBuffer())

  expect([...data].map(value => value > 245)).toEqual(Array(4 * 2 * 3).fill(true))
})

it("applies the EXIF orientation", async () => {
  const file = await createImage("white").withMetadata({ orientation: 6 }).jpeg().toBuffer()

  expect(await decodeImage(file)).toMatchObject({ width: 2, height: 4 })
})

it("reduces a large photo to the edge limit", async () => {
  const file = await createImage("white", { width: 4000, height: 100 }).png().toBuffer()

  const { width, height } = await decodeImage(file)

  expect([width, height]).toEqual([2000, 50])
})

it.each([
  ["white", 255],
  ["black", 0],
  ["#ffffff00", 0],
])("decodes a %s mask to %i", async (color, expected) => {
  const { data } = await decodeMask(await createImage(color).png().toBuffer())

  expect([...data]).toEqual(Array(8).fill(expected))
})

it("decodes a mask with one channel", async () => {
  const file = await createImage("white").removeAlpha().toColourspace("b-w").png().toBuffer()

  expect([...(await decodeMask(file)).data]).toEqual(Array(8).fill(255))
})

it("names the mask when it is corrupt", async () => {
  await expect(decodeMask(Buffer.from("no image"))).rejects.toMatchObject({ fieldName: "mask" })
})

it("keeps the decoder's error as the cause", async () => {
  await expect(decodeImage(Buffer.from("no image"))).rejects.toMatchObject({
    cause: { message: expect.stringContaining("unsupported image format") },
  })
})
