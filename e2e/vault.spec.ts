import { findAccessibilityViolations } from "./support/accessibility"
import { openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

const OLD_TEXT = "# Reading\n\nMy own 笔记.\n"
const NOTES = [
  { page: 12, excerptText: "Simplify, simplify.", tags: ["work"] },
  { page: 5, excerptText: "I went to the woods.", thoughtText: "An experiment." },
]
const HEADING = "## Walden — Henry D. Thoreau\n"
const PAGE_5 = "### p.5\n\n> I went to the woods.\n\nAn experiment.\n\n---\n"
const PAGE_12 = "### p.12\n\n> Simplify, simplify.\n\n#work\n\n---\n"
const MARKDOWN = [HEADING, PAGE_5, PAGE_12].join("\n")
const DEFAULT_FILE = {
  vaultFiles: [{ displayName: "Reading.md", content: OLD_TEXT }],
  settings: { defaultVaultFileId: "Reading.md" },
}

async function openBook({ app, page }, options = {}, book = {}) {
  await app.open({ books: [{ author: "Henry D. Thoreau", notes: NOTES, ...book }], ...options })
  await tapButton(page, /^Walden, /)
}

async function selectAllAndTap(page, name) {
  await tapButton(page, "Select")
  await tapButton(page, "Select all")
  await tapButton(page, name)
}

async function openSettings({ app, page }, options = {}) {
  await app.open({ books: [{}], ...options })
  await openTab(page, "Settings")
}

async function readSharedTexts(app) {
  const files = await app.readSharedFiles()
  return files.map(({ name, bytes }) => ({ name, text: new TextDecoder().decode(bytes) }))
}

async function countExportedNotes(app) {
  const notes = await app.readRows("notes")
  return notes.filter(note => note.lastExportedAt !== null).length
}

test("acceptance 8: the export lists p.5 first, with blockquotes and separators", async ({
  app,
  page,
}) => {
  await openBook({ app, page })

  await selectAllAndTap(page, "Export")

  const preview = page.getByRole("region", { name: "Markdown preview" })
  expect(await preview.textContent()).toBe(MARKDOWN.trimEnd())
})

test("acceptance 9: an append keeps the old content and adds the notes", async ({ app, page }) => {
  await openBook({ app, page }, DEFAULT_FILE)

  await selectAllAndTap(page, "Append to vault")

  await expect(page.getByRole("alert")).toHaveText("2 notes appended to Reading.md")
  expect(await app.readVaultText("Reading.md")).toBe(`${OLD_TEXT}\n${MARKDOWN}`)
  expect(await countExportedNotes(app)).toBe(2)
})

test("acceptance 10: a moved file gives an error and nothing is written", async ({ app, page }) => {
  await openBook({ app, page }, { ...DEFAULT_FILE, switches: { isVaultFileMoved: true } })

  await selectAllAndTap(page, "Append to vault")

  await expect(page.getByRole("heading", { name: "Choose the file again" })).toBeVisible()
  expect(await app.readVaultText("Reading.md")).toBe(OLD_TEXT)
  expect(await countExportedNotes(app)).toBe(0)
  expect(await app.readRows("vaultFiles")).toMatchObject([{ lastError: "accessLost" }])
})

test("vault: choosing a moved file again continues the append", async ({ app, page }) => {
  await openBook({ app, page }, { ...DEFAULT_FILE, switches: { isVaultFileMoved: true } })
  await selectAllAndTap(page, "Export")
  await tapButton(page, "Append to vault")

  await app.enqueueVaultPick("Reading.md")
  await tapButton(page, "Choose file")

  await expect(page.getByRole("alert")).toHaveText("2 notes appended to Reading.md")
  expect(await app.readVaultText("Reading.md")).toBe(`${OLD_TEXT}\n${MARKDOWN}`)
})

test("vault: without a file, Append opens the picker and continues", async ({ app, page }) => {
  await openBook({ app, page })
  await app.enqueueVaultPick("Walden.md")

  await tapButton(page, "Append 2 new notes")

  await expect(page.getByRole("button", { name: /in vault/ })).toHaveCount(2)
  expect(await app.readVaultText("Walden.md")).toBe(`\n${MARKDOWN}`)
})

test("vault: a double tap appends once", async ({ app, page }) => {
  await openBook({ app, page }, DEFAULT_FILE)

  // Both clicks arrive before React can disable the button.
  await page.getByRole("button", { name: "Append 2 new notes" }).evaluate((button: HTMLElement) => {
    button.click()
    button.click()
  })

  await expect(page.getByRole("button", { name: /in vault/ })).toHaveCount(2)
  expect(await app.readVaultText("Reading.md")).toBe(`${OLD_TEXT}\n${MARKDOWN}`)
})

test("vault: a selection with appended notes can add only the new ones", async ({ app, page }) => {
  const notes = [NOTES[0], { ...NOTES[1], lastExportedAt: "2020-01-02T00:00:00.000Z" }]
  await openBook({ app, page }, DEFAULT_FILE, { notes })
  await selectAllAndTap(page, "Append to vault")

  await tapButton(page, "Append only the new note")

  await expect(page.getByRole("alert")).toHaveText("1 note appended to Reading.md")
  expect(await app.readVaultText("Reading.md")).toBe([OLD_TEXT, HEADING, PAGE_12].join("\n"))
})

test("vault: a question replaces the Export Sheet", async ({ app, page }) => {
  const notes = [{ ...NOTES[0], lastExportedAt: "2020-01-02T00:00:00.000Z" }]
  await openBook({ app, page }, DEFAULT_FILE, { notes })
  await selectAllAndTap(page, "Export")

  await tapButton(page, "Append to vault")

  await expect(page.getByText("Export 1 note")).not.toBeAttached()
  await expect(page.getByRole("button", { name: "Append again" })).toBeInViewport({ ratio: 1 })
})

test("vault: a partial write is completed after a restart", async ({ app, page }) => {
  await openBook({ app, page }, DEFAULT_FILE)
  await page.evaluate(() => window.margent.controls.vault.failNextAppendAfter(50))
  await tapButton(page, "Append 2 new notes")
  await expect(page.getByRole("heading", { name: "The last write didn't finish" })).toBeVisible()

  await app.restart()
  await tapButton(page, /^Walden, /)
  await tapButton(page, "Append 2 new notes")

  await expect(page.getByRole("alert")).toHaveText("2 notes appended to Reading.md")
  expect(await app.readVaultText("Reading.md")).toBe(`${OLD_TEXT}\n${MARKDOWN}`)
})

test("vault: Copy counts the skipped notes and marks none", async ({ app, page }) => {
  await openBook({ app, page }, {}, { notes: [...NOTES, { page: 7, images: [{}] }] })

  await selectAllAndTap(page, "Copy")

  await expect(page.getByRole("alert")).toHaveText("2 notes copied 1 empty note is left out")
  expect(await app.readClipboardText()).toBe(MARKDOWN)
  expect(await countExportedNotes(app)).toBe(0)
})

test("vault: a refused copy offers Share", async ({ app, page }) => {
  await openBook({ app, page })
  await page.evaluate(() => (window.margent.controls.sharing.isClipboardFailing = true))
  await selectAllAndTap(page, "Copy")

  await tapButton(page, "Share")

  await expect.poll(() => readSharedTexts(app)).toEqual([{ name: "Walden.md", text: MARKDOWN }])
})

test("vault: the Export Sheet for 1,000 notes is accessible at 320x568", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  const notes = Array.from({ length: 1000 }, (_, index) => ({ ...NOTES[1], page: index + 1 }))
  await openBook({ app, page }, DEFAULT_FILE, { notes: [...notes, { images: [{}] }] })

  await selectAllAndTap(page, "Export")

  await expect(page.getByRole("heading", { name: "Export 1000 notes" })).toBeInViewport()
  await expect(page.getByRole("button", { name: "Copy to clipboard" })).toBeInViewport({ ratio: 1 })
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test("vault: Test append adds a comment to the file chosen for a book", async ({ app, page }) => {
  await openSettings({ app, page })
  await app.enqueueVaultPick("Walden.md")
  await tapButton(page, "Choose file: Walden")

  await tapButton(page, /Walden\.md/)
  await tapButton(page, "Test append")

  await expect(page.getByText("Walden.md · written today")).toBeVisible()
  expect(await app.readVaultText("Walden.md")).toMatch(/^\n<!-- Margent test \S+ -->\n$/)
})

test("vault: Settings shows an append that was made on another screen", async ({ app, page }) => {
  await openSettings({ app, page }, { ...DEFAULT_FILE, books: [{ notes: NOTES }] })
  await openTab(page, "Bookshelf")
  await tapButton(page, /^Walden, /)

  await tapButton(page, "Append 2 new notes")
  await tapButton(page, "Back")
  await openTab(page, "Settings")

  await expect(page.getByText("Reading.md · written today")).toBeVisible()
})

test("vault: removing a choice leaves the file unchanged", async ({ app, page }) => {
  await openSettings({ app, page }, DEFAULT_FILE)

  await tapButton(page, /Reading\.md/)
  await tapButton(page, "Stop using this file")

  await expect(page.getByRole("button", { name: "Choose file: Default file" })).toBeVisible()
  expect(await app.readVaultText("Reading.md")).toBe(OLD_TEXT)
})

test("vault: the settings with a file error are accessible", async ({ app, page }) => {
  const vaultFiles = [{ displayName: "Reading.md", lastError: "accessLost" }]
  await openSettings({ app, page }, { ...DEFAULT_FILE, vaultFiles })

  await expect(page.getByText("Choose the file again")).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})
