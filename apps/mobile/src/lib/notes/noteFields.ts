import { type Note, noteImages, notes } from "@/lib/database/schema"
import { defineFields, type Field } from "@/lib/edits/fields"
import { mergeTags } from "@/lib/tags/parseTags"

import { BLOCK_KINDS } from "./blockColumns"
import { defineBlockFields } from "./blockFields"
import { EXPORT_STATE_COLUMNS } from "./exportState"

const PRIORITY_BY_PAGE_SOURCE = { sequence: 0, photo: 1, typed: 2 }

/** A star is no activity on its book. Where both phones changed it, the note stays starred. */
export const STAR_FIELD: Field<Note> = {
  columns: ["isStarred"],
  getValue: note => note.isStarred || null,
  isReaderValue: () => false,
  getPriority: note => Number(note.isStarred),
}

export const NOTE_FIELDS = defineFields(
  notes,
  [
    ...BLOCK_KINDS.flatMap(defineBlockFields),
    {
      columns: ["page", "lastPage", "pageSource"],
      isReaderValue: note => note.pageSource === "typed",
      getPriority: note => PRIORITY_BY_PAGE_SOURCE[note.pageSource ?? "sequence"],
    },
    STAR_FIELD,
    { columns: ["isPageRemoved"], getValue: note => note.isPageRemoved || null },
    {
      columns: ["isJoinDeclined"],
      getValue: note => note.isJoinDeclined || null,
      isReaderValue: () => false,
    },
    {
      columns: ["tags"],
      getValue: ({ tags }) => (tags.length === 0 ? null : tags),
      merge: (stored, { tags }, order) => ({
        tags: order === "newer" ? tags : mergeTags(stored.tags, tags),
      }),
    },
  ],
  [
    "id",
    "searchText",
    ...EXPORT_STATE_COLUMNS,
    "editIds",
    "mergedNotes",
    "removedImageKeys",
    "createdAt",
    "updatedAt",
  ]
)

export const BOOK_ID_FIELDS = NOTE_FIELDS.filter(field => field.columns.includes("bookId"))

export const IMAGE_FIELDS = defineFields(
  noteImages,
  [
    {
      columns: [
        "localUri",
        "width",
        "height",
        "maskUri",
        "detectedBoxes",
        "maskSelection",
        "quarterTurnCount",
        "isSplitRequested",
        "splitId",
        "splitParts",
      ],
      // A file never changes, so a rotation or another area has a new path.
      getValue: image => [
        image.localUri,
        image.maskUri,
        image.detectedBoxes.length,
        image.splitParts,
      ],
      isReaderValue: image => image.maskUri !== null,
    },
  ],
  ["id", "noteId", "order", "originalId", "editIds"]
)
