import { insertBook } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { createTestPhoto } from "@test/testPhotos"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { sql } from "drizzle-orm"

import { listShelfBooks } from "@/lib/books/repository"

import { pressButton } from "./test/actions"

async function openForm(title = "Walden", seedLibrary = undefined) {
  const library = await renderApp(seedLibrary)
  await pressButton("Add book")
  await fireEvent.changeText(await screen.findByLabelText("Title"), title)
  return library
}

async function saveForm() {
  await pressButton("Save")
  await screen.findByRole("button", { name: /0 notes$/ })
}

it.each([
  ["blank", "  ", "Enter the book's title."],
  ["201-character", "a".repeat(201), "Use at most 200 characters."],
])("rejects a %s title", async (_, title, message) => {
  await openForm(title)

  await pressButton("Save")

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

it("collapses the white space of a pasted title", async () => {
  const { database } = await openForm(" On\r\n Liberty ")

  await saveForm()

  expect(listShelfBooks(database)).toMatchObject([{ title: "On Liberty", author: null }])
})

it("asks before it discards typed text", async () => {
  await openForm()

  await pressButton("Cancel")
  await pressButton("Keep editing")

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Walden")
})

it("keeps the typed text when the write fails", async () => {
  const { database } = await openForm()
  database.run(sql`PRAGMA query_only = ON`)

  await pressButton("Save")

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Walden")
})

it("leaves no temporary file after it saves a cover from the library", async () => {
  const { controls } = await openForm()
  controls.photos.enqueueResult([createTestPhoto()])
  await pressButton("From library")
  await screen.findByTestId("custom-cover", { hidden: true })

  await saveForm()

  await waitFor(() => expect(controls.files.listTemporaryUris()).toEqual([]))
})

describe("metadata search", () => {
  it("sends nothing before a tap on Look up", async () => {
    const { controls } = await openForm()

    expect(controls.server.requests).toEqual([])
  })

  it.each([
    ["a pending request", () => new Promise(() => {}), /Searching/],
    ["no result", () => ({ data: [] }), /No book found/],
    ["HTTP 502", () => ({ status: 502 }), /The search didn't work/],
  ])("reports %s", async (_, handler, message) => {
    await openForm("Walden", ({ controls }) => controls.server.setHandler("/books/search", handler))

    await pressButton("Look up")

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  it("aborts a pending request when the form closes", async () => {
    const { controls } = await openForm()
    controls.server.setHandler("/books/search", () => new Promise(() => {}))
    await pressButton("Look up")

    await saveForm()

    await waitFor(() => expect(controls.server.requests[0].signal.aborted).toBe(true))
  })

  it("allows manual entry after it reports that the device is offline", async () => {
    const { database } = await openForm("Walden", ({ controls }) =>
      controls.network.setConnected(false)
    )
    await pressButton("Look up")
    await screen.findByText(/You're offline/)

    await saveForm()

    expect(listShelfBooks(database)).toMatchObject([{ title: "Walden" }])
  })

  it("keeps the author of a result whose cover is missing", async () => {
    await openForm("Walden", ({ controls }) =>
      controls.server.setHandler("/cover.jpg", () => ({ status: 404 }))
    )
    await pressButton("Look up")

    await pressButton(/Thoreau/)

    expect(await screen.findByText(/cover couldn't be downloaded/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Author")).toHaveDisplayValue("Henry David Thoreau")
  })
})

describe("choosing a search result", () => {
  const WITH_DETAILS = /Thoreau/
  const WITHOUT_DETAILS = "Walden and Other Writings"

  async function chooseResult(name) {
    await pressButton("Look up")
    await pressButton(name)
  }

  async function openFormWithPhoto() {
    const library = await openForm()
    library.controls.photos.enqueueResult([createTestPhoto()])
    await pressButton("From library")
    await screen.findByTestId("custom-cover", { hidden: true })
    const [photoUri] = library.controls.files.listTemporaryUris()
    return { photoUri, storeFile: jest.spyOn(library.files, "storeFile") }
  }

  it("removes the previous result's author and cover", async () => {
    const { database } = await openForm()
    await chooseResult(WITH_DETAILS)
    await screen.findByTestId("custom-cover", { hidden: true })

    await chooseResult(WITHOUT_DETAILS)

    await saveForm()
    expect(listShelfBooks(database)).toMatchObject([{ author: null, coverKind: "preset" }])
  })

  it("ignores the previous result's cover if it arrives late", async () => {
    const { controls, database, files } = await openForm()
    let finishDownload
    const download = new Promise(resolve => (finishDownload = resolve))
    jest.spyOn(files, "downloadFile").mockReturnValue(download)
    await chooseResult(WITH_DETAILS)
    await chooseResult(WITHOUT_DETAILS)

    await act(async () => finishDownload(controls.files.addTemporaryFile(createTestPhoto())))

    await saveForm()
    expect(listShelfBooks(database)).toMatchObject([{ coverKind: "preset" }])
  })

  it("restores the typed author if it has none", async () => {
    await openForm()
    await fireEvent.changeText(screen.getByLabelText("Author"), "梭罗")
    await chooseResult(WITH_DETAILS)

    await chooseResult(WITHOUT_DETAILS)

    expect(screen.getByLabelText("Author")).toHaveDisplayValue("梭罗")
  })

  it.each([
    ["keeps", "Keep mine", true],
    ["replaces", "Replace cover", false],
  ])("%s the reader's photo on %s", async (_, buttonName, isPhotoStored) => {
    const { photoUri, storeFile } = await openFormWithPhoto()
    await chooseResult(WITH_DETAILS)

    await pressButton(buttonName)

    await screen.findByRole("button", { name: "Save", busy: false })
    await saveForm()
    expect(storeFile.mock.lastCall[0] === photoUri).toBe(isPhotoStored)
  })
})

describe("a title that is on the shelf", () => {
  async function saveDuplicate() {
    const { database } = await openForm("WALDEN", library => insertBook(library.database))
    await pressButton("Save")
    await screen.findByText("“Walden” is already on your shelf")
    return database
  }

  it("leads to the existing book", async () => {
    const database = await saveDuplicate()

    await pressButton("Open that book instead")

    await screen.findByRole("button", { name: "More ways to add" })
    expect(listShelfBooks(database)).toHaveLength(1)
  })

  it("is added on Save anyway", async () => {
    await saveDuplicate()

    await pressButton("Save anyway")

    expect(await screen.findByRole("button", { name: "WALDEN, 0 notes" })).toBeOnTheScreen()
  })
})
