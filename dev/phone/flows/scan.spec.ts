import { expect } from "vitest"

import { test } from "../src/fixtures"
import { addBook, allowRecognition, EXCERPT_PATTERN, PHOTO_PATH } from "./steps"

async function openScanner(app, phone, backend) {
  phone.cameraScenePath = PHOTO_PATH
  await app.launch()
  await addBook(app)
  await allowRecognition(app, backend.url)
  await app.tap("Walden, 0 notes")
  await app.tap("Scan pages")
}

test("scan: two pages become notes with one detection each", async ({ app, phone, backend }) => {
  await openScanner(app, phone, backend)

  await app.tap("Take photo")
  await app.tap("Take photo")
  await app.tap("Done · 2")
  await app.tap("Use detected highlights for all")

  await app.waitForText("2 notes saved")
  await app.waitForText(EXCERPT_PATTERN)
  expect(backend.requests.filter(({ path }) => path === "/recognize/detect")).toHaveLength(2)
})

test("scan: a page is offered after a kill", async ({ app, phone, backend }) => {
  await openScanner(app, phone, backend)
  await app.tap("Take photo")

  await app.launch()

  await app.waitForText("Unsaved photo for “Walden”")
})

test("scan: a denied camera is explained", async ({ app, phone, backend }) => {
  phone.isCameraAllowed = false

  await openScanner(app, phone, backend)

  await app.waitForText("Margent can't use the camera")
})

test("scan: an ISBN barcode looks up the book", async ({ app, backend }) => {
  await app.launch()
  await allowRecognition(app, backend.url)
  await app.tap("Add book")
  await app.tap("Scan the barcode")

  await app.showBarcode("ean13", "9780691096124")

  await app.waitForText("2 matches from Open Library")
  expect(backend.requests).toContainEqual(
    expect.objectContaining({ query: { title: "9780691096124" } })
  )
})
