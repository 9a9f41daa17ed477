import { useNavigation } from "@react-navigation/native"
import { useEffect, useRef } from "react"

import { useWrite } from "@/lib/database/useWrite"

import { createBlankNote, deleteBlankNotes } from "./blankNotes"

/**
 * Returns a function that opens the editor on a new note without a photo. If the note is still
 * blank when the calling screen regains focus, it is deleted.
 */
export function useTypedNote(): (bookId: string) => void {
  const navigation = useNavigation()
  const openNoteIdRef = useRef<string | null>(null)
  const { write } = useWrite()

  useEffect(
    () =>
      navigation.addListener("focus", () => {
        const noteId = openNoteIdRef.current
        openNoteIdRef.current = null
        if (noteId === null) return
        void write("notes.deleteBlank", ({ database }) => deleteBlankNotes(database, noteId))
      }),
    [navigation, write]
  )

  return bookId =>
    write("notes.create", library => {
      openNoteIdRef.current ??= createBlankNote(library, bookId)
      navigation.navigate("NoteEditor", { noteId: openNoteIdRef.current })
    })
}
