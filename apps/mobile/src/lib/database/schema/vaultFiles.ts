import { sqliteTable, text } from "drizzle-orm/sqlite-core"

export const vaultFiles = sqliteTable("vault_files", {
  id: text().primaryKey(),
  displayName: text("display_name").notNull(),
  bookmark: text().notNull(),
  lastWriteAt: text("last_write_at"),
  lastError: text("last_error"),
})

export type VaultFile = typeof vaultFiles.$inferSelect
