import { beforeEach, describe, expect, it } from "vitest"

import { createArchive, restoreArchive } from "@/lib/backup/test/libraries"
import { saveBlock } from "@/lib/editor/blockEdits"
import { selectAllPassages, selectBoxes } from "@/lib/mask/passages"
import { readStoredMask, updateNoteMask } from "@/lib/mask/repository"
import { rotateResponse } from "@/lib/mask/rotation"
import { deleteNotes, getNote } from "@/lib/notes/repository"
import { findParagraphs } from "@/lib/notes/textSections"
import { claimNextJob, getNextRunDelayMs, releaseJob } from "@/lib/recognition/jobTransitions"
import { recognizePendingNotes, rerunBlock, retryFailedNotes } from "@/lib/recognition/rerun"
import { listRequestPaths } from "@/lib/recognition/test/fixtures"
import { createMask } from "@/lib/recognition/test/uniqueContent"

import { countSplitNotes } from "./pairRemarks"
import { applyMerge, applySplit } from "./rearrangements"
import { splitNote } from "./splitNote"
import {
  capturePage,
  completeJob,
  createLibrary,
  createLine,
  listNotes,
  listTexts,
  PASSAGES,
  REMARKS,
  RESPONSES,
  runDueJobs,
  setResponses,
  SPLIT_TEXTS,
} from "./test/markedPage"

const SPLIT = { isSplitRequested: true, isDetected: true }
let library

beforeEach(async () => {
  library = await createLibrary()
})

function countRequests(name) {
  return listRequestPaths(library).filter(path => path === `/recognize/${name}`).length
}

/** Confirms Edit area with the words of `excerpt`. */
function selectWords(noteId, excerpt, values = {}) {
  const storedMask = readStoredMask(library, noteId)
  const excerptSource = { ...createMask(library, "words").excerptSource, excerpt }
  const selection = selectBoxes(excerpt.words)
  return updateNoteMask(library, storedMask, { ...storedMask, excerptSource, selection, ...values })
}

describe("a note for each passage", () => {
  it.each(["words", "mask", "detect"])("pairs the remarks for the source %s", async source => {
    await capturePage(library, source, SPLIT)
    await runDueJobs(library)
    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
    expect(countRequests("thought")).toBe(1)
  })

  it("creates as many notes as countSplitNotes announces", () => {
    const size = { width: 1500, height: 2000 }
    expect(countSplitNotes(RESPONSES.detect, RESPONSES.thought.remarks, size)).toBe(
      SPLIT_TEXTS.length
    )
  })

  it("creates every note at Confirm if the handwriting is known", async () => {
    await capturePage(library, "words", { ...SPLIT, thought: RESPONSES.thought })
    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
    expect(claimNextJob(library.database)).toBeNull()
  })

  it("pairs known handwriting with an excerpt that a job reads later", async () => {
    await capturePage(library, "mask", { ...SPLIT, thought: RESPONSES.thought })
    await runDueJobs(library)
    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
    expect(countRequests("thought")).toBe(0)
  })

  it("stores the photo and the mask once", async () => {
    await capturePage(library, "words", SPLIT)
    await runDueJobs(library)
    expect(library.controls.files.listPaths()).toHaveLength(2)
  })

  it.each([
    ["before", [1, 0]],
    ["after", [0, 1]],
  ])("pairs a concurrent thought that arrives %s the detection", async (_, order) => {
    await capturePage(library, "detect", SPLIT)
    const jobs = [claimNextJob(library.database), claimNextJob(library.database)]
    for (const index of order) await completeJob(library, jobs[index])
    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
    expect(claimNextJob(library.database)).toBeNull()
  })

  it("neither starts nor schedules a sibling's job while one is running", async () => {
    await capturePage(library, "words", SPLIT)
    claimNextJob(library.database)
    expect(claimNextJob(library.database)).toBeNull()
    expect(getNextRunDelayMs(library.database)).toBeNull()
  })

  it("finishes after a kill during the request", async () => {
    await capturePage(library, "words", SPLIT)
    releaseJob(library.database, claimNextJob(library.database).id)
    await runDueJobs(library)
    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
  })

  it("fails all siblings with one request, and retries them with one", async () => {
    await capturePage(library, "words", SPLIT)
    library.controls.server.setHandler("/recognize/thought", () => ({
      status: 400,
      data: { error: { code: "invalid_image", message: "" } },
    }))
    await runDueJobs(library)
    expect(listNotes(library).map(note => note.thoughtStatus)).toEqual(Array(3).fill("failed"))

    setResponses(library, RESPONSES)
    retryFailedNotes(library, "book")
    await runDueJobs(library)

    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
    expect(countRequests("thought")).toBe(2)
  })

  it("gives the remark of a deleted sibling to no other passage", async () => {
    await deleteNotes(library, [await capturePage(library, "words", SPLIT)])
    await runDueJobs(library)
    expect(listTexts(library)).toEqual(SPLIT_TEXTS.slice(1))
  })

  it("suggests only its own remark to a sibling with a typed thought", async () => {
    saveBlock(library.database, await capturePage(library, "words", SPLIT), "thought", "Typed")
    await runDueJobs(library)
    expect(listNotes(library)[0]).toMatchObject({
      thoughtText: "Typed",
      thoughtSuggestion: REMARKS[0],
    })
  })

  it("makes a note of each of two passages with the same text and no positions", async () => {
    setResponses(library, { excerpt: { text: "No.\n\nYes.\n\nYes." }, thought: { text: "" } })
    await capturePage(library, "mask", SPLIT)
    await runDueJobs(library)
    expect(listNotes(library).map(note => note.excerptText)).toEqual(["No.", "Yes.", "Yes."])
  })

  it("keeps the whole thought of an older server in the first note", async () => {
    const { excerpt, thought } = RESPONSES
    setResponses(library, { excerpt: { text: excerpt.text }, thought: { text: thought.text } })
    await capturePage(library, "mask", SPLIT)
    await runDueJobs(library)
    expect(listTexts(library)).toEqual([
      [PASSAGES[0], thought.text],
      [PASSAGES[1], ""],
      [PASSAGES[2], ""],
    ])
  })

  it("pairs the remarks on a phone that restored the notes before their recognition", async () => {
    await capturePage(library, "words", SPLIT)
    const otherPhone = await createLibrary()
    await restoreArchive(otherPhone, await createArchive(library))
    recognizePendingNotes(otherPhone)
    await runDueJobs(otherPhone)
    expect(listTexts(otherPhone)).toEqual(SPLIT_TEXTS)
  })
})

describe.each(["mask", "detect"])("a sibling from the source %s", source => {
  beforeEach(async () => {
    await capturePage(library, source, SPLIT)
    await runDueJobs(library)
  })

  it.each(["excerpt", "thought"])("keeps its own %s after a re-run", async kind => {
    for (const { id } of listNotes(library)) {
      rerunBlock(library, id, kind)
      await runDueJobs(library)
    }
    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
  })

  it("does not bring back a deleted remark note with a re-run", async () => {
    const noteIds = listNotes(library).map(note => note.id)
    await deleteNotes(library, [noteIds[3]])
    rerunBlock(library, noteIds[0], "thought")
    await runDueJobs(library)
    expect(listTexts(library)).toEqual(SPLIT_TEXTS.slice(0, 3))
  })

  it("takes the passages of its siblings that the reader adds to its area", async () => {
    const storedMask = readStoredMask(library, listNotes(library)[0].id)
    const { excerptSource } = createMask(library, "mask")
    const selection = selectBoxes(RESPONSES.excerpt.words)
    await updateNoteMask(library, storedMask, { ...storedMask, excerptSource, selection })
    await runDueJobs(library)
    expect(listNotes(library)[0].excerptText).toBe(RESPONSES.excerpt.text)
  })
})

describe("Edit area", () => {
  it("keeps the remark of a sibling that is rotated before the thought arrives", async () => {
    await capturePage(library, "words", SPLIT)
    const photo = { ...createMask(library, "none").photo, width: 2000, height: 1500 }
    const excerpt = rotateResponse(createLine(PASSAGES[2], 0.6))

    await selectWords(listNotes(library)[2].id, excerpt, { photo, quarterTurnCount: 1 })
    await runDueJobs(library)

    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
  })

  it("saves every selected passage of a sibling that was split without positions", async () => {
    setResponses(library, { excerpt: { text: RESPONSES.excerpt.text } })
    const noteId = await capturePage(library, "mask", SPLIT)
    await runDueJobs(library)

    await selectWords(noteId, RESPONSES.excerpt)

    expect(listNotes(library)[0].excerptText).toBe(RESPONSES.excerpt.text)
  })

  it("does not split a note that was saved without an excerpt", async () => {
    await selectWords(await capturePage(library, "none", SPLIT), RESPONSES.excerpt)
    expect(listNotes(library)).toMatchObject([{ excerptText: RESPONSES.excerpt.text }])
  })
})

describe("a sibling with a server that sends no words", () => {
  const { excerpt, detect, thought } = RESPONSES
  const listExcerpts = () => listNotes(library).map(note => note.excerptText)

  beforeEach(() => {
    setResponses(library, { excerpt: { text: excerpt.text }, thought: { text: thought.text } })
  })

  /** The passages get their positions from the detected lines. */
  async function captureDetectedPage(values = {}) {
    const selection = selectAllPassages(detect.boxes)
    await capturePage(library, "mask", { boxes: detect.boxes, selection, ...values })
    await runDueJobs(library)
  }

  async function paintArea(noteId, text) {
    setResponses(library, { excerpt: { text } })
    const storedMask = readStoredMask(library, noteId)
    const { excerptSource } = createMask(library, "mask")
    const selection = selectBoxes(excerpt.words)
    await updateNoteMask(library, storedMask, { ...storedMask, excerptSource, selection })
    await runDueJobs(library)
  }

  async function rerunExcerpts() {
    for (const { id } of listNotes(library)) rerunBlock(library, id, "excerpt")
    await runDueJobs(library)
  }

  it.each([
    ["the passages of its siblings", excerpt.text],
    ["as many other passages as the photo had", "One.\n\nTwo.\n\nThree."],
  ])("keeps all of an edited area with %s", async (_, text) => {
    await captureDetectedPage(SPLIT)
    await paintArea(listNotes(library)[0].id, text)
    expect(listExcerpts()).toEqual([text, PASSAGES[1], PASSAGES[2]])
  })

  it("keeps its own passage after a re-run", async () => {
    await captureDetectedPage(SPLIT)
    await rerunExcerpts()
    expect(listExcerpts()).toEqual(PASSAGES)
  })

  describe.each([
    ["detected passages", () => captureDetectedPage(SPLIT)],
    ["a painted area", () => capturePage(library, "mask", SPLIT).then(() => runDueJobs(library))],
  ])("from %s", (_, captureSplitPage) => {
    let noteIds

    beforeEach(async () => {
      await captureSplitPage()
      noteIds = listNotes(library).map(note => note.id)
    })

    it("does not bring back the passages of deleted siblings with a re-run", async () => {
      await deleteNotes(library, [noteIds[0], noteIds[2]])
      await rerunExcerpts()
      expect(listExcerpts()).toEqual([PASSAGES[1]])
    })

    it("keeps its own passage after each sibling has got another area", async () => {
      await paintArea(noteIds[0], "One.")
      await paintArea(noteIds[2], "Three.")
      setResponses(library, { excerpt: { text: excerpt.text } })

      rerunBlock(library, noteIds[1], "excerpt")
      await runDueJobs(library)

      expect(listExcerpts()).toEqual(["One.", PASSAGES[1], "Three."])
    })

    it("is not offered the passage of a third sibling after a merge and a re-run", async () => {
      applyMerge(library, noteIds.slice(0, 2))
      await rerunExcerpts()
      expect(getNote(library.database, noteIds[0]).excerptSuggestion).toBeNull()
    })
  })

  it("keeps its own passage after a second split and a re-run", async () => {
    await captureDetectedPage()
    const [first, second, third] = findParagraphs(excerpt.text)
    const ranges = [{ start: first.start, end: second.end }, third]
    const [noteId] = splitNote(library, listNotes(library)[0], ranges)
    applySplit(library, noteId)

    rerunBlock(library, noteId, "excerpt")
    await runDueJobs(library)

    expect(getNote(library.database, noteId).excerptText).toBe(PASSAGES[0])
  })
})

describe("two phones that recognize the same restored photo", () => {
  it.each([
    ["after its split", "words"],
    ["before its split", "mask"],
  ])("have each note once if it was backed up %s", async (_, source) => {
    await capturePage(library, source, SPLIT)
    const otherPhone = await createLibrary()
    await restoreArchive(otherPhone, await createArchive(library))
    recognizePendingNotes(otherPhone)
    for (const phone of [library, otherPhone]) await runDueJobs(phone)

    await restoreArchive(library, await createArchive(otherPhone))

    expect(listTexts(library)).toEqual(SPLIT_TEXTS)
    expect(listNotes(library).map(note => note.images.length)).toEqual([1, 1, 1, 1])
  })
})
