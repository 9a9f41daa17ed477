// expo-sqlite (SQLiteModule.swift and .kt), on sql.js. The file is written when the process ends.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"

import initSqlJs, { type Database, type SqlValue, type Statement } from "sql.js"

import { SharedObject } from "../bridge"
import type { EngineProcess } from "../engineProcess"
import type { Phone } from "../phone"

type BoundValues = Record<string, SqlValue>

interface DatabaseHandle {
  connection: Database
}

const sqlModule = await initSqlJs()

class NativeStatement extends SharedObject {
  statement!: Statement

  /** Steps once, as the native module does. `getAllSync` returns the remaining rows. */
  runSync(
    { connection }: DatabaseHandle,
    values: BoundValues,
    blobs: BoundValues,
    isArray: boolean
  ): object {
    const parameters = { ...values, ...blobs }
    this.statement.bind(isArray ? Object.values(parameters) : parameters)
    const firstRowValues = this.stepSync() ?? []
    const [[lastInsertRowId]] = connection.exec("SELECT last_insert_rowid()")[0].values
    return { firstRowValues, lastInsertRowId, changes: connection.getRowsModified() }
  }
  stepSync(): SqlValue[] | null {
    return this.statement.step() ? this.statement.get() : null
  }
  getAllSync(): SqlValue[][] {
    const rows = []
    while (this.statement.step()) rows.push(this.statement.get())
    return rows
  }
  getColumnNamesSync(): string[] {
    return this.statement.getColumnNames()
  }
  resetSync(): void {
    this.statement.reset()
  }
  finalizeSync(): void {
    this.statement.free()
  }
}

export function createSqlite(phone: Phone, engine: EngineProcess): object {
  class NativeDatabase extends SharedObject {
    readonly connection: Database

    constructor(path: string) {
      super()
      this.connection = new sqlModule.Database(existsSync(path) ? readFileSync(path) : null)
      engine.addExitListener(() => {
        // export() rolls back an open transaction, as a kill does.
        writeFileSync(path, this.connection.export())
        this.connection.close()
      })
    }
    initSync(): void {}
    execSync(source: string): void {
      this.connection.exec(source)
    }
    prepareSync(nativeStatement: NativeStatement, source: string): void {
      nativeStatement.statement = this.connection.prepare(source)
    }
  }

  return {
    defaultDatabaseDirectory: join(phone.documentDirectory, "SQLite"),
    ensureDatabasePathExistsSync: (path: string) =>
      void mkdirSync(dirname(path), { recursive: true }),
    NativeDatabase,
    NativeStatement,
  }
}
