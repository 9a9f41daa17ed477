import { findWords } from "@margent/shared"

import type { Book, Note } from "@/lib/database/schema"
import type { Language } from "@/lib/i18n/i18n"
import { normalizeText } from "@/lib/markdown/normalizeText"
import { convertToPlainText } from "@/lib/markdown/plainText"
import type { PageRange } from "@/lib/notes/pageLabel"
import { findParagraphs } from "@/lib/notes/textSections"

/** What leaves the phone, as plain text. */
export interface Passage extends PageRange, Pick<Book, "title" | "author"> {
  /** A blank line separates two passages, and a line end two lines of verse. */
  text: string
  /** Empty unless the reader includes it. */
  thought: string
}

export interface PassageOptions {
  /** An index into `listPassageTexts`, or null for all of them. */
  passageIndex: number | null
  includesThought: boolean
}

const HAN_PATTERN = /\p{Script=Han}/gu
const KANA_PATTERN = /[\u3041-\u3096\u30a1-\u30fa]/

/** Returns "zh" for text that is mostly Chinese. It selects the form of the citation. */
export function detectLanguage(text: string): Language {
  const hanCount = text.match(HAN_PATTERN)?.length ?? 0
  return hanCount > findWords(text).length / 2 && !KANA_PATTERN.test(text) ? "zh" : "en"
}

/** Prefers unsaved text, which is what the editor shows. */
export function listPassageTexts({ excerptDraft, excerptText }: Note): string[] {
  const text = normalizeText(excerptDraft ?? excerptText)
  return findParagraphs(text).map(({ start, end }) => text.slice(start, end))
}

export function getPlainThought({ thoughtDraft, thoughtText }: Note): string {
  return convertToPlainText(thoughtDraft ?? thoughtText)
}

export function createPassage(
  { title, author }: Book,
  note: Note,
  { passageIndex, includesThought }: PassageOptions
): Passage {
  const texts = listPassageTexts(note).filter(
    (_, index) => passageIndex === null || index === passageIndex
  )
  const thought = includesThought ? getPlainThought(note) : ""
  const { page, lastPage } = note
  return { text: texts.join("\n\n"), thought, title, author, page, lastPage }
}
