import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"

import { getButton, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage, drawStroke, getMaskPhoto } from "./support/maskScreen"

const PAGE_PATH = "/recognize/page"
const THOUGHT_PATH = "/recognize/thought"
const HOLD = { kind: "delay", delayMs: 60_000 } as const
const MARROW_SENTENCE = "I wanted to live deep and suck out all the marrow of life."
const LAST_SENTENCE = "Simplicity, simplicity, simplicity!"

const getPreview = page => getButton(page, "Show the selected text")
const countRequests = (backend, path) =>
  backend.requests.filter(request => request.path === path).length

function getWordCenter(word) {
  const { text, words } = DEFAULT_RESPONSES.page
  const { x, y, w, h } = words.find(({ start, end }) => text.slice(start, end) === word)
  return { x: x + w / 2, y: y + h / 2 }
}

function tapWord(page, touch, word) {
  return touch.tap(getMaskPhoto(page), getWordCenter(word))
}

async function openMask(page, app) {
  await app.open({ books: [{}], consent: true })
  await capturePage(page, app)
  await expect(page.getByText("2 passages found")).toBeVisible()
}

async function expectConfirmedExcerpt(page, app, excerptText) {
  await tapButton(page, "Confirm")
  await expect
    .poll(() => app.readRows("notes"))
    .toMatchObject([{ excerptText, excerptStatus: "done" }])
}

test("word selection: two taps quote two sentences, and the shown text is saved", async ({
  page,
  app,
  touch,
}) => {
  await openMask(page, app)
  await tapButton(page, "Clear")

  await tapWord(page, touch, "marrow")
  await tapWord(page, touch, "Simplicity")

  await expect(getPreview(page)).toHaveText(`1${MARROW_SENTENCE}2${LAST_SENTENCE}`)
  await expectConfirmedExcerpt(page, app, `${MARROW_SENTENCE}\n\n${LAST_SENTENCE}`)
})

test("word selection: a low stroke snaps once the page's words arrive", async ({
  page,
  app,
  touch,
  backend,
}) => {
  backend.setBehavior(HOLD, PAGE_PATH)
  await openMask(page, app)
  await tapButton(page, "Clear")
  const { height } = await getMaskPhoto(page).boundingBox()
  const points = ["suck", "marrow"].map(getWordCenter).map(({ x, y }) => ({ x, y: y + 3 / height }))
  await drawStroke(page, touch, points)
  await expect(page.getByText("Reading the page…")).toBeVisible()

  backend.setBehavior({ kind: "respond" })

  await expect(getPreview(page)).toHaveText("suck out all the marrow")
})

test("word selection: the eraser removes a detected word without reading the page", async ({
  page,
  app,
  touch,
  backend,
}) => {
  await openMask(page, app)

  await page.getByRole("radio", { name: "Erase" }).tap()
  await tapWord(page, touch, "only")

  await expectConfirmedExcerpt(page, app, DEFAULT_RESPONSES.detect.text.replace("only", "…"))
  expect(countRequests(backend, PAGE_PATH)).toBe(0)
})

test("word selection: a tap during detection adds its sentence to the passages", async ({
  page,
  app,
  touch,
  backend,
}) => {
  backend.setBehavior(HOLD, "/recognize/detect")
  await app.open({ books: [{}], consent: true })
  await capturePage(page, app)
  await tapWord(page, touch, "Simplicity")

  backend.setBehavior({ kind: "respond" })

  await expect(page.getByText(/^2 passages/)).toBeVisible()
  await expectConfirmedExcerpt(page, app, `${DEFAULT_RESPONSES.detect.text} ${LAST_SENTENCE}`)
})

test("word selection: a rotation keeps the words under the finger", async ({
  page,
  app,
  touch,
}) => {
  await openMask(page, app)
  await tapButton(page, "Clear")
  await tapWord(page, touch, "marrow")
  await expect(getPreview(page)).toHaveText(MARROW_SENTENCE)

  await tapButton(page, "Rotate photo")
  await expect(getButton(page, "Rotate photo")).toBeEnabled()
  const { x, y } = getWordCenter("Simplicity")
  await touch.tap(getMaskPhoto(page), { x: 1 - y, y: x })

  await expectConfirmedExcerpt(page, app, `${MARROW_SENTENCE}\n\n${LAST_SENTENCE}`)
})

test("word selection: Edit area shows the saved words and saves the changed ones", async ({
  page,
  app,
  touch,
}) => {
  await openMask(page, app)
  await tapButton(page, "Clear")
  await tapWord(page, touch, "marrow")
  await expectConfirmedExcerpt(page, app, MARROW_SENTENCE)
  await tapButton(page, /I wanted to live deep/)

  await tapButton(page, "Edit area")
  await expect(getPreview(page)).toHaveText(MARROW_SENTENCE)
  await tapWord(page, touch, "Simplicity")

  await expectConfirmedExcerpt(page, app, `${MARROW_SENTENCE}\n\n${LAST_SENTENCE}`)
})

test("word selection: Save thought only in Edit area deletes the excerpt", async ({
  page,
  app,
}) => {
  await openMask(page, app)
  await tapButton(page, "Confirm")
  await tapButton(page, /I went to the woods/)

  for (const name of ["Edit area", "Clear", "Confirm", "Save thought only"])
    await tapButton(page, name)

  await expect(page.getByRole("textbox", { name: "Excerpt" })).toHaveValue("")
})

test("word selection: a thought that is still being read at Confirm is not sent again", async ({
  page,
  app,
  backend,
}) => {
  backend.setBehavior(HOLD, THOUGHT_PATH)
  await openMask(page, app)
  await expectConfirmedExcerpt(page, app, DEFAULT_RESPONSES.detect.text)

  backend.setBehavior({ kind: "respond" })

  await expect(page.getByText(DEFAULT_RESPONSES.thought.text)).toBeVisible()
  expect(countRequests(backend, THOUGHT_PATH)).toBe(1)
})

test("word selection: the photo keeps half the height of a small phone", async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openMask(page, app)

  expect((await getMaskPhoto(page).boundingBox()).height).toBeGreaterThanOrEqual(568 / 2)
})
