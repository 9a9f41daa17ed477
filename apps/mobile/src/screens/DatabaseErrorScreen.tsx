import DatabaseIcon from "lucide-react-native/icons/database"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { DatabaseVersionError } from "@/lib/database/migrate"

interface DatabaseErrorScreenProps {
  error: unknown
  onRetry: () => void
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const { t } = useTranslation()
  const isTooNew = error instanceof DatabaseVersionError
  const textKey = isTooNew ? "databaseTooNew" : "databaseError"
  return (
    <Screen>
      <EmptyState
        icon={DatabaseIcon}
        title={t(`common.${textKey}.title`)}
        message={t(`common.${textKey}.message`)}
        action={
          !isTooNew && <Button variant="primary" label={t("common.tryAgain")} onPress={onRetry} />
        }
      />
    </Screen>
  )
}
