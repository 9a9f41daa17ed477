import { and, count, eq, not, or, type SQL, sql } from "drizzle-orm"

import { HAS_FAILED_BLOCK, noteImages, notes } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { BLOCK_COLUMNS, BLOCK_KINDS, type BlockKind } from "@/lib/notes/blocks"
import { PAGE_ORDER } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { hasConsent } from "./consent"
import { enqueueRequests, IS_PAGE_UNKNOWN, type JobRequest } from "./jobs"
import { getJobKind } from "./rules"

const WHITE_SPACE = " \t\r\n\u00a0\u3000"

/** Returns the condition for the notes whose block of `kind` is selected. */
type MatchBlocks = (kind: BlockKind) => SQL | undefined

const matchPendingBlocks: MatchBlocks = kind => eq(notes[BLOCK_COLUMNS.status[kind]], "pending")

/** `hasUnresolvedFailure` in SQL. */
function matchFailedBlocks(bookId: string): MatchBlocks {
  const { status, isEdited, text } = BLOCK_COLUMNS
  return kind =>
    and(
      eq(notes.bookId, bookId),
      eq(notes[status[kind]], "failed"),
      or(not(notes[isEdited[kind]]), sql`trim(${notes[text[kind]]}, ${WHITE_SPACE}) = ''`)
    )
}

const HAS_PHOTO = sql`exists (select 1 from ${noteImages} where ${noteImages.noteId} = ${notes.id})`

/** A detection that found marks has already looked for the page number. */
const NEEDS_PAGE_JOB = and(IS_PAGE_UNKNOWN, eq(noteImages.detectedBoxes, []))

/** Returns the requests for each matching block of a note with a photo, in page order. */
function listRequests(database: Database, matchBlocks: MatchBlocks): JobRequest[] {
  const conditions = BLOCK_KINDS.map(matchBlocks)
  const rows = database.values<[string, string | null, ...number[]]>(sql`
    select ${notes.id}, ${noteImages.maskUri}, ${NEEDS_PAGE_JOB}, ${sql.join(conditions, sql`, `)}
    from ${notes} join ${noteImages} on ${noteImages.noteId} = ${notes.id} and ${noteImages.order} = 0
    where ${or(...conditions)} order by ${sql.join([notes.bookId, ...PAGE_ORDER], sql`, `)}
  `)
  return rows.flatMap(([noteId, maskUri, needsPageJob, ...matches]) => {
    const blockKinds = BLOCK_KINDS.filter((_, index) => matches[index])
    const kinds = blockKinds.map(kind => getJobKind(kind, maskUri))
    if (needsPageJob && kinds.includes("excerpt")) kinds.push("page")
    return kinds.map(kind => ({ noteId, kind }))
  })
}

function enqueueBlocks(library: Library, matchBlocks: MatchBlocks): void {
  if (!hasConsent(library)) return
  library.database.transaction(database =>
    enqueueRequests({ ...library, database }, listRequests(database, matchBlocks))
  )
}

/** Recognizes one block again. Does nothing without consent or without a photo. */
export function rerunBlock(library: Library, noteId: string, kind: BlockKind): void {
  enqueueBlocks(library, blockKind => (blockKind === kind ? eq(notes.id, noteId) : sql`false`))
}

export function countFailedNotes(database: Database, bookId: string): number {
  const isFailed = or(...BLOCK_KINDS.map(matchFailedBlocks(bookId)))
  const [{ noteCount }] = database
    .select({ noteCount: count() })
    .from(notes)
    .where(and(eq(notes.bookId, bookId), HAS_FAILED_BLOCK, isFailed, HAS_PHOTO))
    .all()
  return noteCount
}

export function retryFailedNotes(library: Library, bookId: string): void {
  enqueueBlocks(library, matchFailedBlocks(bookId))
}

/** Counts the notes with a photo that was captured, or whose job was canceled, without consent. */
export function countPendingNotes(database: Database): number {
  return new Set(listRequests(database, matchPendingBlocks).map(request => request.noteId)).size
}

export function recognizePendingNotes(library: Library): void {
  enqueueBlocks(library, matchPendingBlocks)
}
