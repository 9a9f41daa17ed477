import { expect } from "vitest"

import { test } from "../src/fixtures"
import { addBook, addTypedNote } from "./steps"

test("read view: a rendered thought and its star survive a kill", async ({ app }) => {
  await app.launch()
  await addTypedNote(app)
  await app.typeText("Thought", "His **main** thesis")
  await app.tap("Save thought")
  await app.tap("Back")
  await app.tap("Read")
  await app.tap("Star note")

  await app.launch()
  await app.tap("Walden, 1 note")

  await app.waitForText("His main thesis")
  await app.waitForText("Remove star")
})

test("read view: the shelf sorts English and Chinese titles", async ({ app }) => {
  await app.launch()
  for (const title of ["The Origins of Totalitarianism", "《红楼梦》", "Walden", "乡土中国"]) {
    await addBook(app, title)
  }
  await app.tap("Sort books")
  await app.tap("Title")

  await app.launch()

  await app.waitForText("Walden, 0 notes")
  const labels = (await app.readTexts()).filter(text => text.endsWith(", 0 notes"))
  expect(labels.map(label => label.replace(", 0 notes", ""))).toEqual([
    "The Origins of Totalitarianism",
    "Walden",
    "《红楼梦》",
    "乡土中国",
  ])
})
