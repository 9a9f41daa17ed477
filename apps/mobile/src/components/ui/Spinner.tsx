import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"

import { type ColorToken, useColor } from "@/lib/theme/colors"

interface SpinnerProps {
  /** Omit it where adjacent text already says what is running. */
  label?: string
  color?: ColorToken
}

export function Spinner({ label, color = "muted-foreground" }: SpinnerProps): ReactNode {
  // The native ActivityIndicator ignores aria props, so a View carries them.
  return (
    <View accessible={Boolean(label)} role="progressbar" aria-label={label} aria-hidden={!label}>
      <ActivityIndicator aria-hidden color={useColor(color)} />
    </View>
  )
}
