import { rmSync } from "node:fs"

import { type StandInBackend, startStandInBackend } from "@margent/dev-backend/standInBackend"
import { inject, test as baseTest } from "vitest"

import { AppDriver } from "./appDriver"
import { Phone } from "./phone"

interface Fixtures {
  /** A phone on which the app has never run. */
  phone: Phone
  app: AppDriver
  backend: StandInBackend
}

export const test = baseTest.extend<Fixtures>({
  phone: async ({ task: _task }, provide) => {
    const phone = new Phone(inject("platform"))
    await provide(phone)
    rmSync(phone.rootDirectory, { recursive: true })
  },
  backend: async ({ phone }, provide) => {
    const backend = await startStandInBackend()
    phone.reachableOrigins.push(backend.url)
    await provide(backend)
    await backend.close()
  },
  app: async ({ phone, task }, provide) => {
    const app = new AppDriver(phone)
    await provide(app)
    if (task.result?.state === "fail") app.kill()
    else await app.close()
  },
})
