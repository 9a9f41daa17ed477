import { useNavigation } from "@react-navigation/native"
import { useEffect, useRef } from "react"

import { useLibraryMutation } from "@/lib/database/queries"

import { createBlankNote, deleteBlankNotes } from "./blankNotes"

/**
 * Returns a function that opens the editor on a new note without a photo. If the note is still
 * blank when the calling screen regains focus, it is deleted.
 */
export function useTypedNote(): (bookId: string) => void {
  const navigation = useNavigation()
  const openNoteIdRef = useRef<string | null>(null)

  const { mutate: openTypedNote } = useLibraryMutation((library, bookId: string) => {
    // A double tap opens the same note twice.
    const noteId = openNoteIdRef.current ?? createBlankNote(library, bookId)
    openNoteIdRef.current = noteId
    navigation.navigate("NoteEditor", { noteId })
  })
  const { mutate: deleteIfBlank } = useLibraryMutation(({ database }, noteId: string) =>
    deleteBlankNotes(database, noteId)
  )

  useEffect(
    () =>
      navigation.addListener("focus", () => {
        if (openNoteIdRef.current !== null) deleteIfBlank(openNoteIdRef.current)
        openNoteIdRef.current = null
      }),
    [navigation, deleteIfBlank]
  )

  return openTypedNote
}
