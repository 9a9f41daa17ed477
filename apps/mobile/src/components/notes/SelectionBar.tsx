import Copy from "lucide-react-native/icons/copy"
import FilePlus from "lucide-react-native/icons/file-plus"
import FolderInput from "lucide-react-native/icons/folder-input"
import Merge from "lucide-react-native/icons/merge"
import Quote from "lucide-react-native/icons/quote"
import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SelectionExportSheet } from "@/components/export/SelectionExportSheet"
import { BarButton } from "@/components/ui/BarButton"
import { Button } from "@/components/ui/Button"
import type { Book } from "@/lib/database/schema"
import { useExportActions } from "@/lib/export/useExportActions"
import { useSelectionActions } from "@/lib/notes/useSelectionActions"
import { usePassageSharing } from "@/lib/sharing/usePassageSharing"

import { MoveSheet } from "./MoveSheet"

interface SelectionBarProps {
  book: Book
  noteIds: string[]
}

export function SelectionBar({ book, noteIds }: SelectionBarProps): ReactNode {
  const { t } = useTranslation()
  const { deleteSelection, mergeSelection, moveSelection } = useSelectionActions(noteIds)
  const exportActions = useExportActions(book, noteIds)
  const sharePassage = usePassageSharing()
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false)
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false)
  const isEmpty = noteIds.length === 0
  return (
    <View className="border-t border-border">
      <View className="flex-row gap-3 px-4 pt-2">
        <Button
          isInBar
          size="small"
          icon={FolderInput}
          label={t("notes.move.action")}
          isDisabled={isEmpty}
          onPress={() => setIsMoveSheetOpen(true)}
          className="flex-1"
        />
        {noteIds.length === 1 ? (
          <Button
            isInBar
            size="small"
            icon={Quote}
            label={t("exporting.share")}
            accessibilityLabel={t("sharing.action")}
            onPress={() => sharePassage(noteIds[0])}
            className="flex-1"
          />
        ) : (
          <Button
            isInBar
            size="small"
            icon={Merge}
            label={t("notes.merge.action")}
            isDisabled={isEmpty}
            onPress={mergeSelection}
            className="flex-1"
          />
        )}
      </View>
      <View className="flex-row justify-center">
        <BarButton
          icon={Copy}
          label={t("exporting.copy")}
          isDisabled={isEmpty}
          onPress={exportActions.copySelection}
        />
        <BarButton
          icon={Share}
          label={t("exporting.export")}
          isDisabled={isEmpty}
          onPress={() => setIsExportSheetOpen(true)}
        />
        <BarButton
          icon={FilePlus}
          label={t(exportActions.isAppending ? "vault.appending" : "vault.append")}
          isDisabled={isEmpty || exportActions.isAppending}
          onPress={exportActions.appendSelection}
        />
        <BarButton
          icon={Trash}
          label={t("common.delete")}
          color="destructive-foreground"
          isDisabled={isEmpty}
          onPress={deleteSelection}
        />
      </View>
      <SelectionExportSheet
        isOpen={isExportSheetOpen}
        book={book}
        selectedIds={noteIds}
        actions={exportActions}
        onClose={() => setIsExportSheetOpen(false)}
      />
      <MoveSheet
        isOpen={isMoveSheetOpen}
        sourceBookId={book.id}
        onChoose={moveSelection}
        onClose={() => setIsMoveSheetOpen(false)}
      />
    </View>
  )
}
