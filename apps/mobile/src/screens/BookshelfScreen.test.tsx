import { insertBook, insertNote } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { countBooks } from "@/lib/books/repository"

import { pressButton, pressTab } from "./test/actions"

function renderShelf() {
  return renderApp(({ database }) => {
    const walden = insertBook(database)
    insertBook(database, { title: "Essays" })
    insertNote(database, {
      bookId: walden.id,
      page: 91,
      excerptText: "Simplify.",
      thoughtText: "But how?",
    })
  })
}

async function chooseMenuAction(name) {
  await fireEvent(await screen.findByRole("button", { name: "Walden, 1 note" }), "longPress")
  await pressButton(name)
}

it("lists the book with the latest activity first", async () => {
  await renderShelf()

  const [firstBook] = await screen.findAllByRole("button", { name: /notes?$/ })

  expect(firstBook).toHaveAccessibleName("Walden, 1 note")
})

it("shows the last page of the latest book", async () => {
  await renderShelf()

  expect(await screen.findByText("Last note on p. 91")).toBeOnTheScreen()
})

it("sorts the books by title", async () => {
  await renderShelf()
  await pressButton("Sort books")

  await fireEvent.press(await screen.findByRole("radio", { name: "Title" }))

  await waitFor(() => {
    const [firstBook] = screen.getAllByRole("button", { name: /notes?$/ })
    expect(firstBook).toHaveAccessibleName("Essays, 0 notes")
  })
})

it("opens the daily note in the editor", async () => {
  await renderShelf()

  await pressButton(/^From your notes/)

  expect(await screen.findByLabelText("Thought")).toHaveDisplayValue("But how?")
})

it("shows no daily note once it is switched off", async () => {
  await renderShelf()
  await pressTab("Settings")

  await fireEvent(await screen.findByLabelText("Daily note on the shelf"), "valueChange", false)
  await pressTab("Bookshelf")

  await screen.findByRole("button", { name: "Walden, 1 note" })
  expect(screen.queryByText("From your notes")).toBeNull()
})

it("shows an edited title on return to the shelf", async () => {
  await renderShelf()
  await chooseMenuAction("Edit")

  await fireEvent.changeText(await screen.findByLabelText("Title"), "Walking")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "Walking, 1 note" })).toBeOnTheScreen()
})

it("names the note count before a deletion", async () => {
  await renderShelf()

  await chooseMenuAction("Delete")

  expect(await screen.findByText(/the book and its 1 note,/)).toBeOnTheScreen()
})

it("keeps the book when the deletion is canceled", async () => {
  const { database } = await renderShelf()
  await chooseMenuAction("Delete")

  await pressButton("Cancel")

  expect(countBooks(database)).toBe(2)
})
