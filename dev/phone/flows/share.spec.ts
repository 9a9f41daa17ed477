import { readdirSync } from "node:fs"
import { basename, join } from "node:path"

import sharp from "sharp"
import { expect } from "vitest"

import type { AppDriver } from "../src/appDriver"
import { test } from "../src/fixtures"

async function openPassageSheet(app: AppDriver): Promise<void> {
  await app.launch()
  await app.tap("See a sample note")
  await app.tap("More options")
  await app.tap("Share passage")
}

test("share: a passage becomes a PNG, and its captures are deleted", async ({ app, phone }) => {
  await openPassageSheet(app)

  await app.tap("Share image")
  await app.wait(1000)

  expect(phone.exportedPaths.map(path => basename(path))).toEqual(["Walden.png"])
  expect(await sharp(phone.exportedPaths[0]).metadata()).toMatchObject({
    format: "png",
    width: 1080,
  })
  for (const directoryName of ["ReactNative", "ImageManipulator"]) {
    expect(readdirSync(join(phone.cacheDirectory, directoryName))).toEqual([])
  }
})

test("share: a passage's text has its citation and the requested thought", async ({
  app,
  phone,
}) => {
  await openPassageSheet(app)

  await app.setSwitch("Include my thought", true)
  await app.tap("Share text")

  expect(phone.sharedTexts).toEqual([
    "“Our life is frittered away by detail.”\n\n— Henry David Thoreau, Walden, p. 91\n\nMy thought: What could I drop this week?",
  ])
})
