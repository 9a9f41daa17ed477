import { findAccessibilityViolations } from "./support/accessibility"
import { openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage } from "./support/maskScreen"

function selectOption(page, groupName, name) {
  return page
    .getByRole("radiogroup", { name: groupName, exact: true })
    .getByRole("radio", { name })
    .tap()
}

test("settings: the handwriting language reaches the server", async ({ page, app, backend }) => {
  await app.open({ books: [{}], consent: true })
  await openTab(page, "Settings")
  await selectOption(page, "Handwriting language", "Chinese")

  await openTab(page, "Bookshelf")
  await capturePage(page, app)
  await expect(page.getByText("2 passages found")).toBeVisible()
  await tapButton(page, "Confirm")

  await expect.poll(() => backend.requests.map(request => request.lang)).toContain("zh")
})

test("settings: a build without a server leads to an address, its test and consent", async ({
  page,
  app,
  backend,
}) => {
  await app.open({ serverUrl: null })
  await openTab(page, "Settings")
  await page.getByRole("switch", { name: "Recognize text in photos" }).tap()
  await tapButton(page, "Set up a server")

  await page.getByRole("textbox", { name: "Server address" }).fill(` ${new URL(backend.url).host}/`)
  await tapButton(page, "Test connection")
  await expect(page.getByText("A Margent server answered at this address.")).toBeVisible()
  await tapButton(page, "Save")
  await tapButton(page, "Allow recognition")

  await expect(page.getByRole("button", { name: /^Server/ })).toContainText("Connected")
  await expect(page.getByRole("switch", { name: "Recognize text in photos" })).toBeChecked()
})

test("settings: the dark theme survives a restart", async ({ page, app }) => {
  await app.open()
  await openTab(page, "Settings")
  await selectOption(page, "Theme", "Dark")
  const darkForeground = "rgb(250, 250, 250)"
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("color", darkForeground)

  await app.restart()

  await expect(page.getByRole("heading", { name: "Bookshelf" })).toHaveCSS("color", darkForeground)
})

test("settings: the connection result has no serious accessibility violation", async ({
  page,
  app,
}) => {
  await app.open({ consent: true })
  await openTab(page, "Settings")
  await tapButton(page, /^Server/)

  await tapButton(page, "Test connection")

  await expect(page.getByRole("status")).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})
