import type { AddressInfo } from "node:net"

import closeWithGrace from "close-with-grace"
import type { FastifyInstance } from "fastify"

import type { Config } from "./config"
import { describeAddress, readMachineInfo } from "./terminal/describeAddress"

/** Time to stop the worker threads after the last request has ended. */
const WORKER_SHUTDOWN_TIME_MS = 3_000

/** Listens until SIGTERM or SIGINT, which finish the requests in flight and end the process. */
export async function startServer(app: FastifyInstance, config: Config): Promise<void> {
  const delay = config.limits.maxRequestTimeMs + WORKER_SHUTDOWN_TIME_MS
  closeWithGrace({ delay, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, "closing after an uncaught error")
    else app.log.info({ signal }, "closing")
    await app.close()
  })
  await app.listen({ host: config.host, port: config.port })
  // Anything but a terminal receives only JSON log lines.
  if (process.stdout.isTTY) {
    const address = app.server.address() as AddressInfo
    console.log(`\n${describeAddress(address, config.publicUrl, readMachineInfo())}\n`)
  }
}

/** Reports why the server could not start, without a stack trace, and ends the process. */
export function exitWithError(error: Error): never {
  console.error(error.message)
  process.exit(1)
}
