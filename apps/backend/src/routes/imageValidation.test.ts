import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { createBlankImage, matchError, startTestApp } from "../test/testApp"
import { assertSameAspectRatio } from "./imageValidation"

const image = await createBlankImage(150, 200).jpeg().toBuffer()

describe("image validation", () => {
  it.each(["jpeg", "png", "webp"])("accepts %s", async format => {
    const { post } = await startTestApp()
    const file = await createBlankImage().toFormat(format).toBuffer()

    expect((await post("detect", { image: file })).status).toBe(200)
  })

  it.each([
    ["text", () => Buffer.from("Call me Ishmael.")],
    ["SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["GIF", () => createBlankImage().gif().toBuffer()],
    ["TIFF", () => createBlankImage().tiff().toBuffer()],
    ["AVIF", () => createBlankImage().avif().toBuffer()],
  ])("returns 415 for %s", async (_format, createFile) => {
    const { post } = await startTestApp()

    expect(await post("detect", { image: await createFile() })).toMatchObject(
      matchError(415, "unsupported_image_format", "image is not a JPEG, PNG or WebP file")
    )
  })

  it("returns 400 for an empty file", async () => {
    const { post } = await startTestApp()

    expect(await post("excerpt", { image, mask: Buffer.alloc(0) })).toMatchObject(
      matchError(400, "invalid_image", "mask is an empty file")
    )
  })

  it("returns 400 for a truncated header", async () => {
    const { post } = await startTestApp()

    expect(await post("detect", { image: image.subarray(0, 40) })).toMatchObject(
      matchError(400, "invalid_image", "image is truncated or corrupt and cannot be decoded")
    )
  })

  it("returns 413 past the pixel limit without calling the recognizer", async () => {
    const { post, recognizer } = await startTestApp({ environment: { MAX_IMAGE_PIXELS: "29999" } })

    expect(await post("detect", { image })).toMatchObject(
      matchError(413, "too_many_pixels", "image is 150x200 and exceeds the limit of 29999 pixels")
    )
    expect(recognizer.detectMarks).not.toHaveBeenCalled()
  })
})

describe("mask validation", () => {
  it("returns 400 for another aspect ratio", async () => {
    const { post } = await startTestApp()
    const mask = await createBlankImage(80, 60).png().toBuffer()

    expect(await post("excerpt", { image, mask })).toMatchObject(
      matchError(400, "mask_mismatch", "mask is 80x60, expected the aspect ratio of image 150x200")
    )
  })

  it("compares with the image's size after EXIF orientation", async () => {
    const { post } = await startTestApp()
    const rotatedImage = createBlankImage(200, 150).withMetadata({ orientation: 6 })
    const mask = await createBlankImage(150, 200).png().toBuffer()

    const response = await post("excerpt", { image: await rotatedImage.jpeg().toBuffer(), mask })

    expect(response.status).toBe(200)
  })

  it("accepts the image's size at any scale", () => {
    const edgeLength = fc.integer({ min: 10, max: 4000 })
    const scale = fc.double({ min: 0.1, max: 3, noNaN: true })
    fc.assert(
      fc.property(edgeLength, edgeLength, scale, (width, height, factor) => {
        const mask = { width: Math.round(width * factor), height: Math.round(height * factor) }
        expect(() => assertSameAspectRatio(mask, { width, height })).not.toThrow()
      })
    )
  })
})
