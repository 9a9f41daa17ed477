import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"

import { openTab, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage, drawStroke } from "./support/maskScreen"

const THOUGHT = DEFAULT_RESPONSES.thought.text
const THOUGHT_PATH = "/recognize/thought"
const HOLD = { kind: "delay", delayMs: 60_000 } as const
const RESPOND = { kind: "respond" } as const
const DONE = { excerptStatus: "done", thoughtStatus: "done" }

const PENDING_NOTE = { page: 12, thoughtStatus: "pending", images: [{}] }
const BOOK_WITH_JOB = { notes: [{ ...PENDING_NOTE, jobs: [{ kind: "thought" }] }] }

const openBook = page => tapButton(page, /^Walden/)
const getConsentSwitch = page => page.getByRole("switch", { name: "Recognize text in photos" })
const listUploads = backend => backend.requests.filter(request => request.method === "POST")

test("acceptance 5: an offline capture waits for a connection, then finishes by itself", async ({
  page,
  app,
  touch,
}) => {
  await app.open({ books: [{}], consent: true, switches: { isOffline: true } })
  await capturePage(page, app)
  await drawStroke(page, touch, [
    { x: 0.2, y: 0.3 },
    { x: 0.8, y: 0.3 },
  ])
  await tapButton(page, "Confirm")
  await expect(page.getByText("Waiting for connection")).toBeVisible()

  await app.setSwitches({ isOffline: false })

  await expect(page.getByText("Done", { exact: true })).toBeVisible()
  expect(await app.readRows("notes")).toMatchObject([DONE])
})

test("acceptance 6: without consent nothing is sent and both blocks are empty and editable", async ({
  page,
  app,
  backend,
}) => {
  const serverRequests = []
  page.on("request", request => {
    if (request.url().startsWith(backend.url)) serverRequests.push(request.url())
  })
  await app.open({ books: [{}], consent: false })
  await capturePage(page, app)
  await tapButton(page, "Confirm")
  await tapButton(page, "Save thought only")
  await tapButton(page, /Not recognized/)

  for (const name of ["Excerpt", "Thought"]) {
    const block = page.getByRole("textbox", { name })
    await expect(block).toHaveValue("")
    await block.fill("Typed by hand")
    await expect(block).toHaveValue("Typed by hand")
  }
  expect(await app.readRows("notes")).toMatchObject([
    { excerptStatus: "pending", thoughtStatus: "pending" },
  ])
  expect(serverRequests).toEqual([])
})

test("queue: the first capture names the server and uploads only after Allow", async ({
  page,
  app,
  backend,
}) => {
  await app.open({ books: [{}] })
  await app.enqueuePhotos("english-highlight")
  await tapButton(page, /^Capture/)
  await expect(page.getByRole("dialog")).toContainText(new URL(backend.url).host)
  expect(backend.requests).toEqual([])

  await tapButton(page, "Allow recognition")

  await expect(page.getByText("2 passages found")).toBeVisible()
})

test("queue: a job that a kill interrupts finishes after the restart", async ({
  page,
  app,
  backend,
}) => {
  backend.setBehavior(HOLD, THOUGHT_PATH)
  await app.open({ books: [BOOK_WITH_JOB], consent: true })
  await expect.poll(() => listUploads(backend).length).toBe(1)

  await app.restart()
  await openBook(page)
  await expect(page.getByText("Recognizing")).toBeVisible()
  backend.setBehavior(RESPOND)

  await expect(page.getByText(THOUGHT)).toBeVisible()
})

test("queue: HTTP 400 fails the note at once with its reason", async ({ page, app, backend }) => {
  backend.setBehavior({ kind: "error", statusCode: 400 }, THOUGHT_PATH)
  await app.open({ books: [BOOK_WITH_JOB], consent: true })
  await openBook(page)

  await expect(page.getByText("Failed · photo couldn't be read")).toBeVisible()
  expect(listUploads(backend)).toHaveLength(1)
})

test("queue: HTTP 503 waits for a connection and succeeds on a retry", async ({
  page,
  app,
  backend,
}) => {
  backend.setBehavior(HOLD, THOUGHT_PATH)
  await app.open({ books: [BOOK_WITH_JOB], consent: true })
  await openBook(page)
  backend.setBehavior({ kind: "error", statusCode: 503 }, THOUGHT_PATH)
  await expect(page.getByText("Waiting for connection")).toBeVisible()

  backend.setBehavior(RESPOND)

  await expect(page.getByText(THOUGHT)).toBeVisible({ timeout: 15_000 })
})

test("queue: Retry all recognizes the failed notes", async ({ page, app, backend }) => {
  backend.setBehavior({ kind: "error", statusCode: 400 }, THOUGHT_PATH)
  const notes = [...BOOK_WITH_JOB.notes, ...BOOK_WITH_JOB.notes]
  await app.open({ books: [{ notes }], consent: true })
  await openBook(page)
  await expect(page.getByText("2 notes couldn't be recognized")).toBeVisible()

  backend.setBehavior(RESPOND)
  await tapButton(page, "Retry all")

  await expect(page.getByText(THOUGHT)).toHaveCount(2)
  await expect(page.getByRole("button", { name: "Retry all" })).toBeHidden()
})

test("queue: a result for an edited block waits as a suggestion across a restart", async ({
  page,
  app,
  backend,
}) => {
  backend.setBehavior(HOLD, THOUGHT_PATH)
  await app.open({ books: [BOOK_WITH_JOB], consent: true })
  await openBook(page)
  await tapButton(page, /Recognizing/)
  const thought = page.getByRole("textbox", { name: "Thought" })
  await thought.fill("My own words")
  backend.setBehavior(RESPOND)
  await expect(page.getByText("Replace with recognized text?")).toBeVisible()

  await app.restart()
  await openBook(page)
  await tapButton(page, /Recognized text to review/)

  await expect(page.getByText(THOUGHT)).toBeVisible()
  await expect(thought).toHaveValue("My own words")
})

test("queue: switching consent off aborts the upload and deletes the job", async ({
  page,
  app,
  backend,
}) => {
  backend.setBehavior(HOLD, THOUGHT_PATH)
  await app.open({ books: [BOOK_WITH_JOB], consent: true })
  await expect.poll(() => listUploads(backend).length).toBe(1)
  await openTab(page, "Settings")

  const abortedUpload = page.waitForEvent("requestfailed", request => request.method() === "POST")
  await getConsentSwitch(page).tap()
  await abortedUpload

  expect(await app.readRows("recognitionJobs")).toEqual([])
  expect(await app.readRows("notes")).toMatchObject([{ thoughtStatus: "pending" }])
})

test("queue: switching consent on uploads earlier notes only after asking", async ({
  page,
  app,
  backend,
}) => {
  await app.open({ books: [{ notes: [PENDING_NOTE] }], consent: false })
  await openTab(page, "Settings")
  await getConsentSwitch(page).tap()
  await expect(page.getByRole("dialog", { name: "Recognize 1 earlier note?" })).toBeVisible()
  expect(listUploads(backend)).toEqual([])

  await tapButton(page, "Recognize 1 note")

  await expect.poll(() => app.readRows("notes")).toMatchObject([{ thoughtText: THOUGHT }])
})
