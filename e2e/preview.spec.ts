import sharp from "sharp"

import { expect, test } from "./support/fixtures"

test("preview: keeps a write that a reload follows at once", async ({ app, page }) => {
  await app.open()

  const navigation = page.waitForEvent("load")
  await page.evaluate(() => {
    window.margent.seedDatabase({}, { theme: "dark" })
    location.reload()
  })
  await navigation
  await app.restart()

  expect(await app.readRows("settings")).toMatchObject([{ theme: "dark" }])
})

test("preview: keeps a stored file across a reload", async ({ app }) => {
  await app.open({ books: [{ notes: [{ images: [{ photo: "english-highlight" }] }] }] })

  await app.restart()

  const [{ localUri, width, height }] = await app.readRows("noteImages")
  expect(await sharp(await app.readStoredFile(localUri)).metadata()).toMatchObject({
    width,
    height,
  })
})

test("preview: keeps a vault file across a reload", async ({ app }) => {
  await app.open({ vaultFiles: [{ displayName: "Reading.md", content: "读书\n" }] })

  await app.restart()

  expect(await app.readVaultText("Reading.md")).toBe("读书\n")
})

test("preview: encodes a rotated photo upright within the size limit", async ({ app, page }) => {
  const create = { width: 4000, height: 3000, channels: 3, background: "white" } as const
  const photo = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  await app.open()
  await app.enqueuePhotos(photo)

  const image = await page.evaluate(async () => {
    const { photos, images } = window.margent.services
    const [uri] = await photos.pickPhotos(1)
    return images.encodeJpeg(uri, 2000)
  })

  expect(image).toMatchObject({ width: 1500, height: 2000 })
})

test("preview: starts in a second tab only after the first has closed", async ({ app, page }) => {
  await app.open()
  const secondPage = await page.context().newPage()

  await secondPage.goto(page.url())
  await expect(secondPage.getByText("open in another tab")).toBeVisible()
  await page.close()

  await expect(secondPage.getByRole("tablist")).toBeVisible()
})

test.describe("on a desktop", () => {
  test.use({ viewport: { width: 1280, height: 960 }, isMobile: false, hasTouch: false })

  test("preview: runs the app in a window of phone size", async ({ page, backend }) => {
    await page.goto(`/?server=${backend.url}`)

    const tabBar = page.frameLocator("iframe").getByRole("tablist")

    expect(await tabBar.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844])
  })

  test("preview: keeps the offline switch across a reload", async ({ page, backend }) => {
    await page.goto(`/?server=${backend.url}`)

    await page.getByRole("switch", { name: "Offline" }).check()
    await page.reload()

    const tabBar = page.frameLocator("iframe").getByRole("tablist")
    expect(await tabBar.evaluate(() => window.margent.services.network.isConnected())).toBe(false)
  })
})
