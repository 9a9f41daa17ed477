import { insertBook } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { screen } from "@testing-library/react-native"

import { vaultFiles } from "@/lib/database/schema"
import { pressButton, pressTab } from "@/screens/test/actions"

async function openSettings(seedLibrary = undefined) {
  await renderApp(seedLibrary)
  await pressTab("Settings")
}

function insertBookWithFile(database, values = {}) {
  const file = { id: "file", displayName: "Walden.md", bookmark: "Walden.md", ...values }
  database.insert(vaultFiles).values(file).run()
  insertBook(database, { vaultFileId: file.id })
}

it("explains the vault while no file is chosen", async () => {
  await openSettings()

  expect(await screen.findByText(/added to the end of a Markdown file/)).toBeOnTheScreen()
})

it("shows the name and the last write of a book's file", async () => {
  await openSettings(({ database }) =>
    insertBookWithFile(database, { lastWriteAt: new Date(2020, 2, 15).toISOString() })
  )

  expect(await screen.findByText("Walden.md · written Mar 15, 2020")).toBeOnTheScreen()
})

it("shows the error of a test append to a missing file", async () => {
  await openSettings(({ database }) => insertBookWithFile(database))

  await pressButton(/Walden\.md/)
  await pressButton("Test append")

  expect(await screen.findByText(/Choose the file again/)).toBeOnTheScreen()
})

it("says that choosing a file needs the installed app", async () => {
  await openSettings(({ controls }) => (controls.vault.isAvailable = false))

  await pressButton("Choose file: Default file")

  expect(await screen.findByText("Appending needs the installed app")).toBeOnTheScreen()
})

it("shows a book's file in the chosen folder", async () => {
  await openSettings(({ database, controls }) => {
    insertBook(database, { directoryFileName: "Walden.md" })
    void controls.vault.writeFile("Books/Walden.md", "")
    controls.vault.enqueuePick("Books")
  })

  await pressButton("Choose folder")

  expect(await screen.findByText("Books/Walden.md")).toBeOnTheScreen()
})

describe("with ten books", () => {
  beforeEach(() =>
    openSettings(({ database }) => {
      insertBookWithFile(database)
      for (let index = 1; index <= 9; index += 1) insertBook(database, { title: `Volume ${index}` })
    })
  )

  it("lists the book with a file and the two latest books", async () => {
    expect(await screen.findByText("Walden.md")).toBeOnTheScreen()
    expect(screen.getAllByRole("button", { name: /^Choose file: Volume/ })).toHaveLength(2)
  })

  it("lists every book in a sheet", async () => {
    await pressButton("All 10 books")

    expect(await screen.findAllByRole("button", { name: /^Choose file: Volume/ })).toHaveLength(9)
  })
})

it("renders only the first rows of a sheet with 200 books", async () => {
  await openSettings(({ database }) => {
    for (let index = 1; index <= 200; index += 1) insertBook(database, { title: `Volume ${index}` })
  })

  await pressButton("All 200 books")

  await screen.findByText("Volume 1")
  expect(screen.queryByText("Volume 100")).toBeNull()
})
