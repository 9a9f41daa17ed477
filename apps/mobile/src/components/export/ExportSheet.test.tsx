import { insertBook, insertNote } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { screen, waitFor } from "@testing-library/react-native"

import { pressButton } from "@/screens/test/actions"

const NOTE = { page: 5, excerptText: "The woods." }

/** A toast is outside the modal sheet, so queries treat it as hidden. */
const findToast = text => screen.findByText(text, { includeHiddenElements: true })

async function openExportSheet(notes) {
  const library = await renderApp(({ database }) => {
    insertBook(database, { id: "book" })
    for (const note of notes) insertNote(database, { bookId: "book", ...note })
  })
  for (const name of [/^Walden/, "Select", "Select all", "Export"]) await pressButton(name)
  return library
}

it("counts the exported and the skipped notes", async () => {
  await openExportSheet([NOTE, {}, {}])

  expect(await screen.findByText("Export 1 note")).toBeOnTheScreen()
  expect(screen.getByText("2 empty notes are left out")).toBeOnTheScreen()
})

it("offers no export if every selected note is empty", async () => {
  await openExportSheet([{}])

  expect(await screen.findByText("Nothing to export")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Share as .md file" })).toBeNull()
})

describe("with more notes than the preview shows at first", () => {
  const notes = Array.from({ length: 12 }, (_, index) => ({ ...NOTE, page: index + 1 }))

  it("previews the others on request", async () => {
    await openExportSheet(notes)
    expect(await screen.findByLabelText("Markdown preview")).not.toHaveTextContent(/### p\.12/)

    await pressButton("Show more (2 left)")

    expect(screen.getByLabelText("Markdown preview")).toHaveTextContent(/### p\.12/)
  })

  it("copies all of them", async () => {
    const { controls } = await openExportSheet(notes)

    await pressButton("Copy to clipboard")

    await findToast("12 notes copied")
    expect(controls.sharing.clipboardText.match(/^### /gm)).toHaveLength(12)
  })
})

it("counts the notes whose unsaved text the preview omits", async () => {
  await openExportSheet([NOTE, { thoughtDraft: "Unsaved" }])

  expect(await screen.findByText("1 note has unsaved changes")).toBeOnTheScreen()
})

describe.each([
  ["Copy to clipboard", sharing => sharing.clipboardText],
  ["Share as .md file", sharing => new TextDecoder().decode(sharing.sharedFiles[0].bytes)],
])("%s with unsaved text", (buttonName, readExport) => {
  it.each([
    ["Save and continue", "Unsaved"],
    ["Leave the changes out", "Saved"],
  ])("after the answer %s exports %j", async (answer, expected) => {
    const { controls } = await openExportSheet([{ thoughtText: "Saved", thoughtDraft: "Unsaved" }])

    await pressButton(buttonName)
    await pressButton(answer)

    await waitFor(() => expect(readExport(controls.sharing)).toContain(`\n${expected}\n`))
  })

  it("says that the note is empty if its only text is left out", async () => {
    await openExportSheet([{ thoughtDraft: "Unsaved" }])

    await pressButton(buttonName)
    await pressButton("Leave the changes out")

    expect(await findToast(/^This note is empty/)).toBeOnTheScreen()
  })
})

it("explains a share that fails", async () => {
  const { controls } = await openExportSheet([NOTE])
  controls.files.failWritesAfter(0)

  await pressButton("Share as .md file")

  expect(await findToast(/The file couldn't be shared/)).toBeOnTheScreen()
})

it("offers Share where the native modules are absent", async () => {
  const { controls } = await openExportSheet([NOTE])
  controls.vault.isAvailable = false

  await pressButton("Append to vault")
  await screen.findByText("Appending needs the installed app")
  await pressButton("Share as .md file")

  await waitFor(() => expect(controls.sharing.sharedFiles).toMatchObject([{ name: "Walden.md" }]))
})
