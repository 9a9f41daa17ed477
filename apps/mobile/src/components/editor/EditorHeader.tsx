import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Eye from "lucide-react-native/icons/eye"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import { useBook } from "@/lib/books/queries"
import type { Note } from "@/lib/database/schema"
import { togglePreview, useEditorStore } from "@/lib/editor/editorStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"
import { useLeaveGuard } from "@/lib/editor/useLeaveGuard"
import { useNoteMenu } from "@/lib/editor/useNoteMenu"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"

interface EditorHeaderProps {
  note: Note
  hasPhoto: boolean
  /** The book's notes, in the order of the previous and next buttons. */
  noteIds: string[]
  onOpenNote: (noteId: string) => void
}

export function EditorHeader({
  note,
  hasPhoto,
  noteIds,
  onOpenNote,
}: EditorHeaderProps): ReactNode {
  const { t } = useTranslation()
  const book = useBook(note.bookId)
  const isPreviewVisible = useEditorStore(state => state.isPreviewVisible)
  const confirmLeave = useLeaveGuard()
  const { commitDetails } = useDetailCommits()
  const showNoteMenu = useNoteMenu(note.id, hasPhoto)
  const noteIndex = noteIds.indexOf(note.id)
  const position = t("editor.position", { position: noteIndex + 1, total: noteIds.length })
  useAnnouncement(position)

  async function openNoteAt(targetIndex: number): Promise<void> {
    if (await confirmLeave()) onOpenNote(noteIds[targetIndex])
  }

  function switchView(): void {
    void commitDetails()
    Keyboard.dismiss()
    togglePreview()
  }

  const actions = (
    <>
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
      <IconButton
        icon={isPreviewVisible ? Pencil : Eye}
        iconSize={isPreviewVisible ? 20 : 22}
        label={t(isPreviewVisible ? "editor.preview.hide" : "editor.preview.show")}
        onPress={switchView}
      />
      <IconButton icon={Ellipsis} label={t("common.moreOptions")} onPress={showNoteMenu} />
    </>
  )
  return <Header title={book?.title} subtitle={position} trailing={actions} />
}
