import { readdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"

import { expect } from "vitest"

import { test } from "../src/fixtures"
import { appendAllToDirectory, launchWithBooks, readDirectoryTexts } from "./vaultDirectorySteps"

const formatFile = (title, index) =>
  `---\ntitle: "${title}"\n---\n\n## ${title}\n\n### no page\n\n读书 note-${index}\n\n---\n`

test("vault directory: 60 books reach 60 files once, after a kill halfway", async ({
  app,
  phone,
}) => {
  const titles = Array.from({ length: 60 }, (_, index) => `Émile 卷 ${index + 10}`)
  const directoryPath = await launchWithBooks(app, phone, titles)
  const fileByteCount = Buffer.byteLength(formatFile(titles[0], 10))
  phone.externalWriteLimit = Math.floor(30.5 * fileByteCount)
  await appendAllToDirectory(app, phone, directoryPath)
  await app.waitForText("31 of 60")
  await app.wait(1000)
  expect(readdirSync(directoryPath)).toHaveLength(31)
  phone.externalWriteLimit = Infinity
  await app.launch()

  await app.waitForText("30 new notes in 30 books")
  await app.tap("Append all")

  await app.waitForText("30 notes appended to 30 files")
  expect(readDirectoryTexts(directoryPath)).toEqual(
    Object.fromEntries(titles.map((title, index) => [`${title}.md`, formatFile(title, index)]))
  )
})

test("vault directory: names are valid, distinct, and match an existing file", async ({
  app,
  phone,
}) => {
  const titles = ["S/Z: 100%?", "Straße", "STRASSE", "Walden"]
  const directoryPath = await launchWithBooks(app, phone, titles)
  writeFileSync(join(directoryPath, "walden.md"), "Old text\n")

  await appendAllToDirectory(app, phone, directoryPath)

  await app.waitForText("4 notes appended to 4 files")
  expect(readDirectoryTexts(directoryPath)).toEqual({
    "S Z 100%.md": formatFile(titles[0], 0),
    "Straße.md": formatFile(titles[1], 1),
    "STRASSE (2).md": formatFile(titles[2], 2),
    "walden.md": "Old text\n\n## Walden\n\n### no page\n\n读书 note-3\n\n---\n",
  })
})
