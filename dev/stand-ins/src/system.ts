import type { System } from "@/services/system"

export interface SystemControls {
  languageTags: string[]
  appSettingsOpenCount: number
  readonly openedUrls: string[]
  isSplashScreenVisible: boolean
  isKeptAwake: boolean
}

export function createSystemStandIn(): { service: System; controls: SystemControls } {
  const controls: SystemControls = {
    languageTags: ["en-US"],
    appSettingsOpenCount: 0,
    openedUrls: [],
    isSplashScreenVisible: true,
    isKeptAwake: false,
  }

  const service: System = {
    getLanguageTags: () => controls.languageTags,
    async openAppSettings() {
      controls.appSettingsOpenCount += 1
    },
    async openUrl(url) {
      controls.openedUrls.push(url)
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
