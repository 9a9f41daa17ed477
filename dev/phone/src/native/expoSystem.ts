// The Expo modules that read or set one piece of the system's state.
import { readFileSync } from "node:fs"
import { basename } from "node:path"

import type { Phone } from "../phone"

const BACKGROUND_TASK_STATUS_AVAILABLE = 2

export function createExpoSystemModules(phone: Phone): Record<string, object> {
  return {
    ExpoBackgroundTask: {
      getStatusAsync: async () => BACKGROUND_TASK_STATUS_AVAILABLE,
      registerTaskAsync: async (name: string, options: object) =>
        void phone.backgroundTasks.set(name, options),
    },
    ExpoClipboard: {
      isPasteButtonAvailable: false,
      async setStringAsync(text: string) {
        phone.clipboardText = text
        return true
      },
    },
    ExpoCryptoAES: {},
    ExpoFetchModule: {},
    ExpoHaptics: { selectionAsync: async () => {}, notificationAsync: async () => {} },
    ExpoKeepAwake: { activate: async () => {}, deactivate: async () => {} },
    ExpoLinking: {},
    ExpoLocalization: { getLocales: () => [{ languageTag: phone.languageTag }] },
    ExponentConstants: {
      appOwnership: null,
      executionEnvironment: "bare",
      manifest: null,
      name: undefined,
    },
    // A local network without internet, on which the reader's own server still works.
    ExpoNetwork: {
      getNetworkStateAsync: async () => ({
        isConnected: phone.isConnected,
        isInternetReachable: false,
      }),
    },
    ExpoSharing: {
      async shareAsync(uri: string) {
        const path = phone.getPath(uri)
        phone.exportedPaths.push(phone.writeExternalFile(basename(path), readFileSync(path)))
      },
    },
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => (phone.isSplashScreenVisible = true),
      hide: () => void (phone.isSplashScreenVisible = false),
    },
    ExpoTaskManager: {
      EVENT_NAME: "TaskManager.executeTask",
      async notifyTaskFinishedAsync(_name: string, { result }: { result: number }) {
        phone.backgroundTaskResults.push(result)
      },
      isTaskRegisteredAsync: async (name: string) => phone.backgroundTasks.has(name),
    },
  }
}
