import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { launchApp, renderApp } from "@test/renderApp"
import { screen } from "@testing-library/react-native"
import { sql } from "drizzle-orm"

import { pressButton } from "@/screens/test/actions"

it("asks for an update when the database is newer than the app", async () => {
  await renderApp(({ database }) => database.run(sql`PRAGMA user_version = 999`))

  expect(screen.getByText("Update Margent to open your library")).toBeOnTheScreen()
})

it("opens the library on a retry after the database failed to open", async () => {
  const library = await createTestLibrary()
  jest.spyOn(library.services, "openDatabase").mockImplementationOnce(() => {
    throw new Error("disk I/O error")
  })
  await launchApp(library)

  await pressButton("Try again")

  expect(await screen.findByText("Add your first book")).toBeOnTheScreen()
})

it("shares the error log when the database does not open", async () => {
  const { controls } = await renderApp(({ database }) => database.run(sql`DROP TABLE settings`))

  await pressButton(/^Share error log/)

  expect(controls.sharing.sharedTexts).toEqual([
    expect.stringMatching(/library\.open[^]*"no such table"/),
  ])
})

it("records a render error outside the screens", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {})
  const error = new Error("native module failed")

  const { controls } = await renderApp(({ system }) =>
    jest
      .spyOn(system, "getLanguageTags")
      .mockReturnValueOnce(["en-US"])
      .mockImplementation(() => {
        throw error
      })
  )

  expect(controls.errorLog.recordedErrors).toContainEqual({ operation: "app.render", error })
})

it("keeps the shelf usable when another screen fails to render", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {})
  await renderApp(({ database }) => {
    insertNote(database, { bookId: insertBook(database).id })
    database.run(sql`UPDATE notes SET tags = 'invalid JSON'`)
  })
  await pressButton(/^Walden/)
  await screen.findByText("This screen ran into a problem")

  await pressButton("Back")

  expect(await screen.findByRole("button", { name: /^Walden/ })).toBeOnTheScreen()
})
