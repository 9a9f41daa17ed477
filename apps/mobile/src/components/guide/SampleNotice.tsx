import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { useHasSampleNote, useSampleActions } from "@/lib/sample/useSampleNote"

/** Shown on the shelf for as long as the library holds the sample note. */
export function SampleNotice(): ReactNode {
  const { t } = useTranslation()
  const { removeSample } = useSampleActions()
  if (!useHasSampleNote()) return null
  return (
    <View className="mb-1 flex-row items-center gap-3 rounded-lg border border-border py-2.5 pr-2.5 pl-3.5">
      <View className="flex-1">
        <Text variant="label">{t("guide.sample.title")}</Text>
        <Text variant="caption" color="muted-foreground">
          {t("guide.sample.message")}
        </Text>
      </View>
      <Button
        size="small"
        label={t("guide.sample.removeShort")}
        accessibilityLabel={t("guide.sample.remove")}
        onPress={removeSample}
      />
    </View>
  )
}
