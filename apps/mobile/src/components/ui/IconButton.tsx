import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"

import { mergeClassNames } from "@/lib/theme/classNames"
import type { ColorToken } from "@/lib/theme/colors"

import { Icon } from "./Icon"
import { Pressable, type PressHandler } from "./Pressable"

interface IconButtonProps {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress: PressHandler
  color?: ColorToken
  fillColor?: ColorToken
  iconSize?: number
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fillColor,
  iconSize = 22,
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-lg active:opacity-50",
        isDisabled && "opacity-30",
        className
      )}
    >
      <Icon icon={icon} color={color} fillColor={fillColor} size={iconSize} />
    </Pressable>
  )
}
