import { showExportToast } from "@/lib/export/exportActions"
import { countConflictingNotes, listEmptyNoteIds } from "@/lib/export/exportNotes"
import { resolveUnsavedText } from "@/lib/export/unsavedText"
import { showErrorToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import type { Database } from "@/services/services"

import type { AppendRequest } from "./append"
import { listFailures, useAppendAllStore } from "./appendAllStore"
import { appendBooks, type BookResult } from "./appendBooks"
import { askDirectoryChoice, confirmConflictingNotes } from "./appendPrompts"
import { chooseDirectory } from "./directoryActions"
import { clearDirectoryFileNames } from "./directoryRepository"
import { listNewNoteRequests } from "./newNotes"
import { getAppendTarget } from "./repository"
import { type BookFailure, hasFailureReason, resolveFailure } from "./resolveFailure"

/** A run that ends sooner shows no progress sheet. */
const SHEET_DELAY_MS = 300

function listRequestedNoteIds(requests: AppendRequest[]): string[] {
  return requests.flatMap(request => request.notes.map(note => note.id))
}

/** Returns a sentence about the appended notes, or null if there are none. */
export function describeAppendedNotes(results: BookResult[]): string | null {
  const appended = results.filter(result => result.status === "appended")
  if (appended.length === 0) return null
  const count = appended.reduce((sum, result) => sum + result.request.notes.length, 0)
  const fileNames = [...new Set(appended.map(result => result.fileName))]
  return fileNames.length === 1
    ? i18n.t("vault.appended", { count, fileName: fileNames[0] })
    : i18n.t("vault.all.appended", { count, fileCount: fileNames.length })
}

async function appendWithProgress(
  library: Library,
  requests: AppendRequest[]
): Promise<BookResult[]> {
  const controller = new AbortController()
  const showProgress = (bookIndex: number): void =>
    useAppendAllStore.setState({
      progress: {
        bookIndex,
        bookCount: requests.length,
        bookTitle: requests[bookIndex].book.title,
      },
    })
  showProgress(0)
  useAppendAllStore.setState({ controller })
  const timer = setTimeout(
    () => useAppendAllStore.setState({ isSheetOpen: !controller.signal.aborted }),
    SHEET_DELAY_MS
  )
  library.system.setKeepAwake(true)
  try {
    return await appendBooks(library, requests, {
      signal: controller.signal,
      onBookStart: showProgress,
    })
  } catch (error) {
    useAppendAllStore.setState({ isSheetOpen: false })
    throw error
  } finally {
    clearTimeout(timer)
    library.system.setKeepAwake(false)
    useAppendAllStore.setState({ controller: null })
  }
}

/** Replaces the results of the books in `newResults`, and returns all results. */
function mergeResults(newResults: BookResult[]): BookResult[] {
  const allResults = [...useAppendAllStore.getState().results, ...newResults]
  const results = [...new Map(allResults.map(result => [result.request.book.id, result])).values()]
  useAppendAllStore.setState({ results })
  return results
}

function showAppendedToast(database: Database, results: BookResult[]): void {
  const message = describeAppendedNotes(results)
  const appended = results.filter(result => result.status === "appended")
  const noteIds = listRequestedNoteIds(appended.map(result => result.request))
  if (message) showExportToast(database, message, noteIds, noteIds)
}

async function appendAndReport(library: Library, requests: AppendRequest[]): Promise<void> {
  const results = mergeResults(await appendWithProgress(library, requests))
  const failures = listFailures(results)
  library.system.playHaptic(failures.length === 0 ? "success" : "error")
  if (failures.some(failure => !hasFailureReason(failure, "directoryLost"))) {
    useAppendAllStore.setState({ isSheetOpen: true, progress: null })
    return
  }
  useAppendAllStore.setState({ isSheetOpen: false })
  showAppendedToast(library.database, results)
  // One question serves all books of a lost directory.
  if (failures.length > 0 && (await resolveFailure(library, failures[0]))) {
    await retryFailures(library, failures)
  }
}

export function retryFailures(library: Library, failures: BookFailure[]): Promise<void> {
  return appendAndReport(
    library,
    failures.map(failure => failure.request)
  )
}

export async function resolveAndRetry(library: Library, failure: BookFailure): Promise<void> {
  if (await resolveFailure(library, failure)) await retryFailures(library, [failure])
}

export function recreateMissingFiles(library: Library, failures: BookFailure[]): Promise<void> {
  const bookIds = failures.map(failure => failure.request.book.id)
  clearDirectoryFileNames(library.database, bookIds)
  return retryFailures(library, failures)
}

/** Omits the notes that have only a draft, so that no file is created for them. */
function omitEmptyNotes(database: Database, requests: AppendRequest[]): AppendRequest[] {
  return requests
    .map(({ book, notes }) => {
      const emptyIds = new Set(listEmptyNoteIds(database, book.id))
      return { book, notes: notes.filter(note => !emptyIds.has(note.id)) }
    })
    .filter(request => request.notes.length > 0)
}

/** Offers the directory picker if a book has no file. Returns no request if the reader cancels. */
async function requireTargets(
  library: Library,
  requests: AppendRequest[]
): Promise<AppendRequest[]> {
  const requestsWithTarget = requests.filter(request => {
    const { file, directory } = getAppendTarget(library.database, request.book.id)
    return file !== null || directory !== null
  })
  if (requestsWithTarget.length === requests.length) return requests

  const answer = await askDirectoryChoice(requestsWithTarget.length > 0)
  if (answer === "skip") return requestsWithTarget
  return answer === "choose" && (await chooseDirectory(library)) ? requests : []
}

/** Appends the new notes of every book, with every question and message. */
export async function runAppendAllFlow(library: Library): Promise<void> {
  const { database } = library
  const newRequests = await requireTargets(library, listNewNoteRequests(database))
  const noteIds = listRequestedNoteIds(newRequests)
  if (noteIds.length === 0 || !(await resolveUnsavedText(database, noteIds))) return

  const conflictCount = countConflictingNotes(database, noteIds)
  if (conflictCount > 0 && !(await confirmConflictingNotes(conflictCount))) return

  const requests = omitEmptyNotes(database, newRequests)
  if (requests.length === 0) {
    showErrorToast(i18n.t("exporting.noText", { count: noteIds.length }))
    return
  }
  useAppendAllStore.setState({ results: [] })
  await appendAndReport(library, requests)
}
