import { getButton, openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage, drawStroke } from "./support/maskScreen"

const NOTES = [1, 2, 3].map(page => ({ page, excerptText: `Excerpt ${page}` }))
const LIBRARY = { books: [{ title: "Emma" }, { title: "Walden", notes: NOTES }], consent: true }
const TOP_EDGE = { x: 0.5, y: 0.1 }

async function openBook(page, app) {
  await app.open(LIBRARY)
  await tapButton(page, "Walden, 3 notes")
}

async function typeServerAddress(page, app, address) {
  await app.open({ serverUrl: null })
  await openTab(page, "Settings")
  await tapButton(page, /^Server/)
  await page.getByRole("textbox", { name: "Server address" }).fill(address)
}

test.describe("a double tap", () => {
  test("on Delete in a book's menu does not confirm", async ({ page, app, touch }) => {
    await openBook(page, app)
    await tapButton(page, "More options")

    await touch.doubleTap(getButton(page, "Delete"))

    await expect(getButton(page, "Delete book")).toBeVisible()
    expect(await app.readRows("notes")).toHaveLength(3)
  })

  test("on a button that opens a sheet does not dismiss it", async ({ page, app, touch }) => {
    await openBook(page, app)

    await touch.doubleTap(getButton(page, "More options"))

    await expect(page.getByRole("dialog")).toBeVisible()
  })

  test("on a backdrop does not press the button under it", async ({ page, app, touch }) => {
    await openBook(page, app)
    await tapButton(page, "More options")
    await getButton(page, "Delete").tap({ trial: true })

    await touch.doubleTap(page.getByLabel("Back", { exact: true }))

    await expect(page.getByRole("dialog")).toBeHidden()
    await expect(getButton(page, "More ways to add")).toBeVisible()
  })

  test("on the Server screen's Save does not refuse consent", async ({
    page,
    app,
    touch,
    backend,
  }) => {
    await typeServerAddress(page, app, backend.url)

    await touch.doubleTap(getButton(page, "Save"))

    await expect(getButton(page, "Allow recognition")).toBeVisible()
  })

  test("on the book form's Save does not switch tabs", async ({ page, app, touch }) => {
    await app.open()
    await tapButton(page, "Add book")
    await page.getByRole("textbox", { name: "Title" }).fill("Walden")

    await touch.doubleTap(getButton(page, "Save"))

    await expect(getButton(page, "Walden, 0 notes")).toBeVisible()
  })

  test("on Type a note creates one note", async ({ page, app, touch }) => {
    await openBook(page, app)
    await tapButton(page, "More ways to add")

    await touch.doubleTap(getButton(page, "Type a note"))

    expect(await app.readRows("notes")).toHaveLength(4)
  })

  test("on a row of Move does not open the camera", async ({ page, app, touch }) => {
    await openBook(page, app)
    await touch.longPress(getButton(page, /^p\. 1/))
    await tapButton(page, /^Move/)
    await app.enqueuePhotos("english-highlight")

    await touch.doubleTap(getButton(page, /^Emma/))

    await expect(page.getByText(/^Moved/)).toBeVisible()
    expect(await app.listStoredPaths()).toEqual([])
  })

  for (const buttonName of ["Skip", "Confirm"]) {
    test(`on ${buttonName} leaves the next photo open`, async ({ page, app, touch }) => {
      await openBook(page, app)
      await app.enqueuePhotos("english-highlight", "english-underline", "english-unmarked")
      await tapButton(page, "More ways to add")
      await tapButton(page, "Import photos")
      await tapButton(page, "Review each photo")
      await page.getByText("2 passages found").waitFor()

      await touch.doubleTap(getButton(page, buttonName))

      await expect(page.getByRole("heading", { name: "Photo 2 of 3" })).toBeVisible()
    })
  }
})

test.describe("two quick taps", () => {
  test("on Next note advance by two notes", async ({ page, app, touch }) => {
    await openBook(page, app)
    await tapButton(page, /^p\. 1/)

    await touch.doubleTap(getButton(page, "Next note"))

    await expect(page.getByText("3 of 3")).toBeVisible()
  })

  test("on a checkbox row toggle it twice", async ({ page, app, touch }) => {
    await openBook(page, app)
    await tapButton(page, "Select")
    const row = page.getByRole("checkbox", { name: /^p\. 1/ })
    await row.tap()

    await touch.doubleTap(row)

    await expect(row).toBeChecked()
  })

  test("on Undo remove two strokes", async ({ page, app, touch }) => {
    await app.open({ ...LIBRARY, consent: false })
    await capturePage(page, app)
    for (const y of [0.3, 0.6]) {
      await drawStroke(page, touch, [
        { x: 0.2, y },
        { x: 0.8, y },
      ])
    }

    await touch.doubleTap(getButton(page, "Undo"))

    await expect(getButton(page, "Undo")).toBeDisabled()
  })
})

test("a tap beside the consent sheet stores no answer", async ({ page, app, touch, backend }) => {
  await typeServerAddress(page, app, backend.url)
  await tapButton(page, "Save")

  await touch.tap(page.getByRole("dialog"), TOP_EDGE)

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible()
  expect(await app.readRows("settings")).toMatchObject([{ consentServerUrl: null }])
})
