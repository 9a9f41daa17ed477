import type { ComponentRef, ReactNode, Ref } from "react"
import { View } from "react-native"
import { Rect } from "react-native-svg"

import type { MaskedPhoto } from "@/lib/mask/maskDraft"
import { getSelectedBoxes } from "@/lib/mask/passages"
import type { Size } from "@/lib/zoom/zoomTransform"

import { ImageSvg, StrokePaths, type ToolColors } from "./MaskShapes"

const COLORS: ToolColors = { paint: "white", erase: "black" }

interface MaskBitmapProps {
  ref: Ref<ComponentRef<typeof View>>
  mask: MaskedPhoto
  displaySize: Size
}

/**
 * The view that becomes the mask PNG. It is never zoomed. Hide it by covering it: iOS captures a
 * transparent or oversized view as blank, without an error.
 */
export function MaskBitmap({ ref, mask, displaySize }: MaskBitmapProps): ReactNode {
  const { photo, boxes, selection } = mask
  const { width, height } = photo
  return (
    <View ref={ref} collapsable={false} aria-hidden style={displaySize}>
      <ImageSvg imageSize={photo}>
        <Rect width={width} height={height} fill={COLORS.erase} />
        {getSelectedBoxes(boxes, selection).map((box, boxIndex) => (
          <Rect
            key={boxIndex}
            x={box.x * width}
            y={box.y * height}
            width={box.w * width}
            height={box.h * height}
            fill={COLORS.paint}
          />
        ))}
        <StrokePaths strokes={selection.strokes} imageSize={photo} colors={COLORS} />
      </ImageSvg>
    </View>
  )
}
