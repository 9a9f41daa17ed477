// A backup holds the rows as they are stored, so a new column is backed up without further code.
// Its default fills it in the rows of an older backup.
import { MAX_TITLE_LENGTH } from "@margent/shared"
import { getTableColumns } from "drizzle-orm"
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core"
import { z } from "zod"

import { PRESET_COVERS } from "@/lib/books/presetCovers"
import { books, jsonColumnSchemas, noteImages, notes, timestampSchema } from "@/lib/database/schema"
import { isValidPage } from "@/lib/notes/pageLabel"

import { BackupError } from "./backupError"

/** A FileStore path, which is also the name of the file's entry. */
export const IMAGE_PATH_PATTERN = /^(photos|masks|covers)\/[\w-]+\.\w+$/

function getValueSchema(key: string, column: SQLiteColumn): z.ZodType {
  if (key === "id") return z.string().regex(/^[\w-]{1,64}$/)
  if (key.endsWith("At")) return timestampSchema
  if (key.endsWith("Uri")) return z.string().regex(IMAGE_PATH_PATTERN)
  if (column.enumValues) return z.enum(column.enumValues)
  if (column.dataType === "string") return z.string()
  if (column.dataType === "number") return z.int()
  if (column.dataType === "boolean") return z.boolean()

  const schema = jsonColumnSchemas.get(column.name)
  if (!schema) throw new Error(`column ${column.name} has no schema, expected one from defineJson`)
  return schema
}

/** `valueSchemas` narrows the values that a column's type allows. */
function createRowSchema<Table extends SQLiteTable, Omitted extends keyof Table["$inferSelect"]>(
  table: Table,
  omittedColumns: Omitted[],
  valueSchemas: Partial<Record<keyof Table["$inferSelect"], z.ZodType>>
): z.ZodType<Omit<Table["$inferSelect"], Omitted>> {
  const shape: Record<string, z.ZodType> = {}
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    if (omittedColumns.some(omittedColumn => omittedColumn === key)) continue
    const schema = valueSchemas[key] ?? getValueSchema(key, column)
    if (column.notNull) shape[key] = column.hasDefault ? schema.default(column.default) : schema
    else shape[key] = schema.nullable().default(null)
  }
  const rowSchema: z.ZodType = z.object(shape)
  return rowSchema as z.ZodType<Omit<Table["$inferSelect"], Omitted>>
}

export const bookSchema = createRowSchema(books, ["vaultFileId"], {
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  presetCoverId: z.int().min(1).max(PRESET_COVERS.length),
})

export const noteRecordSchema = z.object({
  note: createRowSchema(notes, ["searchText"], {
    page: z.int().refine(isValidPage),
    lastPage: z.int().refine(isValidPage),
  }),
  images: z.array(
    createRowSchema(noteImages, ["noteId", "order"], {
      width: z.int().positive(),
      height: z.int().positive(),
      quarterTurnCount: z.int().min(0).max(3),
    })
  ),
})

export type BackupBook = z.infer<typeof bookSchema>
export type NoteRecord = z.infer<typeof noteRecordSchema>

/** Throws a `BackupError` if `value` does not match `schema`. */
export function parseBackupValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value)
  if (!result.success) throw new BackupError("corrupt", z.prettifyError(result.error))
  return result.data
}
