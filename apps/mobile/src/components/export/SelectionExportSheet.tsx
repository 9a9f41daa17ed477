import FilePlus from "lucide-react-native/icons/file-plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import type { Book } from "@/lib/database/schema"
import { filterGroups } from "@/lib/export/noteExport"
import type { ExportActions } from "@/lib/export/useExportActions"
import { useNoteIds } from "@/lib/notes/queries"
import { describeAppendTarget } from "@/lib/vault/describeTarget"
import { useAppendTarget } from "@/lib/vault/queries"

import { ExportSheet } from "./ExportSheet"

interface SelectionExportSheetProps {
  isOpen: boolean
  book: Book
  selectedIds: string[]
  actions: ExportActions
  onClose: () => void
}

function AppendButton({
  book,
  actions,
  onClose,
}: Pick<SelectionExportSheetProps, "book" | "actions" | "onClose">): ReactNode {
  const { t } = useTranslation()
  const target = useAppendTarget(book.id)

  // An append can ask questions, which open in a sheet of their own.
  async function closeAndAppend(): Promise<void> {
    onClose()
    await actions.appendSelection()
  }

  return (
    <View className="gap-2">
      <Button
        variant="primary"
        icon={FilePlus}
        label={t("vault.append")}
        isBusy={actions.isAppending}
        onPress={closeAndAppend}
      />
      <Text variant="caption" color="muted-foreground" numberOfLines={2} className="text-center">
        {describeAppendTarget(t, target)}
      </Text>
    </View>
  )
}

/** The Export Sheet for the selected notes of one book, which can also be appended. */
export function SelectionExportSheet({
  isOpen,
  book,
  selectedIds,
  actions,
  onClose,
}: SelectionExportSheetProps): ReactNode {
  const groups = filterGroups([{ book, noteIds: useNoteIds(book.id) }], selectedIds)
  return (
    <ExportSheet isOpen={isOpen} groups={groups} actions={actions} onClose={onClose}>
      <AppendButton book={book} actions={actions} onClose={onClose} />
    </ExportSheet>
  )
}
