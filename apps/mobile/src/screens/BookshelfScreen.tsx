import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { TabHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"

export function BookshelfScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen hasTabBar>
      <TabHeader title={t("common.tabs.bookshelf")} />
    </Screen>
  )
}
