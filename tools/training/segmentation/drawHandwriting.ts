import type { Point } from "@margent/samples/types"

import { createHanStrokeRenderer } from "./drawHanStrokes"
import { applyPen, type Hand, type SpanRenderer } from "./pens"
import type { PhotographedLine } from "./photographedLines"
import {
  JAPANESE_CHARACTERS,
  pickHanCharacter,
  SIMPLIFIED_CHARACTERS,
  TOKEN_FACTORIES,
} from "./randomText"
import { createInkCanvas, repeatCall, type Scene } from "./scene"

/** Writes a line of about `width` pixels from `start`, the middle of its left end. */
export type LineWriter = (start: Point, width: number, angle?: number) => void

/** Thickness of the `handwritingLine` label, as a ratio of the writing's height. */
const LINE_BAND_RATIO = 0.34
const MAX_INK_COPY_COUNT = 6

/** Returns the columns of a part of `line`, at most `maxWidth` wide, cut between letters. */
function pickColumns({ random }: Scene, line: PhotographedLine, maxWidth: number): number[] {
  const left = random.pickItem(line.gapColumns.filter(x => x <= Math.max(0, line.width - maxWidth)))
  const limit = Math.min(line.width, left + maxWidth)
  const right = line.gapColumns.findLast(x => x <= limit && x > (left + limit) / 2)
  return [left, right ?? limit]
}

/** Returns a renderer of random parts of one writer's photographed lines. */
function createPhotographRenderer(scene: Scene, { height, pen }: Hand): SpanRenderer {
  const { random } = scene
  const context = scene.layers.handwriting
  const lines = random.pickItem(scene.writers)
  const stretch = random.getLogFloat(0.65, 1.35)
  const slant = random.getJitter(0.19) - 0.1

  function drawPart(x: number, maxWidth: number): number {
    const line = random.pickItem(lines)
    const scale = height / line.writingHeight
    const [left, right] = pickColumns(scene, line, maxWidth / (scale * stretch))
    const size = [right - left, line.height] as const
    const ink = createInkCanvas(line, pen.color)
    // Copies shifted around a circle widen the strokes to those of the pen.
    const widthRatio = Math.max(1, pen.width / (scale * line.strokeWidth))
    const copyCount = Math.min(MAX_INK_COPY_COUNT, Math.round(2 * widthRatio - 0.6))
    const radius = ((widthRatio - 1) * line.strokeWidth) / 2
    context.save()
    context.imageSmoothingQuality = "medium"
    context.transform(scale * stretch, 0, scale * slant, scale, x, 0)
    context.transform(1, -line.slope, 0, 1, 0, -line.centerY - line.slope * left)
    repeatCall(copyCount, index => {
      const angle = 1 + (2 * Math.PI * index) / copyCount
      const shift = [radius * Math.cos(angle), radius * Math.sin(angle)] as const
      context.drawImage(ink, left, 0, ...size, ...shift, ...size)
    })
    context.restore()
    return x + (right - left) * scale * stretch
  }

  return width => {
    let end = drawPart(0, width)
    while (width - end > 2 * height) {
      const start = end + height * random.getFloat(0.2, 0.7)
      end = drawPart(start, width - start)
    }
    return end
  }
}

/** Returns a renderer of a handwriting typeface in which no two glyphs are alike. */
function createTypefaceRenderer(scene: Scene, { height, isChinese, isNeat }: Hand): SpanRenderer {
  const { random, typefaces } = scene
  const context = scene.layers.handwriting
  const isJapanese = isChinese && random.getBoolean(0.3)
  const hanFamilies = isJapanese ? typefaces.japaneseHandwriting : typefaces.chineseHandwriting
  const hanCharacters = isJapanese ? JAPANESE_CHARACTERS : SIMPLIFIED_CHARACTERS
  const family = random.pickItem(isChinese ? hanFamilies : typefaces.latinHandwriting)
  const baseline = (isChinese ? 0.33 : 0.22) * height
  const distortion =
    isNeat && !isJapanese
      ? random.getFloat(0, 0.05)
      : random.getFloat(isJapanese ? 0.07 : 0.03, 0.11)
  const advance = isNeat ? random.getFloat(0.9, 1.2) : 0.95
  const rise = isChinese && !isNeat ? random.getFloat(-0.2, 0.03) : 0
  const jitter = (): number => random.getJitter(distortion)
  const createWord = random.getBoolean(0.12) ? TOKEN_FACTORIES.capitals : TOKEN_FACTORIES.english
  const createToken = (): string =>
    isChinese ? pickHanCharacter(random, hanCharacters) : `${createWord(random)} `

  return width => {
    context.font = `${Math.round(height)}px "${family}"`
    const characters: string[] = []
    let x = 0
    do {
      if (characters.length === 0) characters.push(...createToken())
      const [character] = characters.splice(0, 1)
      context.save()
      context.translate(x, 0.5 * height * jitter())
      context.transform(1 + jitter(), rise + jitter(), jitter(), 1 + jitter(), 0, 0)
      context.fillText(character, 0, baseline)
      context.restore()
      x += Math.max(0.2 * height, context.measureText(character).width) * (advance + jitter())
    } while (x + height / 2 < width)
    return x
  }
}

function createRenderer(scene: Scene, hand: Hand): SpanRenderer {
  if (hand.isVertical) return createHanStrokeRenderer(scene, hand)
  const typefaceProbability = hand.isChinese ? 0.25 : 0.3
  if (scene.random.getBoolean(hand.isNeat ? 0.65 : typefaceProbability))
    return createTypefaceRenderer(scene, hand)
  return (hand.isChinese ? createHanStrokeRenderer : createPhotographRenderer)(scene, hand)
}

/** Returns a function that writes and labels lines in one person's handwriting. */
export function createLineWriter(scene: Scene, hand: Hand): LineWriter {
  const { handwriting, handwritingLine } = scene.layers
  const pen = { ...hand.pen, width: Math.min(hand.pen.width, 0.11 * hand.height) }
  const renderSpan = createRenderer(scene, { ...hand, pen })
  const bandHeight = LINE_BAND_RATIO * hand.height
  return (start, width, angle = 0) => {
    for (const context of [handwriting, handwritingLine]) {
      context.save()
      context.translate(start.x, start.y)
      context.rotate(angle)
    }
    applyPen(handwriting, pen)
    const writtenWidth = renderSpan(Math.max(width, hand.height))
    handwritingLine.fillRect(0, -bandHeight / 2, writtenWidth, bandHeight)
    handwriting.restore()
    handwritingLine.restore()
  }
}
