import ArrowDownUp from "lucide-react-native/icons/arrow-down-up"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"
import { settings } from "@/lib/database/schema"
import { showMenu } from "@/lib/feedback/dialog"
import { useSettings, useUpdateSettings } from "@/lib/settings/queries"

export function ShelfOrderButton(): ReactNode {
  const { t } = useTranslation()
  const { shelfOrder } = useSettings()
  const updateSettings = useUpdateSettings()

  async function chooseOrder(): Promise<void> {
    const choices = settings.shelfOrder.enumValues.map(value => ({
      value,
      label: t(`books.sort.orders.${value}`),
      isChecked: value === shelfOrder,
    }))
    const chosenOrder = await showMenu({ title: t("books.sort.title"), choices })
    if (chosenOrder !== null) await updateSettings({ shelfOrder: chosenOrder })
  }

  return <IconButton icon={ArrowDownUp} label={t("books.sort.action")} onPress={chooseOrder} />
}
