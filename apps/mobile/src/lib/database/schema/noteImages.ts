import { detectedBoxSchema } from "@margent/shared"
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { z } from "zod"

import { defineFlag, defineJson, editIdsSchema } from "./columns"
import { notes } from "./notes"
import { splitPartSchema } from "./recognitions"

/** A restore can exceed it, because it keeps the photos of both phones. */
export const MAX_IMAGES_PER_NOTE = 6

const strokeSchema = z.object({
  tool: z.enum(["paint", "erase"]),
  /** A fraction of the image's long edge. */
  width: z.number().positive().max(1),
  /** Fractions of the image's width and height. A stroke can run past the image's edge. */
  points: z.array(z.object({ x: z.number(), y: z.number() })).min(1),
})
export type Stroke = z.infer<typeof strokeSchema>

/** Paints or erases whole boxes, such as those of words or of a passage. */
const boxFillSchema = z.object({
  tool: strokeSchema.shape.tool,
  boxes: z.array(detectedBoxSchema.pick({ x: true, y: true, w: true, h: true })),
})
export type BoxFill = z.infer<typeof boxFillSchema>
export type MaskEdit = Stroke | BoxFill

/** The source of a mask: the boxes of the selected passages, then the edits in order. */
export const maskSelectionSchema = z.object({
  passageIndexes: z.array(z.int().min(0)),
  strokes: z.array(z.union([strokeSchema, boxFillSchema])),
})
export type MaskSelection = z.infer<typeof maskSelectionSchema>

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
    /** Consecutive from 0. */
    order: integer().notNull(),
    /** A FileStore path to a PNG of the image's size, or null if the mask is empty. */
    maskUri: text("mask_uri"),
    detectedBoxes: defineJson("detected_boxes", z.array(detectedBoxSchema)).notNull().default([]),
    /** Null selects all of `detectedBoxes`. */
    maskSelection: defineJson("mask_selection", maskSelectionSchema),
    /** Clockwise since the image was first stored, 0 to 3. */
    quarterTurnCount: integer("quarter_turn_count").notNull().default(0),
    /** The note is split as soon as its excerpt is known. */
    isSplitRequested: defineFlag("is_split_requested"),
    /** The same in every note that a split has left with this photo. */
    splitId: text("split_id"),
    /** The parts of all those notes. */
    splitParts: defineJson("split_parts", z.array(splitPartSchema)).notNull().default([]),
    /** The id that the image had in a backup, if another note on this phone already used it. */
    originalId: text("original_id"),
    editIds: defineJson("edit_ids", editIdsSchema).notNull().default({}),
  },
  table => [
    index("note_images_note_index").on(table.noteId, table.order),
    index("note_images_split_index").on(table.splitId),
  ]
)

export type NoteImage = typeof noteImages.$inferSelect
