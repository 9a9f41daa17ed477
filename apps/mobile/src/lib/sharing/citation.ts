// A citation follows the language of the passage, which its recipient reads, and not that of the app.
import { quoteTitle, unwrapTitle } from "@/lib/books/titleMarks"
import { i18n } from "@/lib/i18n/i18n"
import { formatPageLabel } from "@/lib/notes/pageLabel"

import { detectLanguage, type Passage } from "./passage"

/** Quotation marks around such a text would be ambiguous. */
const UNQUOTABLE_PATTERN = /["“”„«»「」\n]/

interface CitationParts {
  title: string
  author: string | null
  page: string | null
}

/** Returns the parts of the citation, such as "《故乡》", "鲁迅" and "第76页". Null is a missing part. */
export function getCitationParts(passage: Passage): CitationParts {
  const lng = detectLanguage(passage.text)
  const pageKey = passage.lastPage === null ? "sharing.citation.page" : "sharing.citation.pages"
  return {
    title: lng === "zh" ? quoteTitle(passage.title, lng) : unwrapTitle(passage.title),
    author: passage.author,
    page: passage.page === null ? null : i18n.t(pageKey, { lng, page: formatPageLabel(passage) }),
  }
}

function formatCitation(passage: Passage): string {
  const { title, author, page } = getCitationParts(passage)
  const joinParts = (parts: (string | null)[], separator: string): string =>
    parts.filter(Boolean).join(separator)
  return detectLanguage(passage.text) === "zh"
    ? `——${joinParts([(author ?? "") + title, page], "，")}`
    : `— ${joinParts([author, title, page], ", ")}`
}

export function getThoughtLabel(thought: string): string {
  return i18n.t("sharing.thoughtLabel", { lng: detectLanguage(thought) })
}

/** Returns the passage, its citation and the thought for a message, without Markdown. */
export function formatPassageText(passage: Passage): string {
  const { text, thought } = passage
  const quotation = UNQUOTABLE_PATTERN.test(text) ? text : `“${text}”`
  const paragraphs = [quotation, formatCitation(passage)]
  if (thought !== "") {
    paragraphs.push(i18n.t("sharing.labeledThought", { lng: detectLanguage(thought), thought }))
  }
  return paragraphs.join("\n\n")
}
