import type { InkClass } from "@margent/backend/recognition/handwriting/inkSpans"
import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/lines/strip"

import { createSymbolRenderer, createTextureRenderer, drawMark } from "./drawClutter"
import { createPhotographRenderer, createTypefaceRenderer } from "./drawHandwriting"
import { createHanStrokeRenderer } from "./drawHanStrokes"
import { createChinesePrintRenderer, createLatinPrintRenderer } from "./drawPrint"
import { getJitter, type Scene, type SpanRenderer } from "./scene"

export const SAMPLE_WIDTH_PX = 264

/** A range of strip columns. */
export interface LabelledSpan {
  inkClass: InkClass
  left: number
  right: number
}

/** The classes that alternate along a line. A repeated entry is drawn more often. */
const CLASS_SEQUENCES: InkClass[][] = [
  ["print"],
  ["print"],
  ["print"],
  ["handwriting"],
  ["handwriting"],
  ["print", "handwriting"],
  ["print", "handwriting"],
  ["handwriting", "print"],
  ["other", "print", "print", "print"],
  ["other"],
]

/** Draws a random line in black on white, and returns what lies where. */
export function drawLine(scene: Scene): LabelledSpan[] {
  const { context, random } = scene
  const fontSize = 2 * random.getInteger(12, 24)
  const renderers = createRenderers(scene, fontSize)
  const classSequence = random.pickItem(CLASS_SEQUENCES)
  // Text that curves into the spine is foreshortened and sheared.
  const isForeshortened = random.getBoolean(classSequence.includes("handwriting") ? 0.04 : 0.2)
  const xScale = isForeshortened ? random.getFloat(0.4, 0.85) : random.getFloat(0.88, 1.12)
  const shear = getJitter(random, isForeshortened ? 0.3 : 0.1)
  const slope = getJitter(random, 0.02)

  context.reset()
  context.fillStyle = "white"
  context.fillRect(0, 0, SAMPLE_WIDTH_PX, STRIP_HEIGHT_PX)
  context.fillStyle = "black"
  context.lineCap = "round"
  context.lineJoin = "round"
  const originY = STRIP_HEIGHT_PX / 2 + getJitter(random, 2) - (slope * SAMPLE_WIDTH_PX) / 2
  context.setTransform(xScale, slope * xScale, shear, 1, 0, originY)

  const width = SAMPLE_WIDTH_PX / xScale
  const hasText = classSequence.some(inkClass => inkClass !== "other")
  const hasShowThrough = random.getBoolean(hasText ? 0.15 : 0.45)
  if (hasShowThrough) drawShowThrough(scene, renderers.print, width)
  if (hasShowThrough && !hasText) return []

  const spans = drawSpans(scene, renderers, classSequence, width)
  if (hasText) drawAdjacentLines(scene, renderers.print, fontSize, width)
  while (random.getBoolean(0.4)) drawMark(scene, width)
  return spans.map(span => ({ ...span, left: span.left * xScale, right: span.right * xScale }))
}

function createRenderers(scene: Scene, fontSize: number): Record<InkClass, SpanRenderer> {
  const { random } = scene
  const isChinesePrint = random.getBoolean()
  const isChineseHandwriting = random.getBoolean(isChinesePrint ? 0.8 : 0.1)
  const isVertical = isChinesePrint && random.getBoolean(0.1)

  function createHandwritingRenderer(): SpanRenderer {
    if (random.getBoolean(0.2)) return createTypefaceRenderer(scene, isChineseHandwriting)
    if (isChineseHandwriting) return createHanStrokeRenderer(scene, isVertical)
    return createPhotographRenderer(scene)
  }

  return {
    print: isChinesePrint
      ? createChinesePrintRenderer(scene, fontSize, isVertical)
      : createLatinPrintRenderer(scene, fontSize),
    handwriting: createHandwritingRenderer(),
    other: random.getBoolean(0.6) ? createSymbolRenderer(scene) : createTextureRenderer(scene),
  }
}

function drawSpans(
  { context, random }: Scene,
  renderers: Record<InkClass, SpanRenderer>,
  classSequence: InkClass[],
  width: number
): LabelledSpan[] {
  const printOpacity = random.getFloat(0.6, 1)
  const isSparse = random.getBoolean(0.2)
  const spans: LabelledSpan[] = []
  let left = random.getFloat(-20, 20)
  while (left < width - 15) {
    const inkClass = classSequence[spans.length % classSequence.length]
    context.save()
    context.translate(left, inkClass === "print" ? 0 : getJitter(random, 2.5))
    context.globalAlpha = inkClass === "print" ? printOpacity : random.getFloat(0.5, 1)
    const right = left + renderers[inkClass](random.getFloat(24, isSparse ? 70 : 210))
    context.restore()
    spans.push({ inkClass, left, right })
    left = right + random.getFloat(2, isSparse ? 110 : 24)
  }
  return spans
}

/** Ascenders and descenders of the lines above and below reach into a strip. */
function drawAdjacentLines(
  { context, random }: Scene,
  drawPrint: SpanRenderer,
  fontSize: number,
  width: number
): void {
  const pitch = Math.max(32, fontSize * random.getFloat(1.05, 1.4))
  for (const side of [-1, 1]) {
    if (pitch - fontSize / 2 > STRIP_HEIGHT_PX / 2 || random.getBoolean(0.55)) continue
    context.save()
    context.translate(random.getFloat(-30, 30), side * pitch)
    drawPrint(width)
    context.restore()
  }
}

function drawShowThrough({ context, random }: Scene, drawPrint: SpanRenderer, width: number): void {
  context.save()
  context.transform(-1, 0, 0, 1, width, getJitter(random, 6))
  context.globalAlpha = random.getFloat(0.08, 0.35)
  context.filter = `blur(${random.getFloat(0.8, 2.2)}px)`
  drawPrint(width)
  context.restore()
}
