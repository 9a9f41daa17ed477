import { getSpanCenter, isCenteredIn, type LineSpan } from "../../../geometry/coordinates"
import type { RecognizedCharacter } from "../../../language/ctc"
import { findRuns, getMedian } from "../../../statistics"
import type { InkShape, LineInk } from "../../page"
import { PRINT_THRESHOLDS } from "./thresholds"

const thresholds = PRINT_THRESHOLDS.inkPunctuation

export type MarkKind = keyof typeof thresholds.shapeRanges

/** A punctuation mark or a superscript, as its ink shows it. */
export interface InkMark extends LineSpan {
  kind: MarkKind
  /** Quotation marks are straight here, and a superscript is empty. */
  text: string
  shapes: InkShape[]
}

/** The marks between two glyphs. Its span is the whole gap, and infinite at an end of the line. */
export interface MarkCluster extends LineSpan {
  marks: InkMark[]
}

const LATIN_KINDS: MarkKind[] = ["dot", "comma", "quote", "superscript", "dash", "bullet"]
/** The strokes of Han characters resemble the other kinds. */
const CHINESE_KINDS: MarkKind[] = ["dot", "middleDot", "superscript", "dash"]

/** Finds the marks that their size and height tell apart, which the recognizers often confuse. */
export function findMarkClusters(
  ink: LineInk,
  characters: readonly RecognizedCharacter[],
  isChinese: boolean
): MarkCluster[] {
  const { letterHeight } = ink
  const entries = classifyShapes(ink, characters, isChinese ? CHINESE_KINDS : LATIN_KINDS)
  return findRuns(entries.map(({ kind }) => kind !== undefined)).map(({ start, end }) => {
    const groups: Pick<InkMark, "kind" | "shapes">[] = []
    for (const { shape, kind } of entries.slice(start, end)) {
      const group = groups.at(-1)
      if (group && group.kind === kind && isSameMark(group, shape, letterHeight))
        group.shapes.push(shape)
      else if (kind) groups.push({ kind, shapes: [shape] })
    }
    return {
      start: Math.max(...entries.slice(0, start).map(({ shape }) => shape.end)),
      end: entries.at(end)?.shape.start ?? Infinity,
      marks: groups.map(group => ({
        ...group,
        start: group.shapes[0].start,
        end: group.shapes[group.shapes.length - 1].end,
        text: getMarkText(group, letterHeight, isChinese),
      })),
    }
  })
}

/** Returns the marks with their kind and the glyphs without one. Other shapes are left out. */
function classifyShapes(
  ink: LineInk,
  characters: readonly RecognizedCharacter[],
  kinds: MarkKind[]
): { shape: InkShape; kind?: MarkKind }[] {
  const shapes = mergeRaisedFragments(ink.shapes)
  const isDark = (shape: InkShape): boolean =>
    shape.density >= thresholds.minDensityRatio * ink.density
  const glyphs = shapes.filter(shape => isGlyph(shape) && isDark(shape))
  const isNear = (digit: LineSpan, { start, end }: LineSpan): boolean => {
    const tolerance = thresholds.maxDigitDistance * ink.letterHeight
    return isCenteredIn(digit, { start: start - tolerance, end: end + tolerance })
  }
  // Only a part of a small, thin digit may be dark enough to be a shape.
  const raisedDigits = characters.filter(
    character =>
      /\p{N}/u.test(character.text) &&
      !shapes.some(shape => isOnBaseline(shape) && isNear(character, shape))
  )
  return shapes.flatMap(shape => {
    const isRaisedDigit =
      isRaised(shape) &&
      shape.top > thresholds.minRaisedDigitTop &&
      raisedDigits.some(digit => isNear(digit, shape)) &&
      // The upper part of a broken digit has its lower part below it.
      !shapes.some(other => !isRaised(other) && other.top > 0 && isCenteredIn(shape, other))
    const kind = isRaisedDigit
      ? "superscript"
      : kinds.find(other => isOfKind(shape, other) && isDark(shape))
    if (kind && !isPartOfGlyph(shape, glyphs)) return { shape, kind }
    return glyphs.includes(shape) ? { shape } : []
  })
}

/** False for a period or a comma. */
export function isOnBaseline(shape: InkShape): boolean {
  return (
    !isRaised(shape) &&
    (isGlyph(shape) || shape.top - shape.bottom > thresholds.shapeRanges.comma.height[1])
  )
}

export function isRaised({ bottom }: InkShape): boolean {
  return bottom >= thresholds.shapeRanges.superscript.bottom[0]
}

/** The hairlines of a superscript break, which leaves fragments above each other. */
function mergeRaisedFragments(shapes: InkShape[]): InkShape[] {
  const merged: InkShape[] = []
  for (const shape of shapes) {
    const last = merged.at(-1)
    if (
      last &&
      isRaised(last) &&
      isRaised(shape) &&
      (isCenteredIn(shape, last) || isCenteredIn(last, shape))
    ) {
      last.end = Math.max(last.end, shape.end)
      last.width = Math.max(last.width, shape.width)
      last.top = Math.max(last.top, shape.top)
      last.bottom = Math.min(last.bottom, shape.bottom)
      last.density = Math.max(last.density, shape.density)
    } else {
      merged.push({ ...shape })
    }
  }
  return merged
}

/** Whether `shape` crosses the middle of the small letters, or is the upper part of ; ! or ?. */
function isGlyph({ top, bottom }: InkShape): boolean {
  return top > thresholds.glyphZone.bottom && bottom < thresholds.glyphZone.top
}

function isOfKind({ width, top, bottom }: InkShape, kind: MarkKind): boolean {
  const ranges = thresholds.shapeRanges[kind]
  const isWithin = (value: number, [min, max]: number[]): boolean => min <= value && value <= max
  return (
    isWithin(width, ranges.width) &&
    isWithin(top - bottom, ranges.height) &&
    isWithin(bottom, ranges.bottom) &&
    isWithin(top, ranges.top)
  )
}

/** True for an accent, the dot of an i or of a question mark, and a stroke of a Han character. */
function isPartOfGlyph(shape: InkShape, glyphs: InkShape[]): boolean {
  const center = getSpanCenter(shape)
  return glyphs.some(glyph => glyph !== shape && glyph.start < center && center < glyph.end)
}

function isSameMark(
  { kind, shapes }: Pick<InkMark, "kind" | "shapes">,
  next: InkShape,
  letterHeight: number
): boolean {
  const gap = (next.start - shapes[shapes.length - 1].end) / letterHeight
  if (kind === "dot" || kind === "middleDot") return gap < thresholds.maxEllipsisGap
  if (kind === "superscript") return gap < thresholds.maxSuperscriptGap
  if (kind === "dash")
    return gap < thresholds.maxDashGap && shapes[0].width < thresholds.minChineseDashWidth
  return gap < thresholds.maxStrokeGap
}

function getMarkText(
  { kind, shapes }: Pick<InkMark, "kind" | "shapes">,
  letterHeight: number,
  isChinese: boolean
): string {
  const width = (shapes[shapes.length - 1].end - shapes[0].start) / letterHeight
  const gaps = shapes
    .slice(1)
    .map((shape, index) => (shape.start - shapes[index].end) / letterHeight)
  switch (kind) {
    case "dot":
    case "middleDot":
      return isChinese ? "…".repeat(shapes.length / 3) : getDotsText(gaps)
    case "comma":
      return ","
    case "quote":
      return getQuotesText(shapes, gaps)
    case "dash":
      if (isChinese) return width < thresholds.minChineseDashWidth ? "" : "——"
      if (width < thresholds.minEnDashWidth) return "-"
      return width < thresholds.minEmDashWidth ? "–" : "—"
    case "bullet":
      return "•"
    case "superscript":
      return ""
  }
}

function getDotsText(gaps: number[]): string {
  if (getMedian(gaps) > thresholds.maxClosedEllipsisGap) return `.${" .".repeat(gaps.length)}`
  return ".".repeat(gaps.length + 1).replace(/\.{3}$/, "…")
}

/** Three strokes are a quotation inside a quotation. The nearer two form the double mark. */
function getQuotesText(shapes: InkShape[], gaps: number[]): string {
  const strokes = shapes
    .map(({ width }) => (width < thresholds.minDoubleWidth ? "'" : '"'))
    .join("")
  return strokes === "'''" && gaps[0] > gaps[1] ? `'"` : strokes.replace("''", '"')
}
