import FolderInput from "lucide-react-native/icons/folder-input"
import Merge from "lucide-react-native/icons/merge"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BarButton } from "@/components/ui/BarButton"
import { Button } from "@/components/ui/Button"
import type { Book } from "@/lib/database/schema"
import { useSelectionActions } from "@/lib/notes/useSelectionActions"

import { MoveSheet } from "./MoveSheet"

interface SelectionBarProps {
  book: Book
  noteIds: string[]
}

export function SelectionBar({ book, noteIds }: SelectionBarProps): ReactNode {
  const { t } = useTranslation()
  const { deleteSelection, mergeSelection, moveSelection } = useSelectionActions(noteIds)
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false)
  const isEmpty = noteIds.length === 0
  return (
    <View className="border-t border-border">
      <View className="flex-row gap-3 px-4 pt-2">
        <Button
          size="small"
          icon={FolderInput}
          label={t("notes.move.action")}
          isDisabled={isEmpty}
          onPress={() => setIsMoveSheetOpen(true)}
          className="flex-1"
        />
        <Button
          size="small"
          icon={Merge}
          label={t("notes.merge.action")}
          isDisabled={isEmpty}
          onPress={mergeSelection}
          className="flex-1"
        />
      </View>
      <View className="flex-row justify-center">
        <BarButton
          icon={Trash}
          label={t("common.delete")}
          color="destructive-foreground"
          isDisabled={isEmpty}
          onPress={deleteSelection}
        />
      </View>
      <MoveSheet
        isOpen={isMoveSheetOpen}
        sourceBookId={book.id}
        onChoose={moveSelection}
        onClose={() => setIsMoveSheetOpen(false)}
      />
    </View>
  )
}
