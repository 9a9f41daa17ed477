import { describe, expect, it } from "vitest"

import { en } from "./en"
import { i18n, resolveLanguage } from "./i18n"
import { zh } from "./zh"

function listEntries(catalog, prefix = "") {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  )
}

function getPlaceholdersByKey(catalog) {
  const entries = listEntries(catalog).filter(([key]) => !key.endsWith("_one"))
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]))
}

describe("catalogs", () => {
  it("have the same keys and placeholders in English and Chinese", () => {
    expect(getPlaceholdersByKey(zh)).toEqual(getPlaceholdersByKey(en))
  })

  it("have no untranslated sentence in Chinese", () => {
    const englishEntries = listEntries(zh).filter(([, text]) =>
      /[a-z]{2} [a-z]+ [a-z]{2}/.test(text)
    )

    expect(englishEntries).toEqual([])
  })

  it("leave Chinese title marks to the quoted format", () => {
    expect(listEntries(zh).filter(([, text]) => text.includes("《{{"))).toEqual([])
  })

  it.each([
    ["en", 0, "0 notes"],
    ["en", 1, "1 note"],
    ["zh", 1, "1 条笔记"],
  ])("select the %s plural form of %d", (lng, count, expected) => {
    expect(i18n.t("common.noteCount", { lng, count })).toBe(expected)
  })
})

it.each([
  ["system", ["zh-Hans-CN", "en-US"], "zh"],
  ["system", ["fr-FR", "zh-Hant-TW"], "zh"],
  ["system", ["fr-FR"], "en"],
  ["en", ["zh-Hans-CN"], "en"],
])("resolves language setting %s on a %j system to %s", (setting, tags, expected) => {
  expect(resolveLanguage(setting, tags)).toBe(expected)
})
