import { type QueryClient, type QueryKey, useQuery } from "@tanstack/react-query"

import { useLibrary } from "@/lib/library/LibraryContext"
import type { Database } from "@/services/services"

const DATABASE_QUERY_KEY = "database"

export function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] })
}

interface DatabaseQueryOptions {
  /** A covered screen passes false, so that writes on another screen do not repeat its query. */
  isSubscribed?: boolean
}

/**
 * Returns the result of `read` from the first render on, and repeats it after each write.
 * `read` returns null for a missing row, because React Query rejects undefined.
 */
export function useDatabaseQuery<Result extends NonNullable<unknown> | null>(
  key: QueryKey,
  read: (database: Database) => Result,
  { isSubscribed = true }: DatabaseQueryOptions = {}
): Result {
  const { database } = useLibrary()
  const { data } = useQuery<Result>({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    initialData: () => read(database),
    subscribed: isSubscribed,
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    throwOnError: true,
  })
  return data as Result
}
