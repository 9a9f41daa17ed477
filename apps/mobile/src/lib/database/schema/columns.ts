import type { $Type, HasDefault, NotNull } from "drizzle-orm"
import {
  integer,
  type SQLiteBooleanBuilderInitial,
  type SQLiteTextJsonBuilderInitial,
  text,
} from "drizzle-orm/sqlite-core"
import { z } from "zod"

/** By SQL column name. A restore validates the values of a backup with them. */
export const jsonColumnSchemas = new Map<string, z.ZodType>()

/** Maps a field's name to the ids of its edits. See lib/edits/fields.ts. */
export const editIdsSchema = z.record(z.string(), z.array(z.string()))
export type EditIds = z.infer<typeof editIdsSchema>

/** A fixed precision, because timestamps are compared as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 })

export function defineFlag(name: string): HasDefault<NotNull<SQLiteBooleanBuilderInitial<string>>> {
  return integer(name, { mode: "boolean" }).notNull().default(false)
}

export function defineJson<Value>(
  name: string,
  schema: z.ZodType<Value>
): $Type<SQLiteTextJsonBuilderInitial<string>, Value> {
  jsonColumnSchemas.set(name, schema)
  return text(name, { mode: "json" }).$type<Value>()
}
