// Steps that several flows share.
import { readSamplePage } from "@margent/samples/samplePages"

import type { AppDriver } from "../src/appDriver"
import type { Phone } from "../src/phone"

export const PHOTO_PATH = readSamplePage("english-highlight").path
// The stand-in backend's answers for any photo.
export const EXCERPT_PATTERN = /I went to the woods/
export const THOUGHT_PATTERN = /What is essential for me\?/

/** Starts and ends on the bookshelf. */
export async function addBook(app: AppDriver, title = "Walden"): Promise<void> {
  await app.tap("Add book")
  await app.typeText("Title", title)
  await app.tap("Save")
  await app.waitForText(`${title}, 0 notes`)
}

/** Starts on any tab and ends on the bookshelf. */
export async function allowRecognition(app: AppDriver, serverUrl: string): Promise<void> {
  await app.tap("Settings")
  await app.setSwitch("Recognize text in photos", true)
  await app.tap("Set up a server")
  await app.typeText("Server address", serverUrl)
  await app.tap("Save")
  await app.tap("Allow recognition")
  await app.tap("Bookshelf")
}

/** Launches a new app, sets it up and photographs a page. Ends on the Mask screen. */
export async function captureFirstPage(
  app: AppDriver,
  phone: Phone,
  serverUrl: string,
  photoPath = PHOTO_PATH
): Promise<void> {
  await app.launch()
  await addBook(app)
  await allowRecognition(app, serverUrl)
  phone.pickerResults.push([photoPath])
  await app.tap(/^Capture/)
  await app.waitForText(/^2 passages found/)
}

/** Launches a new app and turns a photo into a recognized note. Ends on its book. */
export async function createFirstNote(
  app: AppDriver,
  phone: Phone,
  serverUrl: string
): Promise<void> {
  await captureFirstPage(app, phone, serverUrl)
  await app.tap("Confirm")
  await app.waitForText(EXCERPT_PATTERN)
  await app.waitForText(THOUGHT_PATTERN)
}

/** Starts on the empty bookshelf, and ends in the editor of a note without a photo. */
export async function addTypedNote(app: AppDriver): Promise<void> {
  await addBook(app)
  await app.tap("Walden, 0 notes")
  await app.tap("More ways to add")
  await app.tap("Type a note")
  await app.typeText("Thought", "Simplify.")
  await app.tap("Save thought")
}
