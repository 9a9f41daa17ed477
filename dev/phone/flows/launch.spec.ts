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
