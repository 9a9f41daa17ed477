import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler"
import { useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import type { Zoom } from "@/lib/zoom/useZoom"
import { IDENTITY_TRANSFORM, zoomAround, type ZoomLayout } from "@/lib/zoom/zoomTransform"

import type { Pager } from "./usePager"

const TAP_SLOP_PT = 10
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 220
/** After a double tap the photo is this many times as wide as the viewport. */
const DOUBLE_TAP_WIDTH_RATIO = 2

interface PhotoGestureOptions {
  zoom: Zoom
  layout: ZoomLayout
  pager: Pager
  onTap?: () => void
}

/** Two fingers zoom. One finger pans the photo up to its edge, and from there drags the pager. */
export function usePhotoGestures({
  zoom: { pinchGesture, transform, panBy, zoomTo },
  layout,
  pager: { dragOffset, releaseDrag },
  onTap,
}: PhotoGestureOptions): ComposedGesture {
  const isHorizontal = useSharedValue(false)

  const panGesture = usePanGesture({
    maxPointers: 1,
    minDistance: TAP_SLOP_PT,
    onActivate: ({ velocityX, velocityY }) => {
      "worklet"
      isHorizontal.set(Math.abs(velocityX) >= Math.abs(velocityY))
    },
    onUpdate: ({ changeX, changeY }) => {
      "worklet"
      if (dragOffset.get() !== 0) {
        dragOffset.set(dragOffset.get() + changeX)
        return
      }
      const previousX = transform.get().x
      panBy(changeX, changeY)
      const isAtEdge = transform.get().x === previousX
      if (isAtEdge && isHorizontal.get()) dragOffset.set(changeX)
    },
    onDeactivate: ({ velocityX }) => {
      "worklet"
      releaseDrag(velocityX)
    },
  })

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: ({ x, y }) => {
      "worklet"
      const scale = (DOUBLE_TAP_WIDTH_RATIO * layout.viewportSize.width) / layout.contentSize.width
      const zoomedTransform = zoomAround(IDENTITY_TRANSFORM, { x, y }, scale, layout)
      zoomTo(transform.get().scale > 1 ? IDENTITY_TRANSFORM : zoomedTransform)
    },
  })

  const tapGesture = useTapGesture({
    maxDistance: TAP_SLOP_PT,
    onActivate: () => {
      "worklet"
      if (onTap) scheduleOnRN(onTap)
    },
  })

  const moveGesture = useSimultaneousGestures(pinchGesture, panGesture)
  const anyTapGesture = useExclusiveGestures(doubleTapGesture, tapGesture)
  return useCompetingGestures(moveGesture, anyTapGesture)
}
