import { type Book, books } from "@/lib/database/schema"
import { defineFields, type EditOrder } from "@/lib/edits/fields"
import { pickColumns } from "@/lib/edits/mergeFields"

const COVER_COLUMNS = ["coverKind", "presetCoverId", "customCoverUri"] as const
export type CoverColumns = Pick<Book, (typeof COVER_COLUMNS)[number]>

/** A preset replaces a cover photo only if the reader chose it in place of that photo. */
function mergeCover(stored: Book, incoming: Book, order: EditOrder): Partial<Book> {
  const isSameKind = stored.coverKind === incoming.coverKind
  const isPreferred = isSameKind ? order === "probablyNewer" : incoming.coverKind === "custom"
  return order === "newer" || isPreferred ? pickColumns(incoming, COVER_COLUMNS) : {}
}

export const BOOK_FIELDS = defineFields(
  books,
  [{ columns: [...COVER_COLUMNS], merge: mergeCover }],
  ["id", "vaultFileId", "editIds", "createdAt", "updatedAt"]
)
