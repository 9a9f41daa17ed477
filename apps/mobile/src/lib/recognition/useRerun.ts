import { useLibraryMutation } from "@/lib/database/queries"
import type { BlockKind } from "@/lib/notes/blocks"

import { rerunBlock } from "./rerun"
import { useConsentPrompt } from "./useConsentPrompt"

/** Returns a function that recognizes one block again, after asking for consent if it is off. */
export function useRerun(noteId: string): (kind: BlockKind) => Promise<void> {
  const { requestConsent } = useConsentPrompt()
  const { mutate } = useLibraryMutation((library, kind: BlockKind) =>
    rerunBlock(library, noteId, kind)
  )
  return async kind => {
    if (await requestConsent()) mutate(kind)
  }
}
