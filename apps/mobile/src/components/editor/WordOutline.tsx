import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import type { NormalizedRect, ZoomLayout, ZoomTransform } from "@/lib/zoom/zoomTransform"

const PADDING_PT = 5

interface WordOutlineProps {
  bounds: NormalizedRect
  layout: ZoomLayout
  transform: SharedValue<ZoomTransform>
}

/** Follows a word of the photo. It is not a child of the photo, whose scale would thicken its line. */
export function WordOutline({ bounds, layout, transform }: WordOutlineProps): ReactNode {
  const frameStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    const photoWidth = layout.contentSize.width * scale
    const photoHeight = layout.contentSize.height * scale
    return {
      left: layout.viewportSize.width / 2 + x + (bounds.x - 0.5) * photoWidth - PADDING_PT,
      top: layout.viewportSize.height / 2 + y + (bounds.y - 0.5) * photoHeight - PADDING_PT,
      width: bounds.w * photoWidth + 2 * PADDING_PT,
      height: bounds.h * photoHeight + 2 * PADDING_PT,
    }
  })
  return (
    <Animated.View pointerEvents="none" style={[{ position: "absolute" }, frameStyle]}>
      <View testID="word-outline" className="flex-1 rounded-sm border-2 border-thought" />
    </Animated.View>
  )
}
