import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core"

import { notes } from "./notes"

/** `ServerErrorReason` documents the reasons that come from a request. */
const FAILURE_REASONS = [
  "unreachable",
  "timeout",
  "notMargent",
  "serverError",
  "invalidInput",
  "rateLimited",
  "refused",
  "missingFile",
  "storageError",
  "unknown",
] as const
export type FailureReason = (typeof FAILURE_REASONS)[number]

export const recognitionJobs = sqliteTable(
  "recognition_jobs",
  {
    id: text().primaryKey(),
    noteId: text("note_id")
      .notNull()
      .references(() => notes.id, { onDelete: "cascade" }),
    /** A "page" job fills no block: it reads the printed page number. */
    kind: text({ enum: ["excerpt", "thought", "detect", "page"] }).notNull(),
    /** The number of retries, which excludes the first try. */
    attempts: integer().notNull().default(0),
    nextRunAt: text("next_run_at").notNull(),
    status: text({ enum: ["queued", "running", "done", "failed"] }).notNull(),
    /** Why the latest try failed. It is also set on a job that waits for a retry. */
    failureReason: text("failure_reason", { enum: FAILURE_REASONS }),
  },
  table => [
    uniqueIndex("recognition_jobs_note_kind_index").on(table.noteId, table.kind),
    index("recognition_jobs_due_index").on(table.status, table.nextRunAt),
  ]
)

export type RecognitionJob = typeof recognitionJobs.$inferSelect
export type JobKind = RecognitionJob["kind"]
