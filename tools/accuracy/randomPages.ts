import { drawMark } from "@margent/samples/drawMark"
import { containsChinese, FONTS } from "@margent/samples/fonts"
import { ENCLOSURE_SHAPES, MARGIN_SHAPES } from "@margent/samples/markShapes"
import type { Random } from "@margent/samples/random"
import { TEXTS } from "@margent/samples/texts"
import type { MarkStyle, PageOptions } from "@margent/samples/types"
import { findSentences, findWords } from "@margent/shared"

export type RandomPage = PageOptions & { text: string }

const ENGLISH_TEXTS = [TEXTS.walden, TEXTS.selfReliance, TEXTS.onLiberty]
const CHINESE_TEXTS = [TEXTS.oldHome, TEXTS.haste]
const HIGHLIGHTER_COLORS = ["#fff04d", "#ff7ab8", "#8fe87a", "#66c8ff", "#ff9a3c", "#b8b8b8"]
const PEN_COLORS = ["#202020", "#1f3c9c", "#c0262d", "#808080"]
/** Signs that select nothing. */
const SYMBOL_KINDS = ["star", "asterisk", "cross", "tick", "questionMark", "arrow"] as const
const ENGLISH_REMARKS = ["ask the other side first", "is this still true", "compare chapter two"]
const CHINESE_REMARKS = ["我不同意", "路是人走出来的", "这句话写得真好"]

function pickName<Name extends string>(random: Random, record: Record<Name, unknown>): Name {
  return random.pickItem(Object.keys(record) as Name[])
}

function createPrint(random: Random, texts = [...ENGLISH_TEXTS, ...CHINESE_TEXTS]): RandomPage {
  const text = random.pickItem(texts)
  const isChinese = containsChinese(text)
  return {
    seed: random.getInteger(1, 1e6),
    text,
    layout: random.pickKey({ single: 4, "two-columns": 1 }),
    font: random.pickItem(
      isChinese
        ? [FONTS.chineseSerif, FONTS.chineseSans]
        : [FONTS.literata, FONTS.garamond, FONTS.tinos, FONTS.sourceSans]
    ),
    fontSize: isChinese ? random.getInteger(28, 38) : random.getInteger(24, 30),
    lineHeight: isChinese ? random.getFloat(1.5, 1.9) : random.getFloat(1.25, 1.55),
    paperColor: random.pickItem(["#fbfbf8", "#f8f2e4", "#e6cf9c"]),
    header: isChinese ? "散文" : "ESSAYS",
    hasHeaderRule: random.getBoolean(),
    pageNumber: random.getInteger(1, 400),
    showThrough: random.getFloat(0, 0.12),
    symbols: [{ kind: random.pickItem(SYMBOL_KINDS), x: 0.05, y: random.getFloat(0.15, 0.5) }],
    photo: {
      rotationDegrees: random.getJitter(2.5),
      perspective: random.getJitter(0.05),
      curve: random.getFloat(0, 0.03),
      zoom: random.getFloat(0.82, 1),
      shadow: random.getFloat(0, 0.3),
      blur: random.getFloat(0.4, 1),
    },
  }
}

function pickPen(random: Random): Pick<MarkStyle, "color" | "thickness"> {
  return { color: random.pickItem(PEN_COLORS), thickness: random.getFloat(0.04, 0.1) }
}

/** One margin mark or box cannot continue into a second column. */
function getFirstColumnText({ text, layout }: RandomPage): string {
  return layout === "single" ? text : text.split("\n")[0]
}

/** Returns a sentence of at least ten words. */
function pickSentence(random: Random, text: string): string {
  const sentences = findSentences(text).map(({ start, end }) => text.slice(start, end))
  return random.pickItem(sentences.filter(sentence => findWords(sentence).length >= 10))
}

/** Returns from 3 to `maxWordCount` consecutive words of one sentence. */
function pickPhrase(random: Random, text: string, maxWordCount: number): string {
  const sentence = pickSentence(random, text)
  const words = findWords(sentence)
  const wordCount = random.getInteger(3, Math.min(maxWordCount, words.length))
  const firstIndex = random.getInteger(0, words.length - wordCount)
  return sentence.slice(words[firstIndex].start, words[firstIndex + wordCount - 1].end)
}

/** For each kind of page, a function that returns the options of a random one. */
export const PAGE_FACTORIES = {
  highlight(random) {
    const print = createPrint(random)
    const text = pickPhrase(random, print.text, 30)
    const color = random.pickItem(HIGHLIGHTER_COLORS)
    const [opacity, thickness] = [random.getFloat(0.4, 0.9), random.getFloat(0.7, 1.3)]
    return { ...print, marks: [{ kind: "highlight", text, color, opacity, thickness }] }
  },

  underline(random) {
    const print = createPrint(random)
    const text = pickPhrase(random, print.text, 30)
    const [offset, isWavy] = [random.getFloat(-0.1, 0.1), random.getBoolean(0.2)]
    return { ...print, marks: [{ kind: "underline", text, offset, isWavy, ...pickPen(random) }] }
  },

  /** One stroke for each word, of which the pen skips every fifth. */
  brokenUnderline(random) {
    const print = createPrint(random, ENGLISH_TEXTS)
    const text = pickSentence(random, print.text)
    const start = print.text.indexOf(text)
    const style = { kind: "underline", overshoot: -0.1, ...pickPen(random) } as const
    return {
      ...print,
      marks: [{ ...style, text, opacity: 0 }],
      drawOverlay(context, lines) {
        const words = lines
          .flatMap(line => line.words)
          .filter(({ textIndex }) => textIndex >= start && textIndex < start + text.length)
          .filter((_, index) => index % 5 !== 3)
        for (const { box } of words) drawMark(context, box, false, style, random)
      },
    }
  },

  /** On the right or the left of vertical columns. */
  sideLine(random) {
    const print = createPrint(random, CHINESE_TEXTS)
    const text = pickPhrase(random, print.text, 30)
    const offset = random.pickItem([0, -1.22])
    return {
      ...print,
      layout: "vertical",
      marks: [{ kind: "underline", text, offset, ...pickPen(random) }],
    }
  },

  marginMark(random) {
    const print = createPrint(random)
    const highlighter = { color: random.pickItem(HIGHLIGHTER_COLORS), thickness: 0.4 }
    const mark = {
      kind: "margin",
      text: pickSentence(random, getFirstColumnText(print)),
      shape: pickName(random, MARGIN_SHAPES),
      side: random.pickKey({ start: 1, end: 1 }),
      distance: random.getFloat(0.4, 0.9),
      ...(random.getBoolean(0.2) ? highlighter : pickPen(random)),
    } as const
    return { ...print, marks: [mark] }
  },

  /** A circle cannot follow a line break, so it goes around the first words of a paragraph. */
  enclosure(random) {
    const print = createPrint(random)
    const shape = pickName(random, ENCLOSURE_SHAPES)
    const paragraph = random.pickItem(print.text.split("\n"))
    const text =
      shape === "circle"
        ? paragraph.slice(0, findWords(paragraph)[2].end)
        : pickPhrase(random, getFirstColumnText(print), 25)
    return { ...print, marks: [{ kind: "enclosure", shape, text, ...pickPen(random) }] }
  },

  unmarked: random => createPrint(random),

  remark(random) {
    const print = createPrint(random)
    const note = {
      text: random.pickItem(containsChinese(print.text) ? CHINESE_REMARKS : ENGLISH_REMARKS),
      position: random.pickKey({ bottom: 2, right: 1 }),
      color: random.pickItem(PEN_COLORS),
    }
    return { ...print, notes: [note] }
  },
} satisfies Record<string, (random: Random) => RandomPage>
