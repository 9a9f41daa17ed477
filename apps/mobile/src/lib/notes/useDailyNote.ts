import { useIsFocused } from "@react-navigation/native"
import { useEffect, useSyncExternalStore } from "react"
import { AppState } from "react-native"

import { useDatabaseQuery } from "@/lib/database/queries"
import { useWrite } from "@/lib/database/useWrite"
import { useSettings } from "@/lib/settings/queries"

import { type DailyNote, getDailyNote, getLocalDate, saveDailyNote } from "./dailyNote"

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange)
  return () => subscription.remove()
}

/** Returns today's note. After midnight it changes when the reader returns to the app or the shelf. */
export function useDailyNote(): DailyNote | null {
  const { write } = useWrite()
  const { dailyNoteId, dailyNoteDate } = useSettings()
  const localDate = useSyncExternalStore(subscribeToAppState, getLocalDate)
  const note = useDatabaseQuery(
    ["dailyNote", localDate],
    database => getDailyNote(database, localDate),
    { isSubscribed: useIsFocused() }
  )

  const noteId = note?.id
  const isSaved = noteId === dailyNoteId && localDate === dailyNoteDate
  useEffect(() => {
    if (noteId === undefined || isSaved) return
    void write("notes.saveDailyNote", ({ database }) => saveDailyNote(database, localDate, noteId))
  }, [isSaved, localDate, noteId, write])

  return note
}
