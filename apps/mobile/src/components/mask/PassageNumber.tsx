import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import { Text } from "@/components/ui/Text"
import { getUnitVector } from "@/lib/mask/wordLayout"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { Point, ZoomTransform } from "@/lib/zoom/zoomTransform"

const DIAMETER_PT = 18
/** From the outline's corner to the number's center, along each edge. It keeps the first letter clear. */
const CORNER_OFFSET_PT = 5

interface PassageNumberProps {
  index: number
  isOnPhoto?: boolean
}

export function PassageNumber({ index, isOnPhoto = false }: PassageNumberProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "items-center justify-center rounded-full",
        isOnPhoto ? "bg-excerpt-label" : "bg-excerpt"
      )}
      style={{ width: DIAMETER_PT, height: DIAMETER_PT }}
    >
      <Text
        variant="captionStrong"
        color={isOnPhoto ? "excerpt-foreground" : "excerpt-label"}
        maxFontSizeMultiplier={1}
        className="text-[11px] leading-[14px]"
      >
        {index + 1}
      </Text>
    </View>
  )
}

interface OutlineNumberProps {
  index: number
  /** In image pixels. */
  outline: Point[]
  pixelsPerPoint: number
  transform: SharedValue<ZoomTransform>
}

/** A passage's number at the first corner of its outline. It keeps its size at any zoom. */
export function OutlineNumber({
  index,
  outline,
  pixelsPerPoint,
  transform,
}: OutlineNumberProps): ReactNode {
  const [corner] = outline
  const [along, across] = [outline[1], outline[outline.length - 1]].map(({ x, y }) =>
    getUnitVector({ x: corner.x - x, y: corner.y - y })
  )
  const translateX = (along.x + across.x) * CORNER_OFFSET_PT
  const translateY = (along.y + across.y) * CORNER_OFFSET_PT
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / transform.get().scale }, { translateX }, { translateY }],
  }))
  const left = corner.x / pixelsPerPoint - DIAMETER_PT / 2
  const top = corner.y / pixelsPerPoint - DIAMETER_PT / 2
  return (
    <Animated.View style={[{ position: "absolute", left, top }, zoomStyle]}>
      <PassageNumber index={index} isOnPhoto />
    </Animated.View>
  )
}
