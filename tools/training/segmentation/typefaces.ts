import { existsSync } from "node:fs"
import { join } from "node:path"
import { fileURLToPath } from "node:url"

import { GlobalFonts } from "@napi-rs/canvas"

export const ASSET_DIRECTORY = fileURLToPath(new URL("../assets/node_modules", import.meta.url))

const VARIANT_FILE_SUFFIXES = { normal: "400-normal", italic: "400-italic", bold: "700-normal" }

export type FontVariant = keyof typeof VARIANT_FILE_SUFFIXES

/** Family names, as the canvas knows them. */
export interface Typefaces {
  latinPrint: string[]
  /** Families that also have Greek letters, operators and pinyin tone marks. */
  extendedPrint: string[]
  simplifiedPrint: string[]
  traditionalPrint: string[]
  latinHandwriting: string[]
  chineseHandwriting: string[]
  /** Neat pen writing of Han characters. */
  japaneseHandwriting: string[]
}

// prettier-ignore
const FONTSOURCE_PACKAGES = {
  latinPrint: [
    "eb-garamond", "libre-baskerville", "crimson-text", "libre-caslon-text", "lora",
    "old-standard-tt", "im-fell-english", "playfair-display", "roboto-slab", "open-sans", "lato",
    "josefin-sans", "oswald", "andika", "cormorant-garamond", "sorts-mill-goudy",
  ],
  latinHandwriting: [
    "caveat", "kalam", "homemade-apple", "reenie-beanie", "nothing-you-could-do",
    "shadows-into-light", "indie-flower", "la-belle-aurore", "cedarville-cursive", "zeyada",
    "dawning-of-a-new-day", "covered-by-your-grace", "gloria-hallelujah", "nanum-pen-script",
    "bad-script", "kristi", "over-the-rainbow", "waiting-for-the-sunrise", "rock-salt",
  ],
  chineseHandwriting: ["long-cang", "zhi-mang-xing", "liu-jian-mao-cao"],
  japaneseHandwriting: ["yomogi"],
}

// prettier-ignore
const SYSTEM_FAMILIES = {
  extendedPrint: [
    "Nimbus Roman", "Nimbus Sans", "Nimbus Mono PS", "P052", "C059", "URW Bookman", "URW Gothic",
    "CMU Serif",
  ],
  simplifiedPrint: [
    "Noto Serif CJK JP", "Noto Sans CJK JP", "AR PL SungtiL GB", "AR PL UMing CN",
    "AR PL KaitiM GB", "AR PL UKai CN", "WenQuanYi Micro Hei",
  ],
  traditionalPrint: [
    "Noto Serif CJK JP", "Noto Sans CJK JP", "AR PL UMing CN", "cwTeXKai", "cwTeXFangSong",
  ],
}

/** Throws when a family is missing, because the canvas would silently draw another one. */
export function loadTypefaces(fontDirectory?: string): Typefaces {
  if (fontDirectory) GlobalFonts.loadFontsFromDir(fontDirectory)
  if (!existsSync(ASSET_DIRECTORY)) {
    throw new Error(`${ASSET_DIRECTORY} is missing: run "npm ci" in its parent directory`)
  }
  const missingFamilies = Object.values(SYSTEM_FAMILIES)
    .flat()
    .filter(family => !GlobalFonts.has(family))
  if (missingFamilies.length > 0) {
    throw new Error(`missing system fonts ${missingFamilies.join(", ")}: see docs/training.md`)
  }
  const { latinPrint, latinHandwriting, chineseHandwriting, japaneseHandwriting } =
    FONTSOURCE_PACKAGES
  return {
    ...SYSTEM_FAMILIES,
    latinPrint: [
      ...latinPrint.map(name => registerFamily(name, "latin")),
      ...SYSTEM_FAMILIES.extendedPrint,
    ],
    latinHandwriting: latinHandwriting.map(name => registerFamily(name, "latin")),
    chineseHandwriting: chineseHandwriting.map(name => registerFamily(name, "chinese-simplified")),
    japaneseHandwriting: japaneseHandwriting.map(name => registerFamily(name, "japanese")),
  }
}

/** Returns the CSS font for `family` in `variant` at `size` pixels. */
export function formatFont(family: string, variant: FontVariant, size: number): string {
  return `${variant} ${size.toFixed(1)}px "${family}-${variant}", "${family}"`
}

/** Each variant gets its own name, because the canvas keeps only the last file under a name. */
function registerFamily(packageName: string, subset: string): string {
  for (const [variant, suffix] of Object.entries(VARIANT_FILE_SUFFIXES)) {
    const fileName = `${packageName}-${subset}-${suffix}.woff2`
    const path = join(ASSET_DIRECTORY, "@fontsource", packageName, "files", fileName)
    const name = variant === "normal" ? packageName : `${packageName}-${variant}`
    if (existsSync(path)) GlobalFonts.registerFromPath(path, name)
  }
  if (!GlobalFonts.has(packageName)) throw new Error(`missing font @fontsource/${packageName}`)
  return packageName
}
