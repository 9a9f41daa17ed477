import { findAccessibilityViolations } from "./support/accessibility"
import { tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

async function showQrCode(page, text) {
  await expect(page.getByText(/^Point the camera|isn't a server address/)).toBeVisible()
  await page.evaluate(text => window.margent.controls.camera.showBarcode("qr", text), text)
}

test("first launch: without a server, the guide leads to a scanned address and consent", async ({
  app,
  page,
  backend,
}) => {
  const requestedUrls = []
  page.on("request", request => requestedUrls.push(request.url()))
  await app.open({ serverUrl: null })
  await tapButton(page, /^Recognition needs a server/)
  await expect(page.getByText("HOST=0.0.0.0 npm start -w apps/backend")).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
  await tapButton(page, "Set up a server")
  await tapButton(page, "Scan the QR code")

  await showQrCode(page, "WIFI:S:Home;;")
  await expect(page.getByText(/^That code isn't a server address/)).toBeVisible()
  await showQrCode(page, `${backend.url}/health`)
  await expect(page.getByRole("textbox", { name: "Server address" })).toHaveValue(backend.url)
  await tapButton(page, "Save")

  await expect(page.getByRole("dialog", { name: "Recognize text in your photos?" })).toBeVisible()
  expect(requestedUrls.filter(url => url.startsWith(backend.url))).toEqual([])
})

test("first launch: a build with a server names it", async ({ app, page, backend }) => {
  await app.open()

  await expect(page.getByText(`This app uses ${new URL(backend.url).host}`)).toBeVisible()
})

test("first launch: a missing server is mentioned before the first photo", async ({
  app,
  page,
}) => {
  await app.open({ serverUrl: null, books: [{ title: "Walden" }] })
  await app.enqueuePhotos("english-highlight")

  await tapButton(page, /^Capture/)

  await expect(page.getByText("No recognition server yet")).toBeVisible()
  expect(await app.listStoredPaths()).toEqual([])
  await tapButton(page, "Not now")
  await expect(page.getByRole("button", { name: "Confirm" })).toBeVisible()
})

test("first launch: the sample note opens with its photo and can be removed", async ({
  app,
  page,
}) => {
  await app.open({ serverUrl: null })

  await tapButton(page, "See a sample note")
  await expect(page.getByRole("textbox", { name: "Excerpt" })).toHaveValue(/frittered away/)
  expect(await app.listStoredPaths()).toHaveLength(1)
  await tapButton(page, "Back")
  await tapButton(page, "Remove sample")
  await tapButton(page.getByRole("dialog"), "Remove sample")

  await expect(page.getByText("Add your first book")).toBeVisible()
  expect(await app.listStoredPaths()).toEqual([])
})

test("first launch: a reader with a library is not greeted", async ({ app, page }) => {
  await app.open({ serverUrl: null, books: [{ title: "Walden" }] })

  await expect(page.getByRole("button", { name: /^Walden, 0 notes/ })).toBeVisible()
  await expect(page.getByText(/sample|Recognition needs/)).toHaveCount(0)
})
