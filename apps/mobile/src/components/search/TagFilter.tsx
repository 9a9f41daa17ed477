import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { FlatList, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { mergeClassNames } from "@/lib/theme/classNames"

interface TagFilterProps {
  tags: string[]
  selectedTags: string[]
  onChange: (selectedTags: string[]) => void
}

function TagToggle({
  tag,
  selectedTags,
  onChange,
}: Omit<TagFilterProps, "tags"> & { tag: string }): ReactNode {
  const isSelected = selectedTags.includes(tag)
  const otherTags = selectedTags.filter(selectedTag => selectedTag !== tag)
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChange(isSelected ? otherTags : [...otherTags, tag])}
      className="min-h-11 max-w-56 min-w-11 justify-center active:opacity-60"
    >
      <View
        className={mergeClassNames(
          "flex-row items-center gap-1 rounded-sm px-2.5 py-1.5",
          isSelected ? "bg-foreground" : "bg-muted"
        )}
      >
        {isSelected && <Icon icon={Check} color="background" size={14} />}
        <Text
          variant="captionStrong"
          color={isSelected ? "background" : "foreground"}
          numberOfLines={1}
          className="shrink"
        >
          #{tag}
        </Text>
      </View>
    </Pressable>
  )
}

export function TagFilter({ tags, ...selection }: TagFilterProps): ReactNode {
  return (
    <View className="py-1">
      <FlatList
        horizontal
        data={tags}
        keyExtractor={tag => tag}
        renderItem={({ item }) => <TagToggle tag={item} {...selection} />}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      />
    </View>
  )
}
