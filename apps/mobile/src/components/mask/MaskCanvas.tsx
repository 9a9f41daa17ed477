import { Image } from "expo-image"
import type { ComponentRef, Dispatch, ReactNode, Ref } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { GestureDetector, useSimultaneousGestures } from "react-native-gesture-handler"
import Animated from "react-native-reanimated"

import { useLibrary } from "@/lib/library/LibraryContext"
import type { Brush } from "@/lib/mask/brush"
import type { MaskAction, MaskedPhoto } from "@/lib/mask/maskDraft"
import { findTappedPassage, groupPassages, isPassageSelected } from "@/lib/mask/passages"
import { useBrushGesture } from "@/lib/mask/useBrushGesture"
import { useViewportSize } from "@/lib/zoom/useViewportSize"
import { useZoom } from "@/lib/zoom/useZoom"
import { fitSize, type Point, type Size } from "@/lib/zoom/zoomTransform"

import { MaskBitmap } from "./MaskBitmap"
import { MaskOverlay } from "./MaskOverlay"
import { PassageCheckbox } from "./PassageCheckbox"

interface MaskCanvasProps {
  mask: MaskedPhoto
  brush: Brush
  dispatch: Dispatch<MaskAction>
  /** Receives the view to capture as the mask PNG. */
  bitmapRef: Ref<ComponentRef<typeof View>>
}

interface ViewportProps extends Omit<MaskCanvasProps, "bitmapRef"> {
  viewportSize: Size
}

function isInsideImage({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1
}

function Viewport({ mask, brush, dispatch, viewportSize }: ViewportProps): ReactNode {
  const { t } = useTranslation()
  const { system } = useLibrary()
  const passages = groupPassages(mask.boxes)
  const contentSize = fitSize(mask.photo, viewportSize)
  const layout = { viewportSize, contentSize }

  const togglePassage = (passageIndex: number): void => {
    system.playHaptic("selection")
    dispatch({ type: "togglePassage", passageIndex })
  }

  const addStroke = (points: Point[]): void => {
    dispatch({ type: "addStroke", stroke: { ...brush, points } })
  }

  const handleTap = (point: Point, scale: number): void => {
    const displaySize = { width: contentSize.width * scale, height: contentSize.height * scale }
    const passage = findTappedPassage(passages, point, displaySize)
    if (passage) togglePassage(passage.index)
    else if (isInsideImage(point)) addStroke([point])
  }

  const { pinchGesture, animatedStyle, transform } = useZoom(layout)
  const { brushGesture, livePoints } = useBrushGesture({
    layout,
    transform,
    strokes: mask.selection.strokes,
    onStroke: addStroke,
    onTap: handleTap,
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
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
          <MaskOverlay
            mask={mask}
            displaySize={contentSize}
            brush={brush}
            livePoints={livePoints}
          />
          {passages.map(passage => (
            <PassageCheckbox
              key={passage.index}
              passage={passage}
              isChecked={isPassageSelected(passage, mask.selection)}
              onToggle={() => togglePassage(passage.index)}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

/** The photo with its mask. One finger paints or taps a passage; two fingers zoom and pan. */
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
