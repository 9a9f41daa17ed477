import { type ComponentProps, type ReactNode, useRef } from "react"
import { Pressable as NativePressable } from "react-native"

/** If it returns a promise, the control ignores presses until that settles. */
export type PressHandler = () => unknown

export interface PressableProps extends Omit<ComponentProps<typeof NativePressable>, "onPress"> {
  onPress: PressHandler
}

/** The base of every control. A double tap calls an asynchronous `onPress` once. */
export function Pressable({ onPress, ...props }: PressableProps): ReactNode {
  // A ref, because the second tap can arrive before the next render.
  const isRunningRef = useRef(false)

  async function handlePress(): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    try {
      await onPress()
    } finally {
      isRunningRef.current = false
    }
  }

  return <NativePressable {...props} onPress={() => void handlePress()} />
}
