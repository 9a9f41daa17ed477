import type { Book } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { exitSelectionMode } from "@/lib/notes/selection"
import { runAppendFlow } from "@/lib/vault/appendFlow"

import { copyNotes, shareNotes } from "./exportActions"
import { resolveUnsavedText } from "./unsavedText"

export interface ExportActions {
  copySelection: () => Promise<unknown>
  shareSelection: () => Promise<unknown>
  appendSelection: () => Promise<unknown>
  isAppending: boolean
}

/** Copy and Share keep the selection. A successful append ends selection mode. */
export function useExportActions(book: Book, noteIds: string[]): ExportActions {
  const { write } = useWrite()
  const { write: writeAppend, isWriting: isAppending } = useWrite()
  return {
    copySelection: () =>
      write("export.copy", async library => {
        if (await resolveUnsavedText(library.database, noteIds)) {
          await copyNotes(library, book, noteIds)
        }
      }),
    shareSelection: () =>
      write("export.share", async library => {
        if (await resolveUnsavedText(library.database, noteIds)) {
          await shareNotes(library, book, noteIds)
        }
      }),
    appendSelection: () =>
      writeAppend("vault.append", async library => {
        if (await runAppendFlow(library, book, noteIds)) exitSelectionMode()
      }),
    isAppending,
  }
}
