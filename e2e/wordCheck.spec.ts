import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"

import { findAccessibilityViolations } from "./support/accessibility"
import { getButton, startTapCounter, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"

/** Each note has "frittered" flagged in its excerpt, and "essential" and "me" in its thought. */
async function importTwoPages(page, app) {
  await app.open({ books: [{}], consent: true })
  await tapButton(page, /^Walden.*0 notes/)
  await app.enqueuePhotos("english-highlight", "english-underline")
  await tapButton(page, "More ways to add")
  await tapButton(page, "Import photos")
  await tapButton(page, "Use detected highlights for all")
}

async function startCheck(page, app) {
  await importTwoPages(page, app)
  await tapButton(page, "Check 6 words")
  await expect(page.getByText(/^1 of 6/)).toBeVisible()
}

async function openFirstNote(page, app) {
  await importTwoPages(page, app)
  await expect(getButton(page, /3 words to check/)).toHaveCount(2)
  await getButton(page, /3 words to check/)
    .first()
    .tap()
}

function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true })
}

function getCarousel(page) {
  return page.getByRole("img", { name: "Photo of the page" })
}

/** Returns the word of `response` that is under the center of the photo's outline. */
async function readOutlinedWord(page, { text, words }) {
  const photo = await getCarousel(page).locator("img").boundingBox()
  const outline = await getCarousel(page).getByTestId("word-outline").boundingBox()
  const x = (outline.x + outline.width / 2 - photo.x) / photo.width
  const y = (outline.y + outline.height / 2 - photo.y) / photo.height
  const word = words.find(box => x > box.x && x < box.x + box.w && y > box.y && y < box.y + box.h)
  return word && text.slice(word.start, word.end)
}

test("word check: each word of a book takes one tap", async ({ page, app }) => {
  await startCheck(page, app)
  const readTapCount = await startTapCounter(page)

  for (const name of ["Keep", "Replace with especial", "Replace with us"])
    await tapButton(page, name)
  for (const name of ["Replace with flittered", "Remove", "Keep"]) await tapButton(page, name)

  await expect(page.getByText("All words checked")).toBeVisible()
  expect(await readTapCount()).toBe(6)
  expect(await app.readRows("notes")).toMatchObject([
    { excerptText: DEFAULT_RESPONSES.detect.text, thoughtText: "What is especial for us?" },
    { excerptText: expect.stringContaining("is flittered away"), thoughtText: "What is for me?" },
  ])
})

test("word check: the photo zooms to each word", async ({ page, app }) => {
  await startCheck(page, app)
  await expect.poll(() => readOutlinedWord(page, DEFAULT_RESPONSES.detect)).toBe("frittered")

  await tapButton(page, "Keep")

  await expect.poll(() => readOutlinedWord(page, DEFAULT_RESPONSES.thought)).toBe("essential")
  await expect(page.getByTestId("word-outline")).toBeInViewport({ ratio: 1 })
})

test("word check: two quick taps check two words", async ({ page, app, touch }) => {
  await startCheck(page, app)

  await touch.doubleTap(getButton(page, "Keep"))

  await expect(page.getByText(/^3 of 6/)).toBeVisible()
})

test("word check: Undo brings a removed word back", async ({ page, app }) => {
  await startCheck(page, app)
  await tapButton(page, "Remove")

  await tapButton(page, "Undo")

  await expect(page.getByText(/^1 of 6/)).toBeVisible()
  await expect(page.getByTestId("checked-excerpt")).toContainText("frittered")
})

test("word check: a skipped word stays flagged", async ({ page, app }) => {
  await startCheck(page, app)

  await tapButton(page, "More options")
  await tapButton(page, "Skip this word")
  await tapButton(page, "Replace with especial")
  await tapButton(page, "Back")

  await expect(getButton(page, "Check 5 words")).toBeVisible()
})

test("word check: a typed word reaches the open editor", async ({ page, app }) => {
  await openFirstNote(page, app)
  await tapButton(page, "Check 2 words: essential, me")

  await tapButton(page, "Type")
  await getField(page, "The word in the photo").fill("vital ")
  await page.keyboard.press("Enter")
  await tapButton(page, "Keep")
  await tapButton(page, "Done")

  await expect(getField(page, "Thought")).toHaveValue("What is vital for me?")
})

test("word check: unchecked notes can be copied", async ({ page, app }) => {
  await importTwoPages(page, app)
  await expect(getButton(page, "Check 6 words")).toBeVisible()

  for (const name of ["Select", "Select all", "Copy"]) await tapButton(page, name)

  await expect.poll(() => app.readClipboardText()).toContain("frittered")
})

test("word check: the editor opens on the excerpt with the margin note", async ({ page, app }) => {
  await openFirstNote(page, app)

  const viewport = await getCarousel(page).boundingBox()
  const photo = await getCarousel(page).locator("img").boundingBox()
  const [remark] = DEFAULT_RESPONSES.thought.remarks
  const lastLine = DEFAULT_RESPONSES.detect.boxes.at(-1)
  expect(photo.y + remark.y * photo.height).toBeGreaterThan(viewport.y)
  expect(photo.y + lastLine.y * photo.height).toBeLessThan(viewport.y + viewport.height)
})

for (const [name, response, lastWord] of [
  ["Excerpt", DEFAULT_RESPONSES.detect, "detail"],
  ["Thought", DEFAULT_RESPONSES.thought, "me"],
]) {
  test(`word check: the photo follows the caret in an edited ${name}`, async ({ page, app }) => {
    await openFirstNote(page, app)
    await getField(page, name).tap()
    await page.keyboard.press("Control+Home")
    await page.keyboard.type("Some new words. ")

    await page.keyboard.press("Control+End")

    await expect.poll(() => readOutlinedWord(page, response)).toBe(lastWord)
    await expect(page.getByTestId("word-outline")).toBeInViewport({ ratio: 1 })
  })
}

test("word check: an unreadable script is named in the row and the block", async ({
  page,
  app,
}) => {
  const json = { boxes: [], text: "", words: [], hasUnreadableText: true }
  await page.route("**/recognize/detect", route => route.fulfill({ json }))
  await importTwoPages(page, app)

  await getButton(page, /Script not readable/)
    .first()
    .tap()

  await expect(page.getByTestId("excerpt-block")).toContainText("a script that Margent can't read")
})

test("word check: the screen has no accessibility violation", async ({ page, app }) => {
  await startCheck(page, app)

  expect(await findAccessibilityViolations(page)).toEqual([])
})
