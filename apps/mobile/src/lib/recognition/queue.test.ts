import { sql } from "drizzle-orm"
import { describe, expect, it, vi } from "vitest"

import { enqueueJobs } from "./jobs"
import { claimNextJob } from "./jobTransitions"
import { RecognitionQueue } from "./queue"
import {
  withholdResponse,
  holdRequests,
  insertPhotoNote,
  listJobs,
  refuseConnection,
  setConsent,
} from "./test/fixtures"
import { advanceTime, createQueueFixture } from "./test/queueFixture"

const THOUGHT_PATH = "/recognize/thought"
const HOUR_MS = 3_600_000
const createTextResponse = () => ({ data: { text: "Recognized" } })

async function startWithHandler(handler) {
  const fixture = await createQueueFixture()
  fixture.server.setHandler(THOUGHT_PATH, handler)
  await fixture.startQueue()
  return fixture
}

describe("scheduling", () => {
  it("marks the block processing when its job starts", async () => {
    const { readNote } = await startWithHandler(withholdResponse)
    expect(readNote().thoughtStatus).toBe("processing")
  })

  async function startFourJobs() {
    const { library, startQueue } = await createQueueFixture()
    for (let index = 0; index < 3; index += 1) {
      enqueueJobs(library, (await insertPhotoNote(library)).id, ["thought"])
    }
    const responders = holdRequests(library, THOUGHT_PATH)
    await startQueue()
    return responders
  }

  it("runs at most two requests at once", async () => {
    expect(await startFourJobs()).toHaveLength(2)
  })

  it("starts the next request when one completes", async () => {
    const responders = await startFourJobs()
    responders[0](createTextResponse())
    await advanceTime(0)
    expect(responders).toHaveLength(3)
  })

  it("runs a job that a killed app left running", async () => {
    const { library, database, startQueue } = await createQueueFixture()
    claimNextJob(database)
    await startQueue()
    expect(listJobs(library)).toMatchObject([{ status: "done", attempts: 0 }])
  })

  it("sends nothing after stop", async () => {
    const { queue, server, network } = await startWithHandler(refuseConnection)
    queue.stop()
    await advanceTime(HOUR_MS)
    network.setConnected(true)
    await advanceTime(0)
    expect(server.requests).toHaveLength(1)
  })

  it("continues once a read-only database is writable again", async () => {
    const { library, database, server, readNote, startQueue } = await createQueueFixture()
    const responders = holdRequests(library, THOUGHT_PATH)
    await startQueue()
    database.run(sql`PRAGMA query_only = ON`)
    server.setHandler(THOUGHT_PATH, createTextResponse)
    responders[0](createTextResponse())
    await advanceTime(HOUR_MS)

    database.run(sql`PRAGMA query_only = OFF`)
    await advanceTime(30_000)
    expect(readNote().thoughtText).toBe("Recognized")
    expect(server.requests).toHaveLength(2)
  })
})

describe("retries", () => {
  it("follow after 5 s, 30 s and 2 min", async () => {
    const times = []
    await startWithHandler(() => {
      times.push(Date.now())
      return { status: 500 }
    })
    await advanceTime(HOUR_MS)
    expect(times.map(time => time - times[0])).toEqual([0, 5000, 35_000, 155_000])
  })

  it.each([
    ["serverError", () => ({ status: 503 })],
    ["unreachable", refuseConnection],
    ["timeout", withholdResponse],
  ])("end in a failed block with reason %s", async (failureReason, handler) => {
    const { library, readNote } = await startWithHandler(handler)
    await advanceTime(HOUR_MS)
    expect(listJobs(library)).toMatchObject([{ status: "failed", attempts: 3, failureReason }])
    expect(readNote().thoughtStatus).toBe("failed")
  })

  it.each([400, 404, 429])("do not follow HTTP %i", async status => {
    const { library } = await startWithHandler(() => ({ status }))
    expect(listJobs(library)).toMatchObject([{ status: "failed", attempts: 0 }])
  })

  it("are not delayed by a clock that was set back", async () => {
    const { server } = await startWithHandler(refuseConnection)
    vi.setSystemTime(Date.now() - 24 * HOUR_MS)
    await advanceTime(5000)
    expect(server.requests).toHaveLength(2)
  })
})

describe("offline", () => {
  it("uses no attempt", async () => {
    const { library, network, startQueue } = await createQueueFixture()
    network.setConnected(false)
    await startQueue()
    await advanceTime(HOUR_MS)
    expect(listJobs(library)).toMatchObject([{ status: "queued", attempts: 0 }])
  })

  it("uses no attempt for the request that it interrupts", async () => {
    const { library, network } = await startWithHandler(withholdResponse)
    network.setConnected(false)
    await advanceTime(0)
    expect(listJobs(library)).toMatchObject([{ status: "queued", attempts: 0 }])
  })

  it("runs the job when the network returns", async () => {
    const { network, readNote, startQueue } = await createQueueFixture()
    network.setConnected(false)
    await startQueue()
    network.setConnected(true)
    await advanceTime(0)
    expect(readNote().thoughtStatus).toBe("done")
  })
})

describe("after a network change", () => {
  async function getStatusAfterNetworkChange(failingHandler, healthHandler) {
    const { server, network, readNote } = await startWithHandler(failingHandler)
    await advanceTime(HOUR_MS)
    server.setHandler(THOUGHT_PATH, createTextResponse)
    if (healthHandler) server.setHandler("/health", healthHandler)
    network.setConnected(true)
    await advanceTime(0)
    return readNote().thoughtStatus
  }

  it("a job that failed without a response runs again", async () => {
    expect(await getStatusAfterNetworkChange(refuseConnection)).toBe("done")
  })

  it("a job stays failed while the health check fails", async () => {
    expect(await getStatusAfterNetworkChange(refuseConnection, refuseConnection)).toBe("failed")
  })

  it("a job that failed with an HTTP response stays failed", async () => {
    expect(await getStatusAfterNetworkChange(() => ({ status: 500 }))).toBe("failed")
  })
})

describe("revoking consent", () => {
  it("aborts the request in flight", async () => {
    const { library, queue, server } = await startWithHandler(withholdResponse)
    setConsent(library, false)
    await queue.dispatchDueJobs()
    expect(server.requests[0].signal.aborted).toBe(true)
  })

  it("by a new address in the build cancels the jobs without a request", async () => {
    const { library, server } = await createQueueFixture()
    await new RecognitionQueue({ ...library, defaultServerUrl: "https://other.test" }).start()
    await advanceTime(0)
    expect(listJobs(library)).toEqual([])
    expect(server.requests).toEqual([])
  })
})
