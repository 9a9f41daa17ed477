import { expect } from "vitest"

import { test } from "../src/fixtures"
import { addBook, allowRecognition, PHOTO_PATH } from "./steps"

const TASK_RESULT_SUCCESS = 1

/** Leaves three notes that wait for a connection. */
async function importOffline(app, phone, serverUrl) {
  await app.launch()
  await addBook(app)
  await allowRecognition(app, serverUrl)
  await app.setConnected(false)
  await app.tap("Walden, 0 notes")
  phone.pickerResults.push([PHOTO_PATH, PHOTO_PATH, PHOTO_PATH])
  await app.tap("More ways to add")
  await app.tap("Import photos")
  await app.tap("Use detected highlights for all")
  await app.waitForText("3 notes saved")
  phone.isConnected = true
}

test("the background task uploads the waiting notes without a screen", async ({
  app,
  phone,
  backend,
}) => {
  await importOffline(app, phone, backend.url)

  await app.launchBackgroundTask("recognition")
  await app.wait(5000)

  expect(backend.requests.filter(request => request.lang)).toHaveLength(3)
  expect(phone.backgroundTaskResults).toEqual([TASK_RESULT_SUCCESS])
})

test("the background task ends after 2 minutes without an expiration event", async ({
  app,
  phone,
  backend,
}) => {
  await importOffline(app, phone, backend.url)
  app.allowLoggedError(/reason=timeout/)
  phone.isNetworkStalled = true
  await app.launchBackgroundTask("recognition")

  await app.wait(119_000)
  expect(phone.backgroundTaskResults).toEqual([])
  await app.wait(2000)
  expect(phone.backgroundTaskResults).toEqual([TASK_RESULT_SUCCESS])
})
