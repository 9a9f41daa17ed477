import type { Language } from "@/lib/i18n/i18n"

/** Each matches a title that is one pair of marks, but not "《论语》与《孟子》". */
const WRAPPED_TITLE_PATTERNS = [/^《((?:[^《》]|《[^《》]*》)+)》$/, /^["“]([^"“”]+)["”]$/]

/** Removes the Chinese title marks or the quotes that the reader typed around all of `title`. */
export function unwrapTitle(title: string): string {
  const trimmedTitle = title.trim()
  const match = WRAPPED_TITLE_PATTERNS.map(pattern => pattern.exec(trimmedTitle)).find(Boolean)
  return match ? unwrapTitle(match[1]) : trimmedTitle
}

/** Returns `title` as a sentence in `language` cites it. In a catalog, write `{{title, quoted}}`. */
export function quoteTitle(title: string, language: Language): string {
  const bareTitle = unwrapTitle(title)
  if (language === "en") return `“${bareTitle}”`
  // A title inside a title takes single marks.
  return `《${bareTitle.replace(/《/g, "〈").replace(/》/g, "〉")}》`
}
