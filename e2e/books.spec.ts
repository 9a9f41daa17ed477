import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"

import { getButton, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

async function openFormWithTitle(page, title) {
  await tapButton(page, "Add book")
  await page.getByRole("textbox", { name: "Title" }).fill(title)
}

test("acceptance 1: an empty shelf shows the prompt and the Add button", async ({ app, page }) => {
  await app.open()

  await expect(page.getByRole("heading", { name: "Add your first book" })).toBeVisible()
  await expect(getButton(page, "Add book")).toBeVisible()
})

test("acceptance 2: a book added with a preset cover appears on the shelf", async ({
  app,
  page,
}) => {
  await app.open()

  await openFormWithTitle(page, "Walden")
  await page.getByRole("radio", { name: "Cover 3:" }).tap()
  await tapButton(page, "Save")

  const book = getButton(page, "Walden, 0 notes")
  await expect(book.getByText("0 notes")).toBeVisible()
  await expect(book.getByTestId("preset-cover-3")).toBeVisible()
})

test("acceptance 12: deleting a book removes its notes and images", async ({
  app,
  page,
  touch,
}) => {
  const notes = [1, 2, 3].map(page => ({ page, images: [{ photo: "english-highlight" }] }))
  await app.open({ books: [{ title: "Walden", notes }] })
  expect(await app.listStoredPaths()).toHaveLength(3)

  await touch.longPress(getButton(page, "Walden, 3 notes"))
  await tapButton(page, "Delete")
  await expect(page.getByRole("dialog")).toContainText("3 notes")
  await tapButton(page, "Delete book")

  await expect(page.getByRole("heading", { name: "Add your first book" })).toBeVisible()
  for (const tableName of ["books", "notes", "noteImages"]) {
    expect(await app.readRows(tableName)).toEqual([])
  }
  expect(await app.listStoredPaths()).toEqual([])
})

test("books: a search result fills in the author and stores the cover", async ({ app, page }) => {
  const [{ title, author, externalId }] = DEFAULT_RESPONSES.books
  await app.open()

  await openFormWithTitle(page, "walden")
  await tapButton(page, "Look up")
  await tapButton(page, `${title} ${author}`)
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0)
  await tapButton(page, "Save")

  await expect(getButton(page, `${title}, ${author}, 0 notes`)).toBeVisible()
  const [customCoverUri] = await app.listStoredPaths()
  expect(await app.readRows("books")).toMatchObject([
    { externalId, coverKind: "custom", customCoverUri },
  ])
})

test("books: a photographed cover survives a restart", async ({ app, page }) => {
  await app.open()
  await openFormWithTitle(page, "Walden")
  await app.enqueuePhotos("english-unmarked")
  await tapButton(page, "Take a photo")
  await expect(page.getByTestId("custom-cover")).toBeVisible()
  await tapButton(page, "Save")
  await getButton(page, "Walden, 0 notes").waitFor()

  await app.restart()

  await expect(getButton(page, "Walden, 0 notes").locator("img")).toHaveJSProperty(
    "naturalHeight",
    720
  )
})

test("books: two notes merge into one passage", async ({ app, page }) => {
  const notes = [
    { page: 91, excerptText: "to live deliberately." },
    { page: 90, excerptText: "I wished" },
  ]
  await app.open({ books: [{ title: "Walden", notes }] })
  await tapButton(page, "Walden, 2 notes")

  await tapButton(page, "Select")
  await tapButton(page, "Select all")
  await tapButton(page, "Merge")
  await tapButton(page.getByRole("dialog"), "Merge")

  await expect(page.getByRole("button", { name: /^p\. / })).toHaveText([
    /p\. 90–91DoneI wished to live deliberately\./,
  ])
})

test("books: a note moves to another book", async ({ app, page, touch }) => {
  await app.open({ books: [{ title: "Walden", notes: [{ page: 5 }] }, { title: "Essays" }] })
  await tapButton(page, "Walden, 1 note")

  await touch.longPress(page.getByRole("button", { name: "p. 5" }))
  await tapButton(page, "Move")
  await tapButton(page, "Essays")
  await tapButton(page, "Back")

  await expect(getButton(page, "Essays, 1 note")).toBeVisible()
  await expect(getButton(page, "Walden, 0 notes")).toBeVisible()
})

test("books: a long press selects a note without moving its row", async ({ app, page, touch }) => {
  await app.open({ books: [{ notes: [1, 2, 3, 4].map(page => ({ page, excerptText: "Pond" })) }] })
  await tapButton(page, "Walden, 4 notes")
  const row = page.getByLabel(/^p\. 1,/)
  const expectedBox = await row.boundingBox()

  await touch.longPress(row)

  await expect(row).toBeChecked()
  expect(await row.boundingBox()).toEqual(expectedBox)
})

test("books: the first tap after a long press deselects the note", async ({ app, page, touch }) => {
  await app.open({ books: [{ notes: [{ page: 1, excerptText: "Pond" }] }] })
  await tapButton(page, "Walden, 1 note")
  const row = page.getByLabel(/^p\. 1,/)
  await touch.longPress(row)

  await row.tap()

  await expect(row).not.toBeChecked()
})
