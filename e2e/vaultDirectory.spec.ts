import { findAccessibilityViolations } from "./support/accessibility"
import { openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

const DIRECTORY = {
  vaultDirectory: { displayName: "Books", bookmark: "Books", isAccessLost: false },
}
const NOTES = [{ page: 5, excerptText: "I went to the woods." }]

const formatFile = title =>
  `---\ntitle: "${title}"\n---\n\n## ${title}\n\n### p.5\n\n> I went to the woods.\n\n---\n`

function readVaultTexts(page) {
  return page.evaluate(() => {
    const { vault } = window.margent.controls
    return Object.fromEntries(vault.listFileNames().map(path => [path, vault.readText(path)]))
  })
}

test("vault directory: 60 books reach 60 files with one choice and one tap", async ({
  app,
  page,
}) => {
  const titles = Array.from({ length: 60 }, (_, index) => `Volume ${index + 1}`)
  await app.open({ books: titles.map(title => ({ title, notes: NOTES })) })
  await openTab(page, "Settings")
  await app.enqueueVaultPick("Books")
  await tapButton(page, "Choose folder")
  await openTab(page, "Bookshelf")
  await expect(page.getByText("60 new notes in 60 books")).toBeVisible()

  await tapButton(page, "Append all")

  await expect(page.getByRole("alert")).toHaveText("60 notes appended to 60 files", {
    timeout: 30_000,
  })
  expect(await readVaultTexts(page)).toEqual(
    Object.fromEntries(titles.map(title => [`Books/${title}.md`, formatFile(title)]))
  )
  await expect(page.getByRole("button", { name: "Append all" })).toBeHidden()
})

test("vault directory: a missing file is listed, and created only on request", async ({
  app,
  page,
}) => {
  const books = [
    { title: "Walden", directoryFileName: "Walden.md", notes: NOTES },
    { title: "Emma", notes: NOTES },
  ]
  await app.open({ books, settings: DIRECTORY })
  await tapButton(page, "Append all")
  await expect(page.getByRole("heading", { name: "1 book wasn't appended" })).toBeVisible()
  expect(Object.keys(await readVaultTexts(page))).toEqual(["Books/Emma.md"])
  expect(await findAccessibilityViolations(page)).toEqual([])

  await tapButton(page, /The file is missing/)
  await tapButton(page, "Create a new file")

  await expect(page.getByRole("alert")).toHaveText("2 notes appended to 2 files")
  expect(await app.readVaultText("Books/Walden.md")).toBe(formatFile("Walden"))
})

test("vault directory: a book's append asks for a moved folder and continues", async ({
  app,
  page,
}) => {
  const switches = { isVaultFileMoved: true }
  await app.open({ books: [{ notes: NOTES }], settings: DIRECTORY, switches })
  await tapButton(page, /^Walden, /)
  await tapButton(page, "Append 1 new note")
  await expect(page.getByRole("heading", { name: "Choose the folder again" })).toBeVisible()
  await app.enqueueVaultPick("Archive")

  await tapButton(page, "Choose folder")

  await expect(page.getByRole("alert")).toHaveText("1 note appended to Walden.md")
  expect(await readVaultTexts(page)).toEqual({ "Archive/Walden.md": formatFile("Walden") })
})
