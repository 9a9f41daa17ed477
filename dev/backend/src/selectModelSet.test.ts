import { expect, it, vi } from "vitest"

import { fallbackModelSet } from "./fallbackModelSet"
import { selectModelSet } from "./selectModelSet"

it("selects the fallback set with one log line when the standard set is unavailable", async () => {
  const logProgress = vi.fn()
  const options = { directory: import.meta.dirname, hubUrl: "", isOffline: true, logProgress }

  expect(await selectModelSet(options)).toBe(fallbackModelSet)
  expect(logProgress.mock.calls).toEqual([
    [expect.stringMatching(/^.*fallback models.*missing.*$/)],
  ])
})
