import { Image } from "expo-image"
import type { ComponentRef, ReactNode, Ref } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { GestureDetector, useSimultaneousGestures } from "react-native-gesture-handler"
import Animated from "react-native-reanimated"

import type { MaskEdit } from "@/lib/database/schema"
import { showToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { Brush } from "@/lib/mask/brush"
import type { ResolvedMask } from "@/lib/mask/resolveMask"
import { createToggleEdit, createTouchEdit, missesWords } from "@/lib/mask/touchEdits"
import { useBrushGesture } from "@/lib/mask/useBrushGesture"
import { useViewportSize } from "@/lib/zoom/useViewportSize"
import { useZoom } from "@/lib/zoom/useZoom"
import { fitSize, type NormalizedRect, type Point, type Size } from "@/lib/zoom/zoomTransform"

import { MaskBitmap } from "./MaskBitmap"
import { MaskOverlay } from "./MaskOverlay"
import { ScreenReaderControls } from "./ScreenReaderControls"

interface MaskCanvasProps {
  mask: ResolvedMask
  remarks: NormalizedRect[]
  brush: Brush
  onEdit: (edit: MaskEdit) => void
  onListSentences?: () => void
  /** Receives the view to capture as the mask PNG. */
  bitmapRef: Ref<ComponentRef<typeof View>>
}

interface ViewportProps extends Omit<MaskCanvasProps, "bitmapRef"> {
  viewportSize: Size
}

function Viewport({
  mask,
  remarks,
  brush,
  onEdit,
  onListSentences,
  viewportSize,
}: ViewportProps): ReactNode {
  const { t } = useTranslation()
  const { system } = useLibrary()
  const contentSize = fitSize(mask.photo, viewportSize)
  const layout = { viewportSize, contentSize }

  const handleTouch = (points: Point[], scale = 1): void => {
    const displaySize = { width: contentSize.width * scale, height: contentSize.height * scale }
    const stroke = { ...brush, points }
    if (missesWords(mask, stroke)) return showToast(t("mask.noWords"))
    const edit = createTouchEdit(mask, stroke, displaySize)
    if (!edit) return
    system.playHaptic("selection")
    onEdit(edit)
  }

  const { pinchGesture, animatedStyle, transform } = useZoom(layout)
  const { brushGesture, livePoints } = useBrushGesture({
    layout,
    transform,
    onStroke: handleTouch,
    onTap: (point, scale) => handleTouch([point], scale),
  })
  const gesture = useSimultaneousGestures(brushGesture, pinchGesture)

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 items-center justify-center">
        <Animated.View style={[contentSize, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={t("mask.photo")}
            source={{ uri: mask.photo.uri }}
            contentFit="fill"
            // Zooming needs every pixel, and a cache would keep a copy of a temporary file.
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <MaskOverlay
            mask={mask}
            remarks={remarks}
            displaySize={contentSize}
            brush={brush}
            livePoints={livePoints}
            transform={transform}
          />
          <ScreenReaderControls
            targets={mask.targets}
            onToggle={target => onEdit(createToggleEdit(mask, target, !target.isSelected))}
            onListSentences={onListSentences}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

/** The photo with its mask. One finger paints or taps; two fingers zoom and pan. */
export function MaskCanvas({ bitmapRef, ...props }: MaskCanvasProps): ReactNode {
  const { viewportSize, measureViewport } = useViewportSize()
  const { mask } = props

  return (
    <View testID="mask-canvas" className="flex-1 overflow-hidden" onLayout={measureViewport}>
      {viewportSize && (
        <>
          <View className="absolute inset-0 items-center justify-center">
            <MaskBitmap
              ref={bitmapRef}
              mask={mask}
              displaySize={fitSize(mask.photo, viewportSize)}
            />
          </View>
          <View className="absolute inset-0 bg-background">
            {/* The key resets the zoom when the photo or the device rotates. */}
            <Viewport
              key={`${mask.photo.uri} ${viewportSize.width}`}
              viewportSize={viewportSize}
              {...props}
            />
          </View>
        </>
      )}
    </View>
  )
}
