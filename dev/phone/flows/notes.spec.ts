import { test } from "../src/fixtures"
import { createFirstNote, EXCERPT_PATTERN } from "./steps"

test("search finds an edited thought after the app is killed", async ({ app, phone, backend }) => {
  await createFirstNote(app, phone, backend.url)
  await app.tap(EXCERPT_PATTERN)
  await app.typeText("Thought", "A Café where 我爱读书")
  await app.tap("Save thought")

  await app.launch()
  await app.tap("Search")
  await app.typeText("Search notes", "CAFE 读书")

  await app.waitForText("1 note found")
  await app.waitForText(/A Café where 我爱读书/)
})
