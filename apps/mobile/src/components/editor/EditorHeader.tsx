import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StarButton } from "@/components/notes/Star"
import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import { useBook } from "@/lib/books/queries"
import type { Note } from "@/lib/database/schema"
import { useLeaveGuard } from "@/lib/editor/useLeaveGuard"
import { useNoteMenu } from "@/lib/editor/useNoteMenu"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"

interface EditorHeaderProps {
  note: Note
  /** The book's notes, in the order of the previous and next buttons. */
  noteIds: string[]
  onOpenNote: (noteId: string) => void
}

export function EditorHeader({ note, noteIds, onOpenNote }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation()
  const book = useBook(note.bookId)
  const confirmLeave = useLeaveGuard()
  const showNoteMenu = useNoteMenu(note.id)
  const noteIndex = noteIds.indexOf(note.id)
  const position = t("editor.position", { position: noteIndex + 1, total: noteIds.length })
  useAnnouncement(position)

  async function openNoteAt(targetIndex: number): Promise<void> {
    if (await confirmLeave()) onOpenNote(noteIds[targetIndex])
  }

  const actions = (
    <>
      <StarButton note={note} />
      <IconButton
        icon={ChevronUp}
        label={t("editor.previousNote")}
        isDisabled={noteIndex === 0}
        onPress={() => openNoteAt(noteIndex - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t("editor.nextNote")}
        isDisabled={noteIndex === noteIds.length - 1}
        onPress={() => openNoteAt(noteIndex + 1)}
      />
      <IconButton icon={Ellipsis} label={t("common.moreOptions")} onPress={showNoteMenu} />
    </>
  )
  return <Header title={book?.title} subtitle={position} trailing={actions} />
}
