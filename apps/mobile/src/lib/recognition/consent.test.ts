import { TEST_SERVER_URL } from "@test/testServer"
import { describe, expect, it } from "vitest"

import { getSettings } from "@/lib/settings/repository"

import { hasConsent, isConsentAnswered, saveServerUrl } from "./consent"
import { listJobs, setConsent } from "./test/fixtures"
import { createQueueFixture } from "./test/queueFixture"

describe("saveConsent", () => {
  it("deletes the jobs and leaves their blocks pending when consent ends", async () => {
    const { library, readNote } = await createQueueFixture(["thought"], { thoughtStatus: "done" })
    setConsent(library, false)
    expect(listJobs(library)).toEqual([])
    expect(readNote().thoughtStatus).toBe("pending")
  })

  it("queues nothing when consent begins", async () => {
    const { library } = await createQueueFixture()
    setConsent(library, false)
    setConsent(library, true)
    expect(listJobs(library)).toEqual([])
  })
})

describe("saveServerUrl", () => {
  it("asks again for a new address", async () => {
    const { library } = await createQueueFixture()
    saveServerUrl(library, "https://other.test")
    expect(hasConsent(library)).toBe(false)
    expect(isConsentAnswered(library)).toBe(false)
  })

  it("deletes the jobs of the previous address", async () => {
    const { library } = await createQueueFixture()
    saveServerUrl(library, "https://other.test")
    expect(listJobs(library)).toEqual([])
  })

  it("keeps the consent for the same address", async () => {
    const { library } = await createQueueFixture()
    saveServerUrl(library, TEST_SERVER_URL)
    expect(hasConsent(library)).toBe(true)
  })

  it("stores no override for the build's address", async () => {
    const { library, database } = await createQueueFixture()
    saveServerUrl(library, "https://other.test")
    saveServerUrl(library, TEST_SERVER_URL)
    expect(getSettings(database).serverUrl).toBeNull()
  })
})
