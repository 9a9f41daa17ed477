import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./Text"

interface SectionProps {
  title: string
  /** `Row` elements. */
  children: ReactNode
  footer?: string
}

/** A titled card of settings rows. */
export function Section({ title, children, footer }: SectionProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="captionStrong">
        {title}
      </Text>
      <View className="overflow-hidden rounded-lg border border-border bg-card">
        {/* Each row draws its top border; the margin clips that of the first. */}
        <View className="-mt-px">{children}</View>
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="muted-foreground">
          {footer}
        </Text>
      )}
    </View>
  )
}
