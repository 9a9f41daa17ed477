import { existsSync, readFileSync, rmSync } from "node:fs"

import { expect } from "vitest"

import { test } from "../src/fixtures"
import { createFirstNote } from "./steps"

const OLD_TEXT = "# Reading\n\nMy own 笔记.\n"
const NOTE_MARKDOWN = `## Walden

### no page

> I went to the woods because I wished to live deliberately, to front only the essential facts of life.
>
> Our life is frittered away by detail.

What is essential for me?

---
`

async function openExport(app) {
  await app.tap("Select")
  await app.tap("Select all")
  await app.tap("Export")
}

test("a photo's note is appended to the vault file", async ({ app, phone, backend }) => {
  const vaultPath = phone.writeExternalFile("Vault/Reading 笔记.md", OLD_TEXT)
  await createFirstNote(app, phone, backend.url)

  phone.pickerResults.push([vaultPath])
  await app.tap(/^Append 1 new note/)

  await app.waitForText("1 note appended to Reading 笔记.md")
  expect(readFileSync(vaultPath, "utf8")).toBe(`${OLD_TEXT}\n${NOTE_MARKDOWN}`)
})

test("a deleted vault file is not recreated", async ({ app, phone }) => {
  const vaultPath = phone.writeExternalFile("Reading.md", OLD_TEXT)
  await app.launch()
  await app.tap("Settings")
  phone.pickerResults.push([vaultPath])
  await app.tap("Choose file: Default file")
  rmSync(vaultPath)
  app.allowLoggedError(/VaultAccessError/)

  await app.tap(/^Default file/)
  await app.tap("Test append")

  await app.waitForText(/Choose the file again/)
  expect(existsSync(vaultPath)).toBe(false)
})

test("Copy puts a note's Markdown on the clipboard", async ({ app, phone, backend }) => {
  await createFirstNote(app, phone, backend.url)
  await openExport(app)

  await app.tap("Copy to clipboard")

  expect(phone.clipboardText).toBe(NOTE_MARKDOWN)
})

test("Share hands a Markdown file to the share sheet", async ({ app, phone, backend }) => {
  await createFirstNote(app, phone, backend.url)
  await openExport(app)

  await app.tap("Share as .md file")

  expect(phone.exportedPaths.map(path => readFileSync(path, "utf8"))).toEqual([NOTE_MARKDOWN])
})
