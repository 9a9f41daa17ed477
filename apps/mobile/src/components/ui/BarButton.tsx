import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"

import { mergeClassNames } from "@/lib/theme/classNames"

import { Icon } from "./Icon"
import { Pressable, type PressableProps, type PressHandler } from "./Pressable"
import { MAX_BAR_FONT_SCALE, Text, type TextColor } from "./Text"

interface BarButtonProps extends Pick<PressableProps, "role" | "aria-label" | "aria-selected"> {
  icon: LucideIcon
  label: string
  onPress: PressHandler
  color?: TextColor
  isDisabled?: boolean
}

/** An icon above its label, in a bar at the bottom of the screen. */
export function BarButton({
  icon,
  label,
  onPress,
  color = "foreground",
  isDisabled = false,
  ...props
}: BarButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        "min-h-14 max-w-44 flex-1 items-center gap-1 pt-2.5 pb-1.5 active:opacity-50",
        isDisabled && "opacity-40"
      )}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant={color === "muted-foreground" ? "caption" : "captionStrong"}
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="text-center text-[11px] leading-[14px]"
      >
        {label}
      </Text>
    </Pressable>
  )
}
