import { getButton, tapButton } from "./support/buttons"
import { expect, test } from "./support/fixtures"
import { capturePage, drawStroke } from "./support/maskScreen"

async function typePage(page, noteName, text) {
  await tapButton(page, noteName)
  await page.getByRole("textbox", { name: "Page" }).fill(text)
  await tapButton(page, "Back")
}

test("page label: the printed number replaces the guess of a page painted offline", async ({
  page,
  app,
  touch,
}) => {
  const json = { boxes: [], pageNumber: 227, pageLabel: "227" }
  await page.route("**/recognize/detect", route =>
    route.fulfill({ json, headers: { "access-control-allow-origin": "*" } })
  )
  await app.open({
    books: [{ notes: [{ page: 28 }] }],
    consent: true,
    switches: { isOffline: true },
  })
  await capturePage(page, app)
  await drawStroke(page, touch, [
    { x: 0.2, y: 0.3 },
    { x: 0.8, y: 0.3 },
  ])
  await tapButton(page, "Confirm")
  await expect(getButton(page, /^p\. 29\?,/)).toBeVisible()

  await app.setSwitches({ isOffline: false })

  await expect(getButton(page, /^p\. 227,/)).toBeVisible()
})

test("page label: typing the guessed number confirms it", async ({ page, app }) => {
  await app.open({ books: [{ notes: [{ page: 29, pageSource: "sequence" }] }] })
  await tapButton(page, /^Walden.*1 note/)

  await typePage(page, /^p\. 29\?,/, "29")

  await expect(getButton(page, /^p\. 29,/)).toBeVisible()
})

test("page label: Roman pages, ranges and thousands are sorted and exported", async ({
  page,
  app,
}) => {
  const inputs = ["1,024", "pp. 12–13", "1", "XIV"]
  await app.open({
    books: [{ notes: inputs.map((_, index) => ({ thoughtText: `Note ${index}` })) }],
  })
  await tapButton(page, /^Walden.*4 notes/)

  for (const [index, input] of inputs.entries())
    await typePage(page, RegExp(`Note ${index}`), input)
  for (const label of ["Select", "Select all", "Copy"]) await tapButton(page, label)

  await expect
    .poll(async () => (await app.readClipboardText()).match(/^### .*/gm))
    .toEqual(["### p.xiv", "### p.1", "### p.12–13", "### p.1024"])
})
