import { useDatabaseQuery } from "@/lib/database/queries"
import type { Settings } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"

import { getSettings, type SettingsChanges, updateSettings } from "./repository"

export function useSettings(): Settings {
  return useDatabaseQuery(["settings"], getSettings)
}

export function useUpdateSettings(): (changes: SettingsChanges) => Promise<boolean> {
  const { write } = useWrite()
  return changes => write("settings.update", ({ database }) => updateSettings(database, changes))
}
