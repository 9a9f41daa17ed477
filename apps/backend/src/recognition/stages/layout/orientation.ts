import {
  getLineLength,
  isVerticalLine,
  mapLineToImage,
  reverseLine,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { hasFullWidth, hasHan, hasLetterOrDigit } from "../../language/characterClasses"
import type { DecodedCharacter } from "../../language/ctc"
import type { RecognizerName } from "../../modelSet"
import type { TaskRunner } from "../../runtime/task"
import { getSum } from "../../statistics"
import { readLines } from "../reading/readLines"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.orientation

export interface Orientation {
  /** Clockwise quarter turns that make the photo upright. */
  quarterTurnCount: number
  /** Whether the upright page is set in vertical columns. */
  isVertical: boolean
  /** Whether most glyphs are Chinese or Japanese. */
  isFullWidth: boolean
}

interface Glyph extends DecodedCharacter {
  line: TextLine
}

/** Reads samples of the longest `lines` in both directions to find which way up the page lies. */
export async function findOrientation(
  image: RgbImage,
  lines: readonly TextLine[],
  runner: TaskRunner,
  recognizerName: RecognizerName = "fast"
): Promise<Orientation> {
  const samples = selectSamples(lines)
  if (samples.length === 0) return { quarterTurnCount: 0, isVertical: false, isFullWidth: false }

  const forwardGlyphs = await readGlyphs(image, samples, runner, recognizerName)
  const forwardScore = scoreReading(forwardGlyphs)
  const backwardGlyphs =
    forwardScore < thresholds.certainReadingScore
      ? await readGlyphs(image, samples.map(reverseLine), runner, recognizerName)
      : []
  const isBackward = scoreReading(backwardGlyphs) > forwardScore + thresholds.minScoreAdvantage
  const glyphs = isBackward ? backwardGlyphs : forwardGlyphs
  if (
    recognizerName === "fast" &&
    glyphs.filter(({ text }) => hasHan(text)).length > glyphs.length / 4 &&
    scoreReading(glyphs) < thresholds.maxKanaScore
  ) {
    return findOrientation(image, lines, runner, "accurate")
  }
  const isFullWidth = glyphs.filter(({ text }) => hasFullWidth(text)).length > glyphs.length / 2
  const isVertical = isFullWidth && (await isSetVertically(image, glyphs, runner))

  // Directions count clockwise quarter turns from rightward.
  const direction = (isVerticalLine(samples[0]) ? 1 : 0) + (isBackward ? 2 : 0)
  const uprightDirection = isVertical ? 1 : 0
  return { quarterTurnCount: (uprightDirection - direction + 4) % 4, isVertical, isFullWidth }
}

/** Returns the middle parts of the longest lines along the axis that most text follows. */
function selectSamples(lines: readonly TextLine[]): TextLine[] {
  const longLines = lines.filter(
    line => getLineLength(line) >= thresholds.sampleLength * line.height
  )
  const verticalLength = getSum(longLines.filter(isVerticalLine).map(getLineLength))
  const isMostlyVertical = verticalLength > getSum(longLines.map(getLineLength)) / 2
  return longLines
    .filter(line => isVerticalLine(line) === isMostlyVertical)
    .sort((first, second) => getLineLength(second) - getLineLength(first))
    .slice(0, thresholds.sampleCount)
    .map(line => {
      const start = (getLineLength(line) - thresholds.sampleLength * line.height) / 2
      return sliceLine(line, { start, end: start + thresholds.sampleLength * line.height })
    })
}

async function readGlyphs(
  image: RgbImage,
  lines: TextLine[],
  runner: TaskRunner,
  recognizerName: RecognizerName
): Promise<Glyph[]> {
  const readings = await readLines(image, lines, runner, { recognizerName })
  return readings.flatMap(({ characters }, index) =>
    characters
      .filter(({ text }) => hasLetterOrDigit(text))
      .map(character => ({ ...character, line: lines[index] }))
  )
}

/** Returns the mean confidence, lowered for a reading of few glyphs. */
function scoreReading(glyphs: Glyph[]): number {
  return getSum(glyphs.map(glyph => glyph.confidence)) / (glyphs.length + 1)
}

/**
 * The recognizer reads a vertical column as well as a horizontal line that lies on its side. Only
 * in a column do the glyphs stand across the line, so that each can also be read in that direction.
 */
async function isSetVertically(
  image: RgbImage,
  glyphs: Glyph[],
  runner: TaskRunner
): Promise<boolean> {
  const samples = glyphs
    .filter(({ text }) => hasHan(text))
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, thresholds.glyphSampleCount)
  const crossLines = samples.map(({ line, peakOffset }) => ({
    centerline: [0.5, -0.5].map(side =>
      mapLineToImage(line, { offset: peakOffset, depth: side * line.height })
    ),
    height: line.height,
  }))
  const readings = await readLines(image, crossLines, runner)
  const matches = readings.filter(({ characters }, index) =>
    characters.some(({ text }) => text === samples[index].text)
  )
  return matches.length > thresholds.minGlyphMatchRatio * samples.length
}
