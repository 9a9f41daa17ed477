import { once } from "node:events"
import { mkdtempSync, rmSync } from "node:fs"
import { createServer } from "node:http"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { expect, it, onTestFinished } from "vitest"

import { findExpoUsername, getExpoEnvironment } from "./expoAccount"

const CURRENT_USER = { data: { meActor: { __typename: "User", id: "1", username: "thoreau" } } }

const sendUser = (_request, response) => response.end(JSON.stringify(CURRENT_USER))

/** Returns an environment without a session, in which the CLI's requests go to `handleRequest`. */
async function startExpoApi(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1")
  server.on("connect", (_request, socket) => {
    socket.write("HTTP/1.1 200 OK\r\n\r\n")
    server.emit("connection", socket)
  })
  await once(server, "listening")
  const homeDirectory = mkdtempSync(join(tmpdir(), "margent-home-"))
  onTestFinished(() => {
    server.close()
    rmSync(homeDirectory, { recursive: true })
  })
  // EXPO_LOCAL selects plain http, so that the proxy can respond in the API's place.
  const proxyUrl = `http://127.0.0.1:${server.address().port}`
  return { HOME: homeDirectory, EXPO_LOCAL: "1", HTTP_PROXY: proxyUrl }
}

it("finds the account of a signed-in developer", async () => {
  const environment = { ...(await startExpoApi(sendUser)), EXPO_TOKEN: "test-token" }

  expect(await findExpoUsername(environment)).toBe("thoreau")
})

it("finds no account without a session", async () => {
  expect(await findExpoUsername(await startExpoApi(sendUser))).toBeNull()
})

it("finds no account if Expo's API is unreachable", async () => {
  const environment = await startExpoApi(request => request.socket.destroy())

  expect(await findExpoUsername({ ...environment, EXPO_TOKEN: "test-token" })).toBeNull()
})

it.each([
  ["0", "thoreau"],
  ["1", null],
])("sets EXPO_OFFLINE to %s for username %s", (expectedValue, username) => {
  expect(getExpoEnvironment({}, username).EXPO_OFFLINE).toBe(expectedValue)
})
