import type { LucideIcon } from "lucide-react-native"
import Check from "lucide-react-native/icons/check"
import Star from "lucide-react-native/icons/star"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import { mergeClassNames } from "@/lib/theme/classNames"

interface ChipProps {
  label: string
  /** Shown while the chip is not selected. */
  icon?: LucideIcon
  isSelected: boolean
  onPress: () => void
}

function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactNode {
  const color = isSelected ? "background" : "foreground"
  const visibleIcon = isSelected ? Check : icon
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 max-w-56 min-w-11 justify-center active:opacity-60"
    >
      <View
        className={mergeClassNames(
          "flex-row items-center gap-1 rounded-sm px-2.5 py-1.5",
          isSelected ? "bg-foreground" : "bg-muted"
        )}
      >
        {visibleIcon && <Icon icon={visibleIcon} color={color} size={14} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

interface FilterChipsProps {
  isStarred: boolean
  onStarredChange: (isStarred: boolean) => void
  tags: string[]
  selectedTags: string[]
  onTagsChange: (selectedTags: string[]) => void
}

export function FilterChips({
  isStarred,
  onStarredChange,
  tags,
  selectedTags,
  onTagsChange,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation()

  function toggleTag(tag: string): void {
    const otherTags = selectedTags.filter(selectedTag => selectedTag !== tag)
    onTagsChange(selectedTags.includes(tag) ? otherTags : [...otherTags, tag])
  }

  return (
    <View className="py-1">
      <FlatList
        horizontal
        data={tags}
        keyExtractor={tag => tag}
        renderItem={({ item }) => (
          <Chip
            label={`#${item}`}
            isSelected={selectedTags.includes(item)}
            onPress={() => toggleTag(item)}
          />
        )}
        ListHeaderComponent={
          <Chip
            label={t("notes.star.starred")}
            icon={Star}
            isSelected={isStarred}
            onPress={() => onStarredChange(!isStarred)}
          />
        }
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      />
    </View>
  )
}
