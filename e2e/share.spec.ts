import sharp from "sharp"

import { findAccessibilityViolations } from "./support/accessibility"
import { openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

const NOTE = { page: 91, excerptText: "Simplify, simplify.", thoughtText: "**Private** idea" }
const CITED_TEXT = "“Simplify, simplify.”\n\n— Thoreau, Walden, p. 91"
const PINES_GREEN = { r: 40, g: 88, b: 56 }

async function openNote(app, page, note = NOTE) {
  await app.open({
    books: [{ title: "Walden", author: "Thoreau", presetCoverId: 3, notes: [note] }],
  })
  await tapButton(page, "Walden, Thoreau, 1 note")
  await tapButton(page, /^p\. 91/)
}

async function openSheet(page) {
  await tapButton(page, "More options")
  await tapButton(page, "Share passage")
}

async function shareImage(app, page) {
  await tapButton(page, "Share image")
  await expect.poll(async () => (await app.readSharedFiles()).length).toBe(1)
  const [{ bytes }] = await app.readSharedFiles()
  return sharp(bytes)
}

test("share: the text has its citation, and the thought only when asked for", async ({
  app,
  page,
}) => {
  await openNote(app, page)
  await openSheet(page)
  await page.getByRole("switch", { name: "Include my thought" }).tap()
  await tapButton(page, "Copy text")
  await expect.poll(() => app.readClipboardText()).toBe(`${CITED_TEXT}\n\nMy thought: Private idea`)

  await openSheet(page)
  await tapButton(page, "Copy text")

  await expect.poll(() => app.readClipboardText()).toBe(CITED_TEXT)
})

test("share: a short passage is a square image in the cover's color", async ({ app, page }) => {
  await openNote(app, page)
  await openSheet(page)

  const image = await shareImage(app, page)

  expect(await image.metadata()).toMatchObject({ format: "png", width: 1080, height: 1080 })
  expect((await image.stats()).dominant).toEqual(PINES_GREEN)
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test("share: a passage that is too long for an image says so", async ({ app, page }) => {
  await openNote(app, page, { ...NOTE, excerptText: "Simplify, simplify. ".repeat(300) })
  await openSheet(page)

  const { height } = await (await shareImage(app, page)).metadata()

  await expect(page.getByText(/too long for one image/)).toBeVisible()
  expect(height).toBeGreaterThan(2000)
  expect(height).toBeLessThan(4096)
})

test("share: one passage of a selected note", async ({ app, page }) => {
  const note = { ...NOTE, excerptText: `First.\n\n${NOTE.excerptText}` }
  await app.open({ books: [{ title: "Walden", author: "Thoreau", notes: [note] }] })
  await tapButton(page, "Walden, Thoreau, 1 note")
  await tapButton(page, "Select")
  await tapButton(page, "Select all")
  await tapButton(page, "Share passage")

  await page.getByRole("radio", { name: "2" }).tap()
  await tapButton(page, "Copy text")

  await expect.poll(() => app.readClipboardText()).toBe(CITED_TEXT)
})

test("share: all starred notes with one tag are copied, grouped by book", async ({ app, page }) => {
  const taggedNote = { ...NOTE, tags: ["work"] }
  const matches = Array.from({ length: 30 }, () => ({ ...taggedNote, isStarred: true }))
  const books = ["Walden", "Emma"].map(title => ({
    title,
    author: null,
    notes: [{ ...NOTE, isStarred: true }, taggedNote, ...matches],
  }))
  await app.open({ books })
  await openTab(page, "Search")
  await page.getByRole("checkbox", { name: "#work" }).tap()
  await page.getByRole("checkbox", { name: "Starred" }).tap()

  await tapButton(page, "Export")
  await tapButton(page, "Copy to clipboard")

  await expect(page.getByText("60 notes copied")).toBeVisible()
  expect((await app.readClipboardText()).match(/^## .*/gm)).toEqual(["## Emma", "## Walden"])
})
