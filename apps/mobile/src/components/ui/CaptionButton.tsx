import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"

import { Icon } from "./Icon"
import { Pressable, type PressHandler } from "./Pressable"
import { Spinner } from "./Spinner"
import { Text, type TextColor } from "./Text"

interface CaptionButtonProps {
  icon: LucideIcon
  label: string
  onPress: PressHandler
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  color?: TextColor
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
}

/** A small icon beside its label, for an action that must not compete with the text near it. */
export function CaptionButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  color = "muted-foreground",
  isBusy = false,
}: CaptionButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 px-2 active:opacity-50"
    >
      {isBusy ? <Spinner color={color} /> : <Icon icon={icon} color={color} size={16} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  )
}
