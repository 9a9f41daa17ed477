// A kill runs no `catch` block, so these tests copy the stored state at that moment to a new library.
import { expect, it, vi } from "vitest"

import { books, notes, pendingAppends, vaultFiles } from "@/lib/database/schema"

import { createDirectoryFixture } from "./test/directoryFixture"

const TABLES = [vaultFiles, books, notes, pendingAppends]

function readFileTexts({ vault }) {
  return Object.fromEntries(vault.listFileNames().map(path => [path, vault.readText(path)]))
}

/** Appends `bookCount` books. Returns the state around each creation and write, and inside a write. */
async function recordStates(bookCount, getTitle) {
  const files = new Map()
  const fixture = await createDirectoryFixture({ files })
  const { library, database } = fixture
  for (let index = 0; index < bookCount; index += 1) {
    fixture.addBook({ title: getTitle(index) }, `读书 note-${index}`)
  }

  const states = []
  const recordState = () =>
    states.push({
      files: new Map(files),
      tableRows: TABLES.map(table => database.select().from(table).all()),
    })
  const { createFile, appendBytes } = library.vault
  vi.spyOn(library.vault, "createFile").mockImplementation(async (path, fileName) => {
    recordState()
    return createFile(path, fileName).finally(recordState)
  })
  vi.spyOn(library.vault, "appendBytes").mockImplementation(async (path, bytes) => {
    const middleOffset = Math.floor(bytes.length / 2)
    recordState()
    await appendBytes(path, bytes.subarray(0, middleOffset)).finally(recordState)
    await appendBytes(path, bytes.subarray(middleOffset)).finally(recordState)
  })
  await fixture.appendNewNotes()
  return { states, expectedTexts: readFileTexts(fixture) }
}

async function appendAfterKill({ files, tableRows }) {
  const fixture = await createDirectoryFixture({ files })
  for (const [index, rows] of tableRows.entries()) {
    if (rows.length > 0) fixture.database.insert(TABLES[index]).values(rows).run()
  }
  await fixture.appendNewNotes()
  return fixture
}

it("writes the same files after a kill at any step of two books with one title", async () => {
  const { states, expectedTexts } = await recordStates(2, () => "Poems")
  expect(states).toHaveLength(16)

  for (const state of states) {
    expect(readFileTexts(await appendAfterKill(state))).toEqual(expectedTexts)
  }
})

it("writes each note of 60 books once after a kill halfway", async () => {
  const { states } = await recordStates(60, index => `Volume ${index}`)

  const { readThoughts } = await appendAfterKill(states[states.length / 2 - 2])

  const expected = Array.from({ length: 60 }, (_, index) => [
    `Books/Volume ${index}.md`,
    [`note-${index}`],
  ])
  expect(readThoughts()).toEqual(Object.fromEntries(expected))
})
