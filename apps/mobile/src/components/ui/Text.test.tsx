import { render, screen } from "@testing-library/react-native"

import { Text } from "./Text"

it("sets a Chinese title in the bold system font", async () => {
  await render(<Text variant="title">论语</Text>)

  expect(screen.getByText("论语")).toHaveStyle({ fontFamily: "System", fontWeight: "700" })
})

it.each([
  ["title", "Walden"],
  ["body", "论语"],
])("keeps the font of variant %s for %s", async (variant, text) => {
  await render(<Text variant={variant}>{text}</Text>)

  expect(screen.getByText(text)).not.toHaveStyle({ fontFamily: "System" })
})
