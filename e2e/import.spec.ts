import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"

import { tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

const UNREADABLE_PHOTO = new Uint8Array([1, 2, 3])
const RECOGNIZED_NOTE = {
  excerptText: DEFAULT_RESPONSES.detect.text,
  thoughtText: DEFAULT_RESPONSES.thought.text,
}

async function importPhotos(page, app, photos) {
  await app.open({ books: [{}], consent: true })
  await tapButton(page, /^Walden.*0 notes/)
  await app.enqueuePhotos(...photos)
  await tapButton(page, "More ways to add")
  await tapButton(page, "Import photos")
}

test("import: detected highlights for all give one recognized note per photo", async ({
  page,
  app,
}) => {
  await importPhotos(page, app, ["english-highlight", "english-underline"])

  await tapButton(page, "Use detected highlights for all")

  await expect.poll(() => app.readRows("notes")).toMatchObject([RECOGNIZED_NOTE, RECOGNIZED_NOTE])
})

test("import: an unreadable photo is reported and the others become notes", async ({
  page,
  app,
}) => {
  await importPhotos(page, app, ["english-highlight", UNREADABLE_PHOTO, "english-underline"])

  await tapButton(page, "Use detected highlights for all")

  await expect(page.getByText("Photo 2 couldn't be read")).toBeVisible()
  expect(await app.readRows("notes")).toHaveLength(2)
})

test("import: a review stores the confirmed photos and not the skipped one", async ({
  page,
  app,
}) => {
  await importPhotos(page, app, ["english-highlight", "english-unmarked", "english-underline"])

  await tapButton(page, "Review each photo")
  for (const [photoIndex, action] of ["Confirm", "Skip", "Confirm"].entries()) {
    await expect(page.getByRole("heading", { name: `Photo ${photoIndex + 1} of 3` })).toBeVisible()
    await expect(page.getByText("2 passages found")).toBeVisible()
    await tapButton(page, action)
  }

  await expect(page.getByText("2 notes saved")).toBeVisible()
  expect(await app.readRows("notes")).toHaveLength(2)
})

test("import: the photos that remain after a kill become one note each", async ({ page, app }) => {
  await importPhotos(page, app, ["english-highlight", "english-unmarked", "english-underline"])
  await tapButton(page, "Review each photo")
  await expect(page.getByText("2 passages found")).toBeVisible()
  await tapButton(page, "Confirm")
  await expect(page.getByRole("heading", { name: "Photo 2 of 3" })).toBeVisible()

  await app.restart()
  await tapButton(page.getByRole("dialog", { name: /^2 unsaved photos/ }), "Continue")
  await tapButton(page, "Use detected highlights for all")

  await expect(page.getByText("2 notes saved")).toBeVisible()
  expect(await app.readRows("notes")).toHaveLength(3)
})
