import Copy from "lucide-react-native/icons/copy"
import FilePlus from "lucide-react-native/icons/file-plus"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import type { Book } from "@/lib/database/schema"
import { listExportNotices } from "@/lib/export/exportActions"
import {
  useExportableNoteIds,
  useGuessedPageCount,
  useUnsavedNoteCount,
} from "@/lib/export/queries"
import type { ExportActions } from "@/lib/export/useExportActions"
import { useAppendFile } from "@/lib/vault/queries"

import { ExportPreview } from "./ExportPreview"

interface ExportSheetProps {
  isOpen: boolean
  book: Book
  selectedIds: string[]
  actions: ExportActions
  onClose: () => void
}

interface ExportButtonsProps extends Pick<ExportSheetProps, "book" | "actions" | "onClose"> {
  hasUnsavedText: boolean
}

function ExportButtons({ book, actions, onClose, hasUnsavedText }: ExportButtonsProps): ReactNode {
  const { t } = useTranslation()
  const file = useAppendFile(book.id)

  // An append can ask questions, which open in a sheet of their own.
  async function closeAndAppend(): Promise<void> {
    onClose()
    await actions.appendSelection()
  }

  // Copy and Share ask only about unsaved text.
  function runExport(exportSelection: () => Promise<unknown>): Promise<unknown> {
    if (hasUnsavedText) onClose()
    return exportSelection()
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
        {file
          ? t("vault.appendsTo", { fileName: file.displayName })
          : t("vault.appendsAfterChoice")}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          size="small"
          icon={Share}
          label={t("exporting.shareFile")}
          onPress={() => runExport(actions.shareSelection)}
          className="grow"
        />
        <Button
          size="small"
          icon={Copy}
          label={t("exporting.copyToClipboard")}
          onPress={() => runExport(actions.copySelection)}
          className="grow"
        />
      </View>
    </View>
  )
}

export function ExportSheet({
  isOpen,
  book,
  selectedIds,
  actions,
  onClose,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation()
  const noteIds = useExportableNoteIds(book.id, selectedIds)
  const skippedCount = selectedIds.length - noteIds.length
  const notices = listExportNotices(skippedCount, useGuessedPageCount(isOpen ? noteIds : []))
  // The preview omits unsaved text. Each action offers to save it.
  const unsavedCount = useUnsavedNoteCount(book.id, selectedIds)
  if (unsavedCount > 0) notices.push(t("exporting.unsaved.title", { count: unsavedCount }))

  if (noteIds.length === 0) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t("exporting.nothingToExport")}
        message={t("exporting.noText", { count: skippedCount })}
      >
        <Button label={t("common.close")} onPress={onClose} />
      </Sheet>
    )
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("exporting.title", { count: noteIds.length })}
      message={notices.length > 0 ? notices.join("\n") : undefined}
    >
      <ExportPreview book={book} noteIds={noteIds} />
      <ExportButtons
        book={book}
        actions={actions}
        onClose={onClose}
        hasUnsavedText={unsavedCount > 0}
      />
    </Sheet>
  )
}
