import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { Pressable } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"
import type { ColorToken } from "@/lib/theme/colors"

import { Icon } from "./Icon"

interface IconButtonProps {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress: () => void
  color?: ColorToken
  iconSize?: number
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 22,
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-lg active:opacity-50",
        isDisabled && "opacity-30",
        className
      )}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Pressable>
  )
}
