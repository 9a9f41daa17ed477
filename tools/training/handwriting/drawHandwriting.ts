import {
  createEnglishText,
  JAPANESE_CHARACTERS,
  pickHanCharacter,
  SIMPLIFIED_CHARACTERS,
} from "./randomText"
import { getJitter, type Scene, type SpanRenderer } from "./scene"

/** Returns a renderer of random parts of one photographed line. */
export function createPhotographRenderer(scene: Scene): SpanRenderer {
  const { context, random, photographedLines } = scene
  const line = random.pickItem(photographedLines)
  const height = random.getFloat(36, 72)
  const xScale = (height / line.height) * random.getFloat(0.75, 1.25)
  const slant = getJitter(random, 0.12)
  // A second, shifted copy imitates a pen that is thick for the size of the writing.
  const penGrowth = random.getBoolean(0.35) ? random.getFloat(0.3, 1.3) : 0

  return width => {
    const sourceWidth = Math.min(width / xScale, line.width)
    const sourceLeft = random.getFloat(0, line.width - sourceWidth)
    const drawnWidth = sourceWidth * xScale
    context.transform(1, 0, slant, 1, 0, 0)
    for (const shift of new Set([0, penGrowth])) {
      const source = [sourceLeft, 0, sourceWidth, line.height] as const
      context.drawImage(line, ...source, shift, shift - height / 2, drawnWidth, height)
    }
    return drawnWidth
  }
}

/** Returns a renderer of a handwriting typeface in which no two glyphs are alike. */
export function createTypefaceRenderer(scene: Scene, isChinese: boolean): SpanRenderer {
  const { context, random, typefaces } = scene
  const isJapanese = isChinese && random.getBoolean(0.3)
  const hanFamilies = isJapanese ? typefaces.japaneseHandwriting : typefaces.chineseHandwriting
  const hanCharacters = isJapanese ? JAPANESE_CHARACTERS : SIMPLIFIED_CHARACTERS
  const family = random.pickItem(isChinese ? hanFamilies : typefaces.latinHandwriting)
  const fontSize = 2 * random.getInteger(15, 27)
  const baseline = (isChinese ? 0.33 : 0.22) * fontSize
  const distortion = random.getFloat(isJapanese ? 0.06 : 0, 0.1)
  const rise = isChinese ? random.getFloat(-0.2, 0.03) : 0
  const jitter = (): number => getJitter(random, distortion)
  const createToken = (): string =>
    isChinese ? pickHanCharacter(random, hanCharacters) : `${createEnglishText(random, 1)} `

  return width => {
    context.font = `${fontSize}px "${family}"`
    let x = 0
    while (x < width) {
      for (const character of createToken()) {
        context.save()
        context.transform(1 + jitter(), rise + jitter(), jitter(), 1 + jitter(), x, 20 * jitter())
        context.fillText(character, 0, baseline)
        context.restore()
        x += context.measureText(character).width * (1 - distortion + jitter())
      }
    }
    return x
  }
}
