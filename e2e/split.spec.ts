import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"

import { getButton, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage } from "./support/maskScreen"

const { detect, thought } = DEFAULT_RESPONSES
const [FIRST_PASSAGE, SECOND_PASSAGE] = detect.text.split("\n\n")
const WHOLE_NOTE = { excerptText: detect.text, thoughtText: thought.text }
const SPLIT_NOTES = [
  { excerptText: FIRST_PASSAGE, thoughtText: thought.text },
  { excerptText: SECOND_PASSAGE, thoughtText: "", thoughtStatus: "done" },
]
const CROSSING_NOTES = [
  { page: 92, excerptText: "The mass of men lead lives of quiet des-", images: [{}] },
  { page: 93, excerptText: "peration.", images: [{}] },
]

async function openBook(page, app, notes, options = {}) {
  await app.open({ books: [{ notes }], consent: true, ...options })
  await tapButton(page, /^Walden.*notes?/)
}

test("split: a note for each passage shares one photo, and the choice is remembered", async ({
  page,
  app,
}) => {
  await app.open({ books: [{}], consent: true })
  await capturePage(page, app)

  await page.getByText("A note for each").tap()
  await tapButton(page, "Confirm 2 notes")

  await expect(page.getByText("2 notes saved")).toBeVisible()
  await expect.poll(() => app.readRows("notes")).toMatchObject(SPLIT_NOTES)
  expect((await app.listStoredPaths()).filter(path => path.startsWith("photos/"))).toHaveLength(1)
  expect(await app.readRows("settings")).toMatchObject([{ isNotePerPassage: true }])
})

test("split: an offline import follows the remembered choice after a kill", async ({
  page,
  app,
}) => {
  await openBook(page, app, [], {
    settings: { isNotePerPassage: true },
    switches: { isOffline: true },
  })
  await app.enqueuePhotos("english-highlight", "english-underline")
  await tapButton(page, "More ways to add")
  await tapButton(page, "Import photos")
  await tapButton(page, "Use detected highlights for all")
  await expect(page.getByText("2 notes saved")).toBeVisible()

  await app.restart()
  await app.setSwitches({ isOffline: false })

  const expectedNotes = SPLIT_NOTES.flatMap(note => [note, note])
  await expect.poll(() => app.readRows("notes")).toMatchObject(expectedNotes)
})

test("split: the editor splits a note, and its menu undoes that", async ({ page, app }) => {
  await app.open({ books: [{}], consent: true })
  await capturePage(page, app)
  await page.getByText(/^2 passages/).waitFor()
  await tapButton(page, "Confirm")
  await tapButton(page, /What is essential for me/)

  await tapButton(page, "More options")
  await tapButton(page, /^Split into a note/)
  await expect.poll(() => app.readRows("notes")).toMatchObject(SPLIT_NOTES)
  await expect(page.getByRole("textbox", { name: "Excerpt" })).toHaveValue(FIRST_PASSAGE)

  await tapButton(page, "More options")
  await tapButton(page, "Undo split")
  await expect.poll(() => app.readRows("notes")).toMatchObject([WHOLE_NOTE])
})

test("split: a passage that crosses a page is joined, and Undo separates it", async ({
  page,
  app,
}) => {
  await openBook(page, app, CROSSING_NOTES)

  await tapButton(page, "Join")
  await tapButton(page, "desperation")
  await expect(getButton(page, /^p\. 92–93, .*quiet desperation\./)).toBeVisible()

  await tapButton(page, "Undo")
  await expect(getButton(page, /^p\. 93, peration/)).toBeVisible()
})

test("split: a dismissed offer to join leaves both notes", async ({ page, app }) => {
  await openBook(page, app, CROSSING_NOTES)

  await tapButton(page, "Don't join")

  await expect(getButton(page, "Join")).toBeHidden()
  expect(await app.readRows("notes")).toHaveLength(2)
})

test("split: a result without a removed page is not offered as a replacement", async ({
  page,
  app,
}) => {
  const texts = { thoughtText: "Both pages", thoughtSuggestion: "One page", isThoughtEdited: true }
  await openBook(page, app, [{ ...texts, isPageRemoved: true, images: [{}] }])

  await tapButton(page, /Both pages/)

  await expect(page.getByText(/only part of the text/)).toBeVisible()
  await expect(getButton(page, "Replace")).toBeHidden()
})
