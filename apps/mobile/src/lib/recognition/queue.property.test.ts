import { TEST_SERVER_URL } from "@test/testServer"
import { sql } from "drizzle-orm"
import fc from "fast-check"
import { afterEach, expect, it, vi } from "vitest"

import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import { BLOCK_KINDS, getBlock } from "@/lib/notes/blocks"

import { DEVICE_ACTIONS } from "./test/deviceActions"
import { listJobs } from "./test/fixtures"
import { NOTE_ACTIONS } from "./test/noteActions"
import { BOOK_IDS, HOME_SERVER_URL, SimulatedDevice } from "./test/simulatedDevice"

const RUN_COUNT = 40
const MAX_STEP_COUNT = 80
const EIGHT_DAYS_MS = 8 * 24 * 3_600_000

/** Every other action has weight 1. */
const ACTION_WEIGHTS = {
  capturePage: 4,
  captureSplitPage: 2,
  completeUpload: 6,
  completeAllUploads: 6,
  failUpload: 3,
  refuseUpload: 2,
  advanceTime: 4,
  changeNetwork: 3,
  restartApp: 2,
  setConsent: 2,
  acceptPendingNotes: 2,
  typeText: 3,
  saveText: 3,
  rerunBlock: 6,
  editArea: 3,
  mergeNotes: 4,
  moveNote: 2,
}

const weightedActions = Object.keys({ ...DEVICE_ACTIONS, ...NOTE_ACTIONS }).map(name => ({
  arbitrary: fc.constant(name),
  weight: ACTION_WEIGHTS[name] ?? 1,
}))

/** An action reads only the parameters that it needs. */
const stepArbitrary = fc.record({
  action: fc.oneof(...weightedActions),
  /** The next step happens before React has notified the queue of this one. */
  isRefreshLate: fc.boolean(),
  index: fc.nat(5),
  bookId: fc.constantFrom(...BOOK_IDS),
  isEnabled: fc.boolean(),
  kind: fc.constantFrom(...BLOCK_KINDS),
  source: fc.constantFrom("mask", "detect", "none"),
  status: fc.constantFrom(400, 429, 500, 503),
  durationMs: fc.constantFrom(1000, 5000, 30_000, 300_000),
  networkName: fc.constantFrom("home", "foreign", "offline"),
  serverUrl: fc.constantFrom(HOME_SERVER_URL, TEST_SERVER_URL),
})

async function runStep(device, step) {
  if (step.action in DEVICE_ACTIONS) {
    await DEVICE_ACTIONS[step.action](device, step)
  } else {
    const notes = device.listNotes()
    const note = notes[step.index % notes.length]
    if (note) await NOTE_ACTIONS[step.action](device, step, note)
  }
  if (!step.isRefreshLate) device.refreshQueries()
  await vi.advanceTimersByTimeAsync(0)
}

function expectProtectedColumnsKept(device) {
  const notesById = Object.fromEntries(device.listNotes().map(note => [note.id, note]))
  const expectedNotesById = Object.fromEntries(device.expected.protectedColumns)
  expect(notesById, "protected columns").toMatchObject(expectedNotesById)
}

function expectRequestsAllowed(device) {
  expect(device.forbiddenRequests, "forbidden requests").toEqual([])
  expect(device.listOpenUploads().length, "concurrent requests").toBeLessThanOrEqual(2)
  if (!device.expected.hasConsent) {
    expect(listJobs(device.library), "jobs without consent").toEqual([])
  }
}

function expectOneThoughtJobPerPhoto({ library: { database } }) {
  const sharedPhotos = database.values(sql`
    select split_id from recognition_jobs join note_images using (note_id)
    where status = 'running' and kind = 'thought' and split_id is not null
    group by split_id having count(distinct note_id) > 1
  `)
  expect(sharedPhotos, "photos with several running thought jobs").toEqual([])
}

function expectNoOrphans({ library: { database, controls }, expected }) {
  const paths = controls.files.listPaths().filter(path => !expected.interruptedPaths.has(path))
  expect(paths, "stored files").toEqual(listReferencedPaths(database).sort())
  expect(database.values(sql`PRAGMA foreign_key_check`), "orphaned rows").toEqual([])
}

/** Returns to the home network, then responds to every request and runs every timer. */
async function finishJobs(device) {
  if (device.networkName !== "home") DEVICE_ACTIONS.changeNetwork(device, { networkName: "home" })
  await runStep(device, { action: "advanceTime", durationMs: 0 })
  for (let stepCount = 0; stepCount < 200 && vi.getTimerCount() > 0; stepCount += 1) {
    if (device.listOpenUploads().length === 0) await vi.advanceTimersToNextTimerAsync()
    await runStep(device, { action: "completeUpload", index: 0, isEnabled: true })
  }
}

function expectJobsFinished(device) {
  const { library, expected } = device
  const unfinishedJobs = listJobs(library).filter(job => ["queued", "running"].includes(job.status))
  expect(unfinishedJobs, "unfinished jobs").toEqual([])

  for (const note of device.listNotes()) {
    for (const kind of BLOCK_KINDS) {
      const isRequested = expected.requestedBlocks.get(note.id)?.[kind]
      const unfinishedStatuses = isRequested ? ["pending", "processing"] : ["processing"]
      expect(unfinishedStatuses, `unfinished ${kind}`).not.toContain(getBlock(note, kind).status)
    }
  }
}

async function checkInvariants(steps) {
  vi.clearAllTimers()
  const device = await SimulatedDevice.create()
  await runStep(device, { action: "setConsent", isEnabled: true })
  await runStep(device, { action: "capturePage", bookId: BOOK_IDS[0], source: "mask" })

  for (const step of steps) {
    await runStep(device, step)
    expectProtectedColumnsKept(device)
    expectRequestsAllowed(device)
    expectOneThoughtJobPerPhoto(device)
  }

  await finishJobs(device)
  expectJobsFinished(device)
  expectProtectedColumnsKept(device)
  expectRequestsAllowed(device)
  expectNoOrphans(device)

  vi.setSystemTime(Date.now() + EIGHT_DAYS_MS)
  await runStep(device, { action: "restartApp" })
  device.expected.interruptedPaths.clear()
  expectNoOrphans(device)
}

afterEach(() => vi.useRealTimers())

it("holds its invariants for any sequence of edits, responses and faults", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] })
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: "max" })
  // Shrinking a long sequence takes minutes, so a failure would be reported as a timeout.
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkInvariants), {
    numRuns: RUN_COUNT,
    endOnFailure: true,
  })
})
