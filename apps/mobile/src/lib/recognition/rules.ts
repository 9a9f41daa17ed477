import type { DetectResponse, TextResponse } from "@margent/shared"

import type { FailureReason, JobKind } from "@/lib/database/schema"
import { type BlockKind, hasTypedText, type NoteBlock } from "@/lib/notes/blocks"
import { joinBlockTexts } from "@/lib/notes/joinBlockTexts"

/** The response for one photo. */
export type PageResult = DetectResponse | TextResponse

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
  if (!hasTypedText(block) && block.draft === null) return { ...finished, text, isEdited: false }
  return text === (block.draft ?? block.text) ? finished : { ...finished, suggestion: text }
}

function getResultText(result: PageResult): string {
  return "boxes" in result
    ? (result.text ?? result.boxes.map(box => box.text).join("\n"))
    : result.text
}

/** Returns the changes that the `results` of a note's pages, in order, make to `block`. */
export function resolvePageResults(
  block: NoteBlock,
  kind: BlockKind,
  results: PageResult[]
): Partial<NoteBlock> {
  const hasNoMarks = results.every(result => "boxes" in result && result.boxes.length === 0)
  if (hasNoMarks) return { status: "skipped", suggestion: null, isResultEmpty: true }
  return resolveRecognitionResult(block, joinBlockTexts(kind, results.map(getResultText)))
}
