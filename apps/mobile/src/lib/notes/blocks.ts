import type { Database } from "@/services/services"

import { type BlockKind, type NoteBlock, toNoteColumns } from "./blockColumns"
import { updateNote } from "./repository"

export * from "./blockColumns"

/** Writes one block's columns. Ignores a deleted note. */
export function updateBlock(
  database: Database,
  noteId: string,
  kind: BlockKind,
  changes: Partial<NoteBlock>
): void {
  updateNote(database, noteId, toNoteColumns(kind, changes))
}
