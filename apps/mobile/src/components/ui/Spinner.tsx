import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"

import { type ColorToken, useColor } from "@/lib/theme/colors"

interface SpinnerProps {
  /** Omit it where adjacent text already says what is running. */
  label?: string
  color?: ColorToken
}

export function Spinner({ label, color = "muted-foreground" }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={useColor(color)} />
}
