import { sql } from "drizzle-orm"

import type { Database } from "@/services/services"

import generatedMigrations from "./migrations/migrations"

const STATEMENT_SEPARATOR = "--> statement-breakpoint"

/** SQL scripts in order. A database's `user_version` is the number of scripts applied to it. */
const MIGRATIONS: string[] = Object.values(generatedMigrations.migrations)

export class DatabaseVersionError extends Error {
  constructor(version: number, maxVersion: number) {
    super(`database has user_version ${version}, expected at most ${maxVersion}`)
    this.name = "DatabaseVersionError"
  }
}

/** Applies the missing migrations in one transaction, so a failure leaves the database unchanged. */
export function migrateDatabase(database: Database, migrations: string[] = MIGRATIONS): void {
  const [[version]] = database.values<[number]>(sql`PRAGMA user_version`)
  if (version > migrations.length) throw new DatabaseVersionError(version, migrations.length)

  if (version < migrations.length) {
    // With foreign keys on, a table rebuild cascades deletes. The pragma has no effect in a transaction.
    database.run(sql`PRAGMA foreign_keys = OFF`)
    database.transaction(transaction => {
      const scripts = migrations.slice(version)
      for (const statement of scripts.flatMap(script => script.split(STATEMENT_SEPARATOR))) {
        transaction.run(sql.raw(statement))
      }
      transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`))
    })
  }
  database.run(sql`PRAGMA foreign_keys = ON`)
}
