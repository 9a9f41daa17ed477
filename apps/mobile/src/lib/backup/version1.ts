// Converts the records of backup format 1 to the shape that rowSchemas.ts validates.
import { z } from "zod"

import { toNoteColumns } from "@/lib/notes/blocks"

/** Format 1 stored no path for a photo that was missing from the phone. */
export const MISSING_PHOTO_PATH = "photos/missing.jpg"

const fileSchema = z.string().nullish()

export const version1BookSchema = z
  .looseObject({ cover: z.object({ presetCoverId: z.int().default(1), file: fileSchema }) })
  .transform(({ cover, ...book }) =>
    cover.file
      ? { ...book, coverKind: "custom", customCoverUri: cover.file }
      : { ...book, coverKind: "preset", presetCoverId: cover.presetCoverId }
  )

const blockSchema = z.object({
  text: z.string(),
  status: z.enum(["pending", "done", "failed", "skipped"]),
  savedAt: z.string().nullable(),
  draft: z.string().nullable(),
  suggestion: z.string().nullable(),
  isEdited: z.boolean(),
  isResultEmpty: z.boolean(),
})

const imageSchema = z.looseObject({ file: fileSchema, maskFile: fileSchema }).transform(image => ({
  ...image,
  localUri: image.file ?? MISSING_PHOTO_PATH,
  maskUri: image.maskFile,
}))

export const version1NoteSchema = z
  .looseObject({ excerpt: blockSchema, thought: blockSchema, images: z.array(imageSchema) })
  .transform(({ excerpt, thought, images, ...note }) => ({
    note: { ...note, ...toNoteColumns("excerpt", excerpt), ...toNoteColumns("thought", thought) },
    images,
  }))

/** The manifest holds every book and note, so it is read with `splitJson`. */
export const version1OutlineSchema = z.object({ books: z.array(z.int()), notes: z.array(z.int()) })
