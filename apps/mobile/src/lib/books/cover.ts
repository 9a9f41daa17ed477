import type { Book } from "@/lib/database/schema"

/** Sharp on a tablet's shelf, and small enough for a list to decode. */
export const MAX_COVER_EDGE_PX = 720

/** A preset, an image in app storage, or a temporary image that saving copies there. */
export type Cover =
  | { kind: "preset"; presetCoverId: number }
  | { kind: "stored"; path: string }
  | { kind: "temporary"; uri: string }

export function getBookCover(book: Pick<Book, "presetCoverId" | "customCoverUri">): Cover {
  if (book.customCoverUri !== null) return { kind: "stored", path: book.customCoverUri }
  return { kind: "preset", presetCoverId: book.presetCoverId ?? 1 }
}
