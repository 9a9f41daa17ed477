import { beforeEach, describe, expect, it, vi } from "vitest"

import { useToastStore } from "@/lib/feedback/toast"
import { UnsupportedDirectoryError, VaultAccessError } from "@/services/vaultAccess"

import { chooseDirectory, clearDirectory } from "./directoryActions"
import { getDirectory } from "./directoryRepository"
import { answerDialog, createDirectoryFixture } from "./test/directoryFixture"

let library, database, vault, appendNewNotes, readThoughts

beforeEach(async () => {
  const fixture = await createDirectoryFixture()
  ;({ library, database, vault, appendNewNotes, readThoughts } = fixture)
  const book = fixture.addBook()
  await appendNewNotes()
  fixture.addNote(book, "note-2")
})

it.each([
  [new VaultAccessError("no grant"), "lasting permission"],
  [new UnsupportedDirectoryError("cloud provider"), "phone's storage"],
])("explains the picker's %s", async (error, expected) => {
  vi.spyOn(library.vault, "pickDirectory").mockRejectedValue(error)

  await chooseDirectory(library)

  expect(useToastStore.getState().toast.message).toContain(expected)
})

it("keeps the directory if the picker is canceled", async () => {
  await chooseDirectory(library)

  expect(getDirectory(database).displayName).toBe("Books")
})

it("writes nothing after the directory is removed", async () => {
  clearDirectory(library)

  expect(await appendNewNotes()).toMatchObject([{ status: "noTarget" }])
})

it("continues the files of a directory that is chosen again", async () => {
  clearDirectory(library)
  vault.enqueuePick("Books")
  await chooseDirectory(library)

  await appendNewNotes()

  expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-1", "note-2"] })
})

describe("a directory without the book's file", () => {
  function chooseAndAnswer(answer) {
    vault.enqueuePick("Other")
    return Promise.all([
      chooseDirectory(library),
      answerDialog("1 book's file isn't in the folder Other", answer),
    ])
  }

  it("gets a new file after the answer create", async () => {
    await chooseAndAnswer("create")

    await appendNewNotes()

    expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-1"], "Other/Walden.md": ["note-2"] })
  })

  it("gets no file after the answer keep", async () => {
    await chooseAndAnswer("keep")

    expect(await appendNewNotes()).toMatchObject([{ reason: "fileMissing" }])
  })

  it("is not stored if the question is dismissed", async () => {
    await chooseAndAnswer(null)

    expect(getDirectory(database).displayName).toBe("Books")
  })
})
