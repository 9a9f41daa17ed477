import { render, screen } from "@testing-library/react-native"

import { Spinner } from "./Spinner"

it("is a labelled element for screen readers", async () => {
  await render(<Spinner label="Adding photos" />)

  expect(screen.getByRole("progressbar", { name: "Adding photos" })).toBeOnTheScreen()
})
