import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import type { BlockKind } from "@/lib/notes/blocks"

import { BLOCK_APPEARANCES } from "./blockAppearance"

interface SuggestionCardProps {
  kind: BlockKind
  suggestion: string
  onAccept: () => void
  onReject: () => void
}

/** Offers a recognition result for a block that the reader has edited. */
export function SuggestionCard({
  kind,
  suggestion,
  onAccept,
  onReject,
}: SuggestionCardProps): ReactNode {
  const { t } = useTranslation()
  const { color, textVariant } = BLOCK_APPEARANCES[kind]
  return (
    <View className="mx-1.5 mb-1.5 gap-2 rounded-[9px] bg-background p-3 pb-2">
      <Text variant="captionStrong" color={color}>
        {t("editor.suggestion.question")}
      </Text>
      <Text selectable variant={textVariant}>
        {suggestion}
      </Text>
      <View className="-mr-1 flex-row flex-wrap justify-end gap-2">
        <Button
          label={t("editor.suggestion.keep")}
          variant="plain"
          size="small"
          onPress={onReject}
        />
        <Button label={t("editor.suggestion.replace")} size="small" onPress={onAccept} />
      </View>
    </View>
  )
}
