import type { ReactNode } from "react"
import { View } from "react-native"

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string
  /** From 0 to 1. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-excerpt-shadow" style={{ width: `${percent}%` }} />
    </View>
  )
}
