import { fireEvent, screen } from "@testing-library/react-native"

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole("button", { name }))
}

export async function pressTab(name) {
  await fireEvent.press(await screen.findByRole("tab", { name }))
}
