import { useIsFocused } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Header } from "@/components/ui/Header"
import { useHardwareBack } from "@/lib/navigation/useHardwareBack"
import { exitSelectionMode, selectNotes } from "@/lib/notes/selection"

interface SelectionHeaderProps {
  allNoteIds: string[]
  selectedCount: number
}

export function SelectionHeader({ allNoteIds, selectedCount }: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation()
  useHardwareBack(useIsFocused(), exitSelectionMode)
  const isAllSelected = selectedCount === allNoteIds.length
  return (
    <Header
      isTitleCentered
      title={t("notes.selectedCount", { selectedCount })}
      leading={
        <Button
          variant="plain"
          size="small"
          label={t("common.cancel")}
          onPress={exitSelectionMode}
        />
      }
      trailing={
        <Button
          variant="plain"
          size="small"
          label={t(isAllSelected ? "notes.selectNone" : "notes.selectAll")}
          onPress={() => selectNotes(isAllSelected ? [] : allNoteIds)}
        />
      }
    />
  )
}
