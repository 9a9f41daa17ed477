import { readFileSync } from "node:fs"
import { join } from "node:path"

import { renderApp } from "@test/renderApp"
import { screen } from "@testing-library/react-native"

import { pressButton, pressTab } from "@/screens/test/actions"
import { APP_VERSION } from "@/services/appVersion"

import { CREDITS } from "./CreditsRow"

const POLICY_URL = "https://margent.example.com/privacy"

async function openSettings(privacyPolicyUrl = POLICY_URL) {
  const library = await renderApp(undefined, { privacyPolicyUrl })
  await pressTab("Settings")
  return library
}

it("shows the version", async () => {
  await openSettings()

  expect(await screen.findByText(APP_VERSION)).toBeOnTheScreen()
})

it("opens the privacy policy of the build", async () => {
  const { controls } = await openSettings()

  await pressButton("Privacy policy")

  expect(controls.system.openedUrls).toEqual([POLICY_URL])
})

it("shows the policy's address if no browser opens it", async () => {
  const { system } = await openSettings()
  jest.spyOn(system, "openUrl").mockRejectedValue(new Error("no activity found"))

  await pressButton("Privacy policy")

  expect(await screen.findByText(POLICY_URL, { exact: false })).toBeOnTheScreen()
})

it("has no link in a build without a privacy policy", async () => {
  await openSettings(null)
  await screen.findByText(APP_VERSION)

  expect(screen.queryByText("Privacy policy")).not.toBeOnTheScreen()
})

it("lists the credits", async () => {
  await openSettings()

  await pressButton("Credits")

  expect(screen.getByText(/PaddlePaddle/)).toBeOnTheScreen()
})

it("credits only works that docs/credits.md lists", () => {
  const markdown = readFileSync(join(__dirname, "../../../../../docs/credits.md"), "utf8")
  const names = CREDITS.flatMap(({ works }) => works.replace(/ \(.*?\)/g, "").split(/ · |, /))

  expect(names.filter(name => !markdown.includes(name))).toEqual([])
})

it("shares the error log although the disk is full", async () => {
  const { errorLog, controls } = await openSettings()
  errorLog.recordError("vault.append", new Error("failed"))
  controls.files.failWritesAfter(0)

  await pressButton(/^Share error log/)

  expect(controls.sharing.sharedTexts).toEqual([errorLog.readText()])
})

it("opens one share sheet for a double tap", async () => {
  const { errorLog, sharing } = await openSettings()
  errorLog.recordError("vault.append", new Error("failed"))
  const shareText = jest.spyOn(sharing, "shareText").mockReturnValue(new Promise(() => {}))

  await pressButton(/^Share error log/)
  await pressButton(/^Share error log/)

  expect(shareText).toHaveBeenCalledTimes(1)
})

it("says that the error log is empty", async () => {
  await openSettings()

  await pressButton(/^Share error log/)

  expect(screen.getByText(/^No errors have been recorded/)).toBeOnTheScreen()
})
