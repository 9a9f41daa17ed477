// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules"

import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"

import { quoteTitle } from "@/lib/books/titleMarks"
import type { Settings } from "@/lib/database/schema"

import { en } from "./en"
import { zh } from "./zh"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export type Language = Exclude<Settings["language"], "system">

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
})

i18n.services.formatter?.add("quoted", (title: string, language) =>
  quoteTitle(title, language === "zh" ? "zh" : "en")
)

/** For "system", returns the first of `systemLanguageTags` that has a catalog, or else English. */
export function resolveLanguage(
  setting: Settings["language"],
  systemLanguageTags: string[]
): Language {
  if (setting !== "system") return setting
  const codes = systemLanguageTags.map(tag => tag.split("-")[0].toLowerCase())
  return codes.find(code => code === "en" || code === "zh") ?? "en"
}
