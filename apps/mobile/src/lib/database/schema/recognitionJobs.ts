import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core"

import { notes } from "./notes"

export const recognitionJobs = sqliteTable(
  "recognition_jobs",
  {
    id: text().primaryKey(),
    noteId: text("note_id")
      .notNull()
      .references(() => notes.id, { onDelete: "cascade" }),
    kind: text({ enum: ["excerpt", "thought", "detect"] }).notNull(),
    attempts: integer().notNull().default(0),
    nextRunAt: text("next_run_at").notNull(),
    status: text({ enum: ["queued", "running", "done", "failed"] }).notNull(),
  },
  table => [
    uniqueIndex("recognition_jobs_note_kind_index").on(table.noteId, table.kind),
    index("recognition_jobs_due_index").on(table.status, table.nextRunAt),
  ]
)

export type RecognitionJob = typeof recognitionJobs.$inferSelect
