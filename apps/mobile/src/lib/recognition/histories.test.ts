import { TEST_SERVER_URL } from "@test/testServer"
import { sql } from "drizzle-orm"
import fc from "fast-check"
import { afterEach, expect, it, vi } from "vitest"

import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import { BLOCK_KINDS, getBlock } from "@/lib/notes/blocks"

import { listJobs } from "./test/fixtures"
import { DEVICE_ACTIONS, listNotes, NOTE_ACTIONS } from "./test/historyActions"
import { HOME_SERVER_URL, SimulatedDevice } from "./test/simulatedDevice"

const HISTORY_COUNT = 500
const TEST_TIMEOUT_MS = 300_000
const EIGHT_DAYS_MS = 8 * 24 * 3_600_000

/** Every other action has weight 1. */
const ACTION_WEIGHTS = {
  capturePage: 6,
  answerUpload: 8,
  failUpload: 3,
  refuseUpload: 2,
  advanceTime: 4,
  changeNetwork: 3,
  restartApp: 2,
  setConsent: 2,
  acceptPendingNotes: 2,
  typeText: 3,
  saveText: 3,
  rerunBlock: 3,
  editArea: 3,
}

const weightedActions = Object.keys({ ...DEVICE_ACTIONS, ...NOTE_ACTIONS }).map(name => ({
  arbitrary: fc.constant(name),
  weight: ACTION_WEIGHTS[name] ?? 1,
}))

/** An action reads only the parameters that it needs. */
const stepArbitrary = fc.record({
  action: fc.oneof(...weightedActions),
  /** The next step happens before React has told the queue about this one. */
  isRefreshLate: fc.boolean(),
  index: fc.nat(5),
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
    const notes = listNotes(device.library)
    const note = notes[step.index % notes.length]
    if (note) await NOTE_ACTIONS[step.action](device, step, note)
  }
  if (!step.isRefreshLate) device.refreshQueries()
  await vi.advanceTimersByTimeAsync(0)
}

function expectTypedTextKept({ library, expected }) {
  const notesById = Object.fromEntries(listNotes(library).map(note => [note.id, note]))
  expect(notesById, "typed text").toMatchObject(Object.fromEntries(expected.typedColumns))
}

function expectRequestsAllowed(device) {
  expect(device.forbiddenRequests, "forbidden requests").toEqual([])
  expect(device.listOpenUploads().length, "concurrent requests").toBeLessThanOrEqual(2)
  if (!device.expected.hasConsent) {
    expect(listJobs(device.library), "jobs without consent").toEqual([])
  }
}

function expectNoOrphans({ library: { database, controls }, expected }) {
  const paths = controls.files.listPaths().filter(path => !expected.interruptedPaths.has(path))
  expect(paths, "stored files").toEqual(listReferencedPaths(database).sort())
  expect(database.values(sql`PRAGMA foreign_key_check`), "orphaned rows").toEqual([])
}

/** Answers every request and fires every timer. Nothing but a return home prompts the queue. */
async function finishJobs(device) {
  if (device.networkName !== "home") DEVICE_ACTIONS.changeNetwork(device, { networkName: "home" })
  await runStep(device, { action: "advanceTime", durationMs: 0 })
  for (let stepCount = 0; stepCount < 200 && vi.getTimerCount() > 0; stepCount += 1) {
    if (device.listOpenUploads().length === 0) await vi.advanceTimersToNextTimerAsync()
    await runStep(device, { action: "answerUpload", index: 0, isEnabled: true })
  }
}

function expectNoStuckJob({ library, expected }) {
  const unfinishedJobs = listJobs(library).filter(job => ["queued", "running"].includes(job.status))
  expect(unfinishedJobs, "stuck jobs").toEqual([])

  for (const note of listNotes(library)) {
    for (const kind of BLOCK_KINDS) {
      const isRequested = expected.requestedBlocks.get(note.id)?.[kind]
      const stuckStatuses = isRequested ? ["pending", "processing"] : ["processing"]
      expect(stuckStatuses, `stuck ${kind}`).not.toContain(getBlock(note, kind).status)
    }
  }
}

async function checkHistory(steps) {
  vi.clearAllTimers()
  const device = await SimulatedDevice.create()
  await runStep(device, { action: "setConsent", isEnabled: true })

  for (const step of steps) {
    await runStep(device, step)
    expectTypedTextKept(device)
    expectRequestsAllowed(device)
  }

  await finishJobs(device)
  expectNoStuckJob(device)
  expectTypedTextKept(device)
  expectRequestsAllowed(device)
  expectNoOrphans(device)

  vi.setSystemTime(Date.now() + EIGHT_DAYS_MS)
  await runStep(device, { action: "restartApp" })
  device.expected.interruptedPaths.clear()
  expectNoOrphans(device)
}

afterEach(() => vi.useRealTimers())

it(
  "loses no text, sends nothing unasked and leaves nothing behind in random histories",
  async () => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] })
    const history = fc.array(stepArbitrary, { maxLength: 30, size: "max" })
    await fc.assert(fc.asyncProperty(history, checkHistory), { numRuns: HISTORY_COUNT })
  },
  TEST_TIMEOUT_MS
)
