import { getBook } from "@/lib/books/repository"
import { i18n } from "@/lib/i18n/i18n"
import { describePage } from "@/lib/notes/describePage"
import { getNotes } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import type { RestoreSummary } from "./commitRestore"
import type { OverruledValue } from "./overruledValues"

const MAX_LIST_LENGTH = 8

function getTitle(database: Database, bookId: string): string {
  return getBook(database, bookId)?.title ?? ""
}

/** Returns "" for no items. */
function formatList<Item>(
  heading: string,
  items: Item[],
  describeItem: (item: Item) => string
): string {
  if (items.length === 0) return ""
  const lines = items.slice(0, MAX_LIST_LENGTH).map(describeItem)
  const hiddenCount = items.length - lines.length
  if (hiddenCount > 0) lines.push(i18n.t("backup.summary.more", { hiddenCount }))
  return [heading, ...lines.map(line => `• ${line}`)].join("\n")
}

/** Names the books, because only their lists mark the notes. */
function describeConflicts(database: Database, noteIds: string[]): string {
  const bookIds = [...new Set(getNotes(database, noteIds).map(note => note.bookId))]
  const heading = i18n.t("backup.summary.conflicts", { count: noteIds.length })
  return formatList(heading, bookIds, bookId => getTitle(database, bookId))
}

function describeOverruledValue(
  database: Database,
  { field, incoming, merged }: OverruledValue
): string {
  switch (field) {
    case "title":
    case "author":
      return i18n.t(`backup.summary.overruled.${field}`, {
        title: merged.title,
        value: incoming[field] ?? "",
      })
    case "cover":
      return i18n.t("backup.summary.overruled.cover", { title: merged.title })
    case "page":
    case "book":
      return i18n.t(`backup.summary.overruled.${field}`, {
        title: getTitle(database, merged.bookId),
        page: describePage(merged, i18n.t),
        value:
          field === "page" ? describePage(incoming, i18n.t) : getTitle(database, incoming.bookId),
      })
  }
}

/** Returns "" if the backup had nothing new. */
export function describeRestore(
  database: Database,
  { conflictNoteIds, overruledValues, ...counts }: RestoreSummary
): string {
  const countLines = (Object.keys(counts) as (keyof typeof counts)[])
    .filter(key => counts[key] > 0)
    .map(key => i18n.t(`backup.summary.${key}`, { count: counts[key] }))
  const paragraphs = [
    countLines.join("\n"),
    describeConflicts(database, conflictNoteIds),
    formatList(i18n.t("backup.summary.overruled.heading"), overruledValues, value =>
      describeOverruledValue(database, value)
    ),
  ]
  return paragraphs.filter(paragraph => paragraph !== "").join("\n\n")
}
