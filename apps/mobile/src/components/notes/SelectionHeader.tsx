import { useIsFocused } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Header } from "@/components/ui/Header"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useHardwareBack } from "@/lib/navigation/useHardwareBack"
import { listNoteIds } from "@/lib/notes/repository"
import { exitSelectionMode, selectNotes } from "@/lib/notes/selection"

interface SelectionHeaderProps {
  bookId: string
  noteCount: number
  selectedCount: number
}

export function SelectionHeader({
  bookId,
  noteCount,
  selectedCount,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation()
  const { database } = useLibrary()
  useHardwareBack(useIsFocused(), exitSelectionMode)
  const isAllSelected = selectedCount === noteCount
  return (
    <Header
      isTitleCentered
      title={t("notes.selectedCount", { selectedCount })}
      leading={
        <Button
          isInBar
          variant="plain"
          size="small"
          label={t("common.cancel")}
          onPress={exitSelectionMode}
        />
      }
      trailing={
        <Button
          isInBar
          variant="plain"
          size="small"
          label={t(isAllSelected ? "notes.selectNone" : "notes.selectAll")}
          onPress={() => selectNotes(isAllSelected ? [] : listNoteIds(database, bookId))}
        />
      }
    />
  )
}
