import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { screen } from "@testing-library/react-native"
import { Dimensions } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { notes } from "@/lib/database/schema"

import { pressButton } from "./test/actions"
import { openMask } from "./test/maskActions"
import { renderEditor, typeInField, waitUntilThoughtIsSaved } from "./test/noteEditor"

it("saves a correction to a captured note", async () => {
  const { database } = await openMask()
  await screen.findByText(/2 passages found/)
  await pressButton("Confirm")
  await pressButton(/I went to the woods/)

  await typeInField("Thought", "Corrected")
  await pressButton("Save thought")

  await waitUntilThoughtIsSaved()
  expect(database.select().from(notes).all()).toMatchObject([
    { excerptText: DEFAULT_RESPONSES.excerpt.text, thoughtText: "Corrected" },
  ])
})

it("keeps the photo and hides its toolbar while the keyboard is open", async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } })
  jest.mocked(useKeyboardState).mockImplementation(selectState => selectState({ height: 336 }))

  await renderEditor()

  expect(screen.getByLabelText("Photo of the page")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull()
})
