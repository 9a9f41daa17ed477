import { describe, expect, it } from "vitest"

import { parseConfig } from "./config"

describe("parseConfig", () => {
  it("listens on loopback and trusts no proxy by default", () => {
    expect(parseConfig({})).toMatchObject({ host: "127.0.0.1", port: 8787, trustedProxies: [] })
  })

  it("treats a blank variable as unset", () => {
    expect(parseConfig({ PORT: "", HOST: " ", OPEN_LIBRARY_CONTACT: "" })).toEqual(parseConfig({}))
  })

  it("resolves MODEL_DIRECTORY from the directory where npm was run", () => {
    const config = parseConfig({ MODEL_DIRECTORY: "../models", INIT_CWD: "/srv/margent" })

    expect(config.models.directory).toBe("/srv/models")
  })

  it("removes the trailing slash of a base URL", () => {
    const config = parseConfig({ OPEN_LIBRARY_URL: "http://127.0.0.1:9000/library/" })

    expect(config.openLibrary.baseUrl).toBe("http://127.0.0.1:9000/library")
  })

  it("splits TRUSTED_PROXIES at commas", () => {
    const config = parseConfig({ TRUSTED_PROXIES: "10.0.0.0/8, ::1" })

    expect(config.trustedProxies).toEqual(["10.0.0.0/8", "::1"])
  })

  it.each([
    ["1", true],
    ["TRUE", true],
    ["0", false],
  ])("reads HF_HUB_OFFLINE=%s as %s", (value, expected) => {
    expect(parseConfig({ HF_HUB_OFFLINE: value }).models.isOffline).toBe(expected)
  })

  it.each([
    ["PORT", "70000"],
    ["THREAD_COUNT", "0"],
    ["MAX_UPLOAD_BYTES", "10MB"],
    ["MAX_REQUEST_TIME_MS", "60000"],
    ["OPEN_LIBRARY_URL", "openlibrary.org"],
    ["TRUSTED_PROXIES", "true"],
  ])("names %s when its value is %s", (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(name)
  })
})
