import { act, render, screen } from "@testing-library/react-native"

import { blockSecondTap, DoubleTapGuard } from "./DoubleTapGuard"

/** Returns whether the guard takes the touch from the controls. */
function startTouch(pageX, pageY) {
  return screen.root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } })
}

beforeEach(async () => {
  jest.useFakeTimers()
  await render(<DoubleTapGuard>{null}</DoubleTapGuard>)
  startTouch(100, 100)
})

afterEach(() => jest.useRealTimers())

it("accepts a second tap while the content stays", () => {
  expect(startTouch(100, 100)).toBe(false)
})

describe("after the content changes", () => {
  beforeEach(() => act(blockSecondTap))

  it("blocks a nearby tap 400 ms later", async () => {
    await act(() => jest.advanceTimersByTime(400))

    expect(startTouch(120, 80)).toBe(true)
  })

  it("accepts a tap elsewhere at once", () => {
    expect(startTouch(100, 160)).toBe(false)
  })

  it("accepts a nearby tap 600 ms later", async () => {
    await act(() => jest.advanceTimersByTime(600))

    expect(startTouch(100, 100)).toBe(false)
  })
})
