import { createCanvas } from "@napi-rs/canvas"

import { drawEnclosingMark } from "./drawEnclosingMark"
import { drawNote, drawSymbol } from "./drawHandwriting"
import { drawMark } from "./drawMark"
import { drawPrint } from "./drawPrint"
import { containsChinese, FONTS } from "./fonts"
import { photographSheet } from "./photograph"
import { createProjection } from "./projection"
import { createRandom } from "./random"
import { TEXTS } from "./texts"
import type {
  GeneratedPage,
  PageOptions,
  PhotoOptions,
  Point,
  Polygon,
  PrintOptions,
  SheetRectangle,
} from "./types"
import { findPassageBoxes, LINE_BREAK, removeBreaks, typesetText } from "./typeset"

/** Largest distance between two points of a polygon, so that it follows a curved line. */
const OUTLINE_STEP_PX = 150

const DEFAULT_PHOTO: PhotoOptions = {
  rotationDegrees: 1,
  quarterTurns: 0,
  perspective: 0.03,
  curve: 0.008,
  zoom: 1.04,
  tableColor: "#5b4130",
  shading: 0.12,
  shadow: 0,
  tint: [1, 0.99, 0.97],
  hasFinger: false,
  blur: 0.5,
  noise: 3,
  jpegQuality: 78,
}

function getPrintOptions(options: PageOptions): PrintOptions {
  const text = options.text ?? TEXTS.walden
  const isChinese = containsChinese(text)
  const isSpread = options.layout === "spread"
  return {
    text,
    dropCapLineCount: 0,
    layout: "single",
    width: isSpread ? 2000 : 1200,
    height: isSpread ? 1400 : 1600,
    margin: { x: 0.12, y: 0.13 },
    font: isChinese ? FONTS.chineseSerif : FONTS.literata,
    fontSize: isChinese ? 40 : 34,
    lineHeight: isChinese ? 1.8 : 1.6,
    inkColor: "#25211e",
    paperColor: "#f8f2e4",
    spans: [],
    header: "",
    hasHeaderRule: false,
    pageNumber: null,
    pageNumberPosition: "top",
    showThrough: 0,
    ...options,
  }
}

function getOutline({ x, y, width, height }: SheetRectangle): Point[] {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ]
  return corners.flatMap((start, index) => {
    const end = corners[(index + 1) % corners.length]
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / OUTLINE_STEP_PX)
    return Array.from({ length: stepCount }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }))
  })
}

function rotatePoint(point: Point, quarterTurns: number): Point {
  if (quarterTurns <= 0) return point
  return rotatePoint({ x: 1 - point.y, y: point.x }, quarterTurns - 1)
}

/** Returns the photo of a book page with its ground truth. Equal options give an equal result. */
export async function generatePage(options: PageOptions = {}): Promise<GeneratedPage> {
  const random = createRandom(options.seed ?? 1)
  const print = getPrintOptions(options)
  const photo = { ...DEFAULT_PHOTO, ...options.photo }
  const projection = createProjection(print, photo)
  const projectPoint = (sheetPoint: Point): Point => {
    const { x, y } = projection.mapToPhoto(sheetPoint)
    return rotatePoint({ x: x / print.width, y: y / print.height }, photo.quarterTurns)
  }
  const projectBox = (box: SheetRectangle): Polygon => getOutline(box).map(projectPoint)

  const sheet = createCanvas(print.width, print.height)
  const context = sheet.getContext("2d")
  const lines = typesetText(context, print)
  const marks = (options.marks ?? [])
    .toSorted((first, second) => print.text.indexOf(first.text) - print.text.indexOf(second.text))
    .map(mark => ({ ...mark, boxes: findPassageBoxes(lines, print.text, mark.text) }))

  drawPrint(context, lines, print, random)
  for (const mark of marks) {
    if (mark.kind === "margin" || mark.kind === "enclosure") {
      drawEnclosingMark(context, mark.boxes, lines, mark, random)
    } else {
      for (const box of mark.boxes) drawMark(context, box, lines[0].isVertical, mark, random)
    }
  }
  for (const symbol of options.symbols ?? []) drawSymbol(context, symbol, print, random)
  const notes = (options.notes ?? []).map(note => ({
    text: removeBreaks(note.text.replaceAll("\n", LINE_BREAK)),
    polygon: drawNote(context, note, print).map(projectPoint),
  }))
  options.drawOverlay?.(context, lines)

  const isSideways = photo.quarterTurns % 2 === 1
  const isRightPageMarked = print.layout === "spread" && marks[0]?.boxes[0].x > print.width / 2
  return {
    image: await photographSheet(sheet, projection, photo, random),
    width: isSideways ? print.height : print.width,
    height: isSideways ? print.width : print.height,
    pageNumber: print.pageNumber === null ? null : print.pageNumber + Number(isRightPageMarked),
    markedText: marks.map(mark => removeBreaks(mark.text)).join("\n\n"),
    handwritingText: notes.map(note => note.text).join("\n\n"),
    marks: marks.map(({ kind, text, boxes }) => ({
      kind,
      text: removeBreaks(text),
      polygons: boxes.map(projectBox),
    })),
    notes,
    lines: lines.map(line => ({
      text: line.text,
      polygon: projectBox(line.box),
      words: line.words.map(word => ({ text: word.text, polygon: projectBox(word.box) })),
    })),
    getPolygons: passage => findPassageBoxes(lines, print.text, passage).map(projectBox),
    projectPoint,
  }
}
