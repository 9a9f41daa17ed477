import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useDatabaseQuery } from "@/lib/database/queries"
import { useWrite } from "@/lib/database/useWrite"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { countFailedNotes, retryFailedNotes } from "@/lib/recognition/rerun"
import { useConsent } from "@/lib/recognition/useConsent"

/** Offers "Retry all" while a book has notes whose recognition failed. */
export function RetryBanner({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation()
  const { requestConsent } = useConsent()
  const { write } = useWrite()
  const failedCount = useDatabaseQuery(["failedNoteCount", bookId], database =>
    countFailedNotes(database, bookId)
  )
  const message = failedCount > 0 ? t("recognition.failedNotes", { count: failedCount }) : null
  useAnnouncement(message)

  async function retryAll(): Promise<void> {
    if (!(await requestConsent())) return
    await write("recognition.retry", library => retryFailedNotes(library, bookId))
  }

  if (message === null) return null
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-lg bg-destructive-surface py-1 pr-1 pl-3">
      <Icon icon={CircleAlert} color="destructive-foreground" size={18} />
      <Text variant="caption" color="destructive-foreground" className="min-w-32 flex-1">
        {message}
      </Text>
      <Button label={t("recognition.retryAll")} variant="plain" size="small" onPress={retryAll} />
    </View>
  )
}
