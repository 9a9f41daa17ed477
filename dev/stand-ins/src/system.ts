import type { System } from "@/services/system"

export interface SystemControls {
  languageTags: string[]
  appSettingsOpenCount: number
  isSplashScreenVisible: boolean
  isKeptAwake: boolean
}

export function createSystemStandIn(): { service: System; controls: SystemControls } {
  const controls: SystemControls = {
    languageTags: ["en-US"],
    appSettingsOpenCount: 0,
    isSplashScreenVisible: true,
    isKeptAwake: false,
  }

  const service: System = {
    getLanguageTags: () => controls.languageTags,
    async openAppSettings() {
      controls.appSettingsOpenCount += 1
    },
    playHaptic() {},
    setKeepAwake(isEnabled) {
      controls.isKeptAwake = isEnabled
    },
    hideSplashScreen() {
      controls.isSplashScreenVisible = false
    },
  }

  return { service, controls }
}
