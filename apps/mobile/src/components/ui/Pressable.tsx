import { type ComponentProps, type ReactNode, useLayoutEffect, useRef } from "react"
import { Pressable as NativePressable } from "react-native"

import { blockSecondTap, getLastTouch, type TouchPoint } from "./DoubleTapGuard"

/** If it returns a promise, the control ignores presses until that settles. */
export type PressHandler = () => unknown

export interface PressableProps extends Omit<ComponentProps<typeof NativePressable>, "onPress"> {
  onPress: PressHandler
}

/**
 * The base of every control. A double tap calls an asynchronous `onPress` once, and if the first tap
 * removes the control, the second does not reach what replaces it.
 */
export function Pressable({ onPress, ...props }: PressableProps): ReactNode {
  // A ref, because the second tap can arrive before the next render.
  const isRunningRef = useRef(false)
  const pressTouchRef = useRef<TouchPoint | null>(null)

  useLayoutEffect(
    () => () => {
      if (pressTouchRef.current === getLastTouch()) blockSecondTap()
    },
    []
  )

  async function handlePress(): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    pressTouchRef.current = getLastTouch()
    try {
      await onPress()
    } finally {
      isRunningRef.current = false
    }
  }

  return <NativePressable {...props} onPress={() => void handlePress()} />
}
