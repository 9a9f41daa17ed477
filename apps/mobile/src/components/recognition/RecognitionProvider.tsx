import { useQueryClient } from "@tanstack/react-query"
import { type ReactNode, useEffect } from "react"
import { AppState } from "react-native"

import { invalidateDatabaseQueries, useDatabaseQuery } from "@/lib/database/queries"
import { useLibrary } from "@/lib/library/LibraryContext"
import { listLeadingJobIds } from "@/lib/recognition/jobTransitions"
import { getQueue } from "@/lib/recognition/queue"

/** Runs the job queue while the app is open. */
export function RecognitionProvider({ children }: { children: ReactNode }): ReactNode {
  const queue = getQueue(useLibrary())
  const queryClient = useQueryClient()

  useEffect(() => {
    const unsubscribe = queue.subscribe(() => void invalidateDatabaseQueries(queryClient))
    const appStateSubscription = AppState.addEventListener("change", state => {
      if (state === "active") void queue.resume()
    })
    void queue.start()
    return () => {
      unsubscribe()
      appStateSubscription.remove()
      queue.stop()
    }
  }, [queue, queryClient])

  // Every write repeats this query, so no caller has to notify the queue.
  const leadingJobIds = useDatabaseQuery(["leadingJobIds"], listLeadingJobIds)
  useEffect(() => void queue.dispatchDueJobs(), [queue, leadingJobIds])

  return children
}
