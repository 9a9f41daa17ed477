import { strokeByHand } from "@margent/samples/penStrokes"
import type { Point, SheetRectangle } from "@margent/samples/types"
import { Path2D } from "@napi-rs/canvas"

import type { Book, Page } from "./book"
import { BLACK, formatTransparentColor, PALETTES, pickColor } from "./colors"
import { drawCorrection } from "./drawCorrections"
import { createLineWriter } from "./drawHandwriting"
import type { PrintedLine } from "./drawText"
import { applyPen, type Hand, pickPen } from "./pens"
import { isChinese } from "./randomText"
import { eraseLayers, isVisible, repeatCall, type Scene, SCENE_SIZE_PX } from "./scene"

/** Smaller writing is illegible in a sample. */
const MIN_WRITING_HEIGHT_PX = 11

/** A rectangle turned clockwise by `angle` around its center. */
interface Block {
  center: Point
  width: number
  height: number
  angle: number
}

export function pickHand({ random }: Scene, book: Book, height: number): Hand {
  const writesChinese = random.getBoolean(isChinese(book.style.kind) ? 0.88 : 0.08)
  return {
    pen: random.getBoolean(0.7) ? book.pen : pickPen(random, Math.max(book.style.em, height / 2)),
    height: Math.max(MIN_WRITING_HEIGHT_PX, height),
    isChinese: writesChinese,
    isNeat: book.hasNeatWriting,
    isVertical: writesChinese && book.style.isVertical,
  }
}

function getBlockPoint({ center, angle }: Block, x: number, y: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)]
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine }
}

/** Fills `block` with rows of handwriting, and sometimes draws a line under the last row. */
function writeBlock(scene: Scene, hand: Hand, block: Block): void {
  const { random, layers } = scene
  const writeLine = createLineWriter(scene, hand)
  const pitch = hand.height * random.getFloat(hand.isChinese ? 1 : 0.75, 1.45)
  const rowCount = Math.max(1, Math.floor(block.height / pitch))
  const maxTilt = Math.min(0.05, (0.12 * pitch) / block.width)
  repeatCall(rowCount, row => {
    const x = -block.width / 2 + random.getJitter(0.2 * hand.height)
    const start = getBlockPoint(block, x, (row - (rowCount - 1) / 2) * pitch)
    const width = block.width * random.getFloat(0.7, 1.1)
    writeLine(start, width, block.angle + random.getJitter(maxTilt))
  })
  if (!random.getBoolean(0.12)) return
  const path = [-0.5, 0.4]
    .map(ratio => getBlockPoint(block, ratio * block.width, (rowCount * pitch) / 2))
    .map(({ x, y }) => [x / hand.height, y / hand.height])
  applyPen(layers.symbols, hand.pen)
  strokeByHand(layers.symbols, [path], hand.height, random)
}

/** Writes a roughly level remark somewhere in the blank `area`. */
export function drawRemarkInArea(scene: Scene, book: Book, area: SheetRectangle): void {
  const { random } = scene
  if (!isVisible(area)) return
  const writingHeight = Math.min(area.height, book.style.em * random.getLogFloat(0.9, 3))
  const width = area.width * random.getFloat(0.2, 1)
  const height = area.height * random.getFloat(0.4, 1.1)
  const x = area.x + width / 2 + random.getFloat(0, area.width - width)
  const angle = random.getJitter(Math.min(0.25, (0.2 * area.height) / width))
  const center = { x, y: area.y + area.height / 2 }
  writeBlock(scene, pickHand(scene, book, writingHeight), { center, width, height, angle })
}

/** Writes a level, slanted or sideways remark in `area`, a part of a side margin. */
function drawMarginRemark(scene: Scene, book: Book, area: SheetRectangle): void {
  const { random } = scene
  const writingHeight = Math.min(0.7 * area.width, book.style.em * random.getLogFloat(0.75, 2.7))
  const hand = pickHand(scene, book, writingHeight)
  const center = {
    x: area.x + area.width * random.getFloat(0.38, 0.62),
    y: area.y + area.height / 2,
  }
  const across = area.width * random.getFloat(0.65, 1)
  const along = area.height * random.getFloat(0.05, 0.9)
  const direction = random.pickKey({ level: 4, slanted: 4, sideways: 2 })
  if (direction === "level") {
    writeBlock(scene, hand, { center, width: across, height: along, angle: random.getJitter(0.08) })
  } else if (direction === "slanted") {
    const angle = random.getFloat(0.25, 1.35) * (random.getBoolean(0.6) ? -1 : 1)
    const height = Math.min(along, across * random.getFloat(0.3, 1.2))
    writeBlock(scene, hand, { center, width: across * (0.8 + angle ** 2 / 1.5), height, angle })
  } else {
    const isVertical = hand.isChinese && !hand.isVertical && random.getBoolean(0.7)
    const turn = isVertical || random.getBoolean() ? Math.PI / 2 : -Math.PI / 2
    const size = { width: Math.max(along, 3 * hand.height), height: across * random.getFloat() }
    const angle = turn + random.getJitter(0.07)
    writeBlock(scene, { ...hand, isVertical }, { center, ...size, angle })
  }
}

/** Writes on after the last word of `line`, if the line ends well before `right`. */
function drawLineEndRemark(scene: Scene, book: Book, line: PrintedLine, right: number): void {
  const { random } = scene
  const { x, y, width, height: em } = line[line.length - 1]
  const start = {
    x: x + width + em * random.getFloat(0.2, 1.5),
    y: y + em * random.getFloat(0.3, 0.8),
  }
  if (right - start.x < 3 * em) return
  const writeLine = createLineWriter(scene, pickHand(scene, book, em * random.getFloat(0.9, 1.7)))
  writeLine(start, (right - start.x) * random.getFloat(0.5, 1.1), random.getJitter(0.02))
}

function drawStickyNote(scene: Scene, book: Book): void {
  const { random } = scene
  const { background, page } = scene.layers
  const { em } = book.style
  const [x, y] = [0, 1].map(() => SCENE_SIZE_PX * random.getFloat(0.25, 0.75))
  const [width, height] = [em * random.getFloat(7, 16), em * random.getFloat(4, 14)]
  const block = { center: { x, y }, width, height, angle: random.getJitter(0.15) }
  const outline = new Path2D()
  // prettier-ignore
  for (const [signX, signY] of [[-1, -1], [1, -1], [1, 1], [-1, 1]]) {
    const corner = getBlockPoint(block, (signX * width) / 2, (signY * height) / 2)
    if (signX + signY === -2) outline.moveTo(corner.x, corner.y)
    else outline.lineTo(corner.x, corner.y)
  }
  eraseLayers(scene, outline)
  page.fill(outline)
  background.save()
  background.shadowColor = formatTransparentColor(BLACK, random.getFloat(0, 0.5))
  background.shadowBlur = background.shadowOffsetY = random.getFloat(1, 6)
  background.fillStyle = pickColor(random, PALETTES.stickyNote)
  background.fill(outline)
  background.restore()
  const hand = pickHand(scene, book, em * random.getFloat(1, 2.2))
  writeBlock(scene, hand, { ...block, width: 0.8 * width, height: 0.8 * height })
}

/** Writes remarks in the margins of `page`, between its `lines`, and on a sticky note. */
export function drawRemarks(scene: Scene, book: Book, page: Page, lines: PrintedLine[]): void {
  const { random } = scene
  const { paper, typeArea } = page
  const { em } = book.style
  const textRight = typeArea.x + typeArea.width
  // A pen does not reach into the gutter.
  const gutter = book.pages.length > 1 ? 1.2 * em : 0
  const left = paper.x + (paper.x < book.spineX ? 0 : gutter)
  const right = left + paper.width - gutter
  const sideMargins = [
    { x: left, width: typeArea.x - left },
    { x: textRight, width: right - textRight },
  ]
  const density = random.getFloat(0.45, 1)
  const slotCount = random.getInteger(3, 6)
  const height = typeArea.height / slotCount
  for (const margin of sideMargins.filter(({ width }) => width > 1.8 * em)) {
    repeatCall(slotCount, slot => {
      const area = { ...margin, y: typeArea.y + slot * height, height }
      if (isVisible(area) && random.getBoolean(density)) drawMarginRemark(scene, book, area)
    })
  }
  const marginHeight = typeArea.y - paper.y - 2 * em
  for (const y of [paper.y + 0.3 * em, typeArea.y + typeArea.height + em]) {
    if (!random.getBoolean(density / 2)) continue
    drawRemarkInArea(scene, book, { ...typeArea, y, height: marginHeight })
  }
  if (random.getBoolean(0.35)) {
    for (const line of lines.filter(() => random.getBoolean()))
      drawLineEndRemark(scene, book, line, textRight)
  }
  const words = lines.flat().filter(isVisible)
  if (words.length > 0 && random.getBoolean(0.4)) {
    const gapEm = book.style.lineHeight - 1
    const hand = pickHand(scene, book, em * (gapEm + random.getFloat(0.25, 0.75)))
    const count = random.getInteger(1, Math.min(9, Math.ceil(words.length / 10)))
    repeatCall(count, () => drawCorrection(scene, book, hand, random.pickItem(words)))
  }
  if (words.length > 0 && random.getBoolean(0.06)) drawStickyNote(scene, book)
}
