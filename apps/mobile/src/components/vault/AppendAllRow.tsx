import FilePlus from "lucide-react-native/icons/file-plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useWrite } from "@/lib/database/useWrite"
import { useLibrary } from "@/lib/library/LibraryContext"
import { runAppendAllFlow } from "@/lib/vault/appendAllFlow"
import { useLibraryNewNoteCounts } from "@/lib/vault/queries"

import { AppendAllSheet } from "./AppendAllSheet"

/** The shelf's count of new notes, with the button that appends them. */
export function AppendAllRow(): ReactNode {
  const { t } = useTranslation()
  const { vault } = useLibrary()
  const { noteCount, bookCount } = useLibraryNewNoteCounts()
  const { write, isWriting } = useWrite()
  const books = t("vault.all.bookCount", { count: bookCount })
  return (
    <>
      {noteCount > 0 && vault.isAvailable() && (
        <View className="flex-row items-center gap-2">
          <Icon icon={FilePlus} size={18} />
          <Text variant="caption" className="flex-1">
            {t("vault.all.summary", { count: noteCount, books })}
          </Text>
          <Button
            size="small"
            variant="plain"
            label={t("vault.all.append")}
            isBusy={isWriting}
            onPress={() => write("vault.appendAll", runAppendAllFlow)}
            className="-mr-3 max-w-[50%]"
          />
        </View>
      )}
      <AppendAllSheet />
    </>
  )
}
