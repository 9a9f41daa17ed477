import type { InkClass } from "@margent/backend/recognition/stages/inkClassification/inkSpans"
import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/image/strip"

import { createClutterRenderer, drawAnswerRule, drawBackground, drawMark } from "./drawClutter"
import { createPhotographRenderer, createTypefaceRenderer } from "./drawHandwriting"
import { createHanStrokeRenderer } from "./drawHanStrokes"
import {
  createChinesePrintRenderer,
  createLatinPrintRenderer,
  createListMarkerRenderer,
  createMonolinePrintRenderer,
} from "./drawPrint"
import { getJitter, SAMPLE_WIDTH_PX, type Scene, type SpanRenderer } from "./scene"

/** A range of strip columns. */
export interface LabelledSpan {
  inkClass: InkClass
  left: number
  right: number
}

type Renderers = Record<InkClass | "listMarker", SpanRenderer>

/** The classes that alternate along a line. A repeated entry is drawn more often. */
const CLASS_SEQUENCES: InkClass[][] = [
  ["print"],
  ["print"],
  ["print"],
  ["print"],
  ["handwriting"],
  ["handwriting"],
  ["print", "handwriting"],
  ["print", "handwriting"],
  ["handwriting", "print"],
  ["handwriting", "print"],
  ["other", "print", "print", "print"],
  ["other"],
]

/** Draws a random line in black on white, and returns the class of each part. */
export function drawLine(scene: Scene): LabelledSpan[] {
  const { context, random } = scene
  const classSequence = random.pickItem(CLASS_SEQUENCES)
  const hasHandwriting = classSequence.includes("handwriting")
  const hasText = classSequence.some(inkClass => inkClass !== "other")
  // Handwriting makes a detected line taller, so the print beside it fills less of the strip.
  const fontSize = 2 * (hasHandwriting ? random.getInteger(11, 21) : random.getInteger(13, 24))
  const renderers = createRenderers(scene, fontSize)

  context.reset()
  context.fillStyle = "white"
  context.fillRect(0, 0, SAMPLE_WIDTH_PX, STRIP_HEIGHT_PX)
  context.fillStyle = "black"
  context.lineCap = "round"
  context.lineJoin = "round"
  const xScale = applyPerspective(scene, random.getBoolean(hasHandwriting ? 0.05 : 0.17))
  const width = SAMPLE_WIDTH_PX / xScale

  if (random.getBoolean(0.06)) drawBackground(scene, width)
  const hasShowThrough = random.getBoolean(hasText ? 0.15 : 0.4)
  if (hasShowThrough) drawShowThrough(scene, renderers.print, width)
  if (hasShowThrough && !hasText) return []
  if (hasText && !hasHandwriting && random.getBoolean(0.08)) {
    drawCrossedParagraph(scene, renderers.print, fontSize, width)
    return [{ inkClass: "print", left: 0, right: SAMPLE_WIDTH_PX }]
  }

  const spans = drawSpans(scene, renderers, classSequence, width)
  if (hasText) drawAdjacentLines(scene, renderers.print, fontSize, width)
  while (random.getBoolean(0.4)) drawMark(scene, width)
  return spans.map(span => ({ ...span, left: span.left * xScale, right: span.right * xScale }))
}

/** Moves the origin to the start of the line, and returns the scale along it. */
function applyPerspective({ context, random }: Scene, isNearSpine: boolean): number {
  const xScale = isNearSpine ? random.getFloat(0.4, 0.85) : random.getFloat(0.9, 1.1)
  const shear = getJitter(random, isNearSpine ? 0.3 : 0.06)
  const slope = getJitter(random, 0.012)
  const originY = STRIP_HEIGHT_PX / 2 + getJitter(random, 2) - (slope * SAMPLE_WIDTH_PX) / 2
  context.setTransform(xScale, slope * xScale, shear, 1, 0, originY)
  return xScale
}

function createRenderers(scene: Scene, fontSize: number): Renderers {
  const { random } = scene
  const isChinesePrint = random.getBoolean(0.55)
  const isChineseHandwriting = random.getBoolean(isChinesePrint ? 0.85 : 0.1)
  const isVertical = isChinesePrint && random.getBoolean(0.1)

  function createPrintRenderer(): SpanRenderer {
    if (!isChinesePrint) return createLatinPrintRenderer(scene, fontSize)
    if (!isVertical && random.getBoolean(0.13)) return createMonolinePrintRenderer(scene, fontSize)
    return createChinesePrintRenderer(scene, fontSize, isVertical)
  }

  function createHandwritingRenderer(): SpanRenderer {
    if (random.getBoolean(isChineseHandwriting ? 0.3 : 0.12)) {
      return createTypefaceRenderer(scene, isChineseHandwriting)
    }
    if (isChineseHandwriting) return createHanStrokeRenderer(scene, isVertical)
    return createPhotographRenderer(scene)
  }

  return {
    print: createPrintRenderer(),
    listMarker: createListMarkerRenderer(scene),
    handwriting: createHandwritingRenderer(),
    other: createClutterRenderer(scene),
  }
}

function drawSpans(
  scene: Scene,
  renderers: Renderers,
  classSequence: InkClass[],
  width: number
): LabelledSpan[] {
  const { context, random } = scene
  const [printOpacity, penOpacity] = [random.getFloat(0.6, 1), random.getFloat(0.5, 1)]
  const isSparse = random.getBoolean(0.2)
  const hasAnswerRules = random.getBoolean(0.35)
  const maxDenseSpanWidth = classSequence.length === 1 ? 1.5 * width : 210
  const maxSpanWidth = isSparse ? 70 : maxDenseSpanWidth
  const spans: LabelledSpan[] = []
  let left = random.getFloat(-20, 50)
  const right = width - random.getFloat(15, 60)

  function drawSpan(inkClass: InkClass, drawText: SpanRenderer): void {
    context.save()
    context.translate(left, inkClass === "print" ? 0 : getJitter(random, 2.5))
    context.globalAlpha = inkClass === "print" ? printOpacity : penOpacity
    const drawnWidth = drawText(Math.min(random.getFloat(24, maxSpanWidth), right - left + 20))
    context.restore()
    const span = { inkClass, left, right: left + drawnWidth }
    if (inkClass === "handwriting" && hasAnswerRules) drawAnswerRule(scene, span.left, span.right)
    spans.push(span)
    left = span.right + random.getFloat(2, isSparse ? 130 : 24)
  }

  if (classSequence[0] === "handwriting" && left > 0 && random.getBoolean(0.3)) {
    drawSpan("print", renderers.listMarker)
  }
  for (let spanIndex = 0; left < right; spanIndex++) {
    const inkClass = classSequence[spanIndex % classSequence.length]
    drawSpan(inkClass, renderers[inkClass])
  }
  return spans
}

/** Ascenders and descenders of the lines above and below reach into a strip. */
function drawAdjacentLines(
  scene: Scene,
  drawPrint: SpanRenderer,
  fontSize: number,
  width: number
): void {
  const pitch = Math.max(32, fontSize * scene.random.getFloat(1.05, 1.4))
  if (pitch - fontSize / 2 > STRIP_HEIGHT_PX / 2) return
  for (const y of [-pitch, pitch]) {
    if (scene.random.getBoolean(0.45)) drawPrintedRow(scene, drawPrint, y, width)
  }
}

/** A badly traced line, as near the spine, crosses the rows of a paragraph at an angle. */
function drawCrossedParagraph(
  scene: Scene,
  drawPrint: SpanRenderer,
  fontSize: number,
  width: number
): void {
  const { context, random } = scene
  const scale = random.getFloat(0.55, 1.1)
  const slope = getJitter(random, 0.12)
  const pitch = fontSize * random.getFloat(1.05, 1.4)
  context.transform(scale, slope * scale, 0, scale, 0, getJitter(random, 8) - (slope * width) / 2)
  for (const rowIndex of [-2, -1, 0, 1, 2]) {
    drawPrintedRow(scene, drawPrint, rowIndex * pitch, width / scale)
  }
}

function drawPrintedRow(
  { context, random }: Scene,
  drawPrint: SpanRenderer,
  y: number,
  width: number
): void {
  context.save()
  context.translate(random.getFloat(-30, 10), y)
  drawPrint(width)
  context.restore()
}

function drawShowThrough({ context, random }: Scene, drawPrint: SpanRenderer, width: number): void {
  context.save()
  context.transform(-1, 0, 0, 1, width, getJitter(random, 6))
  context.globalAlpha = random.getFloat(0.08, 0.35)
  context.filter = `blur(${random.getFloat(0.8, 2.2)}px)`
  drawPrint(width)
  context.restore()
}
