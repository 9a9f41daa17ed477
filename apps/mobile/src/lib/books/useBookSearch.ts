import type { BookSearchResult } from "@margent/shared"
import { useMutation } from "@tanstack/react-query"
import { useEffect, useRef } from "react"

import { useLibrary } from "@/lib/library/LibraryContext"
import { searchBooks } from "@/lib/server/client"
import { ServerError } from "@/lib/server/serverError"

type FailureStatus = "offline" | "noServer" | "failed"

export interface BookSearch {
  status: "idle" | "searching" | "found" | "noResults" | FailureStatus
  results: BookSearchResult[]
  startSearch: (title: string) => void
  clearSearch: () => void
}

function getFailureStatus(error: Error): FailureStatus {
  const reason = error instanceof ServerError ? error.reason : null
  return reason === "offline" || reason === "noServer" ? reason : "failed"
}

/** A mutation and not a query, because only a tap may send the title. */
export function useBookSearch(): BookSearch {
  const library = useLibrary()
  const controllerRef = useRef<AbortController>(null)
  const search = useMutation({
    networkMode: "always",
    mutationFn: ({ title, signal }: { title: string; signal: AbortSignal }) =>
      searchBooks(library, title, signal),
    onError(error, { signal }) {
      if (!signal.aborted) library.errorLog.recordError("books.search", error)
    },
  })
  const results = search.data ?? []

  useEffect(() => () => controllerRef.current?.abort(), [])

  function startSearch(title: string): void {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    search.mutate({ title, signal: controllerRef.current.signal })
  }

  function clearSearch(): void {
    controllerRef.current?.abort()
    search.reset()
  }

  function getStatus(): BookSearch["status"] {
    if (search.isIdle) return "idle"
    if (search.isPending) return "searching"
    if (search.isError) return getFailureStatus(search.error)
    return results.length > 0 ? "found" : "noResults"
  }

  return { status: getStatus(), results, startSearch, clearSearch }
}
