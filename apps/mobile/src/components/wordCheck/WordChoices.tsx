import Check from "lucide-react-native/icons/check"
import Keyboard from "lucide-react-native/icons/keyboard"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import type { FlaggedWord } from "@/lib/wordCheck/flaggedWords"

/** At the default text size. A narrower row has no room for the icons of Type and Keep. */
const MIN_ICON_ROW_WIDTH_PT = 360

interface WordChoicesProps {
  word: FlaggedWord
  onResolve: (replacement: string) => void
  onType: () => void
}

/** The buttons stay mounted and in place from word to word, so that quick taps all count. */
export function WordChoices({ word, onResolve, onType }: WordChoicesProps): ReactNode {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const hasIcons = width / fontScale >= MIN_ICON_ROW_WIDTH_PT
  return (
    <>
      <View className="min-h-11 flex-row flex-wrap content-center justify-center gap-2">
        {word.alternatives.length === 0 && (
          <Text variant="secondary" color="muted-foreground">
            {t("wordCheck.noAlternatives")}
          </Text>
        )}
        {word.alternatives.map((alternative, index) => (
          <Button
            key={index}
            size="small"
            label={alternative}
            accessibilityLabel={t("wordCheck.replaceWith", { alternative })}
            onPress={() => onResolve(alternative)}
            className="max-w-full min-w-[30%] grow"
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-end gap-2">
        <Button
          icon={hasIcons ? Keyboard : undefined}
          label={t("wordCheck.type")}
          onPress={onType}
          className="grow"
        />
        <Button label={t("wordCheck.remove")} onPress={() => onResolve("")} className="grow" />
        <Button
          variant="primary"
          icon={hasIcons ? Check : undefined}
          label={t("wordCheck.keep")}
          onPress={() => onResolve(word.text)}
          className="grow"
        />
      </View>
    </>
  )
}
