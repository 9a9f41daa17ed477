import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { basename, dirname, join } from "node:path"

import { GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas"

/** A typeface, named by the stylesheet of its Fontsource package. */
export interface Font {
  stylesheet: string
  /** Weight axis of a variable font. */
  weight?: number
}

export const FONTS = {
  literata: { stylesheet: "@fontsource/literata/400.css" },
  literataItalic: { stylesheet: "@fontsource/literata/400-italic.css" },
  literataBold: { stylesheet: "@fontsource/literata/700.css" },
  garamond: { stylesheet: "@fontsource/eb-garamond/400.css" },
  garamondItalic: { stylesheet: "@fontsource/eb-garamond/400-italic.css" },
  tinos: { stylesheet: "@fontsource/tinos/400.css" },
  tinosBold: { stylesheet: "@fontsource/tinos/700.css" },
  sourceSans: { stylesheet: "@fontsource/source-sans-3/400.css" },
  sourceSansBold: { stylesheet: "@fontsource/source-sans-3/700.css" },
  chineseSerif: { stylesheet: "@fontsource-variable/noto-serif-sc/index.css", weight: 500 },
  chineseSans: { stylesheet: "@fontsource-variable/noto-sans-sc/index.css", weight: 400 },
  chineseKai: { stylesheet: "@fontsource/lxgw-wenkai-tc/400.css" },
  korean: { stylesheet: "@fontsource/nanum-myeongjo/400.css" },
  englishHandwriting: { stylesheet: "@fontsource/caveat/500.css" },
  chineseHandwriting: { stylesheet: "@fontsource/long-cang/400.css" },
} satisfies Record<string, Font>

/** Fontsource splits a typeface into one file for each set of Unicode ranges. */
interface FontSubset {
  path: string
  family: string
  codePointRanges: number[][]
}

const require = createRequire(import.meta.url)
const subsetsByStylesheet = new Map<string, FontSubset[]>()
const registeredFamilies = new Set<string>()

function parseStylesheet(stylesheet: string): FontSubset[] {
  const stylesheetPath = require.resolve(stylesheet)
  const fontFaces = readFileSync(stylesheetPath, "utf8").matchAll(
    /url\(([^)]+\.woff2)\)[^}]*?unicode-range:([^;]+);/g
  )
  return [...fontFaces].map(([, file, ranges]) => ({
    path: join(dirname(stylesheetPath), file),
    family: basename(file, ".woff2").replaceAll("-", ""),
    codePointRanges: [...ranges.matchAll(/U\+(\w+)(?:-(\w+))?/g)].map(([, first, last = first]) => [
      parseInt(first, 16),
      parseInt(last, 16),
    ]),
  }))
}

/** Throws for a character outside the font, because the canvas would draw it in a system font. */
function registerFamily({ stylesheet }: Font, character: string): string {
  const subsets = subsetsByStylesheet.get(stylesheet) ?? parseStylesheet(stylesheet)
  subsetsByStylesheet.set(stylesheet, subsets)
  const codePoint = character.codePointAt(0) ?? 0
  const subset = subsets.findLast(({ codePointRanges }) =>
    codePointRanges.some(([first, last]) => first <= codePoint && codePoint <= last)
  )
  if (!subset) throw new Error(`font ${stylesheet} has no glyph for "${character}"`)
  if (!registeredFamilies.has(subset.family)) {
    GlobalFonts.registerFromPath(subset.path, subset.family)
    registeredFamilies.add(subset.family)
  }
  return subset.family
}

/** Prepares `context` to measure or draw `text`. */
export function setFont(context: SKRSContext2D, font: Font, fontSize: number, text: string): void {
  const families = new Set([...text].map(character => registerFamily(font, character)))
  context.font = `${fontSize}px ${[...families].join(", ")}`
  context.fontVariationSettings = font.weight ? `'wght' ${font.weight}` : "normal"
}

export function containsChinese(text: string): boolean {
  return /\p{Script=Han}/u.test(text)
}
