import type { HandwritingLanguage } from "@margent/shared"

import type { CtcCandidate } from "../inference/ctc"
import { getSum } from "../statistics"

const ENGLISH_CHARACTER = /^[A-Za-z0-9 .,;:!?'"()&+=/%$£€#@<>—-]?$/
const CHINESE_CHARACTER = /^[\p{Script=Han}，。、；：？！“”（）《》「」…·]$/u

/** Returns what `text` stands for in `language`, or undefined for a sign that is not its text. */
function mapCharacter(text: string, language: HandwritingLanguage): string | undefined {
  if (language !== "en" && CHINESE_CHARACTER.test(text)) return text
  // A stray dot or a stroke of another line makes the recognizer see an accent.
  const plainText = text
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .replace(/[‘’]/, "'")
    .replace(/[“”]/, '"')
    .replace("–", "-")
    .replace("。", ".")
    .replace("、", ",")
  return ENGLISH_CHARACTER.test(plainText) ? plainText : undefined
}

/**
 * Returns one time step's `candidates` within the alphabet of `language`, normalized to a sum of
 * 1. The forms of one letter are merged under the most probable one.
 */
export function restrictCandidates(
  candidates: readonly CtcCandidate[],
  language: HandwritingLanguage
): CtcCandidate[] {
  const candidatesByKey = new Map<string, CtcCandidate>()
  for (const candidate of candidates) {
    const text = mapCharacter(candidate.text, language)
    if (text === undefined) continue
    const mergedCandidate = candidatesByKey.get(text.toLowerCase()) ?? { text, probability: 0 }
    mergedCandidate.probability += candidate.probability
    candidatesByKey.set(text.toLowerCase(), mergedCandidate)
  }
  const allowedCandidates = [...candidatesByKey.values()]
  if (allowedCandidates.length === 0) return [{ text: "", probability: 1 }]
  const sum = getSum(allowedCandidates.map(({ probability }) => probability))
  return allowedCandidates
    .map(({ text, probability }) => ({ text, probability: probability / Math.sqrt(sum) }))
    .sort((first, second) => second.probability - first.probability)
}
