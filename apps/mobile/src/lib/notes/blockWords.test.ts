import { beforeEach, describe, expect, it } from "vitest"

import { createArchive, restoreArchive } from "@/lib/backup/test/libraries"
import { applySuggestion, saveBlock } from "@/lib/editor/blockEdits"
import { removeNoteImage } from "@/lib/editor/noteImages"
import { readStoredMask, updateNoteMask } from "@/lib/mask/repository"
import { rerunBlock } from "@/lib/recognition/rerun"
import { createMask } from "@/lib/recognition/test/uniqueContent"
import {
  capturePage,
  createLibrary,
  createLine,
  listNotes,
  RESPONSES,
  runDueJobs,
  setResponses,
} from "@/lib/split/test/markedPage"

import { getBlock } from "./blocks"
import { confirmWords, getBlockWords, hasUnreadableText } from "./blockWords"
import { mergeNotes } from "./mergeNotes"

describe("the words of a block", () => {
  let library, noteId
  const readWords = (kind, phone = library) => getBlockWords(listNotes(phone)[0], kind)
  const readFlaggedWords = phone => readWords("thought", phone).filter(word => word.isLowConfidence)

  async function rerunWith(kind, responses) {
    setResponses(library, responses)
    rerunBlock(library, noteId, kind)
    await runDueJobs(library)
  }

  async function mergeSecondPage() {
    const otherId = await capturePage(library, "detect")
    await runDueJobs(library)
    mergeNotes(library.database, [noteId, otherId])
    return listNotes(library)[0].images.map(image => image.id)
  }

  beforeEach(async () => {
    library = await createLibrary()
    noteId = await capturePage(library, "detect")
    await runDueJobs(library)
  })

  it("take under 25 bytes each", () => {
    const [{ ranges, boxes }] = listNotes(library)[0].excerptRecognitions
    expect((ranges + boxes).length / RESPONSES.detect.words.length).toBeLessThan(25)
  })

  it("follow a rotation of the photo", async () => {
    const [word] = readFlaggedWords()
    const mask = { ...createMask(library, "mask"), quarterTurnCount: 1 }
    await updateNoteMask(library, readStoredMask(library, noteId), mask)
    expect(readFlaggedWords()).toMatchObject([{ x: 1 - word.y - word.h, y: word.x, w: word.h }])
  })

  it("become those of a suggestion when it is accepted", async () => {
    saveBlock(library.database, noteId, "thought", RESPONSES.thought.text)
    await rerunWith("thought", { thought: createLine("see Marx", 0.3) })
    expect(readFlaggedWords()).toMatchObject([{ y: 0.61 }])

    applySuggestion(library.database, noteId, "thought", "see Marx")

    expect(readFlaggedWords()).toMatchObject([{ y: 0.3 }])
  })

  it("stay on their own photos after a merge", async () => {
    const imageIds = await mergeSecondPage()
    expect(readFlaggedWords().map(word => word.imageId)).toEqual(imageIds)
  })

  it("exclude those of a removed page, which the note records", async () => {
    const [firstId, secondId] = await mergeSecondPage()
    await removeNoteImage(library, firstId)
    expect(readFlaggedWords()).toMatchObject([{ imageId: secondId }])
    expect(listNotes(library)[0].isPageRemoved).toBe(true)
  })

  it("are estimated from the detected lines of an older server", async () => {
    const { boxes, text } = RESPONSES.detect
    await rerunWith("excerpt", { detect: { boxes, text } })
    expect(readWords("excerpt").at(-1)).toMatchObject({ end: text.length - 1, y: 0.6 })
  })

  it("remain with their text if a re-run finds no marks", async () => {
    await rerunWith("excerpt", { detect: { boxes: [], text: "" } })
    expect(listNotes(library)[0].excerptStatus).toBe("skipped")
    expect(readWords("excerpt")).toHaveLength(RESPONSES.detect.words.length)
  })

  it("record unreadable script", async () => {
    await rerunWith("excerpt", { detect: { ...RESPONSES.detect, hasUnreadableText: true } })
    expect(hasUnreadableText(getBlock(listNotes(library)[0], "excerpt"))).toBe(true)
  })

  it("reach another phone, and so does their confirmation", async () => {
    const otherPhone = await createLibrary()
    await restoreArchive(otherPhone, await createArchive(library))
    expect(readFlaggedWords(otherPhone)).toEqual(readFlaggedWords())

    confirmWords(library.database, noteId, "thought", readFlaggedWords())
    await restoreArchive(otherPhone, await createArchive(library))

    expect(readFlaggedWords(otherPhone)).toEqual([])
  })
})
