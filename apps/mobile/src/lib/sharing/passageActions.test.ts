import { createTestLibrary } from "@test/createTestLibrary"
import { describe, expect, it } from "vitest"

import { useToastStore } from "@/lib/feedback/toast"

import { copyPassage, sharePassageImage } from "./passageActions"

const PASSAGE = {
  text: "Either way.",
  thought: "",
  title: "Either/Or",
  author: null,
  page: null,
  lastPage: null,
}
const CARD = { view: null, size: { width: 360, height: 450 } }

describe("sharePassageImage", () => {
  it("shares a PNG that is named after the book and has the card's proportions", async () => {
    const library = await createTestLibrary()

    await sharePassageImage(library, PASSAGE, CARD)

    const [{ name, mimeType, bytes }] = library.controls.sharing.sharedFiles
    expect({ name, mimeType }).toEqual({ name: "Either Or.png", mimeType: "image/png" })
    expect(JSON.parse(new TextDecoder().decode(bytes))).toEqual({ width: 1080, height: 1350 })
  })

  it("leaves no file once the receiving app has read the image", async () => {
    const library = await createTestLibrary()

    await sharePassageImage(library, PASSAGE, CARD)

    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })

  it("explains a full disk and leaves no file", async () => {
    const library = await createTestLibrary()
    library.controls.files.failWritesAfter(0)

    await sharePassageImage(library, PASSAGE, CARD)

    expect(useToastStore.getState().toast.message).toMatch(/^The image couldn't be shared/)
    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })
})

it("explains a clipboard that refuses the text", async () => {
  const library = await createTestLibrary()
  library.controls.sharing.isClipboardFailing = true

  expect(await copyPassage(library, PASSAGE)).toBe(false)
  expect(useToastStore.getState().toast.kind).toBe("error")
})
