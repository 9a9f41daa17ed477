import type { FailureReason, Note, RecognitionJob } from "@/lib/database/schema"
import {
  BLOCK_KINDS,
  type BlockKind,
  getBlock,
  hasConflict,
  hasTypedText,
  type NoteBlock,
} from "@/lib/notes/blocks"

import { getBlockKind } from "./rules"

export interface QueueState {
  /** Jobs that are not done. Those of other notes are ignored. */
  openJobs: RecognitionJob[]
  isConnected: boolean
}

/** A restored note has no job, so its `reason` is "unknown". */
type Failure = { state: "failed"; reason: FailureReason | "unknown" }
type CommonState = "recognizing" | "waiting" | "suggestion" | "notRecognized" | "noText" | "done"

export type BlockProgress = Failure | { state: CommonState | "noMarks" | "skipped" }

export type NoteStatus =
  Failure | { state: CommonState | "conflict" | "unsaved" | "changed" | "appended" }

/** A failure no longer needs attention once the reader has typed the block's text. */
export function hasUnresolvedFailure(block: NoteBlock): boolean {
  return block.status === "failed" && !hasTypedText(block)
}

/** Whether the note's photo has text that neither recognition nor the reader has entered. */
export function isUnrecognized(note: Note): boolean {
  const blocks = BLOCK_KINDS.map(kind => getBlock(note, kind))
  const isPending = blocks.some(block => block.status === "pending")
  return blocks.some(hasUnresolvedFailure) || (isPending && !blocks.some(hasTypedText))
}

export function getBlockProgress(
  note: Note,
  kind: BlockKind,
  { openJobs, isConnected }: QueueState
): BlockProgress {
  const job = openJobs.find(job => job.noteId === note.id && getBlockKind(job.kind) === kind)
  if (job?.status === "queued" || job?.status === "running") {
    return { state: isConnected && job.failureReason === null ? "recognizing" : "waiting" }
  }

  const { status, suggestion, isResultEmpty } = getBlock(note, kind)
  if (status === "failed") return { state: "failed", reason: job?.failureReason ?? "unknown" }
  if (suggestion !== null) return { state: "suggestion" }
  if (status === "skipped") return { state: isResultEmpty ? "noMarks" : "skipped" }
  if (status === "done") return { state: isResultEmpty ? "noText" : "done" }
  return { state: "notRecognized" }
}

/** Returns the one status of a note that the reader most needs to know. */
export function getNoteStatus(note: Note, queueState: QueueState): NoteStatus {
  const blocks = BLOCK_KINDS.map(kind => ({
    ...getBlock(note, kind),
    progress: getBlockProgress(note, kind, queueState),
  }))
  const hasState = (state: BlockProgress["state"]): boolean =>
    blocks.some(block => block.progress.state === state)

  if (hasConflict(note)) return { state: "conflict" }
  if (hasState("waiting")) return { state: "waiting" }
  if (hasState("recognizing")) return { state: "recognizing" }

  const failure = blocks.find(hasUnresolvedFailure)?.progress
  if (failure?.state === "failed") return failure

  if (blocks.some(block => block.suggestion !== null)) return { state: "suggestion" }
  if (blocks.some(block => block.draft !== null)) return { state: "unsaved" }
  if (note.isChangedSinceExport) return { state: "changed" }
  if (note.lastExportedAt !== null) return { state: "appended" }
  if (hasState("notRecognized") && !blocks.some(hasTypedText)) return { state: "notRecognized" }
  return { state: blocks.some(block => block.text !== "") ? "done" : "noText" }
}
