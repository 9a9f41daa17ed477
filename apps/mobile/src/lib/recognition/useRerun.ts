import { useWrite } from "@/lib/database/useWrite"
import type { BlockKind } from "@/lib/notes/blocks"

import { rerunBlock } from "./rerun"
import { useConsent } from "./useConsent"

/** Returns a function that recognizes one block again, after asking for consent if it is off. */
export function useRerun(noteId: string): (kind: BlockKind) => Promise<void> {
  const { requestConsent } = useConsent()
  const { write } = useWrite()
  return async kind => {
    if (!(await requestConsent())) return
    await write("recognition.rerun", library => rerunBlock(library, noteId, kind))
  }
}
