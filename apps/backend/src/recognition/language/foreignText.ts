const ENGLISH_WORDS = /(?<!\p{L})(the|and|of|to|that|is|was|it|with|for|he|she|you|not)(?!\p{L})/giu
/** French, German, Spanish and Italian. */
const FOREIGN_WORDS =
  /(?<!\p{L})(les?|la|des?|du|et|que|une?|est|il|elle|pas|der|die|das|den|und|ist|nicht|eine?|zu|el|los|y|che|di)(?!\p{L})/giu

/** Whether `text` is in a language with Latin letters to which the English lexicon does not apply. */
export function isForeignText(text: string): boolean {
  const [foreignCount, englishCount] = [FOREIGN_WORDS, ENGLISH_WORDS].map(
    pattern => text.match(pattern)?.length ?? 0
  )
  return foreignCount > englishCount + 1
}

export function isGermanText(text: string): boolean {
  return (
    /\b(der|die|das|und|ist|nicht|ich)\b/i.test(text) && (text.includes("„") || isForeignText(text))
  )
}
