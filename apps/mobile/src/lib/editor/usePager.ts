import { useEffect } from "react"
import type { ViewStyle } from "react-native"
import {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { getSwipeStep } from "./carouselGeometry"

const SNAP_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) }
/** In pages: how far a drag moves the row beyond its first or last page. */
const MAX_OVERSCROLL = 0.1

interface PagerOptions {
  pageIndex: number
  pageCount: number
  pageWidth: number
  onPageChange: (pageIndex: number) => void
}

export interface Pager {
  /** Belongs on the row of pages. */
  rowStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>
  /** In points: how far the current drag has moved the row. */
  dragOffset: SharedValue<number>
  /** A worklet. Snaps to a page. */
  releaseDrag: (velocityX: number) => void
}

/** A pager without a gesture of its own, so that a zoomed page can pass on the rest of a drag. */
export function usePager({ pageIndex, pageCount, pageWidth, onPageChange }: PagerOptions): Pager {
  const position = useSharedValue(pageIndex)
  const dragOffset = useSharedValue(0)

  useEffect(() => {
    position.set(withTiming(pageIndex, SNAP_ANIMATION))
  }, [pageIndex, position])

  const clampPosition = (draggedPosition: number): number => {
    "worklet"
    return clamp(draggedPosition, -MAX_OVERSCROLL, pageCount - 1 + MAX_OVERSCROLL)
  }

  const releaseDrag = (velocityX: number): void => {
    "worklet"
    const step = getSwipeStep(dragOffset.get(), velocityX, pageWidth)
    const targetIndex = clamp(pageIndex + step, 0, pageCount - 1)
    position.set(clampPosition(position.get() - dragOffset.get() / pageWidth))
    dragOffset.set(0)
    position.set(withTiming(targetIndex, SNAP_ANIMATION))
    if (targetIndex !== pageIndex) scheduleOnRN(onPageChange, targetIndex)
  }

  const rowStyle = useAnimatedStyle<ViewStyle>(() => {
    const draggedPosition = clampPosition(position.get() - dragOffset.get() / pageWidth)
    return { transform: [{ translateX: -draggedPosition * pageWidth }] }
  })

  return { rowStyle, dragOffset, releaseDrag }
}
