import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular"
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold"
import { Platform, type TextStyle } from "react-native"

/** The keys are the family names in global.css. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
}

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: "Menlo", default: "monospace" })

/** Android selects a bold face only from weight 700. */
const BOLD_SYSTEM_FONT: TextStyle = {
  fontFamily: Platform.select({ android: "sans-serif", default: "System" }),
  fontWeight: "700",
}
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u

/**
 * Returns the style that `text` needs in place of a semibold family. Those have no Chinese glyphs,
 * and their weight is part of the family name, so the system's fallback would be regular.
 */
export function getSemiboldFallback(text: string): TextStyle | undefined {
  return CJK_PATTERN.test(text) ? BOLD_SYSTEM_FONT : undefined
}
