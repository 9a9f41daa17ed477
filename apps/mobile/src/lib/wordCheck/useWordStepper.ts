import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useDatabaseQuery } from "@/lib/database/queries"
import { useWrite } from "@/lib/database/useWrite"
import { showErrorToast } from "@/lib/feedback/toast"
import type { BlockKind } from "@/lib/notes/blocks"
import { getNotesWithImages, type NoteWithImages } from "@/lib/notes/images"
import type { Database } from "@/services/services"

import { checkWord, undoCheck, type WordCheck } from "./checkWord"
import { type FlaggedWord, listFlaggedWords } from "./flaggedWords"

export interface WordCheckScope {
  bookId: string
  /** Limits the check to one block. */
  block?: { noteId: string; kind: BlockKind }
}

/** `check` is null for a skipped word. */
interface Step {
  wordId: string
  check: WordCheck | null
}

interface RemainingWords {
  remainingCount: number
  /** Null after the last word. */
  current: { word: FlaggedWord; note: NoteWithImages } | null
}

/** Its functions return at once, so that quick taps all count. */
export interface WordStepper extends RemainingWords {
  stepCount: number
  skippedCount: number
  /** See `checkWord` for `replacement`. */
  resolveWord: (word: FlaggedWord, replacement: string) => void
  skipWord: (word: FlaggedWord) => void
  undoStep: () => void
}

function readRemainingWords(
  database: Database,
  { bookId, block }: WordCheckScope,
  skippedIds: string[]
): RemainingWords {
  const words = listFlaggedWords(database, bookId)
    .filter(word => !block || (word.noteId === block.noteId && word.kind === block.kind))
    .filter(word => !skippedIds.includes(word.id))
  const word = words.at(0)
  return {
    remainingCount: words.length,
    current: word ? { word, note: getNotesWithImages(database, [word.noteId])[0] } : null,
  }
}

/** Steps through the flagged words of `scope`, including those that arrive meanwhile. */
export function useWordStepper(scope: WordCheckScope): WordStepper {
  const { t } = useTranslation()
  const { write } = useWrite()
  const [{ steps, revision }, setState] = useState({ steps: [] as Step[], revision: 0 })
  const skippedIds = steps.filter(step => !step.check).map(step => step.wordId)
  // A new key is read during the render, so the next word appears without waiting for a refetch.
  const remainingWords = useDatabaseQuery(["wordCheck", scope, revision], database =>
    readRemainingWords(database, scope, skippedIds)
  )

  function setSteps(newSteps: Step[]): void {
    setState({ steps: newSteps, revision: revision + 1 })
  }

  function resolveWord(word: FlaggedWord, replacement: string): void {
    void write("wordCheck.check", ({ database, system }) => {
      const check = checkWord(database, word, replacement)
      if (!check) return
      setSteps([...steps, { wordId: word.id, check }])
      system.playHaptic("selection")
    })
  }

  function undoStep(): void {
    const check = steps.at(-1)?.check
    void write("wordCheck.undo", ({ database }) => {
      if (check && !undoCheck(database, check)) showErrorToast(t("wordCheck.undoOutdated"))
      setSteps(steps.slice(0, -1))
    })
  }

  return {
    ...remainingWords,
    stepCount: steps.length,
    skippedCount: skippedIds.length,
    resolveWord,
    skipWord: word => setSteps([...steps, { wordId: word.id, check: null }]),
    undoStep,
  }
}
