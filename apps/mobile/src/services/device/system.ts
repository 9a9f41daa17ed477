import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { openSettings } from "expo-linking"
import { getLocales } from "expo-localization"
import { hide, preventAutoHideAsync } from "expo-splash-screen"

import type { HapticKind, System } from "../system"

const HAPTIC_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
}

/** Keeps the splash screen visible until `hideSplashScreen`. */
export function createSystem(): System {
  void preventAutoHideAsync()
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    openAppSettings: openSettings,
    playHaptic: kind => void HAPTIC_BY_KIND[kind]().catch(console.warn),
    setKeepAwake(isEnabled) {
      const request = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()
      request.catch(console.warn)
    },
    hideSplashScreen: hide,
  }
}
