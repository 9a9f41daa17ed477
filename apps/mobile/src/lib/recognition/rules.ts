import type { DetectResponse, ExcerptResponse, ThoughtResponse } from "@margent/shared"

import type { FailureReason, JobKind, Recognition } from "@/lib/database/schema"
import { type BlockKind, hasTypedText, NO_SUGGESTION, type NoteBlock } from "@/lib/notes/blocks"
import { joinBlockTexts } from "@/lib/notes/joinBlockTexts"

/** The response for one photo. */
export type PageResult = DetectResponse | ExcerptResponse | ThoughtResponse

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

/** One response to these serves every note that shares the photo. */
export const SHARED_JOB_KINDS: JobKind[] = ["thought", "page"]

/** Returns the block that a job fills, or null if it fills none. */
export function getBlockKind(jobKind: JobKind): BlockKind | null {
  if (jobKind === "page") return null
  return jobKind === "detect" ? "excerpt" : jobKind
}

/** Returns the job that fills a block. An excerpt without a mask comes from the page's marks. */
export function getJobKind(blockKind: BlockKind, maskUri: string | null): JobKind {
  return blockKind === "excerpt" && maskUri === null ? "detect" : blockKind
}

/** Returns the changes that the `recognitions` of a note's pages, in order, make to `block`. */
export function resolveRecognitionResult(
  block: NoteBlock,
  kind: BlockKind,
  recognitions: Recognition[]
): Partial<NoteBlock> {
  const pageTexts = recognitions.map(recognition => recognition.text)
  const text = joinBlockTexts(kind, pageTexts, [block.draft ?? block.text])
  const finished = { ...NO_SUGGESTION, status: "done", isResultEmpty: text === "" } as const

  // An empty result can still tell that the script is unreadable.
  if (text === "") return block.text === "" ? { ...finished, recognitions } : finished
  if (!hasTypedText(block) && block.draft === null) {
    return { ...finished, text, recognitions, isEdited: false }
  }
  if (text === (block.draft ?? block.text)) return finished
  return { ...finished, suggestion: text, suggestedRecognitions: recognitions }
}

export function getResultText(result: PageResult): string {
  return "boxes" in result
    ? (result.text ?? result.boxes.map(box => box.text).join("\n"))
    : result.text
}
