import { Platform, type TextInputProps } from "react-native"

/** Both keyboards open with the digits in view, and can also type "xiv" and "12-13". */
export const PAGE_INPUT_PROPS = {
  keyboardType: Platform.select({
    ios: "numbers-and-punctuation",
    android: "visible-password",
  } as const),
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  returnKeyType: "done",
  selectTextOnFocus: true,
} satisfies TextInputProps
