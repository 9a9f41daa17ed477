import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { defineJson, editIdsSchema } from "./columns"
import { vaultFiles } from "./vaultFiles"

export const books = sqliteTable(
  "books",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    author: text(),
    coverKind: text("cover_kind", { enum: ["preset", "custom"] }).notNull(),
    presetCoverId: integer("preset_cover_id"),
    /** A FileStore path. */
    customCoverUri: text("custom_cover_uri"),
    externalId: text("external_id"),
    vaultFileId: text("vault_file_id").references(() => vaultFiles.id, { onDelete: "set null" }),
    /** The name of the book's file in the vault directory. Null before its first append there. */
    directoryFileName: text("directory_file_name"),
    editIds: defineJson("edit_ids", editIdsSchema).notNull().default({}),
    createdAt: text("created_at").notNull(),
    /** When the reader last edited the book or deleted one of its notes. */
    updatedAt: text("updated_at").notNull(),
  },
  table => [index("books_vault_file_index").on(table.vaultFileId)]
)

export type Book = typeof books.$inferSelect
