import { renderApp } from "@test/renderApp"
import { screen } from "@testing-library/react-native"

it("starts on the bookshelf", async () => {
  await renderApp()

  expect(screen.getByRole("tab", { name: "Bookshelf" })).toBeSelected()
})
