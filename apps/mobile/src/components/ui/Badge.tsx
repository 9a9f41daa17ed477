import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"

import { Icon } from "./Icon"
import { Text, type TextColor } from "./Text"

export type BadgeVariant = "neutral" | "excerpt" | "thought" | "destructive" | "quiet"

const APPEARANCES: Record<BadgeVariant, { className: string; color: TextColor }> = {
  neutral: { className: "bg-muted px-2", color: "muted-foreground" },
  excerpt: { className: "bg-excerpt-surface px-2", color: "excerpt-foreground" },
  thought: { className: "bg-thought-surface px-2", color: "thought-foreground" },
  destructive: { className: "bg-destructive-surface px-2", color: "destructive-foreground" },
  quiet: { className: "gap-1", color: "muted-foreground" },
}

export interface BadgeProps {
  label: string
  icon: LucideIcon
  variant?: BadgeVariant
}

export function Badge({ label, icon, variant = "neutral" }: BadgeProps): ReactNode {
  const { className, color } = APPEARANCES[variant]
  return (
    <View
      className={mergeClassNames(
        "max-w-full flex-row items-center gap-1.5 self-start rounded-sm py-0.5",
        className
      )}
    >
      <Icon icon={icon} color={color} size={14} />
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  )
}
