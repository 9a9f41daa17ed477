import { type ReactNode, useEffect } from "react"

import { NoteEditor } from "@/components/editor/NoteEditor"
import { Screen } from "@/components/ui/Screen"
import { resetEditor, resetEditorForNextNote } from "@/lib/editor/editorStore"
import { useEditorNote, useInitialNoteOrder } from "@/lib/editor/queries"
import { useBlankNoteCleanup } from "@/lib/editor/useTypedNote"
import type { RootScreenProps } from "@/navigation/routes"

export function NoteEditorScreen({ navigation, route }: RootScreenProps<"NoteEditor">): ReactNode {
  const note = useEditorNote(route.params.noteId)
  const noteIds = useInitialNoteOrder(note)
  const isDeleted = note === null

  useBlankNoteCleanup()
  useEffect(() => resetEditor, [])

  useEffect(() => {
    if (isDeleted) navigation.goBack()
  }, [isDeleted, navigation])

  function openNote(noteId: string): void {
    resetEditorForNextNote()
    navigation.setParams({ noteId })
  }

  return (
    <Screen>{note && <NoteEditor note={note} noteIds={noteIds} onOpenNote={openNote} />}</Screen>
  )
}
