import { TEXTS } from "./texts"
import type { PageOptions } from "./types"

/** The committed sample pages, by name. */
export const SAMPLE_OPTIONS = {
  "english-highlight": {
    title: "Walden: highlighter and a note",
    text: TEXTS.walden.split("\n").slice(0, 2).join("\n"),
    header: "WALDEN",
    pageNumber: 90,
    fontSize: 35,
    marks: [
      {
        kind: "highlight",
        text: "I went to the woods because I wished to live deliberately, to front only the essential facts of life,",
      },
      { kind: "highlight", text: "I wanted to live deep and suck out all the marrow of life," },
    ],
    notes: [{ text: "An experiment, not an escape", position: { x: 0.5, y: 0.9 }, fontSize: 60 }],
    photo: { rotationDegrees: -0.8, jpegQuality: 72 },
  },
  "english-underline": {
    title: "Self-Reliance: one underlined line and a note",
    text: TEXTS.selfReliance.split("\n").slice(0, 2).join("\n"),
    header: "SELF-RELIANCE",
    pageNumber: 41,
    fontSize: 33,
    lineHeight: 1.7,
    marks: [
      { kind: "underline", text: "Trust thyself: every heart vibrates to that iron string." },
    ],
    notes: [{ text: "Courage comes before proof", position: { x: 0.52, y: 0.87 }, fontSize: 60 }],
    photo: { jpegQuality: 72 },
  },
  "chinese-highlight": {
    title: "故乡: highlighter and a note",
    text: TEXTS.oldHome,
    header: "故乡",
    pageNumber: 76,
    fontSize: 42,
    marks: [
      { kind: "highlight", text: "其实地上本没有路，走的人多了，也便成了路。", color: "#8fe87a" },
    ],
    notes: [{ text: "路是人走出来的", position: { x: 0.55, y: 0.9 }, fontSize: 72 }],
    photo: { rotationDegrees: -1.2 },
  },
  "chinese-underline": {
    title: "匆匆: pen underline",
    text: TEXTS.haste,
    header: "匆匆",
    hasHeaderRule: true,
    pageNumber: 12,
    pageNumberPosition: "bottom",
    marks: [
      {
        kind: "underline",
        text: "我的日子滴在时间的流里，没有声音，也没有影子。",
        color: "#c0262d",
      },
    ],
  },
  "english-unmarked": {
    title: "On Liberty: no marks",
    text: TEXTS.onLiberty,
    header: "ON LIBERTY",
    hasHeaderRule: true,
    pageNumber: 33,
    fontSize: 36,
    photo: { zoom: 0.95, rotationDegrees: 1.5, jpegQuality: 72 },
  },
  "english-margin": {
    title: "Essays: three passages, a margin mark and two remarks",
    text: TEXTS.selfReliance,
    header: "ESSAYS",
    pageNumber: 57,
    width: 1300,
    height: 1700,
    margin: { x: 0.17, y: 0.11 },
    fontSize: 31,
    lineHeight: 1.55,
    marks: [
      {
        kind: "margin",
        shape: "bracket",
        text: "The power which resides in him is new in nature, and none but he knows what that is which he can do, nor does he know until he has tried.",
      },
      { kind: "underline", text: "Accept the place the divine providence has found for you," },
      { kind: "highlight", text: "A foolish consistency is the hobgoblin of little minds," },
    ],
    notes: [
      { text: "Try it\nand see", position: { x: 0.905, y: 0.3 }, rotationDegrees: -20 },
      { text: "Changing my mind is allowed", position: { x: 0.5, y: 0.91 }, fontSize: 58 },
    ],
    photo: { rotationDegrees: -0.6, zoom: 1.02, jpegQuality: 72 },
  },
} satisfies Record<string, PageOptions & { title: string }>
