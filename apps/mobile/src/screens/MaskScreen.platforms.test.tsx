import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { createTestPhoto } from "@test/testPhotos"
import { screen, waitFor } from "@testing-library/react-native"

import { runPicker } from "@/lib/capture/pendingPicker"
import { notes } from "@/lib/database/schema"

import { pressButton } from "./test/actions"
import { drawStroke, openMask, renderAppWithBook } from "./test/maskActions"

it("turns a captured and painted page into a recognized note", async () => {
  const { database } = await openMask()
  await screen.findByText(/2 passages found/)

  await drawStroke([0.12, 0.25].map(x => ({ x, y: 0.65 })))
  await screen.findByText(/detail\. Simplicity,$/)
  await pressButton("Confirm")

  expect(await screen.findByRole("button", { name: "Next page" })).toBeOnTheScreen()
  await waitFor(() =>
    expect(database.select().from(notes).all()).toMatchObject([
      {
        excerptText: `${DEFAULT_RESPONSES.detect.text} Simplicity,`,
        thoughtText: DEFAULT_RESPONSES.thought.text,
      },
    ])
  )
})

it("opens a photo that was taken while the system killed the app", async () => {
  await renderAppWithBook(async (library, book) => {
    const openPicker = jest.fn(() => new Promise(() => {}))
    void runPicker(library, { purpose: "page", bookId: book.id }, openPicker)
    await waitFor(() => expect(openPicker).toHaveBeenCalled())
    library.controls.photos.pendingPhotos = [createTestPhoto()]
  })

  expect(await screen.findByText(/2 passages found/)).toBeOnTheScreen()
})
