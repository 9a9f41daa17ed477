import { drizzle } from "drizzle-orm/expo-sqlite/driver"
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from "expo-sqlite"

import type { Database } from "../services"

const DATABASE_NAME = "margent.db"

type StatementResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  "changes" | "lastInsertRowId" | "getAllSync" | "getFirstSync"
>

function executeAndFinalize(
  statement: SQLiteStatement,
  execute: (statement: SQLiteStatement) => StatementResult
): StatementResult {
  try {
    const result = execute(statement)
    const rows = result.getAllSync()
    const { changes, lastInsertRowId } = result
    return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] }
  } finally {
    statement.finalizeSync()
  }
}

/**
 * Returns the part of `connection` that Drizzle calls. Drizzle finalizes no statement and
 * expo-sqlite retains each one, so on the connection itself every query would leak memory, and an
 * unfinished cursor would keep its transaction open.
 */
function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const prepareSync = (source: string) => ({
    executeSync: (parameters: SQLiteBindParams) =>
      executeAndFinalize(connection.prepareSync(source), statement =>
        statement.executeSync(parameters)
      ),
    executeForRawResultSync: (parameters: SQLiteBindParams) =>
      executeAndFinalize(connection.prepareSync(source), statement =>
        statement.executeForRawResultSync(parameters)
      ),
  })
  return { prepareSync } as SQLiteDatabase
}

export function openDeviceDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_NAME)
  // Drafts are written on each keystroke. In this mode a commit does not wait for fsync.
  connection.execSync("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL")
  return drizzle(createFinalizingClient(connection))
}
