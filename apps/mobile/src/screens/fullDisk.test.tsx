import { insertNote } from "@test/factories"
import { launchApp } from "@test/renderApp"
import { createTestPhoto } from "@test/testPhotos"
import { screen, waitFor } from "@testing-library/react-native"

import { books, noteImages } from "@/lib/database/schema"
import { listUnsavedPhotos } from "@/lib/files/unsavedPhotos"

import { pressButton } from "./test/actions"
import { layOutCanvas, renderAppWithBook } from "./test/maskActions"

const SPACE_MESSAGE = /^Your phone may be out of space/

async function pressButtons(names) {
  for (const name of names) await pressButton(name)
}

function countSavedPhotos({ database }) {
  const covers = database
    .select()
    .from(books)
    .all()
    .filter(book => book.customCoverUri)
  return covers.length + database.select().from(noteImages).all().length
}

describe.each([
  { name: "a page", photoCount: 1, pickButtons: [/^Capture/], saveButtons: ["Confirm"] },
  {
    name: "an import",
    photoCount: 2,
    pickButtons: [/^Walden/, "More ways to add", /^Import/, "Use detected highlights for all"],
    resumeButtons: ["Use detected highlights for all"],
  },
  {
    name: "an added photo",
    photoCount: 1,
    pickButtons: [/^Walden/, /Simplify/, "Add photo", "Take a photo"],
  },
  {
    name: "a cover",
    photoCount: 1,
    pickButtons: [/^Walden/, "More options", /^Edit/, "Take a photo"],
    saveButtons: ["Save"],
  },
])(
  "$name on a full disk",
  ({ name, photoCount, pickButtons, resumeButtons = [], saveButtons = [] }) => {
    async function pickOnFullDisk() {
      const library = await renderAppWithBook(({ database }, book) =>
        insertNote(database, { bookId: book.id, excerptText: "Simplify." })
      )
      const { addTemporaryFile } = library.controls.files
      jest
        .spyOn(library.photos, "pickPhotos")
        .mockImplementation(async () =>
          [createTestPhoto(), createTestPhoto()].map(addTemporaryFile)
        )
      const encodeJpeg = jest.spyOn(library.images, "encodeJpeg")
      encodeJpeg.mockRejectedValue(new Error("ENOSPC (No space left on device)"))
      await pressButtons(pickButtons)
      await screen.findByText(SPACE_MESSAGE)
      encodeJpeg.mockRestore()
      return library
    }

    async function savePhotos(library) {
      if (name === "a page") {
        await layOutCanvas()
        await screen.findByText(/2 passages found/)
      }
      await pressButtons(saveButtons)
      await waitFor(async () => expect(await listUnsavedPhotos(library.files)).toEqual([]))
    }

    it("is saved by a retry", async () => {
      const library = await pickOnFullDisk()

      await pressButton("Try again")
      await savePhotos(library)

      expect(countSavedPhotos(library)).toBe(photoCount)
    })

    it("is saved after a restart", async () => {
      const library = await pickOnFullDisk()
      await pressButton("Ask me next time")
      await screen.unmount()
      await launchApp(library)

      await pressButtons(["Continue", ...resumeButtons])
      await savePhotos(library)

      expect(countSavedPhotos(library)).toBe(photoCount)
    })

    it("is deleted by Discard", async () => {
      const { controls } = await pickOnFullDisk()

      await pressButton("Discard")

      await waitFor(() => expect(controls.files.listPaths()).toEqual([]))
    })
  }
)

it("does not open the camera without space for its photo", async () => {
  await renderAppWithBook(({ controls }) => controls.files.failWritesAfter(0))

  await pressButton(/^Capture/)

  expect(await screen.findByText(/^Your phone has no space for another photo/)).toBeOnTheScreen()
})
