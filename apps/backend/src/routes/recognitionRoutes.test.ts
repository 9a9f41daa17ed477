import { describe, expect, it } from "vitest"

import { ImageDecodeError } from "../recognition/recognizer"
import { createBlankImage, createFakeRecognizer, matchError, startTestApp } from "../test/testApp"

const image = await createBlankImage().jpeg().toBuffer()
const mask = await createBlankImage().png().toBuffer()

describe("recognition routes", () => {
  it("returns the boxes, text and page number of a detection", async () => {
    const box = { x: 0.1, y: 0.2, w: 0.5, h: 0.03, text: "Simplify", passageIndex: 0 }
    const detection = { boxes: [box], text: "Simplify", pageNumber: 91 }
    const recognizer = createFakeRecognizer({ detectMarks: async () => detection })
    const { post } = await startTestApp({ recognizer })

    expect(await post("detect", { image })).toMatchObject({ status: 200, body: detection })
  })

  it("passes the image and the mask to the recognizer, in either part order", async () => {
    const { post, recognizer } = await startTestApp()

    const response = await post("excerpt", { mask, image })

    expect(response.body).toEqual({ text: "printed text" })
    expect(recognizer.recognizeExcerpt).toHaveBeenCalledWith(image, mask, expect.any(AbortSignal))
  })

  it("returns the print of a whole page", async () => {
    const { post, recognizer } = await startTestApp()

    const response = await post("page", { image })

    expect(response.body).toEqual({ text: "", words: [], sentences: [], hasUnreadableText: true })
    expect(recognizer.recognizePage).toHaveBeenCalledWith(image, expect.any(AbortSignal))
  })

  it.each(["zh", "en", "mixed"])("passes lang %s to the recognizer", async lang => {
    const { post, recognizer } = await startTestApp()

    const response = await post("thought", { image, lang })

    expect(response.body).toEqual({ text: "handwritten text" })
    expect(recognizer.recognizeThought).toHaveBeenCalledWith(image, lang, expect.any(AbortSignal))
  })

  it.each([
    ["image is missing, expected a file", "detect", { photo: image }],
    ["image is a text field, expected a file", "detect", { image: "page.jpg" }],
    ["image is missing, expected a file", "page", { photo: image }],
    ["mask is missing, expected a file", "excerpt", { image }],
    ["lang is missing, expected one of zh, en, mixed", "thought", { image }],
    ['lang is "fr", expected one of zh, en, mixed', "thought", { image, lang: "fr" }],
    ["lang is a file, expected one of zh, en, mixed", "thought", { image, lang: image }],
  ])("returns 400: %s", async (message, endpoint, fields) => {
    const { post } = await startTestApp()

    expect(await post(endpoint, fields)).toMatchObject(matchError(400, "invalid_request", message))
  })

  it("returns 400 when the pixel data cannot be decoded", async () => {
    const error = new ImageDecodeError("mask")
    const recognizer = createFakeRecognizer({ recognizeExcerpt: () => Promise.reject(error) })
    const { post } = await startTestApp({ recognizer })

    const response = await post("excerpt", { image, mask })

    expect(response).toMatchObject(matchError(400, "invalid_image", error.message))
  })

  it("returns 500 without the message of an unexpected error", async () => {
    const recognizer = createFakeRecognizer({ detectMarks: () => Promise.reject(new Error("x")) })
    const { post } = await startTestApp({ recognizer })

    expect(await post("detect", { image })).toMatchObject(
      matchError(500, "internal_error", "the server failed to process the request")
    )
  })
})
