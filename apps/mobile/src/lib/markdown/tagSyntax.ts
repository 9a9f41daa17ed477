/** Obsidian accepts letters, digits, "_", "-", "/" and emoji, which U+200D joins to sequences. */
const REJECTED_CHARACTER_PATTERN =
  /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u200d\s_/-]/gu

const DASH_PATTERN = /\p{Dash}/gu

/** Whether `normalizeTag` removes a visible character from `text`. */
export function hasRejectedSymbol(text: string): boolean {
  const visibleText = text.replace(DASH_PATTERN, "-").replace(/\p{C}/gu, "")
  return visibleText.search(REJECTED_CHARACTER_PATTERN) >= 0
}

/** Returns `text` as an Obsidian tag without "#", or "" if it has no accepted character. */
export function normalizeTag(text: string): string {
  // NFKC turns the full-width letters and digits of Chinese keyboards into ASCII.
  const acceptedText = text
    .normalize("NFKC")
    .replace(DASH_PATTERN, "-")
    .replace(REJECTED_CHARACTER_PATTERN, "")
  const levels = acceptedText.split("/").map(level => level.trim().replace(/\s+/g, "-"))
  return levels.filter(Boolean).join("/").normalize("NFC")
}
