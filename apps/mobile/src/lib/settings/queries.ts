import { useDatabaseQuery, useLibraryMutation } from "@/lib/database/queries"
import type { Settings } from "@/lib/database/schema"

import { getSettings, type SettingsChanges, updateSettings } from "./repository"

export function useSettings(): Settings {
  return useDatabaseQuery(["settings"], getSettings)
}

export function useUpdateSettings(): (changes: SettingsChanges) => void {
  const { mutate } = useLibraryMutation(({ database }, changes: SettingsChanges) =>
    updateSettings(database, changes)
  )
  return mutate
}
