import { readFileSync } from "node:fs"

import { colord, extend } from "colord"
import accessibilityPlugin from "colord/plugins/a11y"
import { describe, expect, it } from "vitest"

import { PRESET_COVERS } from "@/lib/books/presetCovers"

extend([accessibilityPlugin])

const MIN_TEXT_CONTRAST = 4.5
const stylesheet = readFileSync(new URL("../../global.css", import.meta.url), "utf8")

function readTokens(theme) {
  const [, declarations] = stylesheet.match(new RegExp(`@variant ${theme} {([^}]*)}`))
  return Object.fromEntries(
    [...declarations.matchAll(/--color-([\w-]+): (#\w+)/g)].map(match => match.slice(1))
  )
}

const TEXT_TOKENS = [
  "foreground",
  "muted-foreground",
  "excerpt-foreground",
  "thought-foreground",
  "destructive-foreground",
  "success-foreground",
]
const SURFACE_TOKENS = [
  "background",
  "card",
  "muted",
  "excerpt-surface",
  "thought-surface",
  "destructive-surface",
]
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(text => SURFACE_TOKENS.map(surface => [text, surface])),
  ["excerpt-label", "excerpt"],
  ["thought-label", "thought"],
]

it("defines the same tokens in both themes", () => {
  expect(Object.keys(readTokens("dark"))).toEqual(Object.keys(readTokens("light")))
})

describe.each(["light", "dark"])("%s theme", theme => {
  const tokens = readTokens(theme)

  it.each(TOKEN_PAIRS)("has readable %s text on %s", (text, surface) => {
    expect(colord(tokens[text]).contrast(tokens[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})

it.each(PRESET_COVERS)(
  "has a readable title on the $name cover",
  ({ titleColor, backgroundColor }) => {
    expect(colord(titleColor).contrast(backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  }
)
