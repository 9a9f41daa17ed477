import { type Book, books } from "@/lib/database/schema"
import { defineFields } from "@/lib/edits/fields"

const COVER_COLUMNS = ["coverKind", "presetCoverId", "customCoverUri"] as const
export type CoverColumns = Pick<Book, (typeof COVER_COLUMNS)[number]>

export const BOOK_FIELDS = defineFields(
  books,
  [
    // A preset replaces a cover photo only if the reader chose it in place of that photo.
    { columns: [...COVER_COLUMNS], getPriority: book => Number(book.coverKind === "custom") },
    { columns: ["directoryFileName"], isReaderValue: () => false },
  ],
  ["id", "vaultFileId", "editIds", "createdAt", "updatedAt"]
)
