import { insertBook } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { createTestPhoto } from "@test/testPhotos"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { setConsent } from "@/lib/recognition/test/fixtures"

import { pressButton } from "./actions"

/** Has the test photo's aspect ratio, so the photo fills it. */
const VIEWPORT_SIZE = { width: 300, height: 400 }

export const PASSAGES_FOUND = /2 passages found/

export const LINE = [
  { x: 0.2, y: 0.5 },
  { x: 0.8, y: 0.5 },
]

/** Starts the app with consent and one book, after `prepare` has changed the library. */
export function renderAppWithBook(prepare = undefined) {
  return renderApp(library => {
    const book = insertBook(library.database)
    setConsent(library, true)
    library.controls.photos.enqueueResult([createTestPhoto()])
    return prepare?.(library, book)
  })
}

export async function layOutCanvas() {
  const canvas = await screen.findByTestId("mask-canvas")
  await fireEvent(canvas, "layout", { nativeEvent: { layout: VIEWPORT_SIZE } })
}

export async function openMask(prepare = undefined) {
  const library = await renderAppWithBook(prepare)
  await pressButton(/^Capture/)
  await layOutCanvas()
  return library
}

export async function openDetectedMask() {
  const library = await openMask()
  await screen.findByText(PASSAGES_FOUND)
  return library
}

async function fireGesture(testId, normalizedPoints, endState) {
  const points = normalizedPoints.map(({ x, y }) => ({
    x: x * VIEWPORT_SIZE.width,
    y: y * VIEWPORT_SIZE.height,
  }))
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...points[0] },
      ...points.map(point => ({ state: State.ACTIVE, ...point })),
      { state: endState, ...points.at(-1) },
    ])
  )
}

export function drawStroke(points = LINE, endState = State.END) {
  return fireGesture("brush", points, endState)
}

export function tapPhoto(point) {
  return fireGesture("brush-tap", [point], State.END)
}
