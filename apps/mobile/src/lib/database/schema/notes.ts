import { sql } from "drizzle-orm"
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { z } from "zod"

import { books } from "./books"
import { defineFlag, defineJson, editIdsSchema, timestampSchema } from "./columns"
import { recognitionSchema } from "./recognitions"

const BLOCK_STATUSES = ["pending", "processing", "done", "failed", "skipped"] as const
export type BlockStatus = (typeof BLOCK_STATUSES)[number]

/** Typed by the reader, the previous page plus 1, or printed in the photo. */
export const PAGE_SOURCES = ["typed", "sequence", "photo"] as const
export type PageSource = (typeof PAGE_SOURCES)[number]

const defineStringList = (name: string) =>
  defineJson(name, z.array(z.string().min(1)))
    .notNull()
    .default([])

const defineRecognitions = (name: string) =>
  defineJson(name, z.array(recognitionSchema)).notNull().default([])

/** What `normalizeText` removes or trims, as the ranges of a GLOB character class. */
const BLANK_CHARACTER_RANGES =
  "\x01- \x7f\x85\xa0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff"
const BLANK_CODE_POINTS = [...BLANK_CHARACTER_RANGES].map(character => character.codePointAt(0))

/**
 * The note was never appended, has text or a draft, and has no empty block that failed. SQLite
 * uses the partial index only for a query that has the same condition, without parameters.
 */
export const IS_APPENDABLE_NOTE = sql.raw(
  [
    "last_exported_at is null",
    "(excerpt_status <> 'failed' or excerpt_text <> '')",
    "(thought_status <> 'failed' or thought_text <> '')",
    `(coalesce(excerpt_draft, thought_draft) is not null or excerpt_text || thought_text glob '*[^' || char(${BLANK_CODE_POINTS.join(", ")}) || ']*')`,
  ].join(" and ")
)

// Conditions of partial indexes. SQLite uses such an index only for a query with the same condition.
export const IS_STARRED = sql`is_starred`
export const HAS_EXCERPT = sql`trim(excerpt_text, char(9, 10, 13, 32, 160, 12288)) <> ''`
export const HAS_FAILED_BLOCK = sql`(excerpt_status = 'failed' or thought_status = 'failed')`
/** `hasFlaggedWords` of either block. Inside a JSON string, these quotes would be escaped. */
export const HAS_FLAGGED_WORDS = sql`instr(excerpt_recognitions || thought_recognitions, '"alternatives":{"')`

/** `NoteBlock` in lib/notes/blocks.ts documents the excerpt and thought columns. */
export const notes = sqliteTable(
  "notes",
  {
    id: text().primaryKey(),
    bookId: text("book_id")
      .notNull()
      .references(() => books.id, { onDelete: "cascade" }),
    /** Negative for a Roman numeral: see lib/notes/pageLabel.ts. */
    page: integer(),
    /** Null unless the note spans several pages. */
    lastPage: integer("last_page"),
    pageSource: text("page_source", { enum: PAGE_SOURCES }),
    tags: defineStringList("tags"),
    isStarred: defineFlag("is_starred"),

    excerptText: text("excerpt_text").notNull().default(""),
    excerptStatus: text("excerpt_status", { enum: BLOCK_STATUSES }).notNull().default("pending"),
    excerptSavedAt: text("excerpt_saved_at"),
    excerptDraft: text("excerpt_draft"),
    excerptSuggestion: text("excerpt_suggestion"),
    excerptConflictingTexts: defineStringList("excerpt_conflicting_texts"),
    excerptRecognitions: defineRecognitions("excerpt_recognitions"),
    excerptSuggestedRecognitions: defineRecognitions("excerpt_suggested_recognitions"),
    isExcerptEdited: defineFlag("is_excerpt_edited"),
    isExcerptResultEmpty: defineFlag("is_excerpt_result_empty"),

    thoughtText: text("thought_text").notNull().default(""),
    thoughtStatus: text("thought_status", { enum: BLOCK_STATUSES }).notNull().default("pending"),
    thoughtSavedAt: text("thought_saved_at"),
    thoughtDraft: text("thought_draft"),
    thoughtSuggestion: text("thought_suggestion"),
    thoughtConflictingTexts: defineStringList("thought_conflicting_texts"),
    thoughtRecognitions: defineRecognitions("thought_recognitions"),
    thoughtSuggestedRecognitions: defineRecognitions("thought_suggested_recognitions"),
    isThoughtEdited: defineFlag("is_thought_edited"),
    isThoughtResultEmpty: defineFlag("is_thought_result_empty"),

    /** Derived from the texts and tags by `getSearchText`. */
    searchText: text("search_text").notNull().default(""),

    /** Null if the note is new for the vault file of its book. */
    lastExportedAt: text("last_exported_at"),
    isChangedSinceExport: defineFlag("is_changed_since_export"),
    /** `lastExportedAt` for each book that the note was moved from. */
    exportTimesByBookId: defineJson(
      "export_times_by_book_id",
      z.record(z.string(), timestampSchema)
    )
      .notNull()
      .default({}),

    editIds: defineJson("edit_ids", editIdsSchema).notNull().default({}),
    /** Maps the id of each note that was merged into this one to the ids of its edits. */
    mergedNotes: defineJson("merged_notes", editIdsSchema).notNull().default({}),
    /** The `getImageKey` of each image that the reader removed. */
    removedImageKeys: defineStringList("removed_image_keys"),
    /** One of several pages has no photo, so recognition cannot read all of the text again. */
    isPageRemoved: defineFlag("is_page_removed"),
    /** The reader has dismissed the offer to join this note to the previous page's passage. */
    isJoinDeclined: defineFlag("is_join_declined"),
    createdAt: text("created_at").notNull(),
    /** When the reader last edited the note. Drafts, stars and recognition do not count. */
    updatedAt: text("updated_at").notNull(),
  },
  table => [
    index("notes_book_created_index").on(table.bookId, table.createdAt),
    index("notes_book_updated_index").on(table.bookId, table.updatedAt),
    index("notes_appendable_index").on(table.bookId, table.id).where(IS_APPENDABLE_NOTE),
    // A covering index: a search scans it in order, and reads no row of the table.
    index("notes_search_index").on(
      table.bookId,
      table.page,
      table.createdAt,
      table.id,
      table.searchText
    ),
    index("notes_starred_index").on(table.bookId).where(IS_STARRED),
    index("notes_excerpt_index").on(table.id, table.createdAt).where(HAS_EXCERPT),
    index("notes_failed_index").on(table.bookId).where(HAS_FAILED_BLOCK),
    index("notes_flagged_index")
      .on(table.bookId, table.page, table.createdAt)
      .where(HAS_FLAGGED_WORDS),
  ]
)

export type Note = typeof notes.$inferSelect
