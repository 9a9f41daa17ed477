import { type ReactNode, useEffect } from "react"
import { type GestureResponderEvent, View } from "react-native"
import { create } from "zustand"

/** Longer than a slow double tap, and shorter than it takes to read a question and answer it. */
const BLOCK_DURATION_MS = 600
/** How far the second tap of a double tap can land from the first, on each axis. */
const BLOCK_RADIUS_PT = 44

export interface TouchPoint {
  x: number
  y: number
}

interface GuardState {
  lastTouch: TouchPoint | null
  blockedPoint: TouchPoint | null
}

const useGuardStore = create<GuardState>(() => ({ lastTouch: null, blockedPoint: null }))

/** Returns a different object for each touch. */
export function getLastTouch(): TouchPoint | null {
  return useGuardStore.getState().lastTouch
}

/**
 * Briefly ignores touches near the last one, because the content under it has changed. `Pressable`,
 * `SheetFrame` and the navigator call it; a feature does not need to.
 */
export function blockSecondTap(): void {
  // The copy restarts the timer.
  useGuardStore.setState(({ lastTouch }) => ({ blockedPoint: lastTouch && { ...lastTouch } }))
}

/** Returns true for a blocked touch that occurred before `BlockedArea` had its native view. */
function captureTouch({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean {
  const { blockedPoint } = useGuardStore.getState()
  useGuardStore.setState({ lastTouch: { x, y } })
  if (!blockedPoint) return false
  return Math.max(Math.abs(x - blockedPoint.x), Math.abs(y - blockedPoint.y)) < BLOCK_RADIUS_PT
}

/** An invisible view, so that the touch also misses gesture handlers and native controls. */
function BlockedArea(): ReactNode {
  const point = useGuardStore(state => state.blockedPoint)

  useEffect(() => {
    if (!point) return
    const endBlock = (): void => useGuardStore.setState({ blockedPoint: null })
    const timer = setTimeout(endBlock, BLOCK_DURATION_MS)
    return () => clearTimeout(timer)
  }, [point])

  if (!point) return null
  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View
        testID="blocked-area"
        collapsable={false}
        // On Android, Gesture Handler ignores a view without a drawable, which the border creates.
        className="absolute border border-transparent"
        style={{
          left: point.x - BLOCK_RADIUS_PT,
          top: point.y - BLOCK_RADIUS_PT,
          width: 2 * BLOCK_RADIUS_PT,
          height: 2 * BLOCK_RADIUS_PT,
        }}
      />
    </View>
  )
}

/**
 * Keeps the second tap of a double tap from reaching what the first tap revealed. Taps elsewhere,
 * and repeated taps on a control that stays, are never delayed. It must fill the window.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={captureTouch}>
      {children}
      <BlockedArea />
    </View>
  )
}
