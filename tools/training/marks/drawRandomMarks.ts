import type { MarkClass } from "@margent/backend/recognition/stages/markClassification/markSpans"
import { drawMark } from "@margent/samples/drawMark"
import { containsChinese } from "@margent/samples/fonts"
import type { Random } from "@margent/samples/random"
import type { MarkStyle, SheetLine, SheetRectangle } from "@margent/samples/types"
import { getBoundingBox } from "@margent/samples/typeset"
import type { SKRSContext2D } from "@napi-rs/canvas"

import { PALETTES, pickColor } from "../segmentation/colors"

/** An underline past this fraction of the line gap is nearer to the next line than to its own. */
const FAR_UNDERLINE_GAP_RATIO = 0.58

/** A part of a line with the class that the classifier must give it. */
export interface LabelledBox {
  line: SheetLine
  box: SheetRectangle
  markClass: MarkClass
}

/** The free space below a line's glyphs, as `MarkStyle.offset` values of an underline. */
interface LineGap {
  top: number
  bottom: number
}

/** Returns the style of each stroke that one reader makes with one tool. */
type StyleGenerator = () => MarkStyle

function createHighlightGenerator(random: Random, linePitch: number): StyleGenerator {
  const color = pickColor(random, PALETTES.highlighter, 18)
  const opacity = random.getBoolean(0.35) ? random.getFloat(0.16, 0.45) : random.getFloat(0.45, 1)
  // Strokes as wide as the line pitch merge into one colored area.
  const thickness = random.getBoolean(0.25)
    ? 1.1 * Math.min(linePitch, 1.7)
    : random.getFloat(0.55, 1.5)
  const blur = random.getBoolean(0.4) ? random.getFloat(0.03, 0.14) : 0
  return () => ({
    blur,
    kind: "highlight",
    color,
    opacity: opacity * random.getFloat(0.85, 1),
    thickness: thickness * random.getFloat(0.85, 1.1),
    offset: random.getFloat(-0.2, 0.25),
    drift: random.getFloat(0, 0.22),
    overshoot: 0,
  })
}

function createUnderlineGenerator(random: Random, gap: LineGap): StyleGenerator {
  const pen = {
    color: pickColor(random, PALETTES.pen),
    opacity: random.getFloat(0.6, 1),
    thickness: 0.035 * 4 ** random.getFloat(),
  }
  const pencil = {
    color: pickColor(random, PALETTES.pencil, 5),
    opacity: random.getFloat(0.5, 1),
    thickness: random.getFloat(0.055, 0.12),
    isPencil: true,
  }
  const marker = {
    color: pickColor(random, PALETTES.highlighter, 18),
    opacity: random.getFloat(0.6, 1),
    thickness: random.getFloat(0.12, 0.35),
  }
  const tool = random.pickItem([pen, pen, pen, pen, pencil, pencil, pencil, marker])
  const isWavy = random.getBoolean(0.2)
  const maxDrift = random.pickItem([0.03, 0.1, 0.2, 0.3, 0.55])
  return () => {
    const rise = tool === pen && random.getBoolean(0.12) ? random.getFloat(0, 0.3) : 0
    const offset =
      gap.top - rise + random.getFloat() ** 1.5 * Math.min(0.85, 0.85 * (gap.bottom - gap.top))
    // A drifting stroke may cross its own line, but only touches the next one.
    const drift = Math.min(random.getFloat(0, maxDrift), gap.bottom - offset)
    return { ...tool, kind: "underline", isWavy, offset, drift, overshoot: 0 }
  }
}

/** Returns the distance between lines in em. */
export function getLinePitch([first, second]: SheetLine[]): number {
  return first.isVertical
    ? (first.box.x - second.box.x) / first.box.width
    : (second.box.y - first.box.y) / first.box.height
}

function getLineGap(lines: SheetLine[]): LineGap {
  const pitch = getLinePitch(lines)
  return lines.some(line => containsChinese(line.text))
    ? { top: -0.14, bottom: pitch - 1.1 }
    : { top: -0.29, bottom: pitch - 0.95 }
}

function getMarkClass({ kind, offset = 0 }: MarkStyle, gap: LineGap): MarkClass {
  const isFar = offset > gap.top + FAR_UNDERLINE_GAP_RATIO * (gap.bottom - gap.top)
  return kind === "underline" && isFar ? "farUnderline" : kind
}

/** Sometimes extends a stroke that ends with its line into the margin. */
function addOvershoot(box: SheetRectangle, line: SheetLine, random: Random): SheetRectangle {
  const isAtLineEnd = !line.isVertical && box.x + box.width > line.box.x + line.box.width - 1
  if (!isAtLineEnd || random.getBoolean(0.7)) return box
  return { ...box, width: box.width + random.getFloat(0, 2.2) * box.height }
}

/** Marks random passages of `lines` and returns their boxes. */
export function drawRandomMarks(
  context: SKRSContext2D,
  lines: SheetLine[],
  markableLines: SheetLine[],
  random: Random
): LabelledBox[] {
  const gap = getLineGap(lines)
  const createStyleGenerator = (): StyleGenerator =>
    random.getBoolean(0.33)
      ? createHighlightGenerator(random, getLinePitch(lines))
      : createUnderlineGenerator(random, gap)
  const maxUnmarkedWordCount = random.pickItem([6, 30, 50, 90])
  const maxMarkedWordCount = random.pickItem([25, 50, 50, 120])
  const words = markableLines.flatMap(line => line.words)
  const labels: LabelledBox[] = []

  let generateStyle = createStyleGenerator()
  let startIndex = random.getInteger(0, maxUnmarkedWordCount)
  while (startIndex < words.length) {
    const wordCount = random.getBoolean()
      ? random.getInteger(1, 6)
      : random.getInteger(6, maxMarkedWordCount)
    const passage = new Set(words.slice(startIndex, startIndex + wordCount))
    for (const line of markableLines) {
      const markedWords = line.words.filter(word => passage.has(word))
      if (markedWords.length === 0) continue
      const box = addOvershoot(getBoundingBox(markedWords), line, random)
      const style = generateStyle()
      drawMark(context, box, line.isVertical, style, random)
      if (random.getBoolean(0.08)) drawMark(context, box, line.isVertical, generateStyle(), random)
      labels.push({ line, box, markClass: getMarkClass(style, gap) })
    }
    startIndex += wordCount + random.getInteger(1, maxUnmarkedWordCount)
    if (random.getBoolean(0.4)) generateStyle = createStyleGenerator()
  }
  return labels
}
