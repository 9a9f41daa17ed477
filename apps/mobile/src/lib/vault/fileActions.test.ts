import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook } from "@test/factories"
import { beforeEach, expect, it, vi } from "vitest"

import { vaultFiles } from "@/lib/database/schema"
import { hideToast, useToastStore } from "@/lib/feedback/toast"
import { VaultAccessError } from "@/services/vaultAccess"

import { chooseFile, clearTargetFile } from "./fileActions"
import { getAppendTarget, getDefaultFile, savePickedFile, updateVaultFile } from "./repository"

let library
let database

beforeEach(async () => {
  hideToast()
  library = await createTestLibrary()
  database = library.database
})

function chooseFileByName(fileName, book = null) {
  library.controls.vault.enqueuePick(fileName)
  return chooseFile(library, { book, file: null })
}

async function insertBooksWithSharedFile() {
  const books = [insertBook(database), insertBook(database)]
  for (const book of books) await chooseFileByName("Shared.md", book)
  return books.map(book => book.id)
}

const getToastMessage = () => useToastStore.getState().toast?.message

it.each(["Notes.md", "NOTES.MD", "读书.Markdown"])("stores the file %s", async fileName => {
  await chooseFileByName(fileName)

  expect(getDefaultFile(database).displayName).toBe(fileName)
})

it.each(["Notes.txt", "Notes.md.pdf", "md"])("refuses the file %s", async fileName => {
  await chooseFileByName(fileName)

  expect(getDefaultFile(database)).toBeNull()
  expect(getToastMessage()).toContain("Choose a Markdown file")
})

it("refuses a UTF-16 file with the reason", async () => {
  await library.controls.vault.writeFile("Wide.md", Buffer.from("\ufeffOld", "utf16le"))

  await chooseFileByName("Wide.md")

  expect(getDefaultFile(database)).toBeNull()
  expect(getToastMessage()).toContain("UTF-16")
})

it("explains a picker that grants no lasting access", async () => {
  vi.spyOn(library.vault, "pickFile").mockRejectedValue(new VaultAccessError("read-only"))

  await chooseFileByName("Notes.md")

  expect(getToastMessage()).toContain("lasting permission")
})

it("keeps the choice if the picker is canceled", async () => {
  await chooseFileByName("Notes.md")

  await chooseFileByName(null)

  expect(getDefaultFile(database).displayName).toBe("Notes.md")
})

it("deletes the row of a replaced file", async () => {
  await chooseFileByName("Old.md")

  await chooseFileByName("New.md")

  expect(database.select().from(vaultFiles).all()).toMatchObject([{ displayName: "New.md" }])
})

it("keeps a shared file for the other book when one choice is removed", async () => {
  await chooseFileByName("Default.md")
  const bookIds = await insertBooksWithSharedFile()

  clearTargetFile(library, getAppendTarget(database, bookIds[0]))

  const fileNames = bookIds.map(id => getAppendTarget(database, id).file.displayName)
  expect(fileNames).toEqual(["Default.md", "Shared.md"])
})

it("restores access for both books when their moved file is chosen again", async () => {
  const [firstId, secondId] = await insertBooksWithSharedFile()
  updateVaultFile(database, getAppendTarget(database, firstId).file.id, { lastError: "accessLost" })
  const movedFile = { displayName: "Shared.md", bookmark: "archive/Shared.md" }

  savePickedFile(library, getAppendTarget(database, firstId), movedFile)

  expect(getAppendTarget(database, secondId).file).toMatchObject({ ...movedFile, lastError: null })
})
