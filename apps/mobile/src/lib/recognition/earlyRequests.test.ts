import { beforeEach, describe, expect, it, vi } from "vitest"

import {
  capturePage,
  createLibrary,
  listNotes,
  RESPONSES,
  runDueJobs,
} from "@/lib/split/test/markedPage"

import { claimNextJob } from "./jobTransitions"
import { rerunBlock } from "./rerun"
import { runJob } from "./runJob"
import { listRequestPaths } from "./test/fixtures"

const THOUGHT = { text: "compare Mill" }

describe("a thought request of the Mask screen", () => {
  let library

  beforeEach(async () => {
    library = await createLibrary()
  })

  function confirmWithRequest(response, abort = vi.fn()) {
    const thoughtRequest = { response: Promise.resolve(response), abort }
    return capturePage(library, "words", { thoughtRequest, isDetected: true })
  }

  it("answers the thought job without an upload", async () => {
    await confirmWithRequest(THOUGHT)
    await runDueJobs(library)

    expect(listNotes(library)[0].thoughtText).toBe(THOUGHT.text)
    expect(listRequestPaths(library)).toEqual([])
  })

  it("does not answer a second job", async () => {
    const noteId = await confirmWithRequest(THOUGHT)
    await runDueJobs(library)

    rerunBlock(library, noteId, "thought")
    await runDueJobs(library)

    expect(listNotes(library)[0].thoughtText).toBe(RESPONSES.thought.text)
  })

  it("is repeated by its job without a retry delay if it fails", async () => {
    await confirmWithRequest(null)
    await runDueJobs(library)

    expect(listNotes(library)[0].thoughtText).toBe(RESPONSES.thought.text)
  })

  it("is aborted with its job", async () => {
    const abort = vi.fn()
    await confirmWithRequest(THOUGHT, abort)
    const controller = new AbortController()
    const completion = runJob(library, claimNextJob(library.database), controller.signal)

    controller.abort()
    await completion

    expect(abort).toHaveBeenCalled()
  })
})
