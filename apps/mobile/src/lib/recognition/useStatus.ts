import { useTranslation } from "react-i18next"

import { useDatabaseQuery } from "@/lib/database/queries"
import type { Note } from "@/lib/database/schema"
import type { BlockKind } from "@/lib/notes/blocks"

import { listOpenJobs } from "./jobs"
import {
  type BlockProgress,
  getBlockProgress,
  getNoteStatus,
  type NoteStatus,
  type QueueState,
} from "./status"
import { useIsConnected } from "./useIsConnected"

/** All rows of a book share one query. */
function useQueueState(bookId: string): QueueState {
  const openJobs = useDatabaseQuery(["openJobs", bookId], database =>
    listOpenJobs(database, bookId)
  )
  return { openJobs, isConnected: useIsConnected() }
}

export function useBlockProgress(note: Note, kind: BlockKind): BlockProgress {
  return getBlockProgress(note, kind, useQueueState(note.bookId))
}

export function useNoteStatus(note: Note): NoteStatus {
  return getNoteStatus(note, useQueueState(note.bookId))
}

export function useNoteStatusLabel(note: Note): string {
  const { t } = useTranslation()
  const status = useNoteStatus(note)
  return status.state === "failed"
    ? t(`recognition.failure.${status.reason}`)
    : t(`recognition.status.${status.state}`)
}
