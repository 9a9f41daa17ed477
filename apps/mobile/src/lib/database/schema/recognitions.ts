import { z } from "zod"

/**
 * Rows of integers, as in "1,2;3,4;". A word takes about 22 bytes, and a list or a restore reads one
 * string in place of an object for each word. See lib/notes/recognitions.ts.
 */
function createPackedRowsSchema(columnCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^(?:\\d+(?:,\\d+){${columnCount - 1}};)*$`))
}

/** x, y, w and h in thousandths of the image as it was before any rotation. */
const packedBoxesSchema = createPackedRowsSchema(4)

/** What was recognized for one block in one image. Edits of the block do not change `text`. */
export const recognitionSchema = z.object({
  imageKey: z.string(),
  text: z.string(),
  /** The start in `text` and the length of each word. */
  ranges: createPackedRowsSchema(2),
  boxes: packedBoxesSchema,
  /** By word index. It has an entry for each flagged word. */
  alternatives: z.record(z.string(), z.array(z.string())),
  hasUnreadableText: z.boolean(),
})
export type Recognition = z.infer<typeof recognitionSchema>

/** A passage, or a remark beside no passage, in a photo that several notes share. */
export const splitPartSchema = z.object({
  kind: z.enum(["passage", "remark"]),
  boxes: packedBoxesSchema,
  /** False for a part of another note, which can have been deleted since. */
  isOwn: z.boolean(),
})
export type SplitPart = z.infer<typeof splitPartSchema>
