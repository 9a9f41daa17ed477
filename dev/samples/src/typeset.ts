import type { SKRSContext2D } from "@napi-rs/canvas"

import { containsChinese, type Font, setFont } from "./fonts"
import type { PrintOptions, SheetLine, SheetRectangle, SheetWord } from "./types"

export const LINE_BREAK = "\u2028"
export const SOFT_HYPHEN = "\u00ad"

const SPACE_WIDTH_EM = 0.27
const COLUMN_GAP_EM = 2
const CAP_HEIGHT_EM = 0.67
const DROP_CAP_GAP_EM = 0.15
const SUPERSCRIPT_SIZE_EM = 0.62
const SUPERSCRIPT_RISE_EM = 0.36
const FULL_WIDTH = String.raw`\p{Script=Han}\u3001-\u30ff\uff00-\uffef`
const WORD_PATTERN = new RegExp(`[${FULL_WIDTH}]|[^\\s${FULL_WIDTH}]+`, "gu")
const CLOSING_PUNCTUATION_PATTERN = /^[，。、；：？！」』》）]/

interface MeasuredWord extends Omit<SheetWord, "box"> {
  /** The white space between the previous word and this one. */
  separator: string
  spaceWidth: number
  width: number
}

/** Returns `text` as prose, without typesetting characters. */
export function removeBreaks(text: string): string {
  return text
    .replaceAll(SOFT_HYPHEN + LINE_BREAK, "")
    .replaceAll(SOFT_HYPHEN, "")
    .replaceAll(`-${LINE_BREAK}`, "-")
    .replaceAll(LINE_BREAK, containsChinese(text) ? "" : " ")
    .replaceAll("\n", "\n\n")
}

/** Returns the printed area of each page: two on a spread, otherwise one. */
export function getTypeAreas({ layout, width, height, margin }: PrintOptions): SheetRectangle[] {
  const pageCount = layout === "spread" ? 2 : 1
  const pageWidth = width / pageCount
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    x: (pageIndex + margin.x) * pageWidth,
    y: margin.y * height,
    width: (1 - 2 * margin.x) * pageWidth,
    height: (1 - 2 * margin.y) * height,
  }))
}

function getColumns(options: PrintOptions): SheetRectangle[] {
  const areas = getTypeAreas(options)
  if (options.layout !== "two-columns") return areas
  const [area] = areas
  const width = (area.width - COLUMN_GAP_EM * options.fontSize) / 2
  return [area.x, area.x + area.width - width].map(x => ({ ...area, x, width }))
}

/** Splits a word at its superscript digits, which are set as small raised digits. */
export function splitSuperscripts(
  word: string,
  fontSize: number
): { text: string; size: number; rise: number }[] {
  return word.split(/([⁰¹²³⁴-⁹]+)/).flatMap((text, index) => {
    if (index % 2 === 0) return text === "" ? [] : { text, size: fontSize, rise: 0 }
    return {
      text: text.normalize("NFKC"),
      size: SUPERSCRIPT_SIZE_EM * fontSize,
      rise: SUPERSCRIPT_RISE_EM * fontSize,
    }
  })
}

/** Prepares `context` to draw `text`, and returns its width. */
export function measureText(
  context: SKRSContext2D,
  font: Font,
  fontSize: number,
  text: string
): number {
  setFont(context, font, fontSize, text)
  return context.measureText(text).width
}

export function getDropCapSize({ dropCapLineCount, fontSize, lineHeight }: PrintOptions): number {
  return fontSize * (1 + ((dropCapLineCount - 1) * lineHeight) / CAP_HEIGHT_EM)
}

function measureWords(context: SKRSContext2D, options: PrintOptions): MeasuredWord[] {
  const { fontSize } = options
  const spans = options.spans.map(span => ({ ...span, start: options.text.indexOf(span.text) }))
  let previousEnd = 0
  return [...options.text.matchAll(WORD_PATTERN)].map(({ 0: source, index }) => {
    const span = spans.find(({ start, text }) => start <= index && index < start + text.length)
    const font = span?.font ?? options.font
    const hasDropCap = index === 0 && options.dropCapLineCount > 0
    const text = source.slice(Number(hasDropCap)).replace(SOFT_HYPHEN, "-")
    const separator = index === 0 && !hasDropCap ? "\n" : options.text.slice(previousEnd, index)
    previousEnd = index + source.length
    const width = splitSuperscripts(text, fontSize).reduce(
      (sum, part) => sum + measureText(context, font, part.size, part.text),
      0
    )
    return {
      text,
      textIndex: index,
      font,
      color: span?.color ?? options.inkColor,
      separator,
      spaceWidth: separator === " " ? SPACE_WIDTH_EM * fontSize : 0,
      width: options.layout === "vertical" ? fontSize : width,
    }
  })
}

function countFittingWords(words: MeasuredWord[], lineLength: number): number {
  let usedLength = words[0].width
  for (let index = 1; index < words.length; index++) {
    const word = words[index]
    if (word.separator.includes("\n") || word.separator.includes(LINE_BREAK)) return index
    usedLength += word.spaceWidth + word.width
    if (usedLength <= lineLength) continue
    return CLOSING_PUNCTUATION_PATTERN.test(word.text) ? Math.max(1, index - 1) : index
  }
  return words.length
}

/** Returns the rectangle from the first to the last of consecutive `words`. */
export function getBoundingBox(words: SheetWord[]): SheetRectangle {
  const { x, y } = words[0].box
  const last = words[words.length - 1].box
  return { x, y, width: last.x + last.width - x, height: last.y + last.height - y }
}

/** Removes the words of one line from `queue` and positions them, justified, in `slot`. */
function takeLine(queue: MeasuredWord[], slot: SheetRectangle, options: PrintOptions): SheetLine {
  const isVertical = options.layout === "vertical"
  const indentEm = containsChinese(options.text) ? 2 : 1.2
  const indent = queue[0].separator.includes("\n") ? indentEm * options.fontSize : 0
  const lineLength = (isVertical ? slot.height : slot.width) - indent
  const [first, ...rest] = queue.splice(0, countFittingWords(queue, lineLength))
  const usedLength = rest.reduce((sum, word) => sum + word.spaceWidth + word.width, first.width)
  const isJustified = queue.length > 0 && ["", " "].includes(queue[0].separator)
  const extraSpace = isJustified ? (lineLength - usedLength) / Math.max(1, rest.length) : 0

  let offset = indent
  const words = [first, ...rest].map((word, index) => {
    if (index > 0) offset += word.spaceWidth + extraSpace
    const box = isVertical
      ? { ...slot, y: slot.y + offset, height: word.width }
      : { ...slot, x: slot.x + offset, width: word.width }
    offset += word.width
    return { text: word.text, textIndex: word.textIndex, font: word.font, color: word.color, box }
  })
  const text = first.text + rest.map(word => word.separator + word.text).join("")
  return { text, words, box: getBoundingBox(words), isVertical }
}

/** Returns the rectangles, one em thick, that the lines of `column` fill in reading order. */
function getLineSlots(column: SheetRectangle, options: PrintOptions): SheetRectangle[] {
  const { fontSize } = options
  const isVertical = options.layout === "vertical"
  const pitch = options.lineHeight * fontSize
  const lineCount = Math.floor(((isVertical ? column.width : column.height) - fontSize) / pitch) + 1
  return Array.from({ length: lineCount }, (_, index) =>
    isVertical
      ? { ...column, x: column.x + column.width - fontSize - index * pitch, width: fontSize }
      : { ...column, y: column.y + index * pitch, height: fontSize }
  )
}

/** Breaks the text into lines. Text that does not fit on the sheet is left out. */
export function typesetText(context: SKRSContext2D, options: PrintOptions): SheetLine[] {
  const queue = measureWords(context, options)
  return getColumns(options)
    .flatMap(column => getLineSlots(column, options))
    .map((slot, index) => {
      if (index >= options.dropCapLineCount) return slot
      const capWidth = measureText(context, options.font, getDropCapSize(options), options.text[0])
      const indent = capWidth + DROP_CAP_GAP_EM * options.fontSize
      return { ...slot, x: slot.x + indent, width: slot.width - indent }
    })
    .flatMap(slot => (queue.length > 0 ? [takeLine(queue, slot, options)] : []))
}

/** Returns one rectangle for each line of the first occurrence of `passage` in `text`. */
export function findPassageBoxes(
  lines: SheetLine[],
  text: string,
  passage: string
): SheetRectangle[] {
  const start = text.indexOf(passage)
  const end = start + passage.length
  const lastWord = lines.at(-1)?.words.at(-1)
  if (start < 0 || !lastWord || end > lastWord.textIndex + lastWord.text.length) {
    throw new Error(`passage "${passage}" is not on the page`)
  }
  return lines
    .map(line =>
      line.words.filter(word => word.textIndex < end && word.textIndex + word.text.length > start)
    )
    .filter(words => words.length > 0)
    .map(getBoundingBox)
}
