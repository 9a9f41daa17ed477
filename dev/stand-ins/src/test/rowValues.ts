// Default column values for the rows that unit, component and end-to-end tests insert.

let rowCount = 0

/** Each row gets a later timestamp than the previous one, and an earlier one than any write. */
function createRowDefaults(prefix) {
  rowCount += 1
  const timestamp = new Date(Date.UTC(2020, 0, 1, 0, 0, rowCount)).toISOString()
  return { id: `${prefix}-${rowCount}`, createdAt: timestamp, updatedAt: timestamp }
}

export function createBookValues(values) {
  const cover = { coverKind: "preset", presetCoverId: 3 }
  return { ...createRowDefaults("book"), title: "Walden", ...cover, ...values }
}

export function createNoteValues(values) {
  const statuses = { excerptStatus: "done", thoughtStatus: "done" }
  return { ...createRowDefaults("note"), ...statuses, ...values }
}

export function createNoteImageValues(values) {
  const { id } = createRowDefaults("image")
  return { id, localUri: `photos/${id}.jpg`, width: 1500, height: 2000, order: 0, ...values }
}

export function createJobValues(values) {
  const { id, createdAt } = createRowDefaults("job")
  return { id, status: "queued", nextRunAt: createdAt, ...values }
}
