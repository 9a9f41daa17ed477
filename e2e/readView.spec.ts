import { findAccessibilityViolations } from "./support/accessibility"
import { getButton, openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

const EXCERPT =
  "I went to the woods because I wished to live deliberately, to front only the essential facts of life."
const NOTES = [
  {
    page: 90,
    excerptText: `${EXCERPT}\n\nSimplify, simplify.`,
    thoughtText: "His **main** thesis",
    tags: ["simplicity"],
  },
  { page: 91, excerptText: "Our life is frittered away by detail." },
]

async function openReadView(app, page, notes = NOTES) {
  await app.open({ books: [{ notes }], settings: { noteView: "read" } })
  await tapButton(page, /^Walden/)
}

test("read view: shows a whole note, and is remembered", async ({ app, page }) => {
  await app.open({ books: [{ notes: NOTES }] })
  await tapButton(page, /^Walden/)
  await page.getByRole("radio", { name: "Read" }).tap()
  await expect(page.getByRole("radio", { name: "Read" })).toBeChecked()

  await app.restart()
  await tapButton(page, /^Walden/)

  await expect(getButton(page, /^p\. 90/)).toHaveText(
    `${EXCERPT}Simplify, simplify.His main thesisp. 90#simplicity`
  )
  await expect.poll(() => findAccessibilityViolations(page)).toEqual([])
})

test("read view: Search finds a note by its star", async ({ app, page }) => {
  await openReadView(app, page)
  await getButton(page, "Star note").last().tap()
  await tapButton(page, "Back")
  await openTab(page, "Search")

  await page.getByRole("checkbox", { name: "Starred" }).tap()

  await expect(page.getByText("1 note found")).toBeVisible()
  await expect(getButton(page, /^Our life.*Starred/)).toBeVisible()
})

test("read view: a note offers its passage for sharing", async ({ app, page }) => {
  await openReadView(app, page)

  await getButton(page, "Share passage").last().tap()

  await expect(page.getByRole("dialog")).toContainText("Our life is frittered away by detail.")
})

test("read view: a long press selects a note without moving it", async ({ app, page, touch }) => {
  await openReadView(app, page)
  const note = page.getByLabel(/^p\. 91,/)
  const expectedBox = await note.boundingBox()

  await touch.longPress(note)

  await expect(note).toBeChecked()
  expect(await note.boundingBox()).toEqual(expectedBox)
})

test("read view: scrolling reaches the last note of a long book", async ({ app, page }) => {
  const notes = Array.from({ length: 250 }, (_, index) => ({
    page: index + 1,
    excerptText: "Pond.",
  }))
  await openReadView(app, page, notes)
  await page.mouse.move(200, 500)

  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    expect(await getButton(page, /^p\. 250,/).count()).toBe(1)
  }).toPass()
})

test("read view: the shelf's daily note changes with the day", async ({ app, page }) => {
  await app.open({ books: [{ notes: NOTES }] })
  const dailyNote = getButton(page, /^From your notes/)
  const firstText = await dailyNote.innerText()

  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000)
  await app.restart()

  await expect(dailyNote).toBeVisible()
  expect(await dailyNote.innerText()).not.toBe(firstText)
})
