import { hasHan } from "@margent/backend/recognition/language/characterClasses"

import { drawRegularStrokes } from "./drawHanStrokes"
import {
  createChineseText,
  createEnglishText,
  createFormula,
  createLabel,
  createListMarker,
  createPinyin,
  SIMPLIFIED_CHARACTERS,
  TRADITIONAL_CHARACTERS,
} from "./randomText"
import type { Scene, SpanRenderer } from "./scene"

/** Mean advance of a word and its space. */
const WORD_WIDTH_EM = 2.4
/** Distance from the middle of a line to its baseline. */
const LATIN_BASELINE_EM = 0.25
const CHINESE_BASELINE_EM = 0.36

/** Returns a renderer of prose, formulas or pinyin in one random typeface. */
export function createLatinPrintRenderer(scene: Scene, fontSize: number): SpanRenderer {
  const { context, random, typefaces } = scene
  const isProse = random.getBoolean(0.82)
  const createText = isProse ? createEnglishText : random.pickItem([createFormula, createPinyin])
  const family = random.pickItem(
    isProse && random.getBoolean(0.65) ? typefaces.latinPrint : typefaces.extendedPrint
  )
  const letterSpacing = random.getBoolean(0.1) ? random.getFloat(0, 6) : random.getFloat(-0.6, 0.6)
  const inkSpread = pickInkSpread(scene)

  return width => {
    const style = random.getBoolean(createText === createFormula ? 0.7 : 0.25) ? "italic" : "normal"
    const weight = random.pickItem([300, 400, 400, 400, 700])
    context.font = `${style} ${weight} ${fontSize}px "${family}"`
    context.letterSpacing = `${letterSpacing}px`
    context.wordSpacing = `${random.getFloat(0, 0.25) * fontSize}px`
    const wordCount = Math.ceil(width / (WORD_WIDTH_EM * fontSize))
    const isLabel = wordCount === 1 && random.getBoolean()
    return drawText(scene, isLabel ? createLabel(random) : createText(random, wordCount), {
      baseline: LATIN_BASELINE_EM * fontSize,
      inkSpread,
    })
  }
}

/** Returns a renderer of the marker before an answer, which is small beside the handwriting. */
export function createListMarkerRenderer(scene: Scene): SpanRenderer {
  const { context, random, typefaces } = scene
  return () => {
    const family = random.pickItem([...typefaces.latinPrint, ...typefaces.extendedPrint])
    context.font = `${random.pickItem([400, 700])} ${2 * random.getInteger(8, 18)}px "${family}"`
    const style = { baseline: random.getFloat(6, 16), inkSpread: 0 }
    return drawText(scene, createListMarker(random), style)
  }
}

/** The strip of a vertical column shows each character turned counterclockwise. */
export function createChinesePrintRenderer(
  scene: Scene,
  fontSize: number,
  isVertical: boolean
): SpanRenderer {
  const { context, random, typefaces } = scene
  const isTraditional = random.getBoolean(0.3)
  const characters = isTraditional ? TRADITIONAL_CHARACTERS : SIMPLIFIED_CHARACTERS
  const family = random.pickItem(
    isTraditional ? typefaces.traditionalPrint : typefaces.simplifiedPrint
  )
  const font = `${random.getBoolean(0.12) ? 700 : 400} ${fontSize}px "${family}"`
  const gap = pickCharacterGap(scene, fontSize)
  // Headings are set in a Kai or Hei face whose strokes are thickened.
  const inkSpread = random.getBoolean(0.12) ? random.getFloat(0.8, 1.7) : pickInkSpread(scene)
  const style = { baseline: CHINESE_BASELINE_EM * fontSize, inkSpread }

  return width => {
    context.font = font
    let x = 0
    for (const character of createChineseText(random, Math.ceil(width / fontSize), characters)) {
      context.save()
      context.translate(x, 0)
      if (isVertical) context.transform(0, -1, 1, 0, fontSize / 2, fontSize / 2)
      const advance = drawText(scene, character, style)
      context.restore()
      x += (isVertical ? fontSize : advance) + gap
    }
    return x - gap
  }
}

/**
 * Returns a renderer of the Kai with even strokes that schoolbooks use. Only its regularity tells
 * it from a pen.
 */
export function createMonolinePrintRenderer(scene: Scene, fontSize: number): SpanRenderer {
  const { context, random, typefaces } = scene
  const font = `${fontSize}px "${random.pickItem(typefaces.simplifiedPrint)}"`
  const strokeWidth = fontSize * random.getFloat(0.045, 0.1)
  const gap = pickCharacterGap(scene, fontSize)
  const style = { baseline: CHINESE_BASELINE_EM * fontSize, inkSpread: 0 }

  return width => {
    context.font = font
    context.lineWidth = strokeWidth
    const text = createChineseText(random, Math.ceil(width / fontSize), SIMPLIFIED_CHARACTERS)
    let x = 0
    for (const character of text) {
      if (hasHan(character)) drawRegularStrokes(scene, character, fontSize)
      const advance = (hasHan(character) ? fontSize : drawText(scene, character, style)) + gap
      context.translate(advance, 0)
      x += advance
    }
    return x - gap
  }
}

function pickCharacterGap({ random }: Scene, fontSize: number): number {
  return fontSize * random.getFloat(0, random.getBoolean(0.45) ? 0.4 : 0.08)
}

/** Returns the width that the press adds to each stroke. A negative width thins it. */
function pickInkSpread({ random }: Scene): number {
  return random.getBoolean(0.45) ? random.getFloat(-0.7, 1) : 0
}

function drawText(
  { context }: Scene,
  text: string,
  { baseline, inkSpread }: { baseline: number; inkSpread: number }
): number {
  context.fillText(text, 0, baseline)
  if (inkSpread !== 0) {
    context.strokeStyle = inkSpread > 0 ? "black" : "white"
    context.lineWidth = Math.abs(inkSpread)
    context.strokeText(text, 0, baseline)
  }
  return context.measureText(text).width
}
