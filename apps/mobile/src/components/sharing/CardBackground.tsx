import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { StoredImage } from "@/components/ui/StoredImage"
import type { Cover } from "@/lib/books/cover"
import {
  COVER_VIEW_BOX,
  getPatternPaint,
  PHOTO_COVER_COLORS,
  PRESET_COVERS,
} from "@/lib/books/presetCovers"

/** In card units. The citation stays left of the pattern, which would lower its contrast. */
export const PATTERN_SIZE = { width: 144, height: 112 }
const PATTERN_OPACITY = 0.24
/** The lower part of a cover, which holds its pattern. */
const PATTERN_VIEW_HEIGHT = (COVER_VIEW_BOX.width * PATTERN_SIZE.height) / PATTERN_SIZE.width
const PATTERN_VIEW_BOX = `0 ${COVER_VIEW_BOX.height - PATTERN_VIEW_HEIGHT} ${COVER_VIEW_BOX.width} ${PATTERN_VIEW_HEIGHT}`
const PHOTO_BLUR_RADIUS = 60

interface CardBackgroundProps {
  cover: Cover
  pointsPerUnit: number
}

/** A preset's pattern in the lower right corner, or a cover photo blurred down to its colors. */
export function CardBackground({ cover, pointsPerUnit }: CardBackgroundProps): ReactNode {
  if (cover.kind !== "preset") {
    const { overlayColor } = PHOTO_COVER_COLORS
    return (
      <>
        {cover.kind === "stored" && (
          <StoredImage path={cover.path} blurRadius={PHOTO_BLUR_RADIUS} placeholder={<></>} />
        )}
        <View className="absolute inset-0" style={{ backgroundColor: overlayColor }} />
      </>
    )
  }
  const preset = PRESET_COVERS[cover.presetCoverId - 1]
  return (
    <View className="absolute right-0 bottom-0">
      <Svg
        width={PATTERN_SIZE.width * pointsPerUnit}
        height={PATTERN_SIZE.height * pointsPerUnit}
        viewBox={PATTERN_VIEW_BOX}
      >
        <Path d={preset.path} opacity={PATTERN_OPACITY} {...getPatternPaint(preset)} />
      </Svg>
    </View>
  )
}
