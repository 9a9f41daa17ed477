import { create } from "zustand"

export interface ImportCounts {
  processedCount: number
  totalCount: number
}

const IDLE_COUNTS: ImportCounts = { processedCount: 0, totalCount: 0 }

/** By book id. Imports into one book that overlap in time share their counts. */
const useImportStore = create<Partial<Record<string, ImportCounts>>>(() => ({}))

/** Returns null unless an import into the book is running. */
export function useImportCounts(bookId: string): ImportCounts | null {
  return useImportStore(countsByBookId => countsByBookId[bookId] ?? null)
}

export function incrementImportCount(
  bookId: string,
  name: keyof ImportCounts,
  amount: number
): void {
  const counts = { ...(useImportStore.getState()[bookId] ?? IDLE_COUNTS) }
  counts[name] += amount
  const isFinished = counts.processedCount >= counts.totalCount
  useImportStore.setState({ [bookId]: isFinished ? undefined : counts })
}
