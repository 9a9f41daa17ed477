import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { defineFlag } from "./columns"

const VAULT_FAILURE_REASONS = [
  "accessLost",
  "notUtf8",
  "tooLarge",
  "writeFailed",
  "notDownloaded",
  "fileMissing",
  "createFailed",
  "directoryLost",
] as const
export type VaultFailureReason = (typeof VAULT_FAILURE_REASONS)[number]

/** The directory in which each book without a picked file gets a file. */
export interface VaultDirectory {
  displayName: string
  bookmark: string
  isAccessLost: boolean
}

export const vaultFiles = sqliteTable("vault_files", {
  id: text().primaryKey(),
  displayName: text("display_name").notNull(),
  bookmark: text().notNull(),
  /** True for the file that a book's `directoryFileName` names, false for a picked file. */
  isInDirectory: defineFlag("is_in_directory"),
  lastWriteAt: text("last_write_at"),
  lastError: text("last_error", { enum: VAULT_FAILURE_REASONS }),
})

/**
 * A write-ahead journal: a row exists from before a write until its notes are marked as exported.
 * It has no foreign key, because it must outlive the choice of its file.
 */
export const pendingAppends = sqliteTable("pending_appends", {
  id: text().primaryKey(),
  displayName: text("display_name").notNull(),
  /** The size of the file before the write. */
  byteOffset: integer("byte_offset").notNull(),
  text: text().notNull(),
  /** Empty for a test line and for front matter. */
  noteIds: text("note_ids", { mode: "json" }).$type<string[]>().notNull(),
  /** For each of `noteIds`, the offset in `text` after its Markdown. */
  noteEndOffsets: text("note_end_offsets", { mode: "json" })
    .$type<number[]>()
    .notNull()
    .default([]),
  /** Null if `noteIds` is empty, and for an append of database version 1 or 2. */
  bookId: text("book_id"),
  createdAt: text("created_at").notNull(),
})

export type VaultFile = typeof vaultFiles.$inferSelect
export type PendingAppend = typeof pendingAppends.$inferSelect
