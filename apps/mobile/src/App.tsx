import "./global.css"

import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect, useState } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { LibraryProvider } from "@/components/app/LibraryProvider"
import { DatabaseVersionError } from "@/lib/database/migrate"
import { deleteBlankNotes } from "@/lib/editor/blankNotes"
import { i18n, resolveLanguage } from "@/lib/i18n/i18n"
import { type Library, openLibrary } from "@/lib/library/library"
import { getSettings } from "@/lib/settings/repository"
import { FONT_ASSETS } from "@/lib/theme/fonts"
import { RootNavigator } from "@/navigation/RootNavigator"
import { type AppErrorReason, AppErrorScreen } from "@/screens/AppErrorScreen"
import type { Services } from "@/services/services"

type OpenResult = { library: Library } | { reason: AppErrorReason }

function tryOpenLibrary(services: Services): OpenResult {
  const languageTags = services.system.getLanguageTags()
  try {
    const library = openLibrary(services)
    deleteBlankNotes(library.database)
    // Effects of the first render keep its language, for example in a question at launch.
    void i18n.changeLanguage(resolveLanguage(getSettings(library.database).language, languageTags))
    return { library }
  } catch (error) {
    services.errorLog.recordError("library.open", error)
    // The language setting is in the database, so the explanation uses the system's.
    void i18n.changeLanguage(resolveLanguage("system", languageTags))
    return { reason: error instanceof DatabaseVersionError ? "databaseTooNew" : "databaseError" }
  }
}

export function App({ services }: { services: Services }): ReactNode {
  const [openResult, setOpenResult] = useState(() => tryOpenLibrary(services))
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen()
  }, [isReady, services])

  useEffect(() => {
    if (fontError) services.errorLog.recordError("fonts.load", fontError)
  }, [fontError, services])

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* On iOS, preloading can show the keyboard for a moment at launch. */}
        <KeyboardProvider preload={false}>
          <StatusBar style="auto" />
          {"library" in openResult ? (
            <ErrorBoundary
              onError={error => services.errorLog.recordError("app.render", error)}
              fallbackRender={({ resetErrorBoundary }) => (
                <AppErrorScreen
                  services={services}
                  reason="screenError"
                  onRetry={resetErrorBoundary}
                />
              )}
            >
              <LibraryProvider library={openResult.library}>
                <RootNavigator />
              </LibraryProvider>
            </ErrorBoundary>
          ) : (
            <AppErrorScreen
              services={services}
              reason={openResult.reason}
              onRetry={() => setOpenResult(tryOpenLibrary(services))}
            />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
