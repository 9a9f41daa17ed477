import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Pressable } from "@/components/ui/Pressable"
import { useCheckBadge } from "@/components/wordCheck/useCheckBadge"
import type { Note } from "@/lib/database/schema"
import { hideToast } from "@/lib/feedback/toast"
import { describePage } from "@/lib/notes/describePage"
import { toggleNoteSelection, useSelectedNoteIds } from "@/lib/notes/selection"
import { useNoteStatusLabel } from "@/lib/recognition/useStatus"
import { mergeClassNames } from "@/lib/theme/classNames"

interface NotePressableProps {
  note: Note
  /** What `children` show of the note. Screen readers read them between its page and its status. */
  texts: string[]
  className: string
  children: ReactNode
}

/** A note in either view of a book. It opens the editor, and is a checkbox in selection mode. */
export function NotePressable({ note, texts, className, children }: NotePressableProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const selectedNoteIds = useSelectedNoteIds()
  const statusLabel = useNoteStatusLabel(note)
  const checkBadge = useCheckBadge(note)

  function openNote(): void {
    // "Next page" would cover the editor's fields.
    hideToast()
    navigation.navigate("NoteEditor", { noteId: note.id })
  }

  const starLabel = note.isStarred && t("notes.star.starred")
  const labels = [describePage(note, t), ...texts, starLabel, checkBadge?.label, statusLabel]
  return (
    <Pressable
      role={selectedNoteIds ? "checkbox" : "button"}
      aria-checked={selectedNoteIds?.has(note.id)}
      aria-label={labels.filter(Boolean).join(", ")}
      onPress={() => (selectedNoteIds ? toggleNoteSelection(note.id) : openNote())}
      onLongPress={() => toggleNoteSelection(note.id)}
      className={mergeClassNames("border-t border-border px-4 active:bg-muted", className)}
    >
      {children}
    </Pressable>
  )
}
