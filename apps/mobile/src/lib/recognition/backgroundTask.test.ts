import { describe, expect, it } from "vitest"

import { runBackgroundRecognition } from "./backgroundTask"
import { enqueueJobs } from "./jobs"
import {
  withholdResponse,
  holdRequests,
  insertPhotoNote,
  listJobs,
  refuseConnection,
} from "./test/fixtures"
import { advanceTime, createQueueFixture } from "./test/queueFixture"

const THOUGHT_PATH = "/recognize/thought"

describe("runBackgroundRecognition", () => {
  it("drains the queue without the app", async () => {
    const { library } = await createQueueFixture(["excerpt", "thought"])
    enqueueJobs(library, (await insertPhotoNote(library)).id, ["excerpt", "thought"])
    await runBackgroundRecognition(library.services)
    expect(listJobs(library).map(job => job.status)).toEqual(["done", "done", "done", "done"])
  })

  it("does not wait for a retry", async () => {
    const { library, server } = await createQueueFixture()
    server.setHandler(THOUGHT_PATH, refuseConnection)
    await runBackgroundRecognition(library.services)
    expect(listJobs(library)).toMatchObject([{ status: "queued", attempts: 1 }])
  })

  it("aborts its request when the task expires", async () => {
    const { library, server } = await createQueueFixture()
    server.setHandler(THOUGHT_PATH, withholdResponse)
    const expiration = new AbortController()
    const task = runBackgroundRecognition(library.services, expiration.signal)
    await advanceTime(0)
    expiration.abort()
    await task
    expect(server.requests[0].signal.aborted).toBe(true)
  })

  it("does not repeat the request of the open app", async () => {
    const { library, startQueue } = await createQueueFixture()
    const responders = holdRequests(library, THOUGHT_PATH)
    await startQueue()
    const task = runBackgroundRecognition(library.services)
    await advanceTime(0)
    responders[0]({ data: { text: "Recognized" } })
    await task
    expect(responders).toHaveLength(1)
  })

  it("leaves the queue of the open app running", async () => {
    const { library, server, startQueue } = await createQueueFixture()
    server.setHandler(THOUGHT_PATH, refuseConnection)
    await startQueue()
    await runBackgroundRecognition(library.services)
    await advanceTime(5000)
    expect(server.requests).toHaveLength(2)
  })
})
