import { create } from "zustand"

import type { BookResult } from "./appendBooks"
import type { BookFailure } from "./resolveFailure"

export interface AppendProgress {
  bookIndex: number
  bookCount: number
  bookTitle: string
}

interface AppendAllState {
  isSheetOpen: boolean
  /** Null while the sheet shows `results`. Remains set after a success, for the exit animation. */
  progress: AppendProgress | null
  /** The latest result of each book. */
  results: BookResult[]
  controller: AbortController | null
}

export const useAppendAllStore = create<AppendAllState>(() => ({
  isSheetOpen: false,
  progress: null,
  results: [],
  controller: null,
}))

export function listFailures(results: BookResult[]): BookFailure[] {
  return results.filter(result => result.status !== "appended")
}

/** A running Append all stops after its current book. */
export function closeAppendAllSheet(): void {
  useAppendAllStore.getState().controller?.abort()
  useAppendAllStore.setState({ isSheetOpen: false })
}
