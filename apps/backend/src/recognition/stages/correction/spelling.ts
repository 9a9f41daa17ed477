import { getSpanCenter } from "../../geometry/coordinates"
import { joinFirstCodeUnits } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { isKnownWord } from "../../language/lexicon"
import { getMedian } from "../../statistics"
import type { InkShape, LineInk } from "../page"
import { isOnBaseline } from "../reading/print/inkPunctuation"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.spelling

/** A superscript that does not follow a variable, a unit or the base 10, with the space before it. */
const NOTE_NUMBER =
  /(?<!(?:^|[^\p{L}\d’'.,])(?:10|[b-zB-HJ-Z]|mc)|[\d ](?:[kcm]?m|ft)|[⁰¹²³⁴-⁹]) ?[⁰¹²³⁴-⁹](?:\d?[⁰¹²³⁴-⁹])*/gu
/** Too faint to be measured as raised, but no other number follows a word like this. */
const ATTACHED_NUMBER = /(?<=\p{Ll}{5}[.,;]|\p{Ll}[.,]["”])\d{1,3}(?= |$)/gu
const GREEK_BY_LOOKALIKE: Record<string, string> = {
  a: "α", á: "ά", à: "ἀ", é: "έ", i: "ι", í: "ί", k: "κ", o: "ο", ó: "ό", p: "ρ", y: "γ", e: "ε", t: "τ",
  s: "ς", c: "ς", ç: "ς", u: "υ", ú: "ύ", ū: "ῦ", ũ: "ῦ", v: "ν", x: "χ", µ: "μ",
} // prettier-ignore
const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  I: "1",
  i: "1",
  l: "1",
  ı: "1",
  o: "0",
  O: "0",
}

type Replace = (match: RecognizedCharacter[], text: string) => RecognizedCharacter[]

/** Like `String.replace` with a global `pattern`, on the characters of a line. */
export function replaceMatches(
  characters: RecognizedCharacter[],
  pattern: RegExp,
  replace: Replace
): RecognizedCharacter[] {
  return [...joinFirstCodeUnits(characters).matchAll(pattern)].reduceRight(
    (result, { 0: text, index }) =>
      result.toSpliced(
        index,
        text.length,
        ...replace(characters.slice(index, index + text.length), text)
      ),
    characters
  )
}

/** Corrects what the recognizers misread with confidence, and leaves out note numbers. */
export function correctSpelling(
  characters: RecognizedCharacter[],
  ink: LineInk
): RecognizedCharacter[] {
  const corrections = [
    restoreOldStyleNumerals,
    removeNoteNumbers,
    flagRaisedDigits,
    restorePeriods,
    removeRepeatedApostrophes,
    restoreContractions,
    restoreLigatures,
    restoreGreek,
    restoreItalicH,
  ]
  return corrections.reduce((result, correct) => correct(result, ink), characters)
}

function removeNoteNumbers(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  return [NOTE_NUMBER, ATTACHED_NUMBER].reduce(
    (result, pattern) => replaceMatches(result, pattern, () => []),
    characters
  )
}

/** A last digit over raised ink may be a note number that was too broken to be measured as one. */
function flagRaisedDigits(
  characters: RecognizedCharacter[],
  { shapes, letterHeight }: LineInk
): RecognizedCharacter[] {
  const isRaised = (shape: InkShape): boolean => shape.bottom >= thresholds.minRaisedBottom
  return replaceMatches(characters, /(?<=\S)\d(?= |$)/g, ([digit]) => {
    const maxStart = getSpanCenter(digit) + thresholds.maxDigitInkDistance * letterHeight
    const wordShapes = shapes.filter(shape => shape.start < maxStart && shape.top > 0)
    const getEnd = (parts: InkShape[]): number => Math.max(...parts.map(part => part.end))
    const overhang =
      getEnd(wordShapes.filter(shape => isRaised(shape) && shape.bottom < 1)) -
      getEnd(wordShapes.filter(shape => !isRaised(shape)))
    const mayBeRaised = overhang > thresholds.minRaisedOverhang * letterHeight
    return [
      mayBeRaised
        ? { ...digit, confidence: 0.5, candidates: [{ text: "", probability: 0.5 }] }
        : digit,
    ]
  })
}

/** An old-style 1 looks like a small capital I, and 0 like an o. */
function restoreOldStyleNumerals(
  characters: RecognizedCharacter[],
  ink: LineInk
): RecognizedCharacter[] {
  const isSmall = (character: RecognizedCharacter): boolean =>
    ink.shapes.length > 0 &&
    ink.shapes.every(
      ({ start, end, top }) =>
        end < character.start || start > character.end || top < thresholds.maxOldStyleHeight
    )
  // A small I beside capitals is a small capital.
  const pattern =
    /(?<![\p{L}\d]|\p{Lu}{3} )[\dIilıoO]+(?:[.,][\dIilıoO]+)*(?![\p{L}\d’']| \p{Lu}{3})/gu
  const digits = replaceMatches(characters, pattern, (match, text) => {
    const ones = match.filter(character => DIGIT_BY_LOOKALIKE[character.text] === "1")
    const hasDigit = /\d/.test(text) && !/^O\d$/.test(text)
    const mayBePronoun = text === "I" && !/\d/.test(joinFirstCodeUnits(characters))
    const isNumber = ones.every(isSmall) && (hasDigit || ones.length > 0) && !mayBePronoun
    return isNumber ? substituteTexts(match, DIGIT_BY_LOOKALIKE) : match
  })
  // A narrow 1 in a cell as wide as any digit seems to have a space beside it.
  return replaceMatches(digits, /(?<=1) (?=\d)|(?<=\d) (?=1)/g, ([space]) => {
    const index = digits.indexOf(space)
    const [left, right] = [index - 1, index + 1].map(other => findGlyphShape(digits[other], ink))
    const advance = left && right ? getSpanCenter(right) - getSpanCenter(left) : Infinity
    return advance < thresholds.maxDigitAdvance * ink.letterHeight ? [] : [space]
  })
}

/** A blurred period is often read as a comma, which rarely stands before a capital other than I. */
function restorePeriods(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  return replaceMatches(characters, /(?<=\p{Ll}),(?= \p{Lu}\p{Ll})/gu, ([comma]) => {
    const mayBePeriod = comma.candidates?.some(
      ({ text, probability }) => text === "." && probability >= thresholds.minPeriodProbability
    )
    return [mayBePeriod ? { ...comma, text: "." } : comma]
  })
}

/** A recognizer that is unsure of an apostrophe's form can emit both forms. */
function removeRepeatedApostrophes(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  return replaceMatches(characters, /(?<=\p{L}['’])['’](?=\p{L})/gu, () => [])
}

/** The narrow letters of "I’ll" are read as a digit, or merge into one. */
function restoreContractions(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  const doubled = replaceMatches(characters, /(?<=\p{L}['’])l(?!\p{L})/gu, ([letter]) => [
    letter,
    { ...letter },
  ])
  return replaceMatches(doubled, /\b[1l](?=['’](?:ll|m|d|ve)\b)/g, match =>
    substituteTexts(match, { 1: "I", l: "I" })
  )
}

/** The recognizers also emit a half of œ as a letter of its own, or both halves. */
function restoreLigatures(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  const pattern = /o?œe?|(?<=\b(?:[bcmnsv]|ch)?)oe(?=u[rfdx]|uvre|u\b|il\b)/gi
  return replaceMatches(characters, pattern, (match, text) => [
    {
      text: /^[OŒ]/.test(text) ? "Œ" : "œ",
      confidence: 1,
      start: match[0].start,
      end: match[match.length - 1].end,
    },
  ])
}

function restoreGreek(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  return replaceMatches(characters, /\p{L}{4,}/gu, (word, text) => {
    if (!/\p{Script=Greek}/u.test(text) || /^[^a-z][a-z]+$|\p{Script=Han}/iu.test(text)) return word
    return word.map(letter => ({ ...letter, text: GREEK_BY_LOOKALIKE[letter.text] ?? letter.text }))
  })
}

/** The h of an old-style italic curves inward like a b. A real b leaves h no probability. */
function restoreItalicH(characters: RecognizedCharacter[], ink: LineInk): RecognizedCharacter[] {
  return replaceMatches(characters, /\p{L}*b\p{L}*/gu, (word, text) => {
    if (!isItalic(word[0], ink)) return word
    const corrected = word.map(letter => {
      const mayBeH = letter.candidates?.some(
        other => other.text === "h" && other.probability >= thresholds.minItalicHProbability
      )
      if (letter.text !== "b" || !mayBeH) return letter
      const confidence = isKnownWord(text) ? thresholds.italicHConfidence : 1
      return {
        ...letter,
        text: "h",
        confidence,
        candidates: [{ text: "b", probability: 1 - confidence }],
      }
    })
    return isKnownWord(joinFirstCodeUnits(corrected)) ? corrected : word
  })
}

function isItalic({ start }: RecognizedCharacter, { shapes, letterHeight }: LineInk): boolean {
  const nearShapes = shapes.filter(
    shape =>
      isOnBaseline(shape) && Math.abs(shape.start - start) < thresholds.slantRadius * letterHeight
  )
  return getMedian(nearShapes.map(shape => shape.slant)) >= thresholds.minItalicSlant
}

function substituteTexts(
  characters: RecognizedCharacter[],
  substitutes: Record<string, string>
): RecognizedCharacter[] {
  return characters.map(character => {
    const text = substitutes[character.text]
    return text ? { ...character, text, confidence: 1, candidates: [] } : character
  })
}

/** Returns the shape on the baseline that is nearest to `character`. */
function findGlyphShape(character: RecognizedCharacter, { shapes }: LineInk): InkShape | undefined {
  const getDistance = (shape: InkShape): number =>
    Math.abs(getSpanCenter(shape) - getSpanCenter(character))
  return shapes
    .filter(isOnBaseline)
    .reduce<InkShape | undefined>(
      (nearest, shape) => (nearest && getDistance(nearest) <= getDistance(shape) ? nearest : shape),
      undefined
    )
}
