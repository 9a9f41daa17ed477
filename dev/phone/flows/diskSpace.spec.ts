import { test } from "../src/fixtures"
import { addBook, PHOTO_PATH } from "./steps"

test("a backup can use purgeable space", async ({ app, phone }) => {
  await app.launch()
  await addBook(app)
  await app.tap("Settings")
  phone.purgeableByteCount = phone.availableByteCount

  await app.tap(/^Back up/)

  await app.waitForText("Save file")
})

test("a photo that fills the disk opens once there is space", async ({ app, phone }) => {
  app.allowLoggedError(/capture\.savePhoto/)
  await app.launch()
  await addBook(app)
  phone.keepsCameraOpen = true
  await app.tap(/^Capture/)
  await app.tap("Not now")
  phone.closeCamera(PHOTO_PATH)
  phone.availableByteCount = 1000
  await app.launch()
  await app.waitForText(/^Your phone may be out of space/)

  phone.availableByteCount = 1e9
  await app.tap("Try again")

  await app.waitForText("Photo of the page")
})
