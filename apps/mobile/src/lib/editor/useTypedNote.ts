import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"

import { useWrite } from "@/lib/database/useWrite"
import { useLibrary } from "@/lib/library/LibraryContext"

import { createBlankNote, deleteBlankNotes, hasBlankNotes } from "./blankNotes"

/** Returns a function that opens the editor on a new note without a photo. */
export function useTypedNote(): (bookId: string) => Promise<boolean> {
  const navigation = useNavigation()
  const { write } = useWrite()
  return bookId =>
    write("notes.create", library =>
      navigation.navigate("NoteEditor", { noteId: createBlankNote(library, bookId) })
    )
}

/** Deletes the typed notes that are blank when the editor closes, however it was opened. */
export function useBlankNoteCleanup(): void {
  const { database } = useLibrary()
  const { write } = useWrite()
  useEffect(
    () => () => {
      if (hasBlankNotes(database)) void write("notes.deleteBlank", () => deleteBlankNotes(database))
    },
    [database, write]
  )
}
