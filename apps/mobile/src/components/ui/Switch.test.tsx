import { render, screen } from "@testing-library/react-native"

import { Switch } from "./Switch"

it("passes its label in the prop that the native switch reads", async () => {
  await render(<Switch label="Recognition" value onChange={jest.fn()} />)

  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Recognition")
})
