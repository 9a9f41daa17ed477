import { useLayoutEffect } from "react"
import { AppState } from "react-native"
import { Uniwind } from "uniwind"

import { i18n, resolveLanguage } from "@/lib/i18n/i18n"
import { useLibrary } from "@/lib/library/LibraryContext"

import { useSettings } from "./queries"

/** Keeps the theme and the language equal to the stored settings. */
export function useAppliedSettings(): void {
  const { system } = useLibrary()
  const { theme, language } = useSettings()

  useLayoutEffect(() => Uniwind.setTheme(theme), [theme])

  useLayoutEffect(() => {
    const applyLanguage = (): void => {
      void i18n.changeLanguage(resolveLanguage(language, system.getLanguageTags()))
    }
    applyLanguage()
    // Android keeps the process running when the system language changes.
    const subscription = AppState.addEventListener("change", applyLanguage)
    return () => subscription.remove()
  }, [language, system])
}
