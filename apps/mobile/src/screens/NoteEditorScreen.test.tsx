import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { launchApp } from "@test/renderApp"
import { screen, waitFor } from "@testing-library/react-native"

import { pressButton } from "./test/actions"
import {
  getField,
  openFirstNote,
  renderEditor,
  typeInField,
  waitUntilEditorCloses,
  waitUntilThoughtIsSaved,
} from "./test/noteEditor"

const RECOGNIZED_THOUGHT = DEFAULT_RESPONSES.thought.text
const WRITE_FAILED = /^That couldn't be saved/

describe("saving", () => {
  it("leaves the other block unsaved", async () => {
    const { readNote } = await renderEditor()
    await typeInField("Excerpt", "Typed excerpt")
    await typeInField("Thought", "Typed thought")

    await pressButton("Save thought")

    await waitUntilThoughtIsSaved()
    expect(screen.getByRole("button", { name: "Save excerpt" })).toBeOnTheScreen()
    expect(readNote()).toMatchObject({ excerptText: "Simplify.", thoughtText: "Typed thought" })
  })

  it("keeps the text for another try if the write fails", async () => {
    const { readNote, setReadOnly } = await renderEditor()
    setReadOnly(true)
    await typeInField("Thought", "Typed")
    await pressButton("Save thought")
    await screen.findByText(WRITE_FAILED)

    setReadOnly(false)
    await pressButton("Save thought")

    await waitUntilThoughtIsSaved()
    expect(readNote().thoughtText).toBe("Typed")
  })

  it("hides the error after a successful retry", async () => {
    const { setReadOnly } = await renderEditor()
    setReadOnly(true)
    await typeInField("Thought", "Typed")
    await screen.findByText(WRITE_FAILED)

    setReadOnly(false)
    await pressButton("Save thought")

    await waitUntilThoughtIsSaved()
    expect(screen.queryByText(WRITE_FAILED)).toBeNull()
  })

  it("logs a failed write with its cause", async () => {
    const { library, setReadOnly } = await renderEditor({ thoughtDraft: "Typed" })
    setReadOnly(true)

    await pressButton("Save thought")

    expect(library.controls.errorLog.recordedErrors).toMatchObject([
      { operation: "editor.saveText", error: { message: expect.stringContaining("readonly") } },
    ])
  })

  it("restores unsaved text after a restart", async () => {
    const { library } = await renderEditor()
    await typeInField("Excerpt", "Half a sent")

    await screen.unmount()
    await launchApp(library)
    await openFirstNote()

    expect(getField("Excerpt")).toHaveDisplayValue("Half a sent")
    expect(screen.getByRole("button", { name: "Save excerpt" })).toBeOnTheScreen()
  })
})

describe("leaving with unsaved text", () => {
  it("saves both blocks on Save", async () => {
    const { readNote } = await renderEditor({ excerptDraft: "A", thoughtDraft: "B" })

    await pressButton("Back")
    await pressButton("Save")

    await waitUntilEditorCloses()
    expect(readNote()).toMatchObject({ excerptText: "A", thoughtText: "B" })
  })

  it("removes the draft on Discard", async () => {
    const { readNote } = await renderEditor({ thoughtDraft: "Typed" })

    await pressButton("Back")
    await pressButton("Discard")

    await waitUntilEditorCloses()
    expect(readNote()).toMatchObject({ thoughtText: "But how?", thoughtDraft: null })
  })

  it.each(["Back", "Next note"])("stays after %s and Cancel", async buttonName => {
    await renderEditor({ thoughtDraft: "Typed" })

    await pressButton(buttonName)
    await pressButton("Cancel")

    expect(await screen.findByDisplayValue("Typed")).toBeOnTheScreen()
  })

  it("stays if Save fails", async () => {
    const { setReadOnly } = await renderEditor({ thoughtDraft: "Typed" })
    setReadOnly(true)

    await pressButton("Back")
    await pressButton("Save")

    await screen.findByText(WRITE_FAILED)
    expect(getField("Thought")).toHaveDisplayValue("Typed")
  })

  it("shows the saved text on returning from the next note", async () => {
    await renderEditor({ thoughtDraft: "Typed" })
    await pressButton("Next note")
    await pressButton("Discard")
    await screen.findByDisplayValue("The next note")

    await pressButton("Previous note")

    expect(await screen.findByDisplayValue("But how?")).toBeOnTheScreen()
  })
})

describe("Re-run", () => {
  it("shows the result in an unedited block", async () => {
    await renderEditor()

    await pressButton("Re-run recognition of the thought")

    await waitFor(() => expect(getField("Thought")).toHaveDisplayValue(RECOGNIZED_THOUGHT))
    expect(screen.queryByRole("button", { name: "Save thought" })).toBeNull()
  })

  it("offers the result for an edited block", async () => {
    await renderEditor()
    await typeInField("Thought", "Typed")

    await pressButton("Re-run recognition of the thought")

    await screen.findByText("Replace with recognized text?")
    expect(screen.getByText(RECOGNIZED_THOUGHT)).toBeOnTheScreen()
    expect(getField("Thought")).toHaveDisplayValue("Typed")
  })

  it("keeps the text if the result is empty", async () => {
    const { library } = await renderEditor()
    library.controls.server.setHandler("/recognize/thought", () => ({ data: { text: "" } }))

    await pressButton("Re-run recognition of the thought")

    await screen.findByText("No handwriting found")
    expect(getField("Thought")).toHaveDisplayValue("But how?")
  })
})

describe("a suggestion", () => {
  const NOTE_VALUES = { thoughtDraft: "Typed", thoughtSuggestion: "Recognized" }

  it("replaces the text on Replace", async () => {
    const { readNote } = await renderEditor(NOTE_VALUES)

    await pressButton("Replace")

    await waitUntilThoughtIsSaved()
    expect(getField("Thought")).toHaveDisplayValue("Recognized")
    expect(readNote().thoughtText).toBe("Recognized")
  })

  it("can be undone after Replace", async () => {
    const { readNote } = await renderEditor(NOTE_VALUES)
    await pressButton("Replace")

    await pressButton("Bring my text back")

    await screen.findByText("Replace with recognized text?")
    expect(getField("Thought")).toHaveDisplayValue("Typed")
    expect(readNote()).toMatchObject({ thoughtText: "But how?", thoughtDraft: "Typed" })
  })

  it("disappears on Keep mine", async () => {
    await renderEditor(NOTE_VALUES)

    await pressButton("Keep mine")

    await waitFor(() => expect(screen.queryByText("Recognized")).toBeNull())
    expect(getField("Thought")).toHaveDisplayValue("Typed")
  })
})

describe("a backup's version of a block", () => {
  const NOTE_VALUES = { thoughtConflictingTexts: ["Restored"] }
  const QUESTION = /^Your backup has another version/

  it.each([
    ["This phone's", "But how?"],
    ["The backup's", "Restored"],
    ["Both", "But how?\n\nRestored"],
  ])("is resolved by %s", async (buttonName, expectedText) => {
    const { readNote } = await renderEditor(NOTE_VALUES)

    await pressButton(buttonName)

    await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull())
    expect(getField("Thought")).toHaveProp("value", expectedText)
    expect(readNote().thoughtText).toBe(expectedText)
  })

  it("can be undone after it replaced unsaved text", async () => {
    await renderEditor({ ...NOTE_VALUES, thoughtDraft: "Typed" })
    await pressButton("The backup's")

    await pressButton("Bring my text back")

    await screen.findByText(QUESTION)
    expect(getField("Thought")).toHaveDisplayValue("Typed")
  })
})

describe("the Markdown preview", () => {
  it("renders the thought's Markdown, with unsaved text", async () => {
    await renderEditor({ thoughtDraft: "Compare [[Seneca]] on **time**" })

    await pressButton("Show Markdown preview")

    expect(screen.getByText("Compare Seneca on time")).toBeOnTheScreen()
  })

  it("renders the excerpt as typed", async () => {
    await renderEditor({ excerptText: "1. A *star* [[here]]" })

    await pressButton("Show Markdown preview")

    expect(screen.getByText("1. A *star* [[here]]")).toBeOnTheScreen()
  })
})
