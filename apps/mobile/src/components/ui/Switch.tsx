import type { ReactNode } from "react"
import { Switch as NativeSwitch } from "react-native"

interface SwitchProps {
  /** Read by screen readers. */
  label: string
  value: boolean
  onChange: (value: boolean) => void
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  return (
    <NativeSwitch
      // The native Switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColorClassName="accent-success-label"
      trackColorOnClassName="accent-success"
      trackColorOffClassName="accent-muted-foreground"
    />
  )
}
