import type { CtcCandidate } from "./ctc"

/** Simplified text has a few rare characters outside GB 2312. Traditional text has about 30%. */
const MIN_TRADITIONAL_RATIO = 0.06
/** A less probable candidate is no alternative reading of the glyph. */
const MIN_FORM_PROBABILITY = 0.002
/** Higher, because a dot also separates the parts of a foreign name. */
const MIN_PUNCTUATION_PROBABILITY = 0.02

/** The Han characters of the standard repertoire of each script. */
const SIMPLIFIED_CHARACTERS = decodeCharacters("gb2312", [0xb0, 0xf7], [0xa1, 0xfe])
const TRADITIONAL_CHARACTERS = decodeCharacters("big5", [0xa4, 0xf9], [0x40, 0xfe])

export function isTraditionalChinese(text: string): boolean {
  const hanCharacters = text.match(/\p{Script=Han}/gu) ?? []
  const traditionalCount = hanCharacters.filter(isOnlyTraditional).length
  return traditionalCount > MIN_TRADITIONAL_RATIO * hanCharacters.length
}

/**
 * Removes the best of a time step's `candidates` if Traditional print would not have it and the
 * recognizer offers one that it would: the Traditional form, or centered punctuation for a dot.
 */
export function preferTraditional(candidates: CtcCandidate[]): CtcCandidate[] {
  const [best] = candidates
  const isOnlySimplified =
    SIMPLIFIED_CHARACTERS.has(best.text) && !TRADITIONAL_CHARACTERS.has(best.text)
  const alternative = candidates.find(({ text, probability }) =>
    best.text === "·"
      ? /[，。、]/.test(text) && probability >= MIN_PUNCTUATION_PROBABILITY
      : isOnlySimplified && isOnlyTraditional(text) && probability >= MIN_FORM_PROBABILITY
  )
  if (!alternative) return candidates
  // Traditional print centers its punctuation, so the dot's probability is that of the mark.
  const dotProbability = best.text === "·" ? best.probability : 0
  return [{ ...alternative, probability: alternative.probability + dotProbability }]
}

/** False for the two scripts' forms of one character, and for a rare variant form. */
export function isInSameRepertoire(first: string, second: string): boolean {
  return [SIMPLIFIED_CHARACTERS, TRADITIONAL_CHARACTERS].some(
    repertoire => repertoire.has(first) && repertoire.has(second)
  )
}

function isOnlyTraditional(character: string): boolean {
  return TRADITIONAL_CHARACTERS.has(character) && !SIMPLIFIED_CHARACTERS.has(character)
}

/** Returns the Han characters of the two-byte codes within the given inclusive byte ranges. */
function decodeCharacters(
  encoding: string,
  [firstLead, lastLead]: [number, number],
  [firstTrail, lastTrail]: [number, number]
): Set<string> {
  const bytes: number[] = []
  for (let lead = firstLead; lead <= lastLead; lead++) {
    for (let trail = firstTrail; trail <= lastTrail; trail++) bytes.push(lead, trail)
  }
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)).match(/\p{Script=Han}/gu))
}
