import { test } from "../src/fixtures"
import { createFirstNote } from "./steps"

test("word check: a removed, a replaced and a typed word are saved", async ({
  app,
  phone,
  backend,
}) => {
  await createFirstNote(app, phone, backend.url)
  await app.tap("Check 3 words")

  await app.tap("Remove")
  await app.tap("Replace with especial")
  await app.tap("Type")
  await app.typeText("The word in the photo", "you")
  await app.tap("Save")
  await app.tap("Done")

  await app.tap(/What is especial for you\?/)
  await app.waitForText(/Our life is away by detail/)
})
