import { test } from "../src/fixtures"
import { addTypedNote } from "./steps"

test("the export preview's native view has a label", async ({ app }) => {
  await app.launch()
  await addTypedNote(app)
  await app.tap("Back")
  await app.tap("Select")
  await app.tap("Select all")

  await app.tap("Export")

  await app.waitForText("Markdown preview")
})
