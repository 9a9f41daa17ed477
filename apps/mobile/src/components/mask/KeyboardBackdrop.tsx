import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { Pressable } from "@/components/ui/Pressable"

/** Covers its parent while the keyboard is open, so that a touch closes it and paints nothing. */
export function KeyboardBackdrop(): ReactNode {
  const { t } = useTranslation()
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  if (!isKeyboardVisible) return null
  return (
    <Pressable
      role="button"
      aria-label={t("mask.closeKeyboard")}
      onPress={() => Keyboard.dismiss()}
      // On Android, gesture handlers receive touches through a view that has no background.
      className="absolute inset-0 bg-background opacity-10"
    />
  )
}
