import type { Book } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { exitSelectionMode } from "@/lib/notes/selection"
import { runAppendFlow } from "@/lib/vault/appendFlow"

import { copyNotes, shareNotes } from "./exportActions"
import { createBookExport, flattenNoteIds, type NoteExport } from "./noteExport"
import { resolveUnsavedText } from "./unsavedText"

export interface MarkdownActions {
  copySelection: () => Promise<unknown>
  shareSelection: () => Promise<unknown>
}

export interface ExportActions extends MarkdownActions {
  appendSelection: () => Promise<unknown>
  isAppending: boolean
}

export function useMarkdownActions(noteExport: NoteExport): MarkdownActions {
  const { write } = useWrite()
  const runExport = (operation: string, exportNotes: typeof copyNotes): Promise<boolean> =>
    write(operation, async library => {
      if (await resolveUnsavedText(library.database, flattenNoteIds(noteExport.groups))) {
        await exportNotes(library, noteExport)
      }
    })
  return {
    copySelection: () => runExport("export.copy", copyNotes),
    shareSelection: () => runExport("export.share", shareNotes),
  }
}

/** Copy and Share keep the selection. A successful append ends selection mode. */
export function useExportActions(book: Book, noteIds: string[]): ExportActions {
  const { write: writeAppend, isWriting: isAppending } = useWrite()
  return {
    ...useMarkdownActions(createBookExport(book, noteIds)),
    appendSelection: () =>
      writeAppend("vault.append", async library => {
        if (await runAppendFlow(library, book, noteIds)) exitSelectionMode()
      }),
    isAppending,
  }
}
