// A restore collects its rows in staging tables, batch by batch. SQLite then copies them in one
// transaction, so the library changes in one step although no step holds it in memory.
import { getTableName, type Name, sql } from "drizzle-orm"

import { listColumnNames, selectRows, upsertRows } from "@/lib/database/batches"
import { noteImages, notes } from "@/lib/database/schema"
import type { Database } from "@/services/services"

const TABLES = [notes, noteImages]
type StagedTable = (typeof TABLES)[number]

function getStagingName(table: StagedTable): Name {
  return sql.identifier(`staged_${getTableName(table)}`)
}

/** Also called at launch, for a restore that was killed. */
export function dropStagingTables(database: Database): void {
  database.run(sql`drop trigger if exists record_changed_note`)
  database.run(sql`drop table if exists changed_notes`)
  for (const table of TABLES) database.run(sql`drop table if exists ${getStagingName(table)}`)
}

export function createStagingTables(database: Database): void {
  dropStagingTables(database)
  for (const table of TABLES) {
    const emptyCopy = sql`select ${listColumnNames(table)} from ${table} where false`
    database.run(sql`create table ${getStagingName(table)} as ${emptyCopy}`)
  }
  database.run(sql`create table changed_notes (id text)`)
  database.run(sql`
    create trigger record_changed_note after update on notes
    begin insert into changed_notes values (new.id); end
  `)
}

export function stageRows<Table extends StagedTable>(
  database: Database,
  table: Table,
  rows: Table["$inferSelect"][]
): void {
  if (rows.length > 0)
    database.run(sql`insert into ${getStagingName(table)} ${selectRows(table, rows)}`)
}

/** Unstages the notes that were written since the last call, as by recognition, and returns their ids. */
export function unstageChangedNotes(database: Database): Set<string> {
  const noteIds = new Set(database.values<[string]>(sql`select id from changed_notes`).flat())
  if (noteIds.size > 0) {
    database.run(sql`delete from staged_notes where id in changed_notes`)
    database.run(sql`delete from staged_note_images where note_id in changed_notes`)
    database.run(sql`delete from changed_notes`)
  }
  return noteIds
}

/** Returns the path of each photo and mask that a staged image refers to. */
export function listStagedPaths(database: Database): (string | null)[] {
  return database
    .values<(string | null)[]>(sql`select local_uri, mask_uri from staged_note_images`)
    .flat()
}

export function commitStagedRows(database: Database): void {
  for (const table of TABLES)
    upsertRows(database, table, sql`select * from ${getStagingName(table)}`)
}
