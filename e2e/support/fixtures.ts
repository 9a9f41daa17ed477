import { type StandInBackend, startStandInBackend } from "@margent/dev-backend/standInBackend"
import { test as baseTest, expect } from "@playwright/test"

import { AppDriver } from "./appDriver"
import { TouchDriver } from "./touchDriver"

interface Fixtures {
  /** This test's own stand-in backend, and the app's server unless `app.open` names another. */
  backend: StandInBackend
  app: AppDriver
  touch: TouchDriver
}

/** Each test has its own browser context, and so an empty library. */
export const test = baseTest.extend<Fixtures>({
  async page({ page }, provide) {
    // With PREVIEW_URL at a development server, an edit would otherwise reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {})
    const pageErrors: string[] = []
    page.on("pageerror", error => pageErrors.push(error.stack || error.message))
    await provide(page)
    expect(pageErrors, "uncaught page errors").toEqual([])
  },
  // Playwright reads a fixture's dependencies from this pattern, so it is required even if empty.
  // eslint-disable-next-line no-empty-pattern
  async backend({}, provide) {
    const backend = await startStandInBackend()
    await provide(backend)
    await backend.close()
  },
  async app({ page, backend }, provide) {
    await provide(new AppDriver(page, backend.url))
  },
  async touch({ page, context }, provide) {
    await provide(new TouchDriver(page, await context.newCDPSession(page)))
  },
})

export { expect }
