import {
  type EditedRow,
  type EditOrder,
  type Field,
  getEditIds,
  isFieldChanged,
  isReaderValue,
  isRecordedEditId,
  isSameValue,
  uniteLists,
} from "./fields"

export interface RowVersions<Row> {
  /** Undefined for a row that only the backup has. */
  stored: Row | undefined
  incoming: Row
  merged: Row
}

export function pickColumns<Row>(row: Row, columns: readonly (keyof Row)[]): Partial<Row> {
  return Object.fromEntries(columns.map(column => [column, row[column]])) as Partial<Row>
}

/** Returns null if `incomingIds` has nothing new. */
function getEditOrder(
  storedIds: string[],
  incomingIds: string[],
  isRowNewer: boolean
): EditOrder | null {
  const storedOnlyIds = storedIds.filter(id => !incomingIds.includes(id))
  const incomingOnlyIds = incomingIds.filter(id => !storedIds.includes(id))
  if (incomingOnlyIds.length === 0) return null
  if (storedOnlyIds.length === 0) return "newer"
  if (storedOnlyIds.some(isRecordedEditId)) return "concurrent"
  return isRowNewer || incomingOnlyIds.some(isRecordedEditId) ? "probablyNewer" : "concurrent"
}

function getPriority<Row>(field: Field<Row>, row: Row): number {
  return field.getPriority?.(row) ?? Number(isReaderValue(field, row))
}

/** Where both phones changed the field, the higher priority wins, and then the stored one. */
function mergeSingleValue<Row>(
  field: Field<Row>,
  stored: Row,
  incoming: Row,
  order: EditOrder
): Partial<Row> {
  const priorityDifference = getPriority(field, incoming) - getPriority(field, stored)
  const isPreferred = priorityDifference === 0 ? order === "probablyNewer" : priorityDifference > 0
  return order === "newer" || isPreferred ? pickColumns(incoming, field.columns) : {}
}

/**
 * Returns `stored` with the edits of `incoming`. Each field sees the result of the earlier ones.
 * `isRowNewer` decides between two values of which neither has a recorded edit.
 */
export function mergeFields<Row extends EditedRow>(
  fields: Field<Row>[],
  stored: Row,
  incoming: Row,
  isRowNewer: boolean
): Row {
  const merged = { ...stored, editIds: { ...stored.editIds } }
  for (const field of fields) {
    const [name] = field.columns
    const hasSameEdits = isSameValue(stored.editIds[name], incoming.editIds[name])
    if (hasSameEdits && !isFieldChanged(field, stored, incoming)) continue

    const storedIds = getEditIds(field, stored)
    const incomingIds = getEditIds(field, incoming)
    const order = getEditOrder(storedIds, incomingIds, isRowNewer)
    if (order === null) continue

    const changes =
      field.merge?.(merged, incoming, order) ?? mergeSingleValue(field, merged, incoming, order)
    Object.assign(merged, changes)
    Object.assign(merged.editIds, { [name]: uniteLists(storedIds, incomingIds) })
  }
  return merged
}

/** Returns the first column of each field in which `merged` lacks a reader's edit of `incoming`. */
export function listOverruledFields<Row extends EditedRow>(
  fields: Field<Row>[],
  { stored, incoming, merged }: RowVersions<Row>
): (keyof Row)[] {
  if (!stored) return []
  return fields
    .filter(field => isReaderValue(field, incoming) && isFieldChanged(field, incoming, merged))
    .filter(field =>
      getEditIds(field, incoming).some(id => !getEditIds(field, stored).includes(id))
    )
    .map(field => field.columns[0])
}
