const LINE_END_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g
/** Invisible, and a NUL makes other programs treat the vault file as binary. */
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f\x7f\ufeff]/g

/** Returns `text` with LF line ends, without control characters or surrounding white space. */
export function normalizeText(text: string): string {
  return text.replace(LINE_END_PATTERN, "\n").replace(CONTROL_CHARACTER_PATTERN, "").trim()
}
