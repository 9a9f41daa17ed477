import type { Book } from "@/lib/database/schema"
import { type ExclusiveAction, useExclusiveAction } from "@/lib/database/useExclusiveAction"
import { exitSelectionMode } from "@/lib/notes/selection"
import { runAppendFlow } from "@/lib/vault/appendFlow"

import { copyNotes, shareNotes } from "./exportActions"

export type ExportActions = Record<"copy" | "share" | "append", ExclusiveAction>

/** Copy and Share keep the selection. A successful append ends selection mode. */
export function useExportActions(book: Book, noteIds: string[]): ExportActions {
  const copy = useExclusiveAction(library => copyNotes(library, book, noteIds))
  const share = useExclusiveAction(library => shareNotes(library, book, noteIds))
  const append = useExclusiveAction(async library => {
    if (await runAppendFlow(library, book, noteIds)) exitSelectionMode()
  })
  return { copy, share, append }
}
