import { createTestLibrary } from "@test/createTestLibrary"
import { sql } from "drizzle-orm"
import { strToU8 } from "fflate"
import { describe, expect, it } from "vitest"

import { getBook } from "@/lib/books/repository"
import { books, notes, recognitionJobs, vaultFiles } from "@/lib/database/schema"
import { getNote, updateNote } from "@/lib/notes/repository"

import {
  createArchive,
  createSmallLibrary,
  EARLIER,
  LATER,
  PHOTO_BYTES,
  PHOTO_PATH,
  readContent,
  readState,
  restoreArchive,
} from "./test/libraries"

const createNewerLibrary = () =>
  createSmallLibrary({
    note: { excerptText: "Newer.", updatedAt: LATER },
    photo: strToU8("newer photo"),
  })
const newerArchive = await createArchive(await createNewerLibrary())

describe("merging", () => {
  it("replaces an older note and its photo", async () => {
    const library = await createSmallLibrary()

    const summary = await restoreArchive(library, newerArchive)

    expect(summary).toMatchObject({ addedNoteCount: 0, updatedNoteCount: 1 })
    expect(readContent(library)).toEqual(readContent(await createNewerLibrary()))
  })

  it("keeps a newer note", async () => {
    const library = await createNewerLibrary()
    const expected = readState(library)

    await restoreArchive(library, await createArchive(await createSmallLibrary()))

    expect(readState(library)).toEqual(expected)
  })

  it("keeps a note that changes during the restore", async () => {
    const library = await createSmallLibrary()
    const onProgress = () => updateNote(library.database, "note", { excerptText: "Recognized." })

    await restoreArchive(library, newerArchive, { onProgress })

    expect(readState(library)).toMatchObject({
      notes: [{ excerptText: "Recognized." }],
      paths: [PHOTO_PATH],
    })
  })

  it("deletes the jobs of a replaced note", async () => {
    const library = await createSmallLibrary()
    const job = {
      id: "job",
      noteId: "note",
      kind: "thought",
      status: "running",
      nextRunAt: EARLIER,
    }
    library.database.insert(recognitionJobs).values(job).run()

    await restoreArchive(library, newerArchive)

    expect(library.database.select().from(recognitionJobs).all()).toEqual([])
  })

  it("restores a processing block as pending", async () => {
    const source = await createSmallLibrary({ note: { thoughtStatus: "processing" } })
    const library = await createTestLibrary()

    await restoreArchive(library, await createArchive(source))

    expect(getNote(library.database, "note").thoughtStatus).toBe("pending")
  })

  it("keeps another note's image that has the same id and path", async () => {
    const library = await createSmallLibrary({ note: { id: "other" } })

    await restoreArchive(library, newerArchive)

    expect(readContent(library).images).toMatchObject([
      { noteId: "note", localUri: strToU8("newer photo") },
      { noteId: "other", localUri: PHOTO_BYTES },
    ])
  })

  it("keeps the vault file of an updated book", async () => {
    const source = await createSmallLibrary({ book: { title: "Walden II", updatedAt: LATER } })
    const library = await createSmallLibrary()
    const { database } = library
    database.insert(vaultFiles).values({ id: "file", displayName: "a.md", bookmark: "a" }).run()
    database.update(books).set({ vaultFileId: "file" }).run()

    await restoreArchive(library, await createArchive(source))

    expect(getBook(database, "book")).toMatchObject({ title: "Walden II", vaultFileId: "file" })
  })

  it("keeps a replaced note marked as appended", async () => {
    const library = await createSmallLibrary()
    library.database.update(notes).set({ lastExportedAt: LATER }).run()

    await restoreArchive(library, newerArchive)

    expect(getNote(library.database, "note")).toMatchObject({
      lastExportedAt: LATER,
      isChangedSinceExport: true,
    })
  })

  it("keeps a photo that the newer backup lacks", async () => {
    const source = await createNewerLibrary()
    await source.files.deleteFile(PHOTO_PATH)
    const library = await createSmallLibrary()

    await restoreArchive(library, await createArchive(source))

    expect(readContent(library).images).toMatchObject([{ localUri: PHOTO_BYTES }])
  })

  it("restores the missing photo of an unchanged note", async () => {
    const library = await createSmallLibrary()
    const archive = await createArchive(library)
    await library.files.deleteFile(PHOTO_PATH)

    await restoreArchive(library, archive)

    expect(readContent(library).images).toMatchObject([{ localUri: PHOTO_BYTES }])
  })
})

describe("the library is unchanged", () => {
  it("after an abort", async () => {
    const library = await createSmallLibrary()
    const expected = readState(library)
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    await expect(restoreArchive(library, newerArchive, options)).rejects.toThrow("aborted")

    expect(readState(library)).toEqual(expected)
  })

  it.each([0, 1])("when the disk is full after %d writes", async writeCount => {
    const library = await createSmallLibrary()
    const expected = readState(library)
    library.controls.files.failWritesAfter(writeCount)

    await expect(restoreArchive(library, newerArchive)).rejects.toThrow(/bytes required|ENOSPC/)

    expect(readState(library)).toEqual(expected)
  })

  it("when the last insert fails", async () => {
    const library = await createSmallLibrary()
    const expected = readState(library)
    library.database.run(
      sql`CREATE TRIGGER fault BEFORE INSERT ON note_images BEGIN SELECT RAISE(ABORT, 'fault'); END`
    )

    await expect(restoreArchive(library, newerArchive)).rejects.toThrow()

    expect(readState(library)).toEqual(expected)
  })

  it("when the process stops after storing a photo", async () => {
    const library = await createSmallLibrary()
    const { fileCount, ...expected } = readContent(library)
    const { storeFile } = library.files

    await new Promise(onStopped => {
      library.files.storeFile = (uri, path) =>
        new Promise(() => storeFile(uri, path).then(onStopped))
      void restoreArchive(library, newerArchive)
    })

    expect(readContent(library)).toMatchObject(expected)
  })
})
