import { insertBook, insertNote } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { fireEvent, screen } from "@testing-library/react-native"

import { pressButton, pressTab } from "./test/actions"

async function openSearch(excerptTexts) {
  await renderApp(({ database }) => {
    const bookId = insertBook(database).id
    for (const excerptText of excerptTexts) insertNote(database, { bookId, excerptText })
  })
  await pressTab("Search")
}

const typeQuery = query => fireEvent.changeText(screen.getByLabelText("Search notes"), query)

it("explains an empty library", async () => {
  await openSearch([])

  expect(await screen.findByText("Nothing to search yet")).toBeOnTheScreen()
})

it("marks the match in a result", async () => {
  await openSearch(["Un Café noir"])

  await typeQuery("cafe")

  expect(await screen.findByTestId("search-match")).toHaveTextContent("Café")
})

it("opens a book that matches the query", async () => {
  await openSearch([])
  await typeQuery("walden")

  await pressButton("Walden")

  expect(await screen.findByText("No notes yet — photograph a page")).toBeOnTheScreen()
})

it("reports a query without results", async () => {
  await openSearch(["Simplify"])

  await typeQuery("pond")

  expect(await screen.findByText("No notes found")).toBeOnTheScreen()
})

it("returns to the recent notes when the query is cleared", async () => {
  await openSearch(["Simplify"])
  await typeQuery("pond")

  await pressButton("Clear search")

  expect(await screen.findByText("Recent notes")).toBeOnTheScreen()
})

it("does not select a tag again after it was removed from its last note", async () => {
  await renderApp(({ database }) => {
    insertNote(database, {
      bookId: insertBook(database).id,
      excerptText: "Simplify",
      tags: ["work"],
    })
  })
  await pressTab("Search")
  await fireEvent.press(await screen.findByRole("checkbox", { name: "#work" }))
  await pressButton(/Simplify/)
  await pressButton("Remove tag work")
  await pressButton("Back")
  await screen.findByText("Recent notes")

  await pressButton(/Simplify/)
  await fireEvent.changeText(await screen.findByLabelText("Tags"), "work,")
  await pressButton("Back")

  expect(await screen.findByRole("checkbox", { name: "#work" })).not.toBeChecked()
})
