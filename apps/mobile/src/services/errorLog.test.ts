import { readFile } from "node:fs/promises"

import axios from "axios"
import { DrizzleQueryError } from "drizzle-orm"
import { describe, expect, it } from "vitest"

import { APP_VERSION } from "./appVersion"
import { createErrorLog, MAX_ENTRY_COUNT } from "./errorLog"
import { VaultAccessError } from "./vaultAccess"

function createMemoryStorage() {
  let storedText = ""
  return { readText: () => storedText, writeText: text => void (storedText = text) }
}

function getLoggedText(error) {
  const errorLog = createErrorLog(createMemoryStorage())
  errorLog.recordError("test.run", error)
  return errorLog.readText()
}

function throwError(error) {
  throw error
}

describe("an entry", () => {
  it("names the version, the operation, the class and the code", () => {
    const error = Object.assign(new RangeError("failed"), { code: "ERR_WRITE", status: 507 })

    expect(getLoggedText(error)).toContain(
      `version ${APP_VERSION}\ntest.run: RangeError code=ERR_WRITE status=507\n`
    )
  })

  it("names the cause of a failed query", () => {
    const cause = new Error("Error code 13: database or disk is full")

    expect(getLoggedText(new DrizzleQueryError("insert", [], cause))).toContain(
      'caused by Error "database or disk is full"'
    )
  })

  it("keeps the function and the position of a Hermes frame", () => {
    const error = new Error("failed")
    error.stack = "Error: failed\n    at runJob (address at /var/App/main.jsbundle:1:48213)"

    expect(getLoggedText(error)).toMatch(/test\.run: Error\n {2}runJob@1:48213$/)
  })

  it("ends for an error that is its own cause", () => {
    const error = new Error("failed")
    error.cause = error

    expect(getLoggedText(error).match(/caused by/g)).toHaveLength(3)
  })

  it.each([
    ["SQL parameters", () => throwError(new DrizzleQueryError("insert", ["Walden"], new Error()))],
    ["a file's path", () => readFile("/missing/Walden.md")],
    ["a document URI", () => throwError(new VaultAccessError("content://vault/Walden.md"))],
    ["a server address", () => axios.get("walden://walden.invalid/health")],
    ["parsed text", () => JSON.parse("Walden")],
    ["a property name", () => JSON.parse("null").Walden],
    ["text that looks like a frame", () => throwError(new Error("I was\n  at Walden (Pond 3:16)"))],
    ["a cause", () => throwError(new Error("failed", { cause: new Error("Walden") }))],
    ["a reason in prose", () => throwError(Object.assign(new Error(), { reason: "Walden.md" }))],
    ["a thrown string", () => throwError("Walden")],
    ["a thrown object", () => throwError({ name: "Walden", code: "Walden" })],
  ])("omits %s", async (_description, fail) => {
    const [{ status, reason }] = await Promise.allSettled([Promise.resolve().then(fail)])

    expect(status).toBe("rejected")
    expect(getLoggedText(reason)).not.toMatch(/walden/i)
  })
})

describe("the log", () => {
  it("survives a restart", () => {
    const storage = createMemoryStorage()
    createErrorLog(storage).recordError("first.launch", new Error())
    createErrorLog(storage).recordError("second.launch", new Error())

    expect(createErrorLog(storage).readText()).toMatch(/first\.launch[^]*second\.launch/)
  })

  it("drops the oldest entry at the limit", () => {
    const errorLog = createErrorLog(createMemoryStorage())
    const operations = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => `step${index}`)

    for (const operation of operations) errorLog.recordError(operation, null)

    expect(errorLog.readText().match(/step\d+/g)).toEqual(operations.slice(1))
  })

  it("keeps one entry for a repeated error", () => {
    const errorLog = createErrorLog(createMemoryStorage())
    const error = new Error()

    errorLog.recordError("queue.retry", error)
    errorLog.recordError("queue.retry", error)

    expect(errorLog.readText().match(/queue\.retry/g)).toHaveLength(1)
  })

  it("keeps an entry that a full disk rejects", () => {
    const writeText = () => throwError(new Error("ENOSPC (No space left on device)"))
    const errorLog = createErrorLog({ readText: () => "", writeText })

    errorLog.recordError("capture.prepare", new Error())

    expect(errorLog.readText()).toMatch(
      /capture\.prepare[^]*errorLog\.write: Error "no space left"/
    )
  })

  it("starts although its file cannot be read", () => {
    const errorLog = createErrorLog({ readText: () => throwError(new Error()), writeText() {} })

    expect(errorLog.readText()).toContain("errorLog.read")
  })
})
