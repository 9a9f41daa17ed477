import { beforeEach, describe, expect, it } from "vitest"

import { formatNotePage } from "@/lib/notes/pageLabel"
import { updateNote } from "@/lib/notes/repository"
import {
  capturePage,
  createLibrary,
  listNotes,
  runDueJobs,
  setResponses,
} from "@/lib/split/test/markedPage"

import { recognizePendingNotes } from "./rerun"
import { listRequestPaths, setConsent } from "./test/fixtures"

let library

beforeEach(async () => {
  library = await createLibrary()
})

describe("a guessed page of a photo without a detection", () => {
  const listPages = () => listNotes(library).map(formatNotePage)

  it.each(["words", "mask", "none"])("is replaced for the source %s", async source => {
    await capturePage(library, source)
    expect(listPages()).toEqual(["29?"])
    await runDueJobs(library)
    expect(listPages()).toEqual(["227"])
  })

  it("is replaced in every sibling by one request", async () => {
    await capturePage(library, "words", { isSplitRequested: true })
    await runDueJobs(library)
    expect(listPages()).toEqual(Array(4).fill("227"))
    expect(listRequestPaths(library).filter(path => path === "/recognize/detect")).toHaveLength(1)
  })

  it("is replaced after consent is given", async () => {
    setConsent(library, false)
    await capturePage(library, "mask")
    setConsent(library, true)
    recognizePendingNotes(library)
    await runDueJobs(library)
    expect(listPages()).toEqual(["227"])
  })

  it("is not replaced once the reader has typed it", async () => {
    updateNote(library.database, await capturePage(library, "mask"), { pageSource: "typed" })
    await runDueJobs(library)
    expect(listPages()).toEqual(["29"])
  })

  it("stays a guess if the photo shows no number", async () => {
    setResponses(library, { detect: { boxes: [], pageNumber: null } })
    await capturePage(library, "mask")
    await runDueJobs(library)
    expect(listPages()).toEqual(["29?"])
  })
})
