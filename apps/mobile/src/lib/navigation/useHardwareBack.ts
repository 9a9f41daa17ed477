import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** While `isActive`, Android's back button calls `onBack` and does not navigate. */
export function useHardwareBack(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack)
  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isActive])
}
