import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { selectImage, useImageIndex } from "@/lib/editor/editorStore"

/** "Photo 1 of 2". A tap shows the next photo, for readers who cannot swipe. */
export function PhotoPosition({ imageCount }: { imageCount: number }): ReactNode {
  const { t } = useTranslation()
  const imageIndex = useImageIndex(imageCount)
  const position = t("editor.photos.position", { position: imageIndex + 1, total: imageCount })
  const label = (
    <Text variant="caption" color="muted-foreground" className="shrink">
      {position}
    </Text>
  )
  if (imageCount === 1) return label
  return (
    <Pressable
      role="button"
      aria-label={t("editor.photos.showNext", { position })}
      onPress={() => selectImage((imageIndex + 1) % imageCount)}
      className="min-h-11 shrink justify-center active:opacity-50"
    >
      <View className="flex-row items-center gap-0.5 rounded-full bg-background py-1 pr-1.5 pl-3">
        {label}
        <Icon icon={ChevronRight} color="muted-foreground" size={16} />
      </View>
    </Pressable>
  )
}
