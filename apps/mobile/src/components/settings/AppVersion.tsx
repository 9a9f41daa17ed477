import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Text } from "@/components/ui/Text"

import appConfig from "../../../app.json"

export function AppVersion(): ReactNode {
  const { t } = useTranslation()
  const { name, version } = appConfig.expo
  return (
    <Text variant="caption" color="muted-foreground" className="text-center">
      {t("settings.version", { name, version })}
    </Text>
  )
}
