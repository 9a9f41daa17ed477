import { type Font, FONTS } from "@margent/samples/fonts"
import type { Random } from "@margent/samples/random"
import { TEXTS } from "@margent/samples/texts"
import type { NoteOptions, PageOptions, PhotoOptions, SpanOptions } from "@margent/samples/types"

import { formatColor, PALETTES, pickColor } from "../segmentation/colors"
import { SIMPLIFIED_CHARACTERS } from "../segmentation/randomText"

/** Digits, capitals and dashes are rare in the sample texts, and have horizontal strokes. */
const EXTRA_ENGLISH_TEXT =
  " 1952 2010 (2,4) “Well,” LITTLE THE EEL ZELLE II. — and—then it—so we—all 7 [12] x=2 $1.30"
const ENGLISH_TOKENS = [TEXTS.walden, TEXTS.selfReliance, TEXTS.onLiberty]
  .join(" ")
  .concat(EXTRA_ENGLISH_TEXT.repeat(3))
  .split(/\s/)
  .map(word => `${word} `)
const CHINESE_TOKENS = [
  ...(TEXTS.oldHome + TEXTS.haste + TEXTS.peachBlossomSpring).replaceAll("\n", ""),
  ...SIMPLIFIED_CHARACTERS.filter((_, index) => index % 5 === 0),
  // Their bottom strokes resemble an underline.
  ..."一二三上工土王且里量重直血皿並正生至立业丝亚旦起这道还建超豆查验监益直".repeat(5),
  ...["CPU", "100", "20%", "Web", "（", "）", "——", "、"],
]
const ENGLISH_FONTS = [FONTS.literata, FONTS.garamond, FONTS.tinos, FONTS.tinos, FONTS.sourceSans]
const ENGLISH_EMPHASIS_FONTS = [
  FONTS.literataItalic,
  FONTS.literataBold,
  FONTS.garamondItalic,
  FONTS.tinosBold,
  FONTS.sourceSansBold,
]
const NOTE_TEXTS = [
  "compare with chapter two",
  "minimum means more",
  "Why?",
  "这一句是全文的中心",
  "比喻",
]
const PARAGRAPH_COUNT = 6

function createText(random: Random, tokens: string[]): string {
  const createParagraph = (): string => {
    const length = random.getBoolean(0.2) ? random.getInteger(1, 7) : random.getInteger(20, 90)
    return Array.from({ length }, () => random.pickItem(tokens))
      .join("")
      .trim()
  }
  return Array.from({ length: PARAGRAPH_COUNT }, createParagraph).join("\n")
}

function pickChineseFont(random: Random, weights: number[]): Font {
  const font = random.pickItem([FONTS.chineseSerif, FONTS.chineseSerif, FONTS.chineseSans])
  return { ...font, weight: random.pickItem(weights) }
}

function createSpan(random: Random, text: string, isChinese: boolean): SpanOptions {
  const start = random.getInteger(0, Math.floor(text.length / 2))
  return {
    text: text.slice(start, start + random.getInteger(5, 50)),
    font: isChinese ? pickChineseFont(random, [500, 800]) : random.pickItem(ENGLISH_EMPHASIS_FONTS),
    color: random.getBoolean() ? pickColor(random, PALETTES.coloredType, 25) : undefined,
  }
}

function createNote(random: Random, fontSize: number): NoteOptions {
  return {
    text: random.pickItem(NOTE_TEXTS),
    position: { x: random.getFloat(), y: random.getFloat() },
    rotationDegrees: random.getFloat(-6, 6),
    fontSize: random.getFloat(0.7, 1.4) * fontSize,
    color: pickColor(random, [...PALETTES.pen, ...PALETTES.pencil]),
  }
}

function createPhotoOptions(random: Random, fontSize: number): Partial<PhotoOptions> {
  const exposure = random.getFloat(0.6, 1.08)
  const warmth = random.getFloat(-0.12, 0.18)
  return {
    rotationDegrees: random.getFloat(-5, 5),
    perspective: random.getFloat(-0.1, 0.15),
    curve: random.getFloat(-0.04, 0.04),
    zoom: random.getFloat(0.9, 1.25),
    tableColor: pickColor(random, PALETTES.table, 30),
    shading: random.getFloat(0, 0.4),
    shadow: random.getBoolean(0.35) ? random.getFloat(0.1, 0.55) : 0,
    tint: [exposure * (1 + warmth / 2), exposure, exposure * (1 - warmth)],
    hasFinger: random.getBoolean(0.2),
    blur: Math.min(random.getFloat(0, 1.5), random.getFloat(0.015, 0.065) * fontSize),
    noise: random.getFloat(0, 6),
    jpegQuality: random.getInteger(55, 92),
  }
}

/** Returns the options of a small unmarked page with random type, paper and light. */
export function createPageOptions(random: Random): PageOptions {
  const isChinese = random.getBoolean(0.45)
  const isVertical = isChinese && random.getBoolean(0.25)
  const text = createText(random, isChinese ? CHINESE_TOKENS : ENGLISH_TOKENS)
  const fontSize = Math.round(13 * 3.2 ** random.getFloat())
  const lengthPx = Math.round(random.getFloat(22, 32) * fontSize)
  const breadthPx = Math.round(random.getFloat(15, 20) * fontSize)
  const inkLevel = random.getFloat(10, 85)
  return {
    seed: random.getInteger(0, 2 ** 24),
    text,
    layout: isVertical ? "vertical" : "single",
    width: isVertical ? breadthPx : lengthPx,
    height: isVertical ? lengthPx : breadthPx,
    margin: { x: random.getFloat(0.06, 0.14), y: random.getFloat(0.06, 0.12) },
    font: isChinese
      ? pickChineseFont(random, [300, 400, 500, 600])
      : random.pickItem(ENGLISH_FONTS),
    fontSize,
    lineHeight: isChinese ? random.getFloat(1.35, 2.2) : random.getFloat(1.02, 1.7),
    inkColor: formatColor([0, 1, 2].map(() => inkLevel + random.getFloat(-8, 8))),
    paperColor: pickColor(random, PALETTES.paper, 5),
    spans: Array.from({ length: random.getInteger(0, 5) }, () =>
      createSpan(random, text, isChinese)
    ),
    showThrough: random.getBoolean(0.55) ? random.getFloat(0.05, 0.35) : 0,
    symbols: Array.from({ length: random.getInteger(0, 2) }, () => ({
      kind: random.pickItem(["star", "tick", "arrow"] as const),
      x: random.pickItem([0.06, 0.94]) + random.getFloat(-0.03, 0.03),
      y: random.getFloat(),
      color: pickColor(random, PALETTES.pen),
    })),
    notes: Array.from({ length: random.pickItem([0, 0, 1, 3]) }, () =>
      createNote(random, fontSize)
    ),
    photo: createPhotoOptions(random, fontSize),
  }
}
