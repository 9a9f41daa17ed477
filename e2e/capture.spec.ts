import { readSamplePage } from "@margent/samples/samplePages"
import sharp from "sharp"

import { tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage, drawStroke, getMaskPhoto } from "./support/maskScreen"
import { BACKEND_URL } from "./support/servers"

/** `polygon` runs along the line's top edge and back along its bottom edge. */
function getCenterline(polygon) {
  return polygon.slice(0, polygon.length / 2).map((top, pointIndex) => {
    const bottom = polygon.at(-1 - pointIndex)
    return { x: (top.x + bottom.x) / 2, y: (top.y + bottom.y) / 2 }
  })
}

test("acceptance 3: a denied camera shows the explanation, Settings link and library", async ({
  page,
  app,
}) => {
  await app.open({ books: [{}], switches: { isCameraDenied: true } })

  await tapButton(page, /^Capture/)

  const sheet = page.getByRole("dialog", { name: "Margent can't use the camera" })
  await expect(sheet.getByText("Camera access is turned off.")).toBeVisible()
  await expect(sheet.getByRole("button", { name: "Open Settings" })).toBeVisible()
  await expect(sheet.getByRole("button", { name: "Choose from library" })).toBeVisible()
})

test("acceptance 4: a painted line becomes the excerpt and the handwriting the thought", async ({
  page,
  app,
  touch,
}) => {
  const sample = readSamplePage("english-underline")
  const centerline = getCenterline(sample.marks[0].polygons[0])
  await app.open({ books: [{}], consent: true, serverUrl: BACKEND_URL })
  await capturePage(page, app, "english-underline")
  // Detected boxes must not contribute: a first stroke deselects late ones, and Clear early ones.
  await touch.tap(getMaskPhoto(page), { x: 0.5, y: 0.2 })
  await tapButton(page, "Clear")

  await drawStroke(page, touch, [centerline[0], centerline.at(-1)])
  await tapButton(page, "Confirm")

  await expect
    .poll(() => app.readRows("notes"))
    .toMatchObject([
      {
        excerptText: sample.markedText,
        excerptStatus: "done",
        thoughtText: sample.handwritingText,
        thoughtStatus: "done",
      },
    ])
})

test("capture: Capture and Confirm store the excerpt, thought and page number", async ({
  page,
  app,
}) => {
  const sample = readSamplePage("english-highlight")
  await app.open({ books: [{}], consent: true, serverUrl: BACKEND_URL })

  await capturePage(page, app, "english-highlight")
  await expect(page.getByText("2 passages found")).toBeVisible()
  await tapButton(page, "Confirm")

  await expect
    .poll(() => app.readRows("notes"))
    .toMatchObject([
      {
        excerptText: sample.markedText,
        thoughtText: sample.handwritingText,
        page: sample.pageNumber,
      },
    ])
})

test("capture: Next page opens the camera and continues the page numbers", async ({
  page,
  app,
}) => {
  await app.open({ books: [{ notes: [{ page: 11 }] }], consent: true })
  await capturePage(page, app)
  await expect(page.getByText("2 passages found")).toBeVisible()
  await tapButton(page, "Confirm")

  await app.enqueuePhotos("english-underline")
  await tapButton(page, "Next page")

  await expect(page.getByRole("textbox", { name: "Page" })).toHaveValue("13")
})

test("capture: a photo that was open on Mask during a kill becomes a note", async ({
  page,
  app,
}) => {
  await app.open({ books: [{}], consent: true })
  await capturePage(page, app)

  await app.restart()
  await tapButton(page, "Continue")
  await expect(page.getByText("2 passages found")).toBeVisible()
  await tapButton(page, "Confirm")

  await expect.poll(() => app.readRows("notes")).toMatchObject([{ excerptStatus: "done" }])
})

test("capture: a large rotated photo is stored as an upright JPEG without metadata", async ({
  page,
  app,
}) => {
  const photo = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: "white" },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  await app.open({ books: [{}], consent: true })

  await capturePage(page, app, photo)
  await expect(page.getByText("2 passages found")).toBeVisible()
  await tapButton(page, "Confirm")
  await expect(page.getByText("Note saved")).toBeVisible()

  const [image] = await app.readRows("noteImages")
  const { format, width, height, exif } = await sharp(
    await app.readStoredFile(image.localUri)
  ).metadata()
  expect({ format, width, height, exif }).toEqual({ format: "jpeg", width: 1500, height: 2000 })
})
