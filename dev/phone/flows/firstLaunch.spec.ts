import { readdirSync } from "node:fs"
import { join } from "node:path"

import sharp from "sharp"
import { expect } from "vitest"

import { test } from "../src/fixtures"

test("first launch: the sample is in the phone's language, with its photo", async ({
  app,
  phone,
}) => {
  phone.languageTag = "zh-Hans-CN"
  await app.launch()

  await app.tap("看一条示例笔记")

  await app.waitForText(/我们的日子为什么一去不复返/)
  const photoDirectory = join(phone.documentDirectory, "photos")
  const [fileName] = readdirSync(photoDirectory)
  expect(await sharp(join(photoDirectory, fileName)).metadata()).toMatchObject({ format: "jpeg" })
})

test("first launch: the sample can be removed after a restart", async ({ app }) => {
  await app.launch()
  await app.tap("See a sample note")
  await app.waitForText(/frittered away/)
  await app.launch()

  await app.tap("Remove sample")
  await app.waitForText("Remove the sample note?")
  await app.tap("Remove sample")

  await app.waitForText("Add your first book")
})

test("first launch: a scanned address waits for Save and for consent", async ({ app, backend }) => {
  await app.launch()
  await app.tap(/^Recognition needs a server/)
  await app.tap("Set up a server")
  await app.tap("Scan the QR code")

  await app.showBarcode("qr", "https://example.com/menu")
  await app.waitForText(/^That code isn't a server address/)
  await app.showBarcode("qr", `${backend.url}/health`)
  await app.waitForText(backend.url)
  await app.tap("Save")

  await app.waitForText("Recognize text in your photos?")
  expect(backend.requests).toEqual([])
})
