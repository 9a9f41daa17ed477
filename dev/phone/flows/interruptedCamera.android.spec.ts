import { readdirSync } from "node:fs"
import { join } from "node:path"

import { describe, expect } from "vitest"

import { test } from "../src/fixtures"
import { addBook, addTypedNote, PHOTO_PATH } from "./steps"

describe.each([
  ["the process is killed", app => app.launch()],
  ["only the activity is destroyed", app => app.recreateSurface()],
])("when %s behind the camera", (_description, restartApp) => {
  async function interruptCamera(app, phone, buttonLabel, photoPath) {
    phone.keepsCameraOpen = true
    await app.tap(buttonLabel)
    phone.closeCamera(photoPath)
    await restartApp(app)
  }

  test("a page opens on Mask", async ({ app, phone }) => {
    await app.launch()
    await addBook(app)
    await app.tap(/^Capture/)

    await interruptCamera(app, phone, "Not now", PHOTO_PATH)

    await app.waitForText("Photo of the page")
  })

  test("an added photo joins its note", async ({ app, phone }) => {
    await app.launch()
    await addTypedNote(app)
    await app.tap("Add photo")

    await interruptCamera(app, phone, "Take a photo", PHOTO_PATH)

    await app.waitForText("Photo of the page")
    await app.waitForText("Simplify.")
  })

  test("a cover returns to the form with the typed title", async ({ app, phone }) => {
    await app.launch()
    await app.tap("Add book")
    await app.typeText("Title", "Walden")

    await interruptCamera(app, phone, "Take a photo", PHOTO_PATH)
    await app.tap("Save")

    await app.waitForText("Walden, 0 notes")
    expect(readdirSync(join(phone.documentDirectory, "covers"))).toHaveLength(1)
  })

  test("Capture works again after the camera was canceled", async ({ app, phone }) => {
    await app.launch()
    await addBook(app)
    await app.tap(/^Capture/)
    await interruptCamera(app, phone, "Not now", null)

    phone.pickerResults.push([PHOTO_PATH])
    await app.tap(/^Capture/)

    await app.waitForText("Photo of the page")
  })
})
