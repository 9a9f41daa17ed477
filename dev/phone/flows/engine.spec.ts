// Shows that an engine is as strict as a phone. Passing on Hermes validates the vm's imitation.
import { writeFileSync } from "node:fs"
import { join } from "node:path"

import { expect, onTestFinished } from "vitest"

import { EngineProcess } from "../src/engineProcess"
import { test } from "../src/fixtures"
import { ABSENT_BUILT_INS } from "../src/hermesBuiltIns"

const ABSENT_GLOBALS = [
  "Buffer",
  "crypto",
  "process",
  "require",
  "Intl.PluralRules",
  "Intl.Segmenter",
]

/** Runs `source` in place of the bundle, and returns the errors that would fail a flow. */
async function collectErrors(phone, source) {
  const engine = new EngineProcess(phone)
  onTestFinished(() => engine.kill())
  await engine.loadBundle(phone.writeExternalFile("script.js", source), phone.nowMs)
  await engine.runCommand("advanceClock", 3000)
  return engine.errors.join("\n")
}

test("TextDecoder throws for an option that is not a boolean", async ({ phone }) => {
  const errors = await collectErrors(phone, 'new TextDecoder("utf8", { fatal: 1 })')

  expect(errors).toContain("Value is a number, expected a boolean")
})

test("the globals and built-ins that a phone lacks are undefined", async ({ phone }) => {
  const statements = [...ABSENT_GLOBALS, ...ABSENT_BUILT_INS].map(
    name => `if (globalThis.${name} !== undefined) throw new Error("${name} is defined")`
  )

  expect(await collectErrors(phone, statements.join("\n"))).toBe("")
})

test("an error in a timer is reported", async ({ phone }) => {
  const errors = await collectErrors(phone, 'setTimeout(() => { throw new Error("late") }, 500)')

  expect(errors).toContain("uncaught error: Error: late")
})

test("an unhandled rejection is reported", async ({ phone }) => {
  const errors = await collectErrors(phone, 'Promise.reject(new Error("dropped"))')

  expect(errors).toContain("unhandled rejection: Error: dropped")
})

test("a console error is reported", async ({ phone }) => {
  expect(await collectErrors(phone, 'nativeLoggingHook("logged", 3)')).toBe("console: logged")
})

test("a native call without a stand-in is reported, even if it is caught", async ({ phone }) => {
  const source = "Promise.resolve().then(expo.modules.ExpoHaptics.unknownMethod).catch(() => {})"

  expect(await collectErrors(phone, source)).toContain("ExpoHaptics.unknownMethod has no stand-in")
})

test("an entry in the app's error log fails a flow", async ({ app, phone }) => {
  writeFileSync(join(phone.documentDirectory, "SQLite"), "a file in place of the directory")

  await expect(app.launch()).rejects.toThrow(
    /error log: [^]*@apps\/mobile\/src\/services\/device\/database.ts:\d+/
  )
  app.kill()
})
