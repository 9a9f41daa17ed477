import { screen } from "@testing-library/react-native"
import { Dimensions } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { pressButton, renderEditor, typeInField } from "./test/noteEditor"

describe("with the keyboard open", () => {
  beforeEach(() => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } })
    const keyboardState = { isVisible: true, height: 336 }
    jest.mocked(useKeyboardState).mockImplementation(selectState => selectState(keyboardState))
  })

  it("keeps the photo and hides its toolbar", async () => {
    await renderEditor()

    expect(screen.getByLabelText("Photo of the page")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull()
  })

  it("saves the focused block", async () => {
    const { readNote } = await renderEditor()
    await typeInField("Thought", "Typed")

    await pressButton("Save thought")

    expect(readNote().thoughtText).toBe("Typed")
  })
})
