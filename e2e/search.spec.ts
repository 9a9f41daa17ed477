import { openTab } from "./support/buttons"
import { expect, test } from "./support/fixtures"

const BOOKS = [
  {
    title: "Walden",
    notes: [
      { page: 5, excerptText: "A Café by the pond", thoughtText: "100% true", tags: ["nature"] },
      { page: 12, excerptText: "1000 miles from the pond", tags: ["travel"] },
    ],
  },
  { title: "论语", notes: [{ page: 1, thoughtText: "我爱读书" }] },
]

const getResults = page => page.getByRole("button", { name: /p\. \d/ })

test.beforeEach(async ({ app, page }) => {
  await app.open({ books: BOOKS })
  await openTab(page, "Search")
})

test("search: shows tags and recent notes before the first keystroke", async ({ page }) => {
  await expect(page.getByRole("checkbox")).toHaveText(["Starred", "#nature", "#travel"])
  await expect(getResults(page)).toHaveCount(3)
})

test("search: marks the matches as the reader types", async ({ page }) => {
  const matchByQuery = { cafe: "Café", 读: "读", 读书: "读书", "100%": "100%" }
  for (const [query, expectedMatch] of Object.entries(matchByQuery)) {
    await page.getByRole("searchbox").fill(query)

    await expect(page.getByTestId("search-match")).toHaveText([expectedMatch])
    await expect(getResults(page)).toHaveCount(1)
  }
})

test("search: a tag narrows the results", async ({ page }) => {
  await page.getByRole("searchbox").fill("pond")

  await page.getByRole("checkbox", { name: "#travel" }).tap()

  await expect(getResults(page)).toHaveText([/1000 miles/])
})

test("search: a result opens its note, and shows the edit on return", async ({ page }) => {
  await page.getByRole("searchbox").fill("cafe")
  await page.getByRole("button", { name: "by the pond" }).tap()

  await page.getByRole("textbox", { name: "Thought" }).fill("Still there")
  await page.getByRole("button", { name: "Save thought" }).tap()
  await page.getByRole("button", { name: "Back" }).tap()

  await expect(getResults(page)).toHaveText([/Still there/])
})
