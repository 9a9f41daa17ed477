import { writeFileSync } from "node:fs"
import { join } from "node:path"

import { expect } from "vitest"

import { test } from "../src/fixtures"
import { getPlaceholderPath } from "../src/native/vaultFile"
import { appendAllToDirectory, launchWithBooks, readDirectoryTexts } from "./vaultDirectorySteps"

test("vault directory: an iCloud placeholder is appended to once it downloads", async ({
  app,
  phone,
}) => {
  const directoryPath = await launchWithBooks(app, phone, ["Walden"])
  writeFileSync(getPlaceholderPath(join(directoryPath, "Walden.md")), "Old text\n")
  app.allowLoggedError(/VaultDownloadError/)
  await app.setConnected(false)
  await appendAllToDirectory(app, phone, directoryPath)
  await app.waitForText(/Not downloaded to this phone/)

  await app.setConnected(true)
  await app.tap("Try again")

  await app.waitForText("1 note appended to Walden.md")
  expect(readDirectoryTexts(directoryPath)).toEqual({
    "Walden.md": "Old text\n\n## Walden\n\n### no page\n\n读书 note-0\n\n---\n",
  })
})
