// A row lists the edits of each of its fields by random id. Comparing two lists shows whether one
// version of a field replaced the other, or both were changed, without relying on any clock.
import CRC32 from "crc-32"
import { getTableColumns } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"

import type { EditIds } from "@/lib/database/schema"

/** Marks the id that is derived from a field's value before its first recorded edit. */
const INITIAL_ID_PREFIX = "="

export interface EditedRow {
  editIds: EditIds
}

/**
 * How an incoming field with unknown edits relates to the stored one. "newer" has every stored
 * edit. "probablyNewer" lacks only an initial value, which may be an edit that was not recorded.
 */
export type EditOrder = "newer" | "probablyNewer" | "concurrent"

/** Columns that change together. A restore merges a row field by field. */
export interface Field<Row> {
  /** The first one is the field's key in `editIds`. */
  columns: (keyof Row & string)[]
  /** An edit is a change of this value. Null means blank. Default: the values of `columns`. */
  getValue?: (row: Row) => unknown
  /** False for a value that the app filled in, that is not saved or that is no content. Default: true. */
  isReaderValue?: (row: Row) => boolean
  /** Where both phones changed the field, the higher one wins. Default: 1 for a reader's value. */
  getPriority?: (row: Row) => number
  /** Returns the changes to `stored`. Default: `mergeSingleValue`. */
  merge?: (stored: Row, incoming: Row, order: EditOrder) => Partial<Row>
}

/** Returns `fields`, and a default field for each other column that is not in `excludedColumns`. */
export function defineFields<Table extends SQLiteTable>(
  table: Table,
  fields: Field<Table["$inferSelect"]>[],
  excludedColumns: (keyof Table["$inferSelect"])[]
): Field<Table["$inferSelect"]>[] {
  const declaredColumns = [...excludedColumns, ...fields.flatMap(field => field.columns)]
  const columns = Object.keys(getTableColumns(table)) as (keyof Table["$inferSelect"] & string)[]
  const otherColumns = columns.filter(column => !declaredColumns.includes(column))
  return [...fields, ...otherColumns.map(column => ({ columns: [column] }))]
}

export function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second)
}

export function uniteLists<Item>(...lists: (readonly Item[])[]): Item[] {
  return [...new Set(lists.flat())]
}

export function isReaderValue<Row>(field: Field<Row>, row: Row): boolean {
  return field.isReaderValue?.(row) ?? true
}

export function isRecordedEditId(editId: string): boolean {
  return !editId.startsWith(INITIAL_ID_PREFIX)
}

function getValue<Row>(field: Field<Row>, row: Row): unknown {
  if (field.getValue) return field.getValue(row)
  const values = field.columns.map(column => row[column])
  return values.every(value => value === null) ? null : values
}

/** Two phones derive the same id from the same initial value, so old rows need no migration. */
export function getEditIds<Row extends EditedRow>(field: Field<Row>, row: Row): string[] {
  const [name] = field.columns
  if (name in row.editIds) return row.editIds[name]

  const value = getValue(field, row)
  if (value === null) return []
  return [INITIAL_ID_PREFIX + CRC32.str(JSON.stringify([name, value])).toString(36)]
}

export function isFieldChanged<Row>(field: Field<Row>, before: Row, after: Row): boolean {
  return !isSameValue(getValue(field, before), getValue(field, after))
}

/** Returns the `editIds` of `row`, with one new id for each of `fields`. */
export function appendEditIds<Row extends EditedRow>(fields: Field<Row>[], row: Row): EditIds {
  const editIds = { ...row.editIds }
  for (const field of fields) {
    // It has to be unique only among the edits of one note.
    const editId = Math.random().toString(36).slice(2, 10)
    editIds[field.columns[0]] = [...getEditIds(field, row), editId]
  }
  return editIds
}

/** Returns the `editIds` of `after`, with one new id for each field that differs from `before`. */
export function recordEdits<Row extends EditedRow>(
  fields: Field<Row>[],
  before: Row,
  after: Row
): EditIds {
  const changedFields = fields.filter(field => isFieldChanged(field, before, after))
  return appendEditIds(changedFields, before)
}

export function hasReaderEdit<Row>(fields: Field<Row>[], before: Row, after: Row): boolean {
  return fields
    .filter(field => isFieldChanged(field, before, after))
    .some(field => isReaderValue(field, before) || isReaderValue(field, after))
}
