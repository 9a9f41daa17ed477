import Copy from "lucide-react-native/icons/copy"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/Sheet"
import { listExportNotices } from "@/lib/export/exportActions"
import { type BookNotes, flattenNoteIds } from "@/lib/export/noteExport"
import {
  useExportableNoteIds,
  useGuessedPageCount,
  useUnsavedNoteCount,
} from "@/lib/export/queries"
import type { MarkdownActions } from "@/lib/export/useExportActions"

import { ExportPreview } from "./ExportPreview"

interface ExportSheetProps {
  isOpen: boolean
  /** Each with its notes in page order. */
  groups: BookNotes[]
  actions: MarkdownActions
  onClose: () => void
  /** The main action. Without it, Share is the main action. */
  children?: ReactNode
}

export function ExportSheet({
  isOpen,
  groups,
  actions,
  onClose,
  children,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation()
  const noteIds = useExportableNoteIds(groups)
  const skippedCount = flattenNoteIds(groups).length - noteIds.length
  const notices = listExportNotices(skippedCount, useGuessedPageCount(isOpen ? noteIds : []))
  // The preview omits unsaved text. Each action offers to save it.
  const unsavedCount = useUnsavedNoteCount(groups)
  if (unsavedCount > 0) notices.push(t("exporting.unsaved.title", { count: unsavedCount }))

  // The question about unsaved text opens in a sheet of its own.
  function runExport(exportSelection: () => Promise<unknown>): Promise<unknown> {
    if (unsavedCount > 0) onClose()
    return exportSelection()
  }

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
      <ExportPreview groups={groups} noteIds={noteIds} />
      <View className="gap-3">
        {children}
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="small"
            variant={children ? "secondary" : "primary"}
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
    </Sheet>
  )
}
