import type { SheetRectangle } from "@margent/samples/types"

import type { Book, Page } from "./book"
import { diluteColor, formatColor, PALETTES, pickLevels } from "./colors"
import { drawMarks } from "./drawMarks"
import { drawRemarks } from "./drawRemarks"
import { drawTextLine, drawWord, pickDisplayStyle, type PrintedLine } from "./drawText"
import * as prose from "./proseBlocks"
import { isVisible, type Scene } from "./scene"
import * as workbook from "./workbookBlocks"

interface BlockKind extends Partial<Record<Book["kind"], number>> {
  draw: prose.BlockRenderer
  lineCountRange: [number, number]
}

/** Each kind of block, with its height in body lines and its frequency in each kind of book. */
// prettier-ignore
const BLOCK_KINDS: Record<string, BlockKind> = {
  paragraph: { draw: prose.drawParagraph, lineCountRange: [2, 11], prose: 36, textbook: 12, workbook: 3 },
  quotation: { draw: prose.drawQuotation, lineCountRange: [3, 7], prose: 2.5, textbook: 1 },
  verse: { draw: prose.drawVerse, lineCountRange: [4, 9], prose: 3 },
  list: { draw: prose.drawList, lineCountRange: [2, 6], prose: 1, textbook: 2, workbook: 1 },
  footnote: { draw: prose.drawFootnote, lineCountRange: [3, 5], prose: 1, textbook: 1 },
  heading: { draw: prose.drawHeading, lineCountRange: [2, 5], prose: 5, textbook: 4, workbook: 3, notebook: 0.5 },
  panel: { draw: prose.drawPanel, lineCountRange: [3, 9], prose: 0.3, textbook: 3, workbook: 1 },
  formula: { draw: prose.drawFormula, lineCountRange: [3, 4], prose: 0.4, textbook: 4 },
  figure: { draw: prose.drawFigure, lineCountRange: [6, 13], prose: 0.7, textbook: 4, workbook: 0.7 },
  sectionBreak: { draw: prose.drawSectionBreak, lineCountRange: [2, 3], prose: 1.2, workbook: 1 },
  blankSpace: { draw: prose.drawBlankSpace, lineCountRange: [2, 10], prose: 3.5, textbook: 1, notebook: 2 },
  exercise: { draw: workbook.drawExercise, lineCountRange: [3, 9], workbook: 11 },
  characterGrid: { draw: workbook.drawCharacterGrid, lineCountRange: [4, 7], workbook: 2 },
  table: { draw: workbook.drawTable, lineCountRange: [4, 9], textbook: 2, workbook: 1.5 },
  handwrittenRows: { draw: workbook.drawHandwrittenRows, lineCountRange: [6, 20], workbook: 1, notebook: 10 },
}

/** Fills `column` with blocks, and returns the lines in the scene, grouped by paragraph. */
function drawColumn(scene: Scene, book: Book, column: SheetRectangle): PrintedLine[][] {
  const { random } = scene
  const pitch = book.style.em * book.style.lineHeight
  const blockGap = random.pickItem([0, 0, 0.5, 1]) * pitch
  const weights = Object.fromEntries(
    Object.entries(BLOCK_KINDS).map(([name, kind]) => [name, kind[book.kind] ?? 0])
  )
  const bottom = column.y + column.height
  const paragraphs: PrintedLine[][] = []
  for (let y = column.y; y + 2 * pitch <= bottom;) {
    const { draw, lineCountRange } = BLOCK_KINDS[random.pickKey(weights)]
    const height = Math.min(bottom - y, pitch * random.getInteger(...lineCountRange))
    const area = { ...column, y, height }
    if (isVisible(area)) paragraphs.push(draw(scene, book, area).filter(line => line.length > 0))
    y += height + blockGap
  }
  return paragraphs.filter(lines => lines.length > 0)
}

function drawBody(scene: Scene, book: Book, typeArea: SheetRectangle): PrintedLine[][] {
  const { random } = scene
  const hasTwoColumns = random.getBoolean(book.kind === "prose" ? 0.03 : 0.15)
  if (!hasTwoColumns) return drawColumn(scene, book, typeArea)
  const { x, y, width, height } = typeArea
  const columnWidth = width / 2 - book.style.em
  if (random.getBoolean()) prose.drawRule(scene, x + width / 2, y, 0, height)
  return [x, x + width - columnWidth].flatMap(columnX =>
    drawColumn(scene, book, { ...typeArea, x: columnX, width: columnWidth })
  )
}

/** Prints the running head, the page number, and the rules around the type area. */
function drawPageFurniture(scene: Scene, book: Book, { typeArea, paper }: Page): void {
  const { random } = scene
  const { x, y, width, height } = typeArea
  const { em } = book.style
  const style = pickDisplayStyle(scene, book.style, random.getFloat(0.7, 1.1))
  const headY = y - em * random.getFloat(1.8, 3)
  const alignment = random.pickItem(["left", "center", "center", "right"] as const)
  const headSlot = prose.insetArea(typeArea, width * random.getFloat(0.14, 0.36), 0)
  if (random.getBoolean(0.8)) drawTextLine(scene, style, { ...headSlot, y: headY }, alignment)
  if (random.getBoolean(0.4)) prose.drawRule(scene, x, headY + 1.25 * style.em, width)

  const label = random.getBoolean(0.9) ? String(Math.floor(random.getLogFloat(1, 999))) : "xiv"
  const isAtTop = random.getBoolean()
  const labelX = x + random.pickItem(isAtTop ? [0, 1] : [0, 0.5, 1]) * (width - 1.5 * em)
  drawWord(scene, label, style, labelX, isAtTop ? headY : y + height + em * random.getFloat(0.3, 2))

  if (random.getBoolean(book.style.isVertical ? 0.25 : 0.03)) {
    const frame = prose.insetArea(typeArea, -em * random.getFloat(0.4, 1.2), -0.6 * em)
    scene.layers.artwork.strokeRect(frame.x, frame.y, frame.width, frame.height)
  } else if (random.getBoolean(book.kind === "prose" ? 0.02 : 0.2)) {
    prose.drawRule(scene, x - em * random.getFloat(0.3, 1.2), paper.y, 0, paper.height)
  }
}

/** Prints the rules between the columns of a classical Chinese book. */
function drawColumnRules(
  scene: Scene,
  { style }: Book,
  { typeArea }: Page,
  lines: PrintedLine[]
): void {
  for (const [{ y }] of lines) {
    prose.drawRule(scene, typeArea.x, y + (style.em * (1 + style.lineHeight)) / 2, typeArea.width)
  }
}

/** Draws what is printed on `page`, and what a reader added. */
export function drawPage(scene: Scene, book: Book, page: Page): void {
  const { random } = scene
  const { artwork } = scene.layers
  const ruleColor = diluteColor(pickLevels(random, PALETTES.coloredType), random.getFloat(0.3, 1))
  const hasColoredRules = random.getBoolean(book.kind === "notebook" ? 0.8 : 0.25)
  artwork.strokeStyle = hasColoredRules ? formatColor(ruleColor) : book.style.color
  artwork.lineWidth = Math.max(0.7, book.style.em * random.getLogFloat(0.03, 0.09))

  if (book.kind !== "notebook" || random.getBoolean(0.3)) drawPageFurniture(scene, book, page)
  const paragraphs = drawBody(scene, book, page.typeArea)
  if (book.style.isVertical && random.getBoolean(0.15))
    drawColumnRules(scene, book, page, paragraphs.flat())
  if (random.getBoolean(0.93)) drawMarks(scene, book, paragraphs)
  // Writing that is out of focus cannot be read, and blurred print must not be taken for it.
  if (book.capture !== "blurredPhoto" && random.getBoolean(0.76)) {
    drawRemarks(scene, book, page, paragraphs.flat())
  }
}
