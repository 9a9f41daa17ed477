import { useIsFocused } from "@react-navigation/native"

import { useDatabaseQuery } from "@/lib/database/queries"
import type { VaultFile } from "@/lib/database/schema"

import { listNewNoteIds } from "./newNotes"
import { type BookTarget, getAppendTarget, getDefaultFile, listBookTargets } from "./repository"

export function useNewNoteIds(bookId: string): string[] {
  return useDatabaseQuery(["newNoteIds", bookId], database => listNewNoteIds(database, bookId), {
    isSubscribed: useIsFocused(),
  })
}

/** Returns the book's file, or else the default file. */
export function useAppendFile(bookId: string): VaultFile | null {
  return useDatabaseQuery(
    ["appendFile", bookId],
    database => getAppendTarget(database, bookId).file
  )
}

export function useDefaultFile(): VaultFile | null {
  return useDatabaseQuery(["defaultVaultFile"], getDefaultFile, { isSubscribed: useIsFocused() })
}

export function useBookTargets(): BookTarget[] {
  return useDatabaseQuery(["bookTargets"], listBookTargets, { isSubscribed: useIsFocused() })
}
