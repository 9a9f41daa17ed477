import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { showErrorToast } from "@/lib/feedback/toast"
import type { Library } from "@/lib/library/library"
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

/** Runs `write`, then refreshes every query. A failure shows a toast unless `onError` is given. */
export function useLibraryMutation<Variables = void, Result = void>(
  write: (library: Library, variables: Variables) => Result | Promise<Result>,
  options: Pick<UseMutationOptions<Result, Error, Variables>, "onSuccess" | "onError"> = {}
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation()
  const library = useLibrary()
  const queryClient = useQueryClient()
  return useMutation<Result, Error, Variables>({
    mutationFn: async variables => write(library, variables),
    networkMode: "always",
    onError: () => showErrorToast(t("common.writeFailed")),
    onSettled: () => invalidateDatabaseQueries(queryClient),
    ...options,
  })
}
