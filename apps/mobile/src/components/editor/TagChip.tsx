import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Pressable, type PressHandler } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"

interface TagChipProps {
  tag: string
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress: PressHandler
}

export function TagChip({ tag, icon, label, onPress }: TagChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 max-w-48 min-w-11 justify-center active:opacity-50"
    >
      <View className="flex-row items-center gap-1 rounded-sm bg-muted py-1 pr-1.5 pl-2">
        <Text variant="captionStrong" numberOfLines={1} className="shrink">
          #{tag}
        </Text>
        <Icon icon={icon} color="muted-foreground" size={13} />
      </View>
    </Pressable>
  )
}
