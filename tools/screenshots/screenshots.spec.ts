// Usage: npm run screenshots. Uses the preview as a reader would, and writes docs/images/.
import { join } from "node:path"

import sharp from "sharp"

import { tapButton } from "../../e2e/support/buttons"
import { test } from "../../e2e/support/fixtures"
import { capturePage } from "../../e2e/support/maskScreen"
import { BACKEND_URL } from "../../e2e/support/servers"

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../docs/images")
const ANIMATION_DURATION_MS = 800
const GAP_PX = 32
const BACKGROUND_COLOR = "#d9d9de"

test.use({ deviceScaleFactor: 1.5 })

async function writeImageRow(fileName: string, screenshots: Buffer[]): Promise<void> {
  const layout = { across: screenshots.length, shim: GAP_PX, background: BACKGROUND_COLOR }
  await sharp(screenshots, { join: layout })
    .extend({
      top: GAP_PX,
      right: GAP_PX,
      bottom: GAP_PX,
      left: GAP_PX,
      background: BACKGROUND_COLOR,
    })
    .webp({ quality: 88 })
    .toFile(join(OUTPUT_DIRECTORY, fileName))
}

test("write the screenshots", async ({ app, page }) => {
  const screenshots: Buffer[] = []
  async function takeScreenshot(): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    screenshots.push(await page.screenshot())
  }

  await app.open({
    consent: true,
    serverUrl: BACKEND_URL,
    vaultFiles: [{ displayName: "Reading notes.md" }],
    settings: { defaultVaultFileId: "Reading notes.md" },
  })
  await page.evaluate(() => window.margent.loadSampleLibrary())
  await app.restart()
  await takeScreenshot()

  await capturePage(page, app, "english-margin")
  await page.getByText("3 passages found · 2 remarks").waitFor()
  await takeScreenshot()

  await tapButton(page, "Close")
  await tapButton(page, "Discard")
  await tapButton(page, /^Walden/)
  await page.getByRole("radio", { name: "Read" }).tap()
  await takeScreenshot()
  await tapButton(page, /^p\. 90/)
  await takeScreenshot()
  await writeImageRow("core-flow.webp", screenshots.splice(0))

  await page.emulateMedia({ colorScheme: "dark" })
  await tapButton(page, "Back")
  await page.getByRole("radio", { name: "List" }).tap()
  await tapButton(page, "Select")
  await tapButton(page, "Select all")
  await takeScreenshot()
  await tapButton(page, "Export")
  await takeScreenshot()

  await app.restart()
  await page.getByRole("tab", { name: "Search" }).tap()
  await page.getByRole("searchbox").fill("life")
  await takeScreenshot()
  await page.getByRole("tab", { name: "Settings" }).tap()
  await page.getByRole("radio", { name: "简体中文" }).tap()
  await page.getByRole("heading", { name: "设置" }).evaluate(title => title.scrollIntoView(false))
  await takeScreenshot()
  await writeImageRow("dark-theme.webp", screenshots)
})
