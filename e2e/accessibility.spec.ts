import { findAccessibilityViolations } from "./support/accessibility"
import { openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage } from "./support/maskScreen"

const NOTE = {
  page: 90,
  excerptText: "Simplify, simplify.",
  thoughtText: "But how?",
  tags: ["simplicity"],
  images: [{ photo: "english-highlight" }],
}
const LIBRARY = {
  books: [{ title: "Walden", author: "Henry D. Thoreau", notes: [NOTE] }],
  vaultFiles: [{ displayName: "Reading.md" }],
}

async function expectNoViolation(page, screenName) {
  // A button stays translucent for a moment after its tap.
  await expect.poll(() => findAccessibilityViolations(page), screenName).toEqual([])
}

for (const theme of ["light", "dark"]) {
  const settings = { theme, defaultVaultFileId: "Reading.md" }

  test(`accessibility: the empty shelf and the book form, ${theme}`, async ({ app, page }) => {
    await app.open({ settings: { theme } })
    await expectNoViolation(page, "empty Bookshelf")

    await tapButton(page, "Add book")
    await page.getByRole("textbox", { name: "Title" }).fill("Walden")
    await tapButton(page, "Look up")
    await page.getByText("2 matches").waitFor()
    await expectNoViolation(page, "Book Form")
  })

  test(`accessibility: the shelf, consent and Mask, ${theme}`, async ({ app, page }) => {
    await app.open({ ...LIBRARY, settings, consent: false })
    await expectNoViolation(page, "Bookshelf")

    await capturePage(page, app)
    await tapButton(page, "Turn on recognition")
    await expectNoViolation(page, "consent sheet")

    await tapButton(page, "Allow recognition")
    await page.getByText("2 passages found").waitFor()
    await expectNoViolation(page, "Mask")
  })

  test(`accessibility: Book Detail and the export, ${theme}`, async ({ app, page }) => {
    await app.open({ ...LIBRARY, settings })
    await tapButton(page, /^Walden/)
    await expectNoViolation(page, "Book Detail")

    await tapButton(page, "Select")
    await tapButton(page, "Select all")
    await expectNoViolation(page, "selection mode")

    await tapButton(page, "Export")
    await expectNoViolation(page, "Export Sheet")
  })

  test(`accessibility: Search and the editor, ${theme}`, async ({ app, page }) => {
    await app.open({ ...LIBRARY, settings })
    await openTab(page, "Search")
    await page.getByRole("searchbox").fill("simpl")
    await expectNoViolation(page, "Search")

    await tapButton(page, /But how/)
    await expectNoViolation(page, "Note Editor")

    await tapButton(page, "Show Markdown preview")
    await expectNoViolation(page, "Markdown preview")

    await tapButton(page, "More options")
    await tapButton(page, "View full screen")
    await expectNoViolation(page, "full-screen photo")
  })

  test(`accessibility: Settings and Server, ${theme}`, async ({ app, page }) => {
    await app.open({ ...LIBRARY, settings })
    await openTab(page, "Settings")
    await expectNoViolation(page, "Settings")

    await tapButton(page, /^Server/)
    await expectNoViolation(page, "Server")
  })
}
