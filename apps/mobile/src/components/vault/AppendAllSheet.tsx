import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { describeAppendedNotes } from "@/lib/vault/appendAllFlow"
import {
  type AppendProgress,
  closeAppendAllSheet,
  listFailures,
  useAppendAllStore,
} from "@/lib/vault/appendAllStore"

import { AppendFailures } from "./AppendFailures"

function BookProgress({ bookIndex, bookCount, bookTitle }: AppendProgress): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <View className="gap-1.5">
        <ProgressBar label={t("vault.all.running")} progress={bookIndex / bookCount} />
        <View className="flex-row gap-3">
          <Text variant="caption" color="muted-foreground" numberOfLines={1} className="flex-1">
            {bookTitle}
          </Text>
          <Text variant="captionStrong" color="muted-foreground">
            {t("vault.all.progress", { number: bookIndex + 1, bookCount })}
          </Text>
        </View>
      </View>
      <Button label={t("vault.all.stop")} onPress={closeAppendAllSheet} />
    </>
  )
}

/** Shows the progress of Append all, and then the books that failed. */
export function AppendAllSheet(): ReactNode {
  const { t } = useTranslation()
  const { isSheetOpen, progress, results } = useAppendAllStore()
  const sheetProps = { isOpen: isSheetOpen, onClose: closeAppendAllSheet }
  if (progress) {
    return (
      <Sheet {...sheetProps} canCloseByGesture={false} title={t("vault.all.running")}>
        <BookProgress {...progress} />
      </Sheet>
    )
  }

  const failures = listFailures(results)
  const count = failures.length
  const lines = [describeAppendedNotes(results), t("vault.all.failed.hint", { count })]
  return (
    <Sheet
      {...sheetProps}
      title={t("vault.all.failed.title", { count })}
      message={lines.filter(Boolean).join("\n")}
    >
      <AppendFailures failures={failures} />
    </Sheet>
  )
}
