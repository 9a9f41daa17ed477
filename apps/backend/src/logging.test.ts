import { describe, expect, it } from "vitest"

import { createBlankImage, createFakeRecognizer, fetchJson, startTestApp } from "./test/testApp"

const image = await createBlankImage().jpeg().toBuffer()

async function readLog({ app, logLines }) {
  await app.close()
  return logLines.join("")
}

describe("log", () => {
  it("holds the route of a search but not its title", async () => {
    const testApp = await startTestApp()

    await fetchJson(`${testApp.url}/books/search?title=Walden`)
    await fetchJson(`${testApp.url}/books/search/?title=Walden`)

    const log = await readLog(testApp)
    expect(log).toContain('"route":"/books/search"')
    expect(log).not.toContain("Walden")
  })

  it("holds neither the install id nor the client address", async () => {
    const testApp = await startTestApp({ environment: { TRUSTED_PROXIES: "127.0.0.1" } })
    const headers = { "X-Install-Id": "install-1", "X-Forwarded-For": "203.0.113.1" }

    await testApp.post("detect", { image }, { headers })

    expect(await readLog(testApp)).not.toMatch(/install-1|203\.0\.113\.1/)
  })

  it("holds the stack frames of an unexpected error but not its message", async () => {
    const error = new RangeError("cannot split 'Walden\n    at dawn'")
    const recognizer = createFakeRecognizer({ detectMarks: () => Promise.reject(error) })
    const testApp = await startTestApp({ recognizer })

    await testApp.post("detect", { image })

    const log = await readLog(testApp)
    expect(log).toMatch(/RangeError.*logging\.test\.ts/)
    expect(log).not.toMatch(/Walden|dawn/)
  })
})
