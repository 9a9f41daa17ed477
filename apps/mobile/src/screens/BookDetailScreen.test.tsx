import { insertBook, insertNote } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { fireEvent, screen } from "@testing-library/react-native"

import { FIRST_PAGE_NOTE_COUNT, listNoteIds } from "@/lib/notes/repository"
import { addSampleNote } from "@/lib/sample/sampleNote"

import { pressButton } from "./test/actions"

const NOTES = [
  {
    id: "later",
    page: 12,
    excerptText: "Simplify.\nSecond line",
    thoughtText: "\nHow?\nSecond line",
  },
  { id: "earlier", page: 5, excerptText: "The woods." },
]

async function openBook(notes = NOTES) {
  const library = await renderApp(({ database }) => {
    insertBook(database, { id: "book" })
    for (const note of notes) insertNote(database, { bookId: "book", ...note })
  })
  await pressButton(/^Walden/)
  return library
}

async function selectEarlierNote() {
  await pressButton("Select")
  await fireEvent.press(await screen.findByRole("checkbox", { name: /^p\. 5/ }))
}

it("asks for a photo when the book has no notes", async () => {
  await openBook([])

  expect(await screen.findByText("No notes yet — photograph a page")).toBeOnTheScreen()
})

it("shows the page, the first line of each block and the status in a row", async () => {
  await openBook()

  expect(await screen.findByRole("button", { name: /^p\. 12/ })).toHaveTextContent(
    "p. 12DoneSimplify.How?"
  )
})

it("shows a thought without its Markdown syntax in a row", async () => {
  await openBook([{ page: 12, thoughtText: "## His **main** [[Walden|thesis]]\n\nMore" }])

  expect(await screen.findByText("His main thesis")).toBeOnTheScreen()
})

it("checks every row after Select all", async () => {
  await openBook()
  await pressButton("Select")

  await pressButton("Select all")

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2)
})

it("deletes only the selected notes", async () => {
  const { database } = await openBook()
  await selectEarlierNote()

  await pressButton("Delete")
  await screen.findByText("Delete 1 note?")
  await pressButton("Delete")

  await screen.findByText("1 note deleted")
  expect(listNoteIds(database, "book")).toEqual(["later"])
})

it("returns to the shelf after the book is deleted", async () => {
  await openBook()

  for (const name of ["More options", "Delete", "Delete book"]) await pressButton(name)

  expect(await screen.findByText("Add your first book")).toBeOnTheScreen()
})

it("returns to the shelf after the editor deletes the sample note", async () => {
  await renderApp(library => addSampleNote(library, "en"))
  await pressButton(/^Walden/)
  await pressButton(/frittered/)
  await screen.findByLabelText("Excerpt")

  for (const name of ["More options", "Delete note", "Delete"]) await pressButton(name)

  expect(await screen.findByText("Add your first book")).toBeOnTheScreen()
})

it("gives the reason for a refused merge", async () => {
  await openBook([...NOTES, { id: "pending", excerptStatus: "pending", thoughtStatus: "pending" }])
  await pressButton("Select")
  await pressButton("Select all")

  await pressButton("Merge")

  expect(await screen.findByText(/^One of these notes hasn't been recognized/)).toBeOnTheScreen()
})

it.each(["woodchopper", "wood-chopper"])(
  "merges a divided word as the chosen %s",
  async spelling => {
    await openBook([
      { page: 1, excerptText: "A wood-" },
      { page: 2, excerptText: "chopper came." },
    ])
    for (const name of ["Select", "Select all", "Merge"]) await pressButton(name)
    await screen.findByText("Merge 2 notes into one?")
    await pressButton("Merge")

    await pressButton(spelling)

    expect(await screen.findByText(`A ${spelling} came.`)).toBeOnTheScreen()
  }
)

it("explains that a move needs a second book", async () => {
  await openBook()
  await selectEarlierNote()

  await pressButton("Move")

  expect(await screen.findByText(/This is your only book/)).toBeOnTheScreen()
})

it("selects the notes that the list has not loaded with Select all", async () => {
  const noteCount = FIRST_PAGE_NOTE_COUNT + 1
  await openBook(Array.from({ length: noteCount }, () => ({})))
  await pressButton("Select")

  await pressButton("Select all")

  expect(await screen.findByText(`${noteCount} selected`)).toBeOnTheScreen()
})

it("shows a star from the editor in the list", async () => {
  await openBook()

  for (const name of [/^p\. 5/, "Star note", "Back"]) await pressButton(name)

  expect(await screen.findByRole("button", { name: /^p\. 5.*Starred/ })).toBeOnTheScreen()
})

it("shows a failure in the Read view", async () => {
  await openBook([{ page: 5, excerptStatus: "failed" }])

  await fireEvent.press(await screen.findByRole("radio", { name: "Read" }))

  await screen.findByRole("button", { name: "Star note" })
  expect(screen.getByRole("button", { name: /^p\. 5/ })).toHaveTextContent(/^Recognition failed/)
})
