import type { SQLiteTable } from "drizzle-orm/sqlite-core"

import * as schema from "@/lib/database/schema"
import { openLibrary } from "@/lib/library/library"
import { getSearchText } from "@/lib/search/searchText"
import { type SettingsChanges, updateSettings } from "@/lib/settings/repository"

import type { PreviewDevice } from "./device/previewDevice"
import { loadSampleLibrary } from "./sampleLibrary"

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
  loadSampleLibrary(): Promise<void>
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
    loadSampleLibrary: () => loadSampleLibrary(device.services),
    seedDatabase(rowsByTable, settings) {
      openLibrary(device.services).database.transaction(transaction => {
        for (const [tableName, rows] of Object.entries(rowsByTable)) {
          for (const row of rows) {
            const values = tableName === "notes" ? { ...row, searchText: getSearchText(row) } : row
            transaction.insert(getTable(tableName)).values(values).run()
          }
        }
        if (Object.keys(settings).length > 0) updateSettings(transaction, settings)
      })
    },
    readRows: tableName => device.services.openDatabase().select().from(getTable(tableName)).all(),
  }
}
