import type { DetectedBox } from "@margent/shared"
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { notes } from "./notes"

export const MAX_IMAGES_PER_NOTE = 6

export const noteImages = sqliteTable(
  "note_images",
  {
    id: text().primaryKey(),
    noteId: text("note_id")
      .notNull()
      .references(() => notes.id, { onDelete: "cascade" }),
    /** A FileStore path. */
    localUri: text("local_uri").notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Consecutive from 0. Recognition reads image 0 only. */
    order: integer().notNull(),
    /** A FileStore path to a PNG of the image's size, or null if the mask is empty. */
    maskUri: text("mask_uri"),
    detectedBoxes: text("detected_boxes", { mode: "json" })
      .$type<DetectedBox[]>()
      .notNull()
      .default([]),
  },
  table => [index("note_images_note_index").on(table.noteId, table.order)]
)

export type NoteImage = typeof noteImages.$inferSelect
