import { useEffect, useState } from "react"
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler"
import { type SharedValue, useSharedValue } from "react-native-reanimated"
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets"

import {
  mapViewportToContent,
  type Point,
  type ZoomLayout,
  type ZoomTransform,
} from "@/lib/zoom/zoomTransform"

import { roundCoordinate } from "./brush"

/** A finger that moves less than this taps; one that moves farther paints. */
const TAP_SLOP_PT = 8
/** Normalized. Closer touch points add nothing visible to a stroke. */
const MIN_POINT_DISTANCE = 0.002

interface BrushGestureOptions {
  layout: ZoomLayout
  transform: SharedValue<ZoomTransform>
  onStroke: (points: Point[]) => void
  onTap: (point: Point, scale: number) => void
}

interface BrushGesture {
  /** Belongs on the viewport, which is not transformed. */
  brushGesture: ComposedGesture
  /** The stroke under the finger. */
  livePoints: SharedValue<Point[]>
}

/** Collects normalized points on the UI thread, and calls React once per finished stroke or tap. */
export function useBrushGesture({
  layout,
  transform,
  onStroke,
  onTap,
}: BrushGestureOptions): BrushGesture {
  const livePoints = useSharedValue<Point[]>([])
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 })
  const isPainting = useSharedValue(false)
  // Stays set until the next first finger, so the finger that remains after a pinch paints nothing.
  const isMultiTouch = useSharedValue(false)

  // A finished stroke stays in `livePoints` until the render that shows its result.
  const [strokeCount, setStrokeCount] = useState(0)

  const finishStroke = (points: Point[]): void => {
    onStroke(points)
    setStrokeCount(count => count + 1)
  }

  const mapToImage = (viewportPoint: Point): Point => {
    "worklet"
    const { x, y } = mapViewportToContent(viewportPoint, transform.get(), layout)
    return { x: roundCoordinate(x), y: roundCoordinate(y) }
  }

  const discardStroke = (): void => {
    "worklet"
    if (isPainting.get()) livePoints.set([])
    isPainting.set(false)
  }

  const extendStroke = (viewportPoint: Point): void => {
    "worklet"
    if (!isPainting.get()) return
    const points = livePoints.get()
    const lastPoint = points[points.length - 1]
    const point = mapToImage(viewportPoint)
    const distance = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y)
    if (distance >= MIN_POINT_DISTANCE) livePoints.set([...points, point])
  }

  const panGesture = usePanGesture({
    testID: "brush",
    minDistance: TAP_SLOP_PT,
    onTouchesDown: ({ numberOfTouches }) => {
      "worklet"
      isMultiTouch.set(numberOfTouches > 1)
      discardStroke()
    },
    onBegin: event => {
      "worklet"
      startPoint.set(mapToImage(event))
    },
    onActivate: event => {
      "worklet"
      if (isMultiTouch.get()) return
      isPainting.set(true)
      livePoints.set([startPoint.get()])
      extendStroke(event)
    },
    onUpdate: extendStroke,
    onDeactivate: ({ canceled }) => {
      "worklet"
      if (canceled) discardStroke()
      if (isPainting.get()) scheduleOnRN(finishStroke, livePoints.get())
      isPainting.set(false)
    },
  })

  const tapGesture = useTapGesture({
    testID: "brush-tap",
    maxDistance: TAP_SLOP_PT,
    onActivate: event => {
      "worklet"
      if (!isMultiTouch.get()) scheduleOnRN(onTap, mapToImage(event), transform.get().scale)
    },
  })

  useEffect(() => {
    scheduleOnUI(() => {
      "worklet"
      if (!isPainting.get()) livePoints.set([])
    })
  }, [strokeCount, isPainting, livePoints])

  return { brushGesture: useCompetingGestures(panGesture, tapGesture), livePoints }
}
