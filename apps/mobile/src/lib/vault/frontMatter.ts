import type { MarkdownBook } from "@/lib/markdown/formatBookMarkdown"

/** JSON leaves these unescaped, but YAML forbids them or reads them as line breaks. */
const UNPRINTABLE_PATTERN = /[\x7f-\x9f\u2028\u2029\ufeff\ufffe\uffff]/g
const LONE_SURROGATE_PATTERN = /\p{Cs}/gu

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`
}

/** Always quotes, so that a title such as "1984", "No" or "S/Z: An Essay" stays a string. */
function formatYamlString(text: string): string {
  const json = JSON.stringify(text.replace(LONE_SURROGATE_PATTERN, "\ufffd"))
  return json.replace(UNPRINTABLE_PATTERN, escapeCharacter)
}

/** Returns the first lines of a book's file in the vault directory. */
export function formatFrontMatter({ title, author }: MarkdownBook): string {
  const authorLine = author ? `author: ${formatYamlString(author)}\n` : ""
  return `---\ntitle: ${formatYamlString(title)}\n${authorLine}---\n`
}
