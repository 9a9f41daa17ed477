import { createLineWriter } from "./drawHandwriting"
import { pickHand } from "./drawRemarks"
import { drawSymbol } from "./drawSymbols"
import { drawTextLine, drawWord, pickFamily } from "./drawText"
import { type BlockRenderer, drawRule, getLineTops, insetArea } from "./proseBlocks"
import { isVisible, repeatCall } from "./scene"

const TEACHER_INK = [205, 55, 60]

/** Lines of print with blanks, ruled or in parentheses, most of them filled in by hand. */
export const drawExercise: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const { style } = book
  const { em } = style
  const hand = pickHand(scene, book, em * random.getFloat(0.95, 1.7))
  const writeLine = createLineWriter(scene, hand)
  const answerProbability = random.pickItem([0, 0.9, 0.9, 1])
  const isRuled = random.getBoolean(0.7)
  const isGraded = random.getBoolean(0.3)
  const right = area.x + area.width

  function drawBlank(x: number, y: number, width: number): void {
    if (isRuled) drawRule(scene, x, y + 1.05 * em, width)
    else {
      drawWord(scene, "(", style, x, y)
      drawWord(scene, ")", style, x + width - 0.4 * em, y)
    }
    if (!isVisible({ x, y, width, height: em }) || !random.getBoolean(answerProbability)) return
    const start = { x: x + em / 2, y: y + em - hand.height * random.getFloat(0.25, 0.5) }
    writeLine(start, (width - em) * random.getFloat(0.6, 1), random.getJitter(0.015))
    if (!isGraded || random.getBoolean()) return
    const pen = { ...book.pen, color: TEACHER_INK }
    drawSymbol(scene, pen, x + width, y + em / 2, em * random.getFloat(1, 3.5))
  }

  for (const y of getLineTops(area, em * Math.max(style.lineHeight, random.getFloat(1.5, 2.4)))) {
    for (let x = area.x; x < right - 2 * em;) {
      const slot = { x, y, width: Math.min(right - x, em * random.getLogFloat(2, 16)) }
      const lastWord = drawTextLine(scene, style, slot).at(-1) ?? slot
      x = lastWord.x + lastWord.width + 0.2 * em
      const width = Math.min(right - x, em * random.getLogFloat(2.5, 10))
      if (width > 2 * em) drawBlank(x, y, width)
      x += Math.max(0, width) + 0.2 * em
    }
  }
  return []
}

/** Groups of squares for one Han character each, under their pinyin. */
export const drawCharacterGrid: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const { artwork } = scene.layers
  const { em } = book.style
  const side = em * random.getFloat(1.6, 2.6)
  const hand = { ...pickHand(scene, book, side * random.getFloat(0.6, 0.85)), isChinese: true }
  const writeLine = createLineWriter(scene, hand)
  const pinyin = { ...book.style, kind: "pinyin", family: pickFamily(scene, "pinyin") } as const
  const isFilledIn = random.getBoolean(0.85)
  const groupLength = random.getInteger(2, 5)
  for (const top of getLineTops(area, side + 1.8 * em)) {
    repeatCall(Math.floor(area.width / side), column => {
      const [x, y] = [area.x + column * side, top + 1.3 * em]
      const isGap = column % (groupLength + 1) === groupLength
      if (isGap || !isVisible({ x, y, width: side, height: side })) return
      drawTextLine(scene, { ...pinyin, em: 0.8 * em }, { x, y: top, width: side }, "center")
      artwork.strokeRect(x, y, side, side)
      artwork.save()
      artwork.lineWidth /= 2
      artwork.setLineDash([side / 14, side / 14])
      drawRule(scene, x, y + side / 2, side)
      drawRule(scene, x + side / 2, y, 0, side)
      artwork.restore()
      if (isFilledIn) writeLine({ x: x + (side - 0.85 * hand.height) / 2, y: y + side / 2 }, 0)
    })
  }
  return []
}

export const drawTable: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const { em } = book.style
  const columnCount = random.getInteger(2, 5)
  const [width, height] = [area.width / columnCount, em * random.getFloat(1.6, 3)]
  const hasColumnRules = random.getBoolean(0.7)
  const writeLine = createLineWriter(scene, pickHand(scene, book, 1.25 * em))
  for (const y of getLineTops(insetArea(area, 0, em / 2), height)) {
    repeatCall(columnCount, column => {
      const x = area.x + column * width
      if (!isVisible({ x, y, width, height })) return
      if (hasColumnRules) scene.layers.artwork.strokeRect(x, y, width, height)
      else drawRule(scene, x, y + height, width)
      const start = { x: x + em / 2, y: y + height / 2 }
      const textWidth = (width - em) * random.getFloat(0.3, 1)
      const isAnswer = book.kind === "workbook" && random.getBoolean(0.3)
      if (isAnswer) writeLine(start, textWidth)
      else drawTextLine(scene, book.style, { ...start, y: start.y - em / 2, width: textWidth })
    })
  }
  return []
}

/** Rows of handwriting on ruled, squared or blank paper. */
export const drawHandwrittenRows: BlockRenderer = (scene, book, area) => {
  const { random } = scene
  const maxHeightEm = book.kind === "notebook" ? 3.6 : 2
  const hand = pickHand(scene, book, book.style.em * random.getLogFloat(1.1, maxHeightEm))
  const writeLine = createLineWriter(scene, hand)
  const pitch = hand.height * random.getFloat(hand.isChinese ? 1.1 : 0.85, 1.8)
  const ruling = random.pickKey({ ruled: 6, squared: 1, blank: 3 })
  const rowProbability = random.pickItem([0.25, 0.9, 1, 1])
  for (const y of getLineTops(area, pitch)) {
    if (!isVisible({ ...area, y, height: pitch })) continue
    if (ruling !== "blank") drawRule(scene, area.x, y + pitch, area.width)
    if (ruling === "squared") {
      repeatCall(area.width / pitch, index => drawRule(scene, area.x + index * pitch, y, 0, pitch))
    }
    if (!random.getBoolean(rowProbability)) continue
    const lift = hand.height * (hand.isChinese ? 0.5 : random.getFloat(0.2, 0.35))
    const start = { x: area.x + random.getFloat(0, hand.height), y: y + pitch - lift }
    writeLine(start, area.width * random.getFloat(0.6, 0.97), random.getJitter(0.006))
  }
  return []
}
