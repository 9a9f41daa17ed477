import Check from "lucide-react-native/icons/check"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { CaptionButton } from "@/components/ui/CaptionButton"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import type { SaveState } from "@/lib/editor/editorText"
import type { BlockKind } from "@/lib/notes/blocks"

import { BLOCK_APPEARANCES } from "./blockAppearance"

interface BlockHeaderProps {
  kind: BlockKind
  saveState: SaveState
  onSave: () => void
  /** Null for a note without a photo. */
  onRerun: (() => void) | null
}

export function BlockHeader({ kind, saveState, onSave, onRerun }: BlockHeaderProps): ReactNode {
  const { t } = useTranslation()
  const { icon, color, buttonVariant } = BLOCK_APPEARANCES[kind]
  return (
    <View className="min-h-12 flex-row flex-wrap justify-end items-center gap-1 pt-1 pr-1.5 pl-3">
      <Icon icon={icon} color={color} size={16} />
      <Text role="heading" variant="label" color={color} numberOfLines={1} className="ml-1 grow">
        {t(`editor.${kind}.label`)}
      </Text>
      {onRerun && (
        <CaptionButton
          icon={RefreshCw}
          color={color}
          label={t("editor.rerun")}
          accessibilityLabel={t(`editor.${kind}.rerun`)}
          onPress={onRerun}
        />
      )}
      {saveState === "unsaved" && (
        <Button
          label={t("common.save")}
          accessibilityLabel={t(`editor.${kind}.save`)}
          variant={buttonVariant}
          size="small"
          onPress={onSave}
          className="min-w-18"
        />
      )}
      {saveState === "saved" && (
        <View className="min-w-18 flex-row items-center justify-center gap-1">
          <Icon icon={Check} color={color} size={15} />
          <Text variant="caption" color={color}>
            {t("editor.saved")}
          </Text>
        </View>
      )}
    </View>
  )
}
