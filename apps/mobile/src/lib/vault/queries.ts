import { useIsFocused } from "@react-navigation/native"

import { useDatabaseQuery } from "@/lib/database/queries"
import type { VaultDirectory, VaultFile } from "@/lib/database/schema"

import { getDirectory } from "./directoryRepository"
import { countLibraryNewNotes, countNewNotes, type NewNoteCounts } from "./newNotes"
import {
  type AppendTarget,
  type BookTarget,
  getAppendTarget,
  getDefaultFile,
  listBookTargets,
} from "./repository"

export function useNewNoteCount(bookId: string): number {
  return useDatabaseQuery(["newNoteCount", bookId], database => countNewNotes(database, bookId), {
    isSubscribed: useIsFocused(),
  })
}

export function useLibraryNewNoteCounts(): NewNoteCounts {
  return useDatabaseQuery(["libraryNewNoteCounts"], countLibraryNewNotes, {
    isSubscribed: useIsFocused(),
  })
}

export function useAppendTarget(bookId: string): AppendTarget {
  return useDatabaseQuery(["appendTarget", bookId], database => getAppendTarget(database, bookId))
}

export function useDefaultFile(): VaultFile | null {
  return useDatabaseQuery(["defaultVaultFile"], getDefaultFile, { isSubscribed: useIsFocused() })
}

export function useVaultDirectory(): VaultDirectory | null {
  return useDatabaseQuery(["vaultDirectory"], getDirectory, { isSubscribed: useIsFocused() })
}

export function useBookTargets(): BookTarget[] {
  return useDatabaseQuery(["bookTargets"], listBookTargets, { isSubscribed: useIsFocused() })
}
