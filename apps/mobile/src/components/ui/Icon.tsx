import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { type ColorToken, useColor } from "@/lib/theme/colors"

interface IconProps {
  icon: LucideIcon
  color?: ColorToken
  fillColor?: ColorToken
  size?: number
}

/** Decorative: the text or control beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = "foreground",
  fillColor,
  size = 20,
}: IconProps): ReactNode {
  const strokeColor = useColor(color)
  const fill = useColor(fillColor ?? color)
  return (
    <View aria-hidden>
      <Glyph color={strokeColor} fill={fillColor ? fill : "none"} size={size} />
    </View>
  )
}
