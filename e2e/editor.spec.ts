import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"

import { tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { drawStroke } from "./support/maskScreen"

const SAVED_AT = "2020-01-02T00:00:00.000Z"
const EXCERPT = "I went to the woods because I wished to live deliberately"
const THOUGHT = "An experiment"
const MARKED_IMAGE = { detectedBoxes: [{ x: 0.15, y: 0.35, w: 0.7, h: 0.06, text: EXCERPT }] }

async function openFirstNote(page) {
  await tapButton(page, /^Walden/)
  await tapButton(page, /^p\. 90/)
  await expect(getField(page, "Excerpt")).toBeVisible()
}

async function openEditor({ app, page }, noteValues = {}) {
  const note = {
    page: 90,
    excerptText: EXCERPT,
    excerptSavedAt: SAVED_AT,
    thoughtText: THOUGHT,
    thoughtSavedAt: SAVED_AT,
    images: [MARKED_IMAGE],
    ...noteValues,
  }
  const nextNote = { page: 91, thoughtText: "The next note", tags: ["simplicity"] }
  await app.open({ consent: true, books: [{ notes: [note, nextNote] }] })
  await openFirstNote(page)
}

function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true })
}

function getCarousel(page) {
  return page.getByRole("img", { name: "Photo of the page" })
}

async function measurePhoto(page) {
  return getCarousel(page).locator("img").first().boundingBox()
}

async function readNote(app) {
  const [note] = await app.readRows("notes")
  return note
}

test("acceptance 7: saving the thought changes thoughtSavedAt and not excerptSavedAt", async ({
  app,
  page,
}) => {
  await openEditor({ app, page })

  await getField(page, "Thought").fill("An experiment, not an escape")
  await tapButton(page, "Save thought")

  await expect(page.getByTestId("thought-block").getByText("Saved")).toBeVisible()
  const note = await readNote(app)
  expect(note.thoughtText).toBe("An experiment, not an escape")
  expect(Date.parse(note.thoughtSavedAt)).toBeGreaterThan(Date.parse(SAVED_AT))
  expect(note.excerptSavedAt).toBe(SAVED_AT)
})

test("acceptance 11: adding a seventh image is blocked with a message", async ({ app, page }) => {
  await openEditor({ app, page }, { images: Array(6).fill({}) })

  await tapButton(page, "Add photo")

  await expect(page.getByRole("alert")).toContainText("up to 6 photos")
  await expect(page.getByRole("dialog")).toBeHidden()
  expect(await app.readRows("noteImages")).toHaveLength(6)
})

test("editor: unsaved text survives a kill and is restored as unsaved", async ({ app, page }) => {
  await openEditor({ app, page })
  await getField(page, "Thought").fill("Half a sent")

  await app.restart()
  await openFirstNote(page)

  await expect(getField(page, "Thought")).toHaveValue("Half a sent")
  await expect(page.getByRole("button", { name: "Save thought" })).toBeVisible()
})

test("editor: going to the next note offers to save", async ({ app, page }) => {
  await openEditor({ app, page })
  await getField(page, "Excerpt").fill("Corrected")

  await tapButton(page, "Next note")
  await tapButton(page.getByRole("dialog"), "Save")

  await expect(getField(page, "Thought")).toHaveValue("The next note")
  expect((await readNote(app)).excerptText).toBe("Corrected")
})

test("editor: a result during pinyin composition becomes a suggestion", async ({
  app,
  page,
  backend,
  context,
}) => {
  backend.setBehavior({ kind: "delay", delayMs: 25_000 }, "/recognize/thought")
  await openEditor({ app, page }, { thoughtText: "" })
  await tapButton(page, "Re-run recognition of the thought")
  await expect.poll(() => backend.requests.map(({ path }) => path)).toContain("/recognize/thought")
  const session = await context.newCDPSession(page)

  await getField(page, "Thought").tap()
  await session.send("Input.imeSetComposition", {
    text: "du shu",
    selectionStart: 6,
    selectionEnd: 6,
  })
  backend.setBehavior({ kind: "respond" }, "/recognize/thought")
  await expect(page.getByText("Replace with recognized text?")).toBeVisible()
  await session.send("Input.insertText", { text: "读书" })

  await expect(getField(page, "Thought")).toHaveValue("读书")
  await tapButton(page, "Replace")
  await expect(getField(page, "Thought")).toHaveValue(DEFAULT_RESPONSES.thought.text)
})

test("editor: a suggested tag replaces the unfinished text", async ({ app, page }) => {
  await openEditor({ app, page })

  await getField(page, "Tags").tap()
  await page.keyboard.type("deep work,sim")
  await tapButton(page, "Add tag simplicity")

  await expect(getField(page, "Tags")).toHaveValue("")
  expect((await readNote(app)).tags).toEqual(["deep-work", "simplicity"])
})

test("editor: Save and the photo stay in view while typing a long thought", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openEditor({ app, page })

  await getField(page, "Thought").tap()
  await page.keyboard.type("a\n".repeat(20))

  await expect(page.getByRole("button", { name: "Save thought" })).toBeInViewport({ ratio: 1 })
  await expect(getField(page, "Thought")).toBeInViewport({ ratio: 1 })
  await expect(getCarousel(page)).toBeInViewport({ ratio: 1 })
})

test("editor: a note without known remarks opens with both margins", async ({ app, page }) => {
  await openEditor({ app, page })

  const viewport = await getCarousel(page).boundingBox()
  expect((await measurePhoto(page)).width).toBeCloseTo(viewport.width, 0)
})

test("editor: the photo moves to the printed line at the caret", async ({ app, page }) => {
  const lastBox = { x: 0.15, y: 0.85, w: 0.7, h: 0.03, text: "Simplify, simplify." }
  const images = [{ detectedBoxes: [...MARKED_IMAGE.detectedBoxes, lastBox] }]
  await openEditor({ app, page }, { excerptText: `${EXCERPT}\n\n${lastBox.text}`, images })
  const viewport = await getCarousel(page).boundingBox()
  async function isLastBoxVisible() {
    const photo = await measurePhoto(page)
    return photo.y + (lastBox.y + lastBox.h) * photo.height < viewport.y + viewport.height
  }
  expect(await isLastBoxVisible()).toBe(false)

  await getField(page, "Excerpt").tap()
  await page.keyboard.press("ArrowDown")
  await page.keyboard.press("ArrowDown")

  await expect.poll(isLastBoxVisible).toBe(true)
})

test("editor: a pinch magnifies the photo", async ({ app, page, touch }) => {
  await openEditor({ app, page })
  const initialWidth = (await measurePhoto(page)).width

  await touch.pinch(getCarousel(page), 3)

  await expect
    .poll(async () => (await measurePhoto(page)).width)
    .toBeGreaterThan(1.5 * initialWidth)
})

test("editor: a swipe shows the next photo", async ({ app, page, touch }) => {
  await openEditor({ app, page }, { images: [MARKED_IMAGE, {}] })

  await touch.swipe(getCarousel(page), "left")

  await expect(page.getByText("Photo 2 of 2")).toBeVisible()
})

test("editor: a tap opens the photo full screen", async ({ app, page, touch }) => {
  await openEditor({ app, page })

  await touch.tap(getCarousel(page))

  await expect(page.getByRole("button", { name: "Close" })).toBeVisible()
  await expect.poll(async () => (await measurePhoto(page)).width).toBe(page.viewportSize().width)
})

test("editor: an added photo can be removed again", async ({ app, page }) => {
  await openEditor({ app, page })
  const initialPaths = await app.listStoredPaths()
  await app.enqueuePhotos("english-unmarked")
  await tapButton(page, "Add photo")
  await tapButton(page, "Choose from library")
  await expect(page.getByText("Photo 2 of 2")).toBeVisible()

  await tapButton(page, "More options")
  await tapButton(page, "Remove photo")
  await tapButton(page.getByRole("dialog", { name: "Remove this photo?" }), "Remove photo")

  await expect(page.getByText("Photo 2 of 2")).toBeHidden()
  expect(await app.listStoredPaths()).toEqual(initialPaths)
})

test("editor: Edit area keeps unsaved text and recognizes the new area", async ({
  app,
  page,
  touch,
}) => {
  await openEditor({ app, page })
  await getField(page, "Thought").fill("Unsaved")

  await tapButton(page, "Edit area")
  await drawStroke(page, touch, [
    { x: 0.2, y: 0.6 },
    { x: 0.8, y: 0.6 },
  ])
  await tapButton(page, "Confirm")

  await expect(getField(page, "Excerpt")).toHaveValue(/we live meanly, like ants/)
  await expect(getField(page, "Thought")).toHaveValue("Unsaved")
})

test("editor: the photo sits beside the blocks on a tablet", async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 })
  await openEditor({ app, page })

  const carousel = await getCarousel(page).boundingBox()
  const excerpt = await getField(page, "Excerpt").boundingBox()

  expect(excerpt.x).toBeGreaterThan(carousel.x + carousel.width)
})
