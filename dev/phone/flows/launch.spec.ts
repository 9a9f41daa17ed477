import { cpSync } from "node:fs"
import { join } from "node:path"

import { expect } from "vitest"

import { test } from "../src/fixtures"
import { addBook } from "./steps"

test("the first launch shows the empty bookshelf", async ({ app, phone }) => {
  await app.launch()

  await app.waitForText("Add your first book")
  expect(phone.isSplashScreenVisible).toBe(false)
})

test("a launch registers the background task with the shortest interval", async ({
  app,
  phone,
}) => {
  await app.launch()

  expect(phone.backgroundTasks.get("recognition")).toEqual({ minimumInterval: 15 })
})

test("a Chinese phone shows the bookshelf in Chinese", async ({ app, phone }) => {
  phone.languageTag = "zh-Hans-CN"

  await app.launch()

  await app.waitForText("书架")
})

test("a book is on the shelf after the app is killed", async ({ app }) => {
  await app.launch()
  await addBook(app)

  await app.launch()

  await app.waitForText("Walden, 0 notes")
})

test("a book is on the shelf after the surface is recreated", async ({ app }) => {
  await app.launch()
  await addBook(app)
  await app.tap("Settings")

  await app.recreateSurface()

  await app.waitForText("Walden, 0 notes")
})

test.for(["version1", "version2"])(
  "the database of %s is migrated",
  async (version, { app, phone }) => {
    const fixtureUrl = new URL(
      `../../../apps/mobile/test/fixtures/${version}/margent.db`,
      import.meta.url
    )
    cpSync(fixtureUrl, join(phone.documentDirectory, "SQLite/margent.db"))

    await app.launch()

    // Both fixtures have the language set to Chinese.
    await app.waitForText(/^Walden, Henry D. Thoreau, [1-9] 条笔记$/)
  }
)
