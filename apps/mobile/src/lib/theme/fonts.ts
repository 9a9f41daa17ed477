import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular"
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold"
import { Platform } from "react-native"

/** The keys are the family names in global.css. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
}

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: "Menlo", default: "monospace" })
