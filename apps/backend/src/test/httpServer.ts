import { once } from "node:events"
import { createServer } from "node:http"

import { onTestFinished } from "vitest"

/** Starts a mock of an outside service on loopback until the test ends. */
export async function startMockServer(handleRequest) {
  const requests = []
  const server = createServer((request, response) => {
    requests.push({ url: new URL(request.url, "http://127.0.0.1"), headers: request.headers })
    handleRequest(request, response)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => {
    server.close().closeAllConnections()
  })
  return { url: `http://127.0.0.1:${server.address().port}`, requests }
}
