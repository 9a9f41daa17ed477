import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { beforeEach, describe, expect, it } from "vitest"

import { createPhones, markAppended, restoreFrom } from "@/lib/backup/test/phones"
import { saveBlock, saveDraft } from "@/lib/editor/blockEdits"
import { removeNoteImage } from "@/lib/editor/noteImages"
import { updateBlock } from "@/lib/notes/blocks"
import { createRecognition } from "@/lib/notes/recognitions"
import { getNote, listNoteImages } from "@/lib/notes/repository"

import { checkWord, undoCheck } from "./checkWord"
import { lacksUnreadableText, listFlaggedWords } from "./flaggedWords"

/** "What is essential for me?", with "essential" and "me" flagged. */
const THOUGHT = DEFAULT_RESPONSES.thought

let phoneA, phoneB, database

const listWords = (phone = phoneA) => listFlaggedWords(phone.database, "book")
const listTexts = phone => listWords(phone).map(word => word.text)
const readNote = (phone = phoneA) => getNote(phone.database, "first")

beforeEach(async () => {
  ;({ phoneA, phoneB } = await createPhones(({ database }) => {
    const recognitions = [createRecognition(THOUGHT, listNoteImages(database, "first")[0])]
    updateBlock(database, "first", "thought", { text: THOUGHT.text, recognitions, isEdited: false })
  }))
  database = phoneA.database
})

describe("listFlaggedWords", () => {
  it("follows a saved edit", () => {
    listWords()

    saveBlock(database, "first", "thought", "So what is vital for me?")

    expect(listWords()).toMatchObject([{ text: "me", start: 21 }])
  })

  it("leaves out a block with a draft", () => {
    listWords()

    saveDraft(database, "first", "thought", `${THOUGHT.text} Or`)

    expect(listWords()).toEqual([])
  })

  it("leaves out the words of a removed photo", async () => {
    listWords()

    await removeNoteImage(phoneA, listNoteImages(database, "first")[0].id)

    expect(listWords()).toEqual([])
  })
})

describe("lacksUnreadableText", () => {
  it.each([
    ["a kept word", "The word means reason.", true],
    ["an alternative", "The word meant reason.", true],
    ["a removed word", "The word means.", true],
    ["a typed transliteration", "The word logos means reason.", false],
    ["the typed script in a shortened text", "λόγος means reason.", false],
  ])("after %s, %j gives %s", (_edit, text, expected) => {
    const recognitions = [{ text: "The word means reason.", hasUnreadableText: true }]
    expect(lacksUnreadableText({ text, recognitions, isEdited: true })).toBe(expected)
  })
})

describe("checkWord", () => {
  it.each([
    ["especial", "What is especial for me?"],
    ["essential", "What is essential for me?"],
    ["", "What is for me?"],
  ])("with %j saves %j and keeps the other flag", (replacement, expectedText) => {
    checkWord(database, listWords()[0], replacement)

    expect(readNote()).toMatchObject({ thoughtText: expectedText, isThoughtEdited: true })
    expect(listTexts()).toEqual(["me"])
  })

  it("ignores a word whose text has moved since it was shown", () => {
    const [firstWord, secondWord] = listWords()
    checkWord(database, firstWord, "")

    expect(checkWord(database, secondWord, "we")).toBeNull()
  })

  it.each([
    ["especial", true],
    ["essential", false],
  ])("with %j sets isChangedSinceExport to %s", (replacement, isChanged) => {
    markAppended(phoneA, "first")

    checkWord(database, listWords()[0], replacement)

    expect(readNote().isChangedSinceExport).toBe(isChanged)
  })

  it.each(["especial", "essential"])("with %j reaches another phone", async replacement => {
    listWords(phoneB)
    checkWord(database, listWords()[0], replacement)

    await restoreFrom(phoneA, phoneB)

    expect(readNote(phoneB).thoughtText).toBe(readNote().thoughtText)
    expect(listTexts(phoneB)).toEqual(["me"])
  })

  it("is not reverted by an older backup", async () => {
    checkWord(database, listWords()[0], "essential")

    await restoreFrom(phoneB, phoneA)

    expect(listTexts()).toEqual(["me"])
  })
})

describe("undoCheck", () => {
  it("restores the text and the flags of several checks", () => {
    const firstCheck = checkWord(database, listWords()[0], "")
    const secondCheck = checkWord(database, listWords()[0], "we")

    undoCheck(database, secondCheck)
    undoCheck(database, firstCheck)

    expect(readNote()).toMatchObject({ thoughtText: THOUGHT.text, isThoughtEdited: false })
    expect(listTexts()).toEqual(["essential", "me"])
  })

  it("restores the vault status", () => {
    markAppended(phoneA, "first")

    undoCheck(database, checkWord(database, listWords()[0], "especial"))

    expect(readNote().isChangedSinceExport).toBe(false)
  })

  it("does not overwrite a later edit", () => {
    const check = checkWord(database, listWords()[0], "especial")
    saveBlock(database, "first", "thought", "Typed later")

    undoCheck(database, check)

    expect(readNote().thoughtText).toBe("Typed later")
  })
})
