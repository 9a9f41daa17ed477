import type { ComponentRef, ReactNode, Ref } from "react"
import { View } from "react-native"
import { Rect } from "react-native-svg"

import type { ResolvedMask } from "@/lib/mask/resolveMask"
import type { Size } from "@/lib/zoom/zoomTransform"

import { ImageSvg, SelectionShapes, type ToolColors } from "./MaskShapes"

const COLORS: ToolColors = { paint: "white", erase: "black" }

interface MaskBitmapProps {
  ref: Ref<ComponentRef<typeof View>>
  mask: ResolvedMask
  displaySize: Size
}

/**
 * The view that becomes the mask PNG. It is never zoomed. Hide it by covering it: iOS captures a
 * transparent or oversized view as blank, without an error.
 */
export function MaskBitmap({ ref, mask, displaySize }: MaskBitmapProps): ReactNode {
  const { photo } = mask
  const { width, height } = photo
  return (
    <View ref={ref} collapsable={false} aria-hidden style={displaySize}>
      <ImageSvg imageSize={photo}>
        <Rect width={width} height={height} fill={COLORS.erase} />
        <SelectionShapes mask={mask} colors={COLORS} />
      </ImageSvg>
    </View>
  )
}
