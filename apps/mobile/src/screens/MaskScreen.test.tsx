import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { insertNote } from "@test/factories"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"

import { noteImages, notes, recognitionJobs } from "@/lib/database/schema"
import { updateSettings } from "@/lib/settings/repository"

import { pressButton } from "./test/actions"
import {
  drawStroke,
  LINE,
  openDetectedMask,
  openMask,
  PASSAGES_FOUND,
  tapPhoto,
} from "./test/maskActions"

const DETECT_PATH = "/recognize/detect"
const EMPTY_MASK_QUESTION = "No excerpt area — save thought only?"

function openOfflineMask() {
  return openMask(({ controls }) => controls.network.setConnected(false))
}

/** Returns a function that responds to the detection request, with page 90. */
async function openMaskWithPendingDetection() {
  let resolveResponse
  const response = new Promise(resolve => (resolveResponse = resolve))
  await openMask(({ controls }) => controls.server.setHandler(DETECT_PATH, () => response))
  await screen.findByText("Looking for highlights…")
  return async () => {
    resolveResponse({ data: { ...DEFAULT_RESPONSES.detect, pageNumber: 90 } })
    await screen.findByText(PASSAGES_FOUND)
  }
}

async function rotatePhoto() {
  const getPhotoUri = () => screen.getByLabelText("Photo of the page").props.source[0].uri
  const previousUri = getPhotoUri()
  await pressButton("Rotate photo")
  await waitFor(() => expect(getPhotoUri()).not.toBe(previousUri))
  await screen.findByRole("button", { name: "Confirm", disabled: false })
}

async function saveNote() {
  await pressButton("Confirm")
  await screen.findByText("Note saved")
}

describe("detection", () => {
  it("shows passages unchecked if they arrive after the first stroke", async () => {
    const finishDetection = await openMaskWithPendingDetection()
    await drawStroke()
    await finishDetection()
    expect(
      screen.getAllByRole("checkbox", { name: /^I went|^Our life/, checked: false })
    ).toHaveLength(2)
  })

  it("reports a page without highlights", async () => {
    await openMask(({ controls }) =>
      controls.server.setHandler(DETECT_PATH, () => ({ data: { boxes: [] } }))
    )
    expect(await screen.findByText(/^No highlights/)).toBeOnTheScreen()
  })

  it("can be retried after a failure", async () => {
    const handleDetect = jest
      .fn(() => ({ data: DEFAULT_RESPONSES.detect }))
      .mockReturnValueOnce({ status: 500 })
    await openMask(({ controls }) => controls.server.setHandler(DETECT_PATH, handleDetect))
    await pressButton("Try again")
    expect(await screen.findByText(PASSAGES_FOUND)).toBeOnTheScreen()
  })

  it("starts when the network returns", async () => {
    const { controls } = await openOfflineMask()
    await screen.findByText(/^Offline/)
    await act(async () => controls.network.setConnected(true))
    expect(await screen.findByText(PASSAGES_FOUND)).toBeOnTheScreen()
  })

  it("starts when the reader gives consent on the screen", async () => {
    await openMask(({ database }) => updateSettings(database, { consentGiven: false }))
    await pressButton("Turn on recognition")
    await pressButton("Allow recognition")
    expect(await screen.findByText(PASSAGES_FOUND)).toBeOnTheScreen()
  })
})

describe("brush", () => {
  it("unchecks a tapped passage", async () => {
    await openDetectedMask()
    await tapPhoto({ x: 0.5, y: 0.61 })
    expect(screen.getByRole("checkbox", { name: /^Our life is frittered/ })).not.toBeChecked()
  })

  it("discards a stroke that the system cancels", async () => {
    await openDetectedMask()
    await drawStroke(LINE, State.CANCELLED)
    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled()
  })
})

describe("word selection", () => {
  it("lets a screen reader select a sentence", async () => {
    const { database } = await openDetectedMask()
    await pressButton("Clear")

    await pressButton("List the page's sentences")
    await fireEvent.press(await screen.findByRole("checkbox", { name: /^Simplicity/ }))
    await saveNote()

    expect(database.select().from(notes).get().excerptText).toBe(
      "Simplicity, simplicity, simplicity!"
    )
  })

  it("reads an unmarked page before the first touch", async () => {
    await openMask(({ controls }) =>
      controls.server.setHandler(DETECT_PATH, () => ({ data: { boxes: [], words: [] } }))
    )
    expect(await screen.findAllByRole("checkbox")).toHaveLength(
      DEFAULT_RESPONSES.page.sentences.length
    )
  })

  it("asks a server that sends no words for the painted excerpt, and not for the page", async () => {
    const { boxes } = DEFAULT_RESPONSES.detect
    const { controls } = await openMask(({ controls }) =>
      controls.server.setHandler(DETECT_PATH, () => ({ data: { boxes } }))
    )
    await screen.findByText(PASSAGES_FOUND)

    await drawStroke()
    await saveNote()

    const listPaths = () => controls.server.requests.map(request => request.path).sort()
    await waitFor(() =>
      expect(listPaths()).toEqual([DETECT_PATH, "/recognize/excerpt", "/recognize/thought"])
    )
  })

  it("reports a stroke where the page has no words", async () => {
    await openDetectedMask()
    await pressButton("List the page's sentences")
    await screen.findByRole("checkbox", { name: /^Simplicity/ })

    await drawStroke(LINE.map(({ x }) => ({ x, y: 0.9 })))

    expect(screen.getByText(/^No words were found there/)).toBeOnTheScreen()
  })

  it("reports a page in an unreadable script", async () => {
    const data = { boxes: [], text: "", words: [], sentences: [], hasUnreadableText: true }
    await openMask(({ controls }) => {
      for (const path of [DETECT_PATH, "/recognize/page"])
        controls.server.setHandler(path, () => ({ data }))
    })
    expect(await screen.findByText(/can't read a script on this page/)).toBeOnTheScreen()
  })

  it("counts the remarks once they are known", async () => {
    await openMask()
    expect(await screen.findByText("2 passages found · 1 remark")).toBeOnTheScreen()
  })
})

describe("page field", () => {
  it("takes the printed page number", async () => {
    const finishDetection = await openMaskWithPendingDetection()
    await finishDetection()
    expect(screen.getByLabelText("Page · from photo")).toHaveDisplayValue("90")
  })

  it("takes a Roman page label", async () => {
    const data = { ...DEFAULT_RESPONSES.detect, pageLabel: "xiv" }
    await openMask(({ controls }) => controls.server.setHandler(DETECT_PATH, () => ({ data })))
    expect(await screen.findByLabelText("Page · from photo")).toHaveDisplayValue("xiv")
  })

  it("shows the page after the previous note's as a guess", async () => {
    await openMask(({ database }, book) => insertNote(database, { bookId: book.id, page: 28 }))
    expect(screen.getByLabelText("Page · a guess")).toHaveDisplayValue("29")
  })

  it("keeps a typed page", async () => {
    const finishDetection = await openMaskWithPendingDetection()
    await fireEvent.changeText(screen.getByLabelText("Page"), "7")
    await finishDetection()
    expect(screen.getByLabelText("Page")).toHaveDisplayValue("7")
  })

  it("does not change under the cursor", async () => {
    const finishDetection = await openMaskWithPendingDetection()
    await fireEvent(screen.getByLabelText("Page"), "focus")
    await finishDetection()
    expect(screen.getByLabelText("Page")).toHaveDisplayValue("")
  })

  it("takes the printed page number after a focus without typing", async () => {
    const finishDetection = await openMaskWithPendingDetection()
    await fireEvent(screen.getByLabelText("Page"), "focus")
    await finishDetection()
    await fireEvent(screen.getByLabelText("Page"), "blur")
    expect(screen.getByLabelText("Page · from photo")).toHaveDisplayValue("90")
  })

  it("explains an invalid page and disables Confirm", async () => {
    await openDetectedMask()
    await fireEvent.changeText(screen.getByLabelText("Page"), "10000")
    expect(screen.getByText(/^Enter a page from 1 to 9999/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled()
  })
})

describe("Confirm", () => {
  it("asks about a mask that was painted and wholly erased", async () => {
    await openOfflineMask()
    await drawStroke()
    await fireEvent.press(screen.getByRole("radio", { name: "Erase" }))
    await drawStroke()
    await pressButton("Confirm")
    expect(await screen.findByText(EMPTY_MASK_QUESTION)).toBeOnTheScreen()
  })

  it("queues a detect job for Find highlights later", async () => {
    const { database } = await openOfflineMask()
    await pressButton("Confirm")
    await pressButton("Find highlights later")
    await screen.findByText("Note saved")
    expect(database.select().from(recognitionJobs).all()).toMatchObject([
      { kind: "detect" },
      { kind: "thought" },
    ])
  })

  it("does not offer Find highlights later after a detection result", async () => {
    await openDetectedMask()
    await pressButton("Clear")
    await pressButton("Confirm")
    await screen.findByText(EMPTY_MASK_QUESTION)
    expect(screen.queryByText("Find highlights later")).not.toBeOnTheScreen()
  })

  it("creates one note for two taps before a render", async () => {
    const { database } = await openDetectedMask()
    const { onClick } = screen.getByRole("button", { name: "Confirm" }).props
    await act(async () => [onClick(), onClick()])
    await screen.findByText("Note saved")
    expect(database.select().from(notes).all()).toHaveLength(1)
  })

  it("keeps the strokes for another try after a failed write", async () => {
    const { database, controls } = await openOfflineMask()
    await drawStroke()
    controls.files.failWritesAfter(1)
    await pressButton("Confirm")
    await screen.findByText(/couldn't be saved/)

    controls.files.failWritesAfter(Infinity)
    await saveNote()

    expect(database.select().from(noteImages).all()).toMatchObject([
      { maskSelection: { strokes: [{ points: LINE }] } },
    ])
  })

  it("deletes every temporary file, also of a rotation", async () => {
    const { controls } = await openDetectedMask()
    await rotatePhoto()
    await saveNote()
    await waitFor(() => expect(controls.files.listTemporaryUris()).toEqual([]))
  })
})
