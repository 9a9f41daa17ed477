import { renderApp } from "@test/renderApp"
import { act, waitFor } from "@testing-library/react-native"
import { AppState } from "react-native"

import { recognitionJobs } from "@/lib/database/schema"
import { enqueueJobs } from "@/lib/recognition/jobs"
import {
  insertPhotoNote,
  listJobs,
  listRequestPaths,
  refuseConnection,
  setConsent,
} from "@/lib/recognition/test/fixtures"

async function insertNetworkFailure(library) {
  setConsent(library, true)
  enqueueJobs(library, (await insertPhotoNote(library)).id, ["thought"])
  library.database.update(recognitionJobs).set({ status: "failed", failureReason: "timeout" }).run()
}

function returnToForeground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("active")
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear()
})

describe("a job that failed without a response", () => {
  it("runs again at launch", async () => {
    const library = await renderApp(insertNetworkFailure)
    await waitFor(() => expect(listJobs(library)).toMatchObject([{ status: "done" }]))
  })

  it("runs again on return to the foreground", async () => {
    const library = await renderApp(async library => {
      await insertNetworkFailure(library)
      library.controls.server.setHandler("/health", refuseConnection)
    })
    await waitFor(() => expect(listRequestPaths(library)).toEqual(["/health"]))

    library.controls.server.setHandler("/health", () => ({ data: { service: "margent" } }))
    await act(returnToForeground)
    await waitFor(() => expect(listJobs(library)).toMatchObject([{ status: "done" }]))
  })
})
