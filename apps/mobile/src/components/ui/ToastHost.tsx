import CircleAlert from "lucide-react-native/icons/circle-alert"
import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { hideToast, type ToastAction, useToastStore } from "@/lib/feedback/toast"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"

import { Icon } from "./Icon"
import { Pressable } from "./Pressable"
import { useHasOpenSheet } from "./SheetHost"
import { Text } from "./Text"

const SHORT_DURATION_MS = 3500
/** For errors and for toasts with an action. */
const LONG_DURATION_MS = 8000
/** Clears the bottom buttons of every screen, and the shelf's Capture above the tab bar. */
const BOTTOM_OFFSET_PT = 128
const EDGE_GAP_PT = 8

function ActionButton({ action }: { action: ToastAction }): ReactNode {
  const runAction = (): void => {
    hideToast()
    action.onPress()
  }
  return (
    <Pressable
      role="button"
      onPress={runAction}
      className="-mr-2 min-h-11 max-w-36 justify-center px-2 active:opacity-60"
    >
      <Text variant="label" color="background" className="underline">
        {action.label}
      </Text>
    </Pressable>
  )
}

/** Shows the toast of `showToast` or `showErrorToast`, clear of the keyboard and of open sheets. */
export function ToastHost(): ReactNode {
  const toast = useToastStore(state => state.toast)
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => state.height)
  const hasOpenSheet = useHasOpenSheet()
  useAnnouncement(toast?.message)

  useEffect(() => {
    if (!toast) return
    const isLong = toast.kind === "error" || toast.action !== undefined
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const position = hasOpenSheet
    ? { top: insets.top + EDGE_GAP_PT }
    : { bottom: Math.max(insets.bottom + BOTTOM_OFFSET_PT, keyboardHeight + EDGE_GAP_PT) }
  return (
    <View
      pointerEvents={toast.action ? "box-none" : "none"}
      className="absolute inset-x-4 items-center"
      style={position}
    >
      <Animated.View entering={FadeInDown.duration(180)} style={{ maxWidth: "100%" }}>
        <View
          role="alert"
          className="max-w-[520px] flex-row items-center gap-3 rounded-lg bg-foreground px-4"
        >
          {toast.kind === "error" && <Icon icon={CircleAlert} color="background" />}
          <Text variant="secondary" color="background" className="shrink py-3">
            {toast.message}
          </Text>
          {toast.action && <ActionButton action={toast.action} />}
        </View>
      </Animated.View>
    </View>
  )
}
