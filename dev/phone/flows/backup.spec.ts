import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { expect } from "vitest"

import { test } from "../src/fixtures"
import { createFirstNote, THOUGHT_PATTERN } from "./steps"

const FIXTURE_URL = new URL(
  "../../../apps/mobile/test/fixtures/version1/backup.zip",
  import.meta.url
)

function readStoredPhotos({ documentDirectory }) {
  return readdirSync(documentDirectory, { recursive: true })
    .filter(path => path.endsWith(".jpg"))
    .map(path => readFileSync(join(documentDirectory, path), "base64"))
}

async function restoreBackup(app, phone, backupPath) {
  await app.tap("Settings")
  phone.pickerResults.push([backupPath])
  await app.tap("Restore from a backup")
}

test("a backup restores a note and its photo after a reinstall", async ({
  app,
  phone,
  backend,
}) => {
  await createFirstNote(app, phone, backend.url)
  const [expectedPhoto] = readStoredPhotos(phone)
  await app.tap("Back")
  await app.tap("Settings")
  await app.tap(/^Back up/)
  await app.tap("Save file")
  await app.waitForText(/^Last backup: \w+ \d+, \d{4}$/)

  app.kill()
  phone.clearAppStorage()
  await app.launch()
  await restoreBackup(app, phone, phone.exportedPaths[0])

  await app.tap("Done")
  await app.tap("Bookshelf")
  await app.tap("Walden, 1 note")
  await app.waitForText(THOUGHT_PATTERN)
  expect(readStoredPhotos(phone)).toEqual([expectedPhoto])
})

test("a backup of the first release is restored", async ({ app, phone }) => {
  await app.launch()

  await restoreBackup(app, phone, phone.writeExternalFile("backup.zip", readFileSync(FIXTURE_URL)))

  await app.waitForText(/3 notes added/)
})
