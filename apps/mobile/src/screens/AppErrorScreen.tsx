import DatabaseIcon from "lucide-react-native/icons/database"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AboutSection } from "@/components/settings/AboutSection"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import type { Services } from "@/services/services"

export type AppErrorReason = "databaseError" | "databaseTooNew" | "screenError"

interface AppErrorScreenProps {
  services: Services
  reason: AppErrorReason
  onRetry: () => void
}

/** Replaces the whole app. It includes About, because Settings cannot be reached. */
export function AppErrorScreen({ services, reason, onRetry }: AppErrorScreenProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={reason === "screenError" ? TriangleAlert : DatabaseIcon}
        title={t(`common.${reason}.title`)}
        message={t(`common.${reason}.message`)}
        action={
          <>
            {reason !== "databaseTooNew" && (
              <Button variant="primary" label={t("common.tryAgain")} onPress={onRetry} />
            )}
            <View className={READABLE_WIDTH_CLASSES}>
              <AboutSection services={services} />
            </View>
          </>
        }
      />
    </Screen>
  )
}
