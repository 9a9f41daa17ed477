import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { Pressable } from "./Pressable"

async function renderButton(onPress) {
  await render(<Pressable role="button" onPress={onPress} />)
  return () => fireEvent.press(screen.getByRole("button"))
}

it("ignores a press while the previous one is running", async () => {
  const onPress = jest.fn(() => new Promise(() => {}))
  const pressButton = await renderButton(onPress)

  await pressButton()
  await pressButton()

  expect(onPress).toHaveBeenCalledTimes(1)
})

it("accepts a press after the previous one has ended", async () => {
  let finishPress
  const onPress = jest.fn(() => new Promise(resolve => (finishPress = resolve)))
  const pressButton = await renderButton(onPress)
  await pressButton()
  await act(async () => finishPress())

  await pressButton()

  expect(onPress).toHaveBeenCalledTimes(2)
})

it("accepts every press of a synchronous handler", async () => {
  const onPress = jest.fn()
  const pressButton = await renderButton(onPress)

  await pressButton()
  await pressButton()

  expect(onPress).toHaveBeenCalledTimes(2)
})
