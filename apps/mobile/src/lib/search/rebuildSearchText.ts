import { isInList, selectRows, splitIntoBatches, upsertRows } from "@/lib/database/batches"
import { notes } from "@/lib/database/schema"
import { createCheckpoint } from "@/lib/scheduling/checkpoint"
import { getSettings, updateSettings } from "@/lib/settings/repository"
import type { Database } from "@/services/services"

import { getSearchText } from "./searchText"

const BATCH_SIZE = 25

/** Recomputes `notes.searchText` if a migration asked for it. Search uses the old values meanwhile. */
export async function rebuildSearchText(database: Database): Promise<void> {
  if (!getSettings(database).isSearchTextOutdated) return

  const yieldIfDue = createCheckpoint()
  const noteIds = database.values<[string]>(database.select({ id: notes.id }).from(notes)).flat()
  for (const batch of splitIntoBatches(noteIds, BATCH_SIZE)) {
    await yieldIfDue()
    const rows = database.select().from(notes).where(isInList(notes.id, batch)).all()
    const updatedRows = rows.map(note => ({ ...note, searchText: getSearchText(note) }))
    upsertRows(database, notes, selectRows(notes, updatedRows))
  }
  updateSettings(database, { isSearchTextOutdated: false })
}
