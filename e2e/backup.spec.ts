import { readFileSync } from "node:fs"

import { findAccessibilityViolations } from "./support/accessibility"
import { getButton, openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

const FIXTURE_URL = new URL("../apps/mobile/test/fixtures/version1/backup.zip", import.meta.url)
const BACKUP_BYTES = new Uint8Array(readFileSync(FIXTURE_URL))
const BOOKS = [{ title: "Walden", notes: [{ page: 5, excerptText: "Simplify.", images: [{}] }] }]

async function startRestore(page, app, bytes) {
  await openTab(page, "Settings")
  await app.enqueueDocument({ name: "backup.zip", bytes })
  await tapButton(page, "Restore from a backup")
}

/** Blocks the file store's `method` until the page calls `resumeFileStore`. */
function pauseFileStore(page, method) {
  return page.evaluate(name => {
    const { files } = window.margent.services
    const original = files[name]
    const resumption = new Promise(resolve => (window.resumeFileStore = resolve))
    files[name] = (...parameters) => {
      window.isFileStoreBlocked = true
      return resumption.then(() => original(...parameters))
    }
  }, method)
}

test("backup: a deleted book is restored with its note and photo", async ({ page, app, touch }) => {
  await app.open({ books: BOOKS })
  const [photoPath] = await app.listStoredPaths()
  const expectedPhoto = await app.readStoredFile(photoPath)
  await openTab(page, "Settings")
  await tapButton(page, /^Back up/)
  await tapButton(page, "Save file")
  await expect(page.getByText(/^Last backup/)).toBeVisible()
  const [backup] = await app.readSharedFiles()
  await openTab(page, "Bookshelf")
  await touch.longPress(getButton(page, "Walden, 1 note"))
  await tapButton(page, "Delete")
  await tapButton(page, "Delete book")
  await expect(page.getByText("Add your first book")).toBeVisible()

  await startRestore(page, app, backup.bytes)
  await tapButton(page, "Done")

  await openTab(page, "Bookshelf")
  await expect(getButton(page, "Walden, 1 note")).toBeVisible()
  const [image] = await app.readRows("noteImages")
  expect(Buffer.compare(await app.readStoredFile(image.localUri), expectedPhoto)).toBe(0)
})

test("backup: a second restore changes nothing", async ({ page, app }) => {
  await app.open()
  await startRestore(page, app, BACKUP_BYTES)
  await expect(page.getByText("3 notes added")).toBeVisible()
  await tapButton(page, "Done")
  const expectedPaths = await app.listStoredPaths()

  await startRestore(page, app, BACKUP_BYTES)

  await expect(page.getByText("Your library is up to date")).toBeVisible()
  expect(await app.listStoredPaths()).toEqual(expectedPaths)
})

test("backup: the summary leads to a note with two versions", async ({ page, app }) => {
  const note = { id: "note-3", thoughtText: "Typed on this phone.", isThoughtEdited: true }
  await app.open({ books: [{ id: "book-1", notes: [note] }] })
  await startRestore(page, app, BACKUP_BYTES)
  await expect(page.getByText(/1 note has two versions[^]*Walden/)).toBeVisible()

  await tapButton(page, "Open the note")

  await expect(page.getByRole("textbox", { name: "Thought" })).toHaveValue(note.thoughtText)
  await expect(page.getByText("Typed without a photo.")).toBeVisible()
})

test("backup: a truncated file is refused with the reason", async ({ page, app }) => {
  await app.open()

  await startRestore(page, app, BACKUP_BYTES.slice(0, -100))

  await expect(page.getByText(/This backup is incomplete/)).toBeVisible()
  expect(await app.readRows("books")).toEqual([])
})

test("backup: a canceled restore leaves the library unchanged", async ({ page, app }) => {
  await app.open()
  await pauseFileStore(page, "storeFile")
  await startRestore(page, app, BACKUP_BYTES)

  await tapButton(page, "Cancel")
  await page.evaluate(() => window.resumeFileStore())

  await expect(page.getByText(/^Restore canceled/)).toBeVisible()
  expect(await app.readRows("books")).toEqual([])
  expect(await app.listStoredPaths()).toEqual([])
})

test("backup: a tap beside the progress sheet leaves it open", async ({ page, app, touch }) => {
  await app.open()
  await pauseFileStore(page, "storeFile")
  await startRestore(page, app, BACKUP_BYTES)
  const cancelButton = getButton(page, "Cancel")
  await cancelButton.tap({ trial: true })

  await touch.tap(page.getByRole("dialog"), { x: 0.5, y: 0.1 })

  // A trial tap waits until the button has stopped moving.
  await cancelButton.tap({ trial: true })
  await expect(cancelButton).toBeInViewport({ ratio: 1 })
})

test("backup: a restore that a restart interrupts adds no book", async ({ page, app }) => {
  await app.open()
  await pauseFileStore(page, "storeFile")
  await startRestore(page, app, BACKUP_BYTES)
  await page.waitForFunction(() => window.isFileStoreBlocked)

  await app.restart()

  await expect(page.getByText("Add your first book")).toBeVisible()
})

test("backup: the progress sheet has no serious accessibility violation", async ({ page, app }) => {
  await app.open({ books: BOOKS })
  await pauseFileStore(page, "openReader")
  await openTab(page, "Settings")

  await tapButton(page, /^Back up/)

  await expect(getButton(page, "Cancel")).toBeInViewport({ ratio: 1 })
  expect(await findAccessibilityViolations(page)).toEqual([])
})
