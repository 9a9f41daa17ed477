import type { ReactNode } from "react"
import { View } from "react-native"

import { useViewportSize } from "@/lib/zoom/useViewportSize"
import { fitSize, type Size } from "@/lib/zoom/zoomTransform"

interface CardPreviewProps {
  /** The unscaled size of `children`. */
  cardSize: Size
  maxHeight: number
  /** Read by screen readers. */
  label: string
  children: ReactNode
}

/** Shows all of a card. The scale and the corners are its parents', so a capture has neither. */
export function CardPreview({ cardSize, maxHeight, label, children }: CardPreviewProps): ReactNode {
  const { viewportSize, measureViewport } = useViewportSize()
  const size = fitSize(cardSize, { width: viewportSize?.width ?? maxHeight, height: maxHeight })
  const scale = Math.max(size.width / cardSize.width, size.height / cardSize.height)
  return (
    <View onLayout={measureViewport} className="items-center">
      <View
        accessible
        role="img"
        aria-label={label}
        className="overflow-hidden rounded-lg"
        style={size}
      >
        <View
          className="absolute top-0 left-0"
          style={{ width: cardSize.width, transformOrigin: "0 0", transform: [{ scale }] }}
        >
          {children}
        </View>
        {/* Separates a black or white card from the sheet. */}
        <View className="absolute inset-0 rounded-lg border border-foreground opacity-10" />
      </View>
    </View>
  )
}
