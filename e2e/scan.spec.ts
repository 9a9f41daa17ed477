import { findAccessibilityViolations } from "./support/accessibility"
import { getButton, startTapCounter, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

async function openBook(page, app, options = { consent: true }) {
  await app.open({ books: [{}], ...options })
  await tapButton(page, /^Walden.*0 notes/)
}

async function scanPages(page, pageCount) {
  await tapButton(page, "Scan pages")
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) await tapButton(page, "Take photo")
  await expect(getButton(page, `Done · ${pageCount}`)).toBeVisible()
}

/** Gives the detect responses the page numbers 91, 92 and so on. */
function numberPages(page) {
  let nextNumber = 91
  return page.route("**/recognize/detect", route => {
    const pageNumber = nextNumber++
    const json = { boxes: [], pageNumber, pageLabel: String(pageNumber) }
    return route.fulfill({ json })
  })
}

function countDetections(backend) {
  return backend.requests.filter(({ path }) => path === "/recognize/detect").length
}

function showBarcode(page, text) {
  return page.evaluate(code => window.margent.controls.camera.showBarcode("ean13", code), text)
}

async function openIsbnScanner(page, app) {
  await app.open()
  await tapButton(page, "Add book")
  await tapButton(page, "Scan the barcode")
  await expect(page.getByText(/^Point the camera/)).toBeVisible()
}

test("scan: 20 pages take 23 taps and one detection each", async ({ page, app, backend }) => {
  test.slow()
  await openBook(page, app)
  const readTapCount = await startTapCounter(page)

  await scanPages(page, 20)
  await tapButton(page, "Done · 20")
  await tapButton(page, "Use detected highlights for all")

  await expect
    .poll(() => app.readRows("notes"), { timeout: 60_000 })
    .toMatchObject(Array(20).fill({ excerptStatus: "done", thoughtStatus: "done" }))
  expect(await readTapCount()).toBe(23)
  expect(countDetections(backend)).toBe(20)
})

test("scan: a review uses the scanner's detections", async ({ page, app, backend }) => {
  await openBook(page, app)
  await scanPages(page, 2)
  await expect.poll(() => countDetections(backend)).toBe(2)

  await tapButton(page, "Done · 2")
  await tapButton(page, "Review each photo")

  await expect(page.getByText(/^2 passages/)).toBeVisible()
  expect(countDetections(backend)).toBe(2)
})

test("scan: thumbnails show the page numbers, also of a retake", async ({ page, app }) => {
  await numberPages(page)
  await openBook(page, app)
  await scanPages(page, 2)
  await expect(getButton(page, /^Photo \d/)).toHaveText(["p. 91", "p. 92"])

  await tapButton(page, "Retake last")
  await tapButton(page, "Take photo")

  await expect(getButton(page, /^Photo \d/)).toHaveText(["p. 91", "p. 93"])
})

test("scan: no request is sent without consent", async ({ page, app, backend }) => {
  await openBook(page, app, { consent: false })
  await scanPages(page, 2)

  await tapButton(page, "Done · 2")

  await expect(page.getByRole("heading", { name: "Photo 1 of 2" })).toBeVisible()
  expect(backend.requests).toEqual([])
})

test("scan: the pages are offered after a kill", async ({ page, app }) => {
  await openBook(page, app)
  await scanPages(page, 3)

  await app.restart()

  await expect(page.getByRole("dialog", { name: /^3 unsaved photos/ })).toBeVisible()
})

test("scan: the screen has no accessibility violation", async ({ page, app }) => {
  await openBook(page, app)
  await scanPages(page, 1)

  expect(await findAccessibilityViolations(page)).toEqual([])
})

test("scan: an ISBN barcode fills in the book form", async ({ page, app }) => {
  await openIsbnScanner(page, app)

  await showBarcode(page, "9780691096124")
  await tapButton(page, /^Walden.*Thoreau/)

  await expect(page.getByRole("textbox", { name: "Author" })).toHaveValue("Henry David Thoreau")
})

test("scan: a barcode that is no ISBN is rejected", async ({ page, app }) => {
  await openIsbnScanner(page, app)

  await showBarcode(page, "4006381333931")

  await expect(page.getByText(/^That barcode isn't an ISBN/)).toBeVisible()
})
