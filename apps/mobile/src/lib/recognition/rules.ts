import type { DetectResponse } from "@margent/shared"

import type { FailureReason, JobKind } from "@/lib/database/schema"
import type { BlockKind, NoteBlock } from "@/lib/notes/blocks"

const RETRY_DELAYS_MS = [5000, 30_000, 120_000]
export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS)

/** The Margent server sent no response, so the job can succeed on another network. */
export const NETWORK_FAILURE_REASONS: FailureReason[] = ["unreachable", "timeout", "notMargent"]
const RETRYABLE_REASONS: FailureReason[] = [
  ...NETWORK_FAILURE_REASONS,
  "serverError",
  "storageError",
]

/** Returns the delay before the next try of a job with `attempts` retries, or null if it fails. */
export function getRetryDelayMs(attempts: number, reason: FailureReason): number | null {
  return RETRYABLE_REASONS.includes(reason) ? (RETRY_DELAYS_MS[attempts] ?? null) : null
}

/** Returns the block that a job fills. */
export function getBlockKind(jobKind: JobKind): BlockKind {
  return jobKind === "detect" ? "excerpt" : jobKind
}

/** Returns the job that fills a block. An excerpt without a mask comes from the page's marks. */
export function getJobKind(blockKind: BlockKind, maskUri: string | null): JobKind {
  return blockKind === "excerpt" && maskUri === null ? "detect" : blockKind
}

/** Returns the changes that a recognized `resultText` makes to `block`. */
export function resolveRecognitionResult(block: NoteBlock, resultText: string): Partial<NoteBlock> {
  const text = resultText.trim()
  const finished = { status: "done", suggestion: null, isResultEmpty: text === "" } as const

  if (text === "") return finished
  if (!block.isEdited && block.draft === null) return { ...finished, text }
  return text === (block.draft ?? block.text) ? finished : { ...finished, suggestion: text }
}

/** Returns the changes that a detect job's `response` makes to the excerpt `block`. */
export function resolveDetectionResult(
  block: NoteBlock,
  { boxes, text }: DetectResponse
): Partial<NoteBlock> {
  if (boxes.length === 0) return { status: "skipped", suggestion: null, isResultEmpty: true }
  return resolveRecognitionResult(block, text ?? boxes.map(box => box.text).join("\n"))
}
