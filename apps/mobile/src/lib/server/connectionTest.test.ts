import { createTestLibrary } from "@test/createTestLibrary"
import { expect, it } from "vitest"

import { diagnoseConnection } from "./connectionTest"

/** Only `serverOrigin` accepts connections. */
async function createLibraryWithServer(serverOrigin) {
  const library = await createTestLibrary()
  library.controls.server.setHandler("/health", ({ url }) => {
    if (url.origin !== serverOrigin) throw new Error(`connection to ${url.origin} refused`)
    return { data: { service: "margent" } }
  })
  return library
}

it.each([
  ["http://nas.lan:8787", "http://nas.lan:8787", "connected"],
  ["https://nas.lan:8787", "http://nas.lan:8787", "needsHttp"],
  ["http://nas.lan:8787", "https://nas.lan:8787", "needsHttps"],
  ["https://margent.test:8787", "http://margent.test:8787", "unencrypted"],
  ["https://margent.test/api", "https://margent.test", "wrongPath"],
  ["http://nas.lan:8000", "http://nas.lan:8787", "unreachable"],
])("diagnoses %s for a server at %s as %s", async (typedUrl, serverOrigin, expected) => {
  const library = await createLibraryWithServer(serverOrigin)

  expect(await diagnoseConnection(library, typedUrl)).toBe(expected)
})

it("diagnoses the API's own 404 as a wrong path", async () => {
  const library = await createTestLibrary()
  library.controls.server.setHandler("/api/health", () => ({
    status: 404,
    data: { error: { code: "not_found", message: "no route for GET /api/health" } },
  }))

  expect(await diagnoseConnection(library, "https://margent.test/api")).toBe("wrongPath")
  expect(library.controls.server.requests).toHaveLength(1)
})
