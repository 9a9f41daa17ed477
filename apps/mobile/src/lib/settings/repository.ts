import { type Settings, settings } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import type { Database } from "@/services/services"

const SETTINGS_ROW_ID = 1

export type SettingsChanges = Partial<Omit<Settings, "id" | "installId" | "databaseCreatedAt">>

export function initializeSettings(database: Database, installId: string): void {
  database
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, installId, databaseCreatedAt: getTimestamp() })
    .onConflictDoNothing()
    .run()
}

export function getSettings(database: Database): Settings {
  const row = database.select().from(settings).get()
  if (!row) throw new Error("table settings has no row; initializeSettings was not called")
  return row
}

export function updateSettings(database: Database, changes: SettingsChanges): void {
  database.update(settings).set(changes).run()
}
