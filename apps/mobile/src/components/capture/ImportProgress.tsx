import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { useImportCounts } from "@/lib/capture/importProgress"

/** Renders nothing unless an import into the book is running. */
export function ImportProgress({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation()
  const counts = useImportCounts(bookId)
  if (!counts) return null

  const { processedCount, totalCount } = counts
  const label = t("capture.import.progress", { position: processedCount + 1, total: totalCount })
  return (
    <View className="mx-4 mb-3 gap-2 rounded-lg bg-excerpt-surface p-3">
      <Text aria-hidden variant="captionStrong" color="excerpt-foreground">
        {label}
      </Text>
      <ProgressBar label={label} progress={processedCount / totalCount} />
    </View>
  )
}
