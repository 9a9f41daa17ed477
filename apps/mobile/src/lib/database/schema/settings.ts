import type { HandwritingLanguage } from "@margent/shared"
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { defineFlag } from "./columns"
import { type VaultDirectory, vaultFiles } from "./vaultFiles"

/** Has exactly one row. */
export const settings = sqliteTable("settings", {
  id: integer().primaryKey(),
  installId: text("install_id").notNull(),
  databaseCreatedAt: text("database_created_at").notNull(),
  consentGiven: defineFlag("consent_given"),
  /** The server for which the reader answered the consent question, or null before the answer. */
  consentServerUrl: text("consent_server_url"),
  /** Overrides the build's server address. */
  serverUrl: text("server_url"),
  /** The reader was told before a capture that the build has no server address. */
  isServerNoticeShown: defineFlag("is_server_notice_shown"),
  handwritingLang: text("handwriting_lang").$type<HandwritingLanguage>().notNull().default("mixed"),
  /** The reader's last choice between "One note" and "A note for each". */
  isNotePerPassage: defineFlag("is_note_per_passage"),
  defaultVaultFileId: text("default_vault_file_id").references(() => vaultFiles.id, {
    onDelete: "set null",
  }),
  /** Null if `defaultVaultFileId` is set. */
  vaultDirectory: text("vault_directory", { mode: "json" }).$type<VaultDirectory>(),
  theme: text({ enum: ["system", "light", "dark"] })
    .notNull()
    .default("system"),
  language: text({ enum: ["system", "en", "zh"] })
    .notNull()
    .default("system"),
  shelfOrder: text("shelf_order", { enum: ["activity", "title", "author"] })
    .notNull()
    .default("activity"),
  /** How Book Detail shows the notes. */
  noteView: text("note_view", { enum: ["list", "read"] })
    .notNull()
    .default("list"),
  isDailyNoteHidden: defineFlag("is_daily_note_hidden"),
  /** The note that the shelf last showed, which may since have been deleted, and its local date. */
  dailyNoteId: text("daily_note_id"),
  dailyNoteDate: text("daily_note_date"),
  lastBackupAt: text("last_backup_at"),
  /** A migration sets it to have `notes.searchText` recomputed after the launch. */
  isSearchTextOutdated: defineFlag("is_search_text_outdated"),
})

export type Settings = typeof settings.$inferSelect
