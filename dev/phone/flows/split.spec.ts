import { test } from "../src/fixtures"
import { createFirstNote, EXCERPT_PATTERN } from "./steps"

test("an edited note on a Roman page is split, and the split is undone", async ({
  app,
  phone,
  backend,
}) => {
  await createFirstNote(app, phone, backend.url)
  await app.tap(EXCERPT_PATTERN)
  await app.typeText("Thought", "What is essential for us?")
  await app.tap("Save thought")
  await app.typeText("Page", "ＸＩＶ")
  await app.tap("Back")
  await app.tap(/^p\. xiv, /)

  await app.tap("More options")
  await app.tap(/^Split into a note/)
  await app.tap("Back")
  await app.waitForText(/^p\. xiv, I went to the woods.*essential for us/)
  await app.waitForText(/^p\. xiv, Our life is frittered/)

  await app.tap("Undo")
  await app.waitForText("Split undone")
})
