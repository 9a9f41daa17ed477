import type { ViewStyle } from "react-native"
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler"
import {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

import {
  clampTransform,
  IDENTITY_TRANSFORM,
  zoomAround,
  type ZoomLayout,
  type ZoomTransform,
} from "./zoomTransform"

const ZOOM_DURATION_MS = 220

export interface Zoom {
  /** Zooms and pans with two fingers. Belongs on the viewport, which is not transformed. */
  pinchGesture: ComposedGesture
  /** Belongs on the content. */
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>
  transform: SharedValue<ZoomTransform>
  /** A worklet. Moves the content by points, up to its edges. */
  panBy: (changeX: number, changeY: number) => void
  /** A worklet. Animates unless Reduce Motion is on. */
  zoomTo: (target: ZoomTransform) => void
}

/** Zoom state that lives on the UI thread, so no gesture causes a render. */
export function useZoom(layout: ZoomLayout, initialTransform = IDENTITY_TRANSFORM): Zoom {
  const transform = useSharedValue(initialTransform)

  const panBy = (changeX: number, changeY: number): void => {
    "worklet"
    const { scale, x, y } = transform.get()
    transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout))
  }

  const zoomTo = (target: ZoomTransform): void => {
    "worklet"
    transform.set(withTiming(clampTransform(target, layout), { duration: ZOOM_DURATION_MS }))
  }

  const scaleGesture = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange, numberOfPointers }) => {
      "worklet"
      // When one finger lifts, iOS moves the focal point to the other one.
      if (numberOfPointers < 2) return
      transform.set(zoomAround(transform.get(), { x: focalX, y: focalY }, scaleChange, layout))
    },
  })

  // A pinch starts only once the distance between the fingers changes, so panning is separate.
  const panGesture = usePanGesture({
    minPointers: 2,
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      "worklet"
      if (numberOfPointers >= 2) panBy(changeX, changeY)
    },
  })

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  const pinchGesture = useSimultaneousGestures(scaleGesture, panGesture)
  return { pinchGesture, animatedStyle, transform, panBy, zoomTo }
}
