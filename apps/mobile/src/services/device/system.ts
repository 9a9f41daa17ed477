import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { openSettings, openURL } from "expo-linking"
import { getLocales } from "expo-localization"
import { hide, preventAutoHideAsync } from "expo-splash-screen"

import type { ErrorLog } from "../errorLog"
import type { HapticKind, System } from "../system"

const HAPTIC_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
}

/** Keeps the splash screen visible until `hideSplashScreen`. */
export function createSystem(errorLog: ErrorLog): System {
  void preventAutoHideAsync()
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    openAppSettings: openSettings,
    async openUrl(url) {
      await openURL(url)
    },
    playHaptic(kind) {
      HAPTIC_BY_KIND[kind]().catch(error => errorLog.recordError("system.playHaptic", error))
    },
    setKeepAwake(isEnabled) {
      const request = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()
      request.catch(error => errorLog.recordError("system.setKeepAwake", error))
    },
    hideSplashScreen: hide,
  }
}
