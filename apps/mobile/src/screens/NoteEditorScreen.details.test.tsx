import { launchApp } from "@test/renderApp"
import { createTestPhoto } from "@test/testPhotos"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { AppState } from "react-native"

import { listNoteIds } from "@/lib/notes/repository"

import { pressButton } from "./test/actions"
import { getField, renderEditor, typeInField, waitUntilEditorCloses } from "./test/noteEditor"

describe("the page", () => {
  it("saves on blur and changes neither block's savedAt", async () => {
    const { readNote } = await renderEditor()

    await typeInField("Page", "p.１２")
    await fireEvent(getField("Page"), "blur")

    await screen.findByDisplayValue("12")
    expect(readNote()).toMatchObject({
      page: 12,
      pageSource: "typed",
      excerptSavedAt: null,
      thoughtSavedAt: null,
    })
  })

  it("keeps the stored value and shows a message if the text is invalid", async () => {
    const { readNote } = await renderEditor()

    await typeInField("Page", "10000")
    await fireEvent(getField("Page"), "blur")

    expect(await screen.findByText(/^Enter a page from 1 to 9999/)).toBeOnTheScreen()
    expect(readNote().page).toBe(90)
  })

  it("shows a printed page number that arrives while the editor is open", async () => {
    const { library } = await renderEditor({ pageSource: "sequence" })
    const data = { boxes: [], pageNumber: 7 }
    library.controls.server.setHandler("/recognize/detect", () => ({ data }))

    await pressButton("Re-run recognition of the excerpt")

    await waitFor(() => expect(getField("Page")).toHaveDisplayValue("7"))
  })

  it("reports invalid text after the reader has left", async () => {
    await renderEditor()

    await typeInField("Page", "0")
    await pressButton("Back")

    await waitUntilEditorCloses()
    expect(screen.getByText(/^The page wasn't changed/)).toBeOnTheScreen()
  })
})

describe("the tags", () => {
  it("keep a digits-only tag in the field, with a message", async () => {
    const { readNote } = await renderEditor()

    await typeInField("Tags", "orwell, 1984")
    await fireEvent(getField("Tags"), "submitEditing")

    expect(await screen.findByText(/^A tag can't be only digits/)).toBeOnTheScreen()
    expect(getField("Tags")).toHaveDisplayValue("1984")
    expect(readNote().tags).toEqual(["orwell"])
  })

  it("can be removed one by one", async () => {
    const { readNote } = await renderEditor({ tags: ["time", "work"] })

    await pressButton("Remove tag time")

    await waitFor(() => expect(readNote().tags).toEqual(["work"]))
  })
})

describe("text still in the page and tags fields", () => {
  it("is saved when the reader leaves", async () => {
    const { readNote } = await renderEditor()
    await typeInField("Page", "12")
    await typeInField("Tags", "deep work")

    await pressButton("Back")

    await waitUntilEditorCloses()
    expect(readNote()).toMatchObject({ page: 12, tags: ["deep-work"] })
  })

  it("is saved when the app enters the background", async () => {
    const { readNote } = await renderEditor()
    await typeInField("Tags", "work")

    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall
    await act(() => onAppStateChange("background"))

    await screen.findByRole("button", { name: "Remove tag work" })
    expect(readNote().tags).toEqual(["work"])
  })

  it("prompts before leaving if the write fails", async () => {
    const { setReadOnly } = await renderEditor()
    await typeInField("Tags", "work")
    setReadOnly(true)

    await pressButton("Back")

    expect(await screen.findByText("The page or the tags couldn't be saved.")).toBeOnTheScreen()
  })
})

describe("photos", () => {
  it("can be added from the camera", async () => {
    const { library } = await renderEditor()
    library.controls.photos.enqueueResult([createTestPhoto({ width: 30, height: 40 })])

    await pressButton("Add photo")
    await pressButton("Take a photo")

    expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen()
  })

  it("are recovered into the note if the app is killed during the camera", async () => {
    const { library } = await renderEditor()
    jest.spyOn(library.photos, "takePhoto").mockReturnValue(new Promise(() => {}))

    await pressButton("Add photo")
    await pressButton("Take a photo")
    await waitFor(() => expect(library.photos.takePhoto).toHaveBeenCalled())
    library.controls.photos.pendingPhotos = [createTestPhoto()]

    await screen.unmount()
    await launchApp(library)

    expect(await screen.findByText(/^Photo \d of 2/)).toBeOnTheScreen()
  })

  it("are limited to six", async () => {
    await renderEditor({ imageCount: 6 })

    await pressButton("Add photo")

    expect(screen.getByText(/^A note can hold up to 6 photos/)).toBeOnTheScreen()
  })

  it("ask before the first one is removed", async () => {
    await renderEditor({ imageCount: 2 })

    await pressButton("More options")
    await pressButton("Remove photo")

    expect(await screen.findByText(/The next photo becomes the one used/)).toBeOnTheScreen()
  })

  it("show a placeholder for a missing file", async () => {
    const { library } = await renderEditor()
    await library.files.deleteFile(library.controls.files.listPaths()[0])

    await fireEvent(screen.getByLabelText("Photo of the page"), "layout", {
      nativeEvent: { layout: { width: 390, height: 240 } },
    })

    expect(screen.getByText("This photo is no longer on your phone.")).toBeOnTheScreen()
  })
})

describe("Delete note", () => {
  it("returns to the book without asking about unsaved text", async () => {
    const { readNote } = await renderEditor({ thoughtDraft: "Typed" })

    await pressButton("More options")
    await pressButton("Delete note")
    await pressButton("Delete")

    expect(await screen.findByRole("button", { name: /^p\. 91/ })).toBeOnTheScreen()
    expect(readNote()).toBeNull()
  })
})

describe("a note without a photo", () => {
  async function openTypedNote() {
    const { library, readNote } = await renderEditor()
    await pressButton("Back")
    await pressButton("More ways to add")
    await pressButton("Type a note")
    await screen.findByLabelText("Thought")
    return { library, countNotes: () => listNoteIds(library.database, readNote().bookId).length }
  }

  it("leaves no row if it stays empty", async () => {
    const { countNotes } = await openTypedNote()

    await pressButton("Back")

    await waitFor(() => expect(countNotes()).toBe(2))
  })

  it("leaves no row if its draft is discarded after a restart", async () => {
    const { library, countNotes } = await openTypedNote()
    await typeInField("Thought", "Typed")
    await screen.unmount()
    await launchApp(library)
    await pressButton(/^Walden/)
    await pressButton(/^No page/)

    await pressButton("Back")
    await pressButton("Discard")

    await waitFor(() => expect(countNotes()).toBe(2))
  })

  it("appears in the book once it is saved", async () => {
    await openTypedNote()
    await typeInField("Thought", "Typed")

    await pressButton("Back")
    await pressButton("Save")

    expect(await screen.findByRole("button", { name: /^No page.*Typed/ })).toBeOnTheScreen()
  })
})
