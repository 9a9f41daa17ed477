import type { SQLiteTable } from "drizzle-orm/sqlite-core"

import * as schema from "@/lib/database/schema"
import { openLibrary } from "@/lib/library/library"
import { type SettingsChanges, updateSettings } from "@/lib/settings/repository"

import type { PreviewDevice } from "./device/previewDevice"

type Schema = typeof schema
export type TableName = {
  [Name in keyof Schema]: Schema[Name] extends SQLiteTable ? Name : never
}[keyof Schema]
export type TableRow<Name extends TableName> = Schema[Name]["$inferSelect"]

/** Tables are filled in the order of their keys. */
export type RowsByTable = Partial<Record<TableName, Record<string, unknown>[]>>

/** What end-to-end tests reach as `window.margent`. */
export interface Automation extends PreviewDevice {
  renderApp(): void
  seedDatabase(rowsByTable: RowsByTable, settings: SettingsChanges): void
  readRows(tableName: TableName): unknown[]
}

function getTable(tableName: string): SQLiteTable {
  return schema[tableName as TableName]
}

export function createAutomation(device: PreviewDevice, renderApp: () => void): Automation {
  return {
    ...device,
    renderApp,
    seedDatabase(rowsByTable, settings) {
      openLibrary(device.services).database.transaction(transaction => {
        for (const [tableName, rows] of Object.entries(rowsByTable)) {
          for (const row of rows) transaction.insert(getTable(tableName)).values(row).run()
        }
        if (Object.keys(settings).length > 0) updateSettings(transaction, settings)
      })
    },
    readRows: tableName => device.services.openDatabase().select().from(getTable(tableName)).all(),
  }
}
