import type { HandwritingLanguage } from "@margent/shared"

import type { CtcCandidate } from "../../../language/ctc"
import { hasLetterOrDigit } from "../../../language/characterClasses"
import { straightenQuotes } from "../../../language/typography"
import { getSum } from "../../../statistics"

const ENGLISH_CHARACTERS = [..."abcdefghijklmnopqrstuvwxyz0123456789 .,;:!?'\"()&+=/%$£€#@<>—-"]
const CHINESE_CHARACTER = /^[\p{Script=Han}，。、；：？！“”（）《》「」…·]$/u
/** In a Chinese note, a shape that could be either is rather a Han character than a letter. */
const LATIN_WEIGHT_IN_CHINESE = 0.2

/**
 * Returns what `text` stands for in `language`: one UTF-16 code unit, the blank for a sign such as a
 * star or a tick, or undefined for a letter of another script.
 */
function mapCharacter(text: string, language: HandwritingLanguage): string | undefined {
  if (language !== "en" && text.length === 1 && CHINESE_CHARACTER.test(text)) return text
  // A stray dot or a stroke of another line makes the recognizer see an accent.
  const plainText = straightenQuotes(text)
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .replace("α", "a")
    .replace("ω", "w")
    .replace("–", "-")
    .replace("。", ".")
    .replace("、", ",")
  if (ENGLISH_CHARACTERS.includes(plainText.toLowerCase())) return plainText
  return hasLetterOrDigit(text) ? undefined : ""
}

/**
 * Returns one time step's `candidates` within the alphabet of `language`, the most probable first.
 * The forms of one letter are merged under the most probable one.
 */
export function restrictCandidates(
  candidates: readonly CtcCandidate[],
  language: HandwritingLanguage
): CtcCandidate[] {
  const candidatesByKey = new Map<string, CtcCandidate>()
  for (const candidate of candidates) {
    const text = mapCharacter(candidate.text, language)
    if (text === undefined) continue
    const weight = language === "zh" && /[a-z]/i.test(text) ? LATIN_WEIGHT_IN_CHINESE : 1
    const mergedCandidate = candidatesByKey.get(text.toLowerCase()) ?? { text, probability: 0 }
    mergedCandidate.probability += weight * candidate.probability
    candidatesByKey.set(text.toLowerCase(), mergedCandidate)
  }
  const allowedCandidates = [...candidatesByKey.values()]
  if (allowedCandidates.length === 0) return [{ text: "", probability: 1 }]
  // Renormalizing only halfway leaves a line in an excluded script with a low confidence.
  const divisor = Math.sqrt(getSum(allowedCandidates.map(({ probability }) => probability)))
  return allowedCandidates
    .map(({ text, probability }) => ({ text, probability: probability / divisor }))
    .sort((first, second) => second.probability - first.probability)
}
