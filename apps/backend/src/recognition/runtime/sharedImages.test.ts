import { expect, it } from "vitest"

import { createSharedImages } from "./sharedImages"

const image = { data: Uint8Array.of(7, 8, 9), width: 1, height: 1, channels: 3 }

it("gives all tasks of a request one copy of an image", () => {
  const sharedImages = createSharedImages([])

  expect(sharedImages.share({ image }).image.data).toBe(sharedImages.share({ image }).image.data)
})

it("shares the image of a page", () => {
  const { page } = createSharedImages([]).share({ page: { image, lines: [] } })

  expect(page.image.data.buffer).toBeInstanceOf(SharedArrayBuffer)
})

it("erases the pixels on release", () => {
  const sharedImages = createSharedImages([])
  const { data } = sharedImages.share({ image }).image

  sharedImages.release()

  expect([...data]).toEqual([0, 0, 0])
})

it("reuses a released buffer for the next request", () => {
  const freeBuffers = []
  const firstRequest = createSharedImages(freeBuffers)
  const { buffer } = firstRequest.share({ image }).image.data

  firstRequest.release()

  expect(createSharedImages(freeBuffers).share({ image }).image.data.buffer === buffer).toBe(true)
})

it("keeps the buffer of a photo for the next photo", () => {
  const freeBuffers = []
  const photoRequest = createSharedImages(freeBuffers)
  photoRequest.share({ image: { data: new Uint8Array(1500 * 2000 * 3) } })
  photoRequest.release()

  createSharedImages(freeBuffers).share({ image })

  expect(freeBuffers).toHaveLength(1)
})
