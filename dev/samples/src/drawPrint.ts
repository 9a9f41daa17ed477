import type { SKRSContext2D } from "@napi-rs/canvas"

import { containsChinese, setFont } from "./fonts"
import type { Random } from "./random"
import type { PrintOptions, SheetLine } from "./types"
import { getDropCapSize, getTypeAreas, measureText, splitSuperscripts } from "./typeset"

/** Distance from the top of a word's box to its baseline. */
const BASELINE_EM = { english: 0.76, chinese: 0.88 }
const SHOW_THROUGH_BLUR_RANGE_EM = [0.02, 0.09] as const
const HEADER_SIZE_EM = 0.8
const HEADER_DISTANCE_EM = 1.8
/** Vertical text sets commas and periods in the top right corner of their square. */
const VERTICAL_PUNCTUATION_SHIFT_EM = 0.5

function drawLines(context: SKRSContext2D, lines: SheetLine[], options: PrintOptions): void {
  const { fontSize } = options
  const baseline = BASELINE_EM[containsChinese(options.text) ? "chinese" : "english"] * fontSize
  for (const { words, isVertical } of lines) {
    for (const { text, font, color, box } of words) {
      const isShifted = isVertical && "，。、".includes(text)
      const shift = isShifted ? VERTICAL_PUNCTUATION_SHIFT_EM * fontSize : 0
      context.fillStyle = color
      let x = box.x + shift
      for (const part of splitSuperscripts(text, fontSize)) {
        const width = measureText(context, font, part.size, part.text)
        context.fillText(part.text, x, box.y + baseline - shift - part.rise)
        x += width
      }
    }
  }
  if (options.dropCapLineCount > 0) {
    const [{ x }] = getTypeAreas(options)
    setFont(context, options.font, getDropCapSize(options), options.text[0])
    context.fillText(options.text[0], x, lines[options.dropCapLineCount - 1].box.y + baseline)
  }
}

/** Adds a faint, blurred mirror image of what the sheet holds. */
function drawShowThrough(context: SKRSContext2D, options: PrintOptions, random: Random): void {
  const shift = random.getFloat(0, options.lineHeight) * options.fontSize
  context.save()
  context.globalAlpha = options.showThrough
  context.globalCompositeOperation = "darken"
  context.filter = `blur(${random.getFloat(...SHOW_THROUGH_BLUR_RANGE_EM) * options.fontSize}px)`
  context.setTransform(-1, 0, 0, 1, options.width, shift)
  context.drawImage(context.canvas, 0, 0)
  context.restore()
}

function drawHeaders(context: SKRSContext2D, options: PrintOptions): void {
  const { fontSize, pageNumber } = options
  const distance = HEADER_DISTANCE_EM * fontSize
  const drawLabel = (text: string, x: number, y: number, align: CanvasTextAlign): void => {
    setFont(context, options.font, HEADER_SIZE_EM * fontSize, text)
    context.textAlign = align
    context.fillText(text, x, y)
  }
  context.save()
  context.fillStyle = options.inkColor
  for (const [pageIndex, { x, y, width, height }] of getTypeAreas(options).entries()) {
    const headerY = y - distance
    if (options.header) drawLabel(options.header, x + width / 2, headerY, "center")
    if (options.hasHeaderRule) context.fillRect(x, headerY + 0.35 * fontSize, width, fontSize / 20)
    if (pageNumber === null) continue
    const numberY = options.pageNumberPosition === "top" ? headerY : y + height + 1.4 * distance
    const isLeftPage = options.layout === "spread" ? pageIndex === 0 : pageNumber % 2 === 0
    const label = String(pageNumber + pageIndex)
    drawLabel(label, isLeftPage ? x : x + width, numberY, isLeftPage ? "left" : "right")
  }
  context.restore()
}

/** Draws the paper and all that is printed on it. */
export function drawPrint(
  context: SKRSContext2D,
  lines: SheetLine[],
  options: PrintOptions,
  random: Random
): void {
  context.fillStyle = options.paperColor
  context.fillRect(0, 0, options.width, options.height)
  drawLines(context, lines, options)
  if (options.showThrough > 0) drawShowThrough(context, options, random)
  drawHeaders(context, options)
}
