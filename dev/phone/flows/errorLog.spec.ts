import { writeFileSync } from "node:fs"
import { join } from "node:path"

import { expect } from "vitest"

import { test } from "../src/fixtures"

test.for([
  ["uncaughtError", 'ErrorUtils.reportFatalError(new RangeError("Walden"))'],
  ["unhandledRejection", 'Promise.reject(new RangeError("Walden"))'],
])(
  "an %s is shared after a restart, without its message",
  async ([operation, source], { app, phone }) => {
    app.allowLoggedError(/RangeError/)
    await app.launch()
    await app.engine.runScript(phone.writeExternalFile("defect.js", source))
    await app.engine.runCommand("advanceClock", 3000)

    await app.launch()
    await app.tap("Settings")
    await app.tap(/^Share error log/)

    expect(phone.sharedTexts).toEqual([expect.stringContaining(`${operation}: RangeError\n`)])
    expect(phone.sharedTexts[0]).not.toContain("Walden")
  }
)

test("a database that does not open can be reported", async ({ app, phone }) => {
  app.allowLoggedError(/library\.open/)
  // A file blocks the creation of the database's directory.
  writeFileSync(join(phone.documentDirectory, "SQLite"), "")
  await app.launch()

  await app.tap(/^Share error log/)

  expect(phone.sharedTexts[0]).toMatch(/library\.open: Error code=EEXIST/)
})
